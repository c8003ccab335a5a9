// A household in memory with a night out on Friday 8 January 2027, from 20:00 to 01:00.
import { randomUUID } from 'node:crypto';
import { findJob } from '../../src/lib/views/job';
import { household } from '../core/household';

export const ZONE = 'America/New_York';

export const step = (time, text, isMedicine = false) => ({
  id: randomUUID(),
  time,
  text,
  isMedicine,
});

export function evening(fields = {}) {
  const home = household(ZONE);
  const event = (more = {}) =>
    home.maya.adds('items', {
      kind: 'event',
      title: 'Date night',
      startAt: home.at('2027-01-08', '20:00'),
      endAt: home.at('2027-01-09', '01:00'),
      ...more,
    });
  const itemId = event({ assigneeIds: [home.sam.id], ...fields });
  return {
    ...home,
    itemId,
    event,
    job: (day?) => findJob(home.rows, { itemId, day }, ZONE, home.clock.now),
    brief: (payload, id = itemId) =>
      home.maya.does('caregiverInfo', 'update', { itemId: id, ...payload }),
    member: ({ id }) => home.rows.all('memberships').find(({ userId }) => userId === id),
  };
}
