import type { Stop } from '../../ports/device';

/** One kind of event, and those who listen for it. */
export class Signal<T> {
  private readonly listeners = new Set<(event: T) => void>();

  listen(listener: (event: T) => void): Stop {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: T): void {
    for (const listener of this.listeners) listener(event);
  }
}
