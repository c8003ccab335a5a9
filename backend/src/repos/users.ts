import { DEFAULT_PREFS, type Prefs, type User } from '@porchnote/core/api';
import type { Instant } from '@porchnote/core/model';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { signInCodes, users } from '../db/schema/accounts';
import { households, invites, memberships } from '../db/schema/households';

export type Account = typeof users.$inferSelect;

export type AccountChange = Partial<Pick<Account, 'displayName' | 'photoId' | 'passwordHash'>> & {
  prefs?: Partial<Prefs>;
};

export async function findAccount(
  { orm }: Queries,
  by: 'id' | 'email',
  value: string,
): Promise<Account | undefined> {
  const [account] = await orm.select().from(users).where(eq(users[by], value));
  return account;
}

/** Makes the account if the address has none. A name that is already there stays. */
export async function ensureAccount(
  { orm }: Queries,
  email: string,
  displayName: string,
  now: Instant,
): Promise<Account> {
  const [account] = await orm
    .insert(users)
    .values({ email, displayName, prefs: DEFAULT_PREFS, createdAt: now })
    .onConflictDoUpdate({
      target: users.email,
      set: { displayName: sql`coalesce(nullif(${users.displayName}, ''), ${displayName})` },
    })
    .returning();
  return account!;
}

export async function updateAccount(
  { orm }: Queries,
  id: string,
  change: AccountChange,
): Promise<Account | undefined> {
  const prefs = sql`${users.prefs} || ${JSON.stringify(change.prefs ?? {})}::jsonb`;
  const [account] = await orm
    .update(users)
    .set({ ...change, prefs })
    .where(eq(users.id, id))
    .returning();
  return account;
}

export async function deleteAccount({ orm }: Queries, { id, email }: Account): Promise<void> {
  await orm.delete(signInCodes).where(eq(signInCodes.email, email));
  await orm.delete(users).where(eq(users.id, id));
}

export function householdsOf({ orm }: Queries, userId: string): Promise<User['households']> {
  return orm
    .select({ id: households.id, name: households.name, role: memberships.role })
    .from(memberships)
    .innerJoin(households, eq(households.id, memberships.householdId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(memberships.joinedAt);
}

/** Every household that holds the person's name or address, also those that they left or never joined. */
export async function householdsNaming(
  { orm }: Queries,
  { id, email }: Account,
): Promise<string[]> {
  const found = await orm
    .select({ id: memberships.householdId })
    .from(memberships)
    .where(eq(memberships.userId, id))
    .union(orm.select({ id: invites.householdId }).from(invites).where(eq(invites.email, email)));
  return found.map((household) => household.id);
}
