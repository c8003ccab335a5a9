// Rules for propagating an edit from one part of a series to the parts that follow it.
import type { z } from 'zod';
import { canSee, maySpread } from '../access';
import type { Item } from '../model';
import { anchorItemAt, getAnchorDay, hasSameClockTimes, occurrenceOn, partsOf } from '../schedule';
import { ascending } from '../time';
import { scheduleChanged, type itemPatch } from './items';
import type { Transaction } from './transaction';

type ItemPatch = z.output<typeof itemPatch>;

/** An "all future" edit: `edited` is `base` with `patch` applied. */
export interface SeriesEdit {
  base: Item;
  patch: ItemPatch;
  edited: Item;
}

/** The non-empty parts that hold dates after those of `item`, earliest first. */
export function findLaterParts(tx: Transaction, item: Item): Item[] {
  const { seriesUntil } = item;
  if (!seriesUntil) return [];
  return partsOf(tx, item)
    .filter((part) => !part.deletedAt && part.seriesFrom !== part.seriesUntil)
    .filter((part) => !part.seriesUntil || part.seriesUntil > seriesUntil)
    .sort((a, b) => ascending(a.seriesFrom ?? '', b.seriesFrom ?? ''));
}

/** The later parts that also receive a checklist or photo edit made on `item`. */
export function findPropagationTargets(tx: Transaction, item: Item): Item[] {
  return findLaterParts(tx, item).filter((part) => canSee(tx.actor, part) && maySpread(item, part));
}

/**
 * A patch holds the whole schedule, so the dates and the clock times are compared separately.
 * `part` keeps whichever of the two the edit left unchanged.
 */
function selectLaterSchedule({ zone }: Transaction, part: Item, edit: SeriesEdit): ItemPatch {
  const { base, patch, edited } = edit;
  // A part with no recurrence is the last date of the series, which keeps its own schedule.
  if (!part.recurrence || !scheduleChanged(base, edited)) return {};
  const hasSameDates =
    base.recurrence === edited.recurrence &&
    getAnchorDay(base, zone) === getAnchorDay(edited, zone);
  const dateSource = hasSameDates ? part : edited;
  const timeSource = hasSameClockTimes(base, edited, zone) ? part : edited;
  const { startAt, endAt, allDay, dueAt } = anchorItemAt(
    { ...timeSource, kind: patch.kind ?? part.kind },
    occurrenceOn(timeSource, getAnchorDay(dateSource, zone), zone),
    zone,
  );
  return { startAt, endAt, allDay, dueAt, recurrence: dateSource.recurrence };
}

/** The changes of `edit` that also apply to the later `part`. */
export function selectLaterPatch(tx: Transaction, part: Item, edit: SeriesEdit): ItemPatch {
  const { startAt, endAt, allDay, dueAt, recurrence, ...unscheduled } = edit.patch;
  const { visibility, assigneeIds, sharedWithIds, ...content } = unscheduled;
  // A part that is more restricted than the edited one must not gain readers.
  const takesSharing = maySpread(part, edit.base) || visibility === 'private';
  return {
    ...content,
    ...selectLaterSchedule(tx, part, edit),
    ...(takesSharing && { visibility, assigneeIds, sharedWithIds }),
  };
}
