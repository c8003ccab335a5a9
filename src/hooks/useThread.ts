import { canSee } from '@porchnote/core/access';
import type { Item, Membership, Note } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import { useMemo, useState } from 'react';

import { notesOf } from '../lib/views/notes';
import { interleave, NO_NEWS, withUnread, type Entry, type News } from '../lib/views/thread';
import { useMe, useMembers, useRows, useRowsShallow } from './useRows';
import { useSyncStatus } from './useSyncStatus';

export interface Thread {
  notes: readonly Note[];
  entries: readonly Entry[];
  news: News;
  loaded: boolean;
}

const NONE: readonly never[] = [];

export function useNotes(item: Item): readonly Note[] {
  return useRows((rows) => notesOf(rows, item));
}

export function useThread(item: Item): Thread {
  const { lateLoaded, online } = useSyncStatus();
  // Notes load in no order, so a part of them would put the "New" line in the wrong place.
  const loaded = lateLoaded || !online;
  const held = useNotes(item);
  const notes = loaded ? held : NONE;
  const activities = useRowsShallow((rows) =>
    partsOf(rows, item).map((part) => rows.find('activities', 'itemId', part.id)),
  );
  const entries = useMemo(() => interleave(notes, activities.flat()), [notes, activities]);
  const [known, setKnown] = useState(NO_NEWS);
  const news = withUnread(known, notes, useMe());
  if (news !== known) setKnown(news);
  return { notes, entries, news, loaded: lateLoaded };
}

/** Everyone who can see one of these items, me included. */
export function useReaders(itemIds: readonly string[]): Membership[] {
  const items = useRowsShallow((rows) => itemIds.map((id) => rows.get('items', id)));
  return useMembers().filter((member) => items.some((item) => item && canSee(member, item)));
}

/** In the order given. Those who have left are found too. */
export function usePeople(userIds: readonly string[]): Membership[] {
  return useRowsShallow((rows) =>
    userIds.flatMap((id) => rows.all('memberships').find(({ userId }) => userId === id) ?? []),
  );
}
