// What the composer holds, and sending it. The text leaves the field only once its op is on disk.
import { canMoveNote } from '@porchnote/core/access';
import { seriesIdOf } from '@porchnote/core/ids';
import { LIMITS } from '@porchnote/core/limits';
import type { Membership } from '@porchnote/core/model';
import { isNoteEmpty } from '@porchnote/core/ops/notes';
import { partHolding } from '@porchnote/core/schedule';
import { countCodePoints } from '@porchnote/core/text';
import { useRef, useState } from 'react';

import { t } from '../i18n';
import { errorMessage } from '../lib/errors';
import { namesOf } from '../lib/format/people';
import { resolveMentions } from '../lib/text/mentions';
import { linkTo, placeOf, type Job } from '../lib/views/job';
import { confirmDiscard } from '../ui';
import { draftKeys, useNoteEditing } from './useNoteEditing';
import { useDraftPhotos, usePickPhotos, useQueuePhotos, type PickedPhoto } from './usePhotos';
import { useMe, useMembers, useRow, useRows } from './useRows';
import { useDraft } from './useSaved';
import { useSend } from './useSend';
import { useNewId, useSession } from './useSession';
import { useReaders } from './useThread';

export interface Composition {
  text: string;
  setText: (text: string) => void;
  photos: readonly PickedPhoto[];
  setPhotos: ReturnType<typeof useDraftPhotos>[1];
  addPhotos: () => Promise<void>;
  /** How many more characters fit. Negative when there are too many. */
  left: number;
  /** The others who will see it. */
  audience: Membership[];
  /** What stands in the way of sending, or should be known before. */
  problem: string | undefined;
  editing: boolean;
  cancelEdit: () => Promise<void>;
  submit: () => Promise<void>;
}

const words = t.notes.composer;

/** `onSending` is told a new note's id just before the note shows. */
export function useComposer(job: Job, onSending: (noteId: string) => void): Composition {
  const me = useMe();
  const send = useSend();
  const newId = useNewId();
  const pickPhotos = usePickPhotos();
  const queuePhotos = useQueuePhotos();
  const { drafts } = useSession();
  const sending = useRef(false);
  const [failure, setFailure] = useState<string>();

  const edit = useNoteEditing(job.item);
  const held = useRow('notes', edit.noteId);
  const edited = held?.deletedAt ? undefined : held;
  const noteKey = draftKeys.note(seriesIdOf(job.item));
  const key = edit.noteId ? draftKeys.edit(edit.noteId) : noteKey;
  const [text, setText] = useDraft(key);
  const [draftPhotos, setPhotos] = useDraftPhotos(noteKey);
  const photos = edit.noteId ? [] : draftPhotos;

  // In a series, a note lands on the part that holds its day, and that part decides who sees it.
  const itemId = useRows((rows) => {
    const holder = partHolding(rows, job.item, job.occurrence.day);
    return canMoveNote(me, job.item, holder) ? holder.id : job.item.id;
  });
  const copies = useRows((rows) => edited && rows.find('notes', 'copyOf', edited.id)) ?? [];
  const readers = useReaders(edited ? [edited, ...copies].map((each) => each.itemId) : [itemId]);
  const body = text.trim();
  const left = LIMITS.note - countCodePoints(body);
  const audience = readers.filter(({ userId }) => userId !== me.userId);
  const otherMembers = useMembers().filter(({ userId }) => userId !== me.userId);
  const { recipients, excluded } = resolveMentions(body, otherMembers, audience);
  const mentionIds = recipients.map(({ userId }) => userId);

  async function add(): Promise<void> {
    if (!body && photos.length === 0) return;
    const id = newId();
    const payload = { ...placeOf(job), id, itemId, body, mentionIds, photoCount: photos.length };
    onSending(id);
    await send({ table: 'notes', op: 'insert', payload });
    // A quick typist may be into the next note already.
    const typed = drafts.get(key) ?? '';
    if (edit.noteId) edit.drop(edit.noteId);
    else if (typed.startsWith(text)) setText(typed.slice(text.length));
    if (photos.length === 0) return;
    await queuePhotos(photos, { itemId, noteId: id });
    setPhotos([]);
  }

  async function save(): Promise<void> {
    if (!edited) return add();
    if (isNoteEmpty({ ...edited, body })) return setFailure(words.emptyEdit);
    if (body !== edited.body) {
      await send({ table: 'notes', op: 'update', payload: { id: edited.id, body, mentionIds } });
    }
    edit.drop(edited.id);
  }

  function problem(): string | undefined {
    if (left < 0) return words.tooLong(t.common.overLimit(-left));
    if (failure) return failure;
    if (edit.noteId && !edited) return words.editedNoteGone;
    return excluded.length > 0 ? words.cannotSee(namesOf(excluded)) : undefined;
  }

  return {
    text,
    setText(next) {
      setFailure(undefined);
      setText(next);
    },
    photos,
    setPhotos,
    async addPhotos() {
      const target = { draftKey: noteKey, link: linkTo(job) };
      const picked = await pickPhotos(LIMITS.photos - photos.length, target);
      if (picked.length > 0) setPhotos((existing) => [...existing, ...picked]);
    },
    left,
    audience,
    problem: problem(),
    editing: edit.noteId !== '',
    async cancelEdit() {
      if (!body || body === edited?.body || (await confirmDiscard())) edit.drop(edit.noteId);
    },
    async submit() {
      const alreadySent = text !== (drafts.get(key) ?? '');
      if (sending.current || alreadySent || left < 0) return;
      sending.current = true;
      setFailure(undefined);
      await save().catch((error) => setFailure(errorMessage(error)));
      sending.current = false;
    },
  };
}
