// Backup and restore, by the commands in docs/hosting.md.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR_MS } from '@porchnote/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../support/client';
import { smallJpeg } from '../support/jpeg';
import { startTestServer } from '../support/server';
import { createSurroundings } from '../support/surroundings';
import { addNote, expectConverged, parents } from '../sync/family';
import { worldOf } from '../sync/realWorld';

const run = promisify(execFile);

test('after a restore, devices stay signed in and come right, also once others have written', async () => {
  const backup = await mkdtemp(join(tmpdir(), 'porchnote-backup-'));
  const restored = await createSurroundings();
  const server = await startTestServer();
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([restored.dispose(), rm(backup, { recursive: true })]);
  });
  const world = worldOf(server);
  const { maya, dan, itemId } = await parents(world);
  const { backend } = maya.client.session;
  const photo = await backend.uploadPhoto({ itemId, jpeg: await smallJpeg() });
  const jpeg = await backend.downloadPhoto(`/attachments/${photo.id}`);
  await server.mailSettled();

  await run('pg_dump', ['--format=custom', `--file=${backup}/database.dump`, server.database.url]);
  await cp(server.photoDir, `${backup}/photos`, { recursive: true });

  // What the backup misses: an item, and three renewals of each device's tokens.
  await maya.add({ title: 'Made after the backup' });
  for (let renewal = 0; renewal < 3; renewal++) {
    world.pass(2 * HOUR_MS, [maya, dan]);
    for (const app of [maya, dan]) await app.sync();
  }
  expect(dan.titles()).toContain('Made after the backup');
  for (const app of [maya, dan]) app.device.network.setOnline(false);
  await dan.send(addNote(itemId, 'Written during the outage'));
  await server.stop();

  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${restored.database.url}`,
    `${backup}/database.dump`,
  ]);
  await cp(`${backup}/photos`, restored.photoDir, { recursive: true });
  const beside = { ...restored, clock: server.clock };
  Object.assign(server, await startTestServer({ beside, settings: { port: server.port } }));

  await maya.add({ title: 'Made after the restore' });
  for (const app of [maya, dan, maya]) await app.reconnect();
  for (const app of [maya, dan]) {
    await expectConverged(app);
    expect(app.titles()).toEqual(['Made after the restore', 'Swimming']);
    expect(app.notes(itemId)).toEqual(['Written during the outage']);
  }
  expect(await backend.downloadPhoto(`/attachments/${photo.id}`)).toEqual(jpeg);
});

test('an ordinary restart resets nobody', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const owner = await signUp(server);
  await owner.createHousehold();
  const { cursor } = await owner.sync();
  await (await startTestServer({ beside: server })).stop();
  await owner.insert('items', { title: 'Bins' });
  expect((await owner.sync(cursor)).reset).toBe(false);
});
