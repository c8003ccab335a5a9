// Questions that reach across households, or past what any one member may see.
import type { Prefs } from '@porchnote/core/api';
import type { Day, Instant, Reminder, TableName } from '@porchnote/core/model';
import { and, eq, gt, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { users } from '../db/schema/accounts';
import { households } from '../db/schema/households';
import { items, reminders } from '../db/schema/items';
import { attachments } from '../db/schema/threads';
import { TABLE_SQL } from '../db/synced';

export async function householdOfRow(
  queries: Queries,
  table: TableName,
  id: string,
): Promise<string | undefined> {
  const [row] = await queries.query<{ id: string }>(
    `select household_id as id from ${TABLE_SQL[table].name} t where t.id = $1`,
    [id],
  );
  return row?.id;
}

/** Foreign keys take everything in it along. */
export async function deleteHousehold({ orm }: Queries, id: string): Promise<void> {
  await orm.delete(households).where(eq(households.id, id));
}

export async function repeatingItemIds(
  { orm }: Queries,
  householdId: string,
  from: Day,
): Promise<string[]> {
  const goesOn = or(isNull(items.seriesUntil), gt(items.seriesUntil, from));
  const found = await orm
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        eq(items.householdId, householdId),
        isNotNull(items.recurrence),
        isNull(items.deletedAt),
        goesOn,
      ),
    );
  return found.map(({ id }) => id);
}

export function deletedBefore(
  queries: Queries,
  table: 'items' | 'notes',
  before: Instant,
): Promise<{ householdId: string; ids: string[] }[]> {
  return queries.query(
    `select household_id as "householdId", array_agg(id) as ids from ${TABLE_SQL[table].name}
      where deleted_at < $1 group by household_id`,
    [before],
  );
}

export async function photosInUse({ orm }: Queries, householdId: string): Promise<string[]> {
  const found = await orm
    .selectDistinct({ path: attachments.storagePath })
    .from(attachments)
    .where(eq(attachments.householdId, householdId));
  return found.map(({ path }) => path);
}

export interface PassedReminder extends Pick<
  Reminder,
  'id' | 'householdId' | 'itemId' | 'userId' | 'fireAt'
> {
  prefs: Prefs;
  timeZone: string;
}

export function passedReminders({ orm }: Queries, by: Instant): Promise<PassedReminder[]> {
  const { id, householdId, itemId, userId, fireAt } = reminders;
  return (
    orm
      .select({
        id,
        householdId,
        itemId,
        userId,
        fireAt,
        prefs: users.prefs,
        timeZone: households.timeZone,
      })
      .from(reminders)
      .innerJoin(users, eq(users.id, userId))
      .innerJoin(households, eq(households.id, householdId))
      // Spelled out, since a parameter would not match the partial index.
      .where(and(sql`state = 'scheduled'`, lte(fireAt, by)))
  );
}
