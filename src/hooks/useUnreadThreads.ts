import type { Item } from '@porchnote/core/model';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { unreadNotes, unreadThreads, type UnreadThread } from '../lib/views/unread';
import { useMe, useRows, useRowsShallow } from './useRows';
import { useReplica } from './useSession';

const NO_NOTES: readonly never[] = [];

export function useUnreadThreads(): UnreadThread[] {
  const me = useMe();
  const { rows, store } = useReplica();
  const unreadLoaded = useStore(store, (state) => state.unreadLoaded);
  const notes = useRows((all) => (unreadLoaded ? unreadNotes(all, me) : NO_NOTES));
  const itemIds = useMemo(() => [...new Set(notes.map(({ itemId }) => itemId))], [notes]);
  // A new selector gives a new list, so the threads are redone when an unread note changes too.
  const items = useRowsShallow(
    useCallback(
      (all) =>
        itemIds
          .map((id) => all.get('items', id))
          .filter((item): item is Item => !!item && !item.deletedAt),
      [itemIds],
    ),
  );
  return useMemo(() => unreadThreads(rows, me, items), [rows, me, items]);
}
