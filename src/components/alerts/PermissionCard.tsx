// Says whether this device notifies, with the one step that would change that.
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import { showFailure } from '../../hooks';
import type { PushState } from '../../hooks/usePushPermission';
import { t } from '../../i18n';
import { space } from '../../theme';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  type Action,
  type IconName,
} from '../../ui';

interface Wording {
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
}

const words = t.alerts.device;

const OPEN_SETTINGS: Action = {
  label: t.common.openSettings,
  testID: 'reminders-settings',
  onPress: () => void Linking.openSettings().catch(showFailure),
};

/** From Android 14 on, exact alarms are off until the person allows them. */
const NEEDS_ALARMS = Platform.OS === 'android' && Platform.Version >= 34;

const OPEN_ALARMS: Action = {
  label: words.alarms,
  testID: 'reminders-alarms',
  onPress: () =>
    void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(showFailure),
};

function wordingFor({ permission, isOff, inBrowser, ask }: PushState): Wording {
  if (permission === 'granted') {
    const on = { icon: 'bell-check-outline', title: words.on } as const;
    if (NEEDS_ALARMS) return { ...on, text: words.onAndroid, action: OPEN_ALARMS };
    return { ...on, text: inBrowser ? words.onBrowser : words.onPhone };
  }
  const turnOn = { label: words.turnOn, testID: 'reminders-turn-on', onPress: ask };
  if (!isOff) return { icon: 'bell-outline', title: words.ask, action: turnOn };
  const off = { icon: 'bell-off-outline', title: words.off } as const;
  if (permission === 'askable') return { ...off, action: turnOn };
  if (permission === 'unsupported') return { ...off, text: words.offUnsupported };
  return inBrowser ? { ...off, text: words.offBrowser } : { ...off, action: OPEN_SETTINGS };
}

interface PermissionCardProps {
  push: PushState;
  testID: string;
  onDismiss?: () => void;
}

export function PermissionCard({ push, testID, onDismiss }: PermissionCardProps): ReactElement {
  const { icon, title, text, action } = wordingFor(push);
  return (
    <Card testID={testID} style={[styles.card, onDismiss && styles.dismissible]}>
      <Row gap="none">
        <Icon name={icon} tone={push.permission === 'granted' ? 'done' : 'secondary'} />
        <Row fill wrap style={styles.middle}>
          <Column gap="none" style={styles.words}>
            <Text variant="row">{title}</Text>
            {!!text && <Text variant="meta">{text}</Text>}
          </Column>
          {action && <Button {...action} variant="tonal" />}
        </Row>
        {onDismiss && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t.common.dismiss}
            testID={`${testID}-dismiss`}
            onPress={onDismiss}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  dismissible: { paddingRight: space.xs },
  middle: { marginLeft: space.md },
  // The button drops below the words when they would get any narrower.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 125 },
});
