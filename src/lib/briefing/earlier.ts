// Other events' briefings, to start a new one from.
import { seriesKey } from '@porchnote/core/ids';
import type { CaregiverInfo, Instant, Item } from '@porchnote/core/model';
import type { BriefingFields } from '@porchnote/core/ops/briefing';
import type { RowReader } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';

import { foldText } from '../search/fold';
import { briefingOf, lastEdit } from '../views/briefing';
import { fieldsOf } from './draft';

export interface EarlierBriefing {
  item: Item;
  info: CaregiverInfo;
  writtenAt: Instant;
}

const MOST_OFFERED = 20;

/** One for each series, the likeliest first: the same title, the same caregiver, then the newest. */
export function earlierBriefings(
  rows: RowReader,
  all: readonly CaregiverInfo[],
  target: Item,
): EarlierBriefing[] {
  const title = foldText(target.title);
  const found = all
    .flatMap((info) => {
      const item = rows.get('items', info.itemId);
      if (!item || !briefingOf(rows, item) || seriesKey(item) === seriesKey(target)) return [];
      const sameCaregiver = item.assigneeIds.some((id) => target.assigneeIds.includes(id));
      const likeness = 2 * Number(foldText(item.title) === title) + Number(sameCaregiver);
      return { item, info, likeness, writtenAt: lastEdit(info)?.at ?? item.createdAt };
    })
    .sort((a, b) => b.likeness - a.likeness || ascending(b.writtenAt, a.writtenAt));
  const bySeries = new Map<string, EarlierBriefing>();
  for (const earlier of found) {
    if (!bySeries.has(seriesKey(earlier.item))) bySeries.set(seriesKey(earlier.item), earlier);
  }
  return [...bySeries.values()].slice(0, MOST_OFFERED);
}

/** Picks are copied by id, so the new briefing gets today's allergies and numbers. */
export function copyOf(rows: RowReader, { info }: Pick<EarlierBriefing, 'info'>): BriefingFields {
  return {
    ...fieldsOf(info),
    personIds: info.personIds.filter((id) => rows.get('carePeople', id)),
    contactIds: info.contactIds.filter((id) => rows.get('careContacts', id)),
  };
}
