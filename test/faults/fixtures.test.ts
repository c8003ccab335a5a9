// Each release's stored database, photos and device must open in every later one. When this fails,
// add a migration: the fixtures stand for real families' data, and never change.
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { occurrenceId, seriesIdOf } from '@porchnote/core/ids';
import { addMs, DAY_MS } from '@porchnote/core/time';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { TestClock } from '../standIns/clock';
import { TestDevice } from '../standIns/device';
import { call, Person } from '../support/client';
import { movableClock, startTestServer } from '../support/server';
import { createSurroundings } from '../support/surroundings';
import { expectConverged, launch } from '../sync/family';
import { worldOf } from '../sync/realWorld';

const versions = readdirSync('test/fixtures').filter((name) => /^\d+\.\d+\.\d+$/.test(name));

test.each(versions)('what version %s stored still opens', async (version) => {
  const folder = `test/fixtures/${version}`;
  const read = (name: string) => readFile(`${folder}/${name}`, 'utf8');
  const { at, email, itemId, photoId, token, changes } = JSON.parse(await read('facts.json'));
  const stored = JSON.parse(await read('device.json'));

  // It is always the next day, so that nothing in the fixture expires as the years pass.
  const beside = { ...(await createSurroundings()), clock: movableClock() };
  onTestFinished(async () => void (await beside.dispose()));
  beside.clock.set(addMs(at, DAY_MS));
  await beside.database.sql(await read('database.sql'));
  await cp(`${folder}/photos`, beside.photoDir, { recursive: true });
  const server = await startTestServer({ beside });
  onTestFinished(server.stop);

  const signIn = await call(server, 'POST', '/auth/verify', { email, password: 'kept for years' });
  const owner = new Person(server, signIn.body);
  expect((await owner.sync()).changes).toMatchObject(changes);
  expect((await sharp(await owner.ok('GET', `/attachments/${photoId}`)).metadata()).width).toBe(16);
  expect((await owner.ok('POST', '/invites/preview', { token })).status).toBe('pending');

  const device = new TestDevice(
    worldOf(server),
    new TestClock(() => Date.parse(server.clock.now())),
  );
  device.secret.value = stored.secret;
  await device.storage.write(Object.entries(stored.storage));
  device.network.setOnline(false);
  const sitter = await launch(device);
  const item = { id: itemId, seriesId: null };
  expect(sitter.client.session.drafts.get(`note/${seriesIdOf(item)}`)).toBe('We are out of');
  expect(sitter.client.session.unsentCount()).toBe(2);

  await sitter.reconnect();
  await expectConverged(sitter);
  expect(sitter.notes(itemId)).toEqual(['Night out', 'Both asleep']);
  expect(sitter.home().rows.get('occurrences', occurrenceId(item, null)).status).toBe('done');
});
