// Each stated limit takes its last value, and refuses the next by name.
import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS } from '@porchnote/core/time';
import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from '../server/harness';
import { signUp, type Person } from '../support/client';
import { smallJpeg } from '../support/jpeg';

const server = serverForFile();
let owner: Person;
beforeAll(async () => {
  owner = await signUp(server);
  await owner.createHousehold();
});

const START = '2030-01-01T10:00:00.000Z';
const newEvent = () => owner.insert('items', { kind: 'event', title: 'Night out' });
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const text = (count) => '🙂'.repeat(count);
const naming = (limit) =>
  expect.stringMatching(new RegExp(`\\b${String(limit).replace(/(\d{3})$/, ',?$1')}\\b`));
const insert = (table, fields) => owner.op(table, 'insert', { id: randomUUID(), ...fields });

test.each([
  ['a title', 120, 'items', (n) => ({ title: text(n) })],
  ['a description', 4000, 'items', (n) => ({ description: text(n) })],
  ['reminders', 3, 'items', (n) => ({ reminderOffsets: [0, 10, 30, 60].slice(0, n) })],
  ['a year', 2199, 'items', (n) => ({ dueAt: `${n}-06-01T00:00:00Z` })],
  [
    'days between repeats',
    365,
    'items',
    (n) => ({ dueAt: START, recurrence: `FREQ=DAILY;INTERVAL=${n}` }),
  ],
  [
    'an event’s days',
    366,
    'items',
    (n) => ({ kind: 'event', startAt: START, endAt: addMs(START, n * DAY_MS) }),
  ],
  ['a note', 1000, 'notes', (n) => ({ body: text(n) })],
  ['a checklist entry', 200, 'checklistEntries', (n) => ({ text: text(n) })],
  ['a briefing text', 2000, 'caregiverInfo', (n) => ({ emergencyNote: text(n) })],
  [
    'steps',
    60,
    'caregiverInfo',
    (n) => ({ steps: times(n, () => ({ id: randomUUID(), text: 'Bath' })) }),
  ],
  ['picked people', 50, 'caregiverInfo', (n) => ({ personIds: times(n, () => randomUUID()) })],
  ['a folder’s name', 60, 'folders', (n) => ({ name: text(n) })],
  ['a category’s name', 40, 'categories', (n) => ({ name: text(n) })],
  ['allergies', 500, 'carePeople', (n) => ({ name: 'Ada', allergies: text(n) })],
])('%s: %i', async (_, limit, table, fields) => {
  const rest = { title: 'Bins', itemId: await newEvent() };
  const ops = [limit, limit + 1].map((count) => insert(table, { ...rest, ...fields(count) }));
  expect(await owner.send(...ops)).toMatchObject([
    { status: 200 },
    { status: 422, error: { message: naming(limit) } },
  ]);
});

test.each([
  [
    'checklist entries',
    200,
    (id, _, itemId) => [insert('checklistEntries', { id, itemId, text: 'Milk' })],
  ],
  ['nested folders', 8, (id, parentId) => [insert('folders', { id, parentId, name: 'Deeper' })]],
  [
    'pins',
    5,
    (id, _, itemId) => [
      insert('notes', { id, itemId, body: 'Gate' }),
      owner.op('notes', 'update', { id, pinned: true }),
    ],
  ],
])('%s: %i', async (_, limit, opsFor) => {
  const [itemId, ids] = [await newEvent(), times(limit + 1, () => randomUUID())];
  const results = await owner.send(
    ...ids.flatMap((id, index) => opsFor(id, ids[index - 1], itemId)),
  );
  expect(results.pop()).toMatchObject({ status: 422, error: { message: naming(limit) } });
  expect(results.filter(({ status }) => status !== 200)).toEqual([]);
});

test('photos: 5 on an item, 10 MB and 50 million pixels', async () => {
  const [path, jpeg] = [`/items/${await newEvent()}/attachments`, await smallJpeg()];
  const vast = Buffer.from(jpeg);
  vast.writeUInt32BE(0x2000_2000, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  for (let count = 0; count < 5; count++) await owner.ok('POST', path, jpeg);
  for (const [upload, status, limit] of [
    [jpeg, 422, 5],
    [Buffer.alloc(10 * 2 ** 20 + 1), 413, 10],
    [vast, 413, 50],
  ]) {
    expect(await owner.call('POST', path, upload)).toMatchObject({
      status,
      body: { error: { message: naming(limit) } },
    });
  }
});

test('a body that nests too deep, or grows past 4 MB without saying so, is refused', async () => {
  const headers = { Authorization: `Bearer ${owner.session.accessToken}` };
  const post = async (body) => {
    const reply = await fetch(`${server.url}/ops`, {
      method: 'POST',
      headers,
      body,
      duplex: 'half',
    });
    return [reply.status, (await reply.json()).error.message];
  };
  const payload = '['.repeat(100_000) + ']'.repeat(100_000);
  expect(
    await post(`{"householdId":"${owner.householdId}","ops":[{"localId":1,"payload":${payload}}]}`),
  ).toEqual([422, naming(32)]);
  expect(await post(new Blob([' '.repeat(4 * 2 ** 20 + 1)]).stream())).toEqual([413, naming(4)]);
});

test('a batch that writes thousands of rows is stored in turns, so that others need not wait', async () => {
  const chore = { title: 'Daily', dueAt: server.clock.now(), recurrence: 'FREQ=DAILY' };
  const ops = times(50, () => insert('items', chore));
  expect(await owner.send(...ops)).toEqual(ops.map(({ localId }) => ({ localId, status: 200 })));
  const turns = await server.database.sql(
    `select count(*)::int from items where title = 'Daily' group by stamp order by stamp`,
  );
  expect(turns).toEqual([{ count: 33 }, { count: 17 }]);
});
