// AsyncStorage on phones. In a browser that would be localStorage, full at 5 MB, so IndexedDB.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDB, type IDBPDatabase } from 'idb';

import type { Storage } from '../../ports/storage';

export function phoneStorage(): Storage {
  return {
    keys: async (prefix) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async read(keys) {
      const found = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => found.get(key) ?? null);
    },
    async write(entries) {
      const kept = entries.filter((entry): entry is [string, string] => entry[1] !== null);
      const removed = entries.filter(([, value]) => value === null).map(([key]) => key);
      if (kept.length > 0) await AsyncStorage.multiSet(kept);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    },
  };
}

export const STORE = 'entries';

/** Gives the way to a database with one store, which is opened on first use. */
export function browserDatabase(name: string): () => Promise<IDBPDatabase> {
  let connection: Promise<IDBPDatabase> | undefined;
  return () =>
    (connection ??= openDB(name, 1, {
      upgrade: (created) => created.createObjectStore(STORE),
      // Safari closes the connection of a tab that has been in the background.
      terminated: () => (connection = undefined),
    }));
}

export async function keysFrom(database: IDBPDatabase, prefix: string): Promise<string[]> {
  return (await database.getAllKeys(
    STORE,
    IDBKeyRange.bound(prefix, `${prefix}\uffff`),
  )) as string[];
}

export function browserStorage(): Storage {
  const database = browserDatabase('porchnote');
  return {
    keys: async (prefix) => keysFrom(await database(), prefix),
    async read(keys) {
      const { store } = (await database()).transaction(STORE);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },
    async write(entries) {
      const { store, done } = (await database()).transaction(STORE, 'readwrite');
      const requests = entries.map(async ([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
  };
}
