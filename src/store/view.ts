// What the screens read: a household's confirmed rows, with its unsettled ops applied on top.
import type { Note, TableName } from '@porchnote/core/model';
import { applyOp, type Outcome } from '@porchnote/core/ops/apply';
import { RowStore } from '@porchnote/core/rowStore';
import { TABLES } from '@porchnote/core/tables';

import { isReadMark } from '../lib/sync/opTraits';
import type { Cache } from './cache';
import type { Queued } from './outbox';

export class View {
  readonly rows = new RowStore();
  /** Shown in place of the confirmed notes that have not loaded yet, from the next `rebase` on. */
  preloadedNotes: readonly Note[] = [];
  /** The rows that differ from the confirmed ones. */
  private overlaid: { table: TableName; id: string }[] = [];
  /** For each applied op, the ids of the rows and items that wear a clock until it is sent. */
  private readonly marks = new Map<Queued, string[]>();

  constructor(
    private readonly confirmed: Cache,
    private readonly userId: string,
  ) {}

  apply(op: Queued): Outcome {
    // The op's own time stands for now, so that it has the same effect each time it is applied.
    const context = { householdId: op.householdId, userId: this.userId, now: op.createdAt };
    const outcome = applyOp(this.rows, { ...context, isServer: false }, op);
    const marked: string[] = [];
    for (const { table, id, before, after, derived } of outcome.writes) {
      this.rows.write(table, id, after);
      this.overlaid.push({ table, id });
      // Deleting a folder changes its items too, but nobody thinks of those as unsent.
      if (derived && op.table !== 'items' && !TABLES[op.table as TableName].onItem) continue;
      const row = after ?? before;
      marked.push(id);
      if (row && 'itemId' in row) marked.push(row.itemId);
    }
    if (!isReadMark(op)) this.marks.set(op, marked);
    return outcome;
  }

  /** Takes every op off, lets `change` work on the confirmed rows alone, and applies `ops`. */
  rebase(ops: readonly Queued[], change?: () => void): void {
    for (const { table, id } of this.overlaid) {
      this.rows.write(table, id, this.confirmed.get(table, id));
    }
    this.overlaid = [];
    this.marks.clear();
    change?.();
    for (const note of this.preloadedNotes) {
      if (this.rows.get('notes', note.id)) continue;
      this.rows.write('notes', note.id, note);
      this.overlaid.push({ table: 'notes', id: note.id });
    }
    for (const op of ops) this.apply(op);
  }

  pendingIds(): ReadonlySet<string> {
    const unsent = [...this.marks].filter(([op]) => op.stage !== 'acknowledged');
    return new Set(unsent.flatMap(([, ids]) => ids));
  }
}
