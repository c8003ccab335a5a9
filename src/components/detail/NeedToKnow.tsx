// The description and the pins of the job's own part, which for a later part are carried copies.
import type { Item, Note } from '@porchnote/core/model';
import { findPinnedNotes } from '@porchnote/core/pins';
import { Fragment, type ReactElement } from 'react';

import { useMember, useRowsShallow } from '../../hooks';
import { t } from '../../i18n';
import { nameOf } from '../../lib/format/people';
import { Caption, Card, Column, Divider, Row } from '../../ui';
import { LinkedText } from '../notes/LinkedText';
import { NoteContent } from '../notes/NoteContent';
import { NoteMenuButton } from '../notes/NoteMenu';

type OnMenu = (noteId: string) => void;

export function NeedToKnow({ item, onMenu }: { item: Item; onMenu: OnMenu }): ReactElement | null {
  const description = item.description.trim();
  const pins = useRowsShallow((rows) => findPinnedNotes(rows, item.id));
  if (!description && pins.length === 0) return null;
  return (
    <Card tone="note" testID="need-to-know">
      <Column gap="sm">
        <Caption icon="pin" tone="note" weight="bold" heading={2}>
          {t.items.needToKnow}
        </Caption>
        {description !== '' && <LinkedText text={description} testID="item-description" />}
        {pins.map((note, index) => (
          <Fragment key={note.id}>
            {(index > 0 || description !== '') && <Divider tone="note" />}
            <Pin note={note} onMenu={onMenu} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

function Pin({ note, onMenu }: { note: Note; onMenu: OnMenu }): ReactElement {
  const author = nameOf(useMember(note.authorId));
  return (
    <Row align="flex-start" testID="pinned-note">
      <Column fill>
        <NoteContent note={note} />
      </Column>
      <NoteMenuButton author={author} onPress={() => onMenu(note.id)} />
    </Row>
  );
}
