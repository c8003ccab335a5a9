import type { ChecklistEntry } from '@porchnote/core/model';
import { ascending } from '@porchnote/core/time';

/** Two people can add an entry at one position. Every device then lists them in the same order. */
export function byPosition(a: ChecklistEntry, b: ChecklistEntry): number {
  return a.position - b.position || ascending(a.entryKey, b.entryKey);
}
