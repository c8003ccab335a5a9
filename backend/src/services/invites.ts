// An invite is bound to its token: whoever holds the link can accept it, under any address.
import { randomBytes, randomUUID } from 'node:crypto';
import { canInvite } from '@porchnote/core/access';
import type { InvitePreview, InviteRequest } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Invite } from '@porchnote/core/model';
import { requireManager } from '@porchnote/core/ops/guards';
import { admitMember, rejectActiveMember } from '@porchnote/core/ops/members';
import { forbidden, type Transaction } from '@porchnote/core/ops/transaction';
import { addMs, DAY_MS } from '@porchnote/core/time';
import { householdOfRow } from '../repos/households';
import { findInviteByToken, saveInviteToken, type InviteRef } from '../repos/invites';
import { queueMail } from '../repos/mailQueue';
import { findAccount } from '../repos/users';
import { accountOf, profileOf } from './accounts/user';
import type { Deps } from './deps';
import { Failure, notFound } from './failure';
import { inviteMail } from './mail/wording';
import { consult, runRule, withWriter, type Actor } from './write/householdWriter';

const CLOSED = {
  accepted: 'This invitation has already been used.',
  declined: 'This invitation was declined.',
  revoked: 'This invitation was withdrawn.',
  expired: 'This invitation has expired. Ask for a new one.',
};

const unknownInvite = (): Failure => notFound('This invitation wasn’t found. Ask for a new one.');

/** The invite as it stands now, whether or not its expiry has been stored yet. */
export function currentInvite(tx: Transaction, id: string): Invite {
  const invite = tx.need('invites', id);
  const hasLapsed = invite.status === 'pending' && invite.expiresAt <= tx.at;
  return hasLapsed ? { ...invite, status: 'expired' } : invite;
}

function openInvite(tx: Transaction, id: string, ...alsoAllowed: Invite['status'][]): Invite {
  const invite = currentInvite(tx, id);
  if (invite.status === 'pending' || alsoAllowed.includes(invite.status)) return invite;
  throw new Failure(410, `invite_${invite.status}`, CLOSED[invite.status]);
}

function requireInviter(tx: Transaction, role: Invite['role']): void {
  requireManager(tx);
  if (!canInvite(tx.actor, role)) throw forbidden('Only the owner can invite a copilot.');
}

function previewOf(tx: Transaction, { role, status, email, invitedBy }: Invite): InvitePreview {
  const invitedByName = tx.member(invitedBy)?.displayName ?? '';
  const { householdId, name: householdName } = tx.household;
  return { householdId, role, status, email, householdName, invitedByName };
}

type Draft = Pick<Invite, 'id' | 'email' | 'role' | 'createdAt'>;

/** Makes this the one pending invite to its address, with the full time to run. */
function offer(tx: Transaction, draft: Draft): Invite {
  requireInviter(tx, draft.role);
  for (const other of tx.all('invites')) {
    const isReplaced =
      other.id !== draft.id && other.email === draft.email && other.status === 'pending';
    if (isReplaced) tx.derive('invites', { ...other, status: 'revoked' });
  }
  return tx.put('invites', {
    ...draft,
    householdId: tx.householdId,
    status: 'pending',
    invitedBy: tx.actor.userId,
    expiresAt: addMs(tx.at, LIMITS.inviteDays * DAY_MS),
  });
}

export class InviteService {
  constructor(private readonly deps: Deps) {}

  async create(userId: string, { householdId, email, role }: InviteRequest): Promise<Invite> {
    const id = randomUUID();
    const invitee = await findAccount(this.deps.db, 'email', email);
    return this.send({ householdId, userId }, (tx) => {
      // `offer` runs first, so that its permission check precedes the membership check.
      const invite = offer(tx, { id, email, role, createdAt: tx.at });
      if (invitee) rejectActiveMember(tx, invitee.id);
      return invite;
    });
  }

  async resend(userId: string, id: string): Promise<Invite> {
    return this.send(await this.actorFor(userId, id), (tx) => {
      requireManager(tx);
      return offer(tx, openInvite(tx, id, 'expired'));
    });
  }

  async revoke(userId: string, id: string): Promise<void> {
    await runRule(this.deps, await this.actorFor(userId, id), (tx) => {
      requireInviter(tx, tx.need('invites', id).role);
      tx.put('invites', {
        ...openInvite(tx, id, 'expired', 'declined', 'revoked'),
        status: 'revoked',
      });
    });
  }

  async preview(token: string): Promise<InvitePreview> {
    const { id, householdId } = await this.byToken(token);
    return consult(this.deps, { householdId, userId: null }, (tx) =>
      previewOf(tx, currentInvite(tx, id)),
    );
  }

  async accept(userId: string, token: string): Promise<{ householdId: string }> {
    const { id, householdId } = await this.byToken(token);
    const account = await accountOf(this.deps.db, userId);
    await runRule(this.deps, { householdId, userId }, (tx) => {
      // A member may be retrying after a lost reply, or only trying a link meant for someone else.
      const isMember = tx.member(userId)?.status === 'active';
      const invite = isMember ? openInvite(tx, id, 'accepted') : openInvite(tx, id);
      if (isMember && invite.email !== account.email) return;
      admitMember(tx, profileOf(account), invite.role);
      tx.derive('invites', { ...invite, status: 'accepted' });
    });
    return { householdId };
  }

  async decline(token: string): Promise<void> {
    const { id, householdId } = await this.byToken(token);
    await runRule(this.deps, { householdId, userId: null }, (tx) =>
      tx.derive('invites', { ...openInvite(tx, id, 'declined'), status: 'declined' }),
    );
  }

  private async send(actor: Actor, rule: (tx: Transaction) => Invite): Promise<Invite> {
    const { secrets, limits, publicUrl } = this.deps;
    // A dry run first, so that a refused invite counts against nobody.
    const { email, invitedBy } = await consult(this.deps, actor, rule);
    await limits.spend('invitesFromUser', invitedBy);
    await limits.spend('invitesToAddress', invitedBy, email);
    const token = randomBytes(20).toString('hex');
    return withWriter(this.deps, actor, async (writer) => {
      const { invite, preview } = await writer.run((tx) => {
        const invite = rule(tx);
        return { invite, preview: previewOf(tx, invite) };
      });
      await saveInviteToken(writer.connection, invite.id, secrets.hash('invite', token));
      const mail = inviteMail(preview, `${publicUrl}/invite/${token}`);
      queueMail(writer.connection, { sealed: await secrets.seal(mail, invite.expiresAt) });
      return invite;
    });
  }

  private async actorFor(userId: string, inviteId: string): Promise<Actor> {
    const householdId = await householdOfRow(this.deps.db, 'invites', inviteId);
    if (!householdId) throw unknownInvite();
    return { householdId, userId };
  }

  private async byToken(token: string): Promise<InviteRef> {
    const found = await findInviteByToken(this.deps.db, this.deps.secrets.hash('invite', token));
    if (!found) throw unknownInvite();
    return found;
  }
}
