// The calendar's months, and what each of their days holds.
import type { Day, Item } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { addDays, daysBetween, weekdayOf } from '@porchnote/core/time';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Here } from '../format/dates';
import { convertToDay, convertToLocalDate } from '../localDate';
import { datedJobs, type DayRange } from './dated';
import type { Listed } from './listed';

export interface CalendarDay {
  key: Day;
  jobs: Listed[];
  /** Whose jobs these are. Null stands for those given to nobody. */
  people: Set<string | null>;
}

/** The first day of the month that lies `offset` months from this day's. */
export function monthStart(day: Day, offset = 0): Day {
  return convertToDay(startOfMonth(addMonths(convertToLocalDate(day), offset)));
}

/** The whole weeks that a day's month lies in. For `firstWeekday`, Monday is 0. */
export function monthGrid(day: Day, firstWeekday: number): DayRange {
  const weekStart = (of: Day): Day => addDays(of, -((weekdayOf(of) - firstWeekday + 7) % 7));
  return {
    from: weekStart(monthStart(day)),
    to: addDays(weekStart(addDays(monthStart(day, 1), -1)), 6),
  };
}

/** One group for every day of the range. With `userIds`, only what was given to any of them. */
export function calendarListing(
  rows: RowStore,
  here: Here,
  range: DayRange,
  userIds: readonly string[],
): { groups: CalendarDay[] } {
  const chosen = (userId: string): boolean => userIds.length === 0 || userIds.includes(userId);
  const wanted = (item: Item): boolean => userIds.length === 0 || item.assigneeIds.some(chosen);
  const groups = Array.from(
    { length: daysBetween(range.from, range.to) + 1 },
    (_, index): CalendarDay => ({ key: addDays(range.from, index), jobs: [], people: new Set() }),
  );
  const indexOf = new Map(groups.map(({ key }, index) => [key, index]));
  for (const job of datedJobs(rows, here, range, wanted)) {
    const { assigneeIds } = job.item;
    const people = assigneeIds.length > 0 ? assigneeIds.filter(chosen) : [null];
    const end = (indexOf.get(job.last) ?? groups.length) + 1;
    for (const day of groups.slice(indexOf.get(job.first) ?? 0, end)) {
      day.jobs.push(job);
      for (const person of people) day.people.add(person);
    }
  }
  return { groups };
}
