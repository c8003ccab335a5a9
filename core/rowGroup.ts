import type { AnyRow } from './model';

/**
 * A set of rows that can be read as a list or by id. Each representation is built on first use,
 * because most groups are filled once at start-up and never looked up by id.
 */
export class RowGroup {
  private rowsById: Map<string, AnyRow> | null = null;
  /** `list` has returned `rowList`, so it must not be mutated. */
  private isListShared = false;

  constructor(private rowList: AnyRow[] | null = []) {}

  /** Keeps its identity until the group changes. */
  get list(): readonly AnyRow[] {
    this.isListShared = true;
    return (this.rowList ??= [...this.getRowsById().values()]);
  }

  get size(): number {
    return this.rowList?.length ?? this.getRowsById().size;
  }

  get(id: string): AnyRow | undefined {
    return this.getRowsById().get(id);
  }

  /** A faster `write` for a row whose id is known not to be in the group. */
  append(row: AnyRow): void {
    if (this.rowList && !this.rowsById && !this.isListShared) this.rowList.push(row);
    else this.write(row.id, row);
  }

  /** Stores `row`, or removes `id` if `row` is undefined. */
  write(id: string, row: AnyRow | undefined): void {
    if (row) this.getRowsById().set(id, row);
    else this.getRowsById().delete(id);
    this.rowList = null;
  }

  private getRowsById(): Map<string, AnyRow> {
    if (!this.rowsById) {
      this.rowsById = new Map();
      for (const row of this.rowList ?? []) this.rowsById.set(row.id, row);
    }
    return this.rowsById;
  }
}
