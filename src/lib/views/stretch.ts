// Which rows of a long list are drawn: a stretch around the reader that slides as they scroll.

/** Row indexes, both included. */
export interface Viewport {
  first: number;
  last: number;
}

/** From `from` up to, not including, `to`, which may lie past the end to make room for arrivals. */
export interface Stretch {
  from: number;
  to: number;
}

/** About a screenful of short notes. */
const STEP = 10;
const AHEAD = 15;
const ABOVE_TARGET = 2;
/** Rows are dropped seldom and many at once, since making up for them stops a fling in Safari. */
const MOST = 160;
const KEPT = 80;

export function stretchAt(index: number, count: number): Stretch {
  return { from: Math.max(0, Math.min(index - ABOVE_TARGET, count - STEP)), to: index + STEP };
}

/** Null while there are enough rows on both sides of the reader. */
export function slid({ from, to }: Stretch, { first, last }: Viewport): Stretch | null {
  const full = to - from >= MOST;
  if (from > 0 && first - from < AHEAD) {
    return { from: Math.max(0, from - STEP), to: full ? last + KEPT : to };
  }
  if (to - last < AHEAD) return { from: full ? Math.max(from, first - KEPT) : from, to: to + STEP };
  return null;
}
