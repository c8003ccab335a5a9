import { instantOf } from '@porchnote/core/time';
import { afterEach, expect, test, vi } from 'vitest';
import { describeRepeat, describeTiming, formatClock, formatWeekday } from './dates';

const here = { zone: 'America/Los_Angeles', today: '2027-06-10' };
const at = (day, time) => instantOf(day, time, here.zone);

afterEach(() => void vi.unstubAllEnvs());

test('an all-day item keeps the household’s date on a device far away', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const timing = { start: at('2027-06-10', '23:00'), end: null, allDay: true };
  expect([describeTiming(timing, here), describeTiming(timing, here, here.today)]).toEqual([
    'Today',
    'All day',
  ]);
});

test('an evening past midnight reads as one range, and a longer stay names both days', () => {
  const until = (time) =>
    describeTiming(
      { start: at('2027-06-10', '20:00'), end: at('2027-06-11', time), allDay: false },
      here,
    );
  expect(until('01:00')).toBe(`Today, ${formatClock('20:00')}–${formatClock('01:00')}`);
  expect(until('19:00')).toBe(
    `Today, ${formatClock('20:00')} to Tomorrow, ${formatClock('19:00')}`,
  );
});

test('repeats are said in plain words', () => {
  expect(describeRepeat({ every: 'week', weekdays: [3, 0] })).toBe(
    `Every ${formatWeekday(0)} and ${formatWeekday(3)}`,
  );
  expect(describeRepeat({ every: 'month', day: 22 })).toBe('Monthly on the 22nd');
});
