// Everything that a person is ever sent, searched for what they must not know.
import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../server/harness';
import { call, createFamily, signUp, type Person } from '../support/client';
import { smallJpeg } from '../support/jpeg';
import { addCards, furnishEvent, gatherVillage, VERSION, type Furnished } from './village';

const server = serverForFile();
const MARKER = 'Xyzzy';

async function pass(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
}

/** Keeps every reply, socket message and e-mail that a person gets. */
async function watch(person: Person) {
  const socket = await person.listen();
  onTestFinished(socket.close);
  const replies: unknown[] = [];
  let cursor = '';
  const ask = async (method: string, path: string, body?: unknown) => {
    const reply = await person.call(method, path, body);
    replies.push([...reply.headers], reply.body);
    return reply;
  };
  return {
    person,
    ask,
    async sync() {
      const path = `/sync?householdId=${person.householdId}`;
      await ask('GET', path);
      cursor = (await ask('GET', `${path}&since=${cursor}`)).body.cursor ?? '';
    },
    async allTheyGot() {
      // Notices arrive in order, so this one's arrival shows that no earlier one is on its way.
      const earlier = socket.messages.splice(0);
      await ask('PATCH', '/me', {});
      await socket.heard({ type: 'account.changed' });
      return JSON.stringify([replies, earlier, socket.messages, server.mailbox.to(person.email)]);
    },
  };
}

/** Tries every way to a row whose id one has somehow learnt. */
async function pry({ person, ask }: Awaited<ReturnType<typeof watch>>, ids: Furnished) {
  const { itemId, noteId, entryId, tickId, photoId, occurrenceId } = ids;
  const ops = [
    person.op('items', 'update', { id: itemId, title: 'Mine', before: { description: '' } }),
    person.op('items', 'restore', { id: itemId }),
    person.op('occurrences', 'update', { id: occurrenceId, status: 'done' }),
    person.op('notes', 'insert', { id: randomUUID(), itemId, body: 'Hello' }),
    person.op('notes', 'update', { id: noteId, pinned: true }),
    person.op('notes', 'see', { ids: [noteId] }),
    person.op('reactions', 'insert', { noteId, emoji: '👍' }),
    person.op('checklistEntries', 'update', { id: entryId, done: true }),
    person.op('stepTicks', 'delete', { id: tickId }),
    person.op('caregiverInfo', 'update', { itemId, withAddress: true }),
    person.op('briefingReads', 'insert', { itemId, version: VERSION }),
    person.op('attachments', 'delete', { id: photoId }),
  ].map((op, localId) => ({ ...op, localId }));
  const replies = [
    await ask('POST', '/ops', { householdId: person.householdId, ops }),
    await ask('GET', `/attachments/${photoId}`),
    await ask('GET', `/attachments/${photoId}?size=thumb`),
    await ask('POST', `/items/${itemId}/attachments?id=${photoId}`, await smallJpeg()),
  ];
  return replies.map(({ status, body }) => ({ status, body }));
}

test.each([
  ['private', ['owner', 'assigned', 'removed', 'outsider']],
  ['managers', ['assigned', 'removed', 'outsider']],
  ['assignees', ['assigned', 'removed', 'outsider']],
])(
  'nothing of an item for %s reaches %s, from its making to its purge',
  async (visibility, standings) => {
    const village = await gatherVillage(server);
    const { copilot } = village;
    const [maker, ...strangers] = await Promise.all(
      ['copilot', ...standings].map((each) => watch(village[each])),
    );
    const everyoneSyncs = () => Promise.all([maker, ...strangers].map(({ sync }) => sync()));
    await village.removeOne();
    await everyoneSyncs();

    const strangerIds = strangers.map(({ person }) => person.id);
    const event = await furnishEvent(copilot, MARKER, { visibility });
    const { itemId, personId, contactId, ...onIt } = event;
    if (visibility === 'private') {
      // The household's own lists are for every manager, whichever events use them.
      await copilot.write('carePeople', 'delete', { id: personId });
      await copilot.write('careContacts', 'delete', { id: contactId });
    } else await copilot.write('homes', 'update', { address: MARKER });
    await copilot.insert('notes', {
      itemId,
      body: MARKER,
      logKind: 'incident',
      mentionIds: strangerIds,
    });
    await copilot.write('caregiverInfo', 'update', { itemId, emergencyNote: `${MARKER}!` });
    await pass(HOUR_MS + 2 * MINUTE_MS);
    await everyoneSyncs();

    const nothing = Object.fromEntries(Object.keys(event).map((key) => [key, randomUUID()]));
    for (const stranger of strangers)
      expect(await pry(stranger, event)).toEqual(await pry(stranger, nothing));

    await copilot.write('checklistEntries', 'delete', { id: event.entryId });
    await copilot.write('notes', 'delete', { id: event.noteId });
    await everyoneSyncs();
    await copilot.write('items', 'delete', { id: itemId });
    await everyoneSyncs();
    await pass(31 * DAY_MS);
    await everyoneSyncs();

    const secrets = [MARKER, itemId, ...Object.values(onIt)];
    const foundIn = (text: string) => secrets.filter((secret) => text.includes(secret));
    expect(foundIn(await maker.allTheyGot())).toEqual(secrets);
    expect(server.mailbox.to(copilot.email, /^Reminder: Xyzzy/)).toHaveLength(1);
    for (const stranger of strangers) expect(foundIn(await stranger.allTheyGot())).toEqual([]);
    expect(foundIn(server.logs.join())).toEqual([]);
  },
);

