import { expect, test } from 'vitest';

import { listedInvites } from './invites';

const on = (date) => `2027-01-${date}T12:00:00.000Z`;

test('each address is listed by its last invitation, and one that ran out shows as expired', () => {
  const invites = [
    ['joined', 'declined', 11],
    ['joined', 'accepted', 18],
    ['again', 'pending', 20],
    ['again', 'expired', 10],
    ['lapsed', 'pending', 14],
    ['no', 'declined', 17],
    ['withdrawn', 'revoked', 19],
  ].map(([email, status, date]) => ({ email, status, expiresAt: on(date) }));
  expect(listedInvites(invites, on(15)).map(({ email, status }) => [email, status])).toEqual([
    ['again', 'pending'],
    ['no', 'declined'],
    ['lapsed', 'expired'],
  ]);
});
