import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { makeStyles, useTheme, type ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A next step, offered by an empty state, a notice or a toast. */
export interface Action {
  label: string;
  testID: string;
  onPress: () => void;
  icon?: IconName;
}

const INK = { filled: 'onPrimary', tonal: 'primary', text: 'primary', danger: 'alert' } as const;

interface ButtonProps extends Action, Pick<TouchableProps, 'disabled' | 'expanded' | 'style'> {
  variant?: keyof typeof INK;
  tone?: ColourName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = INK[variant],
  loading,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      {...rest}
      role="button"
      label={label}
      aria-busy={loading}
      onPress={() => !loading && onPress()}
      feedback={variant === 'text' ? 'shade' : 'fade'}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="row" tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  filled: { backgroundColor: colours.primary, outlineOffset: 2 },
  tonal: { backgroundColor: colours.primaryTint },
  text: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.md },
  danger: { backgroundColor: colours.alertCard, borderWidth: 1, borderColor: colours.alertBorder },
}));
