import { expect, test } from 'vitest';
import { describeActivity } from '../../src/lib/format/activity';
import { household } from '../core/household';

test.each([
  [['dan'], ['rosa'], 'Dan handed this to Rosa'],
  [['rosa'], ['dan'], 'Dan took this over from Rosa'],
  [[], ['dan'], 'Dan took this on'],
  [['dan'], [], 'Dan is no longer doing this'],
  [['sam'], ['rosa'], 'Dan handed this from Sam to Rosa'],
])('Dan’s reassignment from %j to %j is described as "%s"', (from, to, expected) => {
  const home = household('UTC');
  const getUserIds = (names) => names.map((name) => home[name].id);
  const id = home.maya.adds('items', { title: 'Pick-up', assigneeIds: getUserIds(from) });
  home.dan.does('items', 'update', { id, assigneeIds: getUserIds(to) });
  const [activity] = home.on('activities', id);
  const members = home.rows.all('memberships');

  expect(describeActivity(activity, members, { zone: 'UTC', today: '2027-01-04' })).toBe(expected);
});
