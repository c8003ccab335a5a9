// New York's clocks skip from 02:00 to 03:00 on GAP_DAY.
import { expect, test } from 'vitest';
import { editor, problemsOf } from './editor';

const GAP_DAY = '2027-03-14';

test('a split on the day of the gap keeps a start time inside the gap', () => {
  const { create, open, at } = editor();
  const when = { day: '2027-03-01', time: '02:30', repeat: 'daily' };
  const series = create({ title: 'Feed', when });
  open(series.id, GAP_DAY).save({ title: 'Night feed' }, 'future');
  const { job } = open(series.id, '2027-03-15').edit({});
  expect(job.occurrence.occursAt).toBe(at('2027-03-15', '02:30'));
});

test('a split on the evening before the gap keeps an end time inside the gap', () => {
  const { create, open } = editor();
  const when = { day: '2027-03-06', time: '20:00', endTime: '02:30', repeat: 'weekly' };
  const series = create({ kind: 'event', title: 'Shift', when });
  open(series.id, '2027-03-13').save({ title: 'Late shift' }, 'future');
  expect(open(series.id, '2027-03-20').form.when.endTime).toBe('02:30');
});

test.each([
  ['when.time', { day: GAP_DAY, time: '02:30' }],
  ['when.endTime', { day: '2027-03-13', time: '20:00', endTime: '02:30' }],
])('a repeat cannot start with %s inside the gap', (path, times) => {
  const problems = problemsOf({ kind: 'event', when: { ...times, repeat: 'daily' } });
  expect(Object.keys(problems)).toEqual([path]);
});

test('a one-off inside the gap is accepted', () => {
  expect(problemsOf({ when: { day: GAP_DAY, time: '02:30' } })).toEqual({});
});
