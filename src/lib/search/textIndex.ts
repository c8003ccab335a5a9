// Every searchable text of a household, folded once and then kept in step with its rows. Matching
// inside words rules out a word index, and reading 20,000 folded notes takes a few milliseconds.
import type { RowStore } from '@porchnote/core/rowStore';

import { passagesOf, SEARCHED_TABLES, type Passage, type SearchedTable } from './passages';

class TableTexts {
  readonly byRow = new Map<string, Passage[]>();
  private readonly changes: () => { id: string }[];
  private readonly waiting: string[];

  constructor(
    private readonly rows: RowStore,
    private readonly table: SearchedTable,
  ) {
    this.changes = rows.feed(table);
    this.waiting = rows.all(table).map(({ id }) => id);
  }

  /** Returns how many rows it read. */
  catchUp(most: number): number {
    for (const { id } of this.changes()) this.waiting.push(id);
    const ids = this.waiting.splice(Math.max(0, this.waiting.length - most));
    for (const id of ids) {
      const row = this.rows.get(this.table, id);
      if (row) this.byRow.set(id, passagesOf(this.table, row));
      else this.byRow.delete(id);
    }
    return ids.length;
  }
}

const indexes = new WeakMap<RowStore, TextIndex>();

export class TextIndex {
  /** Counts up whenever a row that holds text has changed. */
  version = 0;
  private readonly tables: TableTexts[];

  static of(rows: RowStore): TextIndex {
    const index = indexes.get(rows) ?? new TextIndex(rows);
    indexes.set(rows, index);
    return index;
  }

  private constructor(rows: RowStore) {
    this.tables = SEARCHED_TABLES.map((table) => new TableTexts(rows, table));
  }

  /** Reads up to `most` new or changed rows, and says whether that was all of them. */
  catchUp(most = Infinity): boolean {
    const read = this.tables.reduce((sum, table) => sum + table.catchUp(most - sum), 0);
    if (read > 0) this.version += 1;
    return read < most;
  }

  forEach(visit: (passage: Passage) => void): void {
    for (const { byRow } of this.tables) byRow.forEach((passages) => passages.forEach(visit));
  }
}
