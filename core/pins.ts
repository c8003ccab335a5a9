import type { Note } from './model';
import type { RowReader } from './tables';
import { ascending } from './time';

/** The item's pinned notes that are not deleted, in the order of their `pinnedAt`. */
export function findPinnedNotes(rows: RowReader, itemId: string): Note[] {
  return rows
    .find('notes', 'itemId', itemId)
    .filter((note) => note.pinnedAt && !note.deletedAt)
    .sort((a, b) => ascending(a.pinnedAt ?? '', b.pinnedAt ?? '') || ascending(a.id, b.id));
}
