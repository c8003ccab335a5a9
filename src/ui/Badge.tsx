import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  note: { fill: 'noteBadge', ink: 'note' },
  neutral: { fill: 'well', ink: 'secondary' },
  primary: { fill: 'primaryTint', ink: 'primary' },
  alert: { fill: 'alertCard', ink: 'alert' },
  bare: { fill: undefined, ink: 'secondary' },
} as const;

interface BadgeProps {
  text: string | number;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** What a screen reader says in place of a bare number. */
  label?: string;
  testID?: string;
}

export function Badge({ text, icon, tone = 'note', label, testID }: BadgeProps): ReactElement {
  const { colours } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View
      testID={testID}
      {...(!!label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.badge, fill && [styles.filled, { backgroundColor: colours[fill] }]]}
    >
      {icon && <Icon name={icon} size={15} tone={ink} />}
      <Text variant="meta" weight={fill ? 'medium' : 'regular'} tone={ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  filled: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.md },
});
