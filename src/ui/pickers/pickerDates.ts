// The system's pickers speak in Dates on the device's clock; fields hold only what a clock or a
// calendar shows. Noon, and a day in mid-January, keep both clear of any change of the clocks.
import { lightFormat } from 'date-fns/lightFormat';

type Mode = 'date' | 'time';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2024-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
