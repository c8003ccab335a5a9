// The system pickers take a `Date` in the device's zone, whereas a field holds a `Day` or a
// `ClockTime`. A time is placed in mid-January, when no zone has a DST transition.
import { lightFormat } from 'date-fns/lightFormat';

import { convertToDay, convertToLocalDate } from '../../lib/localDate';

type Mode = 'date' | 'time';

export function toPickerDate(mode: Mode, value: string): Date {
  return mode === 'date' ? convertToLocalDate(value) : new Date(`2024-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return mode === 'date' ? convertToDay(date) : lightFormat(date, 'HH:mm');
}
