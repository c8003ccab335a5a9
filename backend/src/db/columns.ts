import type { Instant, Mergeable } from '@porchnote/core/model';
import { customType, jsonb } from 'drizzle-orm/pg-core';

/** A timestamp that reads back exactly as core writes it. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The same conversion in SQL, for rows that PostgreSQL turns into JSON itself. */
export function asInstant(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const mergeable = { edits: jsonb().$type<Mergeable['edits']>().notNull() };
