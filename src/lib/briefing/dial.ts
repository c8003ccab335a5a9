import type { CaregiverInfo } from '@porchnote/core/model';
import { parseIncompletePhoneNumber } from 'libphonenumber-js/min';

import { findPhoneNumbers } from '../text/phones';

const KEYPAD = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** The letters of 1-800-555-HELP. */
const SPELLED = /\d(?:-[A-Z]{2,})+\b/;
/** Where a number stops: at a word, or at what parts it from a second number. */
const BREAK = /[a-z,;#]+| \/ /i;
const EXTENSION = /^\W*(?:#|x|ext\.?|extension)\s*(\d+)/i;
/** "24h", "24/7", "9am" or a trailing "(9-5)". Their digits are not part of the number. */
const OPENING_HOURS =
  /\b24(?:\/7|h|[ -]?(?:hrs?|hours?))\b|\b\d\d?(?::\d\d)?[ap]m\b|\(\d\d?-\d\d?\)$/gi;
/** A slash after a complete number, as opposed to one after an area code. */
const SLASH_BETWEEN_NUMBERS = /((?:\d\D{0,2}){8}\d)\/(?=(?:\D{0,2}\d){7})/;

function keyFor(letter: string): string {
  return String(KEYPAD.findIndex((letters) => letters.includes(letter)) + 2);
}

/** What a phone dials for a contact's number as it was typed. A comma waits before an extension. */
export function dialable(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(OPENING_HOURS, ',')
    .replace(SLASH_BETWEEN_NUMBERS, '$1,')
    .replace(SPELLED, (spelled) => spelled.replace(/[A-Z]/g, keyFor));
  const first =
    text.split(BREAK).find((part) => /\d\d/.test(parseIncompletePhoneNumber(part))) ?? text;
  const extension = EXTENSION.exec(text.slice(text.indexOf(first) + first.length))?.[1];
  return [parseIncompletePhoneNumber(first), extension].filter(Boolean).join(',');
}

/** A pasted message may hold the parents' numbers in any of the briefing's texts. */
export function findTextsWithNumbers(info: CaregiverInfo, region: string | null): string[] {
  const texts = [info.contactsNote, info.emergencyNote, info.routinesNote, info.whereabouts];
  return texts.filter((text) => findPhoneNumbers(text, region).length > 0);
}
