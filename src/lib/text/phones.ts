// Phone numbers in running text. The device's region settles what is surely a number. What only
// looks like one is dialled as written, so it works on a visiting grandparent's phone too.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { Link, Span } from './spans';

/** Dates, times, doses and card numbers. */
const NEVER_A_NUMBER = new RegExp(
  [
    /\d{4}[-./]\d\d[-./]\d\d/,
    /\d\d?[-./]\d\d?[-./](?:\d\d){1,2}/,
    /\d\d?[.:]\d\d?(?:-\d\d?[.:]\d\d)?/,
    /\d{1,4}(?:-\d{1,4})? ?(?:mg|mcg|ml|iu|g|kcal|oz)\b/,
    /\d{4}(?: \d{4}){3}/,
  ]
    .map(({ source }) => `(?:^|[^\\d.+-])${source}(?![.-]?\\d)`)
    .join('|'),
  'gi',
);
/** A run of digits with no separators, directly after a label such as "Wi-Fi password:". */
const LABELLED_PASSCODE =
  /\b(?:wi-?fi(?: key)?|pass(?:word|code)?|pwd?|pin|code)(?: is)?[ :=#"“-]+\d{7,}/gi;
const DIGIT_GROUPS = /\+?(?:\(\+?\d{1,5}\)|\d+)(?:[ .-]?(?:\(\d{1,5}\)|\d+))*/g;
const NORTH_AMERICAN = /^(?:1[ .-])?(?:\(\d{3}\)[ -]?|\d{3}[ .-])\d{3}[ .-]\d{4}$/;
const WITHOUT_AREA_CODE = /^[2-9]\d\d-\d{4}$/;
/** The 10 of "020 7946 0958 10 minutes before". */
const STRAY_ENDING = /(\d{4}) \d\d?$/;
const EMERGENCY =
  /\b(?:call(?:ing)?|dial|ring|phone|text|emergenc(?:y|ies)|ambulance|police|fire)(?: (?:services?|number|line|is|on|at|nhs))*[\s:,(-]+\d{3}\b(?:(?:, | ?\/ ?| or )\d{3}\b)*(?![.:-]\d)/gi;
const EMERGENCY_NUMBER = /911|112|999|000|111|110|119|988|101/g;
const DIGITS = { fewest: 7, fewestAbroad: 9, mostNational: 12, most: 15 };
const MOST_GROUPS = 7;

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

function maskText(text: string): string {
  return '_'.repeat(text.length);
}

function isInternational(written: string): boolean {
  return /^\(?\+/.test(written);
}

function asWritten(written: string): string {
  return isInternational(written) ? `+${digitsOf(written.replace('(0)', ''))}` : digitsOf(written);
}

function sureNumber(written: string, region: string | null): string | null {
  const digits = digitsOf(written);
  if (digits.length < DIGITS.fewest || digits.length > DIGITS.most) return null;
  const country = region && isSupportedCountry(region) ? region : undefined;
  const phone = parsePhoneNumberFromString(written, country);
  if (phone?.isValid()) {
    // Unless it is written the way the region writes it, it may be valid there only by chance.
    const usual = [phone.formatNational(), phone.number].filter((form) => /\D/.test(form));
    if (isInternational(written) || usual.map(digitsOf).includes(digits)) return phone.number;
  }
  return NORTH_AMERICAN.test(written) ? digits : null;
}

function looksLikeNumber(written: string): boolean {
  const { length } = digitsOf(written);
  if (isInternational(written)) return length >= DIGITS.fewest && length <= DIGITS.most;
  if (WITHOUT_AREA_CODE.test(written)) return true;
  const isCounting = !/^\(?0|\d{3}/.test(written);
  return !isCounting && length >= DIGITS.fewestAbroad && length <= DIGITS.mostNational;
}

/** Digit groups in a row may hold several numbers, or one beside a house number. */
function numbersIn(run: string, offset: number, region: string | null): Link[] {
  const groups: Span[] = [...run.matchAll(/\S+/g)].map(({ 0: group, index }) => ({
    start: index,
    end: index + group.length,
  }));
  const found: Link[] = [];
  let taken = 0;
  groups.forEach(({ start }, first) => {
    for (const { end } of groups.slice(first, first + MOST_GROUPS).reverse()) {
      const number = start >= taken && sureNumber(run.slice(start, end), region);
      if (!number) continue;
      found.push({ start: offset + start, end: offset + end, href: `tel:${number}` });
      taken = end;
    }
  });
  const written = run.replace(STRAY_ENDING, '$1');
  if (found.length > 0 || !looksLikeNumber(written)) return found;
  return [{ start: offset, end: offset + written.length, href: `tel:${asWritten(written)}` }];
}

function emergencyNumbers(text: string): Link[] {
  return [...text.matchAll(EMERGENCY)].flatMap((phrase) =>
    [...phrase[0].matchAll(EMERGENCY_NUMBER)].map(({ 0: number, index }) => {
      const start = phrase.index + index;
      return { start, end: start + number.length, href: `tel:${number}` };
    }),
  );
}

/** Full numbers come first, since the start of one can pass for an emergency number. */
export function findPhoneNumbers(typed: string, region: string | null): Link[] {
  if (!/\d\d/.test(typed)) return [];
  // Each replacement keeps the length, so offsets hold for the text as typed.
  const text = typed
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/[\u2010-\u2013]/g, '-')
    .replace(LABELLED_PASSCODE, maskText)
    .replace(NEVER_A_NUMBER, maskText);
  const full = [...text.matchAll(DIGIT_GROUPS)].flatMap(({ 0: run, index }) => {
    const isCodeOrPrice = /[a-z$€£]/i.test(text.charAt(index - 1));
    if (run.length < DIGITS.fewest || (isCodeOrPrice && /^\d/.test(run))) return [];
    return numbersIn(run, index, region);
  });
  return [...full, ...emergencyNumbers(text)];
}
