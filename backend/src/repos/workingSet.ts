// Core's rules are synchronous, and only they know which rows they need. A working set answers from
// what is loaded and notes what is not; those rows are fetched together, and the rules run again.
import type { Rows, TableName } from '@porchnote/core/model';
import type { Alert, Write } from '@porchnote/core/ops/transaction';
import { RowStore } from '@porchnote/core/rowStore';
import type { LookupKey, RowReader } from '@porchnote/core/tables';
import type { Queries } from '../db/database';
import { loadRows, type Lookup } from './rowReads';

export class WorkingSet implements RowReader {
  /** What the latest run asked people to be told. */
  alerts: Alert[] = [];
  private readonly rows = new RowStore();
  /** Other households' rows. Rules meet them by id, to refuse them, and never in a list. */
  private readonly foreign = new RowStore();
  private readonly changes = new Map<string, Write>();
  private readonly loaded = new Set<string>();
  private missing = new Map<string, Lookup>();

  constructor(
    private readonly queries: Queries,
    private readonly householdId: string,
  ) {
    this.want('households', 'id', householdId);
    this.want('memberships', 'householdId', householdId);
  }

  /** Each changed row once, from its stored state to its last. */
  get writes(): Write[] {
    return [...this.changes.values()].filter(({ before, after }) => before !== after);
  }

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    const row = this.rows.get(table, id) ?? this.foreign.get(table, id);
    if (!row && !this.changes.has(table + id)) this.want(table, 'id', id);
    return row;
  }

  find<T extends TableName>(table: T, key: LookupKey<T>, value: string): readonly Rows[T][] {
    const isOnNewItem =
      key === 'itemId' && this.changes.has(`items${value}`) && !this.stored('items', value);
    if (!isOnNewItem) this.want(table, key, value);
    return this.rows.find(table, key, value);
  }

  /** The row as the database has it, without this run's writes. */
  stored<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    const change = this.changes.get(table + id);
    return change ? (change.before as Rows[T] | undefined) : this.get(table, id);
  }

  /** Adds rows to the next load. */
  want(table: TableName, key: string, value: string): void {
    const name = table + key;
    if (this.loaded.has(name + value)) return;
    const lookup = this.missing.get(name) ?? { table, key, values: new Set() };
    this.missing.set(name, lookup);
    lookup.values.add(value);
  }

  apply({ writes, alerts }: { writes: Write[]; alerts: Alert[] }): void {
    for (const write of writes) {
      const { before, derived } = this.changes.get(write.table + write.id) ?? write;
      // The request role can't insert occurrences, so a new one stays derived when a later op edits it.
      const isNewOccurrence = write.table === 'occurrences' && !before;
      this.changes.set(write.table + write.id, {
        ...write,
        before,
        derived: derived && (write.derived || isNewOccurrence),
      });
      this.rows.write(write.table, write.id, write.after);
    }
    this.alerts.push(...alerts);
  }

  async load(): Promise<void> {
    const lookups = [...this.missing.values()];
    this.missing = new Map();
    for (const { table, row } of await loadRows(this.queries, lookups)) {
      (row.householdId === this.householdId ? this.rows : this.foreign).write(table, row.id, row);
    }
    for (const { table, key, values } of lookups) {
      for (const value of values) this.loaded.add(table + key + value);
    }
  }

  /** Repeats `run` until it lacks no row. Whatever an earlier run gave or threw means nothing. */
  async settle<T>(run: () => T): Promise<T> {
    for (;;) {
      this.undo();
      await this.load();
      try {
        const result = run();
        if (this.missing.size === 0) return result;
      } catch (error) {
        if (this.missing.size === 0) throw error;
      }
    }
  }

  private undo(): void {
    for (const { table, id, before } of this.changes.values()) this.rows.write(table, id, before);
    this.changes.clear();
    this.alerts = [];
  }
}
