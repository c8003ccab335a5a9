// The three lists of the home tab.
import { seriesKey } from '@porchnote/core/ids';
import type { Item } from '@porchnote/core/model';
import { sameMembers } from '@porchnote/core/ops/merge';
import type { RowStore } from '@porchnote/core/rowStore';
import { startOf } from '@porchnote/core/schedule';
import { addDays, ascending, instantOf } from '@porchnote/core/time';

import type { Here } from '../format/dates';
import { grouped } from '../grouped';
import type { Job } from '../views/job';
import { datedJobs, type Dated } from './dated';
import { listed, type Listed } from './listed';

export const DAYS_AHEAD = 7;

/** A series with more dates than this in the days ahead shows only its next one. */
const MOST_DATES_AHEAD = 3;

export interface TodayListing {
  groups: { key: 'overdue' | 'today' | 'ahead'; jobs: Listed[] }[];
  /** How many open jobs have no date, and so show only in Lists. */
  undated: number;
}

/** What nobody was given is its creator's, who also gets its reminders. */
export function isJobOf(userId: string, item: Item): boolean {
  return item.assigneeIds.length > 0
    ? item.assigneeIds.includes(userId)
    : item.createdBy === userId;
}

function byDue(a: Job, b: Job): number {
  return (
    ascending(startOf(a.occurrence) ?? '', startOf(b.occurrence) ?? '') ||
    ascending(a.item.title, b.item.title)
  );
}

/** One row for each series, in the order of their latest dates. */
function oneRowPerSeries(jobs: Job[]): Listed[] {
  const bySeries = grouped(jobs.sort(byDue), ({ item }) => seriesKey(item));
  return jobs.flatMap((job) => {
    const series = bySeries.get(seriesKey(job.item)) ?? [];
    if (job !== series[series.length - 1]) return [];
    return [{ ...listed(job), occurrenceIds: series.map(({ occurrence }) => occurrence.id) }];
  });
}

function hasSameRow(a: Dated, b: Dated): boolean {
  return (
    a.item.title === b.item.title &&
    a.time === b.time &&
    sameMembers(a.item.assigneeIds, b.item.assigneeIds)
  );
}

/** Of a frequent series, keeps the moved dates and the first date of each distinct row. */
function collapseFrequentSeries(jobs: Dated[]): Dated[] {
  const unmovedBySeries = grouped(
    jobs.filter(({ moved }) => !moved),
    ({ item }) => seriesKey(item),
  );
  return jobs.filter((job) => {
    const dates = unmovedBySeries.get(seriesKey(job.item)) ?? [];
    if (job.moved || dates.length <= MOST_DATES_AHEAD) return true;
    return job === dates.find((date) => hasSameRow(date, job));
  });
}

/** Everyone's jobs, or with `userId` only that person's. */
export function todayListing(rows: RowStore, here: Here, userId?: string): TodayListing {
  const { today, zone } = here;
  const wanted = (item: Item): boolean => !userId || isJobOf(userId, item);
  const midnight = instantOf(today, '00:00', zone);
  const missed: Job[] = [];
  const caughtUp: Job[] = [];
  let undated = 0;
  for (const item of rows.all('items')) {
    if (item.deletedAt || !wanted(item)) continue;
    for (const occurrence of rows.find('occurrences', 'itemId', item.id)) {
      const { status, completedAt } = occurrence;
      const start = startOf(occurrence);
      if (!start && status === 'open') undated += 1;
      if (!start || start >= midnight || item.kind === 'event') continue;
      if (status === 'open') missed.push({ item, occurrence });
      if (status === 'done' && completedAt && completedAt >= midnight)
        caughtUp.push({ item, occurrence });
    }
  }

  const week = datedJobs(rows, here, { from: today, to: addDays(today, DAYS_AHEAD) }, wanted);
  const todays = week.filter(({ first }) => first <= today);
  // What was overdue and got done today joins today's list, unless its series is there already.
  const present = new Set(todays.map(({ item }) => seriesKey(item)));
  const doneLate = oneRowPerSeries(caughtUp).filter(({ item }) => !present.has(seriesKey(item)));
  const groups: TodayListing['groups'] = [
    { key: 'overdue', jobs: oneRowPerSeries(missed) },
    { key: 'today', jobs: [...todays, ...doneLate] },
    { key: 'ahead', jobs: collapseFrequentSeries(week.filter(({ first }) => first > today)) },
  ];
  return { groups, undated };
}
