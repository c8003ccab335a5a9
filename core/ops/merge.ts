// Last-write-wins, field by field, by the time at which each person made their edit.
import { derivedId } from '../ids';
import type { Mergeable, TextVersion } from '../model';
import type { Transaction } from './transaction';

type Edit = Mergeable['edits'][string];
type Patch<R> = { [K in keyof R]?: R[K] | undefined };
type KeysOf<R, V> = { [K in keyof R]: R[K] extends V ? K : never }[keyof R] & string;

export function sameMembers<V>(a: readonly V[], b: readonly V[]): boolean {
  return a.length === b.length && a.every((value) => b.includes(value));
}

/** A copy of a row that an edit is merged into. */
export class Merge<R extends Mergeable> {
  readonly row: R;

  constructor(
    private readonly tx: Transaction,
    current: R,
  ) {
    this.row = { ...current, edits: { ...current.edits } };
  }

  /** Takes the named clock for this edit, unless a later edit holds it. */
  claim(clock: string): boolean {
    const won = this.advance(clock);
    if (!won) this.tx.superseded = true;
    return won;
  }

  /** Each field wins or loses alone, or all together when they share a named clock. */
  fields(patch: Patch<R>, clock?: string): this {
    for (const [key, value] of Object.entries(patch)) {
      if (value !== undefined && this.claim(clock ?? key))
        Object.assign(this.row, { [key]: value });
    }
    return this;
  }

  /** Given the list that the person started from, only their additions and removals apply. */
  list(key: KeysOf<R, string[]>, next: string[] | undefined, before: string[] | undefined): this {
    if (!next) return this;
    if (before) this.advance(key);
    else if (!this.claim(key)) return this;
    const merged = new Set(this.row[key] as string[]);
    const base = before ?? [...merged];
    for (const id of new Set([...base, ...next])) {
      if (base.includes(id) === next.includes(id) || !this.claim(`${key}:${id}`)) continue;
      if (next.includes(id)) merged.add(id);
      else merged.delete(id);
    }
    Object.assign(this.row, { [key]: [...merged] });
    return this;
  }

  /**
   * Merges a long text and keeps whichever side gives way as an earlier version. `before` is the
   * text that the person started from, and `origin` says who wrote a text that was never edited.
   */
  versionedText(
    key: KeysOf<R, string> & TextVersion['field'],
    next: string | undefined,
    { itemId, before, origin }: { itemId: string; before: string | undefined; origin: Edit },
  ): this {
    if (next === undefined) return this;
    const { tx } = this;
    const held = { text: this.row[key] as string, ...(this.row.edits[key] ?? origin) };
    const mine = { text: next, at: tx.at, by: tx.actor.userId };
    const won = next === held.text ? this.advance(key) : this.claim(key);
    if (won) Object.assign(this.row, { [key]: next });
    const loser = won ? held : mine;
    if (!tx.context.isServer || next === held.text || !loser.text) return this;
    tx.derive('textVersions', {
      id: derivedId('version', itemId, key, loser.at, loser.by, loser.text),
      householdId: tx.householdId,
      itemId,
      field: key,
      text: loser.text,
      authorId: loser.by,
      writtenAt: loser.at,
      replacedAt: tx.context.now,
      conflict: !won || (before !== undefined && before !== held.text),
    });
    return this;
  }

  private advance(clock: string): boolean {
    const last = this.row.edits[clock];
    if (last && last.at > this.tx.at) return false;
    this.row.edits[clock] = { at: this.tx.at, by: this.tx.actor.userId };
    return true;
  }
}