test.each(['split', 'cover'])(
  'a helper who takes over by a %s gets the pins, and no trace of the earlier item',
  async (op) => {
    const { owner, helper } = await createFamily(server);
    const sitter = await watch(helper);
    await sitter.sync();
    const startAt = server.clock.now();
    const itemId = await owner.insert('items', {
      kind: 'event',
      title: 'Pick-up',
      description: MARKER,
      startAt,
      recurrence: 'FREQ=WEEKLY',
    });
    await owner.write('items', 'update', { id: itemId, description: 'Side gate' });
    await owner.insert('notes', { itemId, body: MARKER });
    const pinned = await owner.insert('notes', { itemId, body: 'Bring boots' });
    await owner.write('notes', 'update', { id: pinned, pinned: true });
    await owner.insert('checklistEntries', { itemId, text: 'Coat' });
    await owner.write('caregiverInfo', 'insert', { itemId, routinesNote: 'Snack' });
    const photo = await owner.ok('POST', `/items/${itemId}/attachments`, await smallJpeg());
    const day = addDays(startAt.slice(0, 10), 14);
    await owner.write('items', op, {
      id: itemId,
      newId: randomUUID(),
      day,
      assigneeIds: [helper.id],
    });
    await sitter.sync();

    await owner.write('items', 'update', { id: itemId, visibility: 'managers' });
    await owner.write('caregiverInfo', 'update', { itemId, whereabouts: MARKER });
    await owner.write('notes', 'update', {
      id: await owner.insert('notes', { itemId, body: MARKER }),
      pinned: true,
    });
    await sitter.sync();

    const got = await sitter.allTheyGot();
    const foundOf = (texts: string[]) => texts.filter((text) => got.includes(text));
    expect(foundOf(['Side gate', 'Bring boots', 'Coat', 'Snack'])).toHaveLength(4);
    expect(foundOf([MARKER, itemId, photo.id])).toEqual([]);
  },
);

test('a late note on a managers-only series stays off a part that was since given to a helper', async () => {
  const { owner, copilot, helper } = await createFamily(server);
  const dueAt = server.clock.now();
  const day = addDays(dueAt.slice(0, 10), 7);
  const series = { title: 'Pick-up', dueAt, recurrence: 'FREQ=WEEKLY', visibility: 'managers' };
  const itemId = await owner.insert('items', series);
  const sharing = { visibility: 'assignees', assigneeIds: [helper.id] };
  await owner.write('items', 'split', { id: itemId, newId: randomUUID(), day, ...sharing });

  await copilot.insert('notes', { itemId, day, body: MARKER });

  expect(JSON.stringify(await helper.sync())).not.toContain(MARKER);
  expect(JSON.stringify(await owner.sync())).toContain(MARKER);
});

test('a helper gets no person, contact or address that isn’t on an event they can see', async () => {
  const { owner, helper } = await createFamily(server);
  const sitter = await watch(helper);
  await sitter.sync();
  await owner.write('homes', 'update', { address: MARKER });
  const elsewhere = await furnishEvent(owner, MARKER);
  const [unpicked, picked] = [await addCards(owner, MARKER), await addCards(owner, 'Ada')];
  const event = { kind: 'event', title: 'Night out', assigneeIds: [helper.id] };
  const itemId = await owner.insert('items', { ...event, startAt: server.clock.now() });
  const picks = ({ personId, contactId }) => ({ personIds: [personId], contactIds: [contactId] });
  await owner.write('caregiverInfo', 'insert', { itemId, ...picks(picked) });
  expect(
    await helper.attempt('caregiverInfo', 'update', {
      itemId,
      ...picks(unpicked),
      withAddress: true,
    }),
  ).toBe(403);
  await sitter.sync();
  await owner.write('carePeople', 'delete', { id: unpicked.personId });

  // Once the evening is over, its briefing stops following the household's lists.
  server.clock.advance(13 * HOUR_MS);
  await owner.write('carePeople', 'update', { id: picked.personId, conditions: MARKER });
  await sitter.sync();

  const got = await sitter.allTheyGot();
  expect(got).toContain('555 Ada');
  for (const secret of [MARKER, elsewhere.personId, ...Object.values(unpicked)])
    expect(got).not.toContain(secret);
});

test('no address, code, password or token reaches a log, or lies readable in the database', async () => {
  const [email, password] = ['quiet@example.com', 'correct horse battery'];
  const owner = await signUp(server, 'Maya', { email, password });
  const code = server.mailbox.to(email)[0].subject.slice(0, 6);
  await owner.createHousehold();
  const { token } = await owner.invite('guest@example.com', 'helper');
  const { accessToken, refreshToken } = owner.session;
  await call(server, 'GET', `/invite/${token}`);
  await call(server, 'POST', '/invites/preview', { token });
  await call(server, 'POST', '/auth/verify', { email, password: `${password}!` });
  await call(server, 'POST', '/auth/refresh', { refreshToken });

  const secrets = [password, token, accessToken, refreshToken.split('.')[0]];
  const [{ stored }] = await server.database.sql(
    `select schema_to_xml('public', true, false, '')::text as stored`,
  );
  expect(stored).toContain(email);
  for (const secret of secrets) expect(stored + server.logs.join()).not.toContain(secret);
  expect(server.logs.join()).not.toMatch(new RegExp(`@example|(?<!"pid":)\\b${code}\\b`));
});
