// A change to an item as one sentence: "Dan moved the start from 7:00 PM to 6:30 PM".
import type { Activity, Membership, Occurrence, Timing } from '@porchnote/core/model';
import { dayOf } from '@porchnote/core/time';

import { t } from '../../i18n';
import { describeMoment, describeTiming, formatDay, formatTime, type Here } from './dates';
import { namesOf } from './people';

const words = t.notes.activity;

function lengthOf({ start, end }: Timing): number | null {
  return start && end ? Date.parse(end) - Date.parse(start) : null;
}

function describeMove(from: Timing, to: Timing, here: Here): string {
  if (!to.start) return words.undated;
  if (!from.start) return words.dated(describeTiming(to, here));
  const { zone } = here;
  const withinDay = !from.allDay && !to.allDay && dayOf(from.start, zone) === dayOf(to.start, zone);
  const endFollows = from.end === to.end || lengthOf(from) === lengthOf(to);
  if (!withinDay || !endFollows) {
    return words.moved(describeTiming(from, here), describeTiming(to, here));
  }
  const say = to.end ? words.movedStart : words.moved;
  return say(formatTime(from.start, zone), formatTime(to.start, zone));
}

function describeReassignment(
  { from, to }: NonNullable<Activity['reassigned']>,
  actorId: string,
  formatNames: (userIds: string[]) => string,
): string {
  const removedIds = from.filter((id) => !to.includes(id));
  const addedIds = to.filter((id) => !from.includes(id));
  const [removedNames, addedNames] = [formatNames(removedIds), formatNames(addedIds)];
  const isActorOnly = (ids: string[]): boolean => ids.length === 1 && ids[0] === actorId;
  if (isActorOnly(removedIds))
    return addedNames ? words.reassignedFromSelf(addedNames) : words.selfUnassigned;
  if (isActorOnly(addedIds))
    return removedNames ? words.reassignedToSelf(removedNames) : words.selfAssigned;
  if (removedNames && addedNames) return words.reassigned(removedNames, addedNames);
  return addedNames ? words.assigned(addedNames) : words.unassigned(removedNames);
}

export function describeActivity(
  { actorId, kind, day, moved, reassigned, described, createdAt }: Activity,
  members: readonly Membership[],
  here: Here,
): string {
  const names = (userIds: string[]): string =>
    namesOf(userIds.map((id) => members.find(({ userId }) => userId === id)));
  const deeds = kind === 'edited' ? [] : [words[kind]];
  if (moved) deeds.push(describeMove(moved.from, moved.to, here));
  if (reassigned) deeds.push(describeReassignment(reassigned, actorId, names));
  if (described) deeds.push(words.described);
  // Only the activity written by `linkCover` can have no changed field.
  if (deeds.length === 0) deeds.push(words.detached);
  const line = words.line(names([actorId]), t.schedule.list(deeds));
  // The day break already shows the day of `createdAt`. An edit always names its `day`, which
  // distinguishes it from an edit of the series.
  if (!day || (kind !== 'edited' && day === dayOf(createdAt, here.zone))) return line;
  return words.onDay(line, formatDay(day, 'dateWithWeekday'));
}

/** Omits the date when `completedAt` falls on `day`, which is rendered next to it. */
export function describeCompletionTime({ day, completedAt }: Occurrence, here: Here): string {
  if (!completedAt) return '';
  return day === dayOf(completedAt, here.zone)
    ? formatTime(completedAt, here.zone)
    : describeMoment(completedAt, here);
}
