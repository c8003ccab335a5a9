// The repeats that the editor offers, their RRULE spelling, and the days that they fall on.
import * as rruleModule from 'rrule';
import { LIMITS } from './limits';
import type { Day } from './model';
import { addDays, daysBetween, later, weekdayOf } from './time';

// Node's ESM loader sees rrule as CommonJS, while bundlers see its named exports.
const { RRule } = (Reflect.get(rruleModule, 'default') ?? rruleModule) as typeof rruleModule;

export type Repeat =
  | { every: 'days'; interval: number }
  /** Monday is 0. */
  | { every: 'week'; weekdays: number[] }
  /** A day that a month lacks falls on its last. */
  | { every: 'month'; day: number };

const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
/** An RRULE's parts may come in any order. They are read in this one. */
const PART_ORDER = ['FREQ', 'INTERVAL', 'BYDAY', 'BYMONTHDAY', 'BYSETPOS'];

export function formatRule(repeat: Repeat): string {
  if (repeat.every === 'days') {
    return repeat.interval === 1 ? 'FREQ=DAILY' : `FREQ=DAILY;INTERVAL=${repeat.interval}`;
  }
  if (repeat.every === 'week') {
    return `FREQ=WEEKLY;BYDAY=${WEEKDAYS.filter((_, index) => repeat.weekdays.includes(index))}`;
  }
  if (repeat.day <= 28) return `FREQ=MONTHLY;BYMONTHDAY=${repeat.day}`;
  const candidates = [28, 29, 30, 31].filter((day) => day <= repeat.day);
  return `FREQ=MONTHLY;BYMONTHDAY=${candidates};BYSETPOS=-1`;
}

/** Null for a rule that the editor could not have made. A rule naming no day takes the anchor's. */
export function parseRule(rule: string, anchor: Day): Repeat | null {
  const rank = (part: string): number => PART_ORDER.indexOf(part.replace(/=.*/, ''));
  const plain = rule
    .split(';')
    .filter((part) => part !== 'INTERVAL=1')
    .sort((a, b) => rank(a) - rank(b))
    .join(';');
  const daily = /^FREQ=DAILY(?:;INTERVAL=([1-9]\d*))?$/.exec(plain);
  if (daily) {
    const interval = Number(daily[1] ?? 1);
    return interval <= LIMITS.repeatInterval ? { every: 'days', interval } : null;
  }
  const weekly = /^FREQ=WEEKLY(?:;BYDAY=([A-Z,]+))?$/.exec(plain);
  if (weekly) {
    const named = weekly[1]?.split(',').map((name) => WEEKDAYS.indexOf(name));
    const weekdays = [...new Set(named ?? [weekdayOf(anchor)])].sort();
    return weekdays.includes(-1) ? null : { every: 'week', weekdays };
  }
  const monthly = /^FREQ=MONTHLY(?:;BYMONTHDAY=([1-9]|[12]\d|3[01]))?$/.exec(plain);
  if (monthly) return { every: 'month', day: Number(monthly[1] ?? anchor.slice(8)) };
  const clamped = [29, 30, 31].map((day): Repeat => ({ every: 'month', day }));
  return clamped.find((repeat) => formatRule(repeat) === plain) ?? null;
}

/** The days from `from` to `to`, both included, on which a repeat that began at `anchor` falls. */
export function repeatDays(repeat: Repeat, anchor: Day, from: Day, to: Day, most?: number): Day[] {
  // Starting whole periods after the anchor spares rrule the walk from an old series' first day.
  const period = repeat.every === 'days' ? repeat.interval : 1;
  const skipped = Math.ceil(daysBetween(anchor, later(anchor, from)) / period) * period;
  const start = addDays(anchor, skipped);
  if (start > to) return [];
  const bounds = { dtstart: new Date(start), until: new Date(to), count: most ?? null };
  return new RRule({ ...RRule.parseString(formatRule(repeat)), ...bounds }, true)
    .all()
    .map((date) => date.toISOString().slice(0, 10));
}
