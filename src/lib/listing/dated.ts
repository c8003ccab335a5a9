// What happens in a run of days: the stored occurrences, and from the rule those that are not stored.
import type { ClockTime, Day, Item, Occurrence } from '@porchnote/core/model';
import { formatRule } from '@porchnote/core/recurrence';
import type { RowStore } from '@porchnote/core/rowStore';
import {
  anchorOf,
  daysOfPart,
  daySpan,
  repeatOf,
  startOf,
  timingOf,
} from '@porchnote/core/schedule';
import {
  addDays,
  ascending,
  dayOf,
  daysBetween,
  earlier,
  later,
  timeOf,
} from '@porchnote/core/time';

import type { Here } from '../format/dates';
import { listed, type Listed } from './listed';

export interface Dated extends Listed {
  first: Day;
  last: Day;
  /** Empty for the whole day, which so comes first. */
  time: ClockTime;
  /** One date of a series that was given a time of its own. */
  moved: boolean;
}

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

function byStart(a: Dated, b: Dated): number {
  return (
    ascending(a.first, b.first) ||
    ascending(a.time, b.time) ||
    ascending(a.item.title, b.item.title)
  );
}

class DaySearch {
  readonly found: Dated[] = [];
  /** No zone is a whole day from UTC, so starts outside these are passed over unconverted. */
  private readonly roughly: DayRange;
  /** Most series share their rule with others, and expanding one is the costly part. */
  private readonly expanded = new Map<string, Day[]>();

  constructor(
    private readonly here: Here,
    private readonly range: DayRange,
  ) {
    this.roughly = { from: addDays(range.from, -2), to: addDays(range.to, 2) };
  }

  addStored(item: Item, occurrences: readonly Occurrence[]): void {
    const { zone } = this.here;
    const anchor = anchorOf(item);
    const length = anchor && item.endAt ? Math.round(daysBetween(anchor, item.endAt)) : 0;
    const earliest = length ? addDays(this.roughly.from, -length) : this.roughly.from;
    for (const occurrence of occurrences) {
      const start = startOf(occurrence);
      if (!start || start < earliest || start > this.roughly.to) continue;
      const [first, last] = daySpan(timingOf(item, occurrence, zone), zone) ?? [start, start];
      if (occurrence.status === 'skipped' || last < this.range.from || first > this.range.to)
        continue;
      const time = item.allDay ? '' : timeOf(start, zone);
      const moved = occurrence.overrideStartAt !== null;
      const { day, occurrenceIds } = listed({ item, occurrence });
      this.found.push({ item, day, occurrenceIds, first, last, time, moved });
    }
  }

  addUnstored(item: Item, occurrences: readonly Occurrence[]): void {
    const { zone, today } = this.here;
    const timing = timingOf(item, null, zone);
    const span = daySpan(timing, zone);
    if (!span || !timing.start) return;
    const length = daysBetween(...span);
    const days = this.ruleDays(
      item,
      span[0],
      length ? addDays(this.range.from, -length) : this.range.from,
    );
    if (days.length === 0) return;
    const stored = occurrences.map(
      ({ day, occursAt }) => day ?? (occursAt && dayOf(occursAt, zone)),
    );
    // From here to today the stored days are the record, even where the rule has changed since.
    const recordFrom = stored.reduce<Day>((least, day) => earlier(least, day ?? least), today);
    const taken = new Set(stored);
    const time = item.allDay ? '' : timeOf(timing.start, zone);
    for (const day of days) {
      if (taken.has(day) || (day >= recordFrom && day < today)) continue;
      const last = length ? addDays(day, length) : day;
      this.found.push({ item, day, occurrenceIds: [], first: day, last, time, moved: false });
    }
  }

  private ruleDays(item: Item, anchor: Day, from: Day): Day[] {
    const repeat = repeatOf(item, this.here.zone);
    if (!repeat) return [];
    const countsFromAnchor = repeat.every === 'days' && repeat.interval > 1;
    const begins = later(later(anchor, from), item.seriesFrom ?? from);
    const key = [formatRule(repeat), countsFromAnchor && anchor, begins, item.seriesUntil].join();
    const days = this.expanded.get(key) ?? daysOfPart(item, this.here.zone, from, this.range.to);
    this.expanded.set(key, days);
    return days;
  }
}

/** Everything that touches the range, earliest first. */
export function datedJobs(
  rows: RowStore,
  here: Here,
  range: DayRange,
  wanted: (item: Item) => boolean,
): Dated[] {
  const search = new DaySearch(here, range);
  for (const item of rows.all('items')) {
    if (item.deletedAt || !wanted(item)) continue;
    const occurrences = rows.find('occurrences', 'itemId', item.id);
    search.addStored(item, occurrences);
    if (item.recurrence) search.addUnstored(item, occurrences);
  }
  return search.found.sort(byStart);
}
