// Copies an item's context to an item that takes over some of its days.
import { maySpread } from '../access';
import { carriedId, derivedId, getOriginalNoteId, occurrenceId } from '../ids';
import type { Attachment, ChecklistEntry, Item, Note, Occurrence, StepTick } from '../model';
import { findPinnedNotes } from '../pins';
import { partsOf } from '../schedule';
import { withCopies } from './briefingCopies';
import type { Transaction } from './transaction';

export function carryPhoto(
  tx: Transaction,
  photo: Attachment,
  to: Item,
  noteId: string | null,
): void {
  tx.derive('attachments', {
    ...photo,
    id: carriedId(to.id, photo.storagePath),
    itemId: to.id,
    noteId,
  });
}

export function carryNote(tx: Transaction, note: Note, to: Item): void {
  const copyOf = getOriginalNoteId(note);
  const id = carriedId(to.id, copyOf);
  tx.derive('notes', { ...note, id, itemId: to.id, copyOf });
  for (const photo of tx.find('attachments', 'noteId', note.id)) carryPhoto(tx, photo, to, id);
}

export function carryEntry(tx: Transaction, entry: ChecklistEntry, to: Item): void {
  const id = carriedId(to.id, entry.entryKey);
  tx.derive('checklistEntries', { ...entry, id, itemId: to.id, done: false });
}

export function muteId(itemId: string, userId: string): string {
  return derivedId('mute', itemId, userId);
}

export function carryContext(tx: Transaction, from: Item, to: Item): void {
  const itemId = to.id;
  for (const entry of tx.find('checklistEntries', 'itemId', from.id)) carryEntry(tx, entry, to);
  for (const photo of tx.find('attachments', 'itemId', from.id)) {
    if (!photo.noteId) carryPhoto(tx, photo, to, null);
  }
  for (const note of findPinnedNotes(tx, from.id)) carryNote(tx, note, to);
  for (const mute of tx.find('mutes', 'itemId', from.id)) {
    tx.derive('mutes', { ...mute, id: muteId(itemId, mute.userId), itemId });
  }
}

/** Requires the occurrences of `to` to be stored already. */
export function carryBriefing(tx: Transaction, from: Item, to: Item): void {
  const info = tx.get('caregiverInfo', from.id);
  if (info) tx.derive('caregiverInfo', withCopies(tx, to, { ...info, id: to.id, itemId: to.id }));
}

export function checklistTickId(occurrence: string, entryKey: string): string {
  return derivedId('tick', occurrence, entryKey);
}

export function carryStepTick(tx: Transaction, tick: StepTick, to: Item): void {
  const id = carriedId(to.id, tick.id);
  tx.derive('stepTicks', { ...tick, id, itemId: to.id, occurrenceId: occurrenceId(to, null) });
}

export function carryLogEntry(tx: Transaction, note: Note, to: Item): void {
  carryNote(tx, { ...note, occurrenceId: occurrenceId(to, null), day: null }, to);
}

/** Someone who takes a date over midway sees what was done already, medicine above all. */
export function carryTicks(tx: Transaction, from: Occurrence, to: Item): void {
  const place = { itemId: to.id, occurrenceId: occurrenceId(to, null) };
  for (const tick of tx.find('stepTicks', 'occurrenceId', from.id)) carryStepTick(tx, tick, to);
  for (const tick of tx.find('checklistTicks', 'occurrenceId', from.id)) {
    const id = checklistTickId(place.occurrenceId, tick.entryKey);
    tx.derive('checklistTicks', { ...tick, ...place, id });
  }
}

/** A split leaves notes on the part that they were written on, so every part is searched. */
function findOccurrenceNotes(tx: Transaction, occurrence: Occurrence): Note[] {
  return partsOf(tx, tx.need('items', occurrence.itemId))
    .flatMap((part) => tx.find('notes', 'itemId', part.id))
    .filter((note) => note.occurrenceId === occurrence.id);
}

/** Copies the medicine log entries of `from`, so that an assignee of `to` does not repeat a dose. */
export function carryMedicineLog(tx: Transaction, from: Occurrence, to: Item): void {
  const source = tx.need('items', from.itemId);
  for (const note of findOccurrenceNotes(tx, from)) {
    if (note.logKind !== 'medicine' || note.deletedAt) continue;
    if (maySpread(tx.need('items', note.itemId), source)) carryLogEntry(tx, note, to);
  }
}

export function getBriefingReadId(occurrence: string, userId: string): string {
  return derivedId('read', occurrence, userId);
}

/** Re-points the ticks, briefing reads and notes of `from` at `to`, an occurrence of the same item. */
export function moveProgress(tx: Transaction, from: Occurrence, to: Occurrence): void {
  for (const tick of tx.find('stepTicks', 'occurrenceId', from.id)) {
    tx.derive('stepTicks', { ...tick, occurrenceId: to.id });
  }
  for (const tick of tx.find('checklistTicks', 'occurrenceId', from.id)) {
    const id = checklistTickId(to.id, tick.entryKey);
    tx.deriveRemoval('checklistTicks', tick.id);
    tx.derive('checklistTicks', { ...tick, id, occurrenceId: to.id });
  }
  for (const read of tx.find('briefingReads', 'itemId', from.itemId)) {
    if (read.occurrenceId !== from.id) continue;
    const id = getBriefingReadId(to.id, read.userId);
    tx.deriveRemoval('briefingReads', read.id);
    tx.derive('briefingReads', { ...read, id, occurrenceId: to.id });
  }
  for (const note of findOccurrenceNotes(tx, from)) {
    tx.derive('notes', { ...note, occurrenceId: to.id, day: to.day });
  }
}
