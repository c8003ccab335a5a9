// Which rows of a virtualised list are really on screen, and a way to bring one there by its id.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Row indexes, both included. */
export interface Viewport {
  first: number;
  last: number;
}

/** `top` is for reading on from there. `bottom` moves nothing if the row shows already. */
export type Placing = 'top' | 'bottom';

export interface ListScroll<R> {
  viewport: StoreApi<Viewport>;
  /** The row may not be in the list yet. It is shown when it gets there. */
  show: (id: string, placing: Placing) => void;
  listProps: Pick<FlashListProps<R>, 'onScroll' | 'onCommitLayoutEffect'> & {
    ref: RefObject<FlashListRef<R> | null>;
  };
  /** For the view around the list: what was at the foot stays in sight when the keyboard opens. */
  onFrameLayout: (event: LayoutChangeEvent) => void;
}

const ROOM = { top: 48, bottom: 64 };
const SHOWN_SHARE = 0.6;
const LEAST_KEYBOARD_HEIGHT = 150;

/** A row's edges, counted from the top of the list's window. */
function edgesOf<R>(list: FlashListRef<R>, index: number): { top: number; bottom: number } {
  const { y, height } = list.getLayout(index) ?? { y: 0, height: 0 };
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height };
}

function viewportOf<R>(list: FlashListRef<R>): Viewport {
  const { height } = list.getWindowSize();
  const mostlyShows = (index: number): boolean => {
    const { top, bottom } = edgesOf(list, index);
    const shown = Math.min(bottom, height) - Math.max(top, 0);
    return shown > SHOWN_SHARE * Math.min(bottom - top, height);
  };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return {
    first: mostlyShows(startIndex) ? startIndex : startIndex + 1,
    last: mostlyShows(endIndex) ? endIndex : endIndex - 1,
  };
}

function scrollTo<R>(list: FlashListRef<R>, index: number, placing: Placing): void {
  const { top, bottom } = edgesOf(list, index);
  if (placing === 'top') void list.scrollToIndex({ index, viewOffset: -ROOM.top });
  else if (top < 0 || bottom > list.getWindowSize().height) {
    void list.scrollToIndex({ index, viewPosition: 1, viewOffset: ROOM.bottom });
  }
}

export function useListScroll<R extends { id: string }>(): ListScroll<R> {
  const ref = useRef<FlashListRef<R>>(null);
  const laidOut = useRef(false);
  const frameHeight = useRef(0);
  const wanted = useRef<{ id: string; placing: Placing }>(null);
  const [viewport] = useState(() => createStore<Viewport>(() => ({ first: 0, last: -1 })));

  return useMemo(() => {
    const measure = (): void => {
      if (!ref.current || !laidOut.current) return;
      const next = viewportOf(ref.current);
      const { first, last } = viewport.getState();
      if (next.first !== first || next.last !== last) viewport.setState(next);
    };
    const pursue = (): void => {
      const [list, aim] = [ref.current, wanted.current];
      if (!list || !aim || !laidOut.current || list.getWindowSize().height === 0) return;
      const index = list.props.data?.findIndex(({ id }) => id === aim.id) ?? -1;
      if (index < 0) return;
      wanted.current = null;
      scrollTo(list, index, aim.placing);
    };
    return {
      viewport,
      show(id, placing) {
        wanted.current = { id, placing };
        pursue();
      },
      listProps: {
        ref,
        onScroll: measure,
        onCommitLayoutEffect() {
          laidOut.current = true;
          measure();
          // Outside the commit, since a far jump takes many renders of its own.
          if (wanted.current) queueMicrotask(pursue);
        },
      },
      onFrameLayout({ nativeEvent: { layout } }) {
        const lost = frameHeight.current - layout.height;
        frameHeight.current = layout.height;
        const offset = ref.current?.getAbsoluteLastScrollOffset() ?? 0;
        if (layout.height > 0 && lost > LEAST_KEYBOARD_HEIGHT && offset > 0) {
          ref.current?.scrollToOffset({ offset: offset + lost });
        }
      },
    };
  }, [viewport]);
}
