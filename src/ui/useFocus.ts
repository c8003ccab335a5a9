import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks an input's focus for the box around it, and still calls the input's own handlers. */
export function useFocus({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [focused, setFocused] = useState(false);
  return [
    focused,
    {
      onFocus(event) {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
