// The briefing editor's form, and the ops that saving it sends.
import type { CaregiverInfo, Day } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import {
  BRIEFING_DEFAULTS,
  briefingFields,
  type BriefingFields,
} from '@porchnote/core/ops/briefing';
import { homeFields } from '@porchnote/core/ops/care';
import { itemFields } from '@porchnote/core/ops/items';
import type { z } from 'zod';

import type { Job } from '../views/job';

/** The briefing, the household's address, and whom the event is given to. */
export const briefingForm = briefingFields.extend({
  ...homeFields.shape,
  ...itemFields.pick({ assigneeIds: true, visibility: true }).shape,
});

export type BriefingForm = z.output<typeof briefingForm>;

/**
 * The fields that were touched, and what each held when it first was. The rest go on following the
 * household's rows, so the other parent's edits show at once and are never written back over.
 */
export interface Draft {
  edits: Partial<BriefingForm>;
  before: Partial<BriefingForm>;
}

export const EMPTY_DRAFT: Draft = { edits: {}, before: {} };

export function changedFields<V extends object>(
  values: Partial<V>,
  before: Partial<V>,
): Partial<V> {
  const changed = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof V]),
  );
  return Object.fromEntries(changed) as Partial<V>;
}

function pick<V extends object>(values: Partial<V>, keys: object): Partial<V> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key in keys)) as Partial<V>;
}

export function fieldsOf(info: CaregiverInfo | undefined): BriefingFields {
  return { ...BRIEFING_DEFAULTS, ...(info && pick<BriefingFields>(info, BRIEFING_DEFAULTS)) };
}

export function edited(draft: Draft, stored: BriefingForm, patch: Partial<BriefingForm>): Draft {
  return {
    edits: { ...draft.edits, ...patch },
    before: { ...pick(stored, patch), ...draft.before },
  };
}

/** Lets a field follow the rows again. */
export function reverted({ edits, before }: Draft, key: keyof BriefingForm): Draft {
  const { [key]: dropped, ...kept } = edits;
  return { edits: kept, before: pick(before, kept) };
}

/** On a repeat, people change from this date on, in a new part that holds no earlier note. */
export function splitDay({ item, occurrence }: Job): Day | null {
  return item.recurrence ? occurrence.day : null;
}

/** `newId` names the new part of a series, should one be needed. */
export function draftChanges(draft: Draft, job: Job, newId: string): Change[] {
  const { item } = job;
  const day = splitDay(job);
  const { address, assigneeIds, visibility, ...briefing } = changedFields(
    draft.edits,
    draft.before,
  );
  const changes: Change[] = [];
  if (address !== undefined) {
    changes.push({ table: 'homes', op: 'update', payload: { address: address.trim() } });
  }
  if (assigneeIds) {
    const payload = {
      id: item.id,
      assigneeIds,
      before: { assigneeIds: draft.before.assigneeIds },
      ...(visibility && { visibility }),
    };
    changes.push(
      day
        ? { table: 'items', op: 'split', payload: { ...payload, newId, day } }
        : { table: 'items', op: 'update', payload },
    );
  }
  // After the assignment, so that someone who was taken off the event never gets the new words.
  if (Object.keys(briefing).length > 0) {
    const itemId = assigneeIds && day ? newId : item.id;
    const payload = { itemId, ...briefing, before: pick(draft.before, briefing) };
    changes.push({ table: 'caregiverInfo', op: 'update', payload });
  }
  return changes;
}
