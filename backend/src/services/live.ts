// This process's open sockets, and the notices from every process that reach them.
import type { LiveMessage } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Caller } from '../adapters/secrets';
import type { Subscriber } from '../db/listener';
import { faultOf } from '../logging';
import type { Notice } from '../repos/notices';
import { sessionUsers } from '../repos/sessions';
import { householdsOf } from '../repos/users';
import type { Deps } from './deps';

export const CLOSE = { stopping: 1001, tryAgain: 1013, signedOut: 4401, tooMany: 4429 };

export interface Socket {
  send(text: string): void;
  close(code: number, reason?: string): void;
}

interface Peer extends Caller {
  socket: Socket;
  isReady: boolean;
}

export class LiveHub implements Subscriber {
  private readonly byUser = new Map<string, Set<Peer>>();

  constructor(private readonly deps: Deps) {}

  /** Sends `ready`, or closes the socket. It is forgotten when `closed` resolves. */
  async admit(socket: Socket, accessToken: string, closed: Promise<unknown>): Promise<void> {
    const caller = await this.deps.secrets.readAccess(accessToken);
    if (!caller) return socket.close(CLOSE.signedOut);
    const peers = this.byUser.get(caller.userId) ?? new Set();
    if (peers.size >= LIMITS.socketsPerUser) {
      return socket.close(
        CLOSE.tooMany,
        `A person can have up to ${LIMITS.socketsPerUser} sockets.`,
      );
    }
    // Listed before its session is checked, so that a sign-out can't slip in between.
    const peer = { ...caller, socket, isReady: false };
    this.byUser.set(caller.userId, peers.add(peer));
    void closed.then(() => {
      peers.delete(peer);
      if (peers.size === 0) this.byUser.delete(caller.userId);
    });
    await this.closeEnded([peer]);
    peer.isReady = true;
    this.tell([peer], [{ type: 'ready' }]);
  }

  onPayload(payload: string): void {
    const notice = JSON.parse(payload) as Notice;
    const peers = this.peersOf(notice.to);
    if ('messages' in notice) return this.tell(peers, notice.messages);
    for (const { sessionId, socket } of peers) {
      if (sessionId === notice.endedSessionId) socket.close(CLOSE.signedOut);
    }
  }

  onLost(error: unknown): void {
    this.deps.log.warn({ fault: faultOf(error) }, 'Live updates lost their database connection');
  }

  /** Anything may have happened meanwhile, so everyone is told to look. */
  async onResumed(): Promise<void> {
    const userIds = [...this.byUser.keys()];
    await this.closeEnded(this.peersOf(userIds));
    for (const userId of userIds) {
      const households = await householdsOf(this.deps.db, userId);
      const nudges = households.map(({ id }): LiveMessage => ({ type: 'household.changed', id }));
      this.tell(this.peersOf([userId]), [...nudges, { type: 'account.changed' }]);
    }
  }

  private peersOf(userIds: string[]): Peer[] {
    return userIds.flatMap((userId) => [...(this.byUser.get(userId) ?? [])]);
  }

  private tell(peers: Peer[], messages: LiveMessage[]): void {
    const texts = messages.map((message) => JSON.stringify(message));
    for (const { socket, isReady } of peers)
      if (isReady) texts.forEach((text) => socket.send(text));
  }

  private async closeEnded(peers: Peer[]): Promise<void> {
    const users = await sessionUsers(
      this.deps.db,
      peers.map(({ sessionId }) => sessionId),
    );
    for (const { sessionId, userId, socket } of peers)
      if (users.get(sessionId) !== userId) socket.close(CLOSE.signedOut);
  }
}
