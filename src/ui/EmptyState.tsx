import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { t } from '../i18n';
import { makeStyles, useTheme } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The first is the main one. */
  actions?: readonly Action[];
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  text,
  actions = [],
  testID,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.middle}>
      <View style={styles.glow}>
        <View style={styles.lamp}>
          <Icon name={icon} size={32} tone="note" />
        </View>
      </View>
      <Text variant="header" heading={2} centred>
        {title}
      </Text>
      {!!text && (
        <Text tone="secondary" centred style={styles.narrow}>
          {text}
        </Text>
      )}
      {actions.length > 0 && (
        <View style={[styles.narrow, styles.actions]}>
          {actions.map((action, index) => (
            <Button key={action.testID} {...action} variant={index === 0 ? 'filled' : 'tonal'} />
          ))}
        </View>
      )}
    </View>
  );
}

/** A load that ends sooner, such as a read of the cache, would only flash the spinner. */
const SPINNER_DELAY_MS = 300;

export function Loading({ text }: { text?: string }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View testID="loading" style={[styles.middle, !isVisible && styles.transparent]}>
      <ActivityIndicator
        size="large"
        color={colours.primary}
        aria-label={text ?? t.common.loading}
      />
      {!!text && (
        <Text tone="secondary" centred>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  transparent: { opacity: 0 },
  glow: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.noteCard,
  },
  lamp: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colours.noteBadge },
  narrow: { width: '100%', maxWidth: 300 },
  actions: { gap: space.sm, marginTop: space.lg },
}));
