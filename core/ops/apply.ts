// Applies one op. A device runs this to answer a tap at once, and the server runs it to decide.
import { z } from 'zod';
import type { Op, OpResult } from '../api';
import * as field from '../fields';
import type { TableName } from '../model';
import { TABLE_NAMES, type RowReader } from '../tables';
import { earlier } from '../time';
import { attachmentRules } from './attachments';
import { briefingReadRules, briefingRules, stepTickRules } from './briefing';
import { contactRules, homeRules, personRules } from './care';
import { checklistRules } from './checklist';
import { categoryRules, folderRules } from './filing';
import { householdRules } from './household';
import { itemRules } from './items';
import { muteRules, reactionRules } from './marks';
import { noteRules } from './notes';
import { occurrenceRules } from './occurrences';
import { intendedOp, readPayload } from './payloads';
import { seriesRules } from './series';
import { forbidden, invalid, parsed, Refusal, Transaction } from './transaction';
import type { Alert, Context, Rule, Write } from './transaction';

/** The ops that each synced table takes. A table with none is written by the server alone. */
export const RULES = {
  households: householdRules,
  memberships: null,
  invites: null,
  categories: categoryRules,
  folders: folderRules,
  items: { ...itemRules, ...seriesRules },
  occurrences: occurrenceRules,
  caregiverInfo: briefingRules,
  briefingReads: briefingReadRules,
  stepTicks: stepTickRules,
  checklistEntries: checklistRules,
  checklistTicks: null,
  reminders: null,
  mutes: muteRules,
  carePeople: personRules,
  careContacts: contactRules,
  homes: homeRules,
  notes: noteRules,
  reactions: reactionRules,
  attachments: attachmentRules,
  activities: null,
  textVersions: null,
} satisfies Record<TableName, Record<string, Rule> | null>;

type Rules = typeof RULES;

/** A well-typed op, before the outbox gives it an id and a time. */
export type Change = {
  [T in keyof Rules]: {
    [O in keyof Rules[T]]: Rules[T][O] extends Rule<infer S>
      ? { table: T; op: O; payload: z.input<S> }
      : never;
  }[keyof Rules[T]];
}[keyof Rules];

export interface Outcome extends Omit<OpResult, 'localId'> {
  writes: Write[];
  alerts: Alert[];
}

const envelope = z.object({
  table: z.enum(TABLE_NAMES, 'There is no such table.'),
  op: z.string(),
  createdAt: field.instant.nullish(),
});

const SUPERSEDED = { code: 'superseded', message: 'Someone changed this after you did.' };

function ruleFor(table: TableName, op: string): Rule {
  const rules: Record<string, Rule> | null = RULES[table];
  if (!rules) throw forbidden(`Only the server writes ${table}.`);
  const found = Object.entries(rules).find(([name]) => name === op);
  if (!found) throw invalid(`op: Use ${Object.keys(rules).join(' or ')} for ${table}.`);
  return found[1];
}

/** Pure: the caller stores the writes. A refused op has none. */
export function applyOp(rows: RowReader, context: Context, op: Omit<Op, 'localId'>): Outcome {
  try {
    const { table, op: name, createdAt } = parsed(envelope, op);
    const found = ruleFor(table, intendedOp(table, name, op.payload));
    const tx = new Transaction(rows, context, earlier(createdAt ?? context.now, context.now));
    found.run(tx, readPayload(found.schema, { table, op: name, payload: op.payload }));
    const effects = { writes: tx.writes, alerts: tx.alerts };
    return tx.superseded
      ? { status: 409, error: SUPERSEDED, ...effects }
      : { status: 200, ...effects };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message } = error;
    return { status, error: { code, message }, writes: [], alerts: [] };
  }
}
