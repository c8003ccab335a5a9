// Good requests with a few values spoiled by seeded dice. None may end in a server error.
// ROUNDS sets how many each route and op gets, and FIRST_SEED which.
import { randomUUID } from 'node:crypto';
import { RULES } from '@porchnote/core/ops/apply';
import { addDays } from '@porchnote/core/time';
import { pino } from 'pino';
import { beforeAll, expect, test } from 'vitest';
import { createApp } from '../../backend/src/app';
import { furnishEvent, VERSION } from '../permissions/village';
import { serverForFile } from '../server/harness';
import { createFamily, openSocket } from '../support/client';
import { seededDice, type Dice } from '../support/dice';
import { smallJpeg } from '../support/jpeg';

const ROUNDS = Number(process.env.ROUNDS ?? 40);
const FIRST_SEED = process.env.FIRST_SEED ?? '1';

const ODD = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308, [], [null], [[]], {}, { length: 1e9 }],
  ...[{ toString: 1 }, { '\0': '\ud800' }, JSON.parse('{"__proto__": {"id": 1}}')],
];
const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x\udc00',
    '%',
    '%00',
    `'"\\`,
    '\r\nBcc: x',
    'ß'.repeat(5000),
  ],
  ...['constructor', '__proto__', 'Mars/Olympus', '+05:00', 'etc/gmt+12', 'Pacific/Kiritimati'],
  ...[
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=1e9',
    'FREQ=MONTHLY;BYMONTHDAY=31',
    'FREQ=WEEKLY;BYDAY=,',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const ODD_DAYS = [
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '+099999-01-01',
  '2030-02-30',
];
const ODD_TIMES = [
  'T00:00:00+23:59',
  'T23:59:59.999999999-23:59',
  'T24:00:00Z',
  'T23:59:60Z',
  'T00:00:00Z',
];

/** Half the time the new value is of the same kind as the old, so that it gets past the first check. */
function spoil(dice: Dice, value, knownIds: string[]) {
  const { oneIn, pick } = dice;
  if (oneIn(2)) return pick([...ODD, ...ODD_TEXTS]);
  if (typeof value === 'object' && value) {
    const key = pick([...Object.keys(value), '\0', '\ud800', pick(ODD_TEXTS)]);
    return Object.assign(structuredClone(value), { [key]: spoil(dice, value[key], knownIds) });
  }
  if (typeof value !== 'string') return pick(ODD);
  if (/^\d{4}-/.test(value)) return pick(ODD_DAYS) + (value.includes('T') ? pick(ODD_TIMES) : '');
  return pick(value.length === 36 ? knownIds : ODD_TEXTS);
}

function spoilSome(dice: Dice, good: object, knownIds: string[]) {
  const spoiled = { ...good };
  for (let count = dice.below(3); count > 0; count--) {
    const key = dice.pick(Object.keys(good));
    spoiled[key] = spoil(dice, good[key], knownIds);
  }
  return spoiled;
}

const server = serverForFile();
let family;
let foreignIds: string[];
beforeAll(async () => {
  family = await createFamily(server);
  const { owner, householdId } = await createFamily(server);
  foreignIds = [owner.id, householdId, ...Object.values(await furnishEvent(owner, 'Theirs'))];
});

const OPS = Object.entries(RULES).flatMap(([table, rules]) =>
  Object.entries(rules ?? {}).map(([op, { schema }]) => [table, op, Object.keys(schema.shape)]),
);

test.each(OPS)('the op %s %s', async (table, op, fields) => {
  const dice = seededDice(FIRST_SEED + table + op);
  const { owner, helper, householdId } = family;
  const now = server.clock.now();
  const event = await furnishEvent(owner, 'Night out', { assigneeIds: [helper.id] });
  const { itemId, noteId, personId, contactId } = event;
  await owner.write('items', 'update', { id: itemId, recurrence: 'FREQ=WEEKLY' });
  // The recurrence replaces the one-off occurrence, and the step tick follows it.
  const { stepTicks } = (await owner.sync()).changes;
  const { occurrenceId } = stepTicks.find(({ id }) => id === event.tickId);
  const [folderId, categoryId] = [
    await owner.insert('folders', { name: 'A' }),
    await owner.insert('categories', { name: 'B' }),
  ];
  const rowIds = {
    ...{
      households: householdId,
      categories: categoryId,
      folders: folderId,
      items: itemId,
      notes: noteId,
    },
    ...{
      occurrences: occurrenceId,
      stepTicks: event.tickId,
      checklistEntries: event.entryId,
    },
    ...{ carePeople: personId, careContacts: contactId, attachments: event.photoId },
  };
  const step = { id: event.stepId, time: '19:00', text: 'Bath', isMedicine: true };
  const goodValues = () => ({
    ...{ id: op === 'insert' ? randomUUID() : rowIds[table], newId: randomUUID(), ids: [noteId] },
    ...{ itemId, noteId, folderId, categoryId, parentId: op === 'insert' ? folderId : null },
    ...{
      occurrenceId: dice.pick([null, occurrenceId]),
      day: addDays(now.slice(0, 10), dice.below(90)),
    },
    ...{
      startAt: now,
      endAt: now,
      dueAt: now,
      loggedAt: now,
      overrideStartAt: now,
      birthDate: '2020-02-29',
    },
    ...{ allDay: dice.oneIn(2), done: true, pinned: true, isPet: false, withAddress: true },
    ...{ kind: table === 'items' ? 'event' : 'doctor', visibility: 'assignees', status: 'done' },
    ...{
      assigneeIds: [helper.id],
      sharedWithIds: [],
      mentionIds: [helper.id],
      reminderOffsets: [1440],
    },
    ...{
      recurrence: 'FREQ=MONTHLY',
      timeZone: 'Asia/Tokyo',
      colour: '#123456',
      icon: 'tag',
      emoji: '👍',
    },
    ...{
      sortOrder: 1,
      position: 1,
      photoCount: 1,
      logKind: 'meal',
      logFor: ['Ada'],
      version: VERSION,
    },
    ...{
      step,
      steps: [step],
      personIds: [personId],
      contactIds: [contactId],
      before: { description: '', steps: [] },
    },
  });
  const knownIds = [...Object.values(rowIds), helper.id, ...foreignIds];
  const nextOp = () => {
    const good = goodValues();
    const payload = Object.fromEntries(
      fields.map((field) => [field, field in good ? good[field] : 'Text 55']),
    );
    const whole = owner.op(table, op, spoilSome(dice, payload, knownIds));
    return dice.oneIn(5)
      ? { ...spoilSome(dice, whole, knownIds), localId: dice.pick(ODD_TEXTS) }
      : whole;
  };

  const results = [];
  for (let round = 0; round < ROUNDS; round += 10) {
    const sender = round % 40 ? owner : helper;
    results.push(...(await sender.send(...Array.from({ length: 25 }, nextOp))));
  }
  expect(results.filter(({ error }) => error?.code === 'not_stored')).toEqual([]);
  expect(results.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 422]));
});

