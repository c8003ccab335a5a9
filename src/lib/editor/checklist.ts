// A checklist while it is being edited, and the ops that save it.
import { derivedId } from '@porchnote/core/ids';
import type { Change } from '@porchnote/core/ops/apply';
import type { RowReader } from '@porchnote/core/tables';

import { byPosition } from '../views/checklist';

export interface Entry {
  text: string;
  /** How it stood when the editor opened. Null for one that was added since. */
  saved: { entryKey: string; text: string; position: number } | null;
}

interface ChecklistFields {
  checklist: Entry[];
  nextEntry: string;
}

/** What a list copied from a message or a notes app starts its lines with. */
const LIST_MARKS = /^(?:[-*–]\s+|\d{1,3}[.)]\s+|[•◦☐☑✓]\s*|\[[ xX]?\]\s*)+/;

export function entriesFrom(lines: string): Entry[] {
  return lines
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKS, ''))
    .filter(Boolean)
    .map((text) => ({ text, saved: null }));
}

export function entriesOn(rows: RowReader, itemId: string): Entry[] {
  return [...rows.find('checklistEntries', 'itemId', itemId)]
    .sort(byPosition)
    .map(({ entryKey, text, position }) => ({ text, saved: { entryKey, text, position } }));
}

/** Text left in the add field counts, and an emptied entry doesn't. */
export function entriesToSave({ checklist, nextEntry }: ChecklistFields): Entry[] {
  return [...checklist, ...entriesFrom(nextEntry)]
    .map(({ text, saved }) => ({ text: text.trim(), saved }))
    .filter(({ text }) => text);
}

export function checklistChanged(from: ChecklistFields, to: ChecklistFields): boolean {
  const outline = (fields: ChecklistFields): string =>
    JSON.stringify(entriesToSave(fields).map(({ text, saved }) => [text, saved?.entryKey]));
  return outline(from) !== outline(to);
}

interface ChecklistTarget {
  itemId: string;
  /** Unique to this edit. New entries' ids derive from it, so a retry repeats them. */
  editId: string;
  /** The row that holds a saved entry once the item's op has run, unless someone removed it. */
  rowOf: (entryKey: string) => string | undefined;
}

export function checklistChanges(
  from: ChecklistFields,
  to: ChecklistFields,
  { itemId, editId, rowOf }: ChecklistTarget,
): Change[] {
  if (!checklistChanged(from, to)) return [];
  const table = 'checklistEntries';
  const entries = entriesToSave(to);
  const kept = new Set(entries.map(({ saved }) => saved?.entryKey));
  const changes: Change[] = [];

  for (const { saved } of from.checklist) {
    const id = saved && !kept.has(saved.entryKey) && rowOf(saved.entryKey);
    if (id) changes.push({ table, op: 'delete', payload: { id } });
  }
  let position = -1;
  for (const { text, saved } of entries) {
    position = Math.max(position + 1, saved?.position ?? 0);
    const reworded = text !== saved?.text;
    const moved = position !== saved?.position;
    const id = saved && rowOf(saved.entryKey);
    if (id && (reworded || moved)) {
      const payload = { id, ...(reworded && { text }), ...(moved && { position }) };
      changes.push({ table, op: 'update', payload });
    } else if (reworded) {
      const payload = { id: derivedId('entry', editId, position), itemId, text, position };
      changes.push({ table, op: 'insert', payload });
    }
  }
  return changes;
}
