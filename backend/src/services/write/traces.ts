// Stamps tell a sync which rows changed. These tell it what went away, and who gained or lost what.
import type { AnyRow } from '@porchnote/core/model';
import type { Write } from '@porchnote/core/ops/transaction';
import { TABLES } from '@porchnote/core/tables';
import type { AccessMark, Tombstone, Traces } from '../../repos/traces';
import type { Audience } from './audience';

const isDeleted = (row: AnyRow | undefined): boolean =>
  Boolean(row && 'deletedAt' in row && row.deletedAt);

export function itemIdOf(row: AnyRow): string | null {
  return 'itemId' in row ? row.itemId : null;
}

/** The person whose role or membership this write changes, if it does. */
export function whoseStanding({ before, after }: Write): string[] {
  if (!after || !('joinedAt' in after)) return [];
  const isSame =
    before && 'joinedAt' in before && before.role === after.role && before.status === after.status;
  return isSame ? [] : [after.userId];
}

function marksOf(write: Write, audience: Audience): AccessMark[] {
  // A new item needs no mark: all that hangs on it is as new as it is.
  if (write.table !== 'items' || !write.before) return [];
  const [before, after] = [audience.before(write), audience.after(write)];
  return [...before, ...after]
    .filter((userId) => before.includes(userId) !== after.includes(userId))
    .map((userId) => ({ userId, itemId: write.id, gained: after.includes(userId) }));
}

function tombstonesOf({ table, id, before, after }: Write): Tombstone[] {
  if (table === 'items' || !before || isDeleted(before)) return [];
  const itemId = itemIdOf(before);
  if (after && !isDeleted(after) && itemIdOf(after) === itemId) return [];
  const { readers } = TABLES[table];
  const userId = readers === 'own' && 'userId' in before ? before.userId : null;
  return [{ table, id, itemId, userId, managersOnly: readers === 'managers' }];
}

export function tracesOf(writes: Write[], audience: Audience): Traces {
  return {
    marks: writes.flatMap((write) => marksOf(write, audience)),
    tombstones: writes.flatMap(tombstonesOf),
    resetUserIds: writes.flatMap(whoseStanding),
    restoredNoteIds: writes
      .filter(
        ({ table, before, after }) =>
          table === 'notes' && isDeleted(before) && after && !isDeleted(after),
      )
      .map(({ id }) => id),
  };
}
