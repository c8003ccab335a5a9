import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { makeStyles, useTheme, type ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { plain: 'text', neutral: 'primary', tinted: 'primary', filled: 'onPrimary' } as const;

interface IconButtonProps extends Omit<TouchableProps, 'role' | 'children' | 'feedback'> {
  icon: IconName;
  iconSize?: number;
  variant?: keyof typeof INK;
  tone?: ColourName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function IconButton({
  icon,
  iconSize = 24,
  variant = 'plain',
  tone = INK[variant],
  loading,
  onPress,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      {...rest}
      role="button"
      aria-busy={loading}
      onPress={() => !loading && onPress()}
      feedback={variant === 'plain' ? 'shade' : 'fade'}
      style={[styles.plain, styles[variant], style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        <Icon name={icon} size={iconSize} tone={tone} />
      )}
    </Touchable>
  );
}

type FabProps = Pick<IconButtonProps, 'label' | 'testID' | 'onPress'>;

/** A screen's main action. It goes in Screen's `fab` slot. */
export function Fab(props: FabProps): ReactElement {
  return <IconButton {...props} icon="plus" variant="filled" style={useStyles().fab} />;
}

const useStyles = makeStyles(({ colours, radius, shadow, size, space }) => ({
  plain: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  neutral: { backgroundColor: colours.well },
  tinted: { backgroundColor: colours.primaryTint },
  filled: { backgroundColor: colours.primary, outlineOffset: 2 },
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.fab,
    height: size.fab,
    boxShadow: shadow.floating,
  },
}));
