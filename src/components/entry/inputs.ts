// The keyboard and autofill hints of each kind of account field.
import type { TextInputProps } from 'react-native';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const INPUTS = {
  ownEmail: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  username: { ...AS_TYPED, inputMode: 'email', autoComplete: 'username' },
  otherEmail: { ...AS_TYPED, inputMode: 'email', autoComplete: 'off' },
  link: { ...AS_TYPED, inputMode: 'url', autoComplete: 'off' },
  code: { ...AS_TYPED, inputMode: 'numeric', autoComplete: 'one-time-code' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'given-name' },
  currentPassword: { password: true, autoComplete: 'current-password' },
  newPassword: { password: true, autoComplete: 'new-password' },
} as const;

/** Enter acts and leaves the keyboard up, for mending a mistake. Browsers read `blurOnSubmit`. */
export function onEnter(
  action: () => void,
  enterKeyHint: 'go' | 'next' | 'send' | 'done' = 'go',
): Pick<TextInputProps, 'enterKeyHint' | 'onSubmitEditing' | 'submitBehavior' | 'blurOnSubmit'> {
  return {
    enterKeyHint,
    onSubmitEditing: () => action(),
    submitBehavior: 'submit',
    blurOnSubmit: false,
  };
}
