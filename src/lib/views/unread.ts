// The threads that hold something unread. The work grows with what is unread, not the household.
import { seriesKey } from '@porchnote/core/ids';
import type { Item, Membership, Note } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { ascending } from '@porchnote/core/time';

import { isUnread, notesOf } from './notes';

export interface UnreadThread {
  item: Item;
  count: number;
  /** The note to show and open at: the first of those that matter most. */
  lead: Note;
  /** 2 with an incident, 1 with a mention of the reader, else 0. */
  urgency: number;
  latest: Note;
}

export function unreadNotes(rows: RowStore, me: Membership): readonly Note[] {
  return rows.where('notes', `unread by ${me.userId} since ${me.joinedAt}`, (note) =>
    isUnread(note, me),
  );
}

/** Incidents first, then mentions, then the most recent. */
export function unreadThreads(rows: RowStore, me: Membership, items: Item[]): UnreadThread[] {
  const urgencyOf = (note: Note): number =>
    note.logKind === 'incident' ? 2 : Number(note.mentionIds.includes(me.userId));
  const series = new Map(items.map((item) => [seriesKey(item), item]));
  return [...series.values()]
    .flatMap((part) => {
      const unread = notesOf(rows, part).filter((note) => isUnread(note, me));
      const latest = unread[unread.length - 1];
      if (!latest) return [];
      const lead = unread.reduce((best, note) => (urgencyOf(note) > urgencyOf(best) ? note : best));
      const item = rows.get('items', lead.itemId) ?? part;
      return [{ item, count: unread.length, lead, urgency: urgencyOf(lead), latest }];
    })
    .sort((a, b) => b.urgency - a.urgency || ascending(b.latest.createdAt, a.latest.createdAt));
}
