// A list for a conversation: thousands of uneven rows, opened at any one of them, with more
// arriving anywhere. A virtualized list estimates row heights, and at that length its jumps land
// far off. This draws a sliding stretch of the rows in ordinary flow, so nothing is guessed, and
// the Tab key and screen readers meet the rows in their order.
import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { slid, stretchAt, type Stretch, type Viewport } from '../../lib/views/stretch';
import { space } from '../../theme';
import { ReadingPlace, type Placing } from './readingPlace';

export interface Aim {
  id: string;
  placing: Placing;
  /** How long layout changes repeat the scroll. Defaults to `LANDING_MS`. */
  holdMs?: number;
}

interface SlidingListProps<R> {
  rows: readonly R[];
  renderRow: (row: R, index: number) => ReactNode;
  /** Each new one is scrolled to, as soon as its row is there. */
  aim: Aim | null;
  /** `scrollOffset` is measured from the first rendered row. */
  onViewport: (viewport: Viewport, scrollOffset: number) => void;
  /** Called before `onViewport` reports the reduced height. */
  onKeyboardOpen: () => void;
  testID: string;
}

/** `jumps` counts the far ones, each of which starts a fresh scroll view. */
type Drawn = Stretch & { aim: Aim | null; jumps: number };

/** A phone mounts rows a moment after they are laid out, so a jump is held for this long. */
const LANDING_MS = 120;
/** A browser emits no keyboard event, so the keyboard is detected as a loss of height. */
const MIN_KEYBOARD_HEIGHT = 150;
const KEEP_PLACE = { minIndexForVisible: 0 };

export function SlidingList<R extends { id: string }>(props: SlidingListProps<R>): ReactElement {
  const { rows, renderRow, aim, onViewport, onKeyboardOpen, testID } = props;
  const [place] = useState(() => new ReadingPlace());
  const { holdFrame, holdScroller } = place;
  const [drawn, setDrawn] = useState<Drawn>({ ...stretchAt(0, 0), aim: null, jumps: 0 });
  const landedAt = useRef<Aim>(null);
  const previousHeight = useRef(0);
  const { from, to, jumps } = drawn;
  const shown = rows.slice(from, to);

  const target = aim === drawn.aim ? -1 : rows.findIndex(({ id }) => id === aim?.id);
  if (from <= target && target < to) setDrawn({ ...drawn, aim });
  else if (target >= 0) setDrawn({ ...stretchAt(target, rows.length), aim, jumps: jumps + 1 });
  else if (from > 0 && shown.length === 0) setDrawn({ ...drawn, ...stretchAt(0, 0) });

  function report(): Viewport {
    const { first, last } = place.look(shown.map(({ id }) => id));
    const viewport = { first: from + first, last: from + last };
    onViewport(viewport, place.scrollOffset);
    return viewport;
  }

  function settle(): void {
    if (place.height === 0) return;
    if (drawn.aim && drawn.aim !== landedAt.current) place.goTo(drawn.aim.id, drawn.aim.placing);
    else place.stay();
    report();
  }

  function follow(): void {
    const next = place.height > 0 && slid(drawn, report());
    if (!next || drawn.aim !== landedAt.current) return;
    setDrawn((now) => (now === drawn ? { ...drawn, ...next } : now));
  }

  const finishLanding = useEffectEvent(() => {
    settle();
    landedAt.current = drawn.aim;
    follow();
  });
  useLayoutEffect(settle);
  useLayoutEffect(() => {
    if (!drawn.aim) return;
    const timer = setTimeout(() => finishLanding(), drawn.aim.holdMs ?? LANDING_MS);
    return () => clearTimeout(timer);
  }, [drawn.aim]);

  return (
    <View
      ref={holdFrame}
      style={styles.frame}
      onLayout={({ nativeEvent }) => {
        const { height } = nativeEvent.layout;
        if (height > 0 && previousHeight.current - height > MIN_KEYBOARD_HEIGHT) onKeyboardOpen();
        previousHeight.current = height;
        settle();
      }}
    >
      <ScrollView
        key={jumps}
        ref={holdScroller}
        testID={testID}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={KEEP_PLACE}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => {
          place.scrolled(nativeEvent.contentOffset.y);
          follow();
        }}
        onContentSizeChange={() => {
          settle();
          follow();
        }}
        keyboardShouldPersistTaps="handled"
        // A browser would take the scroll to a sent note for a drag, and close the keyboard.
        {...(Platform.OS === 'web' ? { tabIndex: 0 } : { keyboardDismissMode: 'on-drag' })}
      >
        {shown.map((row, index) => (
          <Measured key={row.id} id={row.id} place={place}>
            {renderRow(row, from + index)}
          </Measured>
        ))}
      </ScrollView>
    </View>
  );
}

function Measured(props: { id: string; place: ReadingPlace; children: ReactNode }): ReactElement {
  const { id, place, children } = props;
  const hold = useCallback((view: unknown) => place.holdRow(id, view), [place, id]);
  return (
    <View ref={hold} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
});
