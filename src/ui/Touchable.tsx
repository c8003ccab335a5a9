// The base of everything that is pressed. It insists on a role, a label and a testID.
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { makeStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: Role;
  label: string;
  testID: string;
  onPress: () => void;
  /** Announced as checked, selected or pressed, whichever suits the role. */
  selected?: boolean;
  expanded?: boolean;
  /** `shade` darkens a see-through surface; `fade` suits one with a fill of its own. */
  feedback?: 'shade' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CHECKABLE: Role[] = ['checkbox', 'radio', 'switch'];

function stateAttribute(role: Role): string {
  if (CHECKABLE.includes(role)) return 'aria-checked';
  return role === 'button' && Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
}

/** react-native-web answers Enter for every role but links, and Space only for buttons. */
function missingKey(role: Role, onPress: () => void) {
  if (Platform.OS !== 'web' || role === 'button') return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ') || event.target !== event.currentTarget)
        return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

export function Touchable({
  role,
  label,
  onPress,
  selected,
  expanded,
  disabled,
  feedback = 'shade',
  style,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-expanded={expanded}
      {...{ [stateAttribute(role)]: selected }}
      {...(!disabled && missingKey(role, onPress))}
      {...rest}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.base,
        style,
        hovered && styles[`${feedback}Hover`],
        pressed && styles[`${feedback}Press`],
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colours, size }) => ({
  // The browser's focus ring is drawn inside, where a card's corners cannot clip it.
  base: { minHeight: size.target, minWidth: size.target, outlineOffset: -2 },
  shadeHover: { backgroundColor: colours.hover },
  shadePress: { backgroundColor: colours.pressed },
  fadeHover: { opacity: 0.94 },
  fadePress: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
