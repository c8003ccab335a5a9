// Decides when to ask the server for news: when its socket says so, and by the clock otherwise.
import type { LiveMessage } from '@porchnote/core/api';

import type { Backend } from '../../ports/backend';
import type { Clock, Stop } from '../../ports/device';
import { ignore } from '../errors';
import { backoffMs } from './job';

const POLL_MS = 15_000;
/** A socket can die without a word, so every fourth poll happens even while it seems open. */
const POLLS_PER_CHECK = 4;
const TOKEN_REFUSED = 4401;

export interface LiveHandlers {
  syncEverything(): void;
  pull(householdId: string): void;
  /** Fetches the user, which also renews a token that has run out. */
  refreshUser(): Promise<void>;
}

export class Live {
  private open = false;
  private failures = 0;
  private disconnect: Stop = ignore;
  private cancelPoll: Stop = ignore;

  constructor(
    private readonly backend: Backend,
    private readonly clock: Clock,
    private readonly handlers: LiveHandlers,
  ) {}

  /** Syncs and opens a new socket: one that slept, or changed networks, cannot be trusted. */
  wake(): void {
    this.stop();
    this.failures = 0;
    this.handlers.syncEverything();
    this.connect();
    this.schedulePoll(1);
  }

  stop(): void {
    this.cancelPoll();
    this.disconnect();
  }

  private schedulePoll(count: number): void {
    this.cancelPoll = this.clock.after(POLL_MS, () => {
      this.schedulePoll(count + 1);
      if (!this.open || count % POLLS_PER_CHECK === 0) this.handlers.syncEverything();
      if (!this.open) this.connect();
    });
  }

  private connect(): void {
    this.disconnect();
    let current = true;
    let cancelRetry: Stop = ignore;
    const close = this.backend.listen({
      onMessage: (message) => current && this.hear(message),
      onClose: async (code) => {
        if (!current) return;
        this.open = false;
        if (code === TOKEN_REFUSED) await this.handlers.refreshUser().catch(ignore);
        if (!current) return;
        // After one failed reconnect, an HTTP request tells a blocked socket from a server outage.
        if (this.failures === 1) void this.handlers.refreshUser().catch(ignore);
        cancelRetry = this.clock.after(backoffMs(this.failures++), () => this.connect());
      },
    });
    this.disconnect = () => {
      current = this.open = false;
      cancelRetry();
      close();
    };
  }

  private hear(message: LiveMessage): void {
    switch (message.type) {
      case 'ready':
        this.open = true;
        this.failures = 0;
        // For whatever happened while nobody was listening.
        return this.handlers.syncEverything();
      case 'item.changed':
        return this.handlers.pull(message.householdId);
      case 'household.changed':
        return this.handlers.pull(message.id);
      case 'account.changed':
        return void this.handlers.refreshUser().catch(ignore);
    }
  }
}
