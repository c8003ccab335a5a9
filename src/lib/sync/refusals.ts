// When an op does not go through, what the person typed into it is kept.
import type { TableName } from '@porchnote/core/model';
import type { RowReader } from '@porchnote/core/tables';

import type { Queued } from '../../store/outbox';
import type { SyncContext } from './context';
import { payloadText, typedText } from './opTraits';

export function itemIdOf(rows: RowReader, { table, payload }: Queued): string | null {
  const id = payloadText(payload, 'id');
  if (table === 'items') return id ?? null;
  const row = id ? rows.get(table as TableName, id) : undefined;
  return row && 'itemId' in row ? row.itemId : (payloadText(payload, 'itemId') ?? null);
}

export async function keepText(
  { unsent }: SyncContext,
  op: Queued,
  reason: string,
  itemId: string | null,
): Promise<void> {
  const text = typedText(op);
  if (text) await unsent.set(op.localId, { text, itemId, reason, writtenAt: op.createdAt });
}

/** The op leaves the outbox at once, and the disk only when its text is safe there. */
export async function dropOp(
  context: SyncContext,
  op: Queued,
  reason: string,
  itemId: string | null,
): Promise<void> {
  context.outbox.release([op]);
  await keepText(context, op, reason, itemId);
  await context.outbox.erase([op]);
}
