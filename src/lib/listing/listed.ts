// A list holds where its rows are, not what they say. Each row reads its own job, so ticking one
// redraws that row alone, and leaves it where the finger found it.
import type { Day, Item } from '@porchnote/core/model';
import { occurrenceOn } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';

import type { Job } from '../views/job';

export interface Listed {
  /** As it was when the list was made. */
  item: Item;
  day: Day | null;
  /**
   * What the row stands for: one occurrence, several missed ones with the latest last, or none for a
   * repeat that is too far off to be stored.
   */
  occurrenceIds: readonly string[];
}

export interface ListedGroup {
  key: string;
  jobs: readonly Listed[];
}

export function listed({ item, occurrence }: Job): Listed {
  return { item, day: occurrence.day, occurrenceIds: [occurrence.id] };
}

function storedJobs(rows: RowReader, { occurrenceIds }: Listed): Job[] {
  return occurrenceIds.flatMap((id) => {
    const occurrence = rows.get('occurrences', id);
    const item = occurrence && rows.get('items', occurrence.itemId);
    return item && occurrence.status !== 'skipped' ? [{ item, occurrence }] : [];
  });
}

export function openJobs(rows: RowReader, entry: Listed): Job[] {
  return storedJobs(rows, entry).filter(({ occurrence }) => occurrence.status === 'open');
}

const unstored = new WeakMap<Listed, Job>();

/** The job as it is now: of several, the latest that is still open. */
export function shownJob(rows: RowReader, entry: Listed, zone: string): Job | undefined {
  const { item, day, occurrenceIds } = entry;
  if (occurrenceIds.length > 0) return openJobs(rows, entry).pop() ?? storedJobs(rows, entry).pop();
  const job = unstored.get(entry) ?? { item, occurrence: occurrenceOn(item, day, zone) };
  unstored.set(entry, job);
  return job;
}
