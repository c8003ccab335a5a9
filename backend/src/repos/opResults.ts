// What became of each op, so that sending it again changes nothing and gets the same answer.
import type { OpResult } from '@porchnote/core/api';
import type { Instant } from '@porchnote/core/model';
import { lt } from 'drizzle-orm';
import type { Connection, Queries } from '../db/database';
import { opResults } from '../db/schema/bookkeeping';

export type Verdict = Omit<OpResult, 'localId'>;

export async function findVerdicts(
  queries: Queries,
  keys: string[],
): Promise<Map<string, Verdict>> {
  const found = await queries.query<Omit<typeof opResults.$inferSelect, 'createdAt'>>(
    'select key, status, error from op_results where key = any($1)',
    [keys],
  );
  return new Map(
    found.map(({ key, status, error }) => [key, { status, error: error ?? undefined }]),
  );
}

export function sendVerdicts(
  connection: Connection,
  verdicts: Map<string, Verdict>,
  now: Instant,
): void {
  if (verdicts.size === 0) return;
  connection.send(
    `insert into op_results (key, status, error, created_at)
      select r.*, $2 from json_to_recordset($1) as r(key text, status smallint, error jsonb)`,
    [JSON.stringify([...verdicts].map(([key, verdict]) => ({ key, ...verdict }))), now],
  );
}

export async function forgetVerdicts({ orm }: Queries, before: Instant): Promise<void> {
  await orm.delete(opResults).where(lt(opResults.createdAt, before));
}
