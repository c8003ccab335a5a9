// The app's real engine and HTTP adapter against the real server.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';

import { t } from '../../src/i18n';
import {
  addItem,
  addNote,
  complete,
  deleteItem,
  editItem,
  eventually,
  expectConverged,
  found,
  join,
  parents,
} from './family';
import { realWorld } from './realWorld';

const world = realWorld();

test('S1: a note that is sent twice, because the first reply was lost, exists once', async () => {
  const { maya, dan, itemId } = await parents(world);
  dan.device.network.loseNextReply('sendOps');
  await dan.send(addNote(itemId, 'Towel'));
  await dan.sync();
  await maya.sync();
  expect(dan.device.network.count('sendOps')).toBe(2);
  expect([maya.notes(itemId), dan.notes(itemId), dan.notices]).toEqual([['Towel'], ['Towel'], []]);
});

test('S2: five fast taps on Save make one item', async () => {
  const maya = await found(world);
  const save = addItem({ title: 'Dentist' });
  await Promise.all([1, 2, 3, 4, 5].map(() => maya.send(save)));
  await maya.sync();
  expect([maya.titles(), maya.notices]).toEqual([['Dentist'], []]);
  await expectConverged(maya);
});

test('S3: a tick and a note made offline survive a restart and reach the other device', async () => {
  const { maya, dan, itemId } = await parents(world);
  dan.device.network.setOnline(false);
  await dan.send(complete(itemId));
  await dan.send(addNote(itemId, 'All done'));
  const restarted = await dan.restart();
  expect([restarted.status(itemId), restarted.notes(itemId)]).toEqual(['done', ['All done']]);
  expect(restarted.client.session.unsentCount()).toBe(2);
  dan.device.network.setOnline(true);
  await eventually(() =>
    expect([maya.status(itemId), maya.notes(itemId)]).toEqual(['done', ['All done']]),
  );
});

test('S4: a stale device undoes no rename, tick or deletion', async () => {
  const { maya, dan, itemId } = await parents(world);
  const [bins, gutters] = [await maya.add({ title: 'Bins' }), await maya.add({ title: 'Gutters' })];
  await maya.sync();
  await dan.sync();
  dan.device.network.setOnline(false);
  await dan.send(editItem(itemId, { title: 'Paddling' }), complete(bins), complete(bins, 'open'));
  await dan.send(editItem(gutters, { title: 'Clear gutters' }));
  world.pass(MINUTE_MS, [maya, dan]);
  await maya.send(editItem(itemId, { title: 'Diving' }), complete(bins), deleteItem(gutters));
  await maya.sync();
  await dan.reconnect();
  expect([dan.titles(), dan.status(bins)]).toEqual([['Bins', 'Diving'], 'done']);
  expect(new Set(dan.notices)).toEqual(new Set([t.sync.superseded, 'This item was removed']));
  expect(dan.unsent().map(({ text }) => text)).toEqual(['Paddling', 'Clear gutters']);
  await expectConverged(dan);
});

test.each([
  ['all of it', '/cache/'],
  ['its items', '/items/'],
  ['its notes', '/notes/'],
])('S6: a cache with %s damaged is pulled afresh, and the outbox is sent', async (_, part) => {
  const { maya, dan, itemId } = await parents(world);
  await dan.send(addNote(itemId, 'Earlier'));
  await dan.sync();
  dan.device.network.setOnline(false);
  await dan.send(addNote(itemId, 'Queued'));
  dan.client.stop();
  const { entries } = dan.device.storage;
  for (const key of entries.keys()) if (key.includes(part)) entries.set(key, '{"cut of');
  dan.device.network.setOnline(true);
  const restarted = await dan.restart();
  await eventually(() => expect(maya.notes(itemId)).toEqual(['Earlier', 'Queued']));
  await restarted.sync();
  await expectConverged(restarted);
  expect(dan.device.storage.dump()).not.toContain('cut of');
});

test('S7: an item’s old notes arrive when it is shared, and leave when it is unshared', async () => {
  const maya = await found(world);
  const sam = await join(world, maya, 'Sam', 'helper');
  const itemId = await maya.add({ title: 'Alarm' });
  await maya.send(...Array.from({ length: 10 }, (_, n) => addNote(itemId, `Secret ${n}`)));
  await maya.sync();
  await sam.sync();
  expect(sam.titles()).toEqual([]);
  await maya.send(editItem(itemId, { sharedWithIds: [sam.userId] }));
  await eventually(() => expect(sam.notes(itemId)).toHaveLength(10));
  await maya.send(editItem(itemId, { sharedWithIds: [] }));
  await eventually(() => expect([sam.titles(), sam.notes(itemId)]).toEqual([[], []]));
  await sam.sync();
  expect(sam.device.storage.dump()).not.toMatch(new RegExp(`Secret|${itemId}`));
});

