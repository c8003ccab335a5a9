// Ops that a caregiver made offline, and that reach the server after someone else took the date.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../server/harness';
import { createFamily } from '../support/client';
import { step } from './evening';

const server = serverForFile();
const tablets = step('09:30', 'Tablets', true);

async function createCoveredDate() {
  const { owner, helper } = await createFamily(server);
  const substitute = await owner.addMember('Sam', 'helper');
  const startAt = server.clock.now();
  const day = startAt.slice(0, 10);
  const itemId = await owner.insert('items', {
    kind: 'event',
    title: 'Elder care',
    startAt,
    recurrence: 'FREQ=DAILY',
    assigneeIds: [helper.id],
  });
  const coverId = randomUUID();
  await owner.write('items', 'cover', {
    id: itemId,
    newId: coverId,
    day,
    assigneeIds: [substitute.id],
  });
  return { helper, substitute, coverId, target: { itemId, day } };
}

test('a late tick reaches the substitute', async () => {
  const { helper, substitute, coverId, target } = await createCoveredDate();
  const { cursor } = await substitute.sync();
  await helper.insert('stepTicks', { ...target, step: tablets });
  expect((await substitute.sync(cursor)).changes.stepTicks).toMatchObject([
    { itemId: coverId, stepId: tablets.id, userId: helper.id },
  ]);
});

test('a late undo removes the tick for the substitute', async () => {
  const { helper, substitute, target } = await createCoveredDate();
  const id = await helper.insert('stepTicks', { ...target, step: tablets });
  const { cursor } = await substitute.sync();
  await helper.write('stepTicks', 'delete', { id });
  expect((await substitute.sync(cursor)).removed).toMatchObject([{ table: 'stepTicks' }]);
});

test('a late medicine log entry reaches the substitute', async () => {
  const { helper, substitute, coverId, target } = await createCoveredDate();
  await helper.insert('notes', { ...target, logKind: 'medicine', body: '5 ml' });
  expect((await substitute.sync()).changes.notes).toMatchObject([
    { itemId: coverId, body: '5 ml' },
  ]);
});

test('a late tick reveals neither item’s id to the other helper', async () => {
  const { helper, substitute, coverId, target } = await createCoveredDate();
  await helper.insert('stepTicks', { ...target, step: tablets });
  expect(JSON.stringify(await helper.sync())).not.toContain(coverId);
  expect(JSON.stringify(await substitute.sync())).not.toContain(target.itemId);
});

test('a late completion reaches a covering item that has no assignee', async () => {
  const { owner, copilot } = await createFamily(server);
  const dueAt = server.clock.now();
  const day = dueAt.slice(0, 10);
  const itemId = await owner.insert('items', { title: 'Dishes', dueAt, recurrence: 'FREQ=DAILY' });
  const occurrence = (await copilot.sync()).changes.occurrences.find((row) => row.day === day);
  const coverId = randomUUID();
  await owner.write('items', 'cover', { id: itemId, newId: coverId, day, assigneeIds: [] });

  await copilot.write('occurrences', 'update', { id: occurrence.id, status: 'done' });

  expect((await owner.sync()).changes.occurrences).toContainEqual(
    expect.objectContaining({ itemId: coverId, status: 'done', completedBy: copilot.id }),
  );
});
