// Sets up households, and runs the app's real engine on stand-in devices.
import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { TABLE_NAMES } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';
import { expect, onTestFinished, vi } from 'vitest';

import { createClient } from '../../src/auth/client';
import { TestDevice } from '../standIns/device';

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

export const addItem = (fields) => ({
  table: 'items',
  op: 'insert',
  payload: { id: randomUUID(), ...fields },
});
export const editItem = (id, fields) => ({
  table: 'items',
  op: 'update',
  payload: { id, ...fields },
});
export const deleteItem = (id) => ({ table: 'items', op: 'delete', payload: { id } });
export const addNote = (itemId, body) => ({
  table: 'notes',
  op: 'insert',
  payload: { id: randomUUID(), itemId, body },
});
export const complete = (itemId, status = 'done') => ({
  table: 'occurrences',
  op: 'update',
  payload: { id: occurrenceId({ id: itemId, seriesId: null }, null), itemId, status },
});

/** The app, running on a device. Launching again on the same device gives a second tab. */
export async function launch(device, extensions = []) {
  const client = createClient(device.ports(), extensions);
  onTestFinished(() => client.stop());
  await client.started;
  const notices = [];
  client.session?.notices.listen(({ text }) => notices.push(text));
  const home = () => client.session.store.getState().current;
  const send = (...changes) => home().send(changes);
  return {
    device,
    client,
    notices,
    home,
    send,
    userId: client.session?.user.id,
    state: () => home().store.getState(),
    sync: () => client.session.syncNow(),
    async add(fields) {
      const change = addItem(fields);
      await send(change);
      return change.payload.id;
    },
    titles: () =>
      home()
        .rows.all('items')
        .filter((item) => !item.deletedAt)
        .map((item) => item.title)
        .sort(),
    notes: (itemId) =>
      [...home().rows.find('notes', 'itemId', itemId)]
        .filter((note) => !note.deletedAt)
        .sort((a, b) => ascending(a.createdAt, b.createdAt))
        .map((note) => note.body),
    status: (itemId) => home().rows.find('occurrences', 'itemId', itemId)[0]?.status,
    unsent: () => Object.values(client.session.unsent.store.getState()),
    opsOnDisk: () =>
      [...device.storage.entries.values()].filter((text) => text.includes('"localId"')).length,
    everyRow: () =>
      TABLE_NAMES.map((table) => [...home().rows.all(table)].sort((a, b) => ascending(a.id, b.id))),
    async restart() {
      client.stop();
      const next = await launch(device, extensions);
      await next.home().loaded;
      return next;
    },
    async reconnect() {
      device.network.setOnline(true);
      await client.session.syncNow();
    },
  };
}

export async function join(world, owner, name, role) {
  const app = await launch(new TestDevice(world).holding(await world.signUp(name)));
  const { email } = app.client.session.user;
  await owner.client.session.backend.invite({ householdId: owner.home().id, email, role });
  await app.client.session.acceptInvite(await world.inviteToken(email));
  await app.sync();
  await owner.sync();
  return app;
}

export async function found(world, name = 'Maya') {
  const app = await launch(new TestDevice(world).holding(await world.signUp(name)));
  await app.client.session.createHousehold({ name: 'Home', timeZone: 'America/New_York' });
  await app.sync();
  return app;
}

/** Two parents, and one item that both of their devices have. */
export async function parents(world) {
  const maya = await found(world);
  const itemId = await maya.add({ title: 'Swimming' });
  await maya.sync();
  return { maya, dan: await join(world, maya, 'Dan', 'copilot'), itemId };
}

/** The device holds exactly what a first sync would give it. */
export async function expectConverged(app) {
  const { backend } = app.client.session;
  const pages = [await backend.sync({ householdId: app.home().id })];
  while (pages.at(-1).nextPage) {
    pages.push(await backend.sync({ householdId: app.home().id, page: pages.at(-1).nextPage }));
  }
  const fresh = TABLE_NAMES.map((table) =>
    pages.flatMap(({ changes }) => changes[table] ?? []).sort((a, b) => ascending(a.id, b.id)),
  );
  expect(app.everyRow()).toEqual(fresh);
}

/** A promise that a test opens by hand. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}
