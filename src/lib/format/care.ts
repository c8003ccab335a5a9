import type { ContactCard, Day, PersonCard } from '@porchnote/core/model';
import { daysBetween } from '@porchnote/core/time';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { t } from '../../i18n';
import { convertToLocalDate } from '../localDate';
import { hasAllergyNotes, hasAllergyWarning } from '../views/briefing';

function countFullMonths(from: Day, to: Day): number {
  return differenceInMonths(convertToLocalDate(to), convertToLocalDate(from));
}

/** "5 days", "6 weeks", "14 months", "3 years" */
export function describeSpan(from: Day, to: Day): string {
  const days = daysBetween(from, to);
  const months = countFullMonths(from, to);
  if (days < 14) return t.care.days(days);
  if (months < 3) return t.care.weeks(Math.floor(days / 7));
  return months < 24 ? t.care.months(months) : t.care.years(Math.floor(months / 12));
}

/** "Eli, 3" or "Ada, 6 weeks". Someone who isn't born yet has no age. */
export function nameAndAge({ name, birthDate }: PersonCard, today: Day): string {
  if (!birthDate || birthDate > today) return name;
  const years = Math.floor(countFullMonths(birthDate, today) / 12);
  return t.care.nameAndAge(name, years < 2 ? describeSpan(birthDate, today) : String(years));
}

/** Their own words for it, or else the kind, unless the name says that already. */
export function relationOf({ name, kind, relation }: ContactCard): string {
  const words = relation.trim() || (kind === 'other' ? '' : t.care.contactKinds[kind]);
  return words === name ? '' : words;
}

/** "Parent · (202) 555-0142" */
export function describeContact(contact: ContactCard): string {
  return [relationOf(contact), contact.phone].filter(Boolean).join(' · ');
}

export function describeAllergies({ name, allergies }: PersonCard): string {
  return allergies.trim()
    ? t.briefing.allergiesOf(name, allergies.trim())
    : t.briefing.ifReaction(name);
}

/** An empty field is never taken to mean that there are no allergies. */
export function allergyLine({ allergies, allergyPlan, isPet }: PersonCard): string {
  if (allergies.trim()) return t.briefing.allergies(allergies.trim());
  return isPet || allergyPlan.trim() ? '' : t.briefing.allergiesUnknown;
}

/** Lines for the people without an allergy warning, so that an omission is not read as "none". */
export function describeRemainingAllergies(people: readonly PersonCard[]): string[] {
  const withNone = people.filter((person) => hasAllergyNotes(person) && !hasAllergyWarning(person));
  const unknownNames = people
    .filter((person) => !person.isPet && !hasAllergyNotes(person))
    .map(({ name }) => name);
  const lines = withNone.map(describeAllergies);
  if (unknownNames.length > 0) {
    lines.push(t.briefing.allergiesUnknownFor(t.schedule.list(unknownNames)));
  }
  return lines;
}
