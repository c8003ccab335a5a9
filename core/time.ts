// Conversions between instants and a zone's wall clock. Wall-clock fields are held as UTC, so no
// result depends on the machine's own zone, and only numeric Intl formatting is used, for Hermes.
import type { ClockTime, Day, Instant } from './model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface Zone {
  format: Intl.DateTimeFormat;
  /** The offset at the start of each UTC day that was asked about. */
  offsets: Map<number, number>;
}

const zones = new Map<string, Zone>();

function wallFormat(timeZone: string): Intl.DateTimeFormat {
  const n = 'numeric';
  const fields = { year: n, month: n, day: n, hour: n, minute: n } as const;
  return new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...fields });
}

function readOffset({ format }: Zone, ms: number): number {
  const numbers = (format.format(ms).match(/\d+/g) ?? []).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
  const wholeMinute = Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
}

function offsetOnUtcDay(zone: Zone, index: number): number {
  let offset = zone.offsets.get(index);
  if (offset === undefined) zone.offsets.set(index, (offset = readOffset(zone, index * DAY_MS)));
  return offset;
}

function offsetAt(ms: number, name: string): number {
  let zone = zones.get(name);
  if (!zone) zones.set(name, (zone = { format: wallFormat(name), offsets: new Map() }));
  const index = Math.floor(ms / DAY_MS);
  const offset = offsetOnUtcDay(zone, index);
  return offset === offsetOnUtcDay(zone, index + 1) ? offset : readOffset(zone, ms);
}

export function getUtcOffsetMs(instant: Instant, zone: string): number {
  return offsetAt(Date.parse(instant), zone);
}

export function isTimeZone(name: string): boolean {
  try {
    wallFormat(name);
    // Some engines also take a bare offset, which others could not read back.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export function toInstant(ms: number): Instant {
  return new Date(ms).toISOString();
}

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

function wallClock(instant: Instant, zone: string): string {
  const ms = Date.parse(instant);
  return toInstant(ms + offsetAt(ms, zone));
}

export function dayOf(instant: Instant, zone: string): Day {
  return wallClock(instant, zone).slice(0, 10);
}

export function timeOf(instant: Instant, zone: string): ClockTime {
  return wallClock(instant, zone).slice(11, 16);
}

/** A time that the clocks skip means the next valid minute; a repeated one, its first pass. */
export function instantOf(day: Day, time: ClockTime, zone: string): Instant {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  const offset = [before, after].find((guess) => offsetAt(wall - guess, zone) === guess);
  if (offset !== undefined) return toInstant(wall - offset);
  let ms = wall - after;
  while (offsetAt(ms, zone) === before) ms += MINUTE_MS;
  return toInstant(ms);
}

/** The same time on the clock, to the second, on another day. */
export function sameTimeOn(day: Day, instant: Instant, zone: string): Instant {
  const minute = instantOf(day, timeOf(instant, zone), zone);
  return minute.slice(0, 16) + instant.slice(16);
}

export function addDays(day: Day, count: number): Day {
  return addMs(day, count * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

/** For two days or two instants. */
export function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

export function later(a: string, b: string): string {
  return a > b ? a : b;
}

/** A sort order for days, instants and ids. */
export function ascending(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
