import { canWorkOn } from '@porchnote/core/access';
import type { Note } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { useMe, useMember, usePending, useRow } from '../../hooks';
import { usePeople } from '../../hooks/useThread';
import { t } from '../../i18n';
import { formatDay, formatTime } from '../../lib/format/dates';
import { nameOf, namesOf } from '../../lib/format/people';
import { makeStyles } from '../../theme';
import { Badge, Caption, Column, Row, Text } from '../../ui';
import { MemberAvatar } from '../members/MemberAvatar';
import { NoteContent } from './NoteContent';
import { NoteMenuButton } from './NoteMenu';
import { Reactions } from './Reactions';

export interface NoteRowProps {
  note: Note;
  zone: string;
  latest: boolean;
  highlighted: boolean;
  /** It came in late, and its place in the thread is above the "New" line. */
  straggler: boolean;
  onMenu: (noteId: string) => void;
}

/** A long press opens the menu on a phone. In a browser it selects text. */
const HAS_LONG_PRESS_MENU = Platform.OS !== 'web';

export function NoteRow(props: NoteRowProps): ReactElement {
  if (!HAS_LONG_PRESS_MENU) return <NoteLayout {...props} />;
  return (
    <Pressable
      // Keeps the links and buttons inside reachable for screen readers.
      accessible={false}
      focusable={false}
      android_disableSound
      onPress={Keyboard.dismiss}
      onLongPress={() => props.onMenu(props.note.id)}
    >
      <NoteLayout {...props} />
    </Pressable>
  );
}

function NoteLayout(props: NoteRowProps): ReactElement {
  const { note, zone, latest, highlighted, straggler, onMenu } = props;
  const styles = useStyles();
  const me = useMe();
  const item = useRow('items', note.itemId);
  const author = nameOf(useMember(note.authorId));
  const pending = usePending(note.id);
  const facts = [
    !pending && formatTime(note.createdAt, zone),
    note.day && t.notes.about(formatDay(note.day, 'dateWithWeekday')),
    note.editedAt && t.notes.edited,
  ];
  return (
    <Row
      align="flex-start"
      testID="note"
      {...(highlighted && { 'aria-current': true })}
      style={[
        styles.note,
        highlighted && styles.highlighted,
        note.logKind === 'incident' && styles.incident,
      ]}
    >
      <MemberAvatar userId={note.authorId} />
      <Column fill style={styles.lines}>
        <Row align="flex-start">
          <View style={styles.byline}>
            <Text variant="row">{author}</Text>
            {pending && (
              <Caption icon="clock-outline" testID="note-pending">
                {t.sync.pending}
              </Caption>
            )}
            <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
            {!!note.pinnedAt && (
              <Caption icon="pin" tone="note">
                {t.notes.pinned}
              </Caption>
            )}
            {straggler && <Badge text={t.notes.newLine} />}
          </View>
          <NoteMenuButton author={author} onPress={() => onMenu(note.id)} />
        </Row>
        <NoteContent note={note} selectable={!HAS_LONG_PRESS_MENU} />
        <Reactions noteId={note.id} allowed={!!item && canWorkOn(me, item)} />
        {latest && <SeenBy userIds={note.seenBy.filter((userId) => userId !== me.userId)} />}
      </Column>
    </Row>
  );
}

function SeenBy({ userIds }: { userIds: string[] }): ReactElement | null {
  const people = usePeople(userIds);
  if (people.length === 0) return null;
  return (
    <Text variant="meta" testID="note-seen">
      {t.notes.seenBy(namesOf(people))}
    </Text>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  note: {
    gap: 10,
    marginHorizontal: space.sm,
    marginVertical: 1,
    padding: 7,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.card,
  },
  lines: { gap: 2 },
  byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  highlighted: { backgroundColor: colours.noteCard, borderColor: colours.noteBadge },
  incident: { backgroundColor: colours.alertCard, borderColor: colours.alertBorder },
}));
