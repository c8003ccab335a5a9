// How ops are queued, sent and refused. These need a server that misbehaves on cue.
import { LIMITS } from '@porchnote/core/limits';
import { HOUR_MS } from '@porchnote/core/time';
import { beforeEach, expect, test } from 'vitest';

import { ApiError } from '../../src/ports/backend';
import { MemoryServer } from '../standIns/memoryServer';
import {
  addItem,
  addNote,
  complete,
  deleteItem,
  editItem,
  eventually,
  expectConverged,
  found,
  gate,
  launch,
  parents,
} from './family';

let world;
beforeEach(() => {
  world = new MemoryServer();
});

test('a change shows in the same tick, with a clock until the server has it', async () => {
  const { maya, itemId } = await parents(world);
  const note = addNote(itemId, 'Bring goggles');
  const saved = maya.send(note);
  expect(maya.notes(itemId)).toEqual(['Bring goggles']);
  expect([...maya.state().pendingIds].sort()).toEqual([itemId, note.payload.id].sort());
  await saved;
  await maya.sync();
  expect(maya.state()).toMatchObject({ pendingIds: new Set(), pendingCount: 0 });
  expect(maya.opsOnDisk()).toBe(0);
});

test('changes sent together are refused together, in plain words', async () => {
  const maya = await found(world);
  const sent = maya.send(addItem({ title: 'Fine' }), addItem({ title: '  ' }));
  await expect(sent).rejects.toThrow(/^Give it a title\.$/);
  expect(maya.titles()).toEqual([]);
  expect(maya.opsOnDisk()).toBe(0);
});

test('an acknowledged op stays on screen and on disk until its pull is stored', async () => {
  const { maya, itemId } = await parents(world);
  maya.device.network.intercept.sync = () => gate().opened;
  await maya.send(addNote(itemId, 'Towel'));
  await eventually(() => expect(maya.state().pendingCount).toBe(0));
  expect(maya.notes(itemId)).toEqual(['Towel']);
  maya.device.network.setOnline(false);
  expect((await maya.restart()).notes(itemId)).toEqual(['Towel']);
});

test('a pull that began before the acknowledgement does not take the op off the screen', async () => {
  const { maya, itemId } = await parents(world);
  const [asked, answer] = [gate(), gate()];
  maya.device.network.intercept.sync = async (passOn, query) => {
    delete maya.device.network.intercept.sync;
    const stale = await passOn(query);
    asked.open();
    return answer.opened.then(() => stale);
  };
  maya.home().request('pull');
  await asked.opened;
  await maya.send(complete(itemId));
  const shown = new Set();
  maya.home().store.subscribe(() => shown.add(maya.status(itemId)));
  await eventually(() => expect(maya.state().pendingCount).toBe(0));
  answer.open();
  await maya.sync();
  expect([...shown]).toEqual(['done']);
});

test('a note on a removed item is kept for copying, and the ops behind it go through', async () => {
  const { maya, dan, itemId } = await parents(world);
  dan.device.network.setOnline(false);
  await dan.send(addNote(itemId, 'Pool is shut'), addItem({ title: 'Library' }));
  await maya.send(deleteItem(itemId));
  await maya.sync();
  await dan.reconnect();
  expect(dan.notices).toEqual(['This item was removed']);
  expect(dan.titles()).toEqual(['Library']);
  expect((await dan.restart()).unsent()).toMatchObject([
    { text: 'Pool is shut', itemId, reason: 'This item was removed' },
  ]);
});

test('ops that nobody would miss wear no clock, or go without a word', async () => {
  const { maya, dan, itemId } = await parents(world);
  const note = addNote(itemId, 'Towel');
  await maya.send(note);
  await eventually(() => expect(dan.notes(itemId)).toHaveLength(1));
  dan.device.network.setOnline(false);
  await dan.send({ table: 'notes', op: 'see', payload: { ids: [note.payload.id] } });
  expect(dan.state().pendingIds.size + dan.client.session.unsentCount()).toBe(0);
  await dan.send({ table: 'mutes', op: 'insert', payload: { itemId } });
  await maya.send(deleteItem(itemId));
  await maya.sync();
  await dan.reconnect();
  expect(dan.notices).toEqual([]);
  await expectConverged(dan);
});

