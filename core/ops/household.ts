// Founding a household, renaming it, and moving it to another time zone.
import { householdRequest } from '../api';
import * as field from '../fields';
import { derivedId } from '../ids';
import type { Household, Instant } from '../model';
import { dayOf, instantOf, timeOf } from '../time';
import { requireManager } from './guards';
import { admitMember, type Profile } from './members';
import { Merge } from './merge';
import { alignItemReminders } from './reminders';
import { rule, type Transaction } from './transaction';

/** In the order that they are listed. */
export const DEFAULT_CATEGORIES = [
  { key: 'home', name: 'Home', colour: '#2BA896', icon: 'home-outline' },
  { key: 'meals', name: 'Meals', colour: '#65A30D', icon: 'silverware-fork-knife' },
  { key: 'expecting', name: 'Expecting', colour: '#C056C9', icon: 'human-pregnant' },
  { key: 'baby', name: 'Baby', colour: '#E0679B', icon: 'baby-bottle-outline' },
  { key: 'kids', name: 'Kids and school', colour: '#2B7FC4', icon: 'school-outline' },
  { key: 'elders', name: 'Elder care', colour: '#E5534B', icon: 'hand-heart-outline' },
  { key: 'health', name: 'Health', colour: '#0EA5C6', icon: 'heart-pulse' },
  { key: 'admin', name: 'Money and admin', colour: '#D97706', icon: 'file-document-outline' },
  { key: 'family', name: 'Family time', colour: '#6C63FF', icon: 'account-heart-outline' },
] as const;

export type CategoryKey = (typeof DEFAULT_CATEGORIES)[number]['key'];

export function defaultCategoryId(householdId: string, key: CategoryKey): string {
  return derivedId('category', householdId, key);
}

export function foundHousehold(
  tx: Transaction,
  owner: Profile,
  { name, timeZone }: Pick<Household, 'name' | 'timeZone'>,
): Household {
  const { householdId } = tx;
  const household = tx.derive('households', {
    id: householdId,
    householdId,
    name,
    timeZone,
    ownerId: owner.id,
    createdAt: tx.at,
    edits: {},
  });
  admitMember(tx, owner, 'owner');
  for (const category of DEFAULT_CATEGORIES) {
    const id = defaultCategoryId(householdId, category.key);
    tx.deriveNew('categories', { ...category, id, householdId, isDefault: true, edits: {} });
  }
  return household;
}

/** All-day items keep their date and repeats their wall-clock time. Others keep their instant. */
function moveFromZone(tx: Transaction, from: string): void {
  const sameWallClock = (at: Instant | null): Instant | null =>
    at && instantOf(dayOf(at, from), timeOf(at, from), tx.zone);
  for (const item of tx.all('items').filter(({ allDay, recurrence }) => allDay || recurrence)) {
    const moved = tx.derive('items', {
      ...item,
      startAt: sameWallClock(item.startAt),
      endAt: sameWallClock(item.endAt),
      dueAt: sameWallClock(item.dueAt),
    });
    for (const occurrence of tx.find('occurrences', 'itemId', item.id)) {
      tx.derive('occurrences', {
        ...occurrence,
        occursAt: sameWallClock(occurrence.occursAt),
        overrideStartAt: sameWallClock(occurrence.overrideStartAt),
      });
    }
    if (moved.reminderOffsets.length > 0) alignItemReminders(tx, moved);
  }
}

export const householdRules = {
  update: rule(householdRequest.partial().extend({ id: field.id }), (tx, { id, ...fields }) => {
    const before = tx.need('households', id);
    requireManager(tx);
    const { timeZone } = tx.put('households', new Merge(tx, before).fields(fields).row);
    if (timeZone !== before.timeZone) moveFromZone(tx, before.timeZone);
  }),
};
