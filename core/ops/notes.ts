import { z } from 'zod';
import { canMoveNote, canSee, maySpread } from '../access';
import * as field from '../fields';
import { getOriginalNoteId, occurrenceId, seriesKey } from '../ids';
import { LIMITS } from '../limits';
import { LOG_KINDS, type Item, type Note, type Occurrence } from '../model';
import { findPinnedNotes } from '../pins';
import { partHolding, partsOf } from '../schedule';
import { carryLogEntry, carryNote } from './carry';
import { findCover } from './coverLink';
import { byId, requireManager, workableItem } from './guards';
import { Merge } from './merge';
import { findConvertedOccurrence, onOccurrence } from './occurrences';
import { forbidden, invalid, Refusal, rule, type Transaction } from './transaction';

export const noteBody = field.text(LIMITS.note);

const mentionIds = field.idList(LIMITS.members).optional();

export function workableNote(tx: Transaction, id: string): { note: Note; item: Item } {
  const note = tx.need('notes', id);
  const item = workableItem(tx, note.itemId);
  if (note.deletedAt) throw new Refusal(404, 'not_found', 'This note was removed');
  return { note, item };
}

/** The same note on other items: its original and every copy, excluding `note` itself. */
export function findNoteCopies(tx: Transaction, note: Note): Note[] {
  const originId = getOriginalNoteId(note);
  const origin = tx.get('notes', originId);
  const all = [...(origin ? [origin] : []), ...tx.find('notes', 'copyOf', originId)];
  return all.filter(({ id }) => id !== note.id);
}

function changeEverywhere(tx: Transaction, note: Note, change: Partial<Note>): Note {
  for (const twin of findNoteCopies(tx, note)) tx.derive('notes', { ...twin, ...change });
  return tx.put('notes', { ...note, ...change });
}

export function isNoteEmpty(note: Note): boolean {
  return !note.body.trim() && note.photoCount === 0 && !note.logKind;
}

function requireContent(note: Note): void {
  if (isNoteEmpty(note)) throw invalid('Write something first.');
}

/** Keeps the mentions of people who can see the item, and alerts those who are new. */
function mention(tx: Transaction, item: Item, note: Note, userIds: string[]): string[] {
  const readers = userIds.filter((userId) => {
    const member = tx.member(userId);
    return member && canSee(member, item);
  });
  for (const userId of readers) {
    if (userId === note.authorId || note.mentionIds.includes(userId)) continue;
    tx.alerts.push({ kind: 'mention', itemId: item.id, noteId: note.id, userId });
  }
  return readers;
}

function edit(tx: Transaction, item: Item, note: Note, body: string, mentions: string[]): Note {
  if (note.authorId !== tx.actor.userId) throw forbidden('Only its author can edit a note.');
  requireContent({ ...note, body });
  const merge = new Merge(tx, note);
  if (!merge.claim('body')) return note;
  return changeEverywhere(tx, note, {
    body,
    mentionIds: mention(tx, item, note, mentions),
    editedAt: body === note.body ? note.editedAt : tx.at,
    edits: merge.row.edits,
  });
}

function hasRoomForPin(tx: Transaction, itemId: string): boolean {
  return findPinnedNotes(tx, itemId).length < LIMITS.pins;
}

/** A pin holds for the whole series, so it is carried to the parts that came after the note. */
function pin(tx: Transaction, item: Item, note: Note, pinned: boolean): void {
  requireManager(tx);
  const merge = new Merge(tx, note);
  if (!merge.claim('pinned')) return;
  const change = { pinnedAt: pinned ? (note.pinnedAt ?? tx.at) : null, edits: merge.row.edits };
  const everywhere = [note, ...findNoteCopies(tx, note)];
  for (const part of partsOf(tx, item).filter((each) => canSee(tx.actor, each))) {
    const there = everywhere.find(({ itemId }) => itemId === part.id);
    const follows = item.seriesUntil && (part.seriesUntil ?? 'open') > item.seriesUntil;
    if (!there && !(pinned && follows && maySpread(item, part))) continue;
    if (pinned && !there?.pinnedAt && !hasRoomForPin(tx, part.id)) {
      throw invalid(`Up to ${LIMITS.pins} notes can be pinned. Unpin one first.`);
    }
    if (there === note) tx.put('notes', { ...note, ...change });
    else if (there) tx.derive('notes', { ...there, ...change });
    else carryNote(tx, { ...note, ...change }, part);
  }
}

/** The stored occurrence with `ref.occurrenceId` in the series of `item`, or its replacement. */
function findSeriesOccurrence(
  tx: Transaction,
  item: Item,
  ref: z.output<typeof onOccurrence>,
): Occurrence | undefined {
  if (!ref.occurrenceId) return undefined;
  const stored = tx.get('occurrences', ref.occurrenceId);
  if (!stored) return findConvertedOccurrence(tx, item, ref.day ?? null);
  return seriesKey(tx.need('items', stored.itemId)) === item.seriesId ? stored : undefined;
}

