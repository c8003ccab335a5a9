import { parseIncompletePhoneNumber } from 'libphonenumber-js/min';

const KEYPAD = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** The letters of 1-800-555-HELP. */
const SPELLED = /\d(?:-[A-Z]{2,})+\b/;
/** Where a number stops: at a word, or at what parts it from a second number. */
const BREAK = /[a-z,;]+| \/ /i;
const EXTENSION = /^\W*(?:x|ext\.?|extension)\s*(\d+)/i;

function keyFor(letter: string): string {
  return String(KEYPAD.findIndex((letters) => letters.includes(letter)) + 2);
}

/** What a phone dials for a contact's number as it was typed. A comma waits before an extension. */
export function dialable(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(SPELLED, (spelled) => spelled.replace(/[A-Z]/g, keyFor));
  const first =
    text.split(BREAK).find((part) => /\d\d/.test(parseIncompletePhoneNumber(part))) ?? text;
  const extension = EXTENSION.exec(text.slice(text.indexOf(first) + first.length))?.[1];
  return [parseIncompletePhoneNumber(first), extension].filter(Boolean).join(',');
}
