// Reasonable requests that the app itself never makes.
import { randomUUID } from 'node:crypto';
import { addDays } from '@porchnote/core/time';
import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from '../server/harness';
import { call, createFamily, type Person } from '../support/client';

const server = serverForFile();
let owner: Person;
let helper: Person;
beforeAll(async () => void ({ owner, helper } = await createFamily(server)));

const inDays = (days: number) => addDays(server.clock.now().slice(0, 10), days);
const rowsOn = async (table: string, id: string) =>
  ((await owner.sync()).changes[table] ?? []).filter((row) => (row.itemId ?? row.id) === id);

test('null gives a new row its default, and empties a text or a list', async () => {
  const nulls = {
    kind: null,
    description: null,
    allDay: null,
    visibility: null,
    assigneeIds: null,
  };
  const id = await owner.insert('items', { title: 'Bins', recurrence: '', ...nulls });
  const blank = {
    kind: 'task',
    description: '',
    allDay: false,
    visibility: 'assignees',
    assigneeIds: [],
  };
  expect(await rowsOn('items', id)).toMatchObject([{ ...blank, recurrence: null }]);

  await owner.write('items', 'update', { id, description: 'Green', assigneeIds: [helper.id] });
  await owner.write('items', 'update', { id, description: null, assigneeIds: null });
  for (const field of ['title', 'visibility']) {
    expect(await owner.attempt('items', 'update', { id, [field]: null })).toBe(422);
  }
  expect(await rowsOn('items', id)).toMatchObject([{ ...blank, title: 'Bins' }]);
});

test('setting deletedAt deletes, and a stale null brings nothing back', async () => {
  const id = await owner.insert('items', { title: 'Bins', assigneeIds: [helper.id] });
  const deletedAt = server.clock.now();
  expect(await helper.attempt('items', 'update', { id, deletedAt })).toBe(403);
  await owner.write('items', 'update', { id, deletedAt });
  expect(await owner.attempt('items', 'update', { id, deletedAt: null })).toBe(404);
  expect(await rowsOn('items', id)).toEqual([]);
});

test('a briefing is named by itemId or by id, and either op makes or changes it', async () => {
  const itemId = await owner.insert('items', { kind: 'event', title: 'Night out' });
  await owner.write('caregiverInfo', 'update', {
    itemId,
    contactsNote: 'Gran',
    routinesNote: null,
  });
  await owner.write('caregiverInfo', 'insert', { id: itemId, emergencyNote: 'Nuts' });
  await owner.write('caregiverInfo', 'insert', { id: randomUUID(), itemId, whereabouts: 'Cinema' });
  expect(await rowsOn('caregiverInfo', itemId)).toMatchObject([
    { contactsNote: 'Gran', routinesNote: '', emergencyNote: 'Nuts', whereabouts: 'Cinema' },
  ]);
});

test('a helper may send a whole row back to tick or complete it, and still can’t forge one', async () => {
  const itemId = await owner.insert('items', { title: 'Shop', assigneeIds: [helper.id] });
  await owner.insert('checklistEntries', { itemId, text: 'Milk', done: false, position: null });
  const [[entry], [occurrence]] = [
    await rowsOn('checklistEntries', itemId),
    await rowsOn('occurrences', itemId),
  ];
  expect(
    await helper.attempt('checklistEntries', 'update', { ...entry, text: 'Sweets', done: true }),
  ).toBe(403);
  await helper.write('checklistEntries', 'update', { ...entry, done: true });
  await helper.write('occurrences', 'update', {
    ...occurrence,
    status: 'done',
    completedBy: owner.id,
  });
  await helper.insert('notes', { itemId, body: 'Done', authorId: owner.id });
  expect(await rowsOn('checklistEntries', itemId)).toMatchObject([{ text: 'Milk', done: true }]);
  expect(await rowsOn('occurrences', itemId)).toMatchObject([{ completedBy: helper.id }]);
  expect(await rowsOn('notes', itemId)).toMatchObject([{ authorId: helper.id }]);
});

test('before may be a bare list when the op sets one list of people', async () => {
  const id = await owner.insert('items', { title: 'Bins' });
  await owner.write('items', 'update', {
    id,
    assigneeIds: [helper.id, owner.id],
    before: [helper.id],
  });
  expect(await rowsOn('items', id)).toMatchObject([{ assigneeIds: [owner.id] }]);
});