test('S8: an op on another household’s row gets 404 and changes nothing', async () => {
  const { maya, itemId } = await parents(world);
  const stranger = await found(world, 'Eve');
  const rename = editItem(itemId, { title: 'Mine now' });
  await expect(stranger.send(rename)).rejects.toThrow('This item was removed');
  const op = { ...rename, localId: randomUUID(), createdAt: new Date().toISOString() };
  const { backend } = stranger.client.session;
  expect(await backend.sendOps(stranger.home().id, [op])).toMatchObject([{ status: 404 }]);
  await stranger.send(addItem({ id: itemId, title: 'Mine now' }));
  await stranger.sync();
  await maya.sync();
  expect([maya.titles(), stranger.titles()]).toEqual([['Swimming'], []]);
});

test('N3: a note is counted in code points, and one that is too long holds nothing up', async () => {
  const { maya, dan, itemId } = await parents(world);
  const longest = `${'a'.repeat(999)}🙂`;
  await maya.send(addNote(itemId, longest));
  await expect(maya.send(addNote(itemId, `a${longest}`))).rejects.toThrow(
    /^Use at most 1,000 characters\.$/,
  );
  await maya.send(addNote(itemId, 'next'));
  await eventually(() => expect(dan.notes(itemId).sort()).toEqual([longest, 'next']));
});

test('a failed write to storage changes nothing, says so, and can be retried', async () => {
  const { maya, dan, itemId } = await parents(world);
  const note = addNote(itemId, 'Towel');
  dan.device.storage.rejects = (key) => key.includes('/outbox/');
  await expect(dan.send(note)).rejects.toThrow(t.sync.errors.storage);
  await dan.sync();
  expect([dan.notes(itemId), dan.device.network.count('sendOps')]).toEqual([[], 0]);
  dan.device.storage.rejects = () => false;
  await dan.send(note);
  await eventually(() => expect(maya.notes(itemId)).toEqual(['Towel']));
});

test('Undo brings back an item that has already left the device, with its notes', async () => {
  const { maya, itemId } = await parents(world);
  await maya.send(addNote(itemId, 'Towel'), deleteItem(itemId));
  await maya.sync();
  expect(maya.home().rows.get('items', itemId)).toBeUndefined();
  await maya.send({ table: 'items', op: 'restore', payload: { id: itemId } });
  await maya.sync();
  expect([maya.titles(), maya.notes(itemId)]).toEqual([['Swimming'], ['Towel']]);
});

test('a deleted note takes its reactions off the other device', async () => {
  const { maya, dan, itemId } = await parents(world);
  const note = addNote(itemId, 'Towel');
  const { id } = note.payload;
  await maya.send(note, { table: 'reactions', op: 'insert', payload: { noteId: id, emoji: '👍' } });
  await eventually(() => expect(dan.home().rows.all('reactions')).toHaveLength(1));
  await maya.send({ table: 'notes', op: 'delete', payload: { id } });
  await eventually(() => expect(dan.home().rows.all('reactions')).toEqual([]));
  await expectConverged(dan);
});

test('an edit queued on a clock an hour fast, before that was known, loses to a later one', async () => {
  const { maya, dan, itemId } = await parents(world);
  dan.device.network.setOnline(false);
  dan.device.clock.skew += HOUR_MS;
  const fast = await dan.restart();
  await fast.send(editItem(itemId, { title: 'Earlier' }));
  world.pass(MINUTE_MS, [maya, fast]);
  await maya.send(editItem(itemId, { title: 'Later' }));
  await maya.sync();
  await fast.reconnect();
  expect([fast.titles(), fast.notices]).toEqual([['Later'], [t.sync.superseded]]);
});

test('a device that was offline for 45 days, with 500 queued ops, catches up', async () => {
  const { maya, dan, itemId } = await parents(world);
  const doomed = await maya.add({ title: 'Purged long ago' });
  await maya.sync();
  await dan.sync();
  dan.device.network.setOnline(false);
  await maya.send(deleteItem(doomed));
  await maya.sync();
  const bodies = Array.from({ length: 300 }, (_, n) => `Note ${n}`);
  for (const body of bodies) await dan.send(addNote(itemId, body));
  for (let n = 0; n < 100; n++) await dan.send(complete(await dan.add({ title: `Job ${n}` })));

  world.pass(45 * DAY_MS, [maya, dan]);
  await world.purge();
  const restarted = await dan.restart();
  expect(restarted.state().pendingCount).toBe(500);
  await restarted.reconnect();
  await maya.sync();
  expect(maya.notes(itemId)).toEqual(bodies);
  expect(restarted.titles()).toHaveLength(101);
  expect([restarted.notices, restarted.opsOnDisk()]).toEqual([[], 0]);
  await expectConverged(restarted);
});
