// Follows the scrolling, so that the list itself needn't be redrawn: marks what is on screen as
// read, and floats one-tap ways to what isn't.
import type { Note } from '@porchnote/core/model';
import { useMemo, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useMe } from '../../hooks';
import { useReadMarks } from '../../hooks/useReadMarks';
import { t } from '../../i18n';
import { isUnread } from '../../lib/views/notes';
import type { Viewport } from '../../lib/views/stretch';
import { isNote, type Entry } from '../../lib/views/thread';
import { makeStyles } from '../../theme';
import { Button, IconButton, Row } from '../../ui';
import type { Placing } from './readingPlace';

interface ThreadJumpsProps {
  entries: readonly Entry[];
  latest: Note | undefined;
  /** Counts the page's head as row 0, so entries start at row 1. */
  viewport: StoreApi<Viewport>;
  onShow: (id: string, placing: Placing) => void;
  onTop: () => void;
}

/** Fewer rows than this are quicker to scroll than to find a button for. */
const FAR = 8;

export function ThreadJumps(props: ThreadJumpsProps): ReactElement | null {
  const { entries, latest, viewport, onShow, onTop } = props;
  const styles = useStyles();
  const me = useMe();
  const { first, last } = useStore(viewport);
  const unread = useMemo(() => {
    const found: { id: string; row: number }[] = [];
    entries.forEach((entry, index) => {
      if (isNote(entry) && isUnread(entry, me)) found.push({ id: entry.id, row: index + 1 });
    });
    return found;
  }, [entries, me]);
  const shows = ({ row }: { row: number }): boolean => first <= row && row <= last;
  useReadMarks(unread.filter(shows).map(({ id }) => id));
  if (last < 0) return null;

  const news = (notes: typeof unread, way: 'up' | 'down'): ReactElement | undefined => {
    const [next] = notes;
    return (
      next && (
        <Button
          variant="tonal"
          tone="note"
          icon={`arrow-${way}`}
          label={t.notes.unread(notes.length)}
          testID={way === 'up' ? 'jump-missed' : 'jump-new'}
          style={[styles.floating, styles.news]}
          onPress={() => onShow(next.id, 'top')}
        />
      )
    );
  };
  const above = unread.filter(({ row }) => row < first);
  const below = unread.filter(({ row }) => row > last);
  const latestRow = latest ? entries.lastIndexOf(latest) + 1 : 0;
  const offersLatest = below[0] ? latestRow - below[0].row > FAR : latestRow > last;
  return (
    <>
      <Row wrap justify="center" style={[styles.bar, styles.top]}>
        {news(above, 'up')}
        {first > FAR && (
          <IconButton
            variant="tinted"
            icon="chevron-double-up"
            label={t.notes.toTop}
            testID="jump-top"
            style={styles.floating}
            onPress={onTop}
          />
        )}
      </Row>
      <Row wrap justify="center" style={[styles.bar, styles.bottom]}>
        {news(below, 'down')}
        {latest && offersLatest && (
          <IconButton
            variant="tinted"
            icon="chevron-double-down"
            label={t.notes.latest}
            testID="jump-latest"
            style={styles.floating}
            onPress={() => onShow(latest.id, 'top')}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, size, space }) => ({
  // Centred, clear of the check boxes, call buttons and menus along the edges.
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: space.lg,
    right: space.lg,
    pointerEvents: 'box-none',
  },
  top: { top: space.sm },
  bottom: { bottom: space.sm },
  floating: { minHeight: size.target, borderRadius: radius.pill, boxShadow: shadow.floating },
  news: { backgroundColor: colours.noteBadge },
}));
