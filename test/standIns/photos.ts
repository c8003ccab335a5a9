// A device's photo files and its picker, in memory. A "JPEG" here is any text, as bytes.
import type { Original, PhotoFiles, PhotoPicker } from '../../src/ports/photos';

export class MemoryPhotoFiles {
  private readonly folders = new Map<string, Map<string, ArrayBuffer>>();

  /** The text of every file, whoever it belongs to. */
  contents() {
    const files = [...this.folders.values()].flatMap((folder) => [...folder.values()]);
    return files.map((jpeg) => new TextDecoder().decode(jpeg)).sort();
  }

  of(userId: string): PhotoFiles {
    const folder = this.folders.get(userId) ?? new Map<string, ArrayBuffer>();
    this.folders.set(userId, folder);
    return {
      names: async () => [...folder.keys()],
      write: async (name, jpeg) => void folder.set(name, jpeg),
      read: async (name) => folder.get(name) ?? null,
      uri: async (name) => (folder.has(name) ? `memory:${name}` : null),
      remove: async (names) => names.forEach((name) => folder.delete(name)),
      saveCopy: async () => {},
    };
  }
}

export class TestPhotoPicker implements PhotoPicker {
  /** What the person picks next. */
  answer: Original[] | 'denied' = [];

  hasCamera = () => true;
  pick = async () => this.answer;
  toJpeg = async ({ uri }: Original) => new TextEncoder().encode(uri).buffer;
}
