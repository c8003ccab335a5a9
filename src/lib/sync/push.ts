// Sends a household's waiting ops in order, and acts on the server's verdict on each.
import type { Op, OpResult } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { RowReader } from '@porchnote/core/tables';

import { t } from '../../i18n';
import type { Queued } from '../../store/outbox';
import { isRefusal, plainWords } from '../errors';
import type { SyncContext } from './context';
import { typedText, wouldBeMissed } from './opTraits';
import { dropOp, itemIdOf, keepText } from './refusals';

/** Well under the server's limits, so that a batch gets through a poor connection in time. */
const BATCH = { ops: LIMITS.opsInBatch / 5, characters: LIMITS.bodyBytes / 16 };

function onTheWire({ localId, table, op, payload, createdAt }: Queued): Op {
  return { localId, table, op, payload, createdAt };
}

function nextBatch(ops: Queued[], limit: number): Queued[] {
  const batch: Queued[] = [];
  let characters = 0;
  for (const op of ops.filter(({ stage }) => stage !== 'acknowledged').slice(0, limit)) {
    characters += JSON.stringify(op).length;
    if (op.stage === 'saving' || (batch.length > 0 && characters > BATCH.characters)) break;
    batch.push(op);
  }
  return batch;
}

async function settle(context: SyncContext, rows: RowReader, op: Queued, result: OpResult) {
  const { status, error } = result;
  if (status === 200 || status === 409) op.stage = 'acknowledged';
  if (status === 200) return;
  const reason = status === 409 ? t.sync.superseded : plainWords(error?.message);
  const stored = (status === 409 ? keepText : dropOp)(context, op, reason, itemIdOf(rows, op));
  if (wouldBeMissed(op, status)) context.notices.emit({ text: reason, keptText: !!typedText(op) });
  await stored;
}

export interface PushTarget {
  id: string;
  rows: RowReader;
  isStopped(): boolean;
  /** A batch was answered. `dropped` says that some of its ops have left the outbox. */
  onAnswered(dropped: boolean): void;
}

/** Resolves when nothing is left waiting. Rejects on a failure that is worth another try. */
export async function push(context: SyncContext, target: PushTarget): Promise<void> {
  const { backend, outbox } = context;
  let limit = BATCH.ops;
  while (!target.isStopped()) {
    const batch = nextBatch(outbox.of(target.id), limit);
    if (batch.length === 0) return;
    // Any reply tells the server's time.
    if (backend.clockOffset() === null) await context.watch(backend.me());
    outbox.correctTimes();

    let results: OpResult[];
    try {
      results = await context.watch(backend.sendOps(target.id, batch.map(onTheWire)));
      limit = Math.min(BATCH.ops, limit * 2);
      outbox.returnToPresent();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status === 403) return context.onAccessLost(target.id);
      // The request as a whole was refused. Halving finds the op at fault, and spares the rest.
      limit = Math.ceil(batch.length / 2);
      if (batch.length > 1) continue;
      results = batch.map(({ localId }) => ({ localId, status: 422, error }));
    }
    if (target.isStopped()) return;

    const held = outbox.all().length;
    const settling = batch.flatMap((op) => {
      const result = results.find(({ localId }) => localId === op.localId);
      return result ? settle(context, target.rows, op, result) : [];
    });
    target.onAnswered(outbox.all().length < held);
    await Promise.allSettled(settling);
    if (settling.length < batch.length) throw new Error('The server left ops unanswered.');
  }
}
