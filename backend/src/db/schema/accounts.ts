// Accounts and their secrets. With row security on and no policy, the request role reads none of it.
import type { DeviceReport, Prefs } from '@porchnote/core/api';
import type { Instant } from '@porchnote/core/model';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { invites } from './households';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  photoId: uuid(),
  passwordHash: text(),
  prefs: jsonb().$type<Prefs>().notNull(),
  createdAt: instant().notNull(),
}).enableRLS();

/** One for each signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Of the random part, which all of the session's refresh tokens share. */
    tokenHash: text().notNull().unique('sessions_token'),
    /** The number of the latest refresh token that was used. Earlier ones are refused. */
    usedTurn: integer().notNull().default(0),
    /** Null for a sign-in with a password. */
    codeEnteredAt: instant(),
    refreshedAt: instant().notNull(),
  },
  ({ userId }) => [index('sessions_by_user_id').on(userId)],
).enableRLS();

export interface HeldReminder {
  id: string;
  fireAt: Instant;
  /** When a later report no longer listed it. */
  releasedAt?: Instant;
}

export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text().$type<DeviceReport['platform']>().notNull(),
  reminders: jsonb().$type<HeldReminder[]>().notNull(),
  updatedAt: instant().notNull(),
}).enableRLS();

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

/** Apart from the invite, which syncs. */
export const inviteTokens = pgTable('invite_tokens', {
  inviteId: uuid()
    .primaryKey()
    .references(() => invites.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('invite_tokens_token'),
}).enableRLS();

/** The columns, in this order, are rate-limiter-flexible's. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
}).enableRLS();
