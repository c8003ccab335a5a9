import { HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { call, createFamily, signUp } from '../support/client';
import { serverForFile } from './harness';

const server = serverForFile();
const post = (path: string, body: object) => call(server, 'POST', path, body);
const verify = (body: object) => post('/auth/verify', body);
const password = 'correct horse';

async function codeFor(email: string) {
  expect((await post('/auth/code', { email })).status).toBe(204);
  return server.mailbox.code(email);
}

test('a code signs up once, however the address is typed', async () => {
  const code = await codeFor(' Ada@Example.com ');
  const { body } = await verify({ email: 'ADA@example.com', code });
  expect(body.user).toMatchObject({
    email: 'ada@example.com',
    displayName: '',
    hasPassword: false,
    households: [],
  });
  expect((await call(server, 'GET', '/me', undefined, body.accessToken)).body).toEqual(body.user);
  expect((await verify({ email: 'ada@example.com', code })).status).toBe(401);
});

test('a code lasts five tries and ten minutes', async () => {
  const email = 'tries@example.com';
  for (const [wrongTries, wait, status] of [
    [4, 9, 200],
    [5, 0, 401],
    [0, 10, 401],
  ]) {
    const code = await codeFor(email);
    for (let n = 0; n < wrongTries; n++)
      await verify({ email, code: code === '000000' ? '000001' : '000000' });
    server.clock.advance(wait * MINUTE_MS);
    expect((await verify({ email, code })).status).toBe(status);
  }
});

test('a password signs in, and a refusal says nothing about the account', async () => {
  const { email } = await signUp(server, 'Maya', { password });
  expect((await verify({ email, password })).body.user).toMatchObject({
    displayName: 'Maya',
    hasPassword: true,
  });
  const wrong = await verify({ email, password: 'wrong horse' });
  const unknown = await verify({ email: 'nobody@example.com', password });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

test('codes and password guesses are limited for each address', async () => {
  const email = 'limited@example.com';
  const refusedOf = async (count: number, send: () => ReturnType<typeof post>) =>
    (await Promise.all(Array.from({ length: count }, send))).filter(({ status }) => status === 429);
  const [refused, ...more] = await refusedOf(11, () => post('/auth/code', { email }));
  expect([refused.body.error.code, more]).toEqual(['rate_limited', []]);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await refusedOf(16, () => verify({ email, password }))).toHaveLength(1);
});

test('refresh tokens rotate, survive a lost reply, and end at sign-out', async () => {
  const { session } = await signUp(server);
  server.clock.advance(2 * HOUR_MS);
  expect((await call(server, 'GET', '/me', undefined, session.accessToken)).status).toBe(401);
  const lost = (await post('/auth/refresh', session)).body;
  const second = (await post('/auth/refresh', session)).body;
  expect(second.refreshToken).toBe(lost.refreshToken);
  const third = (await post('/auth/refresh', second)).body;
  expect((await post('/auth/refresh', session)).status).toBe(401);
  expect((await call(server, 'GET', '/me', undefined, third.accessToken)).status).toBe(200);

  await post('/auth/sign-out', third);
  expect((await call(server, 'GET', '/me', undefined, third.accessToken)).status).toBe(401);
  expect((await post('/auth/refresh', third)).status).toBe(401);
});

test('an access token that was already verified still expires', async () => {
  const { session } = await signUp(server);
  const getStatus = async () =>
    (await call(server, 'GET', '/me', undefined, session.accessToken)).status;
  expect(await getStatus()).toBe(200);
  server.clock.advance(2 * HOUR_MS);
  expect(await getStatus()).toBe(401);
});

test('concurrent requests are each checked against their own session', async () => {
  const [active, ended] = await Promise.all([signUp(server), signUp(server)]);
  await post('/auth/sign-out', ended.session);
  const replies = await Promise.all(
    [active, ended, active, ended].map(({ session }) =>
      call(server, 'GET', '/me', undefined, session.accessToken),
    ),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 200, 401]);
});

test('a new password needs the old one or a fresh code, and signs other devices out', async () => {
  const tablet = await signUp(server, 'Maya', { password });
  const phone = await signUp(server, 'Maya', { email: tablet.email });
  await phone.ok('PUT', '/me/password', { password: 'second horse' });
  expect((await tablet.call('GET', '/me')).status).toBe(401);

  server.clock.advance(HOUR_MS);
  expect((await phone.call('PUT', '/me/password', { password: 'third horse' })).status).toBe(403);
  await phone.ok('PUT', '/me/password', {
    password: 'third horse',
    currentPassword: 'second horse',
  });
  expect((await verify({ email: phone.email, password: 'third horse' })).status).toBe(200);
});

test('a new name reaches the household, and preferences change one at a time', async () => {
  const { owner, helper } = await createFamily(server);
  const { cursor } = await owner.sync();
  await helper.ok('PATCH', '/me', { displayName: ' Rosa M ', prefs: { digestTime: '07:30' } });
  const user = await helper.ok('PATCH', '/me', { prefs: { mentionEmails: false } });
  expect(user.prefs).toMatchObject({
    digestTime: '07:30',
    mentionEmails: false,
    reminderEmails: true,
  });
  expect((await owner.sync(cursor)).changes.memberships).toMatchObject([{ displayName: 'Rosa M' }]);
});

test('a deleted account takes its private items, name and address, and leaves its notes', async () => {
  const { owner, copilot } = await createFamily(server);
  const itemId = await owner.insert('items', { title: 'Bins', assigneeIds: [copilot.id] });
  await copilot.insert('notes', { itemId, body: 'Green one' });
  const secret = await copilot.insert('items', {
    title: 'Gift',
    visibility: 'private',
    dueAt: '2150-01-01T10:00:00Z',
    reminderOffsets: [10],
  });
  expect((await owner.call('DELETE', '/me')).status).toBe(403);

  await copilot.ok('DELETE', '/me');
  expect((await copilot.call('GET', '/me')).status).toBe(401);
  const { changes } = await owner.sync();
  expect(changes).toMatchObject({ items: [{ assigneeIds: [] }], notes: [{ body: 'Green one' }] });
  expect(JSON.stringify(changes)).not.toMatch(new RegExp(`"Dan"|${copilot.email}`));
  expect(await server.database.sql('select from items where id = $1', [secret])).toEqual([]);
});
