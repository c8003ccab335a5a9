import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@porchnote/core/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createFamily, signUp } from '../support/client';
import { serverForFile } from './harness';

const server = serverForFile();
const picture = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
const filesOf = (folder: string) => readdir(join(server.photoDir, folder));

test('N7: a photo is stored upright, resized and without its location, for those who see its item', async () => {
  const { householdId, owner, helper } = await createFamily(server);
  const [itemId, id] = [await owner.insert('items', { title: 'Gate' }), randomUUID()];
  const jpeg = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  const upload = () => owner.ok('POST', `/items/${itemId}/attachments?id=${id}`, jpeg);
  const photo = await upload();
  expect(photo).toMatchObject({ id, itemId, noteId: null, width: 1200, height: 1600 });
  expect(await upload()).toEqual(photo);
  expect((await owner.sync()).changes.attachments).toEqual([photo]);
  expect(await filesOf(householdId)).toHaveLength(2);

  expect((await helper.call('GET', `/attachments/${id}`)).status).toBe(404);
  await owner.write('items', 'update', { id: itemId, visibility: 'household' });
  const { body, headers } = await helper.call('GET', `/attachments/${id}`);
  const { width, exif } = await sharp(body).metadata();
  expect([width, exif, headers.get('Cache-Control')]).toEqual([
    1200,
    undefined,
    'private, no-store',
  ]);
  expect(
    (await sharp(await helper.ok('GET', `/attachments/${id}?size=thumb`)).metadata()).height,
  ).toBe(400);
});

test('a helper’s photo goes with their note, and its file is purged after 30 days', async () => {
  const { householdId, owner, helper } = await createFamily(server);
  const itemId = await owner.insert('items', { title: 'Park', assigneeIds: [helper.id] });
  const noteId = await helper.insert('notes', { itemId, photoCount: 1 });
  const [path, jpeg] = [`/items/${itemId}/attachments`, await picture().toBuffer()];
  expect((await helper.call('POST', path, jpeg)).status).toBe(403);
  const photo = await helper.ok('POST', `${path}?noteId=${noteId}`, jpeg);
  const kept = await owner.ok('POST', path, jpeg);
  await helper.write('notes', 'delete', { id: noteId });
  expect((await owner.call('GET', `/attachments/${photo.id}`)).status).toBe(404);

  for (const [days, files] of [
    [29, 4],
    [2, 2],
  ]) {
    server.clock.advance(days * DAY_MS);
    await server.runJobs();
    expect(await filesOf(householdId)).toHaveLength(files);
  }
  expect((await owner.call('GET', `/attachments/${kept.id}`)).status).toBe(200);

  await owner.write('attachments', 'delete', { id: kept.id });
  server.clock.advance(DAY_MS);
  await server.runJobs();
  expect(await filesOf(householdId)).toEqual([]);
});

test('only a whole JPEG within the limits is taken', async () => {
  const person = await signUp(server);
  const jpeg = await picture(800, 600).toBuffer();
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(0x2000_2000, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const uploads = [
    Buffer.alloc(0),
    await picture().png().toBuffer(),
    jpeg.subarray(0, 20),
    jpeg.subarray(0, -200),
    huge,
    Buffer.alloc(11 * 2 ** 20),
  ];
  const statuses = [];
  for (const upload of uploads)
    statuses.push((await person.call('PUT', '/me/photo', upload)).status);
  expect(statuses).toEqual([415, 415, 422, 422, 413, 413]);
});

test('a profile photo is for people who share a household', async () => {
  const { owner, helper } = await createFamily(server);
  const { photoUrl } = await helper.ok('PUT', '/me/photo', await picture().toBuffer());
  expect((await owner.sync()).changes.memberships).toContainEqual(
    expect.objectContaining({ photoUrl }),
  );
  expect((await owner.call('GET', photoUrl)).headers.get('Content-Type')).toBe('image/jpeg');
  expect((await (await signUp(server)).call('GET', photoUrl)).status).toBe(404);
  expect((await helper.ok('DELETE', '/me/photo')).photoUrl).toBeNull();
  expect(await filesOf(helper.id)).toEqual([]);
});
