import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDatabase, findPostgres, runSql } from '../../dev/database';

/** An empty database of its own. A server migrates it when it starts. */
export async function createTestDatabase() {
  const serverUrl = await findPostgres();
  const name = `porchnote_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(serverUrl, name);
  return {
    name,
    url,

    /** Past row security. */
    sql: (text: string, values?: unknown[]) => runSql<any>(url, text, values),

    /** Under the request role, as the server runs a person's statements. It is rolled back. */
    async sqlAs(userId: string, householdId: string, text: string, values?: unknown[]) {
      const client = new pg.Client(url);
      await client.connect();
      try {
        await client.query('begin; set local role pg_database_owner');
        await client.query('select act_as($1, $2)', [userId, householdId]);
        return await client.query(text, values);
      } finally {
        await client.end();
      }
    },

    cutConnections: () =>
      runSql(
        serverUrl,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [name],
      ),

    drop: () => runSql(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
