import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { makeStyles } from '../theme';
import { Divider } from './Divider';
import { Touchable, type TouchableProps } from './Touchable';

export type CardTone = 'plain' | 'note' | 'alert' | 'primary' | 'tint';

interface CardProps extends ViewProps {
  tone?: CardTone;
  /** For ListRows: no padding, and a hairline between the children. */
  rows?: boolean;
}

export function Card({ tone = 'plain', rows, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, styles[tone], rows ? styles.rows : styles.padded, style]}>
      {rows ? divided(children) : children}
    </View>
  );
}

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider inset />}
      {child}
    </Fragment>
  ));
}

type CardButtonProps = Omit<TouchableProps, 'role' | 'feedback'> & { tone?: CardTone };

/** A card that is pressed as a whole. Nothing inside it may be pressable. */
export function CardButton({ tone = 'plain', style, ...rest }: CardButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="button"
      feedback="fade"
      style={[styles.card, styles[tone], styles.padded, style]}
    />
  );
}

interface CardSliceProps extends ViewProps {
  first: boolean;
  last: boolean;
  /** Whether a hairline parts it from the slice above. */
  divider?: boolean;
}

/** One row of a virtualised list, drawn so that neighbouring rows read as one card. */
export function CardSlice({
  first,
  last,
  divider = true,
  style,
  children,
  ...rest
}: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.plain, first && styles.first, last && styles.last, style]}>
      {divider && !first && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, space }) => ({
  card: { borderRadius: radius.lg, boxShadow: shadow.card, outlineOffset: 2 },
  padded: { paddingHorizontal: space.lg, paddingVertical: 14, gap: space.md },
  rows: { overflow: 'hidden' },
  plain: { backgroundColor: colours.card },
  note: { backgroundColor: colours.noteCard },
  alert: { backgroundColor: colours.alertCard, borderWidth: 1, borderColor: colours.alertBorder },
  primary: { backgroundColor: colours.primaryCard },
  tint: { backgroundColor: colours.primaryTint },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, overflow: 'hidden' },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    overflow: 'hidden',
    boxShadow: shadow.cardFoot,
  },
}));
