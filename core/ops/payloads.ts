// A client that thinks in rows says some things differently from the app. These read it as meant.
import { z } from 'zod';
import type { Op } from '../api';
import type { TableName } from '../model';
import { parsed } from './transaction';

const PEOPLE_LIST_KEYS = ['assigneeIds', 'sharedWithIds'];

/** Setting `deletedAt` is deleting. */
export function intendedOp(table: TableName, op: string, payload: unknown): string {
  const isSoft = table === 'items' || table === 'notes';
  return isSoft && op === 'update' && Object(payload).deletedAt ? 'delete' : op;
}

/** Where a field can't hold null, null empties a text or a list, and gives a new row its default. */
function meaningOfNull(schema: z.ZodType, op: string): unknown {
  const meanings = [null, '', [], ...(op === 'insert' ? [undefined] : [])];
  return [...meanings.filter((value) => schema.safeParse(value).success), null][0];
}

export function readPayload(
  schema: z.ZodType,
  { table, op, payload }: Pick<Op, 'table' | 'op' | 'payload'>,
): unknown {
  const asGiven = schema.safeParse(payload);
  if (asGiven.success) return asGiven.data;

  const shape: Record<string, z.ZodType> = schema instanceof z.ZodObject ? schema.shape : {};
  const given: Record<string, unknown> = Object(payload);
  const fields = Object.fromEntries(
    Object.entries(shape).map(([key, field]) => [
      key,
      given[key] === null ? meaningOfNull(field, op) : given[key],
    ]),
  );
  // A briefing's id is its item's.
  if (table === 'caregiverInfo') fields.itemId ??= given.id;
  // A bare list in `before` is unambiguous when the op sets exactly one list of people.
  const [listKey, ...otherListKeys] = PEOPLE_LIST_KEYS.filter((key) => fields[key]);
  if (Array.isArray(given.before) && listKey && otherListKeys.length === 0) {
    fields.before = { [listKey]: given.before };
  }
  return parsed(schema, fields);
}
