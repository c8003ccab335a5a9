// Tokens, signing out, lost access and second tabs, against the real server.
import { expect, test } from 'vitest';

import { t } from '../../src/i18n';
import { addNote, deleteItem, eventually, expectConverged, found, launch, parents } from './family';
import { realWorld } from './realWorld';

const world = realWorld();

const tokensOn = (device) => JSON.parse(device.secret.value);

/** Closes the app, and leaves it an access token that the server will turn down. */
function spoilAccessToken({ client, device }) {
  client.stop();
  device.secret.value = JSON.stringify({ ...tokensOn(device), accessToken: 'expired' });
}

test('S5: three requests that get 401 at once share one refresh', async () => {
  const maya = await found(world);
  spoilAccessToken(maya);
  const { client, device } = await launch(maya.device);
  const { backend } = client.session;
  const users = await Promise.all([backend.me(), backend.me(), backend.me()]);
  expect(users.map(({ id }) => id)).toEqual([maya.userId, maya.userId, maya.userId]);
  await client.session.syncNow();
  expect(device.network.count('refresh')).toBe(1);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  const maya = await found(world);
  spoilAccessToken(maya);
  maya.device.network.loseNextReply('refresh');
  const app = await launch(maya.device);
  await expect(app.client.session.backend.me()).rejects.toMatchObject({ status: 0 });
  expect(await app.client.session.backend.me()).toMatchObject({ id: maya.userId });
});

test('a refused refresh clears the cache, and keeps the outbox and drafts for next time', async () => {
  const { maya, dan, itemId } = await parents(world);
  const { device } = dan;
  const { email } = dan.client.session.user;
  device.network.setOnline(false);
  await dan.send(addNote(itemId, 'Queued'));
  await dan.client.session.drafts.set(itemId, 'Half a thought');
  await maya.client.ports.accounts.signOut(tokensOn(device).refreshToken);
  device.network.setOnline(true);
  await eventually(() => expect(device.storage.dump()).not.toContain('/cache/'));
  expect(dan.client.store.getState()).toMatchObject({ session: null, expiredEmail: email });

  await dan.client.ports.accounts.requestCode(email);
  const session = await dan.client.signIn({ email, code: await world.code(email) });
  expect(session.drafts.get(itemId)).toBe('Half a thought');
  await eventually(() => expect(maya.notes(itemId)).toEqual(['Queued']));
});

test('signing out offline wipes the device, and ends the session once the server is back', async () => {
  const { maya, dan, itemId } = await parents(world);
  const events = [];
  const photos = () => ({
    unsentCount: () => 2,
    stop: () => events.push('stop'),
    wipe: async (ending) => events.push(ending),
  });
  dan.client.stop();
  const { client, device, send } = await launch(dan.device, [photos]);
  const { backend, drafts } = client.session;
  device.network.setOnline(false);
  await send(addNote(itemId, 'Queued'));
  await drafts.set(itemId, 'Half a thought');
  expect(client.session.unsentCount()).toBe(3);

  await client.signOut();
  await drafts.set(itemId, 'A last keystroke');
  expect([[...device.storage.entries.keys()], device.secret.value, events]).toEqual([
    [expect.stringMatching(/^porchnote\/revocations\//)],
    null,
    ['stop', 'signedOut'],
  ]);
  device.network.setOnline(true);
  device.clock.advance(1000);
  await eventually(() => expect(backend.me()).rejects.toMatchObject({ status: 401 }));
  expect(maya.notes(itemId)).toEqual([]);
});

test('an offline sign-out ends the session after a restart', async () => {
  const { client, device } = await found(world);
  const { backend } = client.session;
  device.network.setOnline(false);
  await client.signOut();
  client.stop();

  device.network.setOnline(true);
  await launch(device);

  await eventually(() => expect(device.storage.dump()).toBe(''));
  await expect(backend.me()).rejects.toMatchObject({ status: 401 });
});

test('the token stored by an offline sign-out cannot refresh the session', async () => {
  const { client, device } = await found(world);
  device.network.setOnline(false);
  await client.signOut();
  client.stop();
  const [storedKey] = device.storage.entries.keys();

  const refresh = world.ports(device.clock).accounts.refresh(storedKey.split('/').at(-1));

  await expect(refresh).rejects.toMatchObject({ status: 401 });
});

test('a removed member’s device clears that household and keeps their others', async () => {
  const { maya, dan, itemId } = await parents(world);
  const { session } = dan.client;
  const cabin = await session.createHousehold({ name: 'Cabin', timeZone: 'UTC' });
  await dan.sync();
  await dan.add({ title: 'Firewood' });
  session.switchHousehold(maya.home().id);
  await dan.sync();
  dan.device.network.setOnline(false);
  await dan.send(addNote(itemId, 'Too late'));
  await maya.client.session.backend.removeMember(maya.home().id, dan.userId);
  await dan.reconnect();
  expect([dan.home().id, dan.titles()]).toEqual([cabin, ['Firewood']]);
  expect(dan.notices).toContain(t.sync.lostHousehold('Home'));
  expect(dan.unsent()).toMatchObject([{ text: 'Too late' }]);
  expect(dan.device.storage.dump()).not.toMatch(/Swimming|Maya|localId/);
});

test('two tabs keep each other’s unsent work and drafts', async () => {
  const { maya, dan: first, itemId } = await parents(world);
  first.device.network.setOnline(false);
  const second = await launch(first.device);
  await Promise.all([
    first.send(addNote(itemId, 'A')),
    second.send(addNote(itemId, 'B')),
    first.client.session.drafts.set('one', 'Boots'),
    second.client.session.drafts.set('two', 'Hat'),
  ]);
  for (const tab of [first, second]) {
    await eventually(() => expect(tab.notes(itemId).sort()).toEqual(['A', 'B']));
    expect(tab.client.session.drafts.store.getState()).toEqual({ one: 'Boots', two: 'Hat' });
  }
  await Promise.all([first.reconnect(), second.sync()]);
  await maya.sync();
  expect([maya.notes(itemId).sort(), first.opsOnDisk()]).toEqual([['A', 'B'], 0]);
  await expectConverged(second);
});

test('two tabs take turns at the refresh token, and sign out together', async () => {
  const maya = await found(world);
  const { device } = maya;
  spoilAccessToken(maya);
  const spent = [];
  device.network.intercept.refresh = (passOn, token) => {
    spent.push(token);
    return passOn(token);
  };
  const [first, second] = await Promise.all([launch(device), launch(device)]);
  await Promise.all([first.sync(), second.sync()]);
  expect([spent.length, new Set(spent).size]).toEqual([2, 2]);
  await first.client.signOut();
  await eventually(() =>
    expect([second.client.session, device.storage.dump()]).toEqual([null, '']),
  );
});

test('an item that only another tab stored is removed from disk', async () => {
  const { maya, dan } = await parents(world);
  dan.device.network.blockSockets();
  const otherTab = await launch(dan.device);
  await otherTab.sync();
  const itemId = await maya.add({ title: 'Short-lived' });
  await maya.sync();
  await otherTab.sync();
  otherTab.client.stop();

  await maya.send(deleteItem(itemId));
  await maya.sync();
  await dan.sync();

  expect(dan.device.storage.dump()).not.toContain('Short-lived');
});
