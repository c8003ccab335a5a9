import { LIMITS } from '../limits';
import type { Attachment, Note } from '../model';
import { carryPhoto } from './carry';
import { byId, managedItem, requireManager, workableItem } from './guards';
import { findPropagationTargets } from './laterParts';
import { findNoteCopies, workableNote } from './notes';
import { forbidden, invalid, rule, type Transaction } from './transaction';

export type NewPhoto = Omit<Attachment, 'householdId' | 'uploadedBy' | 'createdAt'>;

/** Managers add photos to an item, and authors to their note. Gives the item that takes it. */
export function photoHolder(tx: Transaction, place: Pick<NewPhoto, 'itemId' | 'noteId'>): string {
  if (!place.noteId) return managedItem(tx, place.itemId).id;
  const { note } = workableNote(tx, place.noteId);
  if (note.authorId !== tx.actor.userId)
    throw forbidden('Only its author can add photos to a note.');
  return note.itemId;
}

/** A null `noteId` selects the photos of the item itself. */
function findPhotos(tx: Transaction, itemId: string, noteId: string | null): Attachment[] {
  return tx.find('attachments', 'itemId', itemId).filter((photo) => photo.noteId === noteId);
}

/** For the upload route. A repeated upload gives the row of the first. */
export function addPhoto(tx: Transaction, photo: NewPhoto): Attachment {
  const existing = tx.get('attachments', photo.id);
  const itemId = photoHolder(tx, existing ?? photo);
  if (existing) return existing;
  if (findPhotos(tx, itemId, photo.noteId).length >= LIMITS.photos) {
    throw invalid(`Up to ${LIMITS.photos} photos can be added.`);
  }
  const { householdId, userId } = tx.actor;
  const row = { ...photo, householdId, itemId, uploadedBy: userId, createdAt: tx.at };
  const laterParts = photo.noteId ? [] : findPropagationTargets(tx, tx.need('items', itemId));
  for (const part of laterParts) {
    if (findPhotos(tx, part.id, null).length < LIMITS.photos) carryPhoto(tx, row, part, null);
  }
  const noteCopies = photo.noteId ? findNoteCopies(tx, tx.need('notes', photo.noteId)) : [];
  for (const note of noteCopies) carryPhoto(tx, row, tx.need('items', note.itemId), note.id);
  return tx.put('attachments', row);
}

/** Removes the photo stored at `storagePath` from `note` and from its copies on other items. */
function removeNotePhoto(tx: Transaction, note: Note, storagePath: string): void {
  for (const each of [note, ...findNoteCopies(tx, note)]) {
    for (const photo of tx.find('attachments', 'noteId', each.id)) {
      if (photo.storagePath === storagePath) tx.deriveRemoval('attachments', photo.id);
    }
    tx.derive('notes', { ...each, photoCount: Math.max(0, each.photoCount - 1) });
  }
}

export const attachmentRules = {
  delete: rule(byId, (tx, { id }) => {
    const photo = tx.need('attachments', id);
    const item = workableItem(tx, photo.itemId);
    if (!photo.noteId || photo.uploadedBy !== tx.actor.userId) requireManager(tx);
    tx.remove('attachments', id);
    for (const part of findPropagationTargets(tx, item)) {
      const copy = findPhotos(tx, part.id, null).find(
        ({ storagePath }) => storagePath === photo.storagePath,
      );
      if (copy) tx.deriveRemoval('attachments', copy.id);
    }
    const note = photo.noteId && tx.get('notes', photo.noteId);
    if (note) removeNotePhoto(tx, note, photo.storagePath);
  }),
};
