// What a later sync must know of a write, beyond the rows that it stamped.
import type { Instant, TableName } from '@porchnote/core/model';
import { NOTE_TABLES } from '@porchnote/core/tables';
import type { Connection, Queries } from '../db/database';
import { TABLE_SQL } from '../db/synced';
import type { Stamped } from './rowWrites';

export interface AccessMark {
  userId: string;
  itemId: string;
  gained: boolean;
}

export interface Tombstone {
  table: TableName;
  id: string;
  itemId: string | null;
  userId: string | null;
  managersOnly: boolean;
}

export interface Traces {
  marks: AccessMark[];
  tombstones: Tombstone[];
  /** People whose devices must start afresh. */
  resetUserIds: string[];
  restoredNoteIds: string[];
}

export function sendTraces(
  connection: Connection,
  at: Stamped,
  traces: Traces,
  now: Instant,
): void {
  const send = (list: unknown[], statement: string, ...more: unknown[]): void => {
    if (list.length > 0)
      connection.send(statement, [at.householdId, at.stamp, JSON.stringify(list), ...more]);
  };
  send(
    traces.marks,
    `insert into access_marks (household_id, stamp, user_id, item_id, gained, created_at)
      select $1, $2, r.*, $4 from json_to_recordset($3) as r("userId" uuid, "itemId" uuid, gained boolean)
      on conflict (item_id, user_id) do update
      set household_id = $1, stamp = $2, gained = excluded.gained, created_at = $4`,
    now,
  );
  send(
    traces.tombstones,
    `insert into tombstones
      (household_id, stamp, table_name, row_id, item_id, user_id, managers_only, created_at)
      select $1, $2, r.*, $4 from json_to_recordset($3)
      as r("table" text, id uuid, "itemId" uuid, "userId" uuid, "managersOnly" boolean)`,
    now,
  );
  send(
    traces.resetUserIds,
    `insert into access_resets (household_id, stamp, user_id)
      select $1, $2, json_array_elements_text($3)::uuid
      on conflict (household_id, user_id) do update set stamp = $2`,
  );
  for (const table of traces.restoredNoteIds.length > 0 ? NOTE_TABLES : []) {
    connection.send(`update ${TABLE_SQL[table].name} set stamp = $1 where note_id = any($2)`, [
      at.stamp,
      traces.restoredNoteIds,
    ]);
  }
}

/** Under row security, which leaves only the reader's own. */
export function marksSince(
  connection: Connection,
  householdId: string,
  since: Instant,
): Promise<Omit<AccessMark, 'userId'>[]> {
  return connection.query(
    'select item_id as "itemId", gained from access_marks where household_id = $1 and stamp > $2',
    [householdId, since],
  );
}

/** Under row security, which leaves only those that concern the reader. */
export function tombstonesSince(
  connection: Connection,
  householdId: string,
  since: Instant,
): Promise<{ table: TableName; ids: string[] }[]> {
  return connection.query(
    `select table_name as table, array_agg(distinct row_id) as ids from tombstones
      where household_id = $1 and stamp > $2
        and (item_id is null or (select deleted_at is null from items where id = item_id))
      group by table_name`,
    [householdId, since],
  );
}

/** Moves the household's horizon past the traces that it drops. */
export async function forgetTraces(
  queries: Queries,
  householdId: string,
  before: Instant,
): Promise<void> {
  await queries.query(
    `with marks as (delete from access_marks where household_id = $1 and created_at < $2 returning stamp),
      stones as (delete from tombstones where household_id = $1 and created_at < $2 returning stamp),
      ends as (delete from lulls where household_id = $1 and ended_at < $2 returning ended_at)
    update ledgers
      set horizon = greatest(horizon, (select max(stamp) from marks), (select max(stamp) from stones),
        (select max(ended_at) from ends))
      where household_id = $1`,
    [householdId, before],
  );
}
