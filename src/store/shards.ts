// One table's confirmed rows, spread by id over shards that stay small as the table grows.
import type { AnyRow } from '@porchnote/core/model';

/** Android cannot read back a stored value of over 2 MB. This many full-length rows fit. */
const ROWS_PER_SHARD = 100;

export type Shard = Map<string, AnyRow>;

export class Shards {
  /** Its length is a power of two. */
  list: readonly Shard[] = [new Map()];
  private size = 0;

  indexOf(id: string): number {
    return parseInt(id.slice(-6), 16) & (this.list.length - 1);
  }

  get(id: string): AnyRow | undefined {
    return this.shardOf(id).get(id);
  }

  all(): AnyRow[] {
    return this.list.flatMap((shard) => [...shard.values()]);
  }

  write(id: string, row: AnyRow | undefined): void {
    const shard = this.shardOf(id);
    this.size -= shard.size;
    if (row) shard.set(id, row);
    else shard.delete(id);
    this.size += shard.size;
    if (this.size > this.list.length * ROWS_PER_SHARD) this.spreadOver(this.list.length * 2);
  }

  spreadOver(count: number): void {
    const previous = this.list;
    this.list = Array.from({ length: count }, (): Shard => new Map());
    for (const shard of previous) shard.forEach((row, id) => this.shardOf(id).set(id, row));
  }

  private shardOf(id: string): Shard {
    return this.list[this.indexOf(id)] as Shard;
  }
}