/** The occurrence that `ref` names, and the part that holds it now if `canMoveNote` allows. */
function resolveNoteTarget(
  tx: Transaction,
  named: Item,
  ref: z.output<typeof onOccurrence>,
): { item: Item } & Pick<Note, 'occurrenceId' | 'day'> {
  if (!named.seriesId) return { item: named, occurrenceId: occurrenceId(named, null), day: null };
  const occurrence = findSeriesOccurrence(tx, named, ref);
  const day = occurrence ? occurrence.day : (ref.day ?? null);
  const holder = occurrence ? tx.need('items', occurrence.itemId) : partHolding(tx, named, day);
  const derivedOccurrenceId = day || !named.recurrence ? occurrenceId(named, day) : null;
  return {
    item: canMoveNote(tx.actor, named, holder) ? holder : named,
    occurrenceId: occurrence?.id ?? derivedOccurrenceId,
    day,
  };
}

export const noteRules = {
  insert: rule(
    onOccurrence.extend({
      id: field.id,
      itemId: field.id,
      body: noteBody.default(''),
      mentionIds,
      photoCount: z.int().min(0).max(LIMITS.photos).default(0),
      logKind: z.enum(LOG_KINDS).nullable().default(null),
      logFor: z.array(field.label(LIMITS.name)).max(LIMITS.picks).default([]),
      loggedAt: field.instant.nullish(),
    }),
    (tx, { id, itemId, body, photoCount, logKind, logFor, loggedAt, ...rest }) => {
      const existing = tx.get('notes', id);
      const named = workableItem(tx, existing?.itemId ?? itemId);
      if (existing) return;
      const { item, ...target } = resolveNoteTarget(tx, named, rest);
      const note: Note = {
        id,
        householdId: tx.householdId,
        itemId: item.id,
        ...target,
        authorId: tx.actor.userId,
        body,
        createdAt: tx.at,
        mentionIds: [],
        photoCount,
        logKind,
        logFor,
        loggedAt: logKind && (loggedAt ?? tx.at),
        seenBy: [],
        editedAt: null,
        pinnedAt: null,
        copyOf: null,
        deletedAt: null,
        deletedBy: null,
        edits: {},
      };
      requireContent(note);
      tx.put('notes', { ...note, mentionIds: mention(tx, item, note, rest.mentionIds ?? []) });
      if (logKind === 'incident') tx.alerts.push({ kind: 'incident', itemId: item.id, noteId: id });
      const cover = logKind === 'medicine' && note.occurrenceId && findCover(tx, note.occurrenceId);
      if (cover && maySpread(item, cover.coveringItem)) carryLogEntry(tx, note, cover.coveringItem);
    },
  ),

  update: rule(
    byId.extend({ body: noteBody.optional(), mentionIds, pinned: z.boolean().optional() }),
    (tx, { id, body, pinned, ...rest }) => {
      const { note, item } = workableNote(tx, id);
      const mentions = rest.mentionIds ?? note.mentionIds;
      const edited = body === undefined ? note : edit(tx, item, note, body, mentions);
      if (pinned !== undefined) pin(tx, item, edited, pinned);
    },
  ),

  delete: rule(byId, (tx, { id }) => {
    const note = tx.need('notes', id);
    workableItem(tx, note.itemId);
    if (note.authorId !== tx.actor.userId) requireManager(tx);
    if (note.deletedAt) return;
    changeEverywhere(tx, note, { deletedAt: tx.context.now, deletedBy: tx.actor.userId });
  }),

  /** Its author gave up on a photo that never arrived, so nobody need wait for it. */
  withdrawPhoto: rule(byId, (tx, { id }) => {
    const { note } = workableNote(tx, id);
    if (note.authorId !== tx.actor.userId) throw forbidden('Only its author can edit a note.');
    const photoCount = Math.max(0, note.photoCount - 1);
    for (const each of [note, ...findNoteCopies(tx, note)])
      tx.derive('notes', { ...each, photoCount });
  }),

  /** Undo, for the person who deleted it. */
  restore: rule(byId, (tx, { id }) => {
    const note = tx.need('notes', id);
    workableItem(tx, note.itemId);
    if (!note.deletedAt) return;
    if (note.deletedBy !== tx.actor.userId) throw forbidden('Someone else deleted this note.');
    for (const each of [note, ...findNoteCopies(tx, note)]) {
      const pinnedAt = each.pinnedAt && hasRoomForPin(tx, each.itemId) ? each.pinnedAt : null;
      tx.derive('notes', { ...each, pinnedAt, deletedAt: null, deletedBy: null });
    }
  }),

  /** These notes were on the person's screen. Any that are gone by now are passed over. */
  see: rule(z.object({ ids: field.idList(LIMITS.opsInBatch) }), (tx, { ids }) => {
    const { userId } = tx.actor;
    for (const note of ids.map((id) => tx.get('notes', id))) {
      if (!note || note.authorId === userId || note.seenBy.includes(userId)) continue;
      const item = tx.get('items', note.itemId);
      if (!item || item.deletedAt || note.deletedAt || !canSee(tx.actor, item)) continue;
      tx.derive('notes', { ...note, seenBy: [...note.seenBy, userId] });
    }
  }),
};
