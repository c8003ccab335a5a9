// Each kind of input's rules, shared by forms, ops and routes.
import { z } from 'zod';
import { LIMITS } from './limits';
import { countCodePoints } from './text';
import { isTimeZone } from './time';

/** With the `u` flag a whole surrogate pair is one character, so this finds only halves. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

function limited(schema: z.ZodString, max: number): z.ZodString {
  return schema
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that can’t be saved.')
    .refine(
      (value) => value.length <= max || countCodePoints(value) <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    );
}

/** Free text, kept exactly as typed. */
export function text(max: number): z.ZodString {
  return limited(z.string(), max);
}

/** A required name or title, without the spaces around it. */
export function label(max: number, missing = 'Enter a name.'): z.ZodString {
  return limited(z.string(missing).trim().min(1, missing), max);
}

const YEARS = `Choose a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`;

function inYears(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}

export const id = z.guid('This is not an id.').toLowerCase();

export function idList(max: number): z.ZodType<string[], string[]> {
  return z
    .array(id)
    .max(max, `Choose at most ${max}.`)
    .transform((ids) => [...new Set(ids)]);
}

export const instant = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'This is not a date and time.',
  )
  .refine(inYears, YEARS)
  .transform((value) => new Date(value).toISOString());

export const day = z.iso.date('This is not a date.').refine(inYears, YEARS);

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const timeZone = z.string().trim().max(64).refine(isTimeZone, 'This time zone is unknown.');

export const email = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

export const password = text(LIMITS.passwordMax).refine(
  (value) => countCodePoints(value) >= LIMITS.passwordMin,
  `Use at least ${LIMITS.passwordMin} characters.`,
);

/** People paste codes with spaces or a dash in them. */
export const signInCode = z
  .string()
  .transform((value) => value.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.'));

/** One line that names the field and the cause. It may quote a key that the sender made up. */
export function describeProblem(error: Pick<z.ZodError, 'issues'>): string {
  const [issue] = error.issues;
  const line = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  return line.slice(0, 200).replace(new RegExp(UNSTORABLE, 'gu'), '?');
}
