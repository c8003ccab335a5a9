// The short "when" of a row, which leaves out what the heading above it says already.
import type { Day, Timing } from '@porchnote/core/model';
import type { Repeat } from '@porchnote/core/recurrence';
import { daySpan } from '@porchnote/core/schedule';
import { daysBetween } from '@porchnote/core/time';

import { t } from '../../i18n';
import { describeRepeat, describeTiming, formatDay, formatWeekday, type Here } from './dates';

/** "9:30 AM" under its own day, "Sat 9:30 AM" later this week, and the whole date otherwise. */
export function describeRowTiming(timing: Timing, here: Here, under?: Day): string {
  const [first, last] = daySpan(timing, here.zone) ?? [];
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
