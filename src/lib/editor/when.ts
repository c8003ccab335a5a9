// An item's schedule as the editor's fields hold it: the household's wall clock, with '' for none.
import * as field from '@porchnote/core/fields';
import { LIMITS } from '@porchnote/core/limits';
import type { ClockTime, Day, Kind, Timing } from '@porchnote/core/model';
import { formatRule, repeatDays, type Repeat } from '@porchnote/core/recurrence';
import { SCHEDULE_FIELDS, scheduleProblem, type Schedule } from '@porchnote/core/schedule';
import {
  addDays,
  addMs,
  dayOf,
  daysBetween,
  instantOf,
  timeOf,
  weekdayOf,
} from '@porchnote/core/time';

import { t } from '../../i18n';

export const REPEAT_CHOICES = ['none', 'daily', 'weekly', 'monthly', 'interval'] as const;

export interface When {
  day: Day;
  /** Without one it is all day. */
  time: ClockTime;
  /** Without one, an event ends at the first `endTime` from its start on. */
  endDay: Day;
  endTime: ClockTime;
  repeat: (typeof REPEAT_CHOICES)[number];
  /** Null follows the date, as `monthDay` does. */
  weekdays: number[] | null;
  monthDay: string | null;
  interval: string;
}

export type ScheduleFields = Omit<Schedule, 'kind'>;

export const NO_DATE: When = {
  day: '',
  time: '',
  endDay: '',
  endTime: '',
  repeat: 'none',
  weekdays: null,
  monthDay: null,
  interval: '2',
};

const LONGEST_MONTH = 31;

export function weekdaysOf({ weekdays, day }: When): number[] {
  return weekdays ?? [weekdayOf(day)];
}

export function monthDayOf({ monthDay, day }: When): string {
  return monthDay ?? String(Number(day.slice(8)));
}

/** Reads " 15", "15th" and full-width digits. */
function wholeNumber(typed: string, most: number): number | null {
  const number = Number(/^(\d+)(st|nd|rd|th|\.)?$/i.exec(typed.normalize('NFKC').trim())?.[1]);
  return number >= 1 && number <= most ? number : null;
}

/** Null when it doesn't repeat, and while the repeat's own field is wrong. */
export function chosenRepeat(when: When): Repeat | null {
  if (!when.day || when.repeat === 'none') return null;
  if (when.repeat === 'weekly') {
    const weekdays = weekdaysOf(when);
    return weekdays.length > 0 ? { every: 'week', weekdays } : null;
  }
  if (when.repeat === 'monthly') {
    const day = wholeNumber(monthDayOf(when), LONGEST_MONTH);
    return day ? { every: 'month', day } : null;
  }
  const interval = when.repeat === 'daily' ? 1 : wholeNumber(when.interval, LIMITS.repeatInterval);
  return interval ? { every: 'days', interval } : null;
}

export function firstDaysOf(when: When, count: number): Day[] {
  const repeat = chosenRepeat(when);
  return repeat ? repeatDays(repeat, when.day, when.day, `${LIMITS.lastYear}-12-31`, count) : [];
}

function withRepeat(when: When, repeat: Repeat): When {
  if (repeat.every === 'week') {
    const follows = repeat.weekdays.join() === weekdaysOf(when).join();
    return { ...when, repeat: 'weekly', weekdays: follows ? null : repeat.weekdays };
  }
  if (repeat.every === 'month') {
    const day = String(repeat.day);
    return { ...when, repeat: 'monthly', monthDay: day === monthDayOf(when) ? null : day };
  }
  return repeat.interval === 1
    ? { ...when, repeat: 'daily' }
    : { ...when, repeat: 'interval', interval: String(repeat.interval) };
}

export function lastDayOf({ day, time, endDay, endTime }: When): Day {
  return endDay || (endTime && endTime < time ? addDays(day, 1) : day);
}

export function whenOf({ start, end, allDay }: Timing, repeat: Repeat | null, zone: string): When {
  if (!start) return NO_DATE;
  const when: When = {
    ...NO_DATE,
    day: dayOf(start, zone),
    time: allDay ? '' : timeOf(start, zone),
    endTime: allDay || !end ? '' : timeOf(end, zone),
  };
  if (end && dayOf(end, zone) !== lastDayOf(when)) when.endDay = dayOf(end, zone);
  return repeat ? withRepeat(when, repeat) : when;
}

