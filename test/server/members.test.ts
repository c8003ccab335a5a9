import { DAY_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { call, createFamily, signUp } from '../support/client';
import { serverForFile } from './harness';

const server = serverForFile();
const preview = (token: string) => call(server, 'POST', '/invites/preview', { token });

test('an invite is previewed, accepted under any address, and used once', async () => {
  const owner = await signUp(server, 'Maya');
  const { id: householdId } = await owner.createHousehold('<b>Home</b> & co');
  const { token, ...invite } = await owner.invite('gran@example.com', 'copilot');
  expect((await owner.sync()).changes.invites).toEqual([invite]);
  expect(server.mailbox.to('gran@example.com')[0].html).toContain(
    '&lt;b&gt;Home&lt;/b&gt; &amp; co',
  );
  expect((await preview(token)).body).toEqual({
    email: 'gran@example.com',
    role: 'copilot',
    status: 'pending',
    householdId: owner.householdId,
    householdName: '<b>Home</b> & co',
    invitedByName: 'Maya',
  });

  const [gran, other] = await Promise.all([signUp(server, 'Gran'), signUp(server)]);
  for (const person of [owner, gran, gran])
    expect(await person.ok('POST', '/invites/accept', { token })).toEqual({ householdId });
  expect((await gran.ok('GET', '/me')).households).toMatchObject([
    { id: householdId, role: 'copilot' },
  ]);
  expect((await other.call('POST', '/invites/accept', { token })).status).toBe(410);
  expect(server.logs.join()).not.toContain(token);
});

test('an invite can be replaced, declined, revoked, left to expire and sent again', async () => {
  const owner = await signUp(server);
  await owner.createHousehold();
  const sitter = await signUp(server);
  const invite = () => owner.invite(sitter.email, 'helper');
  const refusalOf = async ({ token }: { token: string }) =>
    (await sitter.call('POST', '/invites/accept', { token })).body.error?.code;

  const [replaced, declined] = [await invite(), await invite()];
  expect((await call(server, 'POST', '/invites/decline', declined)).status).toBe(204);
  const revoked = await invite();
  await owner.ok('DELETE', `/invites/${revoked.id}`);
  const expired = await invite();
  server.clock.advance(7 * DAY_MS);
  expect(await Promise.all([replaced, declined, revoked, expired].map(refusalOf))).toEqual([
    'invite_revoked',
    'invite_declined',
    'invite_revoked',
    'invite_expired',
  ]);
  const { cursor } = await owner.sync();
  await server.runJobs();
  expect((await owner.sync(cursor)).changes.invites).toMatchObject([
    { id: expired.id, status: 'expired' },
  ]);

  await owner.ok('POST', `/invites/${expired.id}/resend`);
  expect(await refusalOf(expired)).toBe('not_found');
  expect(
    await refusalOf({ token: await server.mailbox.inviteToken(sitter.email) }),
  ).toBeUndefined();
});

test('a copilot invites only helpers, and a helper nobody', async () => {
  const { householdId, copilot, helper } = await createFamily(server);
  const statusOf = async (person: typeof helper, role: string) =>
    (await person.call('POST', '/invites', { householdId, email: 'new@example.com', role })).status;
  expect([
    await statusOf(copilot, 'helper'),
    await statusOf(copilot, 'copilot'),
    await statusOf(helper, 'helper'),
  ]).toEqual([200, 403, 403]);
});

test('inviting an active member is rejected', async () => {
  const { householdId, owner, helper } = await createFamily(server);
  const reply = await owner.call('POST', '/invites', {
    householdId,
    email: helper.email,
    role: 'copilot',
  });
  expect(reply).toMatchObject({ status: 422, body: { error: { code: 'already_member' } } });
});

test('a removed member loses access at once, and starts afresh on rejoining', async () => {
  const { householdId, owner, copilot, helper } = await createFamily(server);
  const { cursor } = await helper.sync();
  const path = `/households/${householdId}/members/${helper.id}`;
  expect((await copilot.call('DELETE', path)).status).toBe(403);
  await owner.ok('DELETE', path);
  await expect(helper.sync(cursor)).rejects.toThrow('403');
  await owner.addMember(helper, 'helper');
  expect((await helper.sync(cursor)).reset).toBe(true);
});

test('ownership is handed over, and only the owner deletes the household', async () => {
  const { householdId, owner, copilot, helper } = await createFamily(server);
  await owner.insert('notes', {
    itemId: await owner.insert('items', { title: 'Bins' }),
    body: 'Green one',
  });
  await owner.ok('PATCH', `/households/${householdId}/members/${copilot.id}`, { role: 'owner' });
  expect((await owner.call('DELETE', `/households/${householdId}`)).status).toBe(403);
  await copilot.ok('DELETE', `/households/${householdId}`);
  expect((await helper.ok('GET', '/me')).households).toEqual([]);
  expect(
    await server.database.sql('select from notes where household_id = $1', [householdId]),
  ).toEqual([]);
});
