import { canRead } from '@porchnote/core/access';
import type { AnyRow, Membership, TableName } from '@porchnote/core/model';
import type { Write } from '@porchnote/core/ops/transaction';
import type { RowReader } from '@porchnote/core/tables';
import type { WorkingSet } from '../../repos/workingSet';

/** Who could read a written row before the transaction, and who can after it. */
export class Audience {
  private readonly members: readonly Membership[];
  private readonly storedRows: Pick<RowReader, 'get'>;

  constructor(
    private readonly rows: WorkingSet,
    householdId: string,
  ) {
    this.members = rows.find('memberships', 'householdId', householdId);
    this.storedRows = { get: (table, id) => rows.stored(table, id) };
  }

  before({ table, before }: Write): string[] {
    return before ? this.readers(this.storedRows, table, before) : [];
  }

  after({ table, after }: Write): string[] {
    return after ? this.readers(this.rows, table, after) : [];
  }

  private readers(rows: Pick<RowReader, 'get'>, table: TableName, row: AnyRow): string[] {
    return this.members
      .filter(({ id }) => {
        const member = rows.get('memberships', id);
        return member && canRead(rows, member, table, row);
      })
      .map(({ userId }) => userId);
  }
}