test('upper-case UUIDs are stored in lower case', async () => {
  const id = randomUUID();
  const assigneeIds = [helper.id.toUpperCase()];
  await owner.write('items', 'insert', { id: id.toUpperCase(), title: 'Bins', assigneeIds });
  expect(await rowsOn('items', id)).toMatchObject([{ assigneeIds: [helper.id] }]);
});

test('a category accepts any icon name and a 3-digit hex colour', async () => {
  const id = await owner.insert('categories', { name: 'Pets', icon: '🐶', colour: '#f0a' });
  expect(await rowsOn('categories', id)).toMatchObject([{ icon: '🐶', colour: '#ff00aa' }]);
});

test('a tick on a repeating item is invalid without an occurrence', async () => {
  const schedule = { dueAt: server.clock.now(), recurrence: 'FREQ=MONTHLY' };
  const itemId = await owner.insert('items', { title: 'Filter', ...schedule });
  const id = await owner.insert('checklistEntries', { itemId, text: 'Rinse' });
  expect(await owner.attempt('checklistEntries', 'update', { id, done: true })).toBe(422);
});

test('a counter serves as localId, also when it starts over', async () => {
  const id = await owner.insert('items', { title: 'Bins' });
  const rename = (localId, title) => {
    server.clock.advance(1);
    return { ...owner.op('items', 'update', { id, title }), localId };
  };
  const [first, second, third] = [rename(1, 'Green'), rename(2, 'Blue'), rename(1, 'Green')];
  for (const op of [first, second, third, second]) {
    expect(await owner.send(op)).toEqual([{ localId: op.localId, status: 200 }]);
  }
  expect(await rowsOn('items', id)).toMatchObject([{ title: 'Green' }]);
});

test.each(['T10:00:00Z', 'T10:00Z', 'T12:00:00+02:00', 'T10:00:00.000000+00:00'])(
  'a time may be written %s',
  async (time) => {
    const id = randomUUID();
    const payload = { id, title: 'Bins', dueAt: inDays(2) + time };
    expect(await owner.attempt('items', 'insert', payload, inDays(-1) + time)).toBe(200);
    expect(await rowsOn('items', id)).toMatchObject([
      { dueAt: `${inDays(2)}T10:00:00.000Z`, updatedAt: `${inDays(-1)}T10:00:00.000Z` },
    ]);
  },
);

test('since may be any time, and an op with no time was made now', async () => {
  const since = new Date(Date.parse((await owner.sync()).cursor) + 1).toISOString();
  const op = owner.op('items', 'insert', { id: randomUUID(), title: 'Bins' });
  await owner.send({ ...op, createdAt: undefined });
  expect(await owner.sync(since.replace('Z', '+00:00'))).toMatchObject({
    reset: false,
    changes: { items: [op.payload] },
  });
});

test('a repeat keeps its seconds, takes its rule in any order, and gets a series of its own', async () => {
  const seriesId = randomUUID();
  const schedule = { dueAt: `${inDays(2)}T10:00:42Z`, recurrence: 'interval=90;freq=daily' };
  const id = await owner.insert('items', {
    title: 'Filter',
    ...schedule,
    seriesId,
    reminderOffsets: [1440],
  });
  expect(await rowsOn('occurrences', id)).toMatchObject([
    { occursAt: `${inDays(2)}T10:00:42.000Z` },
  ]);
  expect(await rowsOn('reminders', id)).toMatchObject([{ fireAt: `${inDays(1)}T10:00:42.000Z` }]);
  expect([null, id, seriesId]).not.toContain((await rowsOn('items', id))[0].seriesId);
});

test('sign-in passes over empty fields, and a short password is a wrong one', async () => {
  const email = 'newcomer@example.com';
  const verify = async (fields) =>
    (await call(server, 'POST', '/auth/verify', { email, ...fields })).status;
  await call(server, 'POST', '/auth/code', { email });
  const code = await server.mailbox.code(email);
  expect(await verify({ code, password: 'short' })).toBe(422);
  expect(await verify({ code, password: null, displayName: '' })).toBe(200);
  expect(await verify({ code: null, password: 'short' })).toBe(401);
});
