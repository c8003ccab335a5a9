// What the server and the app both need to know about a briefing.
import { derivedId } from './ids';
import { BRIEFING_SECTIONS } from './model';
import type {
  BriefingRead,
  BriefingSection,
  CaregiverInfo,
  Instant,
  Item,
  Occurrence,
} from './model';
import { finishOf, timingOf } from './schedule';
import type { RowReader } from './tables';
import { addMs, HOUR_MS } from './time';

/** Parents run late. */
const GRACE_MS = 12 * HOUR_MS;

export function isOccurrenceOver(
  item: Item,
  occurrence: Occurrence,
  zone: string,
  now: Instant,
): boolean {
  const finish = finishOf(timingOf(item, occurrence, zone), zone);
  return occurrence.status === 'skipped' || (finish !== null && addMs(finish, GRACE_MS) <= now);
}

/** An event that is over keeps its briefing as it stood. */
export function isEventOver(rows: RowReader, item: Item, zone: string, now: Instant): boolean {
  if (item.recurrence && !item.seriesUntil) return false;
  const occurrences = rows.find('occurrences', 'itemId', item.id);
  return occurrences.every((occurrence) => isOccurrenceOver(item, occurrence, zone, now));
}

const versions = new WeakMap<CaregiverInfo, BriefingRead['version']>();

const fingerprint = (...content: unknown[]): string =>
  derivedId(JSON.stringify(content)).slice(-12);

/** What "Got it" confirms. Stored confirmations depend on exactly what goes into each section. */
export function briefingVersion(info: CaregiverInfo): BriefingRead['version'] {
  const version = versions.get(info) ?? {
    emergency: fingerprint(
      info.emergencyNote,
      info.address,
      info.people
        .filter((person) => person.allergies || person.allergyPlan)
        .map((person) => [person.name, person.allergies, person.allergyPlan]),
    ),
    contacts: fingerprint(
      info.contactsNote,
      info.whereabouts,
      info.contacts.map((contact) => [contact.name, contact.kind, contact.relation, contact.phone]),
    ),
    people: fingerprint(
      info.people.map((person) => [person.name, person.birthDate, person.conditions, person.helps]),
    ),
    routines: fingerprint(
      info.routinesNote,
      info.steps.map((step) => [step.time, step.text, step.isMedicine]),
    ),
  };
  versions.set(info, version);
  return version;
}

export function changedSections(
  info: CaregiverInfo,
  read: Pick<BriefingRead, 'version'>,
): BriefingSection[] {
  const current = briefingVersion(info);
  return BRIEFING_SECTIONS.filter((section) => current[section] !== read.version[section]);
}
