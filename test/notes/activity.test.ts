import { expect, test } from 'vitest';
import { describeActivity, describeCompletionTime } from '../../src/lib/format/activity';
import { formatClock, formatDay } from '../../src/lib/format/dates';

const here = { zone: 'America/New_York', today: '2027-01-05' };
const members = [{ userId: 'dan', displayName: 'Dan' }];
/** 21:00 on 4 January in `here.zone`. */
const completedAt = '2027-01-05T02:00:00.000Z';
const completion = { actorId: 'dan', kind: 'completed', createdAt: completedAt };

test('a completion line omits the occurrence’s day when it was written on that day', () => {
  const line = describeActivity({ ...completion, day: '2027-01-04' }, members, here);
  expect(line).toBe('Dan completed this');
});

test('a late completion line names the occurrence’s day', () => {
  const line = describeActivity({ ...completion, day: '2027-01-03' }, members, here);
  expect(line).toContain(formatDay('2027-01-03', 'dateWithWeekday'));
});

test('a completion time on the occurrence’s day has no date', () => {
  expect(describeCompletionTime({ day: '2027-01-04', completedAt }, here)).toBe(
    formatClock('21:00'),
  );
});

test('a late completion time has a date', () => {
  expect(describeCompletionTime({ day: '2027-01-03', completedAt }, here)).toContain('Yesterday');
});
