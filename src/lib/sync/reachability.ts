// Whether the server can be reached. The last request has the last word: a device that thinks it
// has no network may still reach a server at home, and one with full bars may reach nothing.
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../../ports/backend';

export type Reach = 'online' | 'offline' | 'serverDown';

export class Reachability {
  readonly store = createStore<Reach>(() => 'online');

  disconnected(): void {
    this.store.setState('offline');
  }

  /** Passes a call's outcome on, and learns from it. */
  async watch<T>(call: Promise<T>): Promise<T> {
    try {
      const result = await call;
      this.store.setState('online');
      return result;
    } catch (error) {
      if (error instanceof ApiError && error.status === 0) this.disconnected();
      if (error instanceof ApiError && error.status >= 500) this.store.setState('serverDown');
      throw error;
    }
  }
}
