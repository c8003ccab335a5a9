import { countCodePoints } from '@porchnote/core/text';
import { useId, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { t } from '../i18n';
import { Counter, Field, FieldBox, nearLimit, tiedToField, type FieldWords } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useFocus } from './useFocus';

export interface TextFieldProps
  extends FieldWords, Omit<InputProps, 'maxLength' | 'secureTextEntry'> {
  /** In code points. Longer text is counted and flagged, never cut. */
  limit?: number;
  /** Hides the text, with a button that reveals it. */
  password?: boolean;
}

const ROOM_TO_WRITE = { minHeight: 66 };

export function TextField({
  hint,
  error,
  limit = Infinity,
  password,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { label, testID } = input;
  const id = useId();
  const [focused, focusHandlers] = useFocus(input);
  const [revealed, setRevealed] = useState(false);
  const used = countCodePoints(input.value.trim());
  const words = {
    hint,
    error: error ?? (used > limit ? t.common.overLimit(used - limit) : undefined),
  };

  return (
    <Field
      {...words}
      label={label}
      testID={testID}
      inputId={id}
      counter={
        nearLimit(used, limit) && <Counter used={used} limit={limit} testID={`${testID}-counter`} />
      }
    >
      <FieldBox focused={focused} invalid={!!words.error}>
        <Input
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          {...tiedToField(id, words)}
          style={[input.multiline && ROOM_TO_WRITE, style]}
          {...focusHandlers}
        />
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            tone="secondary"
            label={revealed ? t.common.hidePassword : t.common.showPassword}
            testID={`${testID}-reveal`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </FieldBox>
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. It shows the schema's message, unless given `error`. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
