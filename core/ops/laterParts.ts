// Rules for propagating an edit from one part of a series to the parts that follow it.
import { canSee, maySpread } from '../access';
import type { Item } from '../model';
import { partsOf } from '../schedule';
import { ascending } from '../time';
import type { Transaction } from './transaction';

/** The non-empty parts that hold dates after those of `item`, earliest first. */
export function findLaterParts(tx: Transaction, item: Item): Item[] {
  const { seriesUntil } = item;
  if (!seriesUntil) return [];
  return partsOf(tx, item)
    .filter((part) => !part.deletedAt && part.seriesFrom !== part.seriesUntil)
    .filter((part) => !part.seriesUntil || part.seriesUntil > seriesUntil)
    .sort((a, b) => ascending(a.seriesFrom ?? '', b.seriesFrom ?? ''));
}

/** The later parts that also receive a checklist or photo edit made on `item`. */
export function findPropagationTargets(tx: Transaction, item: Item): Item[] {
  return findLaterParts(tx, item).filter((part) => canSee(tx.actor, part) && maySpread(item, part));
}
