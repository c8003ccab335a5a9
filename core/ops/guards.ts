// Checks that rules start with. An item that someone can't see answers as if it didn't exist.
import { z } from 'zod';
import { canSee, canWorkOn, isManager } from '../access';
import * as field from '../fields';
import type { Item } from '../model';
import { forbidden, removed, type Transaction } from './transaction';

export const byId = z.object({ id: field.id });

export function requireManager(tx: Transaction): void {
  if (!isManager(tx.actor)) throw forbidden('Only the owner and copilots can do this.');
}

export function visibleItem(tx: Transaction, id: string): Item {
  const item = tx.need('items', id);
  if (item.deletedAt || !canSee(tx.actor, item)) throw removed();
  return item;
}

export function workableItem(tx: Transaction, id: string): Item {
  const item = visibleItem(tx, id);
  if (!canWorkOn(tx.actor, item)) throw forbidden('Only people assigned to this can do that.');
  return item;
}

export function managedItem(tx: Transaction, id: string): Item {
  const item = visibleItem(tx, id);
  requireManager(tx);
  return item;
}
