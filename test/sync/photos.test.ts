// The photo queue and the device's copies, against the real server.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@porchnote/core/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { fullRef, portraitRef, thumbRef } from '../../src/lib/photos/names';
import { startPhotos } from '../../src/lib/photos/photos';
import { photosAt } from '../../src/lib/photos/places';
import {
  addNote,
  deleteItem,
  editItem,
  eventually,
  found,
  gate,
  join,
  launch,
  parents,
} from './family';
import { realWorld } from './realWorld';

const world = realWorld();
const picture = sharp({ create: { width: 8, height: 6, channels: 3, background: 'teal' } });
const JPEG = new Uint8Array(await picture.jpeg().toBuffer()).buffer;

const photos = (app) => app.client.session.extension(startPhotos);
const queued = (app) => photos(app).queue.all();
const stored = (app, itemId) => app.home().rows.find('attachments', 'itemId', itemId);
const shown = (app, itemId, noteId = null) =>
  photosAt(app.home().rows, photos(app).queue.saved.store.getState(), { itemId, noteId });
const files = (app) => app.device.photoFiles.count();
const onNote = (op, id) => ({ table: 'notes', op, payload: { id } });

function pick(app, jpeg = JPEG) {
  app.device.photoPicker.jpeg = jpeg;
  return photos(app).prepare({ uri: 'picked', width: 8, height: 6 });
}

async function attach(app, itemId, noteId = null, jpeg = JPEG) {
  const photo = await pick(app, jpeg);
  await photos(app).queue.add(app.home(), [photo], { itemId, noteId });
  return photo.id;
}

async function photoNote(app, itemId, body = 'Look') {
  const change = addNote(itemId, body);
  await app.send({ ...change, payload: { ...change.payload, photoCount: 1 } });
  return { noteId: change.payload.id, id: await attach(app, itemId, change.payload.id) };
}

async function drained(app) {
  await photos(app).queue.loaded;
  await app.reconnect();
  await eventually(() => expect(queued(app)).toEqual([]));
  await app.sync();
}

async function look(app, ref) {
  const stop = photos(app).album.show(ref);
  const uri = () => photos(app).album.uris.getState()[ref.file];
  await eventually(() => expect(uri()).not.toBeUndefined());
  stop();
  return uri();
}

async function alone() {
  const maya = await found(world);
  const itemId = await maya.add({ title: 'Swimming' });
  await maya.sync();
  return { maya, itemId, network: maya.device.network };
}

/** Holds uploads halfway, until `finish`. */
function slowUploads({ device }) {
  const [started, finished] = [gate(), gate()];
  device.network.intercept.uploadPhoto = async (passOn, upload) => {
    upload.onProgress(0.5);
    started.open();
    await finished.opened;
    return passOn(upload);
  };
  return { started: started.opened, finish: finished.open };
}

test('photos on an item made offline outlast a restart, arrive in order and stay viewable', async () => {
  const first = await found(world);
  first.device.network.setOnline(false);
  const itemId = await first.add({ title: 'Boiler' });
  const ids = [
    await attach(first, itemId),
    await attach(first, itemId),
    await attach(first, itemId),
  ];
  expect(first.client.session.unsentCount()).toBe(4);

  const maya = await first.restart();
  await drained(maya);
  expect(shown(maya, itemId)).toMatchObject(ids.map((id) => ({ id, width: 8 })));
  expect([maya.client.session.unsentCount(), files(maya), maya.notices]).toEqual([0, 3, []]);
  maya.device.network.setOnline(false);
  expect(await look(maya, thumbRef(stored(maya, itemId)[0]))).toBeTruthy();
});

test('a slow upload shows its progress and holds up no note', async () => {
  const { maya, dan, itemId } = await parents(world);
  const upload = slowUploads(maya);
  const id = await attach(maya, itemId);
  await upload.started;
  await maya.send(addNote(itemId, 'Goggles'));
  await eventually(() => expect(dan.notes(itemId)).toEqual(['Goggles']));
  expect(photos(maya).queue.progress.getState()).toEqual({ id, fraction: 0.5 });
  upload.finish();
  await eventually(() => expect(stored(dan, itemId)).toHaveLength(1));
});

