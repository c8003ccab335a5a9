// Items, and what schedules and completes them.
import { KINDS, VISIBILITIES, type Occurrence, type Reminder } from '@porchnote/core/model';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, mergeable } from '../columns';
import { MANAGER, MANAGERS_WRITE, ME, MINE, SEES_ITEM, WORKS_ON_ITEM } from '../policies';
import { secured } from '../syncedTable';
import { inHousehold } from './households';

const VISIBLE = `case visibility
  when 'household' then true
  when 'managers' then ${MANAGER}
  when 'assignees' then ${MANAGER} or ${ME} = any(assignee_ids || shared_with_ids)
  when 'private' then created_by = ${ME}
end`;

export const items = pgTable(
  'items',
  {
    ...inHousehold,
    kind: text({ enum: KINDS }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    categoryId: uuid(),
    folderId: uuid(),
    startAt: instant(),
    endAt: instant(),
    allDay: boolean().notNull(),
    dueAt: instant(),
    recurrence: text(),
    seriesId: uuid(),
    seriesFrom: date(),
    seriesUntil: date(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    assigneeIds: uuid().array().notNull(),
    sharedWithIds: uuid().array().notNull(),
    reminderOffsets: integer().array().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    updatedBy: uuid().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
    ...mergeable,
  },
  secured({ read: [VISIBLE], insert: [MANAGER, `created_by = ${ME}`], update: [MANAGER] }, [
    'seriesId',
    'folderId',
    'categoryId',
    'deletedAt',
  ]),
);

/** These rows go with their item, so a second foreign key to the household would only slow writes. */
export const onItem = {
  ...inHousehold,
  householdId: uuid().notNull(),
  itemId: uuid()
    .notNull()
    .references(() => items.id, { onDelete: 'cascade' }),
};

export const occurrences = pgTable(
  'occurrences',
  {
    ...onItem,
    day: date(),
    occursAt: instant(),
    overrideStartAt: instant(),
    status: text().$type<Occurrence['status']>().notNull(),
    completedBy: uuid(),
    completedAt: instant(),
    started: boolean().notNull(),
    ...mergeable,
  },
  secured({ read: [SEES_ITEM], update: [WORKS_ON_ITEM] }, ['itemId']),
);

export const checklistEntries = pgTable(
  'checklist_entries',
  {
    ...onItem,
    text: text().notNull(),
    done: boolean().notNull(),
    position: integer().notNull(),
    entryKey: uuid().notNull(),
    ...mergeable,
  },
  secured({ read: [SEES_ITEM], ...MANAGERS_WRITE }, ['itemId']),
);

export const checklistTicks = pgTable(
  'checklist_ticks',
  {
    ...onItem,
    occurrenceId: uuid().notNull(),
    entryKey: uuid().notNull(),
    done: boolean().notNull(),
    userId: uuid().notNull(),
    tickedAt: instant().notNull(),
  },
  secured(
    { read: [SEES_ITEM], insert: [WORKS_ON_ITEM, MINE], update: [WORKS_ON_ITEM], updated: [MINE] },
    ['itemId', 'occurrenceId'],
  ),
);

export const reminders = pgTable(
  'reminders',
  {
    ...onItem,
    occurrenceId: uuid().notNull(),
    userId: uuid().notNull(),
    offsetMinutes: integer().notNull(),
    fireAt: instant().notNull(),
    state: text().$type<Reminder['state']>().notNull(),
  },
  (columns) => [
    ...secured({ read: [MINE, SEES_ITEM] }, ['itemId', 'occurrenceId'])(columns),
    index('reminders_due')
      .on(columns.fireAt)
      .where(sql`state = 'scheduled'`),
  ],
);

export const mutes = pgTable(
  'mutes',
  { ...onItem, userId: uuid().notNull() },
  secured({ read: [MINE, SEES_ITEM], insert: [], delete: [] }, ['itemId']),
);
