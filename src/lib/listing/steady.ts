// Decides when a list has to be made again. Making one reads the whole household; a tick on a row
// that the list already shows does not call for that, and nor does anything but items and dates.
import type { Item, Occurrence } from '@porchnote/core/model';
import type { RowMove, RowStore } from '@porchnote/core/rowStore';
import { startOf } from '@porchnote/core/schedule';

import type { ListedGroup } from './listed';

export interface Listing {
  groups: readonly ListedGroup[];
}

export interface SteadyListing<L> {
  select: (rows: RowStore) => L;
  /** A row was ticked or unticked in place, and may belong elsewhere by now. */
  hasStaleOrder: (rows: RowStore) => boolean;
}

function edited({ before, after }: RowMove<Item>): boolean {
  return JSON.stringify(before) !== JSON.stringify(after);
}

function placement(occurrence: Occurrence | undefined): string | undefined {
  if (!occurrence || occurrence.status === 'skipped') return undefined;
  return `${occurrence.itemId} ${startOf(occurrence)}`;
}

function followTicks(rows: RowStore): () => string[] {
  const feeds = { items: rows.feed('items'), occurrences: rows.feed('occurrences') };
  let ticks: string[] = [];
  return () => {
    const occurrences = feeds.occurrences();
    const moved =
      feeds.items().some(edited) ||
      occurrences.some(({ before, after }) => placement(before) !== placement(after));
    if (moved) return (ticks = []);
    for (const { id, before, after } of occurrences) {
      if (before?.status !== after?.status) ticks.push(id);
    }
    return ticks;
  };
}

const followers = new WeakMap<RowStore, () => string[]>();

/** The occurrences ticked or unticked since an item or a date last changed, which starts a new array. */
export function ticksSinceMove(rows: RowStore): readonly string[] {
  const follow = followers.get(rows) ?? followTicks(rows);
  followers.set(rows, follow);
  return follow();
}

export function steadyListing<L extends Listing>(make: (rows: RowStore) => L): SteadyListing<L> {
  let last: { listing: L; shown: Set<string>; ticks: readonly string[]; known: number } | undefined;
  return {
    select(rows) {
      const ticks = ticksSinceMove(rows);
      const isShown = (id: string) => last?.shown.has(id);
      if (last?.ticks !== ticks || !ticks.slice(last.known).every(isShown)) {
        const listing = make(rows);
        const shown = new Set<string>();
        for (const { jobs } of listing.groups) {
          for (const job of jobs) for (const id of job.occurrenceIds) shown.add(id);
        }
        last = { listing, shown, ticks, known: ticks.length };
      }
      return last.listing;
    },
    hasStaleOrder: (rows) => last?.ticks === ticksSinceMove(rows) && last.ticks.length > last.known,
  };
}
