// The texts that search looks in, table by table.
import type { BriefingSection, CaregiverInfo, Rows } from '@porchnote/core/model';

import { foldText } from './fold';

export interface Passage {
  /** The row that it is from. */
  rowId: string;
  itemId: string;
  source: 'title' | 'description' | 'note' | 'checklist' | BriefingSection;
  text: string;
  folded: string;
}

/** In the order that a result lists its passages. */
export const SEARCHED_TABLES = ['items', 'caregiverInfo', 'checklistEntries', 'notes'] as const;

export type SearchedTable = (typeof SEARCHED_TABLES)[number];

type Texts = [Passage['source'], string][];

const line = (...parts: string[]): string => parts.filter(Boolean).join(' • ');

function briefingTexts(info: CaregiverInfo): Texts {
  const from = (source: BriefingSection, ...texts: string[]): Texts =>
    texts.map((text) => [source, text]);
  const contacts = info.contacts.map(({ name, relation, phone }) => line(name, relation, phone));
  const people = info.people.map((person) =>
    line(person.name, person.allergies, person.allergyPlan, person.conditions, person.helps),
  );
  return [
    ...from('emergency', info.emergencyNote, info.address),
    ...from('contacts', info.contactsNote, info.whereabouts, ...contacts),
    ...from('people', ...people),
    ...from('routines', info.routinesNote, ...info.steps.map(({ text }) => text)),
  ];
}

const TEXTS: { [T in SearchedTable]: (row: Rows[T]) => Texts } = {
  items: ({ title, description }) => [
    ['title', title],
    ['description', description],
  ],
  caregiverInfo: briefingTexts,
  checklistEntries: ({ text }) => [['checklist', text]],
  notes: ({ body, deletedAt }) => (deletedAt ? [] : [['note', body]]),
};

export function passagesOf<T extends SearchedTable>(table: T, row: Rows[T]): Passage[] {
  const itemId = 'itemId' in row ? row.itemId : row.id;
  return TEXTS[table](row)
    .filter(([, text]) => text)
    .map(([source, text]) => ({ rowId: row.id, itemId, source, text, folded: foldText(text) }));
}
