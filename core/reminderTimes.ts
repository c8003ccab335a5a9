import type { ClockTime, Instant } from './model';
import { addDays, addMs, dayOf, instantOf, later, MINUTE_MS, sameTimeOn, timeOf } from './time';

/** All-day items count their reminders from this time, since midnight would wake people. */
export const ALL_DAY_REMINDER_TIME: ClockTime = '09:00';

export interface QuietHours {
  quietStart: ClockTime | null;
  quietEnd: ClockTime | null;
}

export function reminderTime(
  start: Instant,
  allDay: boolean,
  offsetMinutes: number,
  zone: string,
): Instant {
  const day = dayOf(start, zone);
  const base = allDay ? instantOf(day, ALL_DAY_REMINDER_TIME, zone) : start;
  // "A day before" means the same time on the clock, also across a clock change.
  if (offsetMinutes === 1440) return sameTimeOn(addDays(day, -1), base, zone);
  return addMs(base, -offsetMinutes * MINUTE_MS);
}

/** The instant itself, or the end of the quiet hours that it falls in. */
export function afterQuietHours(at: Instant, quiet: QuietHours, zone: string): Instant {
  const { quietStart: start, quietEnd: end } = quiet;
  if (!start || !end) return at;
  const time = timeOf(at, zone);
  const isQuiet = start <= end ? start <= time && time < end : start <= time || time < end;
  if (!isQuiet) return at;
  return later(at, instantOf(addDays(dayOf(at, zone), time < end ? 0 : 1), end, zone));
}
