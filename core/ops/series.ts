// The two edits that hand days of a series to a new item, each as one atomic op.
import { canSee, maySpread, visibilityToAssign } from '../access';
import { isEventOver } from '../briefing';
import * as field from '../fields';
import type { Day, Item, Occurrence } from '../model';
import { anchorOf, nextDayOfPart, occurrenceOn, partHolding, partsOf, timingOf } from '../schedule';
import { dayOf, earlier, later } from '../time';
import { logItemEdit } from './activity';
import { carryBriefing, carryContext, carryMedicineLog, carryTicks } from './carry';
import { reexpand } from './expansion';
import { managedItem } from './guards';
import { createItem, itemFields, itemPatch, patchedItem, scheduleChanged } from './items';
import { locateOccurrence, onOccurrence, saveOccurrence } from './occurrences';
import { alignItemReminders } from './reminders';
import { invalid, rule, type Transaction } from './transaction';

/** The item with its dates moved to one of its occurrences. */
function anchoredAt(tx: Transaction, item: Item, occurrence: Occurrence): Item {
  const { start, end } = timingOf(item, occurrence, tx.zone);
  return item.kind === 'event'
    ? { ...item, startAt: start, endAt: end, dueAt: null }
    : { ...item, startAt: null, endAt: null, dueAt: start };
}

function handOver(tx: Transaction, occurrence: Occurrence, itemId: string): void {
  tx.derive('occurrences', { ...occurrence, itemId });
  for (const table of ['checklistTicks', 'stepTicks', 'briefingReads'] as const) {
    for (const row of tx.find(table, 'itemId', occurrence.itemId)) {
      if (row.occurrenceId === occurrence.id) tx.derive(table, { ...row, itemId });
    }
  }
}

/** Ends a part where the new one begins. A part that began later is left with no days. */
function endPart(tx: Transaction, part: Item, cut: Day, successorId: string): void {
  const ended = tx.put('items', { ...part, seriesUntil: later(cut, part.seriesFrom ?? cut) });
  for (const occurrence of tx.find('occurrences', 'itemId', part.id)) {
    if (occurrence.day && occurrence.day >= cut) handOver(tx, occurrence, successorId);
  }
  if (!ended.recurrence) reexpand(tx, ended);
  alignItemReminders(tx, ended);
}

/** A finished part no longer receives briefing edits, so an unfinished part is preferred. */
function findBriefingSource(tx: Transaction, source: Item): Item {
  const unfinishedPart = [source, ...partsOf(tx, source)].find(
    (part) =>
      canSee(tx.actor, part) &&
      maySpread(part, source) &&
      !isEventOver(tx, part, tx.zone, tx.context.now),
  );
  return unfinishedPart ?? source;
}

export const seriesRules = {
  /** "All future": from `day` on, the series continues as the item `newId`, with these changes. */
  split: rule(
    itemPatch.extend({ id: field.id, newId: field.id, day: field.day }),
    (tx, { id, newId, day, ...patch }) => {
      const source = managedItem(tx, partHolding(tx, managedItem(tx, id), day).id);
      if (tx.get('items', newId)) return void managedItem(tx, newId);
      if (!source.seriesId) throw invalid('This item doesn’t repeat.');

      const open = { ...source, id: newId, seriesUntil: null };
      const firstDay = nextDayOfPart(open, tx.zone, day);
      const base = firstDay ? anchoredAt(tx, open, occurrenceOn(open, firstDay, tx.zone)) : open;
      const edited = patchedItem(tx, base, patch);

      // Moving the start earlier takes over the days in between, but never days that have passed.
      const anchor = anchorOf(edited);
      const today = dayOf(tx.at, tx.zone);
      const cut = anchor ? earlier(day, later(dayOf(anchor, tx.zone), today)) : day;
      const reached = partsOf(tx, source).filter((part) => (part.seriesUntil ?? 'open') > cut);
      if (reached.some((part) => !canSee(tx.actor, part) && part.seriesFrom !== part.seriesUntil)) {
        throw invalid('Later dates of this series can’t be changed. Edit one date at a time.');
      }
      const briefingSource = findBriefingSource(tx, source);
      for (const part of reached) if (canSee(tx.actor, part)) endPart(tx, part, cut, newId);

      // It keeps its creator, which only a derived write may do.
      const item = tx.derive('items', { ...edited, seriesFrom: cut });
      const moved = tx.find('occurrences', 'itemId', newId).find((each) => each.day === day);
      if (moved?.overrideStartAt && scheduleChanged(base, item)) {
        tx.derive('occurrences', { ...moved, overrideStartAt: null });
      }
      reexpand(tx, item);
      alignItemReminders(tx, item);
      carryContext(tx, source, item);
      carryBriefing(tx, briefingSource, item);
      logItemEdit(tx, base, item);
    },
  ),

  /** "Someone else covers this date": one occurrence becomes the item `newId`, on its own. */
  cover: rule(
    onOccurrence.extend({
      id: field.id,
      newId: field.id,
      assigneeIds: itemFields.shape.assigneeIds,
    }),
    (tx, { id, newId, assigneeIds, ...ref }) => {
      if (tx.get('items', newId)) return void managedItem(tx, newId);
      const occurrence = locateOccurrence(tx, managedItem(tx, id), ref);
      const source = managedItem(tx, occurrence.itemId);
      if (!occurrence.day) throw invalid('This item doesn’t repeat.');
      if (occurrence.status === 'done') throw invalid('This date is already done.');
      const assignees = assigneeIds.flatMap((userId) => tx.member(userId) ?? []);
      const item = createItem(tx, newId, {
        ...anchoredAt(tx, source, occurrence),
        recurrence: null,
        assigneeIds,
        visibility: visibilityToAssign(assignees, source),
      });
      carryContext(tx, source, item);
      carryBriefing(tx, source, item);
      carryTicks(tx, occurrence, item);
      carryMedicineLog(tx, occurrence, item);
      saveOccurrence(tx, source, { ...occurrence, status: 'skipped' });
    },
  ),
};
