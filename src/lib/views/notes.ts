// An item's notes as one thread. Results are remembered until one of its notes changes.
import { getOriginalNoteId } from '@porchnote/core/ids';
import type { Instant, Item, Membership, Note } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { addMs, ascending, DAY_MS } from '@porchnote/core/time';

type Reader = Pick<Membership, 'userId' | 'joinedAt'>;

/** Notes from longer than this before someone joined are history to them, not news. */
const NEWS_BEFORE_JOINING_MS = 14 * DAY_MS;

const threads = new WeakMap<Item, { sources: (readonly Note[])[]; notes: readonly Note[] }>();

/** Oldest first, across the parts of a series that this device has. A carried pin shows once. */
export function notesOf(rows: RowReader, item: Item): readonly Note[] {
  const sources = partsOf(rows, item).map((part) => rows.find('notes', 'itemId', part.id));
  const known = threads.get(item);
  const unchanged = known?.sources.length === sources.length;
  if (unchanged && known.sources.every((list, index) => list === sources[index]))
    return known.notes;

  const byOrigin = new Map<string, Note>();
  for (const note of sources.flat()) {
    const origin = getOriginalNoteId(note);
    if (!note.deletedAt && !(note.copyOf && byOrigin.has(origin))) byOrigin.set(origin, note);
  }
  const notes = [...byOrigin.values()].sort(
    (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id),
  );
  threads.set(item, { sources, notes });
  return notes;
}

export function isUnread(note: Note, { userId, joinedAt }: Reader): boolean {
  if (note.authorId === userId || note.deletedAt || note.seenBy.includes(userId)) return false;
  return note.createdAt >= joinedAt || addMs(note.createdAt, NEWS_BEFORE_JOINING_MS) >= joinedAt;
}

/** When the logged event happened, which may differ from when the entry was written. */
export function getLogTime(note: Note): Instant {
  return note.loggedAt ?? note.createdAt;
}
