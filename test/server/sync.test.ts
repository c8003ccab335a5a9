import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { addDays, DAY_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { createFamily, signUp, type Person } from '../support/client';
import { idsOf, serverForFile } from './harness';

const server = serverForFile();

async function insertMany(person: Person, table: string, count: number, fields: object) {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (let start = 0; start < count; start += 500) {
    await person.send(
      ...ids.slice(start, start + 500).map((id) => person.op(table, 'insert', { id, ...fields })),
    );
  }
  return ids.sort();
}

test('a first sync gives the household, and the next one almost nothing', async () => {
  const owner = await signUp(server);
  expect((await owner.call('GET', '/sync')).status).toBe(403);
  const household = await owner.createHousehold();
  await owner.createHousehold('Second');

  const first = await owner.ok('GET', '/sync');
  expect(first).toMatchObject({ reset: true, removed: [], changes: { households: [household] } });
  expect(Object.keys(first.changes)).toEqual(['households', 'memberships', 'categories']);
  expect(await owner.ok('GET', `/sync?since=${first.cursor}`)).toEqual({
    cursor: first.cursor,
    reset: false,
    removed: [],
    changes: {},
  });

  const stranger = await signUp(server);
  expect((await stranger.call('GET', `/sync?householdId=${household.id}`)).status).toBe(403);
  for (const query of ['since=yesterday', 'page=2', 'householdId=home']) {
    expect((await owner.call('GET', `/sync?${query}`)).status).toBe(422);
  }
});

test('S7: a shared item arrives with its old notes, and leaves again', async () => {
  const { owner, copilot, helper } = await createFamily(server);
  const id = await owner.insert('items', { title: 'School run' });
  const notes = await insertMany(owner, 'notes', 10, { itemId: id, body: 'Side gate' });
  const start = await helper.sync();
  expect(JSON.stringify(start)).not.toContain(id);

  await owner.write('items', 'update', { id, sharedWithIds: [helper.id] });
  const gained = await helper.sync(start.cursor);
  expect(idsOf(gained.changes.notes)).toEqual(notes);
  expect(gained.changes.occurrences).toHaveLength(1);
  expect((await copilot.sync(start.cursor)).changes.notes).toBeUndefined();

  await owner.write('items', 'update', { id, sharedWithIds: [] });
  const lost = await helper.sync(gained.cursor);
  expect([lost.removed, lost.changes]).toEqual([[{ table: 'items', id }], {}]);
});

test('deleted items and notes come as removed, and come back whole when restored', async () => {
  const { owner, helper } = await createFamily(server);
  const id = await owner.insert('items', { title: 'Bins' });
  const noteId = await owner.insert('notes', { itemId: id, body: 'Green one' });
  await owner.write('reactions', 'insert', { noteId, emoji: '👍' });
  const start = await owner.sync();

  for (const [table, rowId] of [
    ['notes', noteId],
    ['items', id],
  ]) {
    await owner.write(table, 'delete', { id: rowId });
    const deleted = await owner.sync(start.cursor);
    expect([deleted.removed, deleted.changes]).toEqual([[{ table, id: rowId }], {}]);
    expect(JSON.stringify(await owner.sync())).not.toContain(noteId);
    expect((await helper.sync(start.cursor)).removed).toEqual([]);

    await owner.write(table, 'restore', { id: rowId });
    const { changes } = await owner.sync(deleted.cursor);
    expect([changes.notes, changes.reactions]).toEqual([
      start.changes.notes,
      start.changes.reactions,
    ]);
    expect((await owner.sync(start.cursor)).removed).toEqual([]);
  }
});

test('a removed row is announced only to those who could read it', async () => {
  const { owner, copilot, helper } = await createFamily(server);
  const itemId = await owner.insert('items', { title: 'Bags', visibility: 'household' });
  const entry = await owner.insert('checklistEntries', { itemId, text: 'Boots' });
  const person = await owner.insert('carePeople', { name: 'Ada' });
  await owner.write('mutes', 'insert', { itemId });
  const { cursor } = await owner.sync();
  await owner.write('checklistEntries', 'delete', { id: entry });
  await owner.write('carePeople', 'delete', { id: person });
  await owner.write('mutes', 'delete', { itemId });

  const tablesFor = async (reader: Person) =>
    (await reader.sync(cursor)).removed.map(({ table }) => table).sort();
  expect(await tablesFor(owner)).toEqual(['carePeople', 'checklistEntries', 'mutes']);
  expect(await tablesFor(copilot)).toEqual(['carePeople', 'checklistEntries']);
  expect(await tablesFor(helper)).toEqual(['checklistEntries']);
});

test('days that move to a part which someone can’t see leave only their device', async () => {
  const { owner, helper } = await createFamily(server);
  const dueAt = server.clock.now();
  const id = await owner.insert('items', {
    title: 'Walk',
    dueAt,
    recurrence: 'FREQ=DAILY',
    assigneeIds: [helper.id],
  });
  const { cursor } = await helper.sync();
  const [newId, day] = [randomUUID(), addDays(dueAt.slice(0, 10), 5)];
  await owner.write('items', 'split', { id, newId, day, assigneeIds: [] });

  const seen = await helper.sync(cursor);
  expect(seen.removed).toContainEqual({
    table: 'occurrences',
    id: occurrenceId({ id, seriesId: null }, day),
  });
  expect(JSON.stringify(seen)).not.toContain(newId);
  expect((await owner.sync(cursor)).removed).toEqual([]);
});

test('a long sync is paged, with what Today needs first and one cursor throughout', async () => {
  const { owner, helper } = await createFamily(server);
  const before = await helper.sync();
  const items = await insertMany(owner, 'items', 300, { title: 'Chore' });
  const notes = await insertMany(owner, 'notes', 2700, { itemId: items[0], body: 'Done' });

  const first = await owner.syncPage();
  expect([first.reset, idsOf(first.changes.items), first.changes.notes]).toEqual([
    true,
    items,
    undefined,
  ]);
  await owner.write('items', 'update', { id: items[0], visibility: 'household' });
  const second = await owner.syncPage('', first.nextPage);
  const third = await owner.syncPage('', second.nextPage);
  expect([second.reset, second.cursor, third.cursor, third.nextPage]).toEqual([
    false,
    first.cursor,
    first.cursor,
    undefined,
  ]);
  expect(idsOf([...second.changes.notes!, ...third.changes.notes!])).toEqual(notes);

  const newer = await owner.insert('notes', { itemId: items[0], body: 'One more' });
  const gained = await helper.sync(first.cursor);
  expect(idsOf(gained.changes.notes)).toEqual([...notes, newer].sort());
  expect(idsOf((await helper.sync(before.cursor)).changes.notes)).toEqual([...notes, newer].sort());
});

test('early rows that overflow a page are flagged, and share no page with notes', async () => {
  const { owner } = await createFamily(server);
  // Each series stores 61 occurrences, so about 100 rows overflow the first page.
  const series = { title: 'Walk', dueAt: server.clock.now(), recurrence: 'FREQ=DAILY' };
  const [itemId] = await insertMany(owner, 'items', 163, series);
  await owner.insert('notes', { itemId, body: 'Done' });

  const first = await owner.syncPage();
  const second = await owner.syncPage('', first.nextPage);

  expect([first.hasMoreEarlyRows, second.hasMoreEarlyRows]).toEqual([true, false]);
  expect(Object.keys(second.changes)).toEqual(['occurrences']);
});

test('an incremental sync continues with notes after more early rows than a late page holds', async () => {
  const { owner } = await createFamily(server);
  const { cursor } = await owner.sync();
  const series = { title: 'Walk', dueAt: server.clock.now(), recurrence: 'FREQ=DAILY' };
  const [itemId] = await insertMany(owner, 'items', 42, series);
  const noteId = await owner.insert('notes', { itemId, body: 'Done' });

  expect(idsOf((await owner.sync(cursor)).changes.notes)).toEqual([noteId]);
});

test('a reader who follows concurrent writers misses nothing', async () => {
  const { owner, copilot } = await createFamily(server);
  let { cursor } = await copilot.sync();
  let written: string[] | undefined;
  void Promise.all(Array.from({ length: 40 }, () => owner.insert('items', { title: 'Job' }))).then(
    (ids) => (written = ids),
  );
  const seen = [];
  for (let isLast = false; !isLast;) {
    isLast = written !== undefined;
    const page = await copilot.sync(cursor);
    seen.push(...(page.changes.items ?? []));
    cursor = page.cursor;
  }
  expect(idsOf(seen)).toEqual(written!.sort());
});

test('a changed role, a cursor from the future and a forgotten one each give a reset', async () => {
  const { householdId, owner, copilot } = await createFamily(server);
  const id = await owner.insert('items', { title: 'Taxes', visibility: 'managers' });
  const { cursor } = await owner.sync();
  await owner.ok('PATCH', `/households/${householdId}/members/${copilot.id}`, { role: 'helper' });
  const demoted = await copilot.sync(cursor);
  expect([demoted.reset, demoted.changes.items]).toEqual([true, undefined]);
  expect((await owner.sync('2150-01-01T00:00:00.000Z')).reset).toBe(true);

  await owner.write('items', 'delete', { id });
  const latest = await owner.sync(cursor);
  expect(latest.reset).toBe(false);
  server.clock.advance(31 * DAY_MS);
  await server.runJobs();
  expect((await owner.sync(cursor)).reset).toBe(true);
  expect((await owner.sync(latest.cursor)).reset).toBe(false);
});
