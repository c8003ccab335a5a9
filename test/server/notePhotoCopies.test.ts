// A pinned note that a split copied to a new part keeps the same photos on both parts.
import { randomUUID } from 'node:crypto';
import { addDays } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { createFamily } from '../support/client';
import { smallJpeg } from '../support/jpeg';
import { serverForFile } from './harness';

const server = serverForFile();

/** The helper sees only the copy of the note. */
async function createCopiedNote() {
  const { owner, helper } = await createFamily(server);
  const dueAt = server.clock.now();
  const itemId = await owner.insert('items', { title: 'Bins', dueAt, recurrence: 'FREQ=WEEKLY' });
  const noteId = await owner.insert('notes', { itemId, body: 'Side gate', photoCount: 1 });
  await owner.write('notes', 'update', { id: noteId, pinned: true });
  await owner.write('items', 'split', {
    id: itemId,
    newId: randomUUID(),
    day: addDays(dueAt.slice(0, 10), 7),
    assigneeIds: [helper.id],
  });
  const uploadPhoto = async () =>
    owner.ok('POST', `/items/${itemId}/attachments?noteId=${noteId}`, await smallJpeg());
  return { owner, helper, uploadPhoto };
}

test('a photo uploaded after the split reaches the copy of its note', async () => {
  const { helper, uploadPhoto } = await createCopiedNote();

  await uploadPhoto();

  const { notes, attachments } = (await helper.sync()).changes;
  expect(attachments).toMatchObject([{ noteId: notes[0].id }]);
});

test('a photo deleted from a note is deleted from its copy', async () => {
  const { owner, helper, uploadPhoto } = await createCopiedNote();
  const { id } = await uploadPhoto();

  await owner.write('attachments', 'delete', { id });

  const { notes, attachments } = (await helper.sync()).changes;
  expect(attachments).toBeUndefined();
  expect(notes).toMatchObject([{ photoCount: 0 }]);
});
