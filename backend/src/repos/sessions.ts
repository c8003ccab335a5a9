// Signed-in devices, and the reminders that each says it holds.
import type { Instant } from '@porchnote/core/model';
import { and, eq, lt, ne, or, type SQL } from 'drizzle-orm';
import type { Connection, Queries } from '../db/database';
import { devices, sessions, type HeldReminder } from '../db/schema/accounts';
import { sendNotices } from './notices';

export type { HeldReminder };
export type SessionRow = typeof sessions.$inferSelect;

const holding = (tokenHash: string): SQL | undefined =>
  or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));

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

export async function openSessionIds(queries: Queries, ids: string[]): Promise<Set<string>> {
  const found = await queries.query<{ id: string }>('select id from sessions where id = any($1)', [
    ids,
  ]);
  return new Set(found.map(({ id }) => id));
}

/** The token that was last replaced still works, until its successor is used. */
export async function rotateToken(
  { orm }: Queries,
  usedHash: string,
  nextHash: string,
  now: Instant,
): Promise<SessionRow | undefined> {
  const [session] = await orm
    .update(sessions)
    .set({ previousTokenHash: usedHash, tokenHash: nextHash, refreshedAt: now })
    .where(holding(usedHash))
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
  return endSessions(connection, holding(tokenHash));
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
