// What surrounds any control in a form: its label above, and its error or hint below.
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { t } from '../i18n';
import { makeStyles } from '../theme';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
  /** The error gets `<testID>-error`. */
  testID: string;
}

interface FieldProps extends FieldWords {
  /** The id of the input that a click on the label focuses. */
  inputId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** The attributes that tie an input to its Field's label and message. */
export function tiedToField(
  inputId: string,
  { error, hint }: Pick<FieldWords, 'error' | 'hint'>,
): { id: string; 'aria-invalid': boolean; 'aria-describedby'?: string } {
  return {
    id: inputId,
    'aria-invalid': !!error,
    'aria-describedby': error || hint ? `${inputId}-message` : undefined,
  };
}

export function Field({
  label,
  hint,
  error,
  testID,
  inputId,
  counter,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  const caption = <Text variant="meta">{label}</Text>;
  const id = inputId && `${inputId}-message`;
  return (
    <Column gap="xs">
      {Platform.OS === 'web' && inputId ? (
        <label htmlFor={inputId} style={{ display: 'flex' }}>
          {caption}
        </label>
      ) : (
        caption
      )}
      {children}
      {!!(error || hint || counter) && (
        <Row align="flex-start">
          <View style={layout.fill}>
            {!!error && (
              <Text id={id} role="alert" variant="meta" tone="alert" testID={`${testID}-error`}>
                {error}
              </Text>
            )}
            {!error && !!hint && (
              <Text id={id} variant="meta">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </Row>
      )}
    </Column>
  );
}

interface FieldBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export function FieldBox({ focused, invalid, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
      ]}
    >
      {children}
    </View>
  );
}

/** Whether a text is close enough to its limit for a counter to help. */
export function nearLimit(used: number, limit: number): boolean {
  return used >= limit * 0.9;
}

interface CounterProps {
  used: number;
  limit: number;
  testID: string;
}

/** Shows only near and over the limit. */
export function Counter({ used, limit, testID }: CounterProps): ReactElement | null {
  if (!nearLimit(used, limit)) return null;
  return (
    <Text variant="meta" tone={used > limit ? 'alert' : 'secondary'} testID={testID}>
      {t.common.counter(used, limit)}
    </Text>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.alert },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colours.alert}` },
}));
