// A row of a card. `leading` and `trailing` are part of the row's own target; `control` and
// `actions` are targets of their own and sit beside it, since a button may not hold another.
import type { ReactElement, ReactNode } from 'react';
import { View, type Role } from 'react-native';

import { makeStyles, type ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  /** Drawn in place of the title's plain text, such as with its matching words marked. */
  richTitle?: ReactNode;
  meta?: ReactNode;
  icon?: IconName;
  /** A colour for the thin bar before the title. */
  stripe?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A setting's current value, at the end of the row. */
  value?: string;
  chevron?: boolean;
  control?: ReactNode;
  actions?: ReactNode;
  tone?: ColourName;
  struck?: boolean;
  titleLines?: number;
  /** What a screen reader says, when the title, meta and value are not enough. */
  label?: string;
  role?: Role;
  selected?: boolean;
  /** Makes the row the head of a fold, with an arrow to match. */
  expanded?: boolean;
  disabled?: boolean;
  onLongPress?: () => void;
}

export type ListRowProps = RowContent &
  (
    { onPress: (() => void) | undefined; testID: string } | { onPress?: undefined; testID?: string }
  );

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    meta,
    icon,
    stripe,
    value,
    control,
    actions,
    tone,
    struck,
    role = 'button',
    selected,
    expanded,
  } = props;
  const styles = useStyles();
  const metaText = typeof meta === 'string' ? meta : undefined;
  const mainStyle = [
    styles.main,
    !!control && styles.afterControl,
    !!actions && styles.beforeActions,
  ];
  const content = (
    <>
      {!!stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} />}
      {props.leading}
      <View style={styles.words}>
        <Text
          variant="row"
          tone={struck ? 'secondary' : tone}
          struck={struck}
          numberOfLines={props.titleLines}
        >
          {props.richTitle ?? title}
        </Text>
        {metaText ? <Text variant="meta">{metaText}</Text> : meta || null}
      </View>
      {!!value && (
        <Text tone="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {props.trailing}
      {role === 'radio' && selected && <Icon name="check" tone="primary" />}
      {expanded !== undefined && (
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} tone="secondary" />
      )}
      {props.chevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {!!control && <View style={styles.control}>{control}</View>}
      {props.onPress ? (
        <Touchable
          role={role}
          label={props.label ?? [title, metaText, value].filter(Boolean).join(', ')}
          testID={props.testID}
          selected={selected}
          expanded={expanded}
          disabled={props.disabled}
          onPress={props.onPress}
          onLongPress={props.onLongPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={mainStyle}>
          {content}
        </View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  control: { paddingLeft: 7 },
  afterControl: { paddingLeft: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.md },
  beforeActions: { paddingRight: space.sm },
  stripe: { width: 3, borderRadius: 2, alignSelf: 'stretch', marginVertical: 2, marginRight: -2 },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
