import type { Instant, Invite } from '@porchnote/core/model';
import { and, eq, lte } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { inviteTokens } from '../db/schema/accounts';
import { invites } from '../db/schema/households';

export type InviteRef = Pick<Invite, 'id' | 'householdId'>;

const ref = { id: invites.id, householdId: invites.householdId };

/** Replaces the invite's earlier token, whose link then stops working. */
export async function saveInviteToken(
  { orm }: Queries,
  inviteId: string,
  tokenHash: string,
): Promise<void> {
  await orm
    .insert(inviteTokens)
    .values({ inviteId, tokenHash })
    .onConflictDoUpdate({ target: inviteTokens.inviteId, set: { tokenHash } });
}

export async function findInviteByToken(
  { orm }: Queries,
  tokenHash: string,
): Promise<InviteRef | undefined> {
  const [invite] = await orm
    .select(ref)
    .from(inviteTokens)
    .innerJoin(invites, eq(invites.id, inviteTokens.inviteId))
    .where(eq(inviteTokens.tokenHash, tokenHash));
  return invite;
}

export function lapsedInvites({ orm }: Queries, now: Instant): Promise<InviteRef[]> {
  return orm
    .select(ref)
    .from(invites)
    .where(and(eq(invites.status, 'pending'), lte(invites.expiresAt, now)));
}
