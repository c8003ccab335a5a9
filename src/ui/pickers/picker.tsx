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
}

export interface PickerProps extends WhenFieldProps {
  mode: 'date' | 'time';
}

export function ClearButton({
  label,
  value,
  onChange,
  clearable = true,
  testID,
}: WhenFieldProps): ReactElement | null {
  if (!clearable || !value) return null;
  return (
    <IconButton
      icon="close-circle"
      iconSize={18}
      tone="secondary"
      label={t.common.clearField(label)}
      testID={`${testID}-clear`}
      onPress={() => onChange('')}
    />
  );
}
