// Changes to who is in the household. Only the server makes them, so they need a connection.
import type { Membership, Role } from '@porchnote/core/model';

import { t } from '../i18n';
import { ignore } from '../lib/errors';
import type { ListedInvite } from '../lib/views/invites';
import { choose, confirm, showToast, type ChoiceOption } from '../ui';
import { showFailure } from './useSend';
import { useReplica, useSession } from './useSession';

const words = t.members;

const ROLE_ICONS = {
  owner: 'key-outline',
  copilot: 'account-star-outline',
  helper: 'hand-heart-outline',
} as const;

const NEXT_ROLES: Record<Role, Role[]> = {
  owner: [],
  copilot: ['helper', 'owner'],
  helper: ['copilot'],
};

const FOR_OPEN_INVITE: ChoiceOption<'send' | 'revoke'>[] = [
  {
    key: 'send',
    label: words.invite.resend,
    hint: words.invite.resendHint,
    icon: 'email-sync-outline',
  },
  {
    key: 'revoke',
    label: words.invite.revoke,
    hint: words.invite.revokeHint,
    icon: 'email-off-outline',
    danger: true,
  },
];

const FOR_CLOSED_INVITE: typeof FOR_OPEN_INVITE = [
  {
    key: 'send',
    label: words.invite.again,
    hint: words.invite.emailHint,
    icon: 'email-sync-outline',
  },
  { key: 'revoke', label: words.invite.clear, icon: 'close' },
];

interface MemberActions {
  invite(request: Pick<ListedInvite, 'email' | 'role'>): Promise<void>;
  openMemberMenu(member: Membership): void;
  openInviteMenu(invite: ListedInvite): void;
}

export function useMemberActions(): MemberActions {
  const session = useSession();
  const { backend } = session;
  const householdId = useReplica().id;

  async function announce(call: Promise<unknown>, text: string): Promise<void> {
    await call;
    session.syncNow().catch(ignore);
    showToast({ text, key: 'members' });
  }

  const invite: MemberActions['invite'] = ({ email, role }) =>
    announce(backend.invite({ householdId, email, role }), words.invite.sent(email));

  async function changeRole({ userId, displayName }: Membership, role: Role): Promise<void> {
    const sure = await confirm({
      title: words.makeTitle[role](displayName),
      message: words.makeMessage[role],
      confirmLabel: words.make[role],
      danger: role === 'owner',
    });
    if (!sure) return;
    await announce(backend.changeRole(householdId, userId, role), words.made[role](displayName));
  }

  async function remove({ userId, displayName }: Membership): Promise<void> {
    const sure = await confirm({
      title: words.removeTitle(displayName),
      message: words.removeMessage,
      confirmLabel: t.common.remove,
      danger: true,
    });
    if (sure) await announce(backend.removeMember(householdId, userId), words.removed(displayName));
  }

  async function memberMenu(member: Membership): Promise<void> {
    const choice = await choose<Role | 'remove'>({
      title: member.displayName,
      options: [
        ...NEXT_ROLES[member.role].map((role) => ({
          key: role,
          label: words.make[role],
          hint: words.roleHints[role],
          icon: ROLE_ICONS[role],
        })),
        { key: 'remove', label: words.remove, icon: 'account-remove-outline', danger: true },
      ],
    });
    if (choice) await (choice === 'remove' ? remove(member) : changeRole(member, choice));
  }

  async function inviteMenu(listed: ListedInvite): Promise<void> {
    const { id, email, status } = listed;
    const options = status === 'pending' ? FOR_OPEN_INVITE : FOR_CLOSED_INVITE;
    const choice = await choose({ title: email, options });
    if (!choice) return;
    if (choice === 'revoke') await announce(backend.revokeInvite(id), words.invite.revoked);
    else if (status === 'declined') await invite(listed);
    else await announce(backend.resendInvite(id), words.invite.sent(email));
  }

  return {
    invite,
    openMemberMenu: (member) => void memberMenu(member).catch(showFailure),
    openInviteMenu: (listed) => void inviteMenu(listed).catch(showFailure),
  };
}
