// Pulling, and what reaches the disk. These need small pages and a disk that stalls on cue.
import { beforeEach, expect, test } from 'vitest';

import { t } from '../../src/i18n';
import { MemoryServer } from '../standIns/memoryServer';
import {
  addItem,
  addNote,
  editItem,
  eventually,
  expectConverged,
  gate,
  launch,
  parents,
} from './family';

let world;
beforeEach(() => {
  world = new MemoryServer();
});

const manyItems = (length) =>
  Array.from({ length }, (_, n) => addItem({ title: `Item ${n}`, visibility: 'household' }));

test('one change rewrites one small shard, together with the cursor', async () => {
  const { maya, dan, itemId } = await parents(world);
  await maya.send(...Array.from({ length: 1000 }, (_, n) => addNote(itemId, `Note ${n}`)));
  await maya.sync();
  await dan.sync();
  const { writes } = dan.device.storage;
  writes.length = 0;
  await maya.send(addNote(itemId, 'One more'));
  await maya.sync();
  await dan.sync();
  const withRows = writes.filter((entries) => entries.some(([, text]) => text?.startsWith('[')));
  expect(withRows).toHaveLength(1);
  const [[, shard], [manifestKey], ...rest] = withRows[0];
  expect(JSON.parse(shard).length).toBeLessThan(150);
  expect([manifestKey, rest]).toEqual([expect.stringMatching(/manifest$/), []]);

  const before = dan.everyRow();
  dan.device.network.setOnline(false);
  expect((await dan.restart()).everyRow()).toEqual(before);
});

test('Today can be drawn, with unsent changes on it, before the notes are read', async () => {
  const { maya, itemId } = await parents(world);
  const old = addNote(itemId, 'Old');
  await maya.send(old);
  await maya.sync();
  const { storage, network } = maya.device;
  network.setOnline(false);
  await maya.send(editItem(itemId, { title: 'Diving' }), {
    table: 'notes',
    op: 'update',
    payload: { id: old.payload.id, body: 'Edited' },
  });
  maya.client.stop();

  const notesRead = gate();
  const read = storage.read.bind(storage);
  storage.read = async (keys) => {
    if (keys.some((key) => key.includes('/notes/'))) await notesRead.opened;
    return read(keys);
  };
  const app = await launch(maya.device);
  await eventually(() => expect(app.state()).toMatchObject({ ready: true, lateLoaded: false }));
  await app.send(addNote(itemId, 'New'));
  expect([app.titles(), app.notes(itemId)]).toEqual([['Diving'], ['New']]);
  notesRead.open();
  await app.home().loaded;
  expect([app.state().lateLoaded, app.notes(itemId)]).toEqual([true, ['Edited', 'New']]);
});

test('a long pull shows each page, and resumes after a break', async () => {
  const { maya, dan } = await parents(world);
  const { network } = dan.device;
  network.blockSockets();
  await maya.send(...manyItems(30));
  await maya.sync();
  world.data.pageSize = 10;
  network.intercept.sync = (passOn, query) => {
    network.loseNextReply('sync');
    return passOn(query);
  };
  await expect(dan.sync()).rejects.toMatchObject({ status: 0 });
  expect(dan.titles()).toHaveLength(11);
  expect(dan.device.storage.dump()).not.toContain('Item 0');

  await maya.add({ title: 'Meanwhile' });
  await maya.sync();
  const queries = [];
  network.intercept.sync = (passOn, query) => passOn(queries[queries.push(query) - 1]);
  await dan.sync();
  expect(queries[0].page).toBeDefined();
  await expectConverged(dan);
});

test('a reset never blanks what stays, and is not reported as news', async () => {
  const { maya, dan } = await parents(world);
  await maya.send(...manyItems(20));
  await maya.sync();
  await dan.sync();
  world.data.pageSize = 7;
  const [counts, freshness] = [new Set(), new Set()];
  dan.home().store.subscribe(() => counts.add(dan.titles().length));
  dan.client.session.pulled.listen(({ fresh }) => freshness.add(fresh));
  await maya.client.session.backend.changeRole(maya.home().id, dan.userId, 'helper');
  await dan.sync();
  expect([[...counts], [...freshness]]).toEqual([[21, 20], [true]]);
  expect(dan.device.storage.dump()).not.toContain('Swimming');
});

test('listeners hear each pulled row as it was before and after', async () => {
  const { maya, dan, itemId } = await parents(world);
  const heard = [];
  dan.client.session.pulled.listen((pulled) => heard.push(pulled));
  await maya.send(editItem(itemId, { title: 'Diving' }));
  const change = { table: 'items', before: { title: 'Swimming' }, after: { title: 'Diving' } };
  await eventually(() => expect(heard).toMatchObject([{ fresh: false, changes: [change] }]));
});

test('without a socket, news comes every 15 seconds and on returning to the app', async () => {
  const { maya, dan, itemId } = await parents(world);
  const { network, clock } = dan.device;
  network.blockSockets();
  await maya.send(addNote(itemId, 'Polled'));
  await maya.sync();
  clock.advance(14_999);
  await maya.sync();
  expect(dan.notes(itemId)).toEqual([]);
  clock.advance(1);
  await eventually(() => expect(dan.notes(itemId)).toEqual(['Polled']));

  await maya.send(addNote(itemId, 'Returned'));
  await maya.sync();
  network.returnToForeground();
  await eventually(() => expect(dan.notes(itemId)).toContain('Returned'));
});