test('after a lost reply it tries again by itself, and the photo exists once', async () => {
  const { maya, itemId, network } = await alone();
  network.loseNextReply('uploadPhoto');
  await attach(maya, itemId);
  await eventually(() => expect(stored(maya, itemId)).toHaveLength(1));
  await eventually(() => {
    maya.device.clock.advance(50);
    expect(queued(maya)).toEqual([]);
  });
  expect(shown(maya, itemId)).toHaveLength(1);
});

test('two tabs share the queue, and one of them sends each photo', async () => {
  const { maya, itemId, network } = await alone();
  const tab = await launch(maya.device, [startPhotos]);
  await tab.sync();
  network.setOnline(false);
  const { noteId } = await photoNote(maya, itemId);
  await eventually(() => expect(shown(tab, itemId, noteId)).toHaveLength(1));
  await Promise.all([drained(maya), drained(tab)]);
  expect([network.count('uploadPhoto'), files(maya)]).toEqual([1, 1]);
  expect([...maya.notices, ...tab.notices]).toEqual([]);
});

test('a refused photo is reported and kept, and blocks none behind it', async () => {
  const { maya, itemId, network } = await alone();
  const damaged = await attach(maya, itemId, null, JPEG.slice(0, 40));
  await attach(maya, itemId);
  await maya.sync();
  await maya.sync();
  expect(maya.notices).toEqual(['A photo couldn’t be sent. This JPEG is damaged or cut off.']);
  expect([stored(maya, itemId).length, network.count('uploadPhoto')]).toEqual([1, 2]);
  expect([maya.client.session.unsentCount(), files(maya)]).toEqual([1, 2]);

  await photos(maya).queue.withdraw(damaged);
  await drained(maya);
  expect(files(maya)).toBe(1);
});

test('a photo whose item someone else removed is kept, and goes once the item is back', async () => {
  const { maya, dan, itemId } = await parents(world);
  dan.device.network.setOnline(false);
  const id = await attach(dan, itemId);
  await maya.send(deleteItem(itemId));
  await maya.sync();
  await dan.reconnect();
  expect(queued(dan)).toMatchObject([{ refusal: 'This item was removed' }]);

  await maya.send({ table: 'items', op: 'restore', payload: { id: itemId } });
  await maya.sync();
  await photos(dan).queue.retry(id);
  await drained(dan);
  expect(stored(dan, itemId)).toMatchObject([{ id }]);
});

test('taking back a queued photo leaves nobody waiting for it, and no empty note', async () => {
  const { maya, itemId, network } = await alone();
  network.setOnline(false);
  for (const body of ['Look', '']) {
    await photos(maya).queue.withdraw((await photoNote(maya, itemId, body)).id);
  }
  await drained(maya);
  expect(maya.home().rows.all('notes')).toMatchObject([{ body: 'Look', photoCount: 0 }]);
  expect([network.count('uploadPhoto'), files(maya), maya.notices]).toEqual([0, 0, []]);
});

test('a photo taken back in the middle of its upload is removed from the server too', async () => {
  const { maya, itemId } = await alone();
  const upload = slowUploads(maya);
  const id = await attach(maya, itemId);
  await upload.started;
  await photos(maya).queue.withdraw(id);
  expect(shown(maya, itemId)).toEqual([]);
  upload.finish();
  await drained(maya);
  const download = maya.client.session.backend.downloadPhoto(`/attachments/${id}`);
  await expect(download).rejects.toMatchObject({ status: 404 });
});

test('a deleted note keeps its queued photo for Undo, and then lets it go quietly', async () => {
  const { maya, itemId, network } = await alone();
  network.setOnline(false);
  const [undone, gone] = [await photoNote(maya, itemId), await photoNote(maya, itemId)];
  await maya.send(onNote('delete', undone.noteId), onNote('delete', gone.noteId));
  await maya.reconnect();
  expect(maya.home().rows.all('notes')).toEqual([]);

  await maya.send(onNote('restore', undone.noteId));
  await eventually(() => expect(queued(maya)).toMatchObject([{ id: gone.id }]));
  world.pass(HOUR_MS / 2, [maya]);
  await drained(maya);
  expect(stored(maya, itemId)).toMatchObject([undone]);
  expect([files(maya), maya.notices]).toEqual([1, []]);
});

