// Brings the database up to date, and refuses to serve from one whose row security doesn't work.
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations, type Logger } from 'graphile-worker';
import type pg from 'pg';
import { createPool } from './database';
import { REQUEST_ROLE } from './policies';
import { TABLE_SQL } from './synced';

/** SQL_ASCII stores UTF-8 bytes unconverted. Every other encoding rejects some of what users type. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function checkPrerequisites(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ encoding: string; isOwner: boolean }>(
    `select getdatabaseencoding() as encoding, pg_has_role($1, 'member') as "isOwner"`,
    [REQUEST_ROLE],
  );
  const { encoding, isOwner } = rows[0]!;
  if (!isOwner) throw new Error('The login must own the database.');
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw new Error(`The database encoding is ${encoding}. Create it with --encoding UTF8.`);
  }
}

async function checkRowSecurity(client: pg.PoolClient): Promise<void> {
  await client.query(`begin;
    insert into households (id, household_id, stamp, name, time_zone, owner_id, created_at, edits)
      select id, id, now(), '', 'UTC', id, now(), '{}' from gen_random_uuid() id;
    set local role ${REQUEST_ROLE}`);
  const { rows } = await client.query<{ name: string }>(
    `select name from unnest($1::text[]) name where not row_security_active(name)
      union select 'households' from households`,
    [Object.values(TABLE_SQL).map(({ name }) => name)],
  );
  await client.query('rollback');
  if (rows.length > 0) {
    throw new Error(`Row security does not protect ${rows.map(({ name }) => name).join(', ')}.`);
  }
}

/** Processes that start together take turns. The lock ends with its connection. */
export async function prepareDatabase(connectionString: string, logger: Logger): Promise<void> {
  const pgPool = createPool({ connectionString, max: 2 });
  const client = await pgPool.connect();
  try {
    await checkPrerequisites(client);
    await client.query(`select pg_advisory_lock(hashtext('porchnote migrations'))`);
    const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url).href);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool, logger });
    await checkRowSecurity(client);
  } finally {
    client.release();
    await pgPool.end();
  }
}
