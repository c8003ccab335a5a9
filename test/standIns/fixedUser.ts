// Accounts that send no mail and check no code: every sign-in gives the same person.
import type { Accounts } from '../../src/ports/backend';
import type { MemoryServer } from './memoryServer';
import { reply } from './reply';

export function fixedUserAccounts(server: MemoryServer): Accounts {
  const { data } = server;
  return {
    requestCode: async () => {},
    verify: () => reply(() => server.startSession(server.fixedUser.id)),
    refresh: (token) => reply(() => server.startSession(server.userIdOf(token), token)),
    signOut: (token) => reply(() => void server.sessions.delete(token)),
    previewInvite: (token) =>
      reply(() => {
        const { role, status, email, householdId, invitedBy } = server.inviteOf(token, {
          mustBeOpen: false,
        });
        const householdName = data.rows.get('households', householdId)!.name;
        const invitedByName = server.people.get(invitedBy)?.displayName ?? '';
        return { householdId, role, status, email, householdName, invitedByName };
      }),
    declineInvite: (token) =>
      reply(() => {
        const invite = server.inviteOf(token);
        data.transact(invite.householdId, null, (tx) =>
          tx.derive('invites', { ...invite, status: 'declined' }),
        );
      }),
  };
}
