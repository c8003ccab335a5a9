// The compiled server, in processes of its own that are killed, cut off and doubled.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { idsOf } from '../server/harness';
import { createFamily, Person } from '../support/client';
import { startProductionServer } from '../support/productionServer';
import { createSurroundings } from '../support/surroundings';
import { until } from '../support/until';

// Inside the project, where its libraries are found.
const built = resolve(`dist/server-${randomUUID()}`);

beforeAll(() => {
  execFileSync(process.execPath, ['build.mjs', built], { cwd: 'backend' });
  return () => rm(built, { recursive: true });
});

async function start(options = {}) {
  const server = await startProductionServer({ entry: `${built}/main.mjs`, ...options });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

/** Sends 200 notes, and holds their transaction when its rows are written and not yet committed. */
async function stalledBatch({ database }, person: Person, itemId: string) {
  const blocker = new pg.Client(database.url).on('error', () => {});
  await blocker.connect();
  await blocker.query('begin; lock op_results in exclusive mode');
  const ops = Array.from({ length: 200 }, (_, index) =>
    person.op('notes', 'insert', {
      id: randomUUID(),
      itemId,
      logKind: index ? 'meal' : 'incident',
    }),
  );
  const reply = person
    .call('POST', '/ops', { householdId: person.householdId, ops })
    .catch(() => null);
  await until('the batch to stall', async () => {
    const waiting = await database.sql(
      `select from pg_locks join pg_database d on d.oid = database
        where datname = current_database() and relation = 'op_results'::regclass and not granted`,
    );
    return waiting.length > 0;
  });
  return { ops, reply, ids: ops.map(({ payload }) => payload.id), release: () => blocker.end() };
}

const mailJobs = ({ database }) =>
  database.sql(`select last_error from graphile_worker.jobs where task_identifier = 'mail'`);
const mailSent = (server) =>
  until('the mail to go', async () => (await mailJobs(server)).length === 0);

test.each([
  ['killed', undefined, (server) => server.kill('SIGKILL')],
  ['cut off from its database', 503, (server) => server.database.cutConnections()],
])(
  '%s in the middle of a batch, it keeps what it acknowledged and stores the retry once',
  async (_, status, fault) => {
    const server = await start();
    const { owner, copilot } = await createFamily(server);
    const itemId = await owner.insert('items', { title: 'Night out' });
    const acknowledged = await owner.insert('notes', { itemId, body: 'Before' });
    let socket = await copilot.listen();
    await mailSent(server);

    const batch = await stalledBatch(server, owner, itemId);
    await fault(server);
    expect((await batch.reply)?.status).toBe(status);
    await batch.release();
    if (status) await socket.heard({ type: 'household.changed' });
    else socket = await server.restart().then(() => copilot.listen());
    expect(idsOf((await copilot.sync()).changes.notes)).toEqual([acknowledged]);

    await owner.send(...batch.ops);
    await socket.heard({ id: itemId });
    expect(idsOf((await copilot.sync()).changes.notes)).toEqual(
      [acknowledged, ...batch.ids].sort(),
    );
    await mailSent(server);
    expect(server.mailbox.to(copilot.email, /incident/)).toHaveLength(1);
  },
);

test('on SIGTERM it closes its sockets, finishes the batch in hand, and exits cleanly', async () => {
  const server = await start();
  const { owner } = await createFamily(server);
  const socket = await owner.listen();
  const batch = await stalledBatch(server, owner, await owner.insert('items', { title: 'Bins' }));

  const exit = server.kill('SIGTERM');
  expect(await socket.closed).toBe(1001);
  await batch.release();
  expect((await batch.reply)?.status).toBe(200);
  expect(await exit).toBe(0);
  expect(await server.database.sql('select from notes')).toHaveLength(200);
  expect(server.logs.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50)).toEqual(
    [],
  );
});

test('two processes start together, pass on each other’s news, and do each job once', async () => {
  const beside = await createSurroundings();
  onTestFinished(async () => void (await beside.dispose()));
  const [one, two] = await Promise.all([start({ beside }), start({ beside })]);
  const { database, mailbox } = beside;
  const { owner, copilot } = await createFamily(one);
  const elsewhere = new Person(two, await copilot.ok('POST', '/auth/refresh', copilot.session));
  const sockets = [await owner.listen(), await elsewhere.listen()];
  await mailSent(one);
  await mailbox.stop();

  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  const titles = ['Bins', 'Dentist', 'Swimming', 'Taxes'];
  for (const [index, title] of titles.entries()) {
    const writer = index % 2 ? owner : elsewhere;
    const chore = {
      title,
      dueAt,
      recurrence: 'FREQ=WEEKLY',
      reminderOffsets: [0],
      assigneeIds: [owner.id],
    };
    const itemId = await writer.insert('items', chore);
    for (const socket of sockets) await socket.heard({ id: itemId });
    await elsewhere.insert('notes', { itemId, logKind: 'incident', mentionIds: [owner.id] });
  }
  await until('SMTP to fail', async () => (await mailJobs(one)).some((job) => job.last_error));
  expect(await Promise.all([one.kill(), two.kill()])).toEqual([0, 0]);

  // Both start with reminders, mentions and the daily upkeep all overdue.
  await database.sql(`update waiting_letters set due_at = now();
    update reminders set fire_at = date_trunc('minute', now()) - interval '2 min' where fire_at <= '${dueAt}';
    delete from occurrences where day > current_date + 30;
    delete from reminders where occurrence_id not in (select id from occurrences);
    update ledgers set tended_at = now() - interval '1 day'`);
  await mailbox.resume();
  await Promise.all([one.restart(), two.restart()]);
  const subjects = () =>
    mailbox.to(owner.email, /Reminder|incident|mention/).map(({ subject }) => subject);
  await until('every e-mail', () => subjects().length >= 3 * titles.length, 40_000);
  await until(
    'the upkeep',
    async () =>
      (await database.sql(`select from ledgers where tended_at > now() - interval '1 hour'`))
        .length,
  );
  await mailSent(one);

  expect(subjects().sort()).toEqual(
    titles
      .flatMap((title) => [
        `Reminder: ${title}`,
        `Dan logged an incident on “${title}”`,
        `Dan mentioned you on “${title}”`,
      ])
      .sort(),
  );
  expect(await database.sql('select from occurrences')).toHaveLength(9 * titles.length);
}, 120_000);

test('a missing setting stops the start, with its name', async () => {
  await expect(start({ env: { SMTP_URL: undefined } })).rejects.toThrow(
    'ended with 1:\nPorchnote could not start: SMTP_URL is not set.',
  );
});
