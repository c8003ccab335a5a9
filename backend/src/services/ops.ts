// POST /ops: a device's queued writes, applied in order and each at most once.
import { hash } from 'node:crypto';
import type { Op, OpResult } from '@porchnote/core/api';
import type { TableName } from '@porchnote/core/model';
import { applyOp, type Outcome } from '@porchnote/core/ops/apply';
import { Refusal, Transaction } from '@porchnote/core/ops/transaction';
import { TABLE_NAMES } from '@porchnote/core/tables';
import { z } from 'zod';
import { faultOf } from '../logging';
import { findVerdicts, sendVerdicts, type Verdict } from '../repos/opResults';
import type { WorkingSet } from '../repos/workingSet';
import type { Deps } from './deps';
import { isLasting, RuleCrash } from './failure';
import { openWriter, type Actor, type HouseholdWriter } from './write/householdWriter';

const UNSTORABLE: Verdict = {
  status: 422,
  error: { code: 'not_stored', message: 'This change couldn’t be saved.' },
};

/** A daily repeat writes hundreds of rows. Past this many, a batch lets other requests have a turn. */
const WRITES_IN_TURN = 2000;

/** Payload fields that name a row which the op's rule is likely to read. */
const REFERENCES: [field: string, table: TableName][] = [
  ['itemId', 'items'],
  ['noteId', 'notes'],
  ['occurrenceId', 'occurrences'],
  ['categoryId', 'categories'],
  ['folderId', 'folders'],
];

/** Only saves round trips: whatever this misses is loaded when a rule asks for it. */
function preload(rows: WorkingSet, op: Op): void {
  const want = (field: string, table: TableName, key = 'id'): void => {
    const id: unknown = Object(op.payload)[field];
    if (typeof id === 'string' && z.regexes.guid.test(id)) rows.want(table, key, id.toLowerCase());
  };
  const own = TABLE_NAMES.find((table) => table === op.table);
  if (own) want(own === 'caregiverInfo' ? 'itemId' : 'id', own);
  if (own === 'occurrences') want('id', 'activities', 'occurrenceId');
  for (const [field, table] of REFERENCES) want(field, table);
}

/**
 * The content counts, so a reused `localId` can't swallow a different op. So does the time, since a
 * counter that starts over may name the same tick twice. A UUID is never reused, which leaves its
 * device free to correct the time between two tries.
 */
function keyOf(
  { userId, householdId }: Actor,
  { localId, table, op, payload, createdAt }: Op,
): string {
  const time = z.regexes.guid.test(localId) ? [] : [createdAt];
  const content = JSON.stringify([userId, householdId, localId, table, op, payload, ...time]);
  return hash('sha256', content, 'base64url').slice(0, 24);
}

function outcomeOf({ rows, context }: HouseholdWriter, op: Op): Outcome {
  try {
    return applyOp(rows, context, op);
  } catch (cause) {
    throw new RuleCrash('A rule failed.', { cause });
  }
}

export class OpsService {
  constructor(private readonly deps: Deps) {}

  async apply(actor: Actor, ops: Op[]): Promise<OpResult[]> {
    const results: OpResult[] = [];
    while (results.length < ops.length) {
      results.push(...(await this.applyFirstOf(actor, ops.slice(results.length))));
    }
    return results;
  }

  /**
   * A batch is stored as its net writes, in one transaction. That can fail where its ops would not:
   * row security judges a note by what a later op made of its item. Halving the batch finds the
   * parts that can be stored together, and isolates an op that can't be stored at all.
   */
  private async applyFirstOf(actor: Actor, ops: Op[]): Promise<OpResult[]> {
    const each = (verdict: Verdict): OpResult[] =>
      ops.map(({ localId }) => ({ localId, ...verdict }));
    try {
      return await this.applyTogether(actor, ops);
    } catch (error) {
      if (error instanceof Refusal) {
        return each({ status: error.status, error: { code: error.code, message: error.message } });
      }
      if (!isLasting(error)) throw error;
      if (ops.length <= 1) {
        const cause = error instanceof RuleCrash ? error.cause : error;
        this.deps.log.error({ fault: faultOf(cause) }, 'An op could not be stored');
        return each(UNSTORABLE);
      }
    }
    const half = Math.ceil(ops.length / 2);
    const first = await this.apply(actor, ops.slice(0, half));
    return [...first, ...(await this.apply(actor, ops.slice(half)))];
  }

  /** Answers for as many of the ops as fit in one turn. */
  private applyTogether(actor: Actor, ops: Op[]): Promise<OpResult[]> {
    const keyed = ops.map((op) => ({ op, key: keyOf(actor, op) }));
    return this.deps.db.transaction(async (connection) => {
      const [writer, earlier] = await Promise.all([
        openWriter(this.deps, connection, actor, (rows) => ops.forEach((op) => preload(rows, op))),
        // Sent after the lock, so it sees what a racing copy of this batch stored.
        findVerdicts(
          connection,
          keyed.map(({ key }) => key),
        ),
      ]);
      // Refuses an outsider before any rule can tell them which ids exist.
      void new Transaction(writer.rows, writer.context).actor;

      const fresh = new Map<string, Verdict>();
      let written = 0;
      const judge = (op: Op, key: string): Verdict => {
        const { writes, alerts, ...verdict } = outcomeOf(writer, op);
        writer.rows.apply({ writes, alerts });
        written += writes.length;
        fresh.set(key, verdict);
        return verdict;
      };
      const results = await writer.store(() => {
        fresh.clear();
        written = 0;
        return keyed.flatMap(({ op, key }) =>
          written < WRITES_IN_TURN
            ? { localId: op.localId, ...(earlier.get(key) ?? fresh.get(key) ?? judge(op, key)) }
            : [],
        );
      });
      sendVerdicts(connection, fresh, writer.context.now);
      return results;
    });
  }
}
