// Lists and search show a whole series as one row. This picks the date that the row stands for.
import type { Instant, Item } from '@porchnote/core/model';
import { finishOf, partsOf, startOf, timingOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';

import type { Job } from '../views/job';

export interface Standing extends Job {
  /** Sorts by date, with the undated last. */
  due: string;
  /** Null while there is something left to do. Else when it was done, or the event ended. */
  finishedAt: Instant | null;
}

/** The next open date, else the latest missed one, else the last. `midnight` began today. */
export function standingOf(
  rows: RowReader,
  anyPart: Item,
  zone: string,
  midnight: Instant,
): Standing | undefined {
  let next: Standing | undefined;
  let missed: Standing | undefined;
  let last: Standing | undefined;
  for (const item of partsOf(rows, anyPart)) {
    for (const occurrence of item.deletedAt ? [] : rows.find('occurrences', 'itemId', item.id)) {
      if (occurrence.status === 'skipped') continue;
      const due = startOf(occurrence) ?? 'undated';
      const job = { item, occurrence, due, finishedAt: occurrence.completedAt };
      if (!last || due > last.due) last = job;
      if (occurrence.status === 'done') continue;
      if (due >= midnight && (!next || due < next.due)) next = job;
      if (due < midnight && (!missed || due > missed.due)) missed = job;
    }
  }
  if (missed?.item.kind !== 'event') return next ?? missed ?? last;
  // An event is never missed: it is either still going on, or over.
  const end = finishOf(timingOf(missed.item, missed.occurrence, zone), zone);
  if (end && end > midnight) return missed;
  return next ?? (last === missed ? { ...missed, finishedAt: end } : last);
}

/** Open ones first, soonest first; then the finished, latest first. */
export function byStanding(a: Standing, b: Standing): number {
  return (
    ascending(b.finishedAt ?? 'open', a.finishedAt ?? 'open') ||
    ascending(a.due, b.due) ||
    ascending(b.item.createdAt, a.item.createdAt) ||
    ascending(a.item.title, b.item.title)
  );
}
