// Row security: core's access rules, stated a second time for PostgreSQL to enforce. The
// `request_*` functions come from the first migration, and the limits on columns from the third.
import { sql } from 'drizzle-orm';
import { pgPolicy, pgRole, type PgPolicy } from 'drizzle-orm/pg-core';

/** Built in, and open to whoever owns the database, so no role has to be created. */
export const REQUEST_ROLE = 'pg_database_owner';

// Wrapped in `select`, a function runs once for the statement and not once for each row.
export const ME = '(select request_user())';
export const MINE = `user_id = ${ME}`;
export const OWNER = `(select request_role()) = 'owner'`;
export const MANAGER = '(select request_manages())';

/** Spelled so that no index serves it: a look-up by id must never walk the whole household. */
const MEMBER = 'household_id is not distinct from (select request_household())';

/** The items' own policy decides whether these find the item. */
export const SEES_ITEM = '(select true from items where items.id = item_id)';
export const WORKS_ON_ITEM = `(${MANAGER} or (select ${ME} = any(assignee_ids) from items where items.id = item_id))`;

export interface Access {
  /** What a member must meet to read a row. Every write must meet it too. */
  read: string[];
  insert?: string[];
  update?: string[];
  /** What a row must also meet once it is updated. */
  updated?: string[];
  delete?: string[];
}

export const MANAGERS_WRITE = { insert: [MANAGER], update: [MANAGER], delete: [MANAGER] };

/** A command that is left out is refused to everyone. */
export function policies({ read, updated = [], ...writes }: Access): PgPolicy[] {
  const commands = { select: [], ...writes };
  return (['select', 'insert', 'update', 'delete'] as const).flatMap((command) => {
    const conditions = commands[command];
    if (!conditions) return [];
    const all = [MEMBER, ...read, ...conditions];
    const leavesRow = command === 'insert' || command === 'update';
    return pgPolicy(`may_${command}`, {
      for: command,
      to: pgRole(REQUEST_ROLE).existing(),
      using: command === 'insert' ? undefined : sql.raw(all.join(' and ')),
      withCheck: leavesRow ? sql.raw([...all, ...updated].join(' and ')) : undefined,
    });
  });
}
