// An event's briefing, who has read it, and the steps that were ticked.
import type { BriefingRead, ContactCard, PersonCard, RoutineStep } from '@porchnote/core/model';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, mergeable } from '../columns';
import { MANAGER, MINE, SEES_ITEM, WORKS_ON_ITEM } from '../policies';
import { secured } from '../syncedTable';
import { onItem } from './items';

export const caregiverInfo = pgTable(
  'caregiver_info',
  {
    ...onItem,
    contactsNote: text().notNull(),
    routinesNote: text().notNull(),
    emergencyNote: text().notNull(),
    whereabouts: text().notNull(),
    steps: jsonb().$type<RoutineStep[]>().notNull(),
    personIds: uuid().array().notNull(),
    contactIds: uuid().array().notNull(),
    withAddress: boolean().notNull(),
    people: jsonb().$type<PersonCard[]>().notNull(),
    contacts: jsonb().$type<ContactCard[]>().notNull(),
    address: text().notNull(),
    ...mergeable,
  },
  secured({ read: [SEES_ITEM], insert: [MANAGER], update: [MANAGER] }, ['itemId']),
);

export const briefingReads = pgTable(
  'briefing_reads',
  {
    ...onItem,
    occurrenceId: uuid().notNull(),
    userId: uuid().notNull(),
    readAt: instant().notNull(),
    version: jsonb().$type<BriefingRead['version']>().notNull(),
  },
  secured({ read: [SEES_ITEM], insert: [MINE], update: [MINE] }, ['itemId']),
);

export const stepTicks = pgTable(
  'step_ticks',
  {
    ...onItem,
    occurrenceId: uuid().notNull(),
    stepId: uuid().notNull(),
    text: text().notNull(),
    isMedicine: boolean().notNull(),
    userId: uuid().notNull(),
    tickedAt: instant().notNull(),
  },
  secured({ read: [SEES_ITEM], insert: [WORKS_ON_ITEM, MINE], delete: [WORKS_ON_ITEM] }, [
    'itemId',
    'occurrenceId',
  ]),
);
