// Resolves a request's access token to its caller.
import { setImmediate } from 'node:timers/promises';
import type { AccessClaims, Caller } from '../../adapters/secrets';
import { sessionUsers } from '../../repos/sessions';
import type { Deps } from '../deps';
import { signedOut } from '../failure';

const MAX_CACHED_TOKENS = 10_000;

interface SessionBatch {
  sessionIds: string[];
  userIdsBySession: Promise<Map<string, string>>;
}

export class Authenticator {
  private readonly claimsByToken = new Map<string, AccessClaims>();
  private unsentBatch: SessionBatch | undefined;

  constructor(private readonly deps: Deps) {}

  /** The session is looked up for every request, so ending it takes effect immediately. */
  async authenticateToken(accessToken: string): Promise<Caller> {
    const claims = this.claimsByToken.get(accessToken) ?? (await this.verifyToken(accessToken));
    const { userId, sessionId, expiresAt } = claims;
    if (expiresAt <= this.deps.clock.now()) throw signedOut();
    if ((await this.findSessionUserId(sessionId)) !== userId) throw signedOut();
    return { userId, sessionId };
  }

  /** Caches the claims, because verification queues behind photo resizing in the thread pool. */
  private async verifyToken(accessToken: string): Promise<AccessClaims> {
    const claims = await this.deps.secrets.readAccess(accessToken);
    if (!claims) throw signedOut();
    if (this.claimsByToken.size >= MAX_CACHED_TOKENS) this.claimsByToken.clear();
    this.claimsByToken.set(accessToken, claims);
    return claims;
  }

  /** Requests that arrive in the same event loop iteration share one query. */
  private async findSessionUserId(sessionId: string): Promise<string | undefined> {
    this.unsentBatch ??= this.createBatch();
    const { sessionIds, userIdsBySession } = this.unsentBatch;
    sessionIds.push(sessionId);
    return (await userIdsBySession).get(sessionId);
  }

  private createBatch(): SessionBatch {
    const sessionIds: string[] = [];
    const userIdsBySession = setImmediate().then(() => {
      this.unsentBatch = undefined;
      return sessionUsers(this.deps.db, sessionIds);
    });
    return { sessionIds, userIdsBySession };
  }
}
