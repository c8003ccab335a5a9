// Spacing from the tokens, so that screens need no style sheet to place things.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { size, space } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...rest
}: ColumnProps): ReactElement {
  const placing = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[placing, fill && layout.fill, style]} />;
}

export function Row({ wrap, style, ...rest }: ColumnProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" {...rest} style={[layout.row, wrap && layout.wrap, style]} />
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  passThrough: { pointerEvents: 'box-none' },
  centred: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
});

/** A virtualised list's `contentContainerStyle`: the page's gutters, and room to clear the Fab. */
export const listPadding = {
  paddingHorizontal: space.lg,
  paddingTop: space.md,
  paddingBottom: size.fab + space.xxl,
};
