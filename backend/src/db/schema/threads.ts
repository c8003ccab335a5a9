// An item's notes, photos and history.
import { LOG_KINDS, type Activity, type TextVersion } from '@porchnote/core/model';
import { boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, mergeable } from '../columns';
import { MANAGER, ME, MINE, SEES_ITEM, WORKS_ON_ITEM } from '../policies';
import { secured } from '../syncedTable';
import { onItem } from './items';

const AUTHOR = `author_id = ${ME}`;
const UPLOADER = `uploaded_by = ${ME}`;

export const notes = pgTable(
  'notes',
  {
    ...onItem,
    authorId: uuid().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    occurrenceId: uuid(),
    day: date(),
    mentionIds: uuid().array().notNull(),
    photoCount: integer().notNull(),
    logKind: text({ enum: LOG_KINDS }),
    logFor: text().array().notNull(),
    loggedAt: instant(),
    seenBy: uuid().array().notNull(),
    editedAt: instant(),
    pinnedAt: instant(),
    copyOf: uuid(),
    deletedAt: instant(),
    deletedBy: uuid(),
    ...mergeable,
  },
  secured(
    {
      read: [SEES_ITEM],
      insert: [WORKS_ON_ITEM, AUTHOR, `(pinned_at is null or ${MANAGER})`],
      update: [WORKS_ON_ITEM, `(${AUTHOR} or ${MANAGER})`],
    },
    ['itemId', 'copyOf', 'deletedAt'],
  ),
);

export const reactions = pgTable(
  'reactions',
  {
    ...onItem,
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    emoji: text().notNull(),
  },
  secured({ read: [SEES_ITEM], insert: [WORKS_ON_ITEM, MINE], delete: [WORKS_ON_ITEM, MINE] }, [
    'itemId',
    'noteId',
  ]),
);

export const attachments = pgTable(
  'attachments',
  {
    ...onItem,
    noteId: uuid().references(() => notes.id, { onDelete: 'cascade' }),
    storagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    uploadedBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  secured(
    {
      read: [SEES_ITEM],
      insert: [
        WORKS_ON_ITEM,
        UPLOADER,
        `case when note_id is null then ${MANAGER} else (select ${AUTHOR} from notes where notes.id = note_id) end`,
      ],
      delete: [WORKS_ON_ITEM, `(${MANAGER} or note_id is not null and ${UPLOADER})`],
    },
    ['itemId', 'noteId'],
  ),
);

export const activities = pgTable(
  'activities',
  {
    ...onItem,
    occurrenceId: uuid(),
    day: date(),
    actorId: uuid().notNull(),
    kind: text().$type<Activity['kind']>().notNull(),
    moved: jsonb().$type<Activity['moved']>(),
    reassigned: jsonb().$type<Activity['reassigned']>(),
    described: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  secured({ read: [SEES_ITEM] }, ['itemId', 'occurrenceId']),
);

export const textVersions = pgTable(
  'text_versions',
  {
    ...onItem,
    field: text().$type<TextVersion['field']>().notNull(),
    text: text().notNull(),
    authorId: uuid().notNull(),
    writtenAt: instant().notNull(),
    replacedAt: instant().notNull(),
    conflict: boolean().notNull(),
  },
  secured({ read: [MANAGER, SEES_ITEM] }, ['itemId']),
);
