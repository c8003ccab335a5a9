// Work that never overlaps itself, and that tries again by itself after a failure.
import type { Clock, Stop } from '../../ports/device';
import { ignore } from '../errors';

/** Doubles from one second to thirty. The jitter keeps devices from coming back all at once. */
export function backoffMs(failures: number): number {
  return Math.min(30_000, 1000 * 2 ** failures) * (0.5 + Math.random() / 2);
}

export class Job {
  private running: Promise<void> | null = null;
  private queued: Promise<void> | null = null;
  private cancelRetry: Stop = ignore;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly work: () => Promise<void>,
  ) {}

  /** Settles with a run that began after this call. Calls during a run share the next one. */
  run(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (!this.running) return (this.running = this.attempt().finally(() => (this.running = null)));
    return (this.queued ??= this.running.catch(ignore).then(() => {
      this.queued = null;
      return this.run();
    }));
  }

  /** Asks for a run without waiting for it. */
  request(): void {
    this.run().catch(ignore);
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry();
  }

  private async attempt(): Promise<void> {
    this.cancelRetry();
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      if (!this.stopped) {
        this.cancelRetry = this.clock.after(backoffMs(this.failures++), () => this.request());
      }
      throw error;
    }
  }
}
