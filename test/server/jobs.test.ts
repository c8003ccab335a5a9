import { briefingVersion } from '@porchnote/core/briefing';
import { addDays, addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { call, createFamily, signUp, type Person } from '../support/client';
import { until } from '../support/until';
import { serverForFile } from './harness';

const server = serverForFile();
const fromNow = (ms: number) => addMs(server.clock.now(), ms);
const subjectsFor = (person: Person, pattern: RegExp) =>
  server.mailbox
    .to(person.email, pattern)
    .map(({ subject }) => subject)
    .sort();

async function pass(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
}

test('mail is tried again when SMTP was down, and waits unreadable', async () => {
  await server.mailbox.stop();
  expect((await call(server, 'POST', '/auth/code', { email: 'patient@example.com' })).status).toBe(
    204,
  );
  const waiting = await until('a failed try', async () => {
    const [job] = await server.database.sql(
      'select payload, last_error from graphile_worker._private_jobs where last_error is not null',
    );
    return job;
  });
  await server.mailbox.resume();
  const code = await server.mailbox.code('patient@example.com');
  expect(JSON.stringify(waiting) + server.logs.join()).not.toMatch(
    new RegExp(`\\b${code}\\b|patient`),
  );
});

test('an SMTP failure is logged with its error code', async () => {
  await server.mailbox.stop();
  await call(server, 'POST', '/auth/code', { email: 'logged@example.com' });
  const entry = await until('the log entry', () =>
    server.logs.map((line) => JSON.parse(line)).find(({ job }) => job === 'mail'),
  );
  await server.mailbox.resume();
  await server.mailSettled();
  expect(entry.fault.code).toBe('ESOCKET');
});

test('mail that a dead process was sending goes out', async () => {
  await server.mailbox.stop();
  await call(server, 'POST', '/auth/code', { email: 'stranded@example.com' });
  await until('a failed try', async () => {
    const [job] = await server.database.sql(`update graphile_worker._private_jobs
      set locked_by = 'gone', locked_at = now() - interval '4 min', run_at = now()
      where last_error is not null and locked_at is null returning id`);
    return job;
  });
  await server.mailbox.resume();
  await server.runJobs();
  expect(server.mailbox.to('stranded@example.com')).toHaveLength(1);
});

test('a mention is e-mailed once, if it is still unread, visible and wanted after 10 minutes', async () => {
  const { owner, copilot, helper } = await createFamily(server);
  await copilot.ok('PATCH', '/me', { prefs: { mentionEmails: false } });
  const mention = async (title: string) => {
    const itemId = await owner.insert('items', { title, assigneeIds: [helper.id] });
    return {
      itemId,
      id: await owner.insert('notes', {
        itemId,
        body: 'Key under the pot',
        mentionIds: [helper.id, copilot.id],
      }),
    };
  };
  const unread = await mention('Unread');
  await helper.write('notes', 'see', { ids: [(await mention('Read')).id] });
  await helper.write('mutes', 'insert', await mention('Muted'));
  await owner.write('notes', 'delete', await mention('Deleted'));
  await owner.write('items', 'update', { id: (await mention('Unshared')).itemId, assigneeIds: [] });

  await pass(8 * MINUTE_MS);
  expect(subjectsFor(helper, /mentioned/)).toEqual([]);
  await pass(2 * MINUTE_MS);
  await pass(HOUR_MS);
  expect(subjectsFor(helper, /mentioned/)).toEqual(['Maya mentioned you on “Unread”']);
  expect(subjectsFor(copilot, /mentioned/)).toEqual([]);
  const [mail] = server.mailbox.to(helper.email, /mentioned/);
  expect(mail.text).toContain(`http://porchnote.test/item/${unread.itemId}?noteId=${unread.id}`);
  expect(JSON.stringify(mail)).not.toContain('Key under');
});

test('a changed briefing is e-mailed to its stale readers, and an incident to the managers', async () => {
  const { owner, copilot, helper } = await createFamily(server);
  const itemId = await owner.insert('items', {
    kind: 'event',
    title: 'Night out',
    startAt: fromNow(DAY_MS),
    assigneeIds: [helper.id],
  });
  const brief = (emergencyNote: string) =>
    owner.write('caregiverInfo', 'update', { itemId, emergencyNote });
  const confirm = async (reader: Person) =>
    reader.write('briefingReads', 'insert', {
      itemId,
      version: briefingVersion((await reader.sync()).changes.caregiverInfo![0]),
    });
  await brief('Peanuts');
  await confirm(helper);
  await confirm(copilot);
  await brief('Peanuts and egg');
  await brief('Peanuts and eggs');
  await confirm(copilot);
  await pass(11 * MINUTE_MS);
  await pass(11 * MINUTE_MS);
  expect(server.mailbox.to(helper.email, /briefing/)).toMatchObject([
    { text: expect.stringContaining(`/item/${itemId}/briefing`) },
  ]);
  expect(subjectsFor(copilot, /briefing/)).toEqual([]);

  await helper.insert('notes', { itemId, logKind: 'incident', body: 'Bumped head' });
  await server.mailSettled();
  expect([owner, copilot, helper].map((person) => subjectsFor(person, /incident/).length)).toEqual([
    1, 1, 0,
  ]);
});

async function plannerAt(time: string) {
  server.clock.set(`${addDays(server.clock.now().slice(0, 10), 1)}T${time}:00Z`);
  const person = await signUp(server);
  await person.createHousehold();
  const plan = async (title: string, dueAt: string) => {
    const itemId = await person.insert('items', { title, dueAt, reminderOffsets: [0] });
    return (await person.sync()).changes.reminders!.find((reminder) => reminder.itemId === itemId)!;
  };
  return { person, plan };
}

test('R6: a reminder is e-mailed only if no device held it when it was due', async () => {
  const { person, plan } = await plannerAt('12:00');
  const dueAt = fromNow(15 * MINUTE_MS);
  const report = (...reminders: object[]) =>
    person.ok('PUT', '/me/device', { platform: 'ios', reminders });
  await plan('Unknown', dueAt);
  const [held, dropped, moved] = [
    await plan('Held', dueAt),
    await plan('Dropped', dueAt),
    await plan('Moved', addMs(dueAt, HOUR_MS)),
  ];
  await report(held, dropped, moved);
  await report(held, moved);
  await person.write('items', 'update', { id: moved.itemId, dueAt });
  await person.write('occurrences', 'update', {
    id: (await plan('Done', dueAt)).occurrenceId,
    status: 'done',
  });

  server.clock.set(dueAt);
  await report(moved);
  await server.runJobs();
  expect(subjectsFor(person, /Reminder/)).toEqual([]);
  await Promise.all([pass(MINUTE_MS), pass(MINUTE_MS)]);
  expect(subjectsFor(person, /Reminder/)).toEqual([
    'Reminder: Dropped',
    'Reminder: Moved',
    'Reminder: Unknown',
  ]);
});

test('reminder e-mails wait out quiet hours, never come an hour late, and can be turned off', async () => {
  const { person, plan } = await plannerAt('21:00');
  await person.ok('PATCH', '/me', { prefs: { quietStart: '22:00', quietEnd: '07:00' } });
  await plan('At night', fromNow(2 * HOUR_MS));
  await plan('Missed', fromNow(12 * HOUR_MS));
  await plan('Unwanted', fromNow(15 * HOUR_MS));
  await pass(2 * HOUR_MS + 5 * MINUTE_MS);
  expect(subjectsFor(person, /Reminder/)).toEqual([]);
  await pass(8 * HOUR_MS);
  await pass(3 * HOUR_MS);
  await person.ok('PATCH', '/me', { prefs: { reminderEmails: false } });
  await pass(2 * HOUR_MS);
  expect(subjectsFor(person, /Reminder/)).toEqual(['Reminder: At night']);
});

test('after 100 days down, series catch up and deleted items are gone', async () => {
  const { person } = await plannerAt('08:00');
  await person.insert('items', {
    title: 'Walk',
    dueAt: fromNow(HOUR_MS),
    recurrence: 'FREQ=DAILY',
    reminderOffsets: [0],
  });
  const itemId = await person.insert('items', { title: 'Old' });
  await person.insert('notes', { itemId, body: 'Old news' });
  await person.write('items', 'delete', { id: itemId });
  await pass(100 * DAY_MS);

  const { occurrences, reminders } = (await person.sync()).changes;
  expect(new Set(occurrences!.map(({ day }) => day)).size).toBe(161);
  expect(reminders!.filter(({ state }) => state === 'scheduled')).toHaveLength(61);
  expect(await server.database.sql('select from notes where item_id = $1', [itemId])).toEqual([]);
});
