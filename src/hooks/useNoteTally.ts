import type { Item } from '@porchnote/core/model';
import { useMemo } from 'react';

import { isUnread, notesOf } from '../lib/views/notes';
import { useMe, useRows } from './useRows';

/** How many notes an item's thread holds, and how many of them I haven't seen. */
export function useNoteTally(item: Item): { count: number; unread: number } {
  const me = useMe();
  const notes = useRows((rows) => notesOf(rows, item));
  return useMemo(
    () => ({ count: notes.length, unread: notes.filter((note) => isUnread(note, me)).length }),
    [notes, me],
  );
}
