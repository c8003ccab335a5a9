// Which events have a briefing, who has read it, and which ones matter today.
import { canSee, isManager } from '@porchnote/core/access';
import { changedSections, isOccurrenceOver } from '@porchnote/core/briefing';
import type {
  BriefingRead,
  CaregiverInfo,
  ContactCard,
  Instant,
  Item,
  Membership,
  Occurrence,
  PersonCard,
} from '@porchnote/core/model';
import { CONTACT_KINDS } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { finishOf, startOf, timingOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { addDays, addMs, ascending, dayOf, HOUR_MS } from '@porchnote/core/time';

import type { Here } from '../format/dates';
import { compareJoinOrder } from '../format/people';
import { jobsOf, type Job } from './job';

export interface Reader {
  member: Membership;
  isCaregiver: boolean;
  read: BriefingRead | undefined;
  /** `stale`: they confirmed an earlier version. */
  state: 'read' | 'stale' | 'unread';
}

export function hasBriefing(info: CaregiverInfo | undefined): info is CaregiverInfo {
  if (!info) return false;
  const { emergencyNote, contactsNote, routinesNote, whereabouts, address } = info;
  return (
    [emergencyNote, contactsNote, routinesNote, whereabouts, address].some((text) => text.trim()) ||
    [info.steps, info.people, info.contacts].some((list) => list.length > 0)
  );
}

/** An item that stopped being an event keeps its briefing out of sight. */
export function briefingOf(rows: RowReader, item: Item): CaregiverInfo | undefined {
  const info = item.kind === 'event' ? rows.get('caregiverInfo', item.id) : undefined;
  return !item.deletedAt && hasBriefing(info) ? info : undefined;
}

export function hasAllergyNotes(person: PersonCard): boolean {
  return Boolean(person.allergies.trim() || person.allergyPlan.trim());
}

/** Matches the whole field only, so that "None, except egg" still counts as an allergy. */
const NO_ALLERGIES_PATTERN = /^(none|none known|no known allergies)\.?$/i;

/** False if both allergy fields are empty, or `allergies` only states that there are none. */
export function hasAllergyWarning(person: PersonCard): boolean {
  if (person.allergyPlan.trim()) return true;
  return hasAllergyNotes(person) && !NO_ALLERGIES_PATTERN.test(person.allergies.trim());
}

export function lastEdit(info: CaregiverInfo): { at: Instant; by: string } | undefined {
  return Object.values(info.edits).sort((a, b) => ascending(b.at, a.at))[0];
}

/** Whom the briefing is for: the event's helpers, or else the managers on it who didn't write it. */
export function caregiversOf(
  item: Item,
  info: CaregiverInfo,
  members: readonly Membership[],
): Membership[] {
  const ids = [...item.assigneeIds, ...item.sharedWithIds];
  const named = members.filter((member) => ids.includes(member.userId) && canSee(member, item));
  const helpers = named.filter((member) => !isManager(member));
  return helpers.length > 0 ? helpers : named.filter(({ userId }) => userId !== lastEdit(info)?.by);
}

/** The caregivers, and anyone else who has confirmed the briefing as it stands. */
export function readersOf(
  item: Item,
  info: CaregiverInfo,
  members: readonly Membership[],
  reads: readonly BriefingRead[],
): Reader[] {
  const caregivers = caregiversOf(item, info, members);
  return members
    .filter((member) => canSee(member, item))
    .sort(compareJoinOrder)
    .map((member): Reader => {
      const read = reads.find(({ userId }) => userId === member.userId);
      const reader = { member, read, isCaregiver: caregivers.includes(member) };
      if (!read) return { ...reader, state: 'unread' };
      return { ...reader, state: changedSections(info, read).length > 0 ? 'stale' : 'read' };
    })
    .filter(({ isCaregiver, state }) => isCaregiver || state === 'read');
}

/** From midnight on its first day. An undated event can be looked after at any time. */
export function dayHasCome({ occurrence }: Job, { zone, today }: Here): boolean {
  const start = startOf(occurrence);
  return !start || dayOf(start, zone) <= today;
}

/** Marked done, or past its end. An event with no end lasts out its day. */
export function hasEnded({ item, occurrence }: Job, zone: string, now: Instant): boolean {
  const timing = timingOf(item, occurrence, zone);
  const finish = finishOf({ ...timing, allDay: timing.allDay || !timing.end }, zone);
  return occurrence.status === 'done' || (finish !== null && finish <= now);
}

/** If `job` is an ended date of a series, returns the later date that is now current, if any. */
export function findSupersedingJob(
  rows: RowReader,
  job: Job,
  here: Here,
  now: Instant,
): Job | undefined {
  const { day } = job.occurrence;
  if (!day || !hasEnded(job, here.zone, now)) return undefined;
  return jobsOf(rows, job.item)
    .filter((other) => (other.occurrence.day ?? '') > day && dayHasCome(other, here))
    .filter(({ item, occurrence }) => !isOccurrenceOver(item, occurrence, here.zone, now))
    .pop();
}

/**
 * The job whose briefing the editor loads. An edit applies to the upcoming dates of a series, so it
 * must not start from the outdated briefing or assignees of a past date.
 */
export function resolveEditableJob(rows: RowReader, job: Job, zone: string, now: Instant): Job {
  const isOver = ({ item, occurrence }: Job): boolean =>
    isOccurrenceOver(item, occurrence, zone, now);
  return isOver(job) ? (jobsOf(rows, job.item).find((other) => !isOver(other)) ?? job) : job;
}

/** Long enough for a tick made offline to arrive and be noticed. */
const RECENT_DAYS = 2;

const recent = new WeakMap<readonly Occurrence[], { item: Item; key: string; jobs: Job[] }>();

function recentJobsOf(item: Item, occurrences: readonly Occurrence[], here: Here): Job[] {
  const { zone, today } = here;
  const key = `${today} ${zone}`;
  const known = recent.get(occurrences);
  if (known?.item === item && known.key === key) return known.jobs;
  const since = addDays(today, -RECENT_DAYS);
  const jobs = occurrences
    .filter((occurrence) => occurrence.status !== 'skipped')
    .filter((occurrence) => (finishOf(timingOf(item, occurrence, zone), zone) ?? '') >= since)
    .map((occurrence) => ({ item, occurrence }))
    .filter((job) => dayHasCome(job, here));
  recent.set(occurrences, { item, key, jobs });
  return jobs;
}

/** Briefed events of today and the last days, earliest first. An unchanged job keeps its identity. */
export function recentBriefedJobs(rows: RowStore, here: Here): Job[] {
  return rows
    .all('caregiverInfo')
    .flatMap(({ itemId }) => {
      const item = rows.get('items', itemId);
      if (item?.kind !== 'event' || item.deletedAt) return [];
      return recentJobsOf(item, rows.find('occurrences', 'itemId', itemId), here);
    })
    .sort((a, b) => ascending(startOf(a.occurrence) ?? '', startOf(b.occurrence) ?? ''));
}

export function byName(a: { name: string }, b: { name: string }): number {
  return a.name.localeCompare(b.name);
}

/** Parents first, then the doctor and the rest. */
export function orderContacts<C extends ContactCard>(contacts: readonly C[]): C[] {
  return CONTACT_KINDS.flatMap((kind) => contacts.filter((contact) => contact.kind === kind));
}

/** Parents run late, so the briefing stays at hand past the event's end. */
const RUNNING_LATE_MS = 6 * HOUR_MS;

/** Whether one of the recent jobs is mine to look after now. */
export function leadsToday(
  rows: RowStore,
  job: Job,
  me: Membership,
  zone: string,
  now: Instant,
): boolean {
  const info = briefingOf(rows, job.item);
  if (!info || hasEnded(job, zone, addMs(now, -RUNNING_LATE_MS))) return false;
  return (
    !isManager(me) ||
    caregiversOf(job.item, info, rows.all('memberships')).some(({ userId }) => userId === me.userId)
  );
}
