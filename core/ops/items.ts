import { z } from 'zod';
import { canBeAssigned, canSee } from '../access';
import * as field from '../fields';
import { seriesIdOf } from '../ids';
import { LIMITS } from '../limits';
import { KINDS, REMINDER_OFFSETS, VISIBILITIES, type Item } from '../model';
import { partsOf, SCHEDULE_FIELDS, scheduleProblem } from '../schedule';
import { logItemEdit } from './activity';
import { refreshBriefing } from './briefingCopies';
import { expandNewItem, reexpand } from './expansion';
import { byId, managedItem, requireManager } from './guards';
import { Merge } from './merge';
import { alignItemReminders } from './reminders';
import { forbidden, invalid, removed, rule, type Transaction } from './transaction';

export const itemFields = z.object({
  kind: z.enum(KINDS),
  title: field.label(LIMITS.title, 'Give it a title.'),
  description: field.text(LIMITS.description),
  categoryId: field.id.nullable(),
  folderId: field.id.nullable(),
  startAt: field.instant.nullable(),
  endAt: field.instant.nullable(),
  allDay: z.boolean(),
  dueAt: field.instant.nullable(),
  recurrence: z
    .string()
    .trim()
    .toUpperCase()
    .max(100)
    .transform((rule) => rule || null)
    .nullable(),
  visibility: z.enum(VISIBILITIES),
  assigneeIds: field.idList(LIMITS.members),
  sharedWithIds: field.idList(LIMITS.members),
  reminderOffsets: z
    .array(z.number().pipe(z.literal(REMINDER_OFFSETS)))
    .max(LIMITS.reminders, `Choose at most ${LIMITS.reminders} reminders.`)
    .transform((offsets): number[] => [...new Set(offsets)]),
});

/** The changed fields, and in `before` what the person saw when they began. */
export const itemPatch = itemFields.partial().extend({
  before: itemFields
    .pick({ assigneeIds: true, sharedWithIds: true, description: true })
    .partial()
    .optional(),
});

export type ItemFields = z.output<typeof itemFields>;

export const ITEM_DEFAULTS: ItemFields = {
  kind: 'task',
  title: '',
  description: '',
  categoryId: null,
  folderId: null,
  startAt: null,
  endAt: null,
  allDay: false,
  dueAt: null,
  recurrence: null,
  visibility: 'assignees',
  assigneeIds: [],
  sharedWithIds: [],
  reminderOffsets: [],
};

/**
 * Refuses people whom this edit adds against the rules, and quietly drops those who have left or
 * whom a narrower visibility shuts out, so that narrowing always succeeds.
 */
function settlePeople(tx: Transaction, item: Item, previous: Item | null): Item {
  const present = (userId: string): boolean => {
    const member = tx.member(userId);
    if (!member) throw invalid('Someone you chose is not a member of this household.');
    return member.status === 'active';
  };
  const assigneeIds = item.assigneeIds.filter(present).filter((userId) => {
    const member = tx.member(userId);
    if (member && canBeAssigned(member, item)) return true;
    if (previous?.assigneeIds.includes(userId)) return false;
    throw invalid(
      item.visibility === 'private'
        ? 'A private item can’t be assigned to someone else.'
        : 'A helper can’t be assigned an item that only the owner and copilots can see.',
    );
  });
  const sharedWithIds = item.visibility === 'assignees' ? item.sharedWithIds.filter(present) : [];
  return { ...item, assigneeIds, sharedWithIds };
}

/** Checks a new or merged item as a whole. */
function settle(tx: Transaction, item: Item, previous: Item | null): Item {
  const problem = scheduleProblem(item, tx.zone);
  if (problem) throw invalid(problem.message);
  if (item.visibility === 'private' && item.createdBy !== tx.actor.userId) {
    throw forbidden('Only the person who created an item can make it private.');
  }
  return {
    ...settlePeople(tx, item, previous),
    // Either may have been deleted while this edit waited.
    categoryId: item.categoryId && (tx.get('categories', item.categoryId)?.id ?? null),
    folderId: item.folderId && (tx.get('folders', item.folderId)?.id ?? null),
    seriesId: item.recurrence ? seriesIdOf(item) : item.seriesId,
  };
}

export function createItem(tx: Transaction, id: string, fields: ItemFields): Item {
  const { userId } = tx.actor;
  const draft: Item = {
    ...fields,
    id,
    householdId: tx.householdId,
    seriesId: null,
    seriesFrom: null,
    seriesUntil: null,
    createdBy: userId,
    createdAt: tx.at,
    updatedBy: userId,
    updatedAt: tx.at,
    deletedAt: null,
    edits: {},
  };
  const item = tx.put('items', settle(tx, draft, null));
  expandNewItem(tx, item);
  return item;
}

export function patchedItem(tx: Transaction, item: Item, patch: z.output<typeof itemPatch>): Item {
  const { before, description, assigneeIds, sharedWithIds, ...plain } = patch;
  const { startAt, endAt, allDay, dueAt, recurrence, ...independent } = plain;
  const { row } = new Merge(tx, item)
    .fields(independent)
    .fields({ startAt, endAt, allDay, dueAt, recurrence }, 'schedule')
    .list('assigneeIds', assigneeIds, before?.assigneeIds)
    .list('sharedWithIds', sharedWithIds, before?.sharedWithIds)
    .versionedText('description', description, {
      itemId: item.id,
      before: before?.description,
      origin: { at: item.createdAt, by: item.createdBy },
    });
  const editor = tx.at >= item.updatedAt && { updatedAt: tx.at, updatedBy: tx.actor.userId };
  return settle(tx, { ...row, ...editor }, item);
}

export function scheduleChanged(before: Item, after: Item): boolean {
  return before.kind !== after.kind || SCHEDULE_FIELDS.some((key) => before[key] !== after[key]);
}

/** Deleting and restoring reach every part of a series that the person can see. */
function setDeleted(tx: Transaction, id: string, deleted: boolean): void {
  const item = tx.need('items', id);
  if (!canSee(tx.actor, item)) throw removed();
  requireManager(tx);
  for (const part of partsOf(tx, item)) {
    if (!canSee(tx.actor, part) || Boolean(part.deletedAt) === deleted) continue;
    // The 30 days count from the server's now, however long the op waited.
    const next = tx.put('items', { ...part, deletedAt: deleted ? tx.context.now : null });
    if (!deleted) {
      reexpand(tx, next);
      refreshBriefing(tx, next);
    }
    if (next.reminderOffsets.length > 0) alignItemReminders(tx, next);
  }
}

export const itemRules = {
  insert: rule(
    itemFields.partial().extend({ id: field.id, title: itemFields.shape.title }),
    (tx, { id, ...fields }) => {
      if (tx.get('items', id)) return void managedItem(tx, id);
      requireManager(tx);
      const given = Object.entries(fields).filter(([, value]) => value !== undefined);
      createItem(tx, id, { ...ITEM_DEFAULTS, ...Object.fromEntries(given) });
    },
  ),

  update: rule(itemPatch.extend({ id: field.id }), (tx, { id, ...patch }) => {
    const before = managedItem(tx, id);
    const item = tx.put('items', patchedItem(tx, before, patch));
    if (scheduleChanged(before, item)) {
      reexpand(tx, item);
      refreshBriefing(tx, item);
    }
    if (before.reminderOffsets.length + item.reminderOffsets.length > 0) {
      alignItemReminders(tx, item);
    }
    logItemEdit(tx, before, item);
  }),

  delete: rule(byId, (tx, { id }) => setDeleted(tx, id, true)),

  restore: rule(byId, (tx, { id }) => setDeleted(tx, id, false)),
};
