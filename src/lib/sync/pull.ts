// One pull, page by page. It outlives a failed request, so a long sync resumes where it broke off.
import type { SyncPage } from '@porchnote/core/api';
import type { AnyRow, TableName } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { ITEM_TABLES, NOTE_TABLES, TABLE_NAMES } from '@porchnote/core/tables';

import type { Cache } from '../../store/cache';
import type { Queued } from '../../store/outbox';
import type { RowChange } from './context';

export class Pull {
  nextPage: string | undefined;
  /** It brings everything. What it does not bring is removed at its end, so no screen blanks. */
  fresh: boolean;
  hasRemovals = false;
  private readonly brought = new Set<AnyRow>();
  private changes: RowChange[] = [];

  /** `included` are the ops that the server had acknowledged when the pull began. */
  constructor(
    private readonly cache: Cache,
    private readonly rows: RowStore,
    readonly since: string | undefined,
    readonly included: readonly Queued[],
  ) {
    this.fresh = since === undefined;
  }

  /** Whether applying this page could change anything on screen. */
  matters({ changes, removed, reset }: SyncPage): boolean {
    const lists = [this.included, removed, ...Object.values(changes)];
    return this.fresh || reset || lists.some(({ length }) => length > 0);
  }

  /** Writes a page to the cache and to `rows`, which must have no ops applied. */
  apply(page: SyncPage): RowChange[] {
    this.changes = [];
    this.fresh ||= page.reset;
    this.hasRemovals ||= page.removed.length > 0;
    for (const { table, id } of page.removed) this.remove(table, id);
    for (const table of TABLE_NAMES) {
      for (const row of page.changes[table] ?? []) {
        this.write(table, row.id, row);
        if (this.fresh) this.brought.add(row);
      }
    }
    if (this.fresh && !page.nextPage) this.removeTheRest();
    return this.changes;
  }

  private removeTheRest(): void {
    for (const table of TABLE_NAMES) {
      for (const row of this.rows.all(table)) {
        if (!this.brought.has(row)) this.write(table, row.id, undefined);
      }
    }
  }

  private remove(table: TableName, id: string): void {
    this.write(table, id, undefined);
    for (const child of table === 'items' ? ITEM_TABLES : []) {
      for (const row of this.rows.find(child, 'itemId', id)) this.write(child, row.id, undefined);
    }
    for (const child of table === 'notes' ? NOTE_TABLES : []) {
      for (const row of this.rows.find(child, 'noteId', id)) this.write(child, row.id, undefined);
    }
  }

  private write(table: TableName, id: string, after: AnyRow | undefined): void {
    const before = this.cache.get(table, id);
    if (before === after) return;
    this.cache.write(table, id, after);
    this.rows.write(table, id, after);
    this.changes.push({ table, before, after } as RowChange);
  }
}
