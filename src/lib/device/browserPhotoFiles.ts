// Stores photos as IndexedDB records.
import type { PhotoFiles } from '../../ports/photos';
import { browserDatabase, keysFrom, STORE } from './storage';

const JPEG = 'image/jpeg';

const database = browserDatabase('porchnote-photos');

/** Stored as bytes and shown as Blobs, since Safari's private windows cannot store a Blob. */
export function browserPhotoFiles(userId: string): PhotoFiles {
  const prefix = `${userId}/`;
  const addresses = new Map<string, string>();
  const files: PhotoFiles = {
    names: async () =>
      (await keysFrom(await database(), prefix)).map((key) => key.slice(prefix.length)),
    write: async (name, jpeg) => void (await (await database()).put(STORE, jpeg, prefix + name)),
    read: async (name) => (await (await database()).get(STORE, prefix + name)) ?? null,
    async uri(name) {
      const jpeg = await files.read(name);
      if (!jpeg) return null;
      const address = addresses.get(name) ?? URL.createObjectURL(new Blob([jpeg], { type: JPEG }));
      addresses.set(name, address);
      return address;
    },
    async remove(names) {
      if (names.length === 0) return;
      const { store, done } = (await database()).transaction(STORE, 'readwrite');
      await Promise.all([...names.map((name) => store.delete(prefix + name)), done]);
      for (const name of names) {
        URL.revokeObjectURL(addresses.get(name) ?? '');
        addresses.delete(name);
      }
    },
    async saveCopy(name) {
      const href = await files.uri(name);
      if (href) Object.assign(document.createElement('a'), { href, download: 'photo.jpg' }).click();
    },
  };
  return files;
}
