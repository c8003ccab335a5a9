// Stores photos as files.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PhotoFiles } from '../../ports/photos';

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
    saveCopy: (name) => shareAsync(fileOf(name).uri, { mimeType: 'image/jpeg' }),
  };
}
