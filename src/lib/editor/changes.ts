// Turns the editor's values into ops. An edit is the difference between the form as it opened and
// as it is saved, so whatever someone else changed in between stands.
import { carriedId } from '@porchnote/core/ids';
import type { Day, Item } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import type { itemPatch } from '@porchnote/core/ops/items';
import { sameMembers } from '@porchnote/core/ops/merge';
import { anchorOf, partHolding } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import type { z } from 'zod';

import type { Job } from '../views/job';
import { checklistChanges, entriesToSave } from './checklist';
import { BLANK_FORM, changedTexts, type ItemForm } from './form';
import { firstDaysOf, sameSchedule, scheduleOf, withDay } from './when';

export type ItemPatch = z.input<typeof itemPatch>;

export interface Edit {
  /** The opened date, on the item that holds it now. */
  job: Job;
  from: ItemForm;
  to: ItemForm;
  zone: string;
  /** The id of the item that the edit makes, if it makes one. */
  newId: string;
}

/** `whole` edits the item in place. The others are ways to edit a series from one of its dates. */
export type Scope = 'whole' | 'once' | 'cover' | 'future';

/** Someone may have split the series since it was opened. Null when they removed it. */
export function heldNow(rows: RowReader, { item, occurrence }: Job): Job | null {
  const opened = rows.get('items', item.id);
  if (!opened || opened.deletedAt) return null;
  return {
    item: partHolding(rows, opened, occurrence.day),
    occurrence: rows.get('occurrences', occurrence.id) ?? occurrence,
  };
}

/** The day of the series that the edit starts from. */
export function editedDay({ job, from }: Edit): Day {
  return job.occurrence.day ?? from.when.day;
}

/**
 * The form shows a date that its unchanged repeat doesn't fall on: Monday's, moved to Tuesday. The
 * series then goes on from that Monday, with the one date moved, or the date would be lost.
 */
export function isOffItsRepeat({ job: { occurrence }, from, to, zone }: Edit): boolean {
  const ruleOf = ({ kind, when }: ItemForm) => scheduleOf(kind, when, zone).recurrence;
  if (!occurrence.day || occurrence.status === 'skipped' || !ruleOf(to)) return false;
  return ruleOf(to) === ruleOf(from) && firstDaysOf(to.when, 1)[0] !== to.when.day;
}

export function savedItemId({ job, newId }: Edit, scope: Scope): string {
  return scope === 'future' || scope === 'cover' ? newId : job.item.id;
}

export function patchOf(from: ItemForm, to: ItemForm, zone: string): ItemPatch {
  const patch: ItemPatch = {};
  for (const key of [
    'kind',
    'title',
    'description',
    'categoryId',
    'folderId',
    'visibility',
  ] as const) {
    if (from[key] !== to[key]) Object.assign(patch, { [key]: to[key] });
  }
  for (const key of ['assigneeIds', 'sharedWithIds', 'reminderOffsets'] as const) {
    if (!sameMembers<unknown>(from[key], to[key])) Object.assign(patch, { [key]: to[key] });
  }
  for (const key of ['description', 'assigneeIds', 'sharedWithIds'] as const) {
    if (key in patch) patch.before = { ...patch.before, [key]: from[key] };
  }
  const schedule = scheduleOf(to.kind, to.when, zone);
  const unmoved = sameSchedule(scheduleOf(from.kind, from.when, zone), schedule);
  return unmoved ? patch : { ...patch, ...schedule };
}

function careChanges(itemId: string, from: ItemForm, to: ItemForm): Change[] {
  const keys = changedTexts(from.care, to.care);
  if (keys.length === 0) return [];
  const texts = ({ care }: ItemForm) => Object.fromEntries(keys.map((key) => [key, care[key]]));
  return [
    {
      table: 'caregiverInfo',
      op: 'update',
      payload: { itemId, ...texts(to), before: texts(from) },
    },
  ];
}

