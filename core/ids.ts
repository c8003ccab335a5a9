// Ids that every device and the server arrive at alone, so offline work meets the same rows.
import { v5 } from 'uuid';
import type { Day, Item, Note } from './model';

/** Stored ids depend on this value and on the parts passed below. Neither may change. */
const NAMESPACE = '3d5c1f0e-7a42-4b9c-9e16-8f2b6a0d47c1';

export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

/** Groups the parts of a series. For a one-off it is the item's own id. */
export function seriesKey(item: Pick<Item, 'id' | 'seriesId'>): string {
  return item.seriesId ?? item.id;
}

/**
 * The item's `seriesId`, or the one it will get if it is made to repeat. It is a digest, since
 * someone who sees only a later part must not learn the first part's id.
 */
export function seriesIdOf(item: Pick<Item, 'id' | 'seriesId'>): string {
  return item.seriesId ?? derivedId('series', item.id);
}

export function occurrenceId(item: Pick<Item, 'id' | 'seriesId'>, day: Day | null): string {
  return day ? derivedId('repeat', seriesIdOf(item), day) : derivedId('once', item.id);
}

/** The id of a checklist entry (by its `entryKey`), note or photo once carried to another item. */
export function carriedId(itemId: string, sourceKey: string): string {
  return derivedId('carried', itemId, sourceKey);
}

/** The id that a note shares with all of its carried copies. */
export function getOriginalNoteId(note: Note): string {
  return note.copyOf ?? note.id;
}
