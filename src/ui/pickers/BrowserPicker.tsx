// The browser's own date and time inputs. They report every keystroke, so a half-typed value
// (no month yet, the year 0020) is held here and never reaches the form.
import { useId, useState, type ReactElement } from 'react';

import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { Field, FieldBox, tiedToField } from '../Field';
import { INPUT_FONT_SIZE } from '../Input';
import { ClearButton, type PickerProps } from './picker';

const FOUR_DIGIT_YEARS = { min: '1000-01-01', max: '9999-12-31' };

export function BrowserPicker(props: PickerProps): ReactElement {
  const { mode, label, hint, value, onChange, testID } = props;
  const { colours, font, size, space } = useTheme();
  const id = useId();
  const [focused, setFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState<string>();
  const [abandonedAt, setAbandonedAt] = useState<string>();
  const words = { hint, error: abandonedAt === value ? t.common.unfinished[mode] : props.error };

  return (
    <Field {...words} label={label} testID={testID} inputId={id}>
      <FieldBox focused={focused} invalid={!!words.error}>
        <input
          type={mode}
          data-testid={testID}
          {...tiedToField(id, words)}
          {...(mode === 'date' && FOUR_DIGIT_YEARS)}
          value={halfTyped ?? value}
          onFocus={() => setFocused(true)}
          onChange={({ target }) => {
            setAbandonedAt(undefined);
            setHalfTyped(target.validity.valid ? undefined : target.value);
            if (target.validity.valid) onChange(target.value);
          }}
          onBlur={({ target }) => {
            setFocused(false);
            setHalfTyped(undefined);
            setAbandonedAt(target.validity.valid ? undefined : value);
            // Deleting the last of the parts sends no change.
            if (target.validity.valid && target.value !== value) onChange(target.value);
          }}
          style={{
            ...font.regular,
            flex: '1 1 auto',
            minWidth: 0,
            minHeight: size.target,
            padding: `0 ${space.xs}px 0 ${space.md}px`,
            border: 0,
            outline: 0,
            background: 'none',
            fontSize: INPUT_FONT_SIZE,
            color: value || focused ? colours.text : colours.secondary,
          }}
        />
        <ClearButton {...props} />
      </FieldBox>
    </Field>
  );
}