test.each(['before', 'after'])(
  'a photo is once on each part of a series split %s it arrives',
  async (when) => {
    const { maya, network } = await alone();
    const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
    const id = await maya.add({ title: 'Bins', dueAt: inDays(1), recurrence: 'FREQ=DAILY' });
    const payload = { id, newId: randomUUID(), day: inDays(5).slice(0, 10), title: 'Glass' };
    const split = () => maya.send({ table: 'items', op: 'split', payload });
    network.setOnline(false);
    await attach(maya, id);
    if (when === 'before') {
      await split();
      expect(shown(maya, payload.newId)).toHaveLength(1);
    } else network.intercept.uploadPhoto = (passOn, upload) => passOn(upload).finally(split);
    await drained(maya);
    expect([id, payload.newId].map((part) => stored(maya, part).length)).toEqual([1, 1]);
  },
);

test('what was seen stays offline, and leaves with its note, its item or the household', async () => {
  const maya = await found(world);
  let rosa = await join(world, maya, 'Rosa', 'helper');
  const add = (title) => maya.add({ title, assigneeIds: [rosa.userId] });
  const [kept, unshared, deleted] = [
    await add('Kept'),
    await add('Unshared'),
    await add('Deleted'),
  ];
  for (const itemId of [kept, unshared, deleted]) await attach(maya, itemId);
  const { noteId } = await photoNote(maya, kept);
  await photos(maya).setPortrait(await pick(maya));
  await drained(maya);
  await rosa.sync();
  for (const photo of rosa.home().rows.all('attachments')) await look(rosa, thumbRef(photo));
  await look(rosa, portraitRef(maya.client.session.user.photoUrl));
  expect(files(rosa)).toBe(5);

  await maya.send(onNote('delete', noteId));
  await eventually(() => expect(files(rosa)).toBe(4));

  rosa.device.network.setOnline(false);
  await maya.send(editItem(unshared, { assigneeIds: [] }), deleteItem(deleted));
  await maya.sync();
  rosa = await rosa.restart();
  const [photo] = shown(rosa, kept);
  expect(await look(rosa, thumbRef(photo))).toBeTruthy();
  expect(await look(rosa, fullRef(photo))).toBeNull();
  await rosa.reconnect();
  await eventually(() => expect(files(rosa)).toBe(2));

  rosa.client.stop();
  await maya.client.session.backend.removeMember(maya.home().id, rosa.userId);
  await launch(rosa.device, [startPhotos]);
  await eventually(() => expect(files(rosa)).toBe(0));
});

test('a draft keeps its photo, and a pick that was abandoned is cleared', async () => {
  const { maya } = await alone();
  const [drafted] = [await pick(maya), await pick(maya)];
  await photos(maya).drafts.set('note', [drafted]);
  maya.device.clock.skew += 2 * DAY_MS;
  const { album } = photos(await maya.restart());
  await eventually(async () => expect(await album.files.names()).toEqual([drafted.file]));
});

test('an expired session keeps only unsent photos, and signing out keeps none', async () => {
  const { maya, itemId, network } = await alone();
  await attach(maya, itemId);
  await drained(maya);
  const download = gate();
  network.intercept.downloadPhoto = () => download.opened.then(() => JPEG);
  photos(maya).album.show(portraitRef('/users/dan/photos/late'));
  await eventually(() => expect(network.count('downloadPhoto')).toBe(1));
  network.setOnline(false);
  await attach(maya, itemId);

  const { album } = photos(maya);
  await photos(maya).wipe('expired');
  expect(await album.files.names()).toEqual([queued(maya)[0].file]);
  await maya.client.signOut();
  download.open();
  await new Promise(setImmediate);
  expect([files(maya), [...maya.device.storage.entries.keys()]]).toEqual([
    0,
    [expect.stringMatching(/^porchnote\/revocations\//)],
  ]);
});
