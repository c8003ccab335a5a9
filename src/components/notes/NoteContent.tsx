// What a note says, wherever it shows: its log tag, its words and its photos.
import type { LogKind, Note } from '@porchnote/core/model';
import { dayOf } from '@porchnote/core/time';
import type { ReactElement } from 'react';

import { useHere } from '../../hooks/useHere';
import { usePeople } from '../../hooks/useThread';
import { t } from '../../i18n';
import { describeMoment, formatTime } from '../../lib/format/dates';
import { findMentions } from '../../lib/text/mentions';
import { LOG_ICONS } from '../../lib/views/logKinds';
import { getLogTime } from '../../lib/views/notes';
import { Badge, Caption, Column, Row, Text } from '../../ui';
import { Photos } from '../photos/Photos';
import { LinkedText } from './LinkedText';

interface NoteContentProps {
  note: Note;
  selectable?: boolean;
}

export function NoteContent({ note, selectable = true }: NoteContentProps): ReactElement {
  const { id, itemId, body, logKind, photoCount } = note;
  const mentions = findMentions(body, usePeople(note.mentionIds));
  return (
    <Column gap="xs">
      {logKind && <LogTag note={note} kind={logKind} />}
      {body !== '' && (
        <LinkedText text={body} marks={mentions} selectable={selectable} testID="note-body" />
      )}
      <Photos itemId={itemId} noteId={id} expected={photoCount} />
    </Column>
  );
}

function LogTag({ note, kind }: { note: Note; kind: LogKind }): ReactElement {
  const here = useHere();
  const at = getLogTime(note);
  const sameDay = dayOf(at, here.zone) === dayOf(note.createdAt, here.zone);
  const when = sameDay ? formatTime(at, here.zone) : describeMoment(at, here);
  return (
    <Row wrap>
      {kind === 'incident' ? (
        <Caption icon={LOG_ICONS[kind]} tone="alert" weight="bold" testID="note-tag">
          {t.notes.logKinds[kind]}
        </Caption>
      ) : (
        <Badge
          icon={LOG_ICONS[kind]}
          text={t.notes.logKinds[kind]}
          tone="primary"
          testID="note-tag"
        />
      )}
      <Text variant="meta" tone="text">
        {t.notes.logged(t.schedule.list(note.logFor), when)}
      </Text>
    </Row>
  );
}
