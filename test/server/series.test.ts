// Series edits that write to several parts, against the database's row security.
import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { addDays, dayOf } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { createFamily } from '../support/client';
import { serverForFile } from './harness';

const server = serverForFile();

const getDay = (offset) => addDays(dayOf(server.clock.now(), 'UTC'), offset);

async function createDailySeries() {
  const family = await createFamily(server);
  const fields = { title: 'Bins', dueAt: `${getDay(1)}T08:00:00Z`, recurrence: 'FREQ=DAILY' };
  const id = await family.owner.insert('items', fields);
  async function splitSeries(dayOffset, patch) {
    const newId = randomUUID();
    await family.copilot.write('items', 'split', { id, newId, day: getDay(dayOffset), ...patch });
    return newId;
  }
  return { ...family, id, splitSeries };
}

test('the assignee of a later part receives an edit made from an earlier date', async () => {
  const { copilot, helper, splitSeries } = await createDailySeries();
  await splitSeries(10, { assigneeIds: [helper.id] });
  const { cursor } = await helper.sync();
  const itemId = await splitSeries(3, { title: 'Recycling' });
  await copilot.insert('checklistEntries', { itemId, text: 'Glass' });
  const { changes } = await helper.sync(cursor);
  expect(changes.items.filter(({ seriesUntil }) => !seriesUntil)).toMatchObject([
    { title: 'Recycling', seriesFrom: getDay(10) },
  ]);
  expect(changes.checklistEntries).toMatchObject([{ text: 'Glass' }]);
});

test('stopping a series on a ticked date leaves one occurrence with that tick', async () => {
  const { owner, id, splitSeries } = await createDailySeries();
  await owner.insert('checklistEntries', { itemId: id, text: 'Glass', done: true, day: getDay(1) });
  await splitSeries(1, { recurrence: null });
  const { occurrences, checklistTicks } = (await owner.sync()).changes;
  expect(occurrences).toMatchObject([{ id: checklistTicks[0].occurrenceId }]);
});

test('a helper’s late completion is stored on the item that covers its date', async () => {
  const { owner, helper, id } = await createDailySeries();
  const [day, newId, assigneeIds] = [getDay(1), randomUUID(), [helper.id]];
  await owner.write('items', 'update', { id, assigneeIds });
  await owner.write('items', 'cover', { id, newId, day, assigneeIds });
  const target = { id: occurrenceId({ id, seriesId: null }, day), itemId: id, day };
  await helper.write('occurrences', 'update', { ...target, status: 'done' });
  const { occurrences } = (await owner.sync()).changes;
  expect(occurrences.filter(({ status }) => status === 'done')).toMatchObject([{ itemId: newId }]);
});
