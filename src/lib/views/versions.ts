import type { Item, TextVersion } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { ascending } from '@porchnote/core/time';

/** Newest first, across a series. An edit that reached several of its parts shows once. */
export function versionsOf(
  rows: RowReader,
  item: Item,
  field: TextVersion['field'],
): TextVersion[] {
  const distinct = new Map<string, TextVersion>();
  for (const part of partsOf(rows, item)) {
    for (const version of rows.find('textVersions', 'itemId', part.id)) {
      if (version.field !== field) continue;
      const key = [version.writtenAt, version.authorId, version.text].join();
      if (!distinct.get(key)?.conflict) distinct.set(key, version);
    }
  }
  return [...distinct.values()].sort((a, b) => ascending(b.writtenAt, a.writtenAt));
}
