// A whole server in memory. The contract suite holds it to what the real one does.
import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFS, type LiveMessage, type Session, type User } from '@porchnote/core/api';
import { toInstant } from '@porchnote/core/time';

import { ApiError, type LiveListener } from '../../src/ports/backend';
import type { Clock } from '../../src/ports/device';
import { fixedUserAccounts } from './fixedUser';
import { memoryBackend } from './memoryBackend';
import { MemoryRows } from './memoryRows';
import type { ServerPorts } from './network';

export class MemoryServer {
  readonly data: MemoryRows;
  readonly people = new Map<string, Omit<User, 'households'>>();
  /** The user of each session. One token serves as its access and its refresh token. */
  readonly sessions = new Map<string, string>();
  /** The invite of each token, oldest first. */
  readonly inviteTokens = new Map<string, string>();
  readonly photos = new Map<string, ArrayBuffer>();
  readonly listeners = new Map<LiveListener, string>();
  /** Whoever signs in through the Accounts port is this person. */
  readonly fixedUser: User;

  constructor(readonly now: () => number = Date.now) {
    this.data = new MemoryRows(now, (userId, message) => this.tell(userId, message));
    this.fixedUser = this.signUp('Maya', 'maya@example.com').user;
  }

  ports(clock: Clock): ServerPorts {
    return {
      accounts: fixedUserAccounts(this),
      backendFor: (credentials) => memoryBackend(this, credentials, clock),
    };
  }

  signUp(displayName: string, email = `${randomUUID()}@example.com`): Session {
    const id = randomUUID();
    const blank = { photoUrl: null, hasPassword: false, prefs: DEFAULT_PREFS };
    this.people.set(id, { id, email, displayName, createdAt: toInstant(this.now()), ...blank });
    return this.startSession(id);
  }

  startSession(userId: string, token: string = randomUUID()): Session {
    this.sessions.set(token, userId);
    return { accessToken: token, refreshToken: token, user: this.user(userId) };
  }

  userIdOf(token: string): string {
    const userId = this.sessions.get(token);
    if (!userId || !this.people.has(userId))
      throw new ApiError(401, 'unauthorized', 'Please sign in again.');
    return userId;
  }

  user(id: string): User {
    const { rows } = this.data;
    const households = rows
      .all('memberships')
      .filter(({ userId, status }) => userId === id && status === 'active')
      .map(({ householdId, role }) => ({
        id: householdId,
        name: rows.get('households', householdId)!.name,
        role,
      }));
    return { ...this.people.get(id)!, households };
  }

  /** The token in the last invitation sent to this address. */
  inviteToken(email: string): string {
    const sent = [...this.inviteTokens].reverse();
    return sent.find(([, id]) => this.data.rows.get('invites', id)?.email === email)![0];
  }

  inviteOf(token: string, { mustBeOpen = true } = {}) {
    const invite = this.data.rows.get('invites', this.inviteTokens.get(token) ?? '');
    if (!invite) throw new ApiError(404, 'not_found', 'This invitation doesn’t exist.');
    const expired = invite.status === 'pending' && invite.expiresAt < toInstant(this.now());
    const status = expired ? 'expired' : invite.status;
    if (mustBeOpen && status !== 'pending') {
      throw new ApiError(410, `invite_${status}`, 'This invitation is no longer open.');
    }
    return { ...invite, status };
  }

  tell(userId: string, message: LiveMessage) {
    for (const [listener, listening] of this.listeners) {
      if (listening === userId) void Promise.resolve().then(() => listener.onMessage(message));
    }
  }
}
