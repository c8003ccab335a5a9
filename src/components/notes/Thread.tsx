// An item's page as one list: its head, every note and quiet line, and its foot.
import { getOriginalNoteId } from '@porchnote/core/ids';
import type { Item } from '@porchnote/core/model';
import { useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { useRow } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useThread } from '../../hooks/useThread';
import { t } from '../../i18n';
import type { Viewport } from '../../lib/views/stretch';
import type { Entry } from '../../lib/views/thread';
import { SectionHeading } from '../../ui';
import type { Placing } from './readingPlace';
import { SlidingList, type Aim } from './SlidingList';
import { ThreadJumps } from './ThreadJumps';
import { ThreadRow } from './ThreadRow';

export interface ThreadHandle {
  show: (noteId: string, placing: Placing) => void;
}

interface ThreadProps {
  item: Item;
  head: ReactElement;
  foot: ReactElement;
  ref: Ref<ThreadHandle>;
  /** A note to open at, highlighted. */
  noteId: string | undefined;
  onMenu: (noteId: string) => void;
  onTitleHidden: (isHidden: boolean) => void;
}

const HEAD = { id: 'head' };
const FOOT = { id: 'foot' };
/** The scroll offset at which the first line of the item's title has left the screen. */
const TITLE_HIDDEN_OFFSET = 56;
const KEYBOARD_ANIMATION_MS = 400;

export function Thread(props: ThreadProps): ReactElement {
  const { item, head, foot, ref, noteId, onMenu, onTitleHidden } = props;
  const here = useHere();
  const { notes, entries, news, loaded } = useThread(item);
  const rows = useMemo(() => [HEAD, ...entries, FOOT], [entries]);
  const latest = notes[notes.length - 1];
  const newsRow = rows.findIndex(({ id }) => id === news.lineAt);
  const [viewport] = useState(() => createStore<Viewport>(() => ({ first: 0, last: -1 })));
  const [aim, setAim] = useState<Aim | null>(null);
  const show = (id: string, placing: Placing): void => setAim({ id, placing });
  useImperativeHandle(ref, () => ({ show }));

  // A link may name a pin's original or a carried copy, and the thread holds only one of them.
  const origin = useRow('notes', noteId)?.copyOf ?? noteId;
  const linkedId = origin && notes.find((note) => getOriginalNoteId(note) === origin)?.id;
  const [openedAt, setOpenedAt] = useState<string>();
  if (linkedId !== openedAt) {
    setOpenedAt(linkedId);
    if (linkedId) show(linkedId, 'top');
  }

  function handleViewport(next: Viewport, scrollOffset: number): void {
    onTitleHidden(next.first > 0 || scrollOffset > TITLE_HIDDEN_OFFSET);
    if (!shallow(next, viewport.getState())) viewport.setState(next);
  }

  /** Keeps the note that the user is replying to above the keyboard. */
  function revealLastVisibleEntry(): void {
    const entry = entries[Math.min(viewport.getState().last, entries.length) - 1];
    if (entry) setAim({ id: entry.id, placing: 'bottom', holdMs: KEYBOARD_ANIMATION_MS });
  }

  function renderRow(row: Entry | typeof HEAD, index: number): ReactElement {
    if ('createdAt' in row) {
      return (
        <ThreadRow
          entry={row}
          here={here}
          previousAt={entries[index - 2]?.createdAt}
          last={index === entries.length}
          startsNews={index === newsRow}
          straggler={index < newsRow && news.ids.has(row.id)}
          latest={row === latest}
          highlighted={row.id === linkedId}
          onMenu={onMenu}
        />
      );
    }
    if (row === FOOT) return foot;
    return (
      <>
        {head}
        {(entries.length > 0 || !loaded) && (
          <SectionHeading title={loaded ? t.notes.title : t.notes.loading} />
        )}
      </>
    );
  }

  return (
    <View style={styles.container}>
      <ThreadJumps
        entries={entries}
        latest={latest}
        viewport={viewport}
        onJump={(id) => show(id, 'top')}
        onTop={() => show(HEAD.id, 'top')}
      />
      <SlidingList
        rows={rows}
        renderRow={renderRow}
        aim={aim}
        onViewport={handleViewport}
        onKeyboardOpen={revealLastVisibleEntry}
        testID="thread"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The jump bar is drawn under the list, but precedes its rows in the focus order.
  container: { flex: 1, flexDirection: 'column-reverse' },
});
