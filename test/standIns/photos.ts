// A device's photo files and its picker, in memory.
import type { Original, PhotoFiles, PhotoPicker } from '../../src/ports/photos';

export class MemoryPhotoFiles {
  private readonly folders = new Map<string, Map<string, ArrayBuffer>>();

  /** How many files there are, whoever they belong to. */
  count() {
    return [...this.folders.values()].reduce((sum, folder) => sum + folder.size, 0);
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
  /** The result of a pick that outlived the app's process. */
  pendingResult: Original[] = [];
  /** What any picture turns into. */
  jpeg = new ArrayBuffer(1);

  hasCamera = () => true;
  pick = async () => this.answer;
  takePendingResult = async () => this.pendingResult.splice(0);
  toJpeg = async () => this.jpeg;
}
