// The two edits that hand days of a series to a new item, each as one atomic op.
import type { z } from 'zod';
import { canSee, maySpread, visibilityToAssign } from '../access';
import { isEventOver } from '../briefing';
import * as field from '../fields';
import { derivedId } from '../ids';
import type { Day, Item, Occurrence } from '../model';
import {
  anchorOf,
  getStartDay,
  nextDayOfPart,
  occurrenceOn,
  partHolding,
  partsOf,
  timingOf,
} from '../schedule';
import { dayOf, earlier, later } from '../time';
import { logItemEdit } from './activity';
import { carryBriefing, carryContext, carryMedicineLog, carryTicks } from './carry';
import { linkCover } from './coverLink';
import { reexpand } from './expansion';
import { managedItem } from './guards';
import { createItem, itemFields, itemPatch, patchedItem, scheduleChanged } from './items';
import { findLaterParts } from './laterParts';
import { locateOccurrence, onOccurrence, saveOccurrence } from './occurrences';
import { alignItemReminders } from './reminders';
import { invalid, rule, type Transaction } from './transaction';

type Patch = z.output<typeof itemPatch>;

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
    const day = occurrence.day ?? getStartDay(occurrence, tx.zone);
    if (!part.recurrence || (day && day >= cut)) handOver(tx, occurrence, successorId);
  }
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

/** Stores `successor` with its occurrences and reminders, and with the context of `source`. */
function storeSuccessor(
  tx: Transaction,
  successor: Item,
  source: Item,
  briefingSource = source,
): void {
  // It keeps its creator, which only a derived write may do.
  tx.derive('items', successor);
  reexpand(tx, successor);
  alignItemReminders(tx, successor);
  carryContext(tx, source, successor);
  carryBriefing(tx, briefingSource, successor);
}

/** The fields of `patch`, an edit of `source`, that also apply to the later `part`. */
function selectLaterPatch(patch: Patch, source: Item, part: Item): Patch {
  const { startAt, endAt, allDay, dueAt, recurrence, ...unscheduled } = patch;
  const { visibility, assigneeIds, sharedWithIds, ...content } = unscheduled;
  // A part that is more restricted than `source` must not gain readers.
  const takesSharing = maySpread(part, source) || visibility === 'private';
  return {
    ...content,
    // A part with no recurrence is the last date of the series, which keeps its own schedule.
    ...(part.recurrence && { startAt, endAt, allDay, dueAt, recurrence }),
    ...(takesSharing && { visibility, assigneeIds, sharedWithIds }),
  };
}

/**
 * Applies `patch` to a part after `edited` and keeps the part's other fields. The part is replaced
 * instead of updated, so that a new assignee cannot read its existing notes.
 */
function patchLaterPart(
  tx: Transaction,
  part: Item,
  { source, edited, patch }: { source: Item; edited: Item; patch: Patch },
): void {
  const laterPatch = selectLaterPatch(patch, source, part);
  const visibility = laterPatch.visibility ?? part.visibility;
  if (!part.seriesFrom || !maySpread(edited, { ...part, visibility })) return;
  const id = derivedId('part', edited.id, part.seriesFrom);
  const successor = patchedItem(tx, { ...part, id }, laterPatch);
  endPart(tx, part, part.seriesFrom, id);
  storeSuccessor(tx, successor, part);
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
      const laterParts = edited.recurrence ? findLaterParts(tx, source) : [];
      for (const part of reached) {
        if (canSee(tx.actor, part) && !laterParts.includes(part)) endPart(tx, part, cut, newId);
      }

      const item = { ...edited, seriesFrom: cut, seriesUntil: laterParts[0]?.seriesFrom ?? null };
      const moved = tx.find('occurrences', 'itemId', newId).find((each) => each.day === day);
      if (moved?.overrideStartAt && item.recurrence && scheduleChanged(base, item)) {
        tx.derive('occurrences', { ...moved, overrideStartAt: null });
      }
      storeSuccessor(tx, item, source, briefingSource);
      logItemEdit(tx, base, item);
      for (const part of laterParts) patchLaterPart(tx, part, { source, edited, patch });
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
      linkCover(tx, { coveredOccurrence: occurrence, coveringItem: item });
      saveOccurrence(tx, source, { ...occurrence, status: 'skipped' });
    },
  ),
};
