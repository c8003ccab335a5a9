// Keeps Reminder rows in step with the occurrences that they are for.
import { canSee } from '../access';
import { derivedId } from '../ids';
import type { Item, Occurrence, Reminder } from '../model';
import { reminderTime } from '../reminderTimes';
import { startOf } from '../schedule';
import type { Transaction } from './transaction';

function recipients(tx: Transaction, item: Item): string[] {
  return (item.assigneeIds.length > 0 ? item.assigneeIds : [item.createdBy]).filter((userId) => {
    const member = tx.member(userId);
    return member && canSee(member, item) && (tx.context.isServer || userId === tx.context.userId);
  });
}

function wantedFor(tx: Transaction, item: Item, occurrence: Occurrence): Reminder[] {
  const start = startOf(occurrence);
  if (!start || item.deletedAt || occurrence.status !== 'open') return [];
  return item.reminderOffsets.flatMap((offsetMinutes) =>
    recipients(tx, item).map((userId) => ({
      id: derivedId('reminder', item.id, occurrence.id, userId, offsetMinutes),
      householdId: item.householdId,
      itemId: item.id,
      occurrenceId: occurrence.id,
      userId,
      offsetMinutes,
      fireAt: reminderTime(start, item.allDay, offsetMinutes, tx.zone),
      state: 'scheduled' as const,
    })),
  );
}

/** `existing` holds every stored reminder of these occurrences. None is scheduled in the past. */
export function alignReminders(
  tx: Transaction,
  item: Item,
  occurrences: readonly Occurrence[],
  existing: readonly Reminder[],
): void {
  const unwanted = new Map(existing.map((reminder) => [reminder.id, reminder]));
  for (const wanted of occurrences.flatMap((occurrence) => wantedFor(tx, item, occurrence))) {
    const stored = unwanted.get(wanted.id);
    const stands = stored?.fireAt === wanted.fireAt && stored.state !== 'cancelled';
    if (!stands && wanted.fireAt <= tx.context.now) continue;
    unwanted.delete(wanted.id);
    if (!stored) tx.deriveNew('reminders', wanted);
    else if (!stands) tx.derive('reminders', wanted);
  }
  for (const reminder of unwanted.values()) {
    if (reminder.state === 'scheduled') tx.derive('reminders', { ...reminder, state: 'cancelled' });
  }
}

export function alignItemReminders(tx: Transaction, item: Item): void {
  const occurrences = tx.find('occurrences', 'itemId', item.id);
  alignReminders(tx, item, occurrences, tx.find('reminders', 'itemId', item.id));
}
