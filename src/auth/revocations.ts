// Sign-outs that the server has not acknowledged yet. They are stored, so that a sign-out made
// offline still ends its session after a restart.
import { getRevocationToken } from '@porchnote/core/api';

import { ignore } from '../lib/errors';
import { Job } from '../lib/sync/job';
import type { Ports } from '../ports';
import { Shelf } from '../store/shelf';

export class RevocationQueue {
  private readonly pendingTokens = new Set<string>();
  private readonly shelf: Shelf;
  private readonly job: Job;

  constructor(private readonly ports: Ports) {
    this.shelf = new Shelf(ports, 'porchnote/revocations/');
    this.job = new Job(ports.clock, () => this.sendPendingTokens());
  }

  /** Sends the tokens that an earlier run of the app stored. */
  start(): void {
    this.job.request();
  }

  stop(): void {
    this.job.stop();
  }

  async enqueueSession(refreshToken: string): Promise<void> {
    const token = getRevocationToken(refreshToken);
    this.pendingTokens.add(token);
    // If storage is full, the token is still retried from memory.
    await this.shelf.write([[token, true]]).catch(ignore);
    this.job.request();
  }

  private async sendPendingTokens(): Promise<void> {
    for (const token of await this.shelf.keys()) this.pendingTokens.add(token);
    for (const token of this.pendingTokens) {
      await this.ports.accounts.signOut(token);
      this.pendingTokens.delete(token);
      await this.shelf.write([[token, undefined]]);
    }
  }
}