test('a server that refuses connections is detected before the first poll', async () => {
  const { dan } = await parents(world);
  const { network, clock } = dan.device;
  network.refuseConnections();
  clock.advance(1000);
  await eventually(() => expect(dan.client.session.reachability.store.getState()).toBe('offline'));
});

test('when the cache cannot be written, sent ops stay on disk and the person is told once', async () => {
  const { maya, itemId } = await parents(world);
  maya.device.storage.rejects = (key) => key.includes('/cache/');
  await maya.send(addNote(itemId, 'Towel'));
  await expect(maya.sync()).rejects.toThrow(t.sync.errors.storage);
  await expect(maya.sync()).rejects.toThrow(t.sync.errors.storage);
  expect([maya.notices, maya.opsOnDisk()]).toEqual([[t.sync.errors.cache], 1]);

  maya.device.storage.rejects = () => false;
  await maya.sync();
  maya.device.network.setOnline(false);
  const app = await maya.restart();
  expect([app.notes(itemId), app.opsOnDisk()]).toEqual([['Towel'], 0]);
});

test('a tab that lags behind does not write its older rows over the other tab’s', async () => {
  const { maya, dan, itemId } = await parents(world);
  const { network } = dan.device;
  network.blockSockets();
  const slowTab = await launch(dan.device);
  await slowTab.sync();
  const rename = (title) => maya.send(editItem(itemId, { title })).then(maya.sync);

  await rename('Older');
  const [asked, answer] = [gate(), gate()];
  network.intercept.sync = async (passOn, query) => {
    delete network.intercept.sync;
    const page = await passOn(query);
    asked.open();
    return answer.opened.then(() => page);
  };
  const slowSync = slowTab.sync();
  await asked.opened;
  await rename('Newer');
  await dan.sync();
  answer.open();
  await slowSync;
  expect(slowTab.titles()).toEqual(['Older']);
  slowTab.client.stop();

  await maya.send(addNote(itemId, 'Moves the cursor on'));
  await maya.sync();
  await dan.sync();
  const app = await dan.restart();
  await app.sync();
  await expectConverged(app);
});

/** Restarts `app` offline. Reads of the notes table block until `finishLoading` is called. */
async function restartWithNotesBlocked(app) {
  const { storage, network } = app.device;
  network.setOnline(false);
  app.client.stop();
  const notesRead = gate();
  const read = storage.read.bind(storage);
  storage.read = async (keys) => {
    if (keys.some((key) => key.includes('/notes/'))) await notesRead.opened;
    return read(keys);
  };
  const restarted = await launch(app.device);
  const finishLoading = () => {
    notesRead.open();
    return restarted.home().loaded;
  };
  return { restarted, finishLoading };
}

/** Dan's cache holds one note of his own and one unread note from Maya. */
async function createUnreadNote() {
  const { maya, dan, itemId } = await parents(world);
  await dan.send(addNote(itemId, 'Own'));
  await dan.sync();
  const insertion = addNote(itemId, 'Not yet read');
  await maya.send(insertion);
  await maya.sync();
  await dan.sync();
  return { maya, dan, itemId, noteId: insertion.payload.id };
}

test('unread notes are loaded before the notes table', async () => {
  const { dan, itemId } = await createUnreadNote();
  const { restarted } = await restartWithNotesBlocked(dan);
  expect(restarted.state()).toMatchObject({ unreadLoaded: true, lateLoaded: false });
  expect(restarted.notes(itemId)).toEqual(['Not yet read']);
});

test('a preloaded note remains after the notes table has loaded', async () => {
  const { dan } = await createUnreadNote();
  const { restarted, finishLoading } = await restartWithNotesBlocked(dan);
  await finishLoading();
  expect(restarted.everyRow()).toEqual(dan.everyRow());
});

test('a note that was read is not preloaded', async () => {
  const { dan, itemId, noteId } = await createUnreadNote();
  await dan.send({ table: 'notes', op: 'see', payload: { ids: [noteId] } });
  await dan.sync();
  const { restarted } = await restartWithNotesBlocked(dan);
  expect(restarted.notes(itemId)).toEqual([]);
});

test('no note is preloaded when more than 200 are unread', async () => {
  const { maya, dan, itemId } = await createUnreadNote();
  await maya.send(...Array.from({ length: 200 }, (_, index) => addNote(itemId, `Note ${index}`)));
  await maya.sync();
  await dan.sync();
  const { restarted } = await restartWithNotesBlocked(dan);
  expect(restarted.state().unreadLoaded).toBe(false);
  expect(restarted.notes(itemId)).toEqual([]);
});

test('a first sync is not ready until every occurrence has arrived', async () => {
  const { maya, dan } = await parents(world);
  dan.client.stop();
  await dan.client.session.shelves.cache.clear();
  await maya.send(...manyItems(20));
  await maya.sync();
  world.data.pageSize = 10;
  const firstPage = gate();
  dan.device.network.intercept.sync = (passOn, query) => firstPage.opened.then(() => passOn(query));
  const app = await launch(dan.device);
  const occurrenceCounts = new Set();
  app.home().store.subscribe(({ ready }) => {
    if (ready) occurrenceCounts.add(app.home().rows.all('occurrences').length);
  });
  firstPage.open();
  await app.sync();
  expect([...occurrenceCounts]).toEqual([21]);
});
