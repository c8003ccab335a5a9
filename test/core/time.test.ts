import { formatRule, parseRule, repeatDays } from '@porchnote/core/recurrence';
import { afterQuietHours, reminderTime } from '@porchnote/core/reminderTimes';
import {
  addDays,
  dayOf,
  daysBetween,
  instantOf,
  timeOf,
  toInstant,
  weekdayOf,
} from '@porchnote/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

const NEW_YORK = 'America/New_York';
const SEEDED = { seed: 2027, numRuns: 200 };

const zones = fc.constantFrom(
  NEW_YORK,
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kathmandu',
);
const days = fc.integer({ min: 0, max: 800 }).map((count) => addDays('2026-06-01', count));
const times = fc
  .integer({ min: 0, max: 1439 })
  .map((minute) => toInstant(minute * 60_000).slice(11, 16));
const repeats = fc.oneof(
  fc.integer({ min: 1, max: 40 }).map((interval) => ({ every: 'days', interval })),
  fc
    .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    .map((weekdays) => ({ every: 'week', weekdays })),
  fc.integer({ min: 1, max: 31 }).map((day) => ({ every: 'month', day })),
);

function fallsOn(repeat, anchor, day) {
  if (day < anchor) return false;
  if (repeat.every === 'days') return daysBetween(anchor, day) % repeat.interval === 0;
  if (repeat.every === 'week') return repeat.weekdays.includes(weekdayOf(day));
  const date = Number(day.slice(8));
  return date === repeat.day || (date < repeat.day && addDays(day, 1).endsWith('-01'));
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'on a machine in %s',
  (machine) => {
    beforeAll(() => void vi.stubEnv('TZ', machine));
    afterAll(() => void vi.unstubAllEnvs());

    test('R1: day 31 falls on the last day of shorter months', () => {
      for (const rule of ['FREQ=MONTHLY', 'FREQ=MONTHLY;BYMONTHDAY=31']) {
        const found = repeatDays(
          parseRule(rule, '2027-01-31'),
          '2027-01-31',
          '2027-02-01',
          '2027-04-30',
        );
        expect(found).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
      }
    });

    test('R2: a repeat keeps its wall-clock time, and a repeated hour means its first pass', () => {
      expect(instantOf('2027-03-13', '07:30', NEW_YORK)).toBe('2027-03-13T12:30:00.000Z');
      expect(instantOf('2027-03-14', '07:30', NEW_YORK)).toBe('2027-03-14T11:30:00.000Z');
      expect(instantOf('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
    });

    test('R3: a reminder in the skipped hour fires at 03:00', () => {
      const onTheDay = reminderTime(instantOf('2027-03-14', '02:30', NEW_YORK), false, 0, NEW_YORK);
      const dayBefore = reminderTime(
        instantOf('2027-03-15', '02:30', NEW_YORK),
        false,
        1440,
        NEW_YORK,
      );
      expect([onTheDay, dayBefore]).toEqual([
        '2027-03-14T07:00:00.000Z',
        '2027-03-14T07:00:00.000Z',
      ]);
    });

    test('a repeat gives the days that a walk through the calendar gives', () => {
      const property = fc.property(repeats, days, days, (repeat, anchor, from) => {
        const calendar = Array.from({ length: 91 }, (_, count) => addDays(from, count));
        expect(parseRule(formatRule(repeat), anchor)).toEqual(repeat);
        expect(repeatDays(repeat, anchor, from, calendar.at(-1))).toEqual(
          calendar.filter((day) => fallsOn(repeat, anchor, day)),
        );
      });
      fc.assert(property, SEEDED);
    });

    test('the wall clock agrees with the platform', () => {
      const property = fc.property(zones, days, times, (timeZone, day, time) => {
        const at = `${day}T${time}:00.000Z`;
        const expected = new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        expect(`${dayOf(at, timeZone)} ${timeOf(at, timeZone)}`).toBe(expected);
      });
      fc.assert(property, SEEDED);
    });

    test('quiet hours hold a reminder until their first free minute', () => {
      const changeDays = fc.constantFrom('2027-03-14', '2027-03-28', '2027-10-02', '2027-09-05');
      const anyDay = fc.oneof(days, changeDays);
      const property = fc.property(
        zones,
        anyDay,
        times,
        times,
        times,
        (zone, day, time, start, end) => {
          const isQuiet = (ms) => {
            const clock = timeOf(toInstant(ms), zone);
            return start <= end ? clock >= start && clock < end : !(clock >= end && clock < start);
          };
          const at = `${day}T${time}:00.000Z`;
          let free = Date.parse(at);
          while (isQuiet(free)) free += 60_000;
          expect(afterQuietHours(at, { quietStart: start, quietEnd: end }, zone)).toBe(
            toInstant(free),
          );
        },
      );
      fc.assert(property, SEEDED);
    });
  },
);

test.each(['FREQ=SECONDLY', 'FREQ=DAILY;INTERVAL=0', 'FREQ=DAILY;COUNT=3', 'FREQ=WEEKLY;BYDAY=XX'])(
  '%s is not a rule that the editor makes',
  (rule) => expect(parseRule(rule, '2027-01-04')).toBeNull(),
);
