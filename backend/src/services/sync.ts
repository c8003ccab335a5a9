// GET /sync: what changed for one member since a cursor. Row security chooses the rows.
import type { SyncPage } from '@porchnote/core/api';
import * as field from '@porchnote/core/fields';
import type { Instant, TableName } from '@porchnote/core/model';
import { forbidden } from '@porchnote/core/ops/transaction';
import { TABLE_NAMES, TABLES } from '@porchnote/core/tables';
import { z } from 'zod';
import { readAs, type Connection, type Queries } from '../db/database';
import { findStanding, type Standing } from '../repos/ledgers';
import { changedTables, readableRows, readSlice, type Position } from '../repos/rowReads';
import { marksSince, tombstonesSince } from '../repos/traces';
import type { Deps } from './deps';

/** Today waits for every early row, while each late page blocks a device that is already in use. */
const PAGE_ROWS = { early: 10_000, late: 2500 };
/** With more rows than this, what Today needs is worth a page of its own. */
const EARLY_ROWS = 500;

const BEGINNING = new Date(0).toISOString();
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const START: Position = [BEGINNING, LAST_ID];

/** How far a sync has come. It grants nothing: access is checked again for every page. */
interface Progress {
  cursor: Instant;
  since: Instant;
  table: TableName;
  after: Position;
}

export const pageToken = z
  .string()
  .transform((token) => token.split('_'))
  .pipe(
    z.tuple(
      [field.instant, field.instant, z.enum(TABLE_NAMES), field.instant, field.id],
      'This is not a page.',
    ),
  )
  .transform(([cursor, since, table, ...after]): Progress => ({ cursor, since, table, after }));

const tokenOf = ({ cursor, since, table, after }: Progress): string =>
  [cursor, since, table, ...after].join('_');

export interface SyncRequest {
  householdId?: string;
  since?: Instant;
  page?: Progress;
}

/** `changes` holds `"table":[rows]` pairs as PostgreSQL wrote them. */
function pageJson(head: Omit<SyncPage, 'changes'>, changes: string[]): string {
  return `${JSON.stringify(head).slice(0, -1)},"changes":{${changes.join()}}}`;
}

async function standingOf(
  queries: Queries,
  userId: string,
  request: SyncRequest,
): Promise<Standing> {
  const standing = await findStanding(queries, userId, request);
  if (!standing) throw forbidden('You are not a member of this household.');
  return standing;
}

/** Leaves out rows that came back since, or that moved to another item which the reader sees. */
async function removedRows(
  connection: Connection,
  householdId: string,
  since: Instant,
): Promise<SyncPage['removed']> {
  const removed: SyncPage['removed'] = [];
  for (const { table, ids } of await tombstonesSince(connection, householdId, since)) {
    const readable = new Set((await readableRows(connection, table, ids)).map(({ id }) => id));
    for (const id of ids) if (!readable.has(id)) removed.push({ table, id });
  }
  return removed;
}

async function readChanges(
  connection: Connection,
  scope: { householdId: string; gainedItemIds: string[] },
  tables: TableName[],
  from: Progress,
): Promise<{ changes: string[]; next?: Progress }> {
  const changes: string[] = [];
  let count = 0;
  // A page that resumes inside an early table follows a full page of early rows.
  let isEarlyPage = from.table !== 'households' && !TABLES[from.table].late;
  for (const table of tables) {
    const { late } = TABLES[table];
    const limit = PAGE_ROWS[late ? 'late' : 'early'] - count;
    if (limit <= 0 || (late && isEarlyPage && from.since === BEGINNING)) {
      return { changes, next: { ...from, table, after: START } };
    }
    const olderAfter = table === from.table ? from.after : START;
    const after: Position = olderAfter[0] > from.since ? olderAfter : [from.since, LAST_ID];
    const slice = await readSlice(connection, table, { ...scope, after, olderAfter, limit });
    if (!slice) continue;
    changes.push(`"${table}":${slice.json}`);
    count += slice.count;
    if (!late && count > EARLY_ROWS) isEarlyPage = true;
    if (slice.count === limit) return { changes, next: { ...from, table, after: slice.last } };
  }
  return { changes };
}

async function readPage(
  connection: Connection,
  userId: string,
  request: SyncRequest,
): Promise<string> {
  const { householdId, stamp, canContinue } = await standingOf(connection, userId, request);
  const from: Progress = request.page ?? {
    cursor: stamp,
    since: (canContinue && request.since) || BEGINNING,
    table: 'households',
    after: START,
  };
  const { cursor, since } = from;
  const isWhole = since === BEGINNING;

  const probe = changedTables(connection, householdId, since);
  readAs(connection, userId, householdId);
  const [changed, marks, gone] = await Promise.all([
    probe,
    isWhole ? [] : marksSince(connection, householdId, since),
    isWhole || request.page ? [] : removedRows(connection, householdId, since),
  ]);
  const gainedItemIds = marks.filter(({ gained }) => gained).map(({ itemId }) => itemId);
  const lost = request.page ? [] : marks.filter(({ gained }) => !gained);
  const removed = [...lost.map(({ itemId }) => ({ table: 'items' as const, id: itemId })), ...gone];

  const tables = TABLE_NAMES.slice(TABLE_NAMES.indexOf(from.table)).filter(
    (table) => changed.has(table) || (TABLES[table].onItem && gainedItemIds.length > 0),
  );
  const { changes, next } = await readChanges(
    connection,
    { householdId, gainedItemIds },
    tables,
    from,
  );
  const paging = next && { nextPage: tokenOf(next), hasMoreEarlyRows: !TABLES[next.table].late };
  return pageJson({ cursor, reset: isWhole && !request.page, removed, ...paging }, changes);
}

export class SyncService {
  constructor(private readonly deps: Deps) {}

  /** A `SyncPage`, as JSON. */
  async page(userId: string, request: SyncRequest): Promise<string> {
    const { db } = this.deps;
    if (request.since && !request.page) {
      const { stamp } = await standingOf(db, userId, request);
      if (stamp === request.since)
        return pageJson({ cursor: stamp, reset: false, removed: [] }, []);
    }
    return db.snapshot((connection) => readPage(connection, userId, request));
  }
}
