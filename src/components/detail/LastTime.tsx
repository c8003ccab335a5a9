// How a repeating job went the time before, for whoever has it now.
import type { Day, Item, Note } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useMember, useRowsShallow, useToday } from '../../hooks';
import { useNotes } from '../../hooks/useThread';
import { t } from '../../i18n';
import { describeDay } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { completionsOf, lastTimeBefore } from '../../lib/views/series';
import { Button, Caption, Card, Column, Row, Text } from '../../ui';
import { MemberAvatar } from '../members/MemberAvatar';
import { NoteContent } from '../notes/NoteContent';
import { DoneBy } from './Summary';

interface LastTimeProps {
  item: Item;
  day: Day;
  onShow: (noteId: string) => void;
}

const MOST_NOTES = 2;

export function LastTime({ item, day, onShow }: LastTimeProps): ReactElement | null {
  const today = useToday();
  const completions = useRowsShallow((rows) => completionsOf(rows, item));
  // Pins are on the page already, under "Need to know".
  const notes = useNotes(item).filter((note) => !note.pinnedAt);
  const last = lastTimeBefore(day, notes, completions);
  if (!last) return null;
  const [firstLeftOut] = last.notes.slice(0, -MOST_NOTES);
  return (
    <Card testID="last-time">
      <Column gap="xs">
        <Caption icon="history" tone="primary" weight="bold" heading={2}>
          {t.items.lastTime(describeDay(last.day, today))}
        </Caption>
        {last.completion && <DoneBy occurrence={last.completion} />}
      </Column>
      {last.notes.slice(-MOST_NOTES).map((note) => (
        <Remark key={note.id} note={note} />
      ))}
      {firstLeftOut && (
        <Button
          variant="text"
          label={t.notes.showInThread(last.notes.length - MOST_NOTES)}
          testID="last-time-more"
          onPress={() => onShow(firstLeftOut.id)}
        />
      )}
    </Card>
  );
}

function Remark({ note }: { note: Note }): ReactElement {
  const author = nameOf(useMember(note.authorId));
  return (
    <Row align="flex-start">
      <MemberAvatar userId={note.authorId} />
      <Column fill gap="none">
        <Text variant="row">{author}</Text>
        <NoteContent note={note} />
      </Column>
    </Row>
  );
}
