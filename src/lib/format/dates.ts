// Dates and times in the device's locale and the household's zone. An instant becomes wall-clock
// fields first, and those are formatted as UTC, so the device's own zone plays no part.
import type { ClockTime, Day, Instant, Timing } from '@porchnote/core/model';
import type { Repeat } from '@porchnote/core/recurrence';
import { addDays, dayOf, daysBetween, timeOf } from '@porchnote/core/time';
import { t } from '../../i18n';

/** The household's zone, and what day it is there. */
export interface Here {
  zone: string;
  today: Day;
}

const STYLES = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  date: { day: 'numeric', month: 'short' },
  dateWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

const A_MONDAY: Day = '2024-01-01';
const formats: Partial<Record<Style, Intl.DateTimeFormat>> = {};

function format(wallClock: string, style: Style): string {
  formats[style] ??= new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' });
  return formats[style].format(new Date(wallClock));
}

export function formatDay(day: Day, style: Exclude<Style, 'time'>): string {
  return format(day, style);
}

/** Monday is 0. */
export function formatWeekday(
  weekday: number,
  style: Style & `weekday${string}` = 'weekday',
): string {
  return format(addDays(A_MONDAY, weekday), style);
}

export function formatClock(time: ClockTime): string {
  return format(`${A_MONDAY}T${time}:00Z`, 'time');
}

export function formatTime(at: Instant, zone: string): string {
  return formatClock(timeOf(at, zone));
}

/** "Today", "Sat, Jan 9", or with the year when it is another. */
export function describeDay(day: Day, today: Day): string {
  const near = [t.schedule.yesterday, t.schedule.today, t.schedule.tomorrow];
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    near[daysBetween(today, day) + 1] ?? format(day, sameYear ? 'dateWithWeekday' : 'dateWithYear')
  );
}

/** "5:42 PM" today, and "Yesterday, 5:42 PM" otherwise. */
export function describeMoment(at: Instant, { zone, today }: Here): string {
  const day = dayOf(at, zone);
  const time = formatTime(at, zone);
  return day === today ? time : t.schedule.dayAndTime(describeDay(day, today), time);
}

/** "6:30–11:00 PM": an ending that both times share is said once. */
function timeRange(from: string, to: string): string {
  const [shared] = /\D*$/.exec(from) ?? [''];
  return `${shared && to.endsWith(shared) ? from.slice(0, -shared.length) : from}–${to}`;
}

/** "Today, 6:30–11:00 PM". Under a heading that names the day already, pass that day as `under`. */
export function describeTiming({ start, end, allDay }: Timing, here: Here, under?: Day): string {
  if (!start) return t.schedule.noDate;
  const { zone, today } = here;
  const dayAt = (at: Instant): string => describeDay(dayOf(at, zone), today);
  const whole = (at: Instant): string =>
    allDay ? dayAt(at) : t.schedule.dayAndTime(dayAt(at), formatTime(at, zone));

  const endsAnotherDay = end && dayOf(end, zone) !== dayOf(start, zone);
  if (endsAnotherDay && (allDay || daysBetween(start, end) > 0.5)) {
    return t.schedule.span(whole(start), whole(end));
  }
  const named = under === dayOf(start, zone);
  if (allDay) return named ? t.schedule.allDay : dayAt(start);
  const from = formatTime(start, zone);
  const times = end && end !== start ? timeRange(from, formatTime(end, zone)) : from;
  return named ? times : t.schedule.dayAndTime(dayAt(start), times);
}

export function describeRepeat(repeat: Repeat): string {
  if (repeat.every === 'days') return t.schedule.everyDays(repeat.interval);
  if (repeat.every === 'month') return t.schedule.everyMonth(repeat.day);
  const weekdays = [...repeat.weekdays].sort();
  if (weekdays.length === 7) return t.schedule.everyDays(1);
  if (weekdays.join('') === '01234') return t.schedule.everyWeekday;
  return t.schedule.everyWeek(t.schedule.list(weekdays.map((weekday) => formatWeekday(weekday))));
}
