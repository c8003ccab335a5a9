// What a rule works with: reads that include its own writes, and a record of those writes. Nothing
// reaches the underlying rows until the caller stores the record, so a refusal changes nothing.
import type { z } from 'zod';
import { describeProblem } from '../fields';
import type { AnyRow, Household, Instant, Membership, Rows, TableName } from '../model';
import { RowStore } from '../rowStore';
import type { LookupKey, RowReader } from '../tables';

export interface Context {
  householdId: string;
  /** Null for the server's own jobs. */
  userId: string | null;
  now: Instant;
  /** A device leaves activity lines, earlier versions and other people's reminders to the server. */
  isServer: boolean;
}

export interface Write {
  table: TableName;
  id: string;
  before: AnyRow | undefined;
  after: AnyRow | undefined;
  /** A consequence that the rules drew. It may touch rows that the person could not write. */
  derived: boolean;
}

/** Something that people may need an e-mail about. */
export type Alert =
  | { kind: 'mention'; itemId: string; noteId: string; userId: string }
  | { kind: 'incident'; itemId: string; noteId: string }
  | { kind: 'briefingChanged'; itemId: string };

export class Refusal extends Error {
  constructor(
    readonly status: 403 | 404 | 422,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const removed = (): Refusal => new Refusal(404, 'not_found', 'This item was removed');
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const invalid = (message: string): Refusal => new Refusal(422, 'invalid', message);

export function parsed<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(describeProblem(result.error));
  return result.data;
}

export class Transaction implements RowReader {
  readonly alerts: Alert[] = [];
  /** A later edit won over some or all of this one. */
  superseded = false;
  private readonly changes = new Map<string, Write>();
  private readonly written = new RowStore();

  /** `at` is when the person acted, which may be long before `now`. */
  constructor(
    private readonly rows: RowReader,
    readonly context: Context,
    readonly at: Instant = context.now,
  ) {}

  get writes(): Write[] {
    return [...this.changes.values()].filter(({ before, after }) => before !== after);
  }

  get householdId(): string {
    return this.context.householdId;
  }

  get household(): Household {
    return this.need('households', this.householdId);
  }

  get zone(): string {
    return this.household.timeZone;
  }

  get actor(): Membership {
    const member = this.member(this.context.userId);
    if (member?.status !== 'active') throw forbidden('You are not a member of this household.');
    return member;
  }

  member(userId: string | null): Membership | undefined {
    return this.all('memberships').find((member) => member.userId === userId);
  }

  /** Another household's id is refused outright, so that no rule can read or reuse it. */
  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    const row = (this.changes.has(table + id) ? this.written : this.rows).get(table, id);
    if (row && row.householdId !== this.householdId) throw removed();
    return row;
  }

  need<T extends TableName>(table: T, id: string): Rows[T] {
    const row = this.get(table, id);
    if (!row) throw removed();
    return row;
  }

  find<T extends TableName>(table: T, key: LookupKey<T>, value: string): readonly Rows[T][] {
    const stored = this.rows.find(table, key, value);
    if (this.changes.size === 0) return stored;
    const untouched = stored.filter((row) => !this.changes.has(table + row.id));
    return [...untouched, ...this.written.find(table, key, value)];
  }

  all<T extends TableName>(table: T): readonly Rows[T][] {
    return this.find(table, 'householdId', this.householdId);
  }

  /** The person's own write. The database checks it against their rights once more. */
  put<T extends TableName>(table: T, row: Rows[T]): Rows[T] {
    this.record(table, row.id, row, false);
    return row;
  }

  remove(table: TableName, id: string): void {
    this.record(table, id, undefined, false);
  }

  derive<T extends TableName>(table: T, row: Rows[T]): Rows[T] {
    this.record(table, row.id, row, true);
    return row;
  }

  deriveRemoval(table: TableName, id: string): void {
    this.record(table, id, undefined, true);
  }

  /** A derived row that is known to be new, which spares the server a look-up. */
  deriveNew<T extends TableName>(table: T, row: Rows[T]): Rows[T] {
    const { id } = row;
    this.changes.set(table + id, { table, id, before: undefined, after: row, derived: true });
    this.written.write(table, id, row);
    return row;
  }

  private record(table: TableName, id: string, after: AnyRow | undefined, derived: boolean): void {
    const first = this.changes.get(table + id) ?? { before: this.get(table, id), derived };
    this.changes.set(table + id, {
      table,
      id,
      after,
      before: first.before,
      derived: first.derived,
    });
    this.written.write(table, id, after);
  }
}

/** What one kind of op takes, and what it does. */
export interface Rule<S extends z.ZodType = z.ZodType> {
  schema: S;
  run(tx: Transaction, payload: z.output<S>): void;
}

export function rule<S extends z.ZodType>(schema: S, run: Rule<S>['run']): Rule<S> {
  return { schema, run };
}
