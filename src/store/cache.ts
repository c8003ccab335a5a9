// One household's confirmed rows, in memory and on disk.
//
// What keeps the disk right: no shard is ever older than the stored cursor. A shard that is newer
// does no harm, because the next pull repeats changes that it already has. So the cursor goes with
// the last shards of a save, and a tab never writes over the work of one that is further ahead.
import type { AnyRow, Instant, Note, TableName } from '@porchnote/core/model';
import type { RowGroup } from '@porchnote/core/rowGroup';
import { TABLE_NAMES, TABLES } from '@porchnote/core/tables';
import { z } from 'zod';

import { Shards } from './shards';
import type { Shelf } from './shelf';

export interface Checkpoint {
  cursor: string;
  syncedAt: Instant;
}

interface PullSummary {
  /** It replaced everything, so nothing on disk can be built on. */
  fresh: boolean;
  /** A page listed ids in `removed`, whether or not this tab held those rows. */
  hasRemovals: boolean;
}

interface Commit extends Checkpoint, PullSummary {
  touched: { table: TableName; id: string }[];
}

const manifestSchema = z.object({
  cursor: z.string(),
  syncedAt: z.iso.datetime(),
  shardCounts: z.record(z.enum(TABLE_NAMES), z.int().min(1).max(65_536)),
  hasUnreadSnapshot: z.boolean().default(false),
});

type Manifest = z.infer<typeof manifestSchema>;

const MANIFEST_KEY = 'manifest';
/** A copy of the unread notes, so that Today can list them before the notes table has loaded. */
const UNREAD_SNAPSHOT_KEY = 'unread';
/** Bounds the snapshot's cost at start-up. With more unread notes than this, none is stored. */
const MAX_UNREAD_SNAPSHOT_LENGTH = 200;
/** Shards handled between two chances for a tap. Before the first screen nobody is tapping. */
const SHARDS_AT_ONCE = { atStart: 256, inBackground: 16 };

const shardKey = (table: TableName, count: number, index: number): string =>
  `${table}/${index}of${count}`;

const shardKeys = (table: TableName, count: number): string[] =>
  Array.from({ length: count }, (_, index) => shardKey(table, count, index));

const isRowList = (value: unknown): value is AnyRow[] =>
  Array.isArray(value) && value.every((row) => typeof row?.id === 'string');

function byTable<V>(make: (table: TableName) => V): Record<TableName, V> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, make(name)])) as Record<TableName, V>;
}

