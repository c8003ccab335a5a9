// Reactions and mutes: one row for each person, so two of their devices meet on the same row.
import { z } from 'zod';
import * as field from '../fields';
import { derivedId } from '../ids';
import { canSee } from '../access';
import { REACTIONS, type Mute, type Reaction } from '../model';
import { partsOf } from '../schedule';
import { muteId } from './carry';
import { visibleItem } from './guards';
import { workableNote } from './notes';
import { rule, type Rule, type Transaction } from './transaction';

const reactionFields = z.object({ noteId: field.id, emoji: z.string().pipe(z.enum(REACTIONS)) });
const muteFields = z.object({ itemId: field.id });

function toggleRules<S extends z.ZodType>(
  table: 'reactions' | 'mutes',
  schema: S,
  rowsFor: (tx: Transaction, payload: z.output<S>) => (Reaction | Mute)[],
): Record<'insert' | 'delete', Rule<S>> {
  return {
    insert: rule(schema, (tx, payload) => {
      for (const row of rowsFor(tx, payload)) if (!tx.get(table, row.id)) tx.put(table, row);
    }),
    delete: rule(schema, (tx, payload) => {
      for (const row of rowsFor(tx, payload)) tx.remove(table, row.id);
    }),
  };
}

export const reactionRules = toggleRules('reactions', reactionFields, (tx, { noteId, emoji }) => {
  const { userId, householdId } = tx.actor;
  const itemId = workableNote(tx, noteId).item.id;
  const id = derivedId('reaction', noteId, userId, emoji);
  return [{ id, householdId, itemId, noteId, userId, emoji }];
});

export const muteRules = toggleRules('mutes', muteFields, (tx, { itemId }) => {
  const { userId, householdId } = tx.actor;
  return partsOf(tx, visibleItem(tx, itemId))
    .filter((part) => canSee(tx.actor, part))
    .map((part) => ({ id: muteId(part.id, userId), householdId, itemId: part.id, userId }));
});
