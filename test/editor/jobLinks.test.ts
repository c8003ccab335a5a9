import { expect, test } from 'vitest';
import { findJob, jobsOf, linkTo } from '../../src/lib/views/job';
import { household } from '../core/household';

const ZONE = 'America/New_York';

test('the row of a completed one-off opens that occurrence after the item starts repeating', () => {
  const { maya, rows, occurrences, at, clock } = household(ZONE);
  const itemId = maya.adds('items', { title: 'Bins out', dueAt: at('2027-01-02', '19:00') });
  const completedId = occurrences(itemId)[0].id;
  maya.does('occurrences', 'update', { id: completedId, status: 'done' });
  maya.does('items', 'update', { id: itemId, recurrence: 'FREQ=DAILY' });

  const link = linkTo(jobsOf(rows, rows.get('items', itemId))[0]);

  expect(findJob(rows, link, ZONE, clock.now).occurrence.id).toBe(completedId);
});
