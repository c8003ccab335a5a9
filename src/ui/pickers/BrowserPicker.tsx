// The browser's own date and time inputs. They report every keystroke, so a half-typed value
// (no month yet, the year 0020) is held here and never reaches the form.
import { useEffect, useEffectEvent, useId, useRef, useState, type ReactElement } from 'react';

import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { Field, FieldBox, tiedToField } from '../Field';
import { INPUT_FONT_SIZE } from '../Input';
import { ClearButton, type PickerProps } from './picker';

const FOUR_DIGIT_YEARS = { min: '1000-01-01', max: '9999-12-31' };

/** The state of an input that is not valid yet. */
interface PartialInput {
  text: string;
  /** The `value` prop at the time. A different prop discards the partial input. */
  baseValue: string;
  isBlurred: boolean;
}

export function BrowserPicker(props: PickerProps): ReactElement {
  const {
    mode,
    label,
    hint,
    value,
    onChange,
    onIncompleteChange,
    clearable = true,
    testID,
  } = props;
  const { colours, font, size, space } = useTheme();
  const id = useId();
  const input = useRef<HTMLInputElement>(null);
  const [focused, setFocused] = useState(false);
  const [partial, setPartial] = useState<PartialInput>();
  if (partial && partial.baseValue !== value) setPartial(undefined);
  const isIncomplete = partial?.isBlurred ?? false;
  const words = { hint, error: isIncomplete ? t.common.unfinished[mode] : props.error };

  const reportIncomplete = useEffectEvent((flag: boolean) => onIncompleteChange?.(flag));
  useEffect(() => {
    if (!isIncomplete) return;
    reportIncomplete(true);
    return () => reportIncomplete(false);
  }, [isIncomplete]);

  function readInput(target: HTMLInputElement, isBlurred: boolean): void {
    const { valid } = target.validity;
    setPartial(valid ? undefined : { text: target.value, baseValue: value, isBlurred });
    if (valid && target.value !== value) onChange(target.value);
  }

  function discardPartial(): void {
    // A partial input reads as '', so React would see no difference from an empty `value`.
    if (input.current) input.current.value = value;
    setPartial(undefined);
  }

  return (
    <Field {...words} label={label} testID={testID} inputId={id}>
      <FieldBox focused={focused} invalid={!!words.error}>
        <input
          ref={input}
          type={mode}
          data-testid={testID}
          {...tiedToField(id, words)}
          {...(mode === 'date' && FOUR_DIGIT_YEARS)}
          value={partial?.text ?? value}
          onFocus={() => setFocused(true)}
          onChange={({ target }) => readInput(target, isIncomplete)}
          // Typing into an empty input, or deleting its last part, fires no change event.
          onBlur={({ target }) => {
            setFocused(false);
            readInput(target, true);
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
        {isIncomplete ? (
          <ClearButton {...props} onPress={discardPartial} />
        ) : (
          clearable && !!value && <ClearButton {...props} onPress={() => onChange('')} />
        )}
      </FieldBox>
    </Field>
  );
}
