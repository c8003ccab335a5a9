import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme, type PersonColour } from '../theme';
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
  /** A pair from `theme.person`, in place of `tone`. */
  colour?: PersonColour;
  /** What a screen reader says in place of a bare number. */
  label?: string;
  testID?: string;
}

export function Badge({
  text,
  icon,
  tone = 'note',
  colour,
  label,
  testID,
}: BadgeProps): ReactElement {
  const { colours } = useTheme();
  const { fill, ink } = TONES[tone];
  const color = colour?.text ?? colours[ink];
  return (
    <View
      testID={testID}
      {...(!!label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[
        styles.badge,
        fill && [styles.filled, { backgroundColor: colour?.tint ?? colours[fill] }],
      ]}
    >
      {icon && <Icon name={icon} size={15} colour={color} />}
      <Text variant="meta" weight={fill ? 'medium' : 'regular'} style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  filled: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.md },
});
