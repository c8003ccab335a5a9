// An item's page as one virtualised list: its head, then every note and quiet line.
import type { Item } from '@porchnote/core/model';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useRow } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import type { ListScroll } from '../../hooks/useListScroll';
import { useThread } from '../../hooks/useThread';
import { t } from '../../i18n';
import { isNote, type Entry } from '../../lib/views/thread';
import { listPadding, SectionHeading } from '../../ui';
import { ThreadJumps } from './ThreadJumps';
import { ThreadRow } from './ThreadRow';

/** The head is a row, so that the list holds the reader's place when the head changes height. */
const HEAD = { id: 'head' } as const;

export type PageRow = typeof HEAD | Entry;

interface ThreadProps {
  item: Item;
  head: ReactElement;
  foot: ReactElement;
  scroll: ListScroll<PageRow>;
  /** A note to open at, highlighted. */
  noteId: string | undefined;
  onMenu: (noteId: string) => void;
}

const isEntry = (row: PageRow): row is Entry => row !== HEAD;
const keyOf = ({ id }: PageRow): string => id;

function typeOf(row: PageRow): string {
  if (!isEntry(row)) return 'head';
  return isNote(row) ? 'note' : 'activity';
}

export function Thread({ item, head, foot, scroll, noteId, onMenu }: ThreadProps): ReactElement {
  const { show, viewport, listProps, onFrameLayout } = scroll;
  const here = useHere();
  const { notes, entries, news, loaded } = useThread(item);
  const rows = useMemo(() => [HEAD, ...entries], [entries]);
  const latest = notes[notes.length - 1];
  const newsRow = rows.findIndex(({ id }) => id === news.lineAt);

  // A link may name a pin's original or a carried copy, and the thread holds only one of them.
  const origin = useRow('notes', noteId)?.copyOf ?? noteId;
  const linkedId = origin && notes.find((note) => (note.copyOf ?? note.id) === origin)?.id;
  useEffect(() => {
    if (linkedId) show(linkedId, 'top');
  }, [linkedId, show]);

  const renderRow: ListRenderItem<PageRow> = ({ item: row, index }) =>
    isEntry(row) ? (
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
    ) : (
      <View>
        {head}
        {(entries.length > 0 || !loaded) && (
          <SectionHeading title={loaded ? t.notes.title : t.notes.loading} />
        )}
      </View>
    );

  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <FlashList
        {...listProps}
        testID="thread"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListFooterComponent={foot}
        contentContainerStyle={listPadding}
        keyboardShouldPersistTaps="handled"
        // A browser would take the scroll to a sent note for a drag, and close the keyboard.
        {...(Platform.OS === 'web' ? { tabIndex: 0 } : { keyboardDismissMode: 'on-drag' })}
      />
      <ThreadJumps
        entries={entries}
        latest={latest}
        viewport={viewport}
        onShow={show}
        onTop={() => show(HEAD.id, 'top')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
