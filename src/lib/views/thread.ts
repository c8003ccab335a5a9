// The thread: notes, with the server's quiet lines between them.
import type { Activity, Membership, Note } from '@porchnote/core/model';
import { ascending } from '@porchnote/core/time';

import { isUnread } from './notes';

export type Entry = Note | Activity;

/** What was new to the reader at any time during this visit. */
export interface News {
  /** The note that the "New" line stands above. */
  lineAt: string | undefined;
  ids: ReadonlySet<string>;
}

export const NO_NEWS: News = { lineAt: undefined, ids: new Set() };

export function isNote(entry: Entry): entry is Note {
  return 'body' in entry;
}

export function interleave(notes: readonly Note[], activities: readonly Activity[]): Entry[] {
  return [...notes, ...activities].sort((a, b) => ascending(a.createdAt, b.createdAt));
}

/** News only grows, and its line never moves. The same object comes back if nothing is added. */
export function withUnread(news: News, notes: readonly Note[], me: Membership): News {
  const added = notes.filter((note) => !news.ids.has(note.id) && isUnread(note, me));
  if (added.length === 0) return news;
  return {
    lineAt: news.lineAt ?? added[0]?.id,
    ids: new Set([...news.ids, ...added.map(({ id }) => id)]),
  };
}
