// One table's confirmed rows, partitioned by id into shards that stay small as the table grows.
import type { AnyRow } from '@porchnote/core/model';
import { RowGroup } from '@porchnote/core/rowGroup';

/** Android cannot read back a stored value of over 2 MB. This many full-length rows fit. */
const ROWS_PER_SHARD = 100;

export class Shards {
  /** Its length is a power of two. */
  list: RowGroup[] = [new RowGroup()];
  private size = 0;

  indexOf(id: string): number {
    return parseInt(id.slice(-6), 16) & (this.list.length - 1);
  }

  get(id: string): AnyRow | undefined {
    return this.shardOf(id).get(id);
  }

  write(id: string, row: AnyRow | undefined): void {
    const shard = this.shardOf(id);
    this.size -= shard.size;
    shard.write(id, row);
    this.size += shard.size;
    if (this.size > this.list.length * ROWS_PER_SHARD) this.resize(this.list.length * 2);
  }

  /** Fills the empty shard at `index` with its stored rows, without hashing their ids again. */
  loadShard(index: number, rows: AnyRow[]): void {
    this.list[index] = new RowGroup(rows);
    this.size += rows.length;
  }

  resize(shardCount: number): void {
    const previous = this.list;
    this.list = Array.from({ length: shardCount }, () => new RowGroup());
    for (const shard of previous) {
      for (const row of shard.list) this.shardOf(row.id).append(row);
    }
  }

  private shardOf(id: string): RowGroup {
    return this.list[this.indexOf(id)] as RowGroup;
  }
}
