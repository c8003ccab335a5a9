// The in-memory server's database. Core's rules write it, and core's `canRead` decides each sync.
import type { LiveMessage, Op, OpResult, SyncPage, SyncQuery } from '@porchnote/core/api';
import { canRead } from '@porchnote/core/access';
import type { AnyRow, TableName } from '@porchnote/core/model';
import { applyOp } from '@porchnote/core/ops/apply';
import { forbidden, Transaction, type Write } from '@porchnote/core/ops/transaction';
import { RowStore } from '@porchnote/core/rowStore';
import { TABLE_NAMES, TABLES } from '@porchnote/core/tables';
import { toInstant } from '@porchnote/core/time';

type Visible = Map<string, { table: TableName; row: AnyRow }>;

const NOT_A_MEMBER = { code: 'forbidden', message: 'You are not a member of this household.' };

export class MemoryRows {
  readonly rows = new RowStore();
  pageSize = 5000;
  private stamp = 0;
  private readonly results = new Map<string, OpResult>();
  /** What each person could see at each cursor that they were given. */
  private readonly snapshots = new Map<string, { role: string; visible: Visible }>();

  constructor(
    private readonly now: () => number,
    private readonly tell: (userId: string, message: LiveMessage) => void,
  ) {}

  members(householdId: string) {
    const all = this.rows.find('memberships', 'householdId', householdId);
    return all.filter(({ status }) => status === 'active');
  }

  member(householdId: string, userId: string) {
    const member = this.members(householdId).find((each) => each.userId === userId);
    if (!member) throw forbidden(NOT_A_MEMBER.message);
    return member;
  }

  transact<T>(householdId: string, userId: string | null, work: (tx: Transaction) => T): T {
    const tx = new Transaction(this.rows, this.context(householdId, userId));
    const result = work(tx);
    this.store(householdId, tx.writes);
    return result;
  }

  applyOps(householdId: string, userId: string, ops: Op[]): OpResult[] {
    const isMember = this.members(householdId).some((each) => each.userId === userId);
    return ops.map((op) => {
      if (!isMember) return { localId: op.localId, status: 403, error: NOT_A_MEMBER };
      const key = userId + op.localId;
      if (!this.results.has(key)) {
        const { status, error, writes } = applyOp(this.rows, this.context(householdId, userId), op);
        this.store(householdId, writes);
        this.results.set(key, { localId: op.localId, status, error });
      }
      return this.results.get(key)!;
    });
  }

  sync(userId: string, { householdId, since, page }: SyncQuery): SyncPage {
    const member = this.member(householdId, userId);
    const [cursor, start] = page ? JSON.parse(page) : [toInstant(this.stamp), 0];
    const key = (at?: string) => `${householdId}/${userId}/${at}`;
    if (!page) {
      const visible: Visible = new Map();
      for (const table of TABLE_NAMES) {
        for (const row of this.rows.find(table, 'householdId', householdId)) {
          if (canRead(this.rows, member, table, row)) visible.set(table + row.id, { table, row });
        }
      }
      this.snapshots.set(key(cursor), { role: member.role, visible });
    }
    const { role, visible } = this.snapshots.get(key(cursor))!;
    const earlier = this.snapshots.get(key(since));
    const had: Visible = earlier?.role === role ? earlier.visible : new Map();

    const changed = [...visible].filter(([id, { row }]) => had.get(id)?.row !== row);
    const end = start + this.pageSize;
    const changes: Record<string, AnyRow[]> = {};
    for (const [, { table, row }] of changed.slice(start, end)) (changes[table] ??= []).push(row);
    // As on the real server, what hangs on a removed item or note goes without being listed.
    const goesWithParent = (row: AnyRow) =>
      ('itemId' in row && !visible.has(`items${row.itemId}`)) ||
      ('noteId' in row && row.noteId && !visible.has(`notes${row.noteId}`));
    const removed = [...(page ? [] : had)]
      .filter(([id, { row }]) => !visible.has(id) && !goesWithParent(row))
      .map(([, { table, row }]) => ({ table, id: row.id }));
    const nextPage = end < changed.length ? JSON.stringify([cursor, end]) : undefined;
    const hasMoreEarlyRows = nextPage ? !TABLES[changed[end]![1].table].late : undefined;
    return { cursor, reset: earlier?.role !== role, changes, removed, nextPage, hasMoreEarlyRows };
  }

  private context(householdId: string, userId: string | null) {
    return { householdId, userId, now: toInstant(this.now()), isServer: true };
  }

  private store(householdId: string, writes: Write[]) {
    if (writes.length === 0) return;
    const news = new Map<string, [string, LiveMessage]>();
    const noteReaders = (side: 'before' | 'after') => {
      for (const member of this.members(householdId)) {
        for (const { table, [side]: row } of writes) {
          if (!row || !canRead(this.rows, member, table, row)) continue;
          const id = table === 'items' ? row.id : 'itemId' in row && row.itemId;
          const message: LiveMessage = id
            ? { type: 'item.changed', id, householdId, updatedAt: toInstant(this.stamp) }
            : { type: 'household.changed', id: householdId };
          news.set(member.userId + id, [member.userId, message]);
        }
      }
    };
    this.stamp = Math.max(this.now(), this.stamp + 1);
    noteReaders('before');
    for (const { table, id, after } of writes) this.rows.write(table, id, after);
    noteReaders('after');
    for (const [userId, message] of news.values()) this.tell(userId, message);
    for (const { table, before, after } of writes) {
      const row = after ?? before;
      if (table === 'memberships' && row && 'userId' in row) {
        this.tell(row.userId, { type: 'account.changed' });
      }
    }
  }
}
