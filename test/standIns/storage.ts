// A device's disk, in memory, and the tabs that share it.
import type { Tabs } from '../../src/ports/device';
import type { Secret, Storage, StorageEntry } from '../../src/ports/storage';

export class MemoryStorage implements Storage {
  readonly entries = new Map<string, string>();
  /** Every write that succeeded, oldest first. */
  readonly writes: (readonly StorageEntry[])[] = [];
  /** A write that would store such a key fails as a whole, as on a full disk. */
  rejects: (key: string) => boolean = () => false;

  async keys(prefix: string) {
    return [...this.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  async read(keys: readonly string[]) {
    return keys.map((key) => this.entries.get(key) ?? null);
  }

  async write(entries: readonly StorageEntry[]) {
    if (entries.some(([key, value]) => value !== null && this.rejects(key))) {
      throw new Error('The disk is full.');
    }
    this.writes.push(entries);
    for (const [key, value] of entries) {
      if (value === null) this.entries.delete(key);
      else this.entries.set(key, value);
    }
  }

  /** All that is stored, for checking that some text is or is not there. */
  dump() {
    return [...this.entries].flat().join('\n');
  }
}

export class MemorySecret implements Secret {
  value: string | null = null;

  async read() {
    return this.value;
  }

  async write(value: string | null) {
    this.value = value;
  }
}

/** Gives the function that opens another tab of one browser. */
export function memoryTabs(): () => Tabs {
  const locks = new Map<string, Promise<unknown>>();
  const listeners = new Map<(topic: string) => void, Tabs>();
  return () => {
    const tab: Tabs = {
      exclusive(name, work) {
        const turn = (locks.get(name) ?? Promise.resolve()).then(work, work);
        locks.set(name, turn);
        return turn;
      },
      async announce(topic) {
        await Promise.resolve();
        for (const [listener, owner] of listeners) if (owner !== tab) listener(topic);
      },
      onAnnouncement(listener) {
        listeners.set(listener, tab);
        return () => listeners.delete(listener);
      },
    };
    return tab;
  };
}
