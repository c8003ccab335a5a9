// A job is one occurrence of an item: what a row shows, and what Item Detail opens.
import * as field from '@porchnote/core/fields';
import { occurrenceId } from '@porchnote/core/ids';
import type { Day, Instant, Item, Occurrence } from '@porchnote/core/model';
import {
  daySpan,
  occurrenceOn,
  partHolding,
  partsOf,
  startOf,
  timingOf,
  daysOfPart,
} from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { addMs, ascending, dayOf, HOUR_MS } from '@porchnote/core/time';

export interface Job {
  item: Item;
  occurrence: Occurrence;
}

/** How a screen's address names a job. Without a day it means the series' current one. */
export interface JobLink {
  itemId: string;
  day?: Day;
  /** Identifies a repeating item's occurrence that has no `day`: a former one-off. */
  occurrenceId?: string;
}

/** Until this long after midnight, yesterday evening's event is still the current one. */
const SMALL_HOURS_MS = 4 * HOUR_MS;

export function linkTo({ item, occurrence }: Job): JobLink {
  if (occurrence.day) return { itemId: item.id, day: occurrence.day };
  return item.recurrence ? { itemId: item.id, occurrenceId: occurrence.id } : { itemId: item.id };
}

/** How an op names the job that it is about. */
export function placeOf({ item, occurrence }: Job): {
  itemId: string;
  occurrenceId: string;
  day: Day | null;
} {
  return { itemId: item.id, occurrenceId: occurrence.id, day: occurrence.day };
}

/** The stored jobs of an item's whole series, earliest first, without the deleted ones. */
export function jobsOf(rows: RowReader, item: Item): Job[] {
  return partsOf(rows, item)
    .filter((part) => !part.deletedAt)
    .flatMap((part) =>
      rows
        .find('occurrences', 'itemId', part.id)
        .filter(({ status }) => status !== 'skipped')
        .map((occurrence) => ({ item: part, occurrence })),
    )
    .sort((a, b) =>
      ascending(startOf(a.occurrence) ?? 'undated', startOf(b.occurrence) ?? 'undated'),
    );
}

/** Today's job, else the next one, else the last. */
export function currentJob(rows: RowReader, item: Item, zone: string, now: Instant): Job | null {
  const jobs = jobsOf(rows, item);
  if (jobs.length <= 1) return jobs[0] ?? null;
  const from = dayOf(item.kind === 'event' ? addMs(now, -SMALL_HOURS_MS) : now, zone);
  let current = jobs.length - 1;
  // From the end, so that years of finished repeats cost nothing.
  for (let job = jobs[current - 1]; job; job = jobs[current - 1]) {
    const [, last] = daySpan(timingOf(job.item, job.occurrence, zone), zone) ?? [];
    if (last && last < from) break;
    current -= 1;
  }
  return jobs[current] ?? null;
}

/** Null when the item is gone from the device. A day that has no job falls back to the current. */
export function findJob(rows: RowReader, link: JobLink, zone: string, now: Instant): Job | null {
  const named = rows.get('items', link.itemId);
  if (!named || named.deletedAt) return null;
  const day = field.day.safeParse(link.day).data;
  if (day && named.seriesId) {
    const item = partHolding(rows, named, day);
    const stored = rows.get('occurrences', occurrenceId(item, day));
    if (stored && stored.status !== 'skipped') return { item, occurrence: stored };
    if (!stored && daysOfPart(item, zone, day, day).length > 0) {
      return { item, occurrence: occurrenceOn(item, day, zone) };
    }
  }
  // Switching a repeat on or off can leave a series with a one-off occurrence, whose `day` is null.
  const oneOff =
    !day &&
    rows
      .find('occurrences', 'itemId', named.id)
      .find((stored) => (named.recurrence ? stored.id === link.occurrenceId : !stored.day));
  if (oneOff && oneOff.status !== 'skipped') return { item: named, occurrence: oneOff };
  return currentJob(rows, named, zone, now);
}
