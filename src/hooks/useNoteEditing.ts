// Which of my notes the composer is editing. The edit is a draft of its own, so it outlasts a
// restart and leaves a half-written new note alone.
import { seriesIdOf } from '@porchnote/core/ids';
import type { Item, Note } from '@porchnote/core/model';

import { useDraft } from './useSaved';
import { showFailure } from './useSend';
import { useSession } from './useSession';

export const draftKeys = {
  note: (series: string): string => `note/${series}`,
  editing: (series: string): string => `editing/${series}`,
  edit: (noteId: string): string => `edit/${noteId}`,
};

export interface NoteEditing {
  /** Empty while a new note is being written. */
  noteId: string;
  start: (note: Note) => void;
  drop: (noteId: string) => void;
}

export function useNoteEditing(item: Item): NoteEditing {
  const { drafts } = useSession();
  const [noteId, setNoteId] = useDraft(draftKeys.editing(seriesIdOf(item)));
  return {
    noteId,
    start({ id, body }) {
      const key = draftKeys.edit(id);
      drafts.set(key, drafts.get(key) ?? body).catch(showFailure);
      setNoteId(id);
    },
    drop(id) {
      if (id === noteId) setNoteId('');
      drafts.set(draftKeys.edit(id), undefined).catch(showFailure);
    },
  };
}
