// Reading any synced table. PostgreSQL builds each row's JSON.
import type { AnyRow, Instant, Rows, TableName } from '@porchnote/core/model';
import { TABLE_NAMES, TABLES } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';
import { toSnakeCase } from 'drizzle-orm/casing';
import { asInstant } from '../db/columns';
import type { Queries } from '../db/database';
import { perTable, TABLE_SQL, type TableSql } from '../db/synced';

export interface Lookup {
  table: TableName;
  key: string;
  values: Set<string>;
}

/** Every row that any of the lookups finds, in one statement. */
export async function loadRows(
  queries: Queries,
  lookups: Lookup[],
): Promise<{ table: TableName; row: AnyRow }[]> {
  if (lookups.length === 0) return [];
  // In a fixed order, so that the same kinds of lookup share a prepared statement.
  const sorted = lookups.toSorted((a, b) => ascending(a.table + a.key, b.table + b.key));
  const selects = sorted.map(({ table, key }, index) => {
    const { name, json } = TABLE_SQL[table];
    return `select '${table}' as table, ${json} as row from ${name} t
      where ${toSnakeCase(key)} = any($${index + 1})`;
  });
  return queries.query(
    selects.join(' union all '),
    sorted.map(({ values }) => [...values]),
  );
}

/** Neither the row `t` nor what it hangs on is deleted. Policies can't say this: it would block deleting. */
function isAlive({ fields }: TableSql): string {
  const conditions = {
    deletedAt: 't.deleted_at is null',
    itemId: '(select deleted_at is null from items where id = t.item_id)',
    noteId: '(t.note_id is null or (select deleted_at is null from notes where id = t.note_id))',
  };
  const applying = Object.entries(conditions).filter(([field]) => fields.includes(field));
  return applying.map(([, condition]) => condition).join(' and ') || 'true';
}

/** Those of these rows that a sync would give the connection's reader. */
export async function readableRows<T extends TableName>(
  queries: Queries,
  table: T,
  ids: string[],
): Promise<Rows[T][]> {
  const sql = TABLE_SQL[table];
  const found = await queries.query<{ row: Rows[T] }>(
    `select ${sql.json} as row from ${sql.name} t where id = any($1) and ${isAlive(sql)}`,
    [ids],
  );
  return found.map(({ row }) => row);
}

const CHANGED_TABLES = TABLE_NAMES.map(
  (table) => `(select '${table}' as table from ${TABLE_SQL[table].name}
    where household_id = $1 and stamp > $2 limit 1)`,
).join(' union all ');

export async function changedTables(
  queries: Queries,
  householdId: string,
  since: Instant,
): Promise<Set<TableName>> {
  const found = await queries.query<{ table: TableName }>(CHANGED_TABLES, [householdId, since]);
  return new Set(found.map(({ table }) => table));
}

/** A place in a table's rows, which a sync walks in this order. */
export type Position = [stamp: Instant, id: string];

export interface Slice {
  count: number;
  /** The rows as a JSON array, which is passed on without being parsed. */
  json: string;
  last: Position;
}

const SLICES = perTable((sql) => {
  const after = (source: string): string =>
    `(select * from ${sql.name} t where ${source} and ${isAlive(sql)} order by stamp, id limit $4)`;
  const slice = (rows: string): string => `select count(*)::int as count,
      '[' || string_agg(${sql.json}::text, ',') || ']' as json,
      string_to_array(max(${asInstant('stamp')} || ' ' || id::text collate "C"), ' ') as last
    from (${rows}) t`;
  const changed = after('household_id = $1 and (stamp, id) > ($2, $3)');
  const older = after('item_id = any($5) and (stamp, id) <= ($2, $3) and (stamp, id) > ($6, $7)');
  return {
    changed: slice(changed),
    withOlder: slice(`${changed} union all ${older} order by stamp, id limit $4`),
  };
});

export interface SliceQuery {
  householdId: string;
  after: Position;
  limit: number;
  /** On these items, the rows from `olderAfter` on are wanted too. */
  gainedItemIds: string[];
  olderAfter: Position;
}

export async function readSlice(
  queries: Queries,
  table: TableName,
  query: SliceQuery,
): Promise<Slice | null> {
  const { householdId, after, limit, gainedItemIds, olderAfter } = query;
  const values = [householdId, ...after, limit];
  const [slice] =
    TABLES[table].onItem && gainedItemIds.length > 0
      ? await queries.query<Slice>(SLICES[table].withOlder, [
          ...values,
          gainedItemIds,
          ...olderAfter,
        ])
      : await queries.query<Slice>(SLICES[table].changed, values);
  return slice?.count ? slice : null;
}
