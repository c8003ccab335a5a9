// A household's lock and stamp. Writers take turns and each stamp is later than the last, so a
// reader who has seen a stamp has seen every write up to it.
import type { Instant } from '@porchnote/core/model';
import { eq } from 'drizzle-orm';
import { asInstant } from '../db/columns';
import type { Connection, Queries } from '../db/database';
import { ledgers } from '../db/schema/bookkeeping';
import { households } from '../db/schema/households';
import type { Stamped } from './rowWrites';

const LOCK = `select act_as($2, $1), ${asInstant(`greatest(clock_timestamp(),
  (select stamp + interval '1 ms' from ledgers where household_id = $1 for update))`)} as stamp`;

/** Waits for the household's other writers, and gives the stamp for this transaction's rows. */
export async function lockHousehold(
  connection: Connection,
  householdId: string,
  userId: string | null,
): Promise<Stamped> {
  const [row] = await connection.query<{ stamp: Instant }>(LOCK, [householdId, userId]);
  return { householdId, stamp: row!.stamp };
}

export function sendStamp(
  connection: Connection,
  { householdId, stamp }: Stamped,
  now: Instant,
): void {
  connection.send(
    `insert into ledgers (household_id, stamp, tended_at) values ($1, $2, $3)
      on conflict (household_id) do update set stamp = excluded.stamp`,
    [householdId, stamp, now],
  );
}

export interface Standing extends Stamped {
  /** A cursor before this can't be continued from. */
  oldestCursor: Instant;
}

const STANDING = `select household_id as "householdId", ${asInstant('l.stamp')} as stamp,
    ${asInstant('greatest(l.horizon, r.stamp)')} as "oldestCursor"
  from (select household_id from memberships
    where user_id = $1 and status = 'active' and household_id = coalesce($2, household_id)
    order by joined_at limit 1) m
  join ledgers l using (household_id) join access_resets r using (household_id) where r.user_id = $1`;

/** Where a member stands in the named household, or else in the first that they joined. */
export async function findStanding(
  queries: Queries,
  userId: string,
  householdId?: string,
): Promise<Standing | undefined> {
  const [standing] = await queries.query<Standing>(STANDING, [userId, householdId]);
  return standing;
}

export interface Tended {
  householdId: string;
  timeZone: string;
  tendedAt: Instant;
}

export function listTended({ orm }: Queries): Promise<Tended[]> {
  return orm
    .select({
      householdId: households.id,
      timeZone: households.timeZone,
      tendedAt: ledgers.tendedAt,
    })
    .from(ledgers)
    .innerJoin(households, eq(households.id, ledgers.householdId));
}

export async function markTended(
  { orm }: Queries,
  householdId: string,
  tendedAt: Instant,
): Promise<void> {
  await orm.update(ledgers).set({ tendedAt }).where(eq(ledgers.householdId, householdId));
}