export class Cache {
  private readonly tables = byTable(() => new Shards());
  private touched: Commit['touched'] = [];
  private readonly unsaved: Commit[] = [];
  /** The cursor from which the unsaved pulls started. */
  private base = '';
  /** Another tab has written shards, which may hold rows that this tab never received. */
  private hasForeignShards = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly getUnreadNotes: () => readonly Note[],
  ) {}

  get(table: TableName, id: string): AnyRow | undefined {
    return this.tables[table].get(id);
  }

  write(table: TableName, id: string, row: AnyRow | undefined): void {
    this.tables[table].write(id, row);
    this.touched.push({ table, id });
  }

  /** Where the stored rows stand, or undefined if there are none to be used. */
  async open(): Promise<Checkpoint | undefined> {
    const manifest = await this.readManifest();
    if (!manifest) return undefined;
    for (const table of TABLE_NAMES) this.tables[table].resize(manifest.shardCounts[table]);
    this.base = manifest.cursor;
    return manifest;
  }

  /** Reads the late tables or the others, a few shards at a time. Rejects if one is damaged. */
  async load(late: boolean, onRows: (rows: [TableName, AnyRow[]][]) => void): Promise<void> {
    const pending = TABLE_NAMES.filter((table) => !!TABLES[table].late === late).flatMap((table) =>
      shardKeys(table, this.tables[table].list.length).map((key, index) => ({ table, key, index })),
    );
    while (pending.length > 0 && !this.shelf.isClosed()) {
      const batch = pending.splice(0, SHARDS_AT_ONCE[late ? 'inBackground' : 'atStart']);
      const values = await this.shelf.read(batch.map(({ key }) => key));
      const shards = batch.map((shard, position) => {
        const rows = values[position];
        if (!isRowList(rows)) throw new Error(`The cached shard ${shard.key} is damaged.`);
        return { ...shard, rows };
      });
      for (const { table, index, rows } of shards) this.tables[table].loadShard(index, rows);
      onRows(shards.map(({ table, rows }) => [table, rows]));
    }
  }

  /** Undefined if no snapshot is stored, or if it is corrupt. */
  async readUnreadSnapshot(): Promise<Note[] | undefined> {
    const [value] = await this.shelf.read([UNREAD_SNAPSHOT_KEY]);
    return isRowList(value) ? (value as Note[]) : undefined;
  }

  /** Marks the end of a pull: the rows written so far are complete up to its cursor. */
  commit(checkpoint: Checkpoint, { fresh, hasRemovals }: PullSummary): void {
    this.unsaved.push({ ...checkpoint, fresh, hasRemovals, touched: this.touched });
    this.touched = [];
  }

  /** Stores every pull committed before this call. Calls must not overlap. */
  async save(): Promise<void> {
    const pulls = [...this.unsaved];
    const last = pulls[pulls.length - 1];
    if (!last) return;
    const { cursor, syncedAt } = last;
    await this.shelf.exclusive(async () => {
      const stored = await this.readManifest();
      if (this.shelf.isClosed()) return;
      if (stored && stored.cursor > this.base) this.hasForeignShards = true;
      // Removing a row that this tab never held marks no shard, so every shard is rewritten.
      const needsFullWrite = pulls.some(
        ({ fresh, hasRemovals }) => fresh || (hasRemovals && this.hasForeignShards),
      );
      if (!stored || stored.cursor < this.base || needsFullWrite) {
        await this.replaceAll({ cursor, syncedAt });
      } else if (stored.cursor < cursor) {
        await this.writeShards({ cursor, syncedAt }, pulls, stored);
      } else {
        await this.shelf.write([[MANIFEST_KEY, { ...stored, syncedAt }]]);
      }
    });
    this.unsaved.splice(0, pulls.length);
    this.base = cursor;
  }

  private async replaceAll(checkpoint: Checkpoint): Promise<void> {
    await this.shelf.clear();
    try {
      await this.writeShards(checkpoint, []);
      this.hasForeignShards = false;
    } catch (error) {
      // Half a cache is of no use, and takes room that the outbox needs.
      await this.shelf.clear();
      throw error;
    }
  }

  private async writeShards(at: Checkpoint, pulls: Commit[], stored?: Manifest): Promise<void> {
    const shardCounts = byTable((table) => this.tables[table].list.length);
    const changed = byTable(() => new Set<number>());
    for (const { table, id } of pulls.flatMap(({ touched }) => touched)) {
      changed[table].add(this.tables[table].indexOf(id));
    }
    const due: [string, RowGroup][] = [];
    const outgrown: string[] = [];
    for (const table of TABLE_NAMES) {
      const [had, count] = [stored?.shardCounts[table] ?? 0, shardCounts[table]];
      if (had !== count) outgrown.push(...shardKeys(table, had));
      this.tables[table].list.forEach((shard, index) => {
        if (had === count && !changed[table].has(index)) return;
        due.push([shardKey(table, count, index), shard]);
      });
    }
    const nextStep = (): [string, readonly AnyRow[]][] =>
      due.splice(0, SHARDS_AT_ONCE.inBackground).map(([key, shard]) => [key, shard.list]);
    while (due.length > SHARDS_AT_ONCE.inBackground) await this.shelf.write(nextStep());
    const snapshot = this.createUnreadSnapshot();
    const isSnapshotStale = stored?.hasUnreadSnapshot
      ? !snapshot || changed.notes.size > 0
      : !!snapshot;
    await this.shelf.write([
      ...nextStep(),
      ...(isSnapshotStale ? [[UNREAD_SNAPSHOT_KEY, snapshot] as const] : []),
      [MANIFEST_KEY, { ...at, shardCounts, hasUnreadSnapshot: !!snapshot }],
      ...outgrown.map((key) => [key, undefined] as const),
    ]);
  }

  private createUnreadSnapshot(): AnyRow[] | undefined {
    const notes = this.getUnreadNotes();
    if (notes.length > MAX_UNREAD_SNAPSHOT_LENGTH) return undefined;
    // `notes` have unsent ops applied, and the cache stores only confirmed rows.
    return notes.flatMap(({ id }) => this.get('notes', id) ?? []);
  }

  private async readManifest(): Promise<Manifest | undefined> {
    const [value] = await this.shelf.read([MANIFEST_KEY]);
    return manifestSchema.safeParse(value).data;
  }
}
