// Writing a briefing, confirming it, and ticking its routine.
import { z } from 'zod';
import { canSee, maySpread } from '../access';
import { isEventOver } from '../briefing';
import * as field from '../fields';
import { carriedId, occurrenceId } from '../ids';
import { LIMITS } from '../limits';
import { BRIEFING_SECTIONS, BRIEFING_TEXTS } from '../model';
import type { CaregiverInfo, Item, RoutineStep } from '../model';
import { partsOf } from '../schedule';
import { readsDifferently, withCopies } from './briefingCopies';
import { getBriefingReadId, carryStepTick } from './carry';
import { findCover } from './coverLink';
import { byId, managedItem, visibleItem, workableItem } from './guards';
import { Merge } from './merge';
import { locateOccurrence, markStarted, onOccurrence } from './occurrences';
import { invalid, rule, type Transaction } from './transaction';

export const stepFields = z.object({
  id: field.id,
  time: field.clockTime.nullable().default(null),
  text: field.label(LIMITS.stepText, 'Write what happens.'),
  isMedicine: z.boolean().default(false),
});

const TOO_MANY_STEPS = `A routine holds up to ${LIMITS.steps} steps.`;

export const briefingFields = z.object({
  contactsNote: field.text(LIMITS.briefingText),
  routinesNote: field.text(LIMITS.briefingText),
  emergencyNote: field.text(LIMITS.briefingText),
  whereabouts: field.text(LIMITS.address),
  steps: z.array(stepFields).max(LIMITS.steps, TOO_MANY_STEPS),
  personIds: field.idList(LIMITS.picks),
  contactIds: field.idList(LIMITS.picks),
  withAddress: z.boolean(),
});

export type BriefingFields = z.output<typeof briefingFields>;

export const BRIEFING_DEFAULTS: BriefingFields = {
  contactsNote: '',
  routinesNote: '',
  emergencyNote: '',
  whereabouts: '',
  steps: [],
  personIds: [],
  contactIds: [],
  withAddress: false,
};

const briefingPatch = briefingFields
  .partial()
  .extend({ itemId: field.id, before: briefingFields.partial().optional() });

function sameStep(a: RoutineStep | undefined, b: RoutineStep | undefined): boolean {
  return a?.time === b?.time && a?.text === b?.text && a?.isMedicine === b?.isMedicine;
}

/** Step by step, so that one parent's new medicine survives the other's change to bedtime. */
function mergeSteps(merge: Merge<CaregiverInfo>, next: RoutineStep[], base: RoutineStep[]): void {
  const keyed = (steps: RoutineStep[]): Map<string, RoutineStep> =>
    new Map(steps.map((step) => [step.id, step]));
  const [mine, started, held] = [keyed(next), keyed(base), keyed(merge.row.steps)];
  merge.row.steps = [...new Set([...mine.keys(), ...held.keys()])].flatMap((id) => {
    const wins = !sameStep(mine.get(id), started.get(id)) && merge.claim(`steps:${id}`);
    return (wins ? mine : held).get(id) ?? [];
  });
  if (merge.row.steps.length > LIMITS.steps) throw invalid(TOO_MANY_STEPS);
}

function writeBriefing(tx: Transaction, item: Item, patch: z.output<typeof briefingPatch>): void {
  const { id, householdId } = item;
  const { before, whereabouts, withAddress } = patch;
  const stored = tx.get('caregiverInfo', id);
  const copies = { people: [], contacts: [], address: '' };
  const info = stored ?? {
    id,
    householdId,
    itemId: id,
    ...BRIEFING_DEFAULTS,
    ...copies,
    edits: {},
  };
  const merge = new Merge<CaregiverInfo>(tx, info)
    .fields({ whereabouts, withAddress })
    .list('personIds', patch.personIds, before?.personIds)
    .list('contactIds', patch.contactIds, before?.contactIds);
  const origin = { at: item.createdAt, by: item.createdBy };
  for (const key of BRIEFING_TEXTS) {
    merge.versionedText(key, patch[key], { itemId: id, before: before?.[key], origin });
  }
  if (patch.steps) mergeSteps(merge, patch.steps, before?.steps ?? info.steps);
  const saved = tx.put('caregiverInfo', withCopies(tx, item, merge.row, info));
  if (stored && readsDifferently(stored, saved)) {
    tx.alerts.push({ kind: 'briefingChanged', itemId: id });
  }
}

const upsert = rule(briefingPatch, (tx, patch) => {
  const item = managedItem(tx, patch.itemId);
  if (item.kind !== 'event') throw invalid('Only an event can have a caregiver briefing.');
  const ahead = partsOf(tx, item).filter(
    (part) =>
      part.kind === 'event' &&
      canSee(tx.actor, part) &&
      maySpread(item, part) &&
      !isEventOver(tx, part, tx.zone, tx.context.now),
  );
  for (const part of ahead.length > 0 ? ahead : [item]) writeBriefing(tx, part, patch);
});

export const briefingRules = { insert: upsert, update: upsert };

export const briefingReadRules = {
  /** "Got it", which needs no assignment. */
  insert: rule(
    onOccurrence.extend({
      itemId: field.id,
      version: z.record(z.enum(BRIEFING_SECTIONS), z.hex().max(32)),
    }),
    (tx, { itemId, version, ...ref }) => {
      const occurrence = locateOccurrence(tx, visibleItem(tx, itemId), ref);
      const { userId, householdId } = tx.actor;
      const id = getBriefingReadId(occurrence.id, userId);
      const place = { itemId: visibleItem(tx, occurrence.itemId).id, occurrenceId: occurrence.id };
      if ((tx.get('briefingReads', id)?.readAt ?? '') > tx.at) return;
      tx.put('briefingReads', { id, householdId, ...place, userId, readAt: tx.at, version });
    },
  ),
};

export const stepTickRules = {
  /** Every tick is a row of its own, so a dose that two people gave shows twice. */
  insert: rule(
    onOccurrence.extend({ id: field.id, itemId: field.id, step: stepFields }),
    (tx, { id, itemId, step, ...ref }) => {
      const existing = tx.get('stepTicks', id);
      if (existing) return void workableItem(tx, existing.itemId);
      const item = visibleItem(tx, itemId);
      const cover = ref.day ? findCover(tx, occurrenceId(item, ref.day)) : undefined;
      const occurrence = cover?.coveredOccurrence ?? locateOccurrence(tx, item, ref);
      const tick = tx.put('stepTicks', {
        id,
        householdId: tx.householdId,
        itemId: workableItem(tx, occurrence.itemId).id,
        occurrenceId: occurrence.id,
        stepId: step.id,
        text: step.text,
        isMedicine: step.isMedicine,
        userId: tx.actor.userId,
        tickedAt: tx.at,
      });
      markStarted(tx, occurrence);
      if (cover) carryStepTick(tx, tick, cover.coveringItem);
    },
  ),

  delete: rule(byId, (tx, { id }) => {
    const tick = tx.need('stepTicks', id);
    workableItem(tx, tick.itemId);
    tx.remove('stepTicks', id);
    const cover = findCover(tx, tick.occurrenceId);
    if (cover) tx.deriveRemoval('stepTicks', carriedId(cover.coveringItem.id, id));
  }),
};
