// Standing × visibility × action, through the real routes.
import { randomUUID } from 'node:crypto';
import { RULES } from '@porchnote/core/ops/apply';
import { ITEM_TABLES, TABLE_NAMES } from '@porchnote/core/tables';
import { addDays } from '@porchnote/core/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from '../server/harness';
import type { Person } from '../support/client';
import { smallJpeg } from '../support/jpeg';
import { IN_HOUSEHOLD, ON_ITEMS, VISIBILITIES } from './expected';
import {
  furnishEvent,
  gatherVillage,
  sharingFor,
  STANDINGS,
  VERSION,
  type Village,
} from './village';

const server = serverForFile();
let village: Village;

beforeAll(async () => {
  village = await gatherVillage(server);
  await village.removeOne();
});

async function asEach(act: (person: Person) => Promise<number>) {
  const statuses = [];
  for (const standing of STANDINGS) statuses.push(await act(village[standing]));
  return statuses;
}

/** In an order in which one person can do them all. */
const opsOnEvent = ({ itemId, noteId, entryId, tickId, stepId, photoId, occurrenceId }) => [
  ['see', 'briefingReads', 'insert', { itemId, version: VERSION }],
  ['see', 'mutes', 'insert', { itemId }],
  ['see', 'mutes', 'delete', { itemId }],
  ['work', 'occurrences', 'update', { id: occurrenceId, status: 'done' }],
  ['work', 'occurrences', 'update', { id: occurrenceId, status: 'open' }],
  ['work', 'checklistEntries', 'update', { id: entryId, done: false }],
  ['work', 'stepTicks', 'insert', { id: randomUUID(), itemId, step: { id: stepId, text: 'Bath' } }],
  ['work', 'stepTicks', 'delete', { id: tickId }],
  ['work', 'notes', 'insert', { id: randomUUID(), itemId, body: 'Asleep' }],
  ['work', 'reactions', 'insert', { noteId, emoji: '🙏' }],
  ['work', 'reactions', 'delete', { noteId, emoji: '🙏' }],
  ['own', 'notes', 'update', { id: noteId, body: 'Reworded' }],
  ['own', 'notes', 'withdrawPhoto', { id: noteId }],
  ['manage', 'notes', 'update', { id: noteId, pinned: true }],
  ['manage', 'notes', 'delete', { id: noteId }],
  ['work', 'notes', 'restore', { id: noteId }],
  ['manage', 'caregiverInfo', 'insert', { itemId, contactsNote: 'Gran' }],
  ['manage', 'caregiverInfo', 'update', { itemId, emergencyNote: 'Call Gran' }],
  ['manage', 'checklistEntries', 'insert', { id: randomUUID(), itemId, text: 'Teeth' }],
  ['manage', 'checklistEntries', 'update', { id: entryId, text: 'Pyjamas' }],
  ['manage', 'checklistEntries', 'delete', { id: entryId }],
  ['manage', 'attachments', 'delete', { id: photoId }],
  ['manage', 'occurrences', 'update', { id: occurrenceId, overrideStartAt: server.clock.now() }],
  ['manage', 'occurrences', 'delete', { id: occurrenceId }],
  ['manage', 'occurrences', 'restore', { id: occurrenceId }],
  [
    'manage',
    'items',
    'update',
    { id: itemId, title: 'Swim', recurrence: 'FREQ=DAILY;INTERVAL=30' },
  ],
  [
    'manage',
    'items',
    'cover',
    { id: itemId, newId: randomUUID(), day: inDays(30), assigneeIds: [] },
  ],
  ['manage', 'items', 'split', { id: itemId, newId: randomUUID(), day: inDays(60) }],
  ['manage', 'items', 'delete', { id: itemId }],
  ['manage', 'items', 'restore', { id: itemId }],
  ['own', 'items', 'update', { id: itemId, visibility: 'private' }],
];
const inDays = (days: number) => addDays(server.clock.now().slice(0, 10), days);

const CRUD_OPS = ['insert', 'update', 'delete'];
const MANAGED_TABLES = [
  ['items', { title: 'Bins', visibility: 'household' }],
  ['folders', { name: 'Garden' }],
  ['categories', { name: 'Pets' }],
  ['carePeople', { name: 'Ada' }],
  ['careContacts', { name: 'Gran', phone: '555 0142' }],
];
const SINGLETON_TABLES = [
  ['households', { name: 'The Lees' }],
  ['homes', { address: '1 Elm Row' }],
];

const READING = { reminders: 'own', mutes: 'own', textVersions: 'manage' };

