// Joining, changing role and leaving. These need the server, so routes call them, not the outbox.
import { canBeAssigned, canInvite } from '../access';
import type { User } from '../api';
import { derivedId } from '../ids';
import { LIMITS } from '../limits';
import type { Membership, Role } from '../model';
import { alignItemReminders } from './reminders';
import { forbidden, invalid, Refusal, type Transaction } from './transaction';

export type Profile = Pick<User, 'id' | 'displayName' | 'photoUrl'>;

/** Someone who is a member already keeps the role that they have. */
export function admitMember(tx: Transaction, user: Profile, role: Role): Membership {
  const members = tx.all('memberships');
  const earlier = tx.member(user.id);
  if (earlier?.status === 'active') return earlier;
  if (members.filter(({ status }) => status === 'active').length >= LIMITS.members) {
    throw invalid(`A household has up to ${LIMITS.members} members.`);
  }
  return tx.derive('memberships', {
    id: derivedId('member', tx.householdId, user.id),
    householdId: tx.householdId,
    userId: user.id,
    role,
    status: 'active',
    joinedAt: tx.at,
    displayName: user.displayName,
    photoUrl: user.photoUrl,
    colour: earlier?.colour ?? members.length,
  });
}

/** A member cannot accept an invite, and its token would readmit them after a removal. */
export function rejectActiveMember(tx: Transaction, inviteeId: string): void {
  if (tx.member(inviteeId)?.status !== 'active') return;
  throw new Refusal(422, 'already_member', 'They’re already in this household.');
}

function activeMember(tx: Transaction, userId: string): Membership {
  const member = tx.member(userId);
  if (member?.status !== 'active') throw new Refusal(404, 'not_found', 'They are not a member.');
  return member;
}

export function requireOwner(tx: Transaction): void {
  if (tx.actor.role !== 'owner') throw forbidden('Only the owner can do this.');
}

/** Stores a member's new standing, and takes away whatever it no longer allows. */
function restrict(tx: Transaction, member: Membership): void {
  const { userId } = member;
  const by = tx.actor.userId;
  const left = member.status === 'removed';
  tx.derive('memberships', member);
  for (const invite of tx.all('invites')) {
    const theirs = invite.invitedBy === userId && invite.status === 'pending';
    if (theirs && !canInvite(member, invite.role)) {
      tx.derive('invites', { ...invite, status: 'revoked' });
    }
  }
  for (const item of tx.all('items')) {
    let next = item;
    for (const key of ['assigneeIds', 'sharedWithIds'] as const) {
      if (!item[key].includes(userId) || canBeAssigned(member, item)) continue;
      const edit = { at: tx.at, by };
      const edits = { ...next.edits, [`${key}:${userId}`]: edit };
      next = { ...next, [key]: item[key].filter((id) => id !== userId), edits };
    }
    if (left && item.visibility === 'private' && item.createdBy === userId) {
      next = { ...next, deletedAt: item.deletedAt ?? tx.context.now };
    }
    if (next !== item) tx.derive('items', next);
    const concerned = next !== item || item.createdBy === userId;
    if (concerned && item.reminderOffsets.length > 0) alignItemReminders(tx, next);
  }
}

export function changeRole(tx: Transaction, userId: string, role: Role): void {
  requireOwner(tx);
  const member = activeMember(tx, userId);
  if (member.role === role) return;
  if (member.role === 'owner') throw forbidden('Make a copilot the owner first.');
  if (role === 'owner') {
    if (member.role !== 'copilot') throw invalid('Only a copilot can become the owner.');
    tx.derive('households', { ...tx.household, ownerId: userId });
    restrict(tx, { ...tx.actor, role: 'copilot' });
  }
  restrict(tx, { ...member, role });
}

/** The owner removes someone, or they leave. */
export function removeMember(tx: Transaction, userId: string): void {
  if (userId !== tx.actor.userId) requireOwner(tx);
  const member = activeMember(tx, userId);
  if (member.role === 'owner') {
    throw forbidden('Make a copilot the owner first, or delete the household.');
  }
  restrict(tx, { ...member, status: 'removed', photoUrl: null });
}
