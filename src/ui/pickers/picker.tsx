// What the phone's and the browser's date and time fields have in common.
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import type { FieldWords } from '../Field';
import { IconButton } from '../IconButton';

export interface WhenFieldProps extends FieldWords {
  /** 'YYYY-MM-DD' for a date, 'HH:MM' for a time, or '' for none. No zone is involved. */
  value: string;
  onChange: (value: string) => void;
  /** Whether a button empties the field. It does unless this is false. */
  clearable?: boolean;
  /** Browser only: called when the input starts or stops holding a partial value after a blur. */
  onIncompleteChange?: (isIncomplete: boolean) => void;
}

export interface PickerProps extends WhenFieldProps {
  mode: 'date' | 'time';
}

export function ClearButton({
  label,
  testID,
  onPress,
}: FieldWords & { onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="close-circle"
      iconSize={18}
      tone="secondary"
      label={t.common.clearField(label)}
      testID={`${testID}-clear`}
      onPress={onPress}
    />
  );
}