describe.each(VISIBILITIES)('on an item for %s', (visibility) => {
  test.each(STANDINGS)('%s reads and writes only what they may', async (standing) => {
    const person = village[standing];
    const expected = (right) => ON_ITEMS[right][visibility][STANDINGS.indexOf(standing)];
    const event = await furnishEvent(village.copilot, 'Night out', sharingFor(village, visibility));

    const { changes = {} } = (await person.call('GET', `/sync?householdId=${village.householdId}`))
      .body;
    const tables = ['items', ...ITEM_TABLES];
    const isTheCopilots = ({ id, itemId = id, userId = village.copilot.id }) =>
      itemId === event.itemId && userId === village.copilot.id;
    expect(tables.filter((table) => changes[table]?.some(isTheCopilots))).toEqual(
      tables.filter((table) => expected(READING[table] ?? 'see') === 200),
    );

    // A photo's address names no household, so to a non-member it is simply not there.
    const isMember = standing !== 'removed' && standing !== 'outsider';
    const download = await person.call('GET', `/attachments/${event.photoId}`);
    const upload = await person.call(
      'POST',
      `/items/${event.itemId}/attachments`,
      await smallJpeg(),
    );
    expect([download.status, upload.status]).toEqual(
      isMember ? [expected('see'), expected('manage')] : [404, 404],
    );

    const ops = opsOnEvent(event);
    const results = await person.send(
      ...ops.map(([, table, op, payload]) => person.op(table, op, payload)),
    );
    const named = ([, table, op, payload], status) =>
      `${table} ${op} ${Object.keys(payload)}: ${status}`;
    expect(ops.map((op, index) => named(op, results[index].status))).toEqual(
      ops.map((op) => named(op, expected(op[0]))),
    );
  });
});

test('the permission tables cover every op', () => {
  const allOps = Object.entries(RULES).flatMap(([table, rules]) =>
    Object.keys(rules ?? {}).map((op) => `${table} ${op}`),
  );
  const coveredOps = [
    ...opsOnEvent({}).map(([, table, op]) => `${table} ${op}`),
    ...MANAGED_TABLES.flatMap(([table]) => CRUD_OPS.map((op) => `${table} ${op}`)),
    ...SINGLETON_TABLES.map(([table]) => `${table} update`),
    'notes see',
  ];
  expect(allOps.filter((op) => !coveredOps.includes(op))).toEqual([]);
});

test.each(VISIBILITIES)(
  'only readers mark a note as seen on an item for %s',
  async (visibility) => {
    const { copilot } = village;
    const itemId = await copilot.insert('items', {
      title: 'Bins',
      ...sharingFor(village, visibility),
    });
    const noteId = await copilot.insert('notes', { itemId, body: 'Green one' });

    await asEach((person) => person.attempt('notes', 'see', { ids: [noteId] }));

    const expectedReaders = STANDINGS.filter(
      (standing, index) => standing !== 'copilot' && ON_ITEMS.see[visibility][index] === 200,
    );
    const note = (await copilot.sync()).changes.notes.find(({ id }) => id === noteId);
    expect(note.seenBy).toEqual(expectedReaders.map((standing) => village[standing].id));
  },
);

describe('in the household', () => {
  test.each(MANAGED_TABLES)('only managers insert, update and delete %s', async (table, fields) => {
    for (const op of CRUD_OPS) {
      const statuses = await asEach(async (person) => {
        const id = op === 'insert' ? randomUUID() : await village.owner.insert(table, fields);
        return person.attempt(table, op, { id, ...fields });
      });
      expect([op, statuses]).toEqual([op, IN_HOUSEHOLD.managers]);
    }
  });

  test.each(SINGLETON_TABLES)('only managers update %s', async (table, fields) => {
    const payload = { id: village.householdId, ...fields };
    expect(await asEach((person) => person.attempt(table, 'update', payload))).toEqual(
      IN_HOUSEHOLD.managers,
    );
  });

  test('helpers get the members, folders and categories, and none of the other lists', async () => {
    const listsOf = async (person: Person) => {
      const { changes } = await person.sync();
      return TABLE_NAMES.filter(
        (table) => changes[table] && !['items', ...ITEM_TABLES].includes(table),
      );
    };
    const shared = ['households', 'memberships', 'categories', 'folders'];
    expect(await listsOf(village.assigned)).toEqual(shared);
    expect((await listsOf(village.copilot)).sort()).toEqual(
      [...shared, 'invites', 'carePeople', 'careContacts', 'homes'].sort(),
    );
  });

  test.each([
    ['helper', 'managers'],
    ['copilot', 'owner'],
  ])('a %s is invited, invited again and uninvited by the %s', async (role, who) => {
    const request = () => ({
      householdId: village.householdId,
      email: `${randomUUID()}@example.com`,
      role,
    });
    const pending = async () => (await village.owner.ok('POST', '/invites', request())).id;
    for (const act of [
      (person) => person.call('POST', '/invites', request()),
      async (person) => person.call('POST', `/invites/${await pending()}/resend`),
      async (person) => person.call('DELETE', `/invites/${await pending()}`),
    ]) {
      expect(await asEach((person) => act(person).then(plainStatus))).toEqual(IN_HOUSEHOLD[who]);
    }
  });

  test('only the owner changes roles, removes others and deletes the household', async () => {
    const household = `/households/${village.householdId}`;
    const member = `${household}/members/${(await village.owner.addMember('Kit', 'helper')).id}`;
    for (const request of [
      ['PATCH', member, { role: 'copilot' }],
      ['DELETE', member],
      ['DELETE', household],
    ]) {
      // The owner goes last, since nothing is left to refuse after them.
      const statuses = [];
      for (const standing of [...STANDINGS].reverse()) {
        statuses.unshift(plainStatus(await village[standing].call(...request)));
      }
      expect(statuses).toEqual(IN_HOUSEHOLD.owner);
    }
  });
});

const plainStatus = ({ status }) => (status === 204 ? 200 : status);
