// Photos are files on a phone, and IndexedDB records in a browser.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PhotoFiles } from '../../ports/photos';
import { browserDatabase, keysFrom, STORE } from './storage';

const JPEG = 'image/jpeg';

/** Not in the cache folder, which the system may empty of photos that are still unsent. */
export function phonePhotoFiles(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  const fileOf = (name: string): File => new File(folder, `${name}.jpg`);
  const existing = (name: string): File | null => (fileOf(name).exists ? fileOf(name) : null);
  return {
    names: async () =>
      folder.exists ? folder.list().map(({ name }) => name.replace(/\.jpg$/, '')) : [],
    async write(name, jpeg) {
      folder.create({ intermediates: true, idempotent: true });
      // Under another name first, so that a full disk leaves no half of a photo under this one.
      const partial = fileOf('partial');
      partial.write(new Uint8Array(jpeg));
      existing(name)?.delete();
      partial.rename(fileOf(name).name);
    },
    read: async (name) => existing(name)?.arrayBuffer() ?? null,
    uri: async (name) => existing(name)?.uri ?? null,
    remove: async (names) => names.forEach((name) => existing(name)?.delete()),
    saveCopy: (name) => shareAsync(fileOf(name).uri, { mimeType: JPEG }),
  };
}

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
