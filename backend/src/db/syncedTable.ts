import { getTableName, isNotNull } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { index, type ExtraConfigColumn, type PgTableExtraConfigValue } from 'drizzle-orm/pg-core';
import { policies, type Access } from './policies';

type Columns<K extends string> = Record<K | 'id' | 'householdId' | 'stamp', ExtraConfigColumn>;

/** A synced table's policies, the index that /sync walks, and one for each key that rules look up. */
export function secured<K extends string = never>(
  access: Access,
  lookups: K[] = [],
): (columns: Columns<NoInfer<K>>) => PgTableExtraConfigValue[] {
  return (columns) => {
    const table = getTableName(columns.id.table);
    return [
      ...policies(access),
      index(`${table}_sync`).on(columns.householdId, columns.stamp, columns.id),
      ...lookups.map((key) => {
        const column = columns[key];
        const lookup = index(`${table}_by_${toSnakeCase(key)}`).on(column);
        return column.notNull ? lookup : lookup.where(isNotNull(column));
      }),
    ];
  };
}
