// What there is to say about invitations, to those who send them and those who get them.
import type { InvitePreview, User } from '@porchnote/core/api';
import type { Instant, Invite } from '@porchnote/core/model';
import { ascending } from '@porchnote/core/time';

import { t } from '../../i18n';

export type ListedInvite = Invite & { status: 'pending' | 'expired' | 'declined' };

const isListed = (invite: Invite): invite is ListedInvite =>
  invite.status !== 'accepted' && invite.status !== 'revoked';

/** The last invitation sent to each address, unless it was used or withdrawn. Newest first. */
export function listedInvites(invites: readonly Invite[], now: Instant): ListedInvite[] {
  const newestFirst = [...invites].sort((a, b) => ascending(b.expiresAt, a.expiresAt));
  return newestFirst
    .filter((invite) => newestFirst.find(({ email }) => email === invite.email) === invite)
    .map((invite): Invite => {
      const lapsed = invite.status === 'pending' && invite.expiresAt <= now;
      return lapsed ? { ...invite, status: 'expired' } : invite;
    })
    .filter(isListed);
}

export interface Closure {
  reason: Exclude<Invite['status'], 'pending'> | 'member';
  title: string;
  text: string;
}

/** Why this person has nothing to accept, or null if they have. */
export function closureOf(invite: InvitePreview, user: User | undefined): Closure | null {
  const words = t.entry.invite;
  const { status, email, householdId, householdName, invitedByName } = invite;
  if (user?.households.some(({ id }) => id === householdId)) {
    const forAnother = status === 'pending' && email !== user.email;
    const text = forAnother ? words.stillOpenFor(email) : words.memberText;
    return { reason: 'member', title: words.memberTitle(householdName), text };
  }
  if (status === 'pending') return null;
  const advice = [
    status === 'revoked' && words.maybeReplaced,
    status === 'accepted' && words.usedByYou,
    words.askAgain(invitedByName, householdName),
  ];
  return { reason: status, title: words.closed[status], text: advice.filter(Boolean).join(' ') };
}
