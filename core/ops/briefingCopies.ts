// A briefing carries copies of the people, contacts and address that were picked for it. That is
// the only way they reach a helper, and it lets a finished event keep what it said at the time.
import { briefingVersion, isEventOver } from '../briefing';
import type { CaregiverInfo, Item, Rows } from '../model';
import { anchorOf } from '../schedule';
import type { Transaction } from './transaction';

type Card<T extends 'carePeople' | 'careContacts'> = Omit<Rows[T], 'householdId' | 'edits'>;

function currentCard<T extends 'carePeople' | 'careContacts'>(
  tx: Transaction,
  table: T,
  id: string,
): Card<T>[] {
  const row = tx.get(table, id);
  if (!row) return [];
  const { householdId, edits, ...card } = row;
  return [card];
}

/** Once the event is over, only what `previous` had not picked is copied afresh. */
export function withCopies(
  tx: Transaction,
  item: Item,
  info: CaregiverInfo,
  previous: CaregiverInfo = info,
): CaregiverInfo {
  if (item.kind !== 'event' || !anchorOf(item)) {
    return { ...info, people: [], contacts: [], address: '' };
  }
  const over = isEventOver(tx, item, tx.zone, tx.context.now);
  const people = info.personIds.flatMap((id) =>
    over && previous.personIds.includes(id)
      ? previous.people.filter((person) => person.id === id)
      : currentCard(tx, 'carePeople', id),
  );
  const contacts = info.contactIds.flatMap((id) =>
    over && previous.contactIds.includes(id)
      ? previous.contacts.filter((contact) => contact.id === id)
      : currentCard(tx, 'careContacts', id),
  );
  const home = over && previous.withAddress ? previous : tx.get('homes', tx.householdId);
  return { ...info, people, contacts, address: info.withAddress ? (home?.address ?? '') : '' };
}

export function readsDifferently(a: CaregiverInfo, b: CaregiverInfo): boolean {
  return JSON.stringify(briefingVersion(a)) !== JSON.stringify(briefingVersion(b));
}

/** After the event's dates or the household's lists changed. */
export function refreshBriefing(tx: Transaction, item: Item): void {
  const info = tx.get('caregiverInfo', item.id);
  if (!info || item.deletedAt) return;
  const fresh = withCopies(tx, item, info);
  const reworded = readsDifferently(info, fresh);
  if (reworded) tx.alerts.push({ kind: 'briefingChanged', itemId: item.id });
  if (reworded || fresh.people.some(({ isPet }, index) => isPet !== info.people[index]?.isPet)) {
    tx.derive('caregiverInfo', fresh);
  }
}
