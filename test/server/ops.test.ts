import { randomUUID } from 'node:crypto';
import { canRead } from '@porchnote/core/access';
import { occurrenceId } from '@porchnote/core/ids';
import { applyOp } from '@porchnote/core/ops/apply';
import { RowStore } from '@porchnote/core/rowStore';
import { TABLE_NAMES } from '@porchnote/core/tables';
import { addMs, DAY_MS, HOUR_MS } from '@porchnote/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFamily, signUp } from '../support/client';
import { idsOf, serverForFile } from './harness';

const server = serverForFile();

test('every table gives back exactly the rows that the rules wrote', async () => {
  const { householdId, owner, helper } = await createFamily(server, 'America/New_York');
  const now = server.clock.now();
  onTestFinished(vi.spyOn(server.clock, 'now').mockReturnValue(now).mockRestore);
  const rows = new RowStore();
  const start = await owner.sync();
  for (const table of TABLE_NAMES)
    for (const row of start.changes[table] ?? []) rows.write(table, row.id, row);

  const [itemId, noteId, folderId, personId, contactId, entryId] = Array.from({ length: 6 }, () =>
    randomUUID(),
  );
  const text = 'Purée "at" noon,\n\\ {牛奶} 🙂';
  const step = { id: randomUUID(), time: '21:00', text, isMedicine: true };
  const version = { emergency: 'a', contacts: 'b', people: 'c', routines: 'd' };
  const batches = [
    [
      ['folders', 'insert', { id: folderId, name: text }],
      ['carePeople', 'insert', { id: personId, name: 'Gran', birthDate: '1931-02-28' }],
      ['careContacts', 'insert', { id: contactId, name: 'Dr Lee', phone: '555 0142' }],
      ['homes', 'update', { address: text }],
      ['items', 'insert', { id: randomUUID(), title: 'Old', dueAt: '1900-01-01T00:00:00+05:00' }],
      [
        'items',
        'insert',
        {
          id: itemId,
          kind: 'event',
          title: text,
          description: text,
          folderId,
          startAt: addMs(now, DAY_MS),
          reminderOffsets: [10, 60],
        },
      ],
      [
        'caregiverInfo',
        'insert',
        {
          itemId,
          steps: [step],
          personIds: [personId],
          contactIds: [contactId],
          withAddress: true,
        },
      ],
      ['checklistEntries', 'insert', { id: entryId, itemId, text, done: true }],
      [
        'notes',
        'insert',
        { id: noteId, itemId, body: text, logKind: 'meal', logFor: [text, 'NULL'] },
      ],
    ],
    [
      ['households', 'update', { id: householdId, name: text }],
      [
        'items',
        'update',
        {
          id: itemId,
          description: 'New',
          startAt: addMs(now, 2 * DAY_MS),
          sharedWithIds: [helper.id],
        },
      ],
      ['caregiverInfo', 'update', { itemId, emergencyNote: text }],
      ['briefingReads', 'insert', { itemId, version }],
      ['stepTicks', 'insert', { id: randomUUID(), itemId, step }],
      ['checklistEntries', 'update', { id: entryId, done: false }],
      ['notes', 'update', { id: noteId, pinned: true }],
      ['reactions', 'insert', { noteId, emoji: '❤️' }],
      ['mutes', 'insert', { itemId }],
    ],
  ] as const;
  for (const batch of batches) {
    const ops = batch.map(([table, op, payload]) => owner.op(table, op, payload));
    expect((await owner.send(...ops)).filter(({ status }) => status !== 200)).toEqual([]);
    for (const op of ops) {
      const { writes } = applyOp(rows, { householdId, userId: owner.id, now, isServer: true }, op);
      for (const { table, id, after } of writes) rows.write(table, id, after);
    }
  }

  const { changes } = await owner.sync();
  const member = rows.all('memberships').find(({ userId }) => userId === owner.id)!;
  const byId = (list: readonly { id: string }[] = []) =>
    Object.fromEntries(list.map((row) => [row.id, row]));
  expect(TABLE_NAMES.filter((table) => !changes[table])).toEqual(['attachments']);
  for (const table of TABLE_NAMES) {
    expect(byId(changes[table])).toStrictEqual(
      byId(rows.all(table).filter((row) => canRead(rows, member, table, row))),
    );
  }
});

test('S1: a replayed op has the effect of one, even when the copies race', async () => {
  const { owner } = await createFamily(server);
  const id = await owner.insert('items', { title: 'Bins' });
  const note = owner.op('notes', 'insert', { id: randomUUID(), itemId: id, body: 'Green one' });
  const deletion = owner.op('items', 'delete', { id });
  const replies = await Promise.all([owner.send(note, note, deletion), owner.send(note, deletion)]);
  expect(replies.flat().map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);

  await owner.write('items', 'restore', { id });
  expect(await owner.send({ ...deletion, createdAt: server.clock.now() })).toEqual([
    { localId: deletion.localId, status: 200 },
  ]);
  expect((await owner.sync()).changes.notes).toHaveLength(1);

  await owner.send({ ...note, payload: { id: randomUUID(), itemId: id, body: 'Same localId' } });
  expect((await owner.sync()).changes.notes).toHaveLength(2);
});

