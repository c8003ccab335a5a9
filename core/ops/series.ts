// The two edits that hand days of a series to a new item, each as one atomic op.
import { canSee, maySpread, visibilityToAssign } from '../access';
import { isEventOver } from '../briefing';
import * as field from '../fields';
import { derivedId } from '../ids';
import type { Day, Item, Occurrence } from '../model';
import {
  anchorItemAt,
  getAnchorDay,
  getStartDay,
  hasSameClockTimes,
  nextDayOfPart,
  occurrenceOn,
  partHolding,
  partsOf,
} from '../schedule';
import { dayOf, earlier, later } from '../time';
import { logItemEdit } from './activity';
import { carryBriefing, carryContext, carryMedicineLog, carryTicks } from './carry';
import { linkCover } from './coverLink';
import { reexpand } from './expansion';
import { managedItem } from './guards';
import { createItem, itemFields, itemPatch, patchedItem, scheduleChanged } from './items';
import { findLaterParts, selectLaterPatch, type SeriesEdit } from './laterParts';
import { locateOccurrence, onOccurrence, saveOccurrence } from './occurrences';
import { alignItemReminders } from './reminders';
import { invalid, rule, type Transaction } from './transaction';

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
    const day = occurrence.day ?? getStartDay(occurrence, tx.zone);
    if (!part.recurrence || (day && day >= cut)) handOver(tx, occurrence, successorId);
  }
  alignItemReminders(tx, ended);
}

function isFinished(tx: Transaction, part: Item): boolean {
  return isEventOver(tx, part, tx.zone, tx.context.now);
}

/** A finished part no longer receives briefing edits, so an unfinished part is preferred. */
function findCurrentBriefingPart(tx: Transaction, source: Item): Item {
  const unfinishedPart = [source, ...partsOf(tx, source)].find(
    (part) => canSee(tx.actor, part) && maySpread(part, source) && !isFinished(tx, part),
  );
  return unfinishedPart ?? source;
}

/** Stores `successor` with its occurrences and reminders, and with the context of `source`. */
function storeSuccessor(
  tx: Transaction,
  successor: Item,
  source: Item,
  currentBriefingPart = source,
): void {
  // It keeps its creator, which only a derived write may do.
  tx.derive('items', successor);
  reexpand(tx, successor);
  alignItemReminders(tx, successor);
  carryContext(tx, source, successor);
  // The readers of finished dates may have left the series, and must not get its current briefing.
  carryBriefing(tx, isFinished(tx, successor) ? source : currentBriefingPart, successor);
}

/**
 * Applies `edit` to a later `part` and keeps the part's other fields. The part is replaced instead
 * of updated, so that a new assignee cannot read its existing notes.
 */
function patchLaterPart(tx: Transaction, part: Item, edit: SeriesEdit): void {
  const laterPatch = selectLaterPatch(tx, part, edit);
  const visibility = laterPatch.visibility ?? part.visibility;
  if (!part.seriesFrom || !maySpread(edit.edited, { ...part, visibility })) return;
  const id = derivedId('part', edit.edited.id, part.seriesFrom);
  const successor = patchedItem(tx, { ...part, id }, laterPatch);
  endPart(tx, part, part.seriesFrom, id);
  storeSuccessor(tx, successor, part);
}

/**
 * Every date takes its clock times from the anchor, so an anchor inside a DST gap would shift them
 * all. In that case `edited` gets the anchor of `source` back, and only `seriesFrom` bounds it.
 */
function avoidDstGap({ zone }: Transaction, source: Item, { base, edited }: SeriesEdit): Item {
  if (scheduleChanged(base, edited) || hasSameClockTimes(source, base, zone)) return edited;
  return { ...edited, startAt: source.startAt, endAt: source.endAt, dueAt: source.dueAt };
}

export const seriesRules = {
  /**
   * "All future": from `day` on, the series continues as the item `newId`, with these changes.
   * Later parts receive the same changes, and are dropped only if the recurrence is cleared.
   */
  split: rule(
    itemPatch.extend({ id: field.id, newId: field.id, day: field.day }),
    (tx, { id, newId, day, ...patch }) => {
      const source = managedItem(tx, partHolding(tx, managedItem(tx, id), day).id);
      if (tx.get('items', newId)) return void managedItem(tx, newId);
      if (!source.seriesId) throw invalid('This item doesn’t repeat.');

      const open = { ...source, id: newId, seriesUntil: null };
      const firstDay = nextDayOfPart(open, tx.zone, day);
      const base = firstDay
        ? anchorItemAt(open, occurrenceOn(open, firstDay, tx.zone), tx.zone)
        : open;
      const edited = patchedItem(tx, base, patch);
      const edit = { base, patch, edited };

      // Moving the start earlier takes over the days in between, but never days that have passed.
      const anchorDay = getAnchorDay(edited, tx.zone);
      const today = dayOf(tx.at, tx.zone);
      const cut = anchorDay ? earlier(day, later(anchorDay, today)) : day;
      const reached = partsOf(tx, source).filter((part) => (part.seriesUntil ?? 'open') > cut);
      if (reached.some((part) => !canSee(tx.actor, part) && part.seriesFrom !== part.seriesUntil)) {
        throw invalid('Later dates of this series can’t be changed. Edit one date at a time.');
      }
      const currentBriefingPart = findCurrentBriefingPart(tx, source);
      const laterParts = edited.recurrence ? findLaterParts(tx, source) : [];
      for (const part of reached) {
        if (canSee(tx.actor, part) && !laterParts.includes(part)) endPart(tx, part, cut, newId);
      }

      const seriesUntil = laterParts[0]?.seriesFrom ?? null;
      const item = { ...avoidDstGap(tx, source, edit), seriesFrom: cut, seriesUntil };
      const moved = tx.find('occurrences', 'itemId', newId).find((each) => each.day === day);
      if (moved?.overrideStartAt && item.recurrence && scheduleChanged(base, item)) {
        tx.derive('occurrences', { ...moved, overrideStartAt: null });
      }
      storeSuccessor(tx, item, source, currentBriefingPart);
      logItemEdit(tx, base, item);
      for (const part of laterParts) patchLaterPart(tx, part, edit);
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
        ...anchorItemAt(source, occurrence, tx.zone),
        recurrence: null,
        assigneeIds,
        visibility: visibilityToAssign(assignees, source),
      });
      carryContext(tx, source, item);
      carryBriefing(tx, source, item);
      carryTicks(tx, occurrence, item);
      carryMedicineLog(tx, occurrence, item);
      linkCover(tx, { coveredOccurrence: occurrence, coveringItem: item });
      saveOccurrence(tx, source, { ...occurrence, status: 'skipped' });
    },
  ),
};
