import { afterEach, beforeEach, expect, test } from 'vitest';
import { signUp } from '../../test/support/client';
import { startTestServer, type TestServer } from '../../test/support/server';
import { ensureDemoSeeded } from './seed';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function readNextMail(to: string) {
  const { subject, text } = await server.mailbox.take(to, /code$|invited you/);
  return `${subject}\n${text}`;
}

const seedDemo = (nextMail = readNextMail) =>
  ensureDemoSeeded({ databaseUrl: server.database.url, apiUrl: server.url, nextMail });
const listHouseholds = () => server.database.sql('select id, name from households order by name');
const backdateSeed = () => server.database.sql('update dev.completed_seeds set day = day - 7');

test('a start on a later day keeps the demo household', async () => {
  await seedDemo();
  const expectedHouseholds = await listHouseholds();
  await backdateSeed();

  await seedDemo();

  expect(await listHouseholds()).toEqual(expectedHouseholds);
});

test('a start after an interrupted seed creates one complete demo household', async () => {
  const failAtLastUser = async (to: string) => {
    const mail = await readNextMail(to);
    if (to === 'rosa@example.com') throw new Error('Interrupted');
    return mail;
  };
  await expect(seedDemo(failAtLastUser)).rejects.toThrow('Interrupted');

  await seedDemo();

  expect(await listHouseholds()).toHaveLength(1);
  expect(await server.database.sql('select from memberships')).toHaveLength(4);
});

test('a database with other accounts gets no demo logins', async () => {
  const { email } = await signUp(server);

  expect(await seedDemo()).toBe(false);
  expect(await server.database.sql('select email from users')).toEqual([{ email }]);
});
