import { randomUUID } from 'node:crypto';
import type { Attachment } from '@porchnote/core/model';
import { addPhoto, photoHolder } from '@porchnote/core/ops/attachments';
import { Refusal, removed } from '@porchnote/core/ops/transaction';
import { photoPath, type PhotoSize } from '../adapters/photoFiles';
import { readAs } from '../db/database';
import { householdOfRow, photosInUse } from '../repos/households';
import { readableRows } from '../repos/rowReads';
import { householdsOf } from '../repos/users';
import type { Deps } from './deps';
import { notFound } from './failure';
import { cleanJpeg } from './jpeg';
import { consult, runRule } from './write/householdWriter';

type Jpeg = Uint8Array<ArrayBuffer>;

/** Removes those of a household's files that no attachment refers to. Copies share one file. */
export async function removeUnusedPhotos(
  { db, photoFiles }: Deps,
  householdId: string,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  const inUse = new Set(await photosInUse(db, householdId));
  for (const path of paths) if (!inUse.has(path)) await photoFiles.remove(path);
}

export class PhotoService {
  constructor(private readonly deps: Deps) {}

  /** The file is on disk before its row exists, so no row ever points at nothing. */
  async attach(
    userId: string,
    place: Pick<Attachment, 'id' | 'itemId' | 'noteId'>,
    upload: Buffer,
  ): Promise<Attachment> {
    const { db, photoFiles } = this.deps;
    const householdId = await householdOfRow(db, 'items', place.itemId);
    if (!householdId) throw removed();
    const actor = { householdId, userId };
    await consult(this.deps, actor, (tx) => {
      if (tx.member(userId)?.status !== 'active') throw removed();
      photoHolder(tx, place);
    });

    const { width, height, ...jpegs } = await cleanJpeg(upload);
    const storagePath = photoPath(householdId, randomUUID());
    await photoFiles.save(storagePath, jpegs);
    try {
      const photo = await runRule(this.deps, actor, (tx) =>
        addPhoto(tx, { ...place, storagePath, width, height }),
      );
      if (photo.storagePath !== storagePath) await photoFiles.remove(storagePath);
      return photo;
    } catch (error) {
      // After any other failure the row may have been stored. The daily upkeep sorts that out.
      if (error instanceof Refusal) await photoFiles.remove(storagePath);
      throw error;
    }
  }

  async readAttachment(userId: string, id: string, size: PhotoSize): Promise<Jpeg> {
    const [photo] = await this.deps.db.snapshot(async (connection) => {
      const householdId = await householdOfRow(connection, 'attachments', id);
      if (!householdId) return [];
      readAs(connection, userId, householdId);
      return readableRows(connection, 'attachments', [id]);
    });
    return this.readFile(photo?.storagePath, size);
  }

  /** For the person themselves, and for those who share a household with them. */
  async readPortrait(
    readerId: string,
    userId: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<Jpeg> {
    const { db } = this.deps;
    const [mine, theirs] = await Promise.all([
      householdsOf(db, readerId),
      householdsOf(db, userId),
    ]);
    const mayRead =
      readerId === userId || mine.some(({ id }) => theirs.some((other) => other.id === id));
    return this.readFile(mayRead ? photoPath(userId, photoId) : undefined, size);
  }

  private async readFile(path: string | undefined, size: PhotoSize): Promise<Jpeg> {
    const jpeg = path && (await this.deps.photoFiles.read(path, size));
    if (!jpeg) throw notFound('This photo was removed.');
    return jpeg;
  }
}
