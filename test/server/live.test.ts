import { randomUUID } from 'node:crypto';
import { LIMITS } from '@porchnote/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { call, createFamily, openSocket, Person, signUp } from '../support/client';
import { startTestServer } from '../support/server';
import { serverForFile } from './harness';

const server = serverForFile();

test('an item is announced to those who see it or just lost it, and to nobody else', async () => {
  const { householdId, owner, copilot, helper } = await createFamily(server);
  const [manager, sitter] = [await copilot.listen(), await helper.listen()];
  const hidden = await owner.insert('items', { title: 'Gift' });
  const id = await owner.insert('items', { title: 'Bins', assigneeIds: [helper.id] });
  await manager.heard({ type: 'item.changed', id: hidden, householdId });
  await sitter.heard({ type: 'item.changed', id });
  expect(JSON.stringify(sitter.messages.splice(0))).not.toContain(hidden);

  await owner.write('items', 'update', { id, assigneeIds: [] });
  await owner.insert('notes', { itemId: id, body: 'No longer theirs' });
  await owner.insert('folders', { name: 'School' });
  await sitter.heard({ type: 'household.changed', id: householdId });
  expect(sitter.messages.map(({ type }) => type)).toEqual(['item.changed', 'household.changed']);

  await owner.ok('DELETE', `/households/${householdId}/members/${helper.id}`);
  await sitter.heard({ type: 'account.changed' });
});

test('a full batch and a sign-out both reach a socket on another server', async () => {
  const other = await startTestServer({ beside: server });
  onTestFinished(other.stop);
  const owner = await signUp(server);
  await owner.createHousehold();
  const socket = await new Person(other, owner.session).listen();
  const ids = Array.from({ length: LIMITS.opsInBatch }, () => randomUUID());
  await owner.send(...ids.map((id) => owner.op('items', 'insert', { id, title: 'Job' })));
  await call(server, 'POST', '/auth/sign-out', owner.session);
  expect(await socket.closed).toBe(4401);
  expect(socket.messages.filter(({ type }) => type === 'item.changed').map(({ id }) => id)).toEqual(
    ids,
  );

  for (const token of [owner.session.accessToken, 'nonsense']) {
    const refused = await openSocket(other, token);
    expect([await refused.closed, refused.messages]).toEqual([4401, []]);
  }
});

test('a write that is rolled back is not announced', async () => {
  const { owner, copilot } = await createFamily(server);
  const socket = await copilot.listen();
  await server.database.sql(`alter table items add check (title <> 'Unstorable')`);
  const rejectedId = randomUUID();

  await owner.attempt('items', 'insert', { id: rejectedId, title: 'Unstorable' });
  server.logs.length = 0;

  await socket.heard({ id: await owner.insert('items', { title: 'Stored' }) });
  expect(JSON.stringify(socket.messages)).not.toContain(rejectedId);
});

test('one socket too many is turned away', async () => {
  const person = await signUp(server);
  await Promise.all(Array.from({ length: LIMITS.socketsPerUser }, () => person.listen()));
  expect(await (await openSocket(server, person.session.accessToken)).closed).toBe(4429);
});

test('after its database connections are cut, the server nudges its sockets and carries on', async () => {
  const { householdId, owner } = await createFamily(server);
  const socket = await owner.listen();
  await server.database.cutConnections();
  await socket.heard({ type: 'household.changed', id: householdId });
  await socket.heard({ id: await owner.insert('items', { title: 'Still here' }) });
  expect((await signUp(server, 'Newcomer')).session.user.displayName).toBe('Newcomer');
});
