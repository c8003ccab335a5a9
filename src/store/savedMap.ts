// Small values that are read from memory and written through to disk. Each has a key of its own,
// so two tabs never overwrite each other's entries.
import { createStore } from 'zustand/vanilla';

import { ignore, storageFailure } from '../lib/errors';
import type { Stop } from '../ports/device';
import type { Shelf } from './shelf';

export class SavedMap<V> {
  readonly store = createStore<Record<string, V>>(() => ({}));

  constructor(private readonly shelf: Shelf) {}

  async load(): Promise<void> {
    await this.reread(await this.shelf.keys());
  }

  followOtherTabs(): Stop {
    return this.shelf.onOtherTab((key) => void this.reread([key]).catch(ignore));
  }

  get(key: string): V | undefined {
    return this.store.getState()[key];
  }

  /** Shows at once, and resolves once on disk. Undefined removes the entry. */
  async set(key: string, value: V | undefined): Promise<void> {
    this.show([key], [value]);
    await this.shelf.write([[key, value]]).catch(storageFailure);
    this.shelf.tellOtherTabs(key);
  }

  private async reread(keys: string[]): Promise<void> {
    this.show(keys, await this.shelf.read(keys));
  }

  private show(keys: string[], values: unknown[]): void {
    const next = { ...this.store.getState() };
    keys.forEach((key, index) => {
      if (values[index] === undefined) delete next[key];
      else next[key] = values[index] as V;
    });
    this.store.setState(next, true);
  }
}
