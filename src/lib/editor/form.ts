// The Item Editor's values: their rules, and what they start from.
import { LIMITS } from '@porchnote/core/limits';
import { BRIEFING_TEXTS, type BriefingText, type Item } from '@porchnote/core/model';
import { briefingFields } from '@porchnote/core/ops/briefing';
import { checklistText } from '@porchnote/core/ops/checklist';
import { ITEM_DEFAULTS, itemFields, type ItemFields } from '@porchnote/core/ops/items';
import { repeatOf, timingOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { z } from 'zod';

import { t } from '../../i18n';
import type { PickedPhoto } from '../photos/names';
import type { Job } from '../views/job';
import { entriesOn, entriesToSave, type Entry } from './checklist';
import { NO_DATE, whenOf, whenProblem, type When } from './when';

const fields = itemFields
  .omit({ startAt: true, endAt: true, allDay: true, dueAt: true, recurrence: true })
  .extend({
    when: z.custom<When>(),
    /** The date and time inputs that hold partial text, which never reaches `when`. */
    incompleteFields: z.array(z.custom<keyof When>()).max(0),
    checklist: z.array(z.custom<Entry>()),
    /** Typed into the add field, and not added yet. */
    nextEntry: z.string(),
    care: briefingFields.pick({ contactsNote: true, routinesNote: true, emergencyNote: true }),
    photos: z.array(z.custom<PickedPhoto>()),
    removedPhotoIds: z.array(z.string()),
  });

export type ItemForm = z.output<typeof fields>;

export function itemFormSchema(zone: string): z.ZodType<ItemForm, ItemForm> {
  return fields.superRefine((form, context) => {
    const flag = (message: string | undefined, ...path: (string | number)[]): void => {
      if (message) context.addIssue({ code: 'custom', path, message });
    };
    const entryProblem = (text: string): string | undefined =>
      text.trim() && checklistText.safeParse(text).error?.issues[0]?.message;

    const problem = whenProblem(form.kind, form.when, zone);
    if (problem) flag(problem.message, 'when', problem.field);
    form.checklist.forEach(({ text }, index) =>
      flag(entryProblem(text), 'checklist', index, 'text'),
    );
    const overfull = entriesToSave(form).length > LIMITS.checklist;
    flag(
      overfull ? t.editor.checklist.tooMany(LIMITS.checklist) : entryProblem(form.nextEntry),
      'nextEntry',
    );
  });
}

function formWith(item: ItemFields | Item, texts?: Record<BriefingText, string>): ItemForm {
  const { kind, title, description, categoryId, folderId } = item;
  const { visibility, assigneeIds, sharedWithIds, reminderOffsets } = item;
  const { contactsNote = '', routinesNote = '', emergencyNote = '' } = texts ?? {};
  return {
    kind,
    title,
    description,
    categoryId,
    folderId,
    visibility,
    assigneeIds,
    sharedWithIds,
    reminderOffsets,
    when: NO_DATE,
    incompleteFields: [],
    checklist: [],
    nextEntry: '',
    care: { contactsNote, routinesNote, emergencyNote },
    photos: [],
    removedPhotoIds: [],
  };
}

export const BLANK_FORM: ItemForm = formWith(ITEM_DEFAULTS);

/** A repeating item shows the date that was opened, not the one that its series began on. */
export function formOf(rows: RowReader, { item, occurrence }: Job, zone: string): ItemForm {
  const isItsOwn = Boolean(item.recurrence) === Boolean(occurrence.day);
  return {
    ...formWith(item, rows.get('caregiverInfo', item.id)),
    when: whenOf(timingOf(item, isItsOwn ? occurrence : null, zone), repeatOf(item, zone), zone),
    checklist: entriesOn(rows, item.id),
  };
}

export function changedTexts(from: ItemForm['care'], to: ItemForm['care']): BriefingText[] {
  return BRIEFING_TEXTS.filter((key) => from[key] !== to[key]);
}
