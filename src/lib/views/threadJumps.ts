// Scroll targets of a thread's jump bar. Row 0 is the page's header, so entry `i` is row `i + 1`.
import type { Membership, Note } from '@porchnote/core/model';

import { isUnread } from './notes';
import type { Viewport } from './stretch';
import { isNote, type Entry } from './thread';

export interface EntryRow {
  id: string;
  rowIndex: number;
}

export interface JumpTargets {
  hasTop: boolean;
  /** The unread notes below the viewport or, if there are none, those above it. */
  unread: { direction: 'up' | 'down'; count: number; firstId: string } | undefined;
  /** The latest note or, once that is near, the last of the activity lines after it. */
  latestId: string | undefined;
}

/** A row within this distance of the viewport gets no button, unless it is unread. */
const NEAR_ROW_COUNT = 8;

export function findUnreadRows(entries: readonly Entry[], reader: Membership): EntryRow[] {
  const rows: EntryRow[] = [];
  entries.forEach((entry, index) => {
    if (isNote(entry) && isUnread(entry, reader)) rows.push({ id: entry.id, rowIndex: index + 1 });
  });
  return rows;
}

function getUnreadTarget(rows: EntryRow[], direction: 'up' | 'down'): JumpTargets['unread'] {
  return rows[0] && { direction, count: rows.length, firstId: rows[0].id };
}

export function getJumpTargets(
  entries: readonly Entry[],
  latestNote: Note | undefined,
  unreadRows: readonly EntryRow[],
  { first, last }: Viewport,
): JumpTargets {
  const above = unreadRows.filter(({ rowIndex }) => rowIndex < first);
  const below = unreadRows.filter(({ rowIndex }) => rowIndex > last);
  const lastNearRowIndex = (below[0]?.rowIndex ?? last) + NEAR_ROW_COUNT;
  const latest = [latestNote, entries[entries.length - 1]].find(
    (entry) => entry && entries.lastIndexOf(entry) + 1 > lastNearRowIndex,
  );
  return {
    hasTop: first > NEAR_ROW_COUNT,
    unread: getUnreadTarget(below, 'down') ?? getUnreadTarget(above, 'up'),
    latestId: latest?.id,
  };
}