test('a request that is refused as a whole costs only the op at fault', async () => {
  const { maya, dan, itemId } = await parents(world);
  maya.device.network.intercept.sendOps = async (passOn, id, ops) => {
    if (JSON.stringify(ops).includes('three')) throw new ApiError(413, 'too_large', 'Too long.');
    return passOn(id, ops);
  };
  await maya.send(...['one', 'two', 'three', 'four', 'five'].map((body) => addNote(itemId, body)));
  await maya.sync();
  await dan.sync();
  expect(dan.notes(itemId).sort()).toEqual(['five', 'four', 'one', 'two']);
  expect(maya.unsent()).toMatchObject([{ text: 'three' }]);
});

test.each([0, 401, 429, 503])('status %i keeps the op, and it is tried again', async (status) => {
  const { maya, dan, itemId } = await parents(world);
  const { network, clock } = maya.device;
  network.intercept.sendOps = () => Promise.reject(new ApiError(status, 'trouble', 'Not now.'));
  await maya.send(addNote(itemId, 'Towel'));
  await expect(maya.sync()).rejects.toMatchObject({ status });
  expect(maya.state().pendingIds.has(itemId)).toBe(true);
  delete network.intercept.sendOps;
  clock.advance(8000);
  await eventually(() => expect(dan.notes(itemId)).toEqual(['Towel']));
});

test('a device keeps its own order when its clock is set back', async () => {
  let { maya, dan, itemId } = await parents(world);
  maya.device.network.setOnline(false);
  await maya.send(editItem(itemId, { title: 'First' }));
  maya.device.clock.skew = -HOUR_MS;
  maya = await maya.restart();
  await maya.send(editItem(itemId, { title: 'Second' }));
  maya = await maya.restart();
  expect(maya.titles()).toEqual(['Second']);
  await maya.reconnect();
  await dan.sync();
  expect([dan.titles(), maya.notices]).toEqual([['Second'], []]);
});

test('a clock that was ahead for a while does not put later edits in the future', async () => {
  const { maya, itemId } = await parents(world);
  maya.device.network.setOnline(false);
  maya.device.clock.skew = 100 * HOUR_MS;
  await maya.send(addNote(itemId, 'From the future'));
  maya.device.clock.skew = 0;
  await maya.reconnect();
  maya.device.network.setOnline(false);
  const app = await maya.restart();
  await app.send(editItem(itemId, { title: 'Diving' }));
  const { updatedAt } = app.home().rows.get('items', itemId);
  expect(Date.parse(updatedAt)).toBeLessThan(Date.now() + HOUR_MS);
});

test('long ops are sent in requests that stay within the limits', async () => {
  const maya = await found(world);
  const sizes = [];
  maya.device.network.intercept.sendOps = (passOn, id, ops) => {
    sizes.push(Buffer.byteLength(JSON.stringify(ops)));
    return passOn(id, ops);
  };
  const description = '牛'.repeat(LIMITS.description);
  await maya.send(...Array.from({ length: 400 }, () => addItem({ title: 'Milk', description })));
  await maya.sync();
  expect(Math.max(...sizes)).toBeLessThan(LIMITS.bodyBytes / 4);
  expect(world.data.rows.all('items')).toHaveLength(400);
});

test('the sign-out warning counts the unsent ops of a household that has no cache', async () => {
  const { maya, itemId } = await parents(world);
  maya.device.network.setOnline(false);
  await maya.send(addNote(itemId, 'Bring goggles'));
  maya.client.stop();
  await maya.client.session.shelves.cache.within(maya.home().id).clear();

  const restarted = await launch(maya.device);

  expect(restarted.client.session.unsentCount()).toBe(1);
});
