import { z } from 'zod';
import { isManager } from '../access';
import * as field from '../fields';
import { LIMITS } from '../limits';
import type { ChecklistEntry, Item } from '../model';
import { carryEntry, checklistTickId } from './carry';
import { findWorkableCover } from './coverLink';
import { byId, managedItem, visibleItem, workableItem } from './guards';
import { findPropagationTargets } from './laterParts';
import { Merge } from './merge';
import { locateOccurrence, markStarted, onOccurrence } from './occurrences';
import { invalid, rule, type Transaction } from './transaction';

export const checklistText = field.label(LIMITS.checklistText, 'Write what needs doing.');

const entryFields = onOccurrence.extend({
  id: field.id,
  text: checklistText.optional(),
  position: z.int32().optional(),
  done: z.boolean().optional(),
});

function tick(
  tx: Transaction,
  entry: ChecklistEntry,
  done: boolean,
  ref: z.output<typeof onOccurrence>,
): void {
  const cover = ref.occurrenceId ? findWorkableCover(tx, ref.occurrenceId) : undefined;
  const occurrence = cover ?? locateOccurrence(tx, visibleItem(tx, entry.itemId), ref);
  const item = workableItem(tx, occurrence.itemId);
  const id = checklistTickId(occurrence.id, entry.entryKey);
  const last = tx.get('checklistTicks', id);
  if (last && last.tickedAt > tx.at) {
    tx.superseded = true;
    return;
  }
  tx.put('checklistTicks', {
    id,
    householdId: tx.householdId,
    itemId: item.id,
    occurrenceId: occurrence.id,
    entryKey: entry.entryKey,
    done,
    userId: tx.actor.userId,
    tickedAt: tx.at,
  });
  markStarted(tx, occurrence);
  if (!occurrence.day && !cover) tx.derive('checklistEntries', { ...entry, done });
}

/** The copies of `entry` on the parts of the series that follow `item`. */
function findLaterCopies(tx: Transaction, item: Item, entry: ChecklistEntry): ChecklistEntry[] {
  return findPropagationTargets(tx, item)
    .flatMap((part) => tx.find('checklistEntries', 'itemId', part.id))
    .filter(({ entryKey }) => entryKey === entry.entryKey);
}

export const checklistRules = {
  insert: rule(
    entryFields.extend({ itemId: field.id, text: checklistText }),
    (tx, { id, itemId, text, position, done, ...ref }) => {
      const existing = tx.get('checklistEntries', id);
      const { length } = tx.find('checklistEntries', 'itemId', itemId);
      const item = managedItem(tx, existing?.itemId ?? itemId);
      if (existing) return;
      if (length >= LIMITS.checklist) {
        throw invalid(`A checklist holds up to ${LIMITS.checklist} entries.`);
      }
      const entry = tx.put('checklistEntries', {
        id,
        householdId: tx.householdId,
        itemId,
        text,
        done: false,
        position: position ?? length,
        entryKey: id,
        edits: {},
      });
      for (const part of findPropagationTargets(tx, item)) {
        const entryCount = tx.find('checklistEntries', 'itemId', part.id).length;
        if (entryCount < LIMITS.checklist) carryEntry(tx, entry, part);
      }
      if (done) tick(tx, entry, done, ref);
    },
  ),

  /** Managers change the words and the order. `done` ticks the entry on one occurrence. */
  update: rule(entryFields, (tx, { id, text, position, done, ...ref }) => {
    let entry = tx.need('checklistEntries', id);
    visibleItem(tx, entry.itemId);
    // A helper's client may send the whole row back. What it leaves as it was is no edit.
    const isSame =
      (text ?? entry.text) === entry.text && (position ?? entry.position) === entry.position;
    const isEcho = isSame && done !== undefined && !isManager(tx.actor);
    if (!isEcho && (text !== undefined || position !== undefined)) {
      for (const copy of findLaterCopies(tx, managedItem(tx, entry.itemId), entry)) {
        tx.derive('checklistEntries', new Merge(tx, copy).fields({ text, position }).row);
      }
      entry = tx.put('checklistEntries', new Merge(tx, entry).fields({ text, position }).row);
    }
    if (done !== undefined) tick(tx, entry, done, ref);
  }),

  delete: rule(byId, (tx, { id }) => {
    const entry = tx.need('checklistEntries', id);
    for (const copy of findLaterCopies(tx, managedItem(tx, entry.itemId), entry)) {
      tx.deriveRemoval('checklistEntries', copy.id);
    }
    tx.remove('checklistEntries', id);
  }),
};
