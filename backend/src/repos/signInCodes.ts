import type { Instant } from '@porchnote/core/model';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { signInCodes as codes } from '../db/schema/accounts';

/** An address has one code at a time. */
export async function saveCode({ orm }: Queries, code: typeof codes.$inferInsert): Promise<void> {
  await orm.insert(codes).values(code).onConflictDoUpdate({ target: codes.email, set: code });
}

/** A wrong guess spends one try and the right one all of them, in one step however many race. */
export async function tryCode(
  { orm }: Queries,
  email: string,
  codeHash: string,
  now: Instant,
): Promise<boolean> {
  const [tried] = await orm
    .update(codes)
    .set({ triesLeft: sql`case when code_hash = ${codeHash} then 0 else tries_left - 1 end` })
    .where(and(eq(codes.email, email), gt(codes.triesLeft, 0), gt(codes.expiresAt, now)))
    .returning();
  return tried?.codeHash === codeHash;
}

export async function forgetCodes({ orm }: Queries, now: Instant): Promise<void> {
  await orm.delete(codes).where(lt(codes.expiresAt, now));
}
