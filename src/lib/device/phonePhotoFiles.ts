// Stores photos as files.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PhotoFiles } from '../../ports/photos';

/** Uses the document directory, because the OS may evict unsent photos from the cache. */
export function phonePhotoFiles(userId: string): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos', userId);
  const getFile = (name: string): File => new File(directory, `${name}.jpg`);
  const findFile = (name: string): File | null => (getFile(name).exists ? getFile(name) : null);
  return {
    names: async () =>
      directory.exists ? directory.list().map(({ name }) => name.replace(/\.jpg$/, '')) : [],
    async write(name, jpeg) {
      directory.create({ intermediates: true, idempotent: true });
      // Writes a temporary file and renames it, so a full disk cannot leave `name` truncated.
      const partial = getFile('partial');
      partial.write(new Uint8Array(jpeg));
      findFile(name)?.delete();
      partial.rename(getFile(name).name);
    },
    read: async (name) => findFile(name)?.arrayBuffer() ?? null,
    uri: async (name) => findFile(name)?.uri ?? null,
    remove: async (names) => names.forEach((name) => findFile(name)?.delete()),
    saveCopy: (name) => shareAsync(getFile(name).uri, { mimeType: 'image/jpeg' }),
  };
}