test('each op of a batch gets its own answer', async () => {
  const { owner } = await createFamily(server);
  const id = randomUUID();
  const results = await owner.send(
    owner.op('items', 'insert', { id, title: 'First' }),
    { localId: 'bare' } as never,
    owner.op('items', 'insert', null),
    owner.op('items', 'update', { id, title: 'Nul \0', '\0': '\ud800' }),
    owner.op('briefingReads', 'insert', { itemId: id, version: { '\0\ud800': 'a' } }),
    owner.op('reminders', 'insert', {}),
    owner.op('items', 'update', { id: randomUUID(), title: 'Gone' }),
    owner.op('items', 'update', { id: id.toUpperCase(), title: 'Second' }),
    owner.op('items', 'update', { id, title: 'Stale' }, addMs(server.clock.now(), -HOUR_MS)),
  );
  expect(results.map(({ status }) => status)).toEqual([
    200, 422, 422, 422, 422, 403, 404, 200, 409,
  ]);
  expect((await owner.sync()).changes.items).toMatchObject([{ title: 'Second' }]);
});

test('S8: another household’s rows can’t be reached', async () => {
  const { householdId, owner } = await createFamily(server);
  const id = await owner.insert('items', { title: 'Ours' });
  const before = await owner.sync();
  const stranger = await signUp(server);
  await stranger.createHousehold();
  expect(await stranger.attempt('items', 'update', { id, title: 'Mine' })).toBe(404);
  expect(await stranger.attempt('items', 'insert', { id, title: 'Mine' })).toBe(404);
  stranger.householdId = householdId;
  expect(await stranger.attempt('items', 'delete', { id })).toBe(403);
  expect(await owner.sync()).toEqual(before);
});

test('a batch is stored even when row security would refuse its net writes', async () => {
  const { owner, copilot } = await createFamily(server);
  const dueAt = server.clock.now();
  const id = await owner.insert('items', { title: 'Walk', dueAt, recurrence: 'FREQ=DAILY' });
  const newId = randomUUID();
  // Together these look like a copilot inserting an item in the owner's name.
  const results = await copilot.send(
    copilot.op('items', 'split', { id, newId, day: addMs(dueAt, 3 * DAY_MS).slice(0, 10) }),
    copilot.op('items', 'update', { id: newId, title: 'Long walk' }),
  );
  expect(results.map(({ status }) => status)).toEqual([200, 200]);
  expect((await owner.sync()).changes.items).toContainEqual(
    expect.objectContaining({ id: newId, title: 'Long walk' }),
  );
});

test('a batch that creates and completes an item is stored in one transaction', async () => {
  const { owner } = await createFamily(server);
  const id = randomUUID();
  await owner.send(
    owner.op('items', 'insert', { id, title: 'Bins' }),
    owner.op('occurrences', 'update', {
      id: occurrenceId({ id, seriesId: null }, null),
      status: 'done',
    }),
  );
  const stamps = await server.database.sql(
    'select stamp from items where id = $1 union select stamp from occurrences where item_id = $1',
    [id],
  );
  expect(stamps).toHaveLength(1);
});

test('an op that can’t be stored holds up no other, and its text stays out of the log', async () => {
  const { owner } = await createFamily(server);
  await server.database.sql(`alter table items add check (title <> 'Unstorable')`);
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const titles = ['Before', 'Unstorable', 'After'];
  const results = await owner.send(
    ...ids.map((id, index) => owner.op('items', 'insert', { id, title: titles[index] })),
  );
  expect(results.map(({ status }) => status)).toEqual([200, 422, 200]);
  expect(idsOf((await owner.sync()).changes.items)).toEqual([ids[0], ids[2]].sort());
  expect(server.errors()).toHaveLength(1);
  expect(server.logs.splice(0).join()).not.toContain('Unstorable');
});

test('row security holds a helper to completing, and everyone to their own notes', async () => {
  const { householdId, owner, helper } = await createFamily(server);
  const itemId = await owner.insert('items', { title: 'Bins', assigneeIds: [helper.id] });
  await owner.insert('items', { title: 'Hidden' });
  await helper.insert('notes', { itemId, body: 'On it' });
  await helper.write('occurrences', 'update', {
    id: occurrenceId({ id: itemId, seriesId: null }, null),
    status: 'done',
  });
  const as = (person: typeof owner, text: string) =>
    server.database.sqlAs(person.id, householdId, text);

  expect((await as(helper, 'select title from items')).rows).toEqual([{ title: 'Bins' }]);
  expect((await as(helper, `update items set title = 'Mine'`)).rowCount).toBe(0);
  expect((await as(helper, `update occurrences set status = 'open'`)).rowCount).toBe(1);
  for (const [person, text] of [
    [helper, 'update occurrences set override_start_at = now()'],
    [helper, `update occurrences set status = 'skipped'`],
    [helper, 'update notes set pinned_at = now()'],
    [owner, `update notes set body = 'Reworded'`],
    [owner, 'update items set created_by = gen_random_uuid()'],
    [owner, 'select from users'],
  ] as const) {
    await expect(as(person, text), text).rejects.toMatchObject({ code: '42501' });
  }
});

test('a batch past a limit is refused with the limit', async () => {
  const owner = await signUp(server);
  const { id: householdId } = await owner.createHousehold();
  const tooMany = await owner.call('POST', '/ops', {
    householdId,
    ops: Array(501).fill({ localId: 'a' }),
  });
  expect([tooMany.status, tooMany.body.error.message]).toEqual([
    422,
    'ops: A batch holds up to 500 ops.',
  ]);
  const tooBig = await owner.call('POST', '/ops', {
    householdId,
    ops: [{ localId: 'a'.repeat(4_200_000) }],
  });
  expect([tooBig.status, tooBig.body.error.message]).toEqual([
    413,
    expect.stringContaining('4 MB'),
  ]);
});
