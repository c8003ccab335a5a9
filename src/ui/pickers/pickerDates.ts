// The system's pickers speak in Dates on the device's clock; fields hold only what a clock or a
// calendar shows. Noon, and a day in mid-January, keep both clear of any change of the clocks.
type Mode = 'date' | 'time';

const two = (part: number) => String(part).padStart(2, '0');

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2024-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`
    : `${two(date.getHours())}:${two(date.getMinutes())}`;
}
