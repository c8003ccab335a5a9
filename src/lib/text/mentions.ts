// Mentions live in the text itself, so "@sam" typed by hand is as good as one picked from the list.
import type { Membership } from '@porchnote/core/model';

import { foldText } from '../search/fold';
import type { Span } from './spans';

type Named = Pick<Membership, 'displayName'>;

/** Scripts without case write no spaces to go by, so their letters never prolong a name. */
function continuesWord(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase() || /\d/.test(character);
}

/** The @ of an e-mail address starts nothing. */
function startsMention(text: string, at: number): boolean {
  return at >= 0 && !continuesWord(text.charAt(at - 1));
}

/** How far the person's whole name, or else their first, reaches from the start of the text. */
function nameLength(text: string, { displayName }: Named): number {
  const whole = foldText(displayName);
  const names = [whole, ...whole.split(/\s/, 1)];
  // Folding changes lengths: an accent may be typed as a character of its own.
  for (let length = Math.min(text.length, whole.length * 2); length > 0; length -= 1) {
    if (continuesWord(text.charAt(length))) continue;
    if (names.includes(foldText(text.slice(0, length)))) return length;
  }
  return 0;
}

/** The longest name wins. A first name that two people share mentions both. */
export function findMentions<P extends Named>(
  text: string,
  people: readonly P[],
): (Span & { person: P })[] {
  return [...text.matchAll(/@/g)].flatMap(({ index: start }) => {
    if (!startsMention(text, start)) return [];
    const lengths = people.map((person) => nameLength(text.slice(start + 1), person));
    const longest = Math.max(1, ...lengths);
    return people
      .filter((_, index) => lengths[index] === longest)
      .map((person) => ({ start, end: start + 1 + longest, person }));
  });
}

/**
 * Splits the `members` that `text` mentions into `recipients`, who are in `audience`, and
 * `excluded`, who are not. An ambiguous name resolves to the audience first, and then to the
 * member whose whole display name it is.
 */
export function resolveMentions<P extends Named>(
  text: string,
  members: readonly P[],
  audience: readonly P[],
): { recipients: P[]; excluded: P[] } {
  const mentions = findMentions(text, members);
  const recipients: P[] = [];
  const excluded: P[] = [];
  for (const { start, end } of mentions) {
    const name = foldText(text.slice(start + 1, end));
    const candidates = mentions.filter((each) => each.start === start).map(({ person }) => person);
    const readers = candidates.filter((person) => audience.includes(person));
    const exactMatches = readers.filter(({ displayName }) => foldText(displayName) === name);
    if (readers.length === 0) excluded.push(...candidates);
    else recipients.push(...(exactMatches.length > 0 ? exactMatches : readers));
  }
  return { recipients: [...new Set(recipients)], excluded: [...new Set(excluded)] };
}

/** Completions of the one or two words between an @ and `cursor`, each with the resulting text. */
export function suggestMentions<P extends Named>(
  text: string,
  cursor: number,
  people: readonly P[],
): { person: P; text: string; cursor: number }[] {
  const begun = /@([^\s@]*(?: [^\s@]+)?)$/.exec(text.slice(0, cursor));
  if (!begun || !startsMention(text, begun.index)) return [];
  const typed = foldText(begun[1] ?? '');
  const after = text.slice(cursor).replace(/^[^\s,.!?:;]* ?/, '');
  return people
    .filter(({ displayName }) => ` ${foldText(displayName)}`.includes(` ${typed}`))
    .map((person) => {
      const before = `${text.slice(0, begun.index)}@${person.displayName} `;
      return { person, text: before + after, cursor: before.length };
    });
}
