import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { makeStyles } from '../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  note: { ink: 'note', icon: 'information-outline' },
  alert: { ink: 'alert', icon: 'alert-circle-outline' },
  tint: { ink: 'primary', icon: 'information-outline' },
  plain: { ink: 'secondary', icon: 'information-outline' },
} as const;

interface Message {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  testID?: string;
}

interface NoticeProps extends Message {
  title?: string;
  actions?: readonly Action[];
  onDismiss?: () => void;
}

/** A card that explains something, among a screen's other cards. */
export function Notice({
  title,
  text,
  tone = 'note',
  icon = TONES[tone].icon,
  actions = [],
  onDismiss,
  testID = 'notice',
}: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone === 'alert' ? text : undefined);
  return (
    <Card tone={tone} testID={testID} role={tone === 'alert' ? 'alert' : undefined}>
      <Row gap="md" align={actions.length > 0 ? 'flex-start' : 'center'}>
        <Icon name={icon} tone={TONES[tone].ink} />
        <View style={layout.fill}>
          {!!title && <Text variant="row">{title}</Text>}
          <Text variant={title ? 'meta' : 'body'}>{text}</Text>
          {actions.length > 0 && (
            <Row wrap gap="none" style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.testID} {...action} variant="text" />
              ))}
            </Row>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t.common.dismiss}
            testID={`${testID}-dismiss`}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Row>
    </Card>
  );
}

/** A strip across the screen for a passing state, such as being offline. */
export function Banner({
  text,
  tone = 'plain',
  icon = TONES[tone].icon,
  action,
  testID,
}: Message & { action?: Action }): ReactElement {
  const styles = useStyles();
  const { ink } = TONES[tone];
  useAnnouncement(tone === 'alert' ? text : undefined);
  return (
    <View role={tone === 'alert' ? 'alert' : 'status'} testID={testID} style={styles[tone]}>
      <Row style={[layout.centred, styles.strip]}>
        <Icon name={icon} size={18} tone={ink} />
        <Text variant="meta" weight="medium" tone={ink} style={styles.stripText}>
          {text}
        </Text>
        {action && <Button {...action} variant="text" style={styles.stripAction} />}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  actions: { marginLeft: -space.md, marginBottom: -space.sm },
  dismiss: { margin: -10 },
  strip: { paddingHorizontal: space.lg },
  stripText: { flex: 1, paddingVertical: space.sm },
  stripAction: { marginRight: -space.md },
  note: { backgroundColor: colours.noteCard },
  alert: { backgroundColor: colours.alertCard },
  tint: { backgroundColor: colours.primaryTint },
  plain: { backgroundColor: colours.hairline },
}));
