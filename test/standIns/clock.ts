import type { Clock } from '../../src/ports/device';

/** Follows `source`, plus however far it was advanced. Its timers fire only when it is advanced. */
export class TestClock implements Clock {
  /** How wrong the clock is, in ms. */
  skew = 0;
  private advanced = 0;
  private readonly timers = new Set<{ due: number; callback: () => void }>();

  constructor(private readonly source: () => number = Date.now) {}

  now() {
    return this.source() + this.skew + this.advanced;
  }

  after(ms: number, callback: () => void) {
    const timer = { due: this.advanced + ms, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(ms: number) {
    this.advanced += ms;
    for (const timer of [...this.timers].sort((a, b) => a.due - b.due)) {
      if (timer.due <= this.advanced && this.timers.delete(timer)) timer.callback();
    }
  }
}
