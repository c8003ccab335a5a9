// Photos on disk: a folder for each household or person, and a thumbnail beside each photo. Paths
// are made here from ids, and never from anything that a client sent.
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Instant } from '@porchnote/core/model';

const SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof SIZES)[number];

export function photoPath(folder: string, id: string): string {
  return `${folder}/${id}.jpg`;
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export class PhotoFiles {
  constructor(private readonly root: string) {}

  async save(path: string, jpegs: Record<PhotoSize, Buffer>): Promise<void> {
    await mkdir(dirname(this.file(path, 'full')), { recursive: true, mode: 0o700 });
    await Promise.all(
      SIZES.map((size) => writeFile(this.file(path, size), jpegs[size], { flush: true })),
    );
  }

  read(path: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer> | undefined> {
    return readFile(this.file(path, size)).catch(unlessMissing);
  }

  async remove(path: string): Promise<void> {
    await Promise.all(SIZES.map((size) => rm(this.file(path, size), { force: true })));
  }

  removeFolder(folder: string): Promise<void> {
    return rm(join(this.root, folder), { recursive: true, force: true });
  }

  async savedBefore(folder: string, before: Instant): Promise<string[]> {
    const paths = new Set<string>();
    for (const name of (await readdir(join(this.root, folder)).catch(unlessMissing)) ?? []) {
      const found = await stat(join(this.root, folder, name)).catch(unlessMissing);
      if (found && found.mtimeMs < Date.parse(before))
        paths.add(photoPath(folder, name.replace(/\..*/, '')));
    }
    return [...paths];
  }

  private file(path: string, size: PhotoSize): string {
    return join(this.root, size === 'full' ? path : path.replace(/\.jpg$/, '.thumb.jpg'));
  }
}
