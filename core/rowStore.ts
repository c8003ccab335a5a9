// Rows in memory. A list keeps its identity until one of its rows changes, so screens and caches
// can compare by reference, and a write costs the same in a household of any size.
import type { AnyRow, Rows, TableName } from './model';
import { RowGroup } from './rowGroup';
import type { LookupKey, RowReader } from './tables';

const NONE: readonly never[] = [];

type GroupOf = (row: AnyRow) => string | null;

class Index {
  readonly groups = new Map<string, RowGroup>();

  constructor(private readonly groupOf: GroupOf) {}

  move(id: string, before: AnyRow | undefined, after: AnyRow | undefined): void {
    const from = before && this.groupOf(before);
    const to = after && this.groupOf(after);
    if (from && from !== to) this.groups.get(from)?.write(id, undefined);
    if (!after || !to) return;
    let group = this.groups.get(to);
    if (!group) this.groups.set(to, (group = new RowGroup()));
    if (from === to) group.write(id, after);
    else group.append(after);
  }
}

interface Table {
  rows: RowGroup;
  indexes: Map<string, Index>;
  /** For each feed, the rows written since it was last read, as they were before that. */
  feeds: Map<string, AnyRow | undefined>[];
}

export interface RowMove<Row> {
  id: string;
  before: Row | undefined;
  after: Row | undefined;
}

export class RowStore implements RowReader {
  private readonly tables: Partial<Record<TableName, Table>> = {};

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    return this.table(table).rows.get(id) as Rows[T] | undefined;
  }

  all<T extends TableName>(table: T): readonly Rows[T][] {
    return this.table(table).rows.list as readonly Rows[T][];
  }

  find<T extends TableName>(table: T, key: LookupKey<T>, value: string): readonly Rows[T][] {
    const { groups } = this.index(table, key, (row) => row[key as keyof AnyRow]);
    return (groups.get(value)?.list ?? NONE) as readonly Rows[T][];
  }

  /** The rows that pass a test, kept up as they change. A name always stands for the same test. */
  where<T extends TableName>(
    table: T,
    name: string,
    passes: (row: Rows[T]) => boolean,
  ): readonly Rows[T][] {
    const { groups } = this.index(table, name, (row) => (passes(row as Rows[T]) ? name : null));
    return (groups.get(name)?.list ?? NONE) as readonly Rows[T][];
  }

  /** Stores a row, or removes it when given none. */
  write<T extends TableName>(table: T, id: string, row: Rows[T] | undefined): void {
    const { rows, indexes, feeds } = this.table(table);
    const before = rows.get(id);
    if (before === row) return;
    rows.write(id, row);
    for (const index of indexes.values()) index.move(id, before, row);
    for (const feed of feeds) if (!feed.has(id)) feed.set(id, before);
  }

  /**
   * Gives a function that returns a table's net changes since it was last called. A feed lasts as
   * long as the store, so make one for each derived index, not for each screen.
   */
  feed<T extends TableName>(table: T): () => RowMove<Rows[T]>[] {
    const written = new Map<string, Rows[T] | undefined>();
    this.table(table).feeds.push(written);
    return () => {
      const moves = [...written].map(([id, before]) => ({
        id,
        before,
        after: this.get(table, id),
      }));
      written.clear();
      return moves.filter(({ before, after }) => before !== after);
    };
  }

  /** An index is built when it is first asked for. */
  private index(table: TableName, name: string, groupOf: GroupOf): Index {
    const { rows, indexes } = this.table(table);
    let index = indexes.get(name);
    if (!index) {
      indexes.set(name, (index = new Index(groupOf)));
      for (const row of rows.list) index.move(row.id, undefined, row);
    }
    return index;
  }

  private table(name: TableName): Table {
    return (this.tables[name] ??= { rows: new RowGroup(), indexes: new Map(), feeds: [] });
  }
}
