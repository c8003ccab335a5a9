// Links a covered occurrence to the item that replaced it, so that progress recorded offline on the
// original date still reaches that item. The link is the new item's first activity, whose
// id derives from the occurrence's id. Neither item's readers learn the other item's id.
import { canWorkOn, maySpread } from '../access';
import { derivedId, occurrenceId } from '../ids';
import type { Item, Occurrence } from '../model';
import type { Transaction } from './transaction';

export interface Cover {
  coveredOccurrence: Occurrence;
  coveringItem: Item;
}

function getLinkId(coveredOccurrenceId: string): string {
  return derivedId('cover', coveredOccurrenceId);
}

export function linkCover(tx: Transaction, { coveredOccurrence, coveringItem }: Cover): void {
  const { id: itemId, assigneeIds } = coveringItem;
  if (!tx.context.isServer) return;
  tx.derive('activities', {
    id: getLinkId(coveredOccurrence.id),
    householdId: tx.householdId,
    itemId,
    occurrenceId: occurrenceId(coveringItem, null),
    day: null,
    actorId: tx.actor.userId,
    kind: 'edited',
    moved: null,
    reassigned: assigneeIds.length > 0 ? { from: [], to: assigneeIds } : null,
    described: false,
    createdAt: tx.at,
  });
}

/** Undefined if the occurrence is not covered, or `maySpread` forbids copying to its cover. */
export function findCover(tx: Transaction, coveredOccurrenceId: string): Cover | undefined {
  const coveredOccurrence = tx.get('occurrences', coveredOccurrenceId);
  if (coveredOccurrence?.status !== 'skipped') return undefined;
  const link = tx.get('activities', getLinkId(coveredOccurrenceId));
  const coveringItem = link && tx.get('items', link.itemId);
  if (!coveringItem || coveringItem.deletedAt) return undefined;
  const source = tx.need('items', coveredOccurrence.itemId);
  return maySpread(source, coveringItem) ? { coveredOccurrence, coveringItem } : undefined;
}

/** The occurrence that replaced a covered one, if the actor may work on its item. */
export function findWorkableCover(
  tx: Transaction,
  coveredOccurrenceId: string,
): Occurrence | undefined {
  const coveringItem = findCover(tx, coveredOccurrenceId)?.coveringItem;
  if (!coveringItem || !canWorkOn(tx.actor, coveringItem)) return undefined;
  const occurrence = tx.get('occurrences', occurrenceId(coveringItem, null));
  return occurrence?.status === 'skipped' ? undefined : occurrence;
}
