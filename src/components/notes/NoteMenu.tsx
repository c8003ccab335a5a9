// All that can be done with a note, and who has seen it.
import { canWorkOn, isManager } from '@porchnote/core/access';
import type { Item, Note } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMe, useMember, useRow, useTrySend } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useNoteEditing } from '../../hooks/useNoteEditing';
import { usePeople, useReaders } from '../../hooks/useThread';
import { t } from '../../i18n';
import { describeMoment } from '../../lib/format/dates';
import { previewOf } from '../../lib/format/notes';
import { nameOf, namesOf } from '../../lib/format/people';
import { space } from '../../theme';
import { Caption, Column, Divider, IconButton, ListRow, Sheet, showToast, Text } from '../../ui';
import { copyText } from './copyText';
import { ReactionPicker, WhoReacted } from './Reactions';

interface MenuProps {
  onClose: () => void;
  /** Left out where there is no composer to edit in. */
  onEdit?: () => void;
}

const words = t.notes.menu;

export function NoteMenuButton(props: { author: string; onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="dots-horizontal"
      iconSize={20}
      tone="secondary"
      label={words.open(props.author)}
      testID="note-menu"
      style={styles.button}
      onPress={props.onPress}
    />
  );
}

export function NoteMenu({ noteId, ...menu }: MenuProps & { noteId: string }): ReactElement | null {
  const named = useRow('notes', noteId);
  // The thread shows a carried pin's original, for those who have it.
  const note = useRow('notes', named?.copyOf) ?? named;
  const item = useRow('items', note?.itemId);
  return note && item && !note.deletedAt ? <OpenMenu note={note} item={item} {...menu} /> : null;
}

function OpenMenu(props: MenuProps & { note: Note; item: Item }): ReactElement {
  const { note, item, onClose, onEdit } = props;
  const { id } = note;
  const me = useMe();
  const here = useHere();
  const trySend = useTrySend();
  const editing = useNoteEditing(item);
  const author = nameOf(useMember(note.authorId));
  const works = canWorkOn(me, item);
  const mine = note.authorId === me.userId;

  const closing = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  async function togglePin(): Promise<void> {
    const pinned = !note.pinnedAt;
    if (await trySend({ table: 'notes', op: 'update', payload: { id, pinned } })) {
      showToast({ text: pinned ? words.didPin : words.didUnpin });
    }
  }

  function edit(): void {
    editing.start(note);
    onEdit?.();
  }

  async function remove(): Promise<void> {
    if (!(await trySend({ table: 'notes', op: 'delete', payload: { id } }))) return;
    editing.drop(id);
    const undo = (): void => void trySend({ table: 'notes', op: 'restore', payload: { id } });
    showToast({ text: words.deleted, actions: [{ label: t.common.undo, onPress: undo }] });
  }

  return (
    <Sheet
      rows
      title={mine ? words.mine : words.title(author)}
      testID="note-sheet"
      onClose={onClose}
    >
      <Column style={styles.block}>
        <Text tone="secondary" numberOfLines={2}>
          {previewOf(note)}
        </Text>
        {works && <ReactionPicker noteId={id} onPicked={onClose} />}
      </Column>
      {note.body !== '' && (
        <ListRow
          icon="content-copy"
          title={t.sync.unsent.copy}
          testID="note-copy"
          onPress={closing(() => copyText(note.body))}
        />
      )}
      {isManager(me) && (
        <ListRow
          icon={note.pinnedAt ? 'pin-off-outline' : 'pin-outline'}
          title={note.pinnedAt ? words.unpin : words.pin}
          testID="note-pin"
          onPress={closing(togglePin)}
        />
      )}
      {works && mine && onEdit && (
        <ListRow
          icon="pencil-outline"
          title={t.common.edit}
          testID="note-edit"
          onPress={closing(edit)}
        />
      )}
      {works && (mine || isManager(me)) && (
        <ListRow
          icon="trash-can-outline"
          tone="alert"
          title={t.common.delete}
          testID="note-delete"
          onPress={closing(remove)}
        />
      )}
      <Divider inset />
      <Column gap="xs" style={[styles.block, styles.facts]}>
        <Caption icon="clock-outline">
          {words.written(describeMoment(note.createdAt, here))}
        </Caption>
        <Readers note={note} />
        <WhoReacted noteId={id} />
      </Column>
    </Sheet>
  );
}

function Readers({ note }: { note: Note }): ReactElement {
  const me = useMe();
  const known = [...note.seenBy, note.authorId, me.userId];
  const seen = usePeople(note.seenBy.filter((userId) => userId !== me.userId));
  const unseen = useReaders([note.itemId]).filter(({ userId }) => !known.includes(userId));
  return (
    <>
      {seen.length > 0 && <Caption icon="check-all">{t.notes.seenBy(namesOf(seen))}</Caption>}
      {unseen.length > 0 && (
        <Caption icon="eye-off-outline">{t.notes.notSeenBy(namesOf(unseen))}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -space.md, marginHorizontal: -space.sm },
  block: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  facts: { paddingTop: space.md },
});