export function scheduleOf(kind: Kind, when: When, zone: string): ScheduleFields {
  const { day, time, endDay, endTime } = when;
  const isEvent = kind === 'event';
  const start = day ? instantOf(day, time || '00:00', zone) : null;
  const ends = isEvent && day && (endDay || endTime);
  const repeat = chosenRepeat(when);
  return {
    startAt: isEvent ? start : null,
    endAt: ends ? instantOf(lastDayOf(when), endTime || '00:00', zone) : null,
    allDay: Boolean(day) && !time,
    dueAt: isEvent ? null : start,
    recurrence: repeat && formatRule(repeat),
  };
}

export function sameSchedule(a: ScheduleFields, b: ScheduleFields): boolean {
  return SCHEDULE_FIELDS.every((key) => a[key] === b[key]);
}

/** The end moves with the start. Clearing the date clears all that hangs on it. */
export function withDay(when: When, day: Day): When {
  if (!day) return NO_DATE;
  return { ...when, day, endDay: when.endDay && addDays(day, daysBetween(when.day, when.endDay)) };
}

/** The end moves with the start. A time without a date means today. */
export function withTime(when: When, time: ClockTime, today: Day): When {
  if (!when.day) return time ? { ...when, day: today, time } : when;
  if (!time || !when.endTime) return { ...when, time, endTime: '' };
  const wall = (day: Day, clock: ClockTime): string => `${day}T${clock}:00Z`;
  const shift = Date.parse(wall(when.day, time)) - Date.parse(wall(when.day, when.time));
  const end = addMs(wall(lastDayOf(when), when.endTime), shift);
  return { ...when, time, endDay: when.endDay && dayOf(end, 'UTC'), endTime: timeOf(end, 'UTC') };
}

/** Whether one occurrence can take the change alone, which holds nothing but another start. */
export function onlyStartMoved(kind: Kind, from: When, to: When, zone: string): boolean {
  if (!to.day || Boolean(from.time) !== Boolean(to.time)) return false;
  const moved = withTime(withDay(from, to.day), to.time, to.day);
  return sameSchedule(scheduleOf(kind, moved, zone), scheduleOf(kind, to, zone));
}

/** Whether `to` keeps the repeat settings of `from`. A rule that only follows the date is kept. */
export function hasSameRepeat(from: When, to: When): boolean {
  const [before, after] = [from, { ...to, day: from.day }].map(chosenRepeat);
  return (before && formatRule(before)) === (after && formatRule(after));
}

export interface WhenProblem {
  field: keyof When;
  message: string;
}

function repeatProblem(when: When): WhenProblem | null {
  const { needsWeekday, needsNumber } = t.editor.repeat;
  if (when.repeat === 'none' || chosenRepeat(when)) return null;
  if (when.repeat === 'weekly') return { field: 'weekdays', message: needsWeekday };
  return when.repeat === 'monthly'
    ? { field: 'monthDay', message: needsNumber(LONGEST_MONTH) }
    : { field: 'interval', message: needsNumber(LIMITS.repeatInterval) };
}

/** A repeat takes its clock times from its first date, so none may fall in a DST gap there. */
function findDstGapProblem(kind: Kind, when: When, zone: string): WhenProblem | null {
  if (!chosenRepeat(when)) return null;
  const isInGap = (day: Day, time: ClockTime): boolean =>
    time !== '' && timeOf(instantOf(day, time, zone), zone) !== time;
  const message = t.editor.when.skippedTime;
  if (isInGap(when.day, when.time)) return { field: 'time', message };
  const isEndInGap = kind === 'event' && isInGap(lastDayOf(when), when.endTime);
  return isEndInGap ? { field: 'endTime', message } : null;
}

export function whenProblem(kind: Kind, when: When, zone: string): WhenProblem | null {
  const severalDays = kind === 'event' && when.endDay;
  for (const key of severalDays ? (['day', 'endDay'] as const) : (['day'] as const)) {
    const message = when[key] && field.day.safeParse(when[key]).error?.issues[0]?.message;
    if (message) return { field: key, message };
  }
  if (severalDays && when.time && !when.endTime) {
    return { field: 'endTime', message: t.editor.when.needsEndTime };
  }
  const problem = scheduleProblem({ kind, ...scheduleOf(kind, when, zone) }, zone);
  if (problem) return { field: 'endDay', message: problem.message };
  return repeatProblem(when) ?? findDstGapProblem(kind, when, zone);
}