export function creationChanges(id: string, form: ItemForm, zone: string): Change[] {
  const { before, ...fields } = patchOf(BLANK_FORM, form, zone);
  const checklist = entriesToSave(form).map(({ text }) => ({ text, saved: null }));
  const target = { itemId: id, editId: id, rowOf: () => undefined };
  return [
    { table: 'items', op: 'insert', payload: { ...fields, id, title: form.title } },
    ...checklistChanges(BLANK_FORM, { checklist, nextEntry: '' }, target),
    ...(form.kind === 'event' ? careChanges(id, BLANK_FORM, form) : []),
  ];
}

/** After a split, checklist entries and photos are the copies that were carried to the new item. */
function contextChanges(
  rows: RowReader,
  { from, to, newId }: Edit,
  source: Item,
  itemId: string,
): Change[] {
  const idOn = (row: { id: string }, key: string): string =>
    itemId === source.id ? row.id : carriedId(itemId, key);
  const entries = rows.find('checklistEntries', 'itemId', source.id);
  const rowOf = (entryKey: string): string | undefined => {
    const entry = entries.find((each) => each.entryKey === entryKey);
    return entry && idOn(entry, entryKey);
  };
  const removedFiles = to.removedPhotoIds.map((id) => rows.get('attachments', id)?.storagePath);
  return [
    ...checklistChanges(from, to, { itemId, editId: newId, rowOf }),
    ...rows
      .find('attachments', 'itemId', source.id)
      .filter(({ noteId, storagePath }) => !noteId && removedFiles.includes(storagePath))
      .map((photo): Change => ({
        table: 'attachments',
        op: 'delete',
        payload: { id: idOn(photo, photo.storagePath) },
      })),
  ];
}

function dateMove({ job: { occurrence }, to, zone }: Edit, itemId: string): Change {
  const { id, day, occursAt } = occurrence;
  const start = anchorOf({ kind: to.kind, ...scheduleOf(to.kind, to.when, zone) });
  const overrideStartAt = start === occursAt ? null : start;
  return { table: 'occurrences', op: 'update', payload: { id, itemId, day, overrideStartAt } };
}

/** Detaches the edited date as the one-off `newId`, then applies the remaining changes to it. */
function buildCoverChanges(edit: Edit): Change[] {
  const { job, from, to, zone, newId } = edit;
  const { assigneeIds } = to;
  const toOneOff = (form: ItemForm): ItemForm => ({
    ...form,
    assigneeIds,
    when: { ...form.when, repeat: 'none' },
  });
  const cover: Change = {
    table: 'items',
    op: 'cover',
    payload: { id: job.item.id, newId, day: editedDay(edit), assigneeIds },
  };
  const patch = patchOf(toOneOff(from), toOneOff(to), zone);
  if (Object.keys(patch).length === 0) return [cover];
  return [cover, { table: 'items', op: 'update', payload: { ...patch, id: newId } }];
}

function itemChanges(edit: Edit, scope: Scope): Change[] {
  const { job, from, to, zone, newId } = edit;
  const { id } = job.item;
  const day = editedDay(edit);
  if (scope === 'once') return [dateMove(edit, id)];
  if (scope === 'cover') return buildCoverChanges(edit);

  const patch = patchOf(from, to, zone);
  if (scope === 'whole' && Object.keys(patch).length === 0) return [];
  const saving = (fields: ItemPatch): Change =>
    scope === 'whole'
      ? { table: 'items', op: 'update', payload: { ...fields, id } }
      : { table: 'items', op: 'split', payload: { ...fields, id, newId, day } };
  if (!('startAt' in patch && isOffItsRepeat(edit))) return [saving(patch)];
  return [
    saving({ ...patch, ...scheduleOf(to.kind, withDay(to.when, day), zone) }),
    dateMove(edit, savedItemId(edit, scope)),
  ];
}

export function editChanges(rows: RowReader, edit: Edit, scope: Scope): Change[] {
  const { job, from, to } = edit;
  const itemId = savedItemId(edit, scope);
  const changes = [...itemChanges(edit, scope), ...contextChanges(rows, edit, job.item, itemId)];
  // Only an event takes caregiver texts, so they go first when it is about to stop being one.
  if (to.kind === 'event') return [...changes, ...careChanges(itemId, from, to)];
  return job.item.kind === 'event' ? [...careChanges(job.item.id, from, to), ...changes] : changes;
}
