// Completing, reopening, moving and deleting one occurrence.
import { z } from 'zod';
import { isManager } from '../access';
import * as field from '../fields';
import { occurrenceId, seriesKey } from '../ids';
import { LIMITS } from '../limits';
import type { Day, Instant, Item, Occurrence } from '../model';
import { getAnchorDay, occurrenceOn, partHolding, timingOf } from '../schedule';
import { addMs, DAY_MS } from '../time';
import { logActivity, logEdit } from './activity';
import { refreshBriefing } from './briefingCopies';
import { findWorkableCover } from './coverLink';
import { managedItem, requireManager, workableItem } from './guards';
import { Merge } from './merge';
import { alignReminders } from './reminders';
import { forbidden, invalid, removed, rule, type Transaction } from './transaction';

/** How an op names the occurrence that it is about. Both are left out for a one-off. */
export const onOccurrence = z.object({
  occurrenceId: field.id.nullish(),
  day: field.day.nullish(),
});

/**
 * The occurrence that replaced the one of `item` on `day` under another id: after a repeat was
 * switched on or off, or after a series' last date, whose `day` is null, moved to a new part.
 */
export function findConvertedOccurrence(
  tx: Transaction,
  item: Item,
  day: Day | null,
): Occurrence | undefined {
  const isLastDate = !day && !item.recurrence;
  const part = partHolding(tx, item, isLastDate ? item.seriesUntil : day);
  const anchorDay = getAnchorDay(part, tx.zone);
  if (day && day !== anchorDay) return undefined;
  return tx.get('occurrences', occurrenceId(part, part.recurrence ? anchorDay : null));
}

/**
 * The named occurrence of the item's series, on whichever part holds it now. One that is not stored,
 * being far ahead or dropped by a changed rule, is made from its day, so no late tick is lost.
 */
export function locateOccurrence(
  tx: Transaction,
  item: Item,
  ref: z.output<typeof onOccurrence>,
): Occurrence {
  const day = ref.day ?? null;
  const id = ref.occurrenceId ?? occurrenceId(item, day);
  const stored = tx.get('occurrences', id);
  if (stored) {
    const inSeries = seriesKey(tx.need('items', stored.itemId)) === seriesKey(item);
    if (!inSeries || stored.status === 'skipped') throw removed();
    return stored;
  }
  const named = ref.occurrenceId ?? day;
  if (!named && item.recurrence) throw invalid('occurrenceId: Choose a date of this repeat.');
  if (!named || !item.seriesId || id !== occurrenceId(item, day)) throw removed();
  const converted = findConvertedOccurrence(tx, item, day);
  if (converted?.status === 'skipped') throw removed();
  if (converted) return converted;
  const part = partHolding(tx, item, day);
  const made = tx.derive('occurrences', occurrenceOn(part, day, tx.zone));
  realignReminders(tx, part, made);
  return made;
}

export function markStarted(tx: Transaction, occurrence: Occurrence): void {
  if (!occurrence.started) tx.derive('occurrences', { ...occurrence, started: true });
}

export function canReopen({ completedAt }: Occurrence, at: Instant): boolean {
  return !completedAt || at <= addMs(completedAt, LIMITS.reopenDays * DAY_MS);
}

function realignReminders(tx: Transaction, item: Item, occurrence: Occurrence): void {
  if (item.reminderOffsets.length === 0) return;
  alignReminders(tx, item, [occurrence], tx.find('reminders', 'occurrenceId', occurrence.id));
}

export function saveOccurrence(tx: Transaction, item: Item, occurrence: Occurrence): void {
  realignReminders(tx, item, tx.put('occurrences', occurrence));
}

const target = z.object({ id: field.id, itemId: field.id.optional(), day: field.day.nullish() });

function locate(
  tx: Transaction,
  { id, itemId, day }: { id: string; itemId?: string; day?: Day | null },
): Occurrence {
  const holder = tx.get('occurrences', id)?.itemId ?? itemId;
  if (!holder) throw removed();
  return locateOccurrence(tx, tx.need('items', holder), { occurrenceId: id, day });
}

function setDone(tx: Transaction, item: Item, merge: Merge<Occurrence>, done: boolean): void {
  const { row } = merge;
  if (!merge.claim('status') || done === (row.status === 'done')) return;
  if (!done && !canReopen(row, tx.at)) {
    throw forbidden(`This was completed over ${LIMITS.reopenDays} days ago and can’t be reopened.`);
  }
  row.status = done ? 'done' : 'open';
  row.completedBy = done ? tx.actor.userId : null;
  row.completedAt = done ? tx.at : null;
  logActivity(tx, item, row, done ? 'completed' : 'reopened');
}

export const occurrenceRules = {
  update: rule(
    target.extend({
      status: z.enum(['open', 'done', 'skipped']).optional(),
      overrideStartAt: field.instant.nullish(),
    }),
    (tx, { status, overrideStartAt: start, ...ref }) => {
      const isCompletionChange = status === 'done' || status === 'open';
      const cover = isCompletionChange ? findWorkableCover(tx, ref.id) : undefined;
      const before = cover ?? locate(tx, ref);
      const item = workableItem(tx, before.itemId);
      // A helper's client may send the whole row back. What it leaves as it was is no edit.
      const isEcho = !isManager(tx.actor) && start === before.overrideStartAt;
      const overrideStartAt = isEcho ? undefined : start;
      if (status === 'skipped' || overrideStartAt !== undefined) requireManager(tx);
      const merge = new Merge(tx, before).fields({ overrideStartAt });
      if (status === 'skipped') merge.row.status = status;
      else if (status) setDone(tx, item, merge, status === 'done');
      saveOccurrence(tx, item, merge.row);
      if (merge.row.overrideStartAt === before.overrideStartAt) return;
      refreshBriefing(tx, item);
      logEdit(tx, item, merge.row, {
        moved: { from: timingOf(item, before, tx.zone), to: timingOf(item, merge.row, tx.zone) },
      });
    },
  ),

  delete: rule(target, (tx, ref) => {
    const occurrence = locate(tx, ref);
    saveOccurrence(tx, managedItem(tx, occurrence.itemId), { ...occurrence, status: 'skipped' });
  }),

  /** Undo, which is the only way back for a deleted occurrence. */
  restore: rule(target, (tx, { id }) => {
    const occurrence = tx.need('occurrences', id);
    const item = managedItem(tx, occurrence.itemId);
    saveOccurrence(tx, item, { ...occurrence, status: occurrence.completedAt ? 'done' : 'open' });
    refreshBriefing(tx, item);
  }),
};
