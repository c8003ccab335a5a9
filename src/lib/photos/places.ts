// Which photos, stored and queued, belong on an item or a note.
import type { Attachment, Item } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';

/** A note, or with `noteId` null the item itself. */
export type PhotoPlace = Pick<Attachment, 'itemId' | 'noteId'>;

/** As stored on the device. A change of shape needs a new version of the queue's shelf. */
export interface QueuedPhoto extends PhotoPlace {
  id: string;
  file: string;
  householdId: string;
  position: number;
  /** The parts that its item's series had when it was queued. */
  partIds: string[];
  /** `tried`: the server may have it. `sent`: the server has said so. */
  stage: 'waiting' | 'tried' | 'sent';
  /** The server's reason. The photo then waits for the person to decide. */
  refusal?: string;
  /** The person took it back. */
  withdrawn?: true;
  /** When the person deleted its note or item, which they may yet undo. */
  orphanedAt?: number;
}

export type PlacedPhoto = Attachment | QueuedPhoto;

export const isQueued = (photo: PlacedPhoto): photo is QueuedPhoto => 'stage' in photo;

export const inOrder = (queue: Record<string, QueuedPhoto>): QueuedPhoto[] =>
  Object.values(queue).sort((a, b) => a.position - b.position);

/** `deleted` lasts until the server confirms the deletion. After that the row is `missing`. */
export function holderState(rows: RowReader, place: PhotoPlace): 'there' | 'deleted' | 'missing' {
  const item = rows.get('items', place.itemId);
  const holder = place.noteId ? rows.get('notes', place.noteId) : item;
  if (item?.deletedAt || holder?.deletedAt) return 'deleted';
  return holder ? 'there' : 'missing';
}

/** The parts that were split off while an item's photo waited, and so started without it. */
export function laterParts(rows: RowReader, photo: QueuedPhoto): Item[] {
  const item = photo.noteId ? undefined : rows.get('items', photo.itemId);
  return item ? partsOf(rows, item).filter(({ id }) => !photo.partIds.includes(id)) : [];
}

export function photosAt(
  rows: RowReader,
  queue: Record<string, QueuedPhoto>,
  { itemId, noteId }: PhotoPlace,
): PlacedPhoto[] {
  const stored = noteId
    ? [...rows.find('attachments', 'noteId', noteId)]
    : rows.find('attachments', 'itemId', itemId).filter((photo) => !photo.noteId);
  const queued = inOrder(queue).filter((photo) => {
    if (photo.noteId !== noteId || rows.get('attachments', photo.id)) return false;
    if (noteId || photo.itemId === itemId) return true;
    return laterParts(rows, photo).some(({ id }) => id === itemId);
  });
  stored.sort((a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id));
  return [...stored, ...queued].filter(({ id }) => !queue[id]?.withdrawn);
}
