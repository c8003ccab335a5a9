import type { Item } from '@porchnote/core/model';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isUnread, notesOf } from '../lib/views/notes';
import { useMe, useRows } from './useRows';
import { useReplica } from './useSession';

const NO_NOTES: readonly never[] = [];

/** How many notes an item's thread holds, and how many of them I haven't seen. */
export function useNoteTally(item: Item): { count: number; unread: number } {
  const me = useMe();
  // A count of partly loaded notes would be wrong.
  const lateLoaded = useStore(useReplica().store, (state) => state.lateLoaded);
  const notes = useRows((rows) => (lateLoaded ? notesOf(rows, item) : NO_NOTES));
  return useMemo(
    () => ({ count: notes.length, unread: notes.filter((note) => isUnread(note, me)).length }),
    [notes, me],
  );
}
