// Writing any synced table: one statement for each table and kind of write, however many rows.
import type { Instant } from '@porchnote/core/model';
import type { Write } from '@porchnote/core/ops/transaction';
import { TABLE_NAMES } from '@porchnote/core/tables';
import type { Connection } from '../db/database';
import { perTable } from '../db/synced';

/** Which household is being written, and the stamp that its rows take. */
export interface Stamped {
  householdId: string;
  stamp: Instant;
}

const counted = (statement: string): string =>
  `with done as (${statement} returning 1) select require_rows(count(*), $1) from done`;

const OWN_HOUSEHOLD = 't.household_id is not distinct from $2';

const STATEMENTS = perTable(({ name, columns, record }) => {
  const insert = `insert into ${name} as t (${columns}, stamp)
    select r.*, $4 from json_to_recordset($3) as r(${record}) where "householdId" = $2`;
  const proposed = columns.split(',').map((column) => `excluded.${column}`);
  return {
    insert: counted(insert),
    upsert: counted(`${insert} on conflict (id) do update
      set (${columns}, stamp) = (${proposed.join()}, excluded.stamp) where ${OWN_HOUSEHOLD}`),
    update: counted(`update ${name} t set stamp = $5,
      (${columns}) = (select * from jsonb_to_record($4::jsonb -> t.id::text) as r(${record}))
      where id = any($3) and ${OWN_HOUSEHOLD}`),
    delete: counted(`delete from ${name} t where id = any($3) and ${OWN_HOUSEHOLD}`),
  };
});

type Kind = 'insert' | 'upsert' | 'update' | 'delete';

/** A person's write is never an upsert, which would have to pass the insert policy as well. */
function kindOf({ before, after, derived }: Write): Kind {
  if (!after) return 'delete';
  if (derived) return 'upsert';
  return before ? 'update' : 'insert';
}

function valuesFor(kind: Kind, writes: Write[], stamp: Instant): unknown[] {
  const ids = writes.map(({ id }) => id);
  if (kind === 'delete') return [ids];
  if (kind !== 'update') return [JSON.stringify(writes.map(({ after }) => after)), stamp];
  return [
    ids,
    JSON.stringify(Object.fromEntries(writes.map(({ id, after }) => [id, after]))),
    stamp,
  ];
}

/** Parents are written before their children, and deleted after them. */
function turnOf({ table, after }: Write): number {
  const index = TABLE_NAMES.indexOf(table);
  return after ? index : 2 * TABLE_NAMES.length - index;
}

/** The person's own writes go through row security, and derived ones past it. */
export function sendWrites(connection: Connection, at: Stamped, writes: Write[]): void {
  const groups = new Map<string, [Write, ...Write[]]>();
  for (const write of writes) {
    const name = write.table + kindOf(write) + write.derived;
    const group = groups.get(name);
    if (group) group.push(write);
    else groups.set(name, [write]);
  }
  for (const group of [...groups.values()].sort(([a], [b]) => turnOf(a) - turnOf(b))) {
    const [first] = group;
    const kind = kindOf(first);
    const values = [group.length, at.householdId, ...valuesFor(kind, group, at.stamp)];
    connection.restricted(!first.derived);
    connection.send(STATEMENTS[first.table][kind], values);
  }
  connection.restricted(false);
}
