// Converts between a `Day` and the `Date` in the device's time zone that date-fns operates on.
import type { Day } from '@porchnote/core/model';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns noon on `day`, because DST transitions skip midnight in some time zones. */
export function convertToLocalDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function convertToDay(localDate: Date): Day {
  return lightFormat(localDate, 'yyyy-MM-dd');
}
