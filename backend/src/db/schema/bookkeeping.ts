// What the server remembers about a household's writes, beside the rows themselves.
import type { OpResult, Problem } from '@porchnote/core/api';
import type { Instant, TableName } from '@porchnote/core/model';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { MANAGER, MINE, policies, SEES_ITEM } from '../policies';
import { stamped } from './households';
import { onItem } from './items';

/** The row that each of a household's writers locks. Its stamp is that of the latest write. */
export const ledgers = pgTable(
  'ledgers',
  {
    ...stamped,
    /** Removals up to this stamp are forgotten, so an older cursor must start afresh. */
    horizon: instant(),
    /** When the daily upkeep last finished. */
    tendedAt: instant().notNull(),
  },
  ({ householdId }) => [primaryKey({ name: 'ledgers_pkey', columns: [householdId] })],
).enableRLS();

/**
 * From a household's last write to a start of the server. This database gave out no cursor in
 * between, so a device that holds one got it from a history that a restored backup has undone.
 */
export const lulls = pgTable(
  'lulls',
  { ...stamped, endedAt: instant().notNull() },
  ({ householdId, stamp }) => [primaryKey({ name: 'lulls_pkey', columns: [householdId, stamp] })],
).enableRLS();

/** When each person last joined or changed role. */
export const accessResets = pgTable(
  'access_resets',
  { ...stamped, userId: uuid().notNull() },
  ({ householdId, userId }) => [
    primaryKey({ name: 'access_resets_pkey', columns: [householdId, userId] }),
  ],
).enableRLS();

/** When each person last gained or lost an item. */
export const accessMarks = pgTable(
  'access_marks',
  {
    ...stamped,
    userId: uuid().notNull(),
    itemId: uuid().notNull(),
    gained: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  ({ householdId, userId, itemId, stamp }) => [
    primaryKey({ name: 'access_marks_pkey', columns: [itemId, userId] }),
    index('access_marks_sync').on(householdId, stamp),
    ...policies({ read: [MINE] }),
  ],
);

/** A row that was removed, or that left `itemId` for another item, and who could read it there. */
export const tombstones = pgTable(
  'tombstones',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...stamped,
    tableName: text().$type<TableName>().notNull(),
    rowId: uuid().notNull(),
    itemId: uuid(),
    userId: uuid(),
    managersOnly: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  ({ householdId, stamp }) => [
    index('tombstones_sync').on(householdId, stamp),
    ...policies({
      read: [
        `(item_id is null or ${SEES_ITEM})`,
        `(user_id is null or ${MINE})`,
        `(not managers_only or ${MANAGER})`,
      ],
    }),
  ],
);

export const opResults = pgTable('op_results', {
  /** A digest of the sender, the op's `localId` and its content. */
  key: text().primaryKey(),
  status: smallint().$type<OpResult['status']>().notNull(),
  error: jsonb().$type<Problem>(),
  createdAt: instant().notNull(),
}).enableRLS();

/** An e-mail about an item, by reference: it is worded, or dropped, at the moment of sending. */
export type Letter = { householdId: string; itemId: string; userId: string } & (
  | { kind: 'mention' | 'incident'; noteId: string }
  | { kind: 'briefingChanged'; version: string }
  | { kind: 'reminder'; reminderId: string; expiresAt: Instant }
);

export const waitingLetters = pgTable(
  'waiting_letters',
  {
    id: uuid().primaryKey(),
    itemId: onItem.itemId,
    letter: jsonb().$type<Letter>().notNull(),
    /** Null once it was sent. The row stays, so that the same letter is not sent again. */
    dueAt: instant(),
  },
  ({ itemId, dueAt }) => [
    index('waiting_letters_by_item_id').on(itemId),
    index('waiting_letters_due').on(dueAt),
  ],
).enableRLS();
