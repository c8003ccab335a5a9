// A household's members and invitations.
import { LIMITS } from '@porchnote/core/limits';

export const members = {
  roles: { owner: 'Owner', copilot: 'Copilot', helper: 'Helper' },
  roleHints: {
    owner: 'Does all that a copilot does, and decides who is in the household.',
    copilot: 'Runs the household too: adds, changes and assigns anything that isn’t private.',
    helper: 'A grandparent, sitter or older child. Sees only what is shared with them.',
  },
  aboutRoles: 'Who can do what',
  you: (name: string): string => `${name} (you)`,
  joined: (day: string): string => `Joined ${day}`,
  needsConnection: 'Inviting people and changing members need a connection.',
  aloneTitle: 'Bring in your village',
  aloneText: 'Invite a partner as your copilot, and grandparents or sitters as helpers.',

  make: { owner: 'Make owner', copilot: 'Make copilot', helper: 'Make helper' },
  makeTitle: {
    owner: (name: string): string => `Hand the household to ${name}?`,
    copilot: (name: string): string => `Make ${name} a copilot?`,
    helper: (name: string): string => `Make ${name} a helper?`,
  },
  makeMessage: {
    owner:
      'You’ll become a copilot. Only they will be able to change roles, remove people, delete the household or hand it back.',
    copilot:
      'They’ll see every item that isn’t private, with all its notes and briefings. They’ll be able to add, change and delete items, and invite helpers.',
    helper:
      'They’ll see only what is shared with them, and can no longer add or change items. They’ll be taken off items kept for the owner and copilots, and invitations they sent will be withdrawn.',
  },
  made: {
    owner: (name: string): string => `${name} is now the owner.`,
    copilot: (name: string): string => `${name} is now a copilot.`,
    helper: (name: string): string => `${name} is now a helper.`,
  },
  remove: 'Remove from household',
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeMessage:
    'They’ll lose access and be taken off their jobs, and their private items will be deleted. Their notes on shared items stay.',
  removed: (name: string): string => `${name} was removed.`,

  invite: {
    open: 'Invite someone',
    section: 'Invitations',
    email: 'Their e-mail address',
    emailHint: `We’ll e-mail them a link that works for ${LIMITS.inviteDays} days.`,
    ownAddress: 'This is your own address. Enter theirs.',
    role: 'Invite as',
    ownerOnly: 'Only the owner can invite a copilot.',
    send: 'Send invitation',
    sent: (email: string): string => `Invitation sent to ${email}.`,
    status: { pending: 'Invited', expired: 'Expired', declined: 'Declined' },
    until: (role: string, day: string): string => `${role} • Open until ${day}`,
    resend: 'Resend invitation',
    resendHint: `Sends a new link for ${LIMITS.inviteDays} days. The old one stops working.`,
    again: 'Invite again',
    revoke: 'Withdraw invitation',
    revokeHint: 'Their link stops working.',
    revoked: 'The invitation was withdrawn.',
    clear: 'Remove from this list',
  },
};