test('what those ops left behind can be synced and tended', async () => {
  server.clock.advance(40 * 86_400_000);
  await server.runJobs();
  expect((await family.owner.sync()).changes.items.length).toBeGreaterThan(0);
});

const { routes } = createApp({}, pino(), { settings: { publicUrl: 'http://porchnote.test' } });
const ROUTES = [...new Set(routes.map(({ method, path }) => `${method} ${path}`))].filter(
  (route) => !route.startsWith('ALL'),
);

test.each(ROUTES)('%s', async (route) => {
  const dice = seededDice(FIRST_SEED + route);
  const [method, pattern] = route.split(' ');
  // These may end the household or the session.
  const { owner, helper, householdId } = /^DELETE|sign-out/.test(route)
    ? await createFamily(server)
    : family;
  const { itemId, noteId, photoId } = await furnishEvent(owner, 'Night out');
  const invite = await owner.invite(`${randomUUID()}@example.com`, 'helper');
  const [now, jpeg] = [server.clock.now(), await smallJpeg()];
  const id = pattern.startsWith('/invites') ? invite.id : photoId;
  const ids = { id, householdId, userId: helper.id, itemId, noteId };
  const knownIds = [...Object.values(ids), ...foreignIds];
  const { email, token } = invite;
  const bodies = {
    auth: {
      email,
      code: '123456',
      password: 'long enough',
      displayName: 'Kit',
      refreshToken: owner.session.refreshToken,
    },
    me: {
      displayName: 'Kit',
      prefs: { digestTime: '07:00' },
      password: 'long enough',
      currentPassword: 'long enough',
      platform: 'ios',
      reminders: [{ id, fireAt: now }],
    },
    households: { name: 'Home', timeZone: 'UTC', role: 'helper' },
    invites: { householdId, email, role: 'helper', token },
    ops: { householdId, ops: [owner.op('mutes', 'insert', { itemId })] },
  };
  const inUrl = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed(),
    );

  const failures = [];
  for (let round = 0; round < ROUNDS; round++) {
    const page = [now, now, 'notes', now, id].map((part) =>
      dice.oneIn(5) ? inUrl(spoil(dice, part, knownIds)) : part,
    );
    const given = spoilSome(
      dice,
      { ...ids, since: now, size: 'thumb', page: dice.pick(['', page.join('_')]) },
      knownIds,
    );
    const query = Object.entries(given).map(([key, value]) => `${key}=${inUrl(value)}`);
    const path = `${pattern.replace(/:(\w+)/g, (_, name) => inUrl(given[name]))}?${query.join('&')}`;
    const good = bodies[pattern.split('/')[1]];
    const body = Buffer.from(
      /photo$|attachments$/.test(pattern)
        ? jpeg
        : `${JSON.stringify(dice.oneIn(10) ? dice.pick(ODD) : spoilSome(dice, good ?? {}, knownIds))}`,
    );
    if (dice.oneIn(body.equals(jpeg) ? 2 : 10)) body[dice.below(body.length)] = dice.below(256);
    const reply = await fetch(server.url + path, {
      method,
      headers: { Authorization: `Bearer ${owner.session.accessToken}` },
      body:
        method === 'GET'
          ? undefined
          : body.subarray(0, dice.oneIn(8) ? dice.below(body.length) : undefined),
    });
    await reply.arrayBuffer();
    if (reply.status >= 500) failures.push([path, String(body)]);
  }
  expect(failures).toEqual([]);
});

test('a socket that opens with nonsense is closed', async () => {
  const sockets = await Promise.all(
    [...ODD, ...ODD_TEXTS].map((token) => openSocket(server, token)),
  );
  const codes = await Promise.all(sockets.map(({ closed }) => closed));
  expect(new Set(codes)).toEqual(new Set([4401, 1009]));
});
