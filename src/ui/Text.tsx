import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { makeStyles, type ColourName, type Theme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  tone?: ColourName;
  weight?: keyof Theme['font'];
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
  centred?: boolean;
  struck?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  heading,
  centred,
  struck,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const tones = useTones();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[variant],
        tones[tone ?? (variant === 'meta' ? 'secondary' : 'text')],
        weight && styles[weight],
        centred && styles.centred,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const useTones = makeStyles(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);

const useStyles = makeStyles(({ type, font }) => {
  // Text beside something else wraps instead of pushing it off the screen.
  const wraps = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;
  return {
    title: { ...wraps, ...type.title, ...font.bold },
    header: { ...wraps, ...type.header, ...font.bold },
    reading: { ...wraps, ...type.reading, ...font.regular },
    row: { ...wraps, ...type.row, ...font.medium },
    body: { ...wraps, ...type.body, ...font.regular },
    meta: { ...wraps, ...type.meta, ...font.regular },
    regular: { ...font.regular },
    medium: { ...font.medium },
    bold: { ...font.bold },
    centred: { textAlign: 'center' },
    struck: { textDecorationLine: 'line-through' },
  };
});
