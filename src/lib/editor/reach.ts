// What an edit reaches: which dates of a series, and which people.
import { canSee, type Sharing } from '@porchnote/core/access';
import type { Membership } from '@porchnote/core/model';
import { getAnchorDay, nextDayOfPart, partsOf, SCHEDULE_FIELDS } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';

import { compareJoinOrder } from '../format/people';
import { hasBriefing } from '../views/briefing';
import { linkTo, type JobLink } from '../views/job';
import { editedDay, isOffItsRepeat, patchOf, savedItemId, type Edit, type Scope } from './changes';
import { checklistChanged } from './checklist';
import { hasSameRepeat, onlyStartMoved } from './when';

/** The edit's own additions and removals, on top of what the item says now. */
function sharingAfter({ job: { item }, from, to }: Edit): Sharing {
  const people = (key: 'assigneeIds' | 'sharedWithIds'): string[] => [
    ...item[key].filter((id) => to[key].includes(id) || !from[key].includes(id)),
    ...to[key].filter((id) => !from[key].includes(id)),
  ];
  return {
    createdBy: item.createdBy,
    visibility: to.visibility === from.visibility ? item.visibility : to.visibility,
    assigneeIds: people('assigneeIds'),
    sharedWithIds: people('sharedWithIds'),
  };
}

export function readerChanges(
  rows: RowReader,
  edit: Edit,
): Record<'gained' | 'lost', Membership[]> {
  const { item } = edit.job;
  const after = sharingAfter(edit);
  const members = [...rows.find('memberships', 'householdId', item.householdId)].sort(
    compareJoinOrder,
  );
  return {
    gained: members.filter((member) => canSee(member, after) && !canSee(member, item)),
    lost: members.filter((member) => canSee(member, item) && !canSee(member, after)),
  };
}

function startsItsSeries(rows: RowReader, edit: Edit): boolean {
  const {
    job: { item },
    zone,
  } = edit;
  const anchorDay = getAnchorDay(item, zone);
  const first = anchorDay && nextDayOfPart(item, zone, anchorDay);
  return partsOf(rows, item).length === 1 && first === editedDay(edit);
}

/** The ways that this edit can be saved. Only `['whole']` leaves nothing to ask. */
export function scopesFor(rows: RowReader, edit: Edit): Scope[] {
  const { job, from, to, zone } = edit;
  const { before, ...patch } = patchOf(from, to, zone);
  const changed = Object.keys(patch);
  const contextChanged =
    checklistChanged(from, to) || to.photos.length + to.removedPhotoIds.length > 0;
  const repeats = job.item.recurrence && from.when.repeat !== 'none';
  if (!repeats || (changed.length === 0 && !contextChanged)) return ['whole'];

  const { day, status } = job.occurrence;
  if (!day || status === 'skipped') return ['future'];
  const isScheduleOnly =
    !contextChanged && changed.every((key) => SCHEDULE_FIELDS.some((name) => name === key));
  if (isScheduleOnly && onlyStartMoved(to.kind, from.when, to.when, zone))
    return ['once', 'future'];
  const canDetach = status === 'open' && from.kind === to.kind && hasSameRepeat(from.when, to.when);
  return canDetach ? ['cover', 'future'] : ['future'];
}

/**
 * A split at a series' first date would leave an empty part behind, still readable by those whom
 * the edit shuts out. Then "all future dates" is made in place.
 */
export function scopeToApply(rows: RowReader, edit: Edit, chosen: Scope): Scope {
  const shutsOut = chosen === 'future' && readerChanges(rows, edit).lost.length > 0;
  return shutsOut && startsItsSeries(rows, edit) ? 'whole' : chosen;
}

/** What was written before and a new reader will find. A new item inherits only pinned notes. */
export function exposedBy(
  rows: RowReader,
  { job, to }: Edit,
  scope: Scope,
): { notes: number; briefing: boolean } {
  const notes = rows
    .find('notes', 'itemId', job.item.id)
    .filter((note) => !note.deletedAt && (scope === 'whole' || note.pinnedAt));
  const info = rows.get('caregiverInfo', job.item.id);
  return { notes: notes.length, briefing: Boolean(info && hasBriefing({ ...info, ...to.care })) };
}

/** Where the edited date is to be found, given the rows after the save. */
export function linkAfter(rows: RowReader, edit: Edit, scope: Scope): JobLink {
  const { job, from, to, zone } = edit;
  const moved = 'startAt' in patchOf(from, to, zone) && !isOffItsRepeat(edit);
  if (scope === 'once' || (scope === 'whole' && !moved)) return linkTo(job);
  const itemId = savedItemId(edit, scope);
  const item = rows.get('items', itemId);
  const day = item && nextDayOfPart(item, zone, moved ? to.when.day : editedDay(edit));
  return day ? { itemId, day } : { itemId };
}
