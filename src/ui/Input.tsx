// A bare text input in the app's type. A multiline one grows with its text, which phones do by
// themselves and a browser's textarea does not.
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { makeStyles, useTheme } from '../theme';

/** Under 16 px, Safari on an iPhone zooms the page when a field takes the focus. */
export const INPUT_FONT_SIZE = 16;

export interface InputProps extends TextInputProps {
  label: string;
  testID: string;
  value: string;
  ref?: Ref<TextInput | null>;
}

function fitToText(area: HTMLElement): void {
  const holder = area.parentElement;
  if (!holder || area.offsetWidth === 0) return;
  // The holder keeps its height meanwhile, or the page would lose its scroll position.
  const { minHeight } = holder.style;
  holder.style.minHeight = `${holder.offsetHeight}px`;
  area.style.height = '0';
  area.style.height = `${area.scrollHeight}px`;
  holder.style.minHeight = minHeight;
}

export function Input({ label, ref, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const { colours, scheme } = useTheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  const isTextarea = Platform.OS === 'web' && !!rest.multiline;
  const fit = useCallback(() => {
    if (isTextarea && input.current instanceof HTMLElement) fitToText(input.current);
  }, [isTextarea]);
  useLayoutEffect(fit, [fit, rest.value]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={colours.secondary}
      cursorColor={colours.primary}
      keyboardAppearance={scheme}
      onLayout={isTextarea ? fit : undefined}
      {...rest}
      style={[styles.input, rest.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = makeStyles(({ colours, font, size, space }) => ({
  input: {
    ...font.regular,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: 11,
    fontSize: INPUT_FONT_SIZE,
    color: colours.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: 22, verticalAlign: 'top' },
}));
