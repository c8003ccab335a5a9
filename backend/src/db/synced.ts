// The Drizzle table behind each of core's synced tables, and the SQL that generic code needs of it.
import type { Rows, TableName } from '@porchnote/core/model';
import { TABLE_NAMES } from '@porchnote/core/tables';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { asInstant } from './columns';
import * as briefings from './schema/briefings';
import * as households from './schema/households';
import * as items from './schema/items';
import * as threads from './schema/threads';

const schema = { ...households, ...items, ...threads, ...briefings };

type Stored<T extends TableName> = Omit<(typeof schema)[T]['$inferSelect'], 'stamp'>;
type IfSame<A, B> = [A, B] extends [B, A] ? PgTable : never;

/** This stops compiling when a table is missing, or differs from its row in core. */
const tables: { [T in TableName]: IfSame<Stored<T>, Rows[T]> } = schema;

export interface TableSql {
  name: string;
  /** The row's fields, as core names them. */
  fields: string[];
  /** Their columns, in the same order. */
  columns: string;
  /** The column definitions that read a row from JSON. */
  record: string;
  /** The row `t` as JSON, exactly as it travels. */
  json: string;
}

function describe(table: PgTable): TableSql {
  const fields = Object.entries(getTableColumns(table))
    .filter(([field]) => field !== 'stamp')
    .map(([field, column]) => ({
      field,
      column: `"${toSnakeCase(field)}"`,
      type: column.getSQLType(),
    }));
  const selection = fields.map(({ field, column, type }) => {
    const value = type.startsWith('timestamp') ? asInstant(`t.${column}`) : `t.${column}`;
    return `${value} as "${field}"`;
  });
  return {
    name: getTableName(table),
    fields: fields.map(({ field }) => field),
    columns: fields.map(({ column }) => column).join(),
    record: fields.map(({ field, type }) => `"${field}" ${type}`).join(),
    json: `(select row_to_json(wire) from (select ${selection.join()}) wire)`,
  };
}

export function perTable<V>(make: (sql: TableSql, table: TableName) => V): Record<TableName, V> {
  const entries = TABLE_NAMES.map((table) => [table, make(describe(tables[table]), table)]);
  return Object.fromEntries(entries) as Record<TableName, V>;
}

export const TABLE_SQL = perTable((sql) => sql);
