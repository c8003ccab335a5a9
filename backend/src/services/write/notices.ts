// Who hears of a write over /live: those who could read a changed row before it, or can after it.
import type { LiveMessage } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { AnyRow, Instant } from '@porchnote/core/model';
import type { Context, Write } from '@porchnote/core/ops/transaction';
import { accountChanged, type Notice } from '../../repos/notices';
import type { Audience } from './audience';
import { itemIdOf, whoseStanding } from './traces';

/** The listeners of each changed item, and under `null` those of the household's other rows. */
function listenersByItem(writes: Write[], audience: Audience): Map<string | null, Set<string>> {
  const listeners = new Map<string | null, Set<string>>();
  const add = (write: Write, row: AnyRow, userIds: string[]): void => {
    const itemId = write.table === 'items' ? row.id : itemIdOf(row);
    const known = listeners.get(itemId) ?? new Set();
    for (const userId of userIds) known.add(userId);
    listeners.set(itemId, known);
  };
  for (const write of writes) {
    if (write.before) add(write, write.before, audience.before(write));
    if (write.after) add(write, write.after, audience.after(write));
  }
  if (listeners.size <= LIMITS.opsInBatch) return listeners;
  // Deleting a category can touch thousands of items. One nudge brings the same sync.
  return new Map([[null, new Set([...listeners.values()].flatMap((userIds) => [...userIds]))]]);
}

export function noticesFor(
  writes: Write[],
  audience: Audience,
  { householdId, now }: Context,
): Notice[] {
  const editedAt = new Map<string, Instant>();
  for (const { after } of writes)
    if (after && 'updatedAt' in after) editedAt.set(after.id, after.updatedAt);

  const byRecipients = new Map<string, { to: string[]; messages: LiveMessage[] }>();
  for (const [id, userIds] of listenersByItem(writes, audience)) {
    const to = [...userIds].sort();
    const notice = byRecipients.get(to.join()) ?? { to, messages: [] };
    byRecipients.set(to.join(), notice);
    notice.messages.push(
      id
        ? { type: 'item.changed', id, updatedAt: editedAt.get(id) ?? now, householdId }
        : { type: 'household.changed', id: householdId },
    );
  }

  // An account lists its households, each with its name and the person's role.
  const accounts = writes.flatMap((write) =>
    write.table === 'households' ? audience.after(write) : whoseStanding(write),
  );
  return [...byRecipients.values(), accountChanged([...new Set(accounts)])];
}
