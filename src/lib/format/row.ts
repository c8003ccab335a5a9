// The short "when" of a row, which leaves out what the heading above it says already.
import type { Day, Instant, Timing } from '@porchnote/core/model';
import type { Repeat } from '@porchnote/core/recurrence';
import { daySpan } from '@porchnote/core/schedule';
import { dayOf, daysBetween } from '@porchnote/core/time';

import { t } from '../../i18n';
import {
  describeRepeat,
  describeTiming,
  formatDay,
  formatTime,
  formatWeekday,
  type Here,
} from './dates';

/** The end of an event that began before `under`. Relative words would be read against `under`. */
function describeEnd(end: Instant, allDay: boolean, zone: string, under: Day): string {
  const words = t.today.row;
  const endDay = dayOf(end, zone);
  if (endDay === under) return allDay ? words.lastDay : words.until(formatTime(end, zone));
  const date = formatDay(endDay, 'dateWithWeekday');
  return words.until(allDay ? date : t.schedule.dayAndTime(date, formatTime(end, zone)));
}

/** "9:30 AM" under its own day, "Sat 9:30 AM" later this week, and the whole date otherwise. */
export function describeRowTiming(timing: Timing, here: Here, under?: Day): string {
  const [first, last] = daySpan(timing, here.zone) ?? [];
  if (under && first && first < under && timing.end) {
    return describeEnd(timing.end, timing.allDay, here.zone, under);
  }
  const ahead = first && first === last && !under ? daysBetween(here.today, first) : 0;
  if (!first || ahead < 2 || ahead > 6) return describeTiming(timing, here, under);
  if (timing.allDay) return formatDay(first, 'weekday');
  const times = describeTiming(timing, here, first);
  const namesItsDays = times === describeTiming(timing, here);
  return namesItsDays ? times : t.today.row.weekdayAndTime(formatDay(first, 'weekdayShort'), times);
}

/** Shorter than the whole rule, since the row gives a date beside it. */
export function describeRowRepeat(repeat: Repeat): string {
  if (repeat.every === 'month') return t.today.row.monthly;
  if (repeat.every === 'days' || repeat.weekdays.length > 4) return describeRepeat(repeat);
  if (repeat.weekdays.length === 1) return t.today.row.weekly;
  return t.schedule.list(repeat.weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')));
}
