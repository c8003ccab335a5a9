// One declaration per synced table. Sync, the cache and the in-memory backend all run from it.
import type { Rows, TableName } from './model';

export interface TableRules {
  /** Hangs on an item: read only by those who see the item, and dropped with it. */
  onItem: boolean;
  /** `own` rows are for the person in their `userId`. */
  readers: 'all' | 'managers' | 'own';
  /** Today can be drawn without it, so it is synced and loaded last. */
  late?: true;
}

/** In the order of a sync, with parents before their children. */
export const TABLES: Record<TableName, TableRules> = {
  households: { onItem: false, readers: 'all' },
  memberships: { onItem: false, readers: 'all' },
  invites: { onItem: false, readers: 'managers' },
  categories: { onItem: false, readers: 'all' },
  folders: { onItem: false, readers: 'all' },
  items: { onItem: false, readers: 'all' },
  occurrences: { onItem: true, readers: 'all' },
  caregiverInfo: { onItem: true, readers: 'all' },
  briefingReads: { onItem: true, readers: 'all' },
  stepTicks: { onItem: true, readers: 'all' },
  checklistEntries: { onItem: true, readers: 'all' },
  checklistTicks: { onItem: true, readers: 'all' },
  reminders: { onItem: true, readers: 'own' },
  mutes: { onItem: true, readers: 'own' },
  carePeople: { onItem: false, readers: 'managers' },
  careContacts: { onItem: false, readers: 'managers' },
  homes: { onItem: false, readers: 'managers' },
  notes: { onItem: true, readers: 'all', late: true },
  reactions: { onItem: true, readers: 'all', late: true },
  attachments: { onItem: true, readers: 'all', late: true },
  activities: { onItem: true, readers: 'all', late: true },
  textVersions: { onItem: true, readers: 'managers', late: true },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type ItemTable = {
  [T in TableName]: Rows[T] extends { itemId: string } ? T : never;
}[TableName];

export const ITEM_TABLES = TABLE_NAMES.filter((name): name is ItemTable => TABLES[name].onItem);

/** Tables whose rows may hang on a note, and go and come back with it. */
export const NOTE_TABLES = ['reactions', 'attachments'] as const;

/** The fields that rows are looked up by. */
export type LookupKey<T extends TableName> =
  | 'householdId'
  | (keyof Rows[T] &
      ('itemId' | 'seriesId' | 'occurrenceId' | 'noteId' | 'copyOf' | 'folderId' | 'categoryId'));

/** What the rules read from: a device's rows, or those that the server loaded for a request. */
export interface RowReader {
  get<T extends TableName>(table: T, id: string): Rows[T] | undefined;
  find<T extends TableName>(table: T, key: LookupKey<T>, value: string): readonly Rows[T][];
}
