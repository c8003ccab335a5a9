// Seeds the demo household once per database.
import { runSql } from '../database';
import { seedCare } from './care';
import { day, DEMO_LOGINS, gatherFamily } from './family';
import { seedWeek } from './week';

interface SeedOptions {
  databaseUrl: string;
  apiUrl: string;
  /** Resolves to the subject and text of the next e-mail sent to `to`. */
  nextMail: (to: string) => Promise<string>;
}

/** False for a database that already had other accounts when `npm run dev` first opened it. */
async function isDemoDatabase(databaseUrl: string): Promise<boolean> {
  const rows = await runSql(
    databaseUrl,
    `select where to_regclass('dev.completed_seeds') is not null
      or not exists (select from users where email <> all ($1))`,
    [DEMO_LOGINS.map(({ email }) => email)],
  );
  return rows.length > 0;
}

/**
 * Redoes an interrupted seed, and leaves a completed one unchanged. Returns whether the database
 * has the demo.
 */
export async function ensureDemoSeeded({
  databaseUrl,
  apiUrl,
  nextMail,
}: SeedOptions): Promise<boolean> {
  if (!(await isDemoDatabase(databaseUrl))) return false;
  await runSql(
    databaseUrl,
    `create schema if not exists dev;
    create table if not exists dev.completed_seeds (day date not null)`,
  );
  const completedSeeds = await runSql(databaseUrl, 'select from dev.completed_seeds');
  if (completedSeeds.length > 0) return true;

  const family = await gatherFamily(apiUrl, nextMail);
  await seedWeek(family);
  await seedCare(family);
  await runSql(databaseUrl, 'insert into dev.completed_seeds values ($1)', [day(0)]);
  return true;
}
