// Insert, update and delete for the household's own lists, which managers keep.
import type { z } from 'zod';
import type { Rows } from '../model';
import { byId, requireManager } from './guards';
import { Merge } from './merge';
import { rule, type Rule, type Transaction } from './transaction';

type ManagedTable = 'folders' | 'categories' | 'carePeople' | 'careContacts';
type Fields<T extends ManagedTable> = Partial<Rows[T]> & { id: string };

interface Declaration<T extends ManagedTable, I, U> {
  table: T;
  insert: I;
  update: U;
  defaults: Omit<Rows[T], 'id' | 'householdId' | 'edits' | 'name'>;
  /** Checks the row as a whole before it is stored. */
  settle?: (tx: Transaction, row: Rows[T]) => Rows[T];
  afterUpdate?: (tx: Transaction, row: Rows[T]) => void;
  afterDelete: (tx: Transaction, row: Rows[T]) => void;
}

export function managedTable<
  T extends ManagedTable,
  I extends z.ZodType<Fields<T>>,
  U extends z.ZodType<Fields<T>>,
>(declared: Declaration<T, I, U>): { insert: Rule<I>; update: Rule<U>; delete: Rule<typeof byId> } {
  const { table, settle = (_, row) => row } = declared;
  const managedRow = (tx: Transaction, id: string): Rows[T] => {
    const row = tx.need(table, id);
    requireManager(tx);
    return row;
  };
  return {
    insert: rule(declared.insert, (tx, fields) => {
      const existing = tx.get(table, fields.id);
      requireManager(tx);
      if (existing) return;
      const blank = { ...declared.defaults, householdId: tx.householdId, edits: {} } as Rows[T];
      tx.put(table, settle(tx, { ...new Merge(tx, blank).fields(fields).row, edits: {} }));
    }),
    update: rule(declared.update, (tx, fields) => {
      const merge = new Merge(tx, managedRow(tx, fields.id)).fields({ ...fields, id: undefined });
      const row = tx.put(table, settle(tx, merge.row));
      declared.afterUpdate?.(tx, row);
    }),
    delete: rule(byId, (tx, { id }) => {
      const row = managedRow(tx, id);
      tx.remove(table, id);
      declared.afterDelete(tx, row);
    }),
  };
}
