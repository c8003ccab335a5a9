// Signed-in devices, and the reminders that each says it holds.
import type { Instant } from '@porchnote/core/model';
import { and, eq, lt, lte, ne, type SQL } from 'drizzle-orm';
import type { Connection, Queries } from '../db/database';
import { devices, sessions, type HeldReminder } from '../db/schema/accounts';
import { sendNotices } from './notices';

export type { HeldReminder };
export type SessionRow = typeof sessions.$inferSelect;

export async function insertSession(
  { orm }: Queries,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await orm.insert(sessions).values(session);
}

export async function findSession({ orm }: Queries, id: string): Promise<SessionRow | undefined> {
  const [session] = await orm.select().from(sessions).where(eq(sessions.id, id));
  return session;
}

/** The user of each of these sessions that is still open. */
export async function sessionUsers(queries: Queries, ids: string[]): Promise<Map<string, string>> {
  const found = await queries.query<{ id: string; userId: string }>(
    'select id, user_id as "userId" from sessions where id = any($1)',
    [ids],
  );
  return new Map(found.map(({ id, userId }) => [id, userId]));
}

/** A token works until a later one is used. */
export async function spendTurn(
  { orm }: Queries,
  tokenHash: string,
  turn: number,
  now: Instant,
): Promise<SessionRow | undefined> {
  const [session] = await orm
    .update(sessions)
    .set({ usedTurn: turn, refreshedAt: now })
    .where(and(eq(sessions.tokenHash, tokenHash), lte(sessions.usedTurn, turn)))
    .returning();
  return session;
}

async function endSessions(connection: Connection, which: SQL | undefined): Promise<void> {
  const ended = await connection.orm.delete(sessions).where(which).returning();
  sendNotices(
    connection,
    ended.map(({ id, userId }) => ({ to: [userId], endedSessionId: id })),
  );
}

export function endSessionHolding(connection: Connection, tokenHash: string): Promise<void> {
  return endSessions(connection, eq(sessions.tokenHash, tokenHash));
}

export function endSessionsOf(
  connection: Connection,
  userId: string,
  keptId?: string,
): Promise<void> {
  return endSessions(
    connection,
    and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined),
  );
}

export function endIdleSessions(connection: Connection, before: Instant): Promise<void> {
  return endSessions(connection, lt(sessions.refreshedAt, before));
}

export async function heldReminders(
  { orm }: Queries,
  by: 'id' | 'userId',
  value: string,
): Promise<HeldReminder[]> {
  const found = await orm
    .select({ reminders: devices.reminders })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(eq(sessions[by], value));
  return found.flatMap(({ reminders }) => reminders);
}

export async function saveDevice(
  { orm }: Queries,
  device: typeof devices.$inferInsert,
): Promise<void> {
  await orm
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.sessionId, set: device });
}
