import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles, useTheme, type PersonColour } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<Action, 'onPress'> {
  /** Without it the chip only shows something. */
  onPress?: () => void;
  selected?: boolean;
  /** A check box when `selected` is given, otherwise a button. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Dashed, with a plus: something that could be added. */
  add?: boolean;
  /** Ends in an arrow: the chip opens a menu. */
  menu?: boolean;
  leading?: ReactNode;
  /** Fills a chosen chip with a person's colour. */
  colour?: PersonColour;
  spokenLabel?: string;
  disabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, testID, onPress, selected, add, menu, leading, colour } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const chosen = colour ?? { tint: colours.primaryTint, text: colours.primary };
  const ink = selected ? chosen.text : colours[add ? 'secondary' : 'text'];
  const icon = selected && !menu ? 'check' : (props.icon ?? (add ? 'plus' : undefined));
  const pill = (
    <View
      style={[
        styles.pill,
        !!leading && styles.withLeading,
        add && styles.add,
        selected && { backgroundColor: chosen.tint, borderColor: chosen.text },
      ]}
    >
      {leading || (icon && <Icon name={icon} size={16} colour={ink} />)}
      <Text
        weight={add ? 'regular' : 'medium'}
        numberOfLines={2}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
      {!!leading && icon && <Icon name={icon} size={16} colour={ink} />}
      {menu && <Icon name="chevron-down" size={16} colour={ink} />}
    </View>
  );
  if (!onPress)
    return (
      <View testID={testID} style={styles.target}>
        {pill}
      </View>
    );
  return (
    <Touchable
      role={props.role ?? (selected === undefined || menu ? 'button' : 'checkbox')}
      label={props.spokenLabel ?? label}
      testID={testID}
      selected={menu ? undefined : selected}
      disabled={props.disabled}
      onPress={onPress}
      feedback="fade"
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label?: string;
  /** The chips are radio buttons. */
  single?: boolean;
  /** One line that scrolls sideways, out to the edges of the page or card around it. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, single, scroll, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role={single ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.group, scroll ? styles.gutters : layout.wrap]}
    >
      {children}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  withLeading: { paddingLeft: 6 },
  add: { borderStyle: 'dashed' },
  label: { fontSize: 14 },
  group: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  gutters: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
}));
