// Signing in and losing access, with two servers on one database.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Secrets } from '../../backend/src/adapters/secrets';
import { serverForFile } from '../server/harness';
import { call, createFamily, openSocket, Person, signUp } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { AUTH_SECRET } from '../support/surroundings';
import { furnishEvent } from './village';

const server = serverForFile();
let proxied: TestServer;
beforeAll(async () => {
  proxied = await startTestServer({ beside: server, settings: { trustedProxyHops: 1 } });
});
afterAll(() => proxied.stop());

const secrets = () => new Secrets(AUTH_SECRET, server.clock);

test.each([
  ['signs out', (helper) => call(server, 'POST', '/auth/sign-out', helper.session)],
  ['deletes their account', (helper) => helper.ok('DELETE', '/me')],
  [
    'sets a password elsewhere',
    ({ email }) => signUp(server, 'Rosa', { email, password: 'a new password' }),
  ],
])('a device whose person %s is shut out at once, on every server', async (_, end) => {
  const { owner, helper } = await createFamily(server);
  const { photoId } = await furnishEvent(owner, 'Night out', { visibility: 'household' });
  const device = new Person(proxied, helper.session);
  const socket = await device.listen();
  await device.ok('GET', `/attachments/${photoId}`);

  await end(helper);
  for (const path of ['/me', '/sync', `/attachments/${photoId}`]) {
    expect((await device.call('GET', path)).status).toBe(401);
  }
  expect(await socket.closed).toBe(4401);
  expect(await (await openSocket(proxied, device.session.accessToken)).closed).toBe(4401);
});

test('a removed member’s open socket hears of the removal, and then nothing of the household', async () => {
  const { householdId, owner, helper } = await createFamily(server);
  const { itemId, photoId } = await furnishEvent(owner, 'Night out', { assigneeIds: [helper.id] });
  const listenElsewhere = ({ session }: Person) => new Person(proxied, session).listen();
  const [theirs, owners] = [await listenElsewhere(helper), await listenElsewhere(owner)];

  await owner.ok('DELETE', `/households/${householdId}/members/${helper.id}`);
  expect((await helper.call('GET', `/attachments/${photoId}`)).status).toBe(404);
  await theirs.heard({ type: 'account.changed' });
  theirs.messages.length = 0;
  await owner.insert('notes', { itemId, body: 'New gate code' });
  await owners.heard({
    id: await owner.insert('items', { title: 'Locks', visibility: 'household' }),
  });
  theirs.close();
  await theirs.closed;
  expect(theirs.messages).toEqual([]);
});

test('a token that names someone else’s account with one’s own session is refused', async () => {
  const [victim, forger] = await Promise.all([signUp(server), signUp(server)]);
  const { sessionId } = (await secrets().readAccess(forger.session.accessToken))!;
  const forged = await secrets().signAccess({ userId: victim.id, sessionId }, '2199-01-01');
  expect((await call(server, 'GET', '/me', undefined, forged)).status).toBe(401);
  expect(await (await openSocket(server, forged)).closed).toBe(4401);

  const refreshToken = forger.session.refreshToken.replace('.0.', '.9.');
  expect((await call(server, 'POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('sign-in answers the same for an address with a password, without one, and with no account', async () => {
  const people = await Promise.all([
    signUp(server, 'Maya', { password: 'the right one' }),
    signUp(server),
  ]);
  const emails = [...people.map(({ email }) => email), 'nobody@example.com'];
  const [first, ...others] = await Promise.all(
    emails.map(async (email) => {
      const replies = [
        await call(server, 'POST', '/auth/verify', { email, code: '000000' }),
        await call(server, 'POST', '/auth/code', { email }),
      ];
      // Each server sees only half of the guesses.
      for (let guess = 0; guess < 16; guess++) {
        replies.push(
          await call(guess % 2 ? server : proxied, 'POST', '/auth/verify', {
            email,
            password: 'wrong',
          }),
        );
      }
      return replies.map(({ status, body, headers }) => ({
        status,
        body,
        headers: [...headers.keys()],
      }));
    }),
  );
  expect(first.map(({ status }) => status)).toEqual([401, 204, ...Array(15).fill(401), 429]);
  expect(others).toEqual([first, first]);
});

test('the limits on codes and invitations count across servers', async () => {
  const owner = await signUp(server);
  const { id: householdId } = await owner.createHousehold();
  const body = { householdId, email: 'pestered@example.com', role: 'helper' };
  for (const path of ['/auth/code', '/invites']) {
    const replies = [];
    for (let count = 0; count < 11; count++) {
      replies.push(
        await call(count % 2 ? server : proxied, 'POST', path, body, owner.session.accessToken),
      );
    }
    expect(replies.findIndex(({ status }) => status === 429)).toBe(10);
    expect(Number(replies[10].headers.get('Retry-After'))).toBeGreaterThan(0);
  }
});

test('a network’s limit follows the address that a trusted proxy saw, and no other', async () => {
  await server.database.sql('insert into rate_limits values ($1, 5000, $2)', [
    `rlflx:${secrets().hash('codesFromIp', '203.0.113.7')}`,
    Date.now() + 600_000,
  ]);
  const askForCode = async ({ url }: TestServer, forwardedFor: string) => {
    const body = JSON.stringify({ email: 'roaming@example.com' });
    const headers = { 'X-Forwarded-For': forwardedFor };
    return (await fetch(`${url}/auth/code`, { method: 'POST', headers, body })).status;
  };
  expect(await askForCode(proxied, '203.0.113.7')).toBe(429);
  expect(await askForCode(proxied, '198.51.100.1, 203.0.113.7')).toBe(429);
  expect(await askForCode(proxied, '203.0.113.7, 198.51.100.1')).toBe(204);
  expect(await askForCode(server, '203.0.113.7')).toBe(204);
});
