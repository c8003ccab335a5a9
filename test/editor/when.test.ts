import { daySpan, daysOfPart, timingOf } from '@porchnote/core/schedule';
import { expect, test } from 'vitest';
import { NO_DATE, scheduleOf, withDay, withTime } from '../../src/lib/editor/when';
import { editor, problemsOf, ZONE } from './editor';

const friday = { ...NO_DATE, day: '2027-01-08' };
const nightOut = { ...friday, time: '20:00', endTime: '01:00' };

test('a date with no time is all day from the household’s midnight', () => {
  expect(editor().create({ title: 'Bins', when: friday })).toMatchObject({
    dueAt: '2027-01-08T05:00:00.000Z',
    allDay: true,
    startAt: null,
  });
});

test('B3: an end before the start is on the next day', () => {
  const item = editor().create({ kind: 'event', title: 'Night out', when: nightOut });
  expect([item.startAt, item.endAt]).toEqual([
    '2027-01-09T01:00:00.000Z',
    '2027-01-09T06:00:00.000Z',
  ]);
  expect(daySpan(timingOf(item, null, ZONE), ZONE)).toEqual(['2027-01-08', '2027-01-09']);
});

test('R1: monthly from 31 January keeps to month ends, also when edited in February', () => {
  const { create, open } = editor();
  const item = create({ title: 'Rent', when: { day: '2027-01-31', repeat: 'monthly' } });
  const monthEnds = ['2027-02-28', '2027-03-31', '2027-04-30'];
  expect(daysOfPart(item, ZONE, '2027-02-01', '2027-04-30')).toEqual(monthEnds);

  const saved = open(item.id, '2027-02-28').save({ when: { time: '09:00' } }, 'future');
  expect(daysOfPart(saved.item, ZONE, '2027-02-01', '2027-04-30')).toEqual(monthEnds);
});

test.each([
  NO_DATE,
  nightOut,
  { ...friday, endDay: '2027-01-10' },
  { ...nightOut, endDay: '2027-01-11' },
  { ...nightOut, day: '2027-03-13', endTime: '04:00' },
  { ...nightOut, repeat: 'daily' },
  { ...friday, repeat: 'weekly' },
  { ...friday, repeat: 'weekly', weekdays: [0, 4] },
  { ...friday, repeat: 'monthly' },
  { ...friday, repeat: 'interval', interval: '14' },
])('a saved schedule opens as it was entered: %j', (when) => {
  const { create, open } = editor();
  const opened = open(create({ kind: 'event', title: 'Any', when }).id);
  expect(opened.form.when).toEqual(when);
  expect(opened.save({}).changes).toEqual([]);
});

test('moving the start keeps the length', () => {
  expect(withTime(nightOut, '18:30', '')).toMatchObject({ endTime: '23:30', endDay: '' });
  const weekend = { ...friday, time: '18:00', endDay: '2027-01-10', endTime: '22:00' };
  expect(withDay(weekend, '2027-01-30')).toMatchObject({ endDay: '2027-02-01', endTime: '22:00' });
  expect(withTime(weekend, '21:00', '')).toMatchObject({ endDay: '2027-01-11', endTime: '01:00' });
});

test('a time alone means today, and a plain weekly repeat follows the date', () => {
  expect(withTime(NO_DATE, '17:00', '2027-01-04').day).toBe('2027-01-04');
  const saturday = withDay({ ...friday, repeat: 'weekly' }, '2027-01-09');
  expect(scheduleOf('chore', saturday, ZONE).recurrence).toBe('FREQ=WEEKLY;BYDAY=SA');
});

test.each([' 15 ', '15th', '１５', '015'])(
  'the day of the month may be typed as "%s"',
  (monthDay) => {
    const { recurrence } = scheduleOf('task', { ...friday, repeat: 'monthly', monthDay }, ZONE);
    expect(recurrence).toBe('FREQ=MONTHLY;BYMONTHDAY=15');
  },
);

test.each([
  [{ day: '9999-12-31' }, 'day', /year from 1900/],
  [{ endDay: '2027-01-07' }, 'endDay', /before the start/],
  [{ endDay: '2029-01-07' }, 'endDay', /up to 366 days/],
  [{ time: '10:00', endDay: '2027-01-09' }, 'endTime', /time that it ends/],
  [{ repeat: 'weekly', weekdays: [] }, 'weekdays', /at least one day/],
  [{ repeat: 'monthly', monthDay: '32' }, 'monthDay', /1 to 31/],
  [{ repeat: 'interval', interval: '1.5' }, 'interval', /1 to 365/],
  [{ repeat: 'interval', interval: '0' }, 'interval', /1 to 365/],
])('%j is refused beside its field', (when, field, message) => {
  expect(problemsOf({ kind: 'event', when: { ...friday, ...when } })).toEqual({
    [`when.${field}`]: expect.stringMatching(message),
  });
});
