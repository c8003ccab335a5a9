// Where the reader is in a scrolling column of rows, measured from the rows themselves.
import { Platform, type ScrollView } from 'react-native';

import type { Viewport } from '../../lib/views/stretch';

/** `top` is for reading on from there. `bottom` moves nothing if the row shows already. */
export type Placing = 'top' | 'bottom';

/** Views answer these at once, on phones as in a browser. */
type Box = Pick<HTMLElement, 'offsetTop' | 'offsetHeight'>;

const ROOM = 56;
const SHOWN_SHARE = 0.6;

export class ReadingPlace {
  private scroller: ScrollView | null = null;
  private frame: Box | null = null;
  private readonly rows = new Map<string, Box>();
  private offset = 0;
  /** The first row on screen, and where in the column it was. */
  private anchor: { id: string; top: number } | undefined;

  readonly holdScroller = (scroller: ScrollView | null): void => {
    // A browser's scroll view hands itself over anew at each render.
    if (!scroller || scroller === this.scroller) return;
    this.scroller = scroller;
    this.offset = 0;
  };

  readonly holdFrame = (view: unknown): void => {
    this.frame = view as Box | null;
  };

  holdRow(id: string, view: unknown): void {
    if (view) this.rows.set(id, view as Box);
    else this.rows.delete(id);
  }

  /** None while a browser hides this screen under another. */
  get height(): number {
    return this.frame?.offsetHeight ?? 0;
  }

  get scrollOffset(): number {
    return this.offset;
  }

  scrolled(offset: number): void {
    this.offset = offset;
  }

  /** The rows that mostly show, as indexes into `ids`. */
  look(ids: readonly string[]): Viewport {
    const { height, offset } = this;
    const seen = { first: 0, last: -1 };
    this.anchor = undefined;
    for (const [index, id] of ids.entries()) {
      const { offsetTop: top = 0, offsetHeight: size = 0 } = this.rows.get(id) ?? {};
      const shown = Math.min(top + size, offset + height) - Math.max(top, offset);
      if (shown > 0) this.anchor ??= { id, top };
      if (shown <= SHOWN_SHARE * Math.min(size, height)) {
        if (top >= offset) break;
        seen.first = index + 1;
      }
      seen.last = index;
    }
    return seen;
  }

  goTo(id: string, placing: Placing): void {
    const row = this.rows.get(id);
    if (!row) return;
    const { offsetTop: top, offsetHeight: size } = row;
    const toBottom = top + size - this.height;
    if (placing === 'top') this.scrollTo(top - ROOM);
    else if (top < this.offset || toBottom > this.offset) this.scrollTo(toBottom + ROOM);
  }

  /** Makes up for whatever came, went or grew above the reader. */
  stay(): void {
    const row = this.anchor && this.rows.get(this.anchor.id);
    const shift = this.anchor && row ? row.offsetTop - this.anchor.top : 0;
    if (shift === 0) return;
    // A phone's scroll view does it natively, and reports the new offset only later.
    if (Platform.OS === 'web') this.scrollTo(this.offset + shift);
    else this.offset += shift;
  }

  private scrollTo(offset: number): void {
    const bottoms = [...this.rows.values()].map((row) => row.offsetTop + row.offsetHeight);
    this.offset = Math.max(0, Math.min(offset, Math.max(...bottoms) - this.height));
    this.scroller?.scrollTo({ y: this.offset, animated: false });
  }
}
