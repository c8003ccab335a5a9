// A household's lock and stamp. Writers take turns and each stamp is later than the last, so a
// reader who has seen a stamp has seen every write up to it.
import type { Instant } from '@porchnote/core/model';
import { eq } from 'drizzle-orm';
import { asInstant } from '../db/columns';
import type { Connection, Queries } from '../db/database';
import { ledgers } from '../db/schema/bookkeeping';
import { households } from '../db/schema/households';
import type { Stamped } from './rowWrites';

export interface HouseholdLock extends Stamped {
  transactionId: string;
}

const LOCK = `select act_as($2, $1), pg_current_xact_id() as "transactionId",
  ${asInstant(`greatest(clock_timestamp(),
  (select stamp + interval '1 ms' from ledgers where household_id = $1 for update))`)} as stamp`;

/** Waits for the household's other writers, and gives the stamp for this transaction's rows. */
export async function lockHousehold(
  connection: Connection,
  householdId: string,
  userId: string | null,
): Promise<HouseholdLock> {
  const [row] = await connection.query<Omit<HouseholdLock, 'householdId'>>(LOCK, [
    householdId,
    userId,
  ]);
  return { householdId, stamp: row!.stamp, transactionId: row!.transactionId };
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

/** For each start, since nothing tells a restored database from one that was only left alone. */
export async function recordLulls(queries: Queries): Promise<void> {
  await queries.query(`insert into lulls (household_id, stamp, ended_at)
    select household_id, stamp, now() from ledgers order by household_id
    on conflict (household_id, stamp) do update set ended_at = excluded.ended_at`);
}

export interface Standing extends Stamped {
  /** False when the device must start afresh. */
  canContinue: boolean;
}

const STANDING = `select household_id as "householdId", ${asInstant('l.stamp')} as stamp,
    ($3 = l.stamp or $3 between greatest(l.horizon, r.stamp) and l.stamp and not exists (
      select from lulls where household_id = l.household_id and stamp < $3 and $3 <= ended_at
    )) is true as "canContinue"
  from (select household_id from memberships
    where user_id = $1 and status = 'active' and household_id = coalesce($2, household_id)
    order by joined_at limit 1) m
  join ledgers l using (household_id) join access_resets r using (household_id) where r.user_id = $1`;

/** Where a member's cursor stands in the named household, or else in the first that they joined. */
export async function findStanding(
  queries: Queries,
  userId: string,
  { householdId, since }: { householdId?: string; since?: Instant },
): Promise<Standing | undefined> {
  const [standing] = await queries.query<Standing>(STANDING, [userId, householdId, since]);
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
