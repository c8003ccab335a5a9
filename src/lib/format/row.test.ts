import { instantOf } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { formatClock, formatDay } from './dates';
import { describeRowTiming } from './row';

const here = { zone: 'America/Los_Angeles', today: '2027-06-10' };
const start = instantOf('2027-06-09', '08:30', here.zone);
const end = instantOf('2027-06-13', '16:00', here.zone);
const endDate = formatDay('2027-06-13', 'dateWithWeekday');
const endTime = formatClock('16:00');

test.each([
  { under: '2027-06-12', allDay: true, expected: `Until ${endDate}` },
  { under: '2027-06-12', allDay: false, expected: `Until ${endDate}, ${endTime}` },
  { under: '2027-06-13', allDay: true, expected: 'Last day' },
  { under: '2027-06-13', allDay: false, expected: `Until ${endTime}` },
])('a multi-day event under $under reads $expected', ({ under, allDay, expected }) => {
  expect(describeRowTiming({ start, end, allDay }, here, under)).toBe(expected);
});
