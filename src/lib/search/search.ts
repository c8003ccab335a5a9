// Finds the items that hold every word typed, in any order and anywhere on the item.
import { getOriginalNoteId, seriesKey } from '@porchnote/core/ids';
import type { Item } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { ascending, instantOf } from '@porchnote/core/time';

import type { Here } from '../format/dates';
import { byStanding, standingOf, type Standing } from '../listing/standing';
import { foldText } from './fold';
import type { Passage } from './passages';
import { TextIndex } from './textIndex';

/** One item, or one whole series. */
export interface SearchResult {
  standing: Standing;
  /** Those that hold any of the words. */
  passages: Passage[];
  /** Where all the words were found: 0 in the title, 1 in one text, 2 spread over the item. */
  rank: number;
}

export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

function wordsIn(folded: string, words: readonly string[]): number {
  return words.reduce((count, word) => count + Number(folded.includes(word)), 0);
}

/** A part that "all future" left with no dates. Its notes live on in the thread, and nothing else. */
function isSuperseded(rows: RowStore, item: Item): boolean {
  return item.seriesUntil !== null && rows.find('occurrences', 'itemId', item.id).length === 0;
}

export function search(rows: RowStore, here: Here, words: readonly string[]): SearchResult[] {
  const index = TextIndex.of(rows);
  index.catchUp();
  const bySeries = new Map<string, { item: Item; passages: Passage[] }>();
  index.forEach((passage) => {
    if (wordsIn(passage.folded, words) === 0) return;
    const item = rows.get('items', passage.itemId);
    if (!item || (passage.source !== 'note' && isSuperseded(rows, item))) return;
    const found = bySeries.get(seriesKey(item));
    if (found) found.passages.push(passage);
    else bySeries.set(seriesKey(item), { item, passages: [passage] });
  });

  const midnight = instantOf(here.today, '00:00', here.zone);
  const results: SearchResult[] = [];
  for (const { item, passages } of bySeries.values()) {
    if (!words.every((word) => passages.some(({ folded }) => folded.includes(word)))) continue;
    const standing = standingOf(rows, item, here.zone, midnight);
    const whole = passages.find(({ folded }) => wordsIn(folded, words) === words.length);
    const rank = whole ? Number(whole.source !== 'title') : 2;
    if (standing) results.push({ standing, passages, rank });
  }
  return results.sort((a, b) => a.rank - b.rank || byStanding(a.standing, b.standing));
}

/**
 * What to quote under a result: the passages with words that its title lacks, those with most words
 * first, and then the newest. Text that was carried from one part of a series to the next shows once.
 */
export function quotesOf(
  rows: RowStore,
  { standing, passages }: SearchResult,
  words: readonly string[],
): Passage[] {
  const title = foldText(standing.item.title);
  const lacking = words.filter((word) => !title.includes(word));
  const quotes = new Map<string, { passage: Passage; count: number; written: string }>();
  for (const passage of passages) {
    const { source, text, folded, itemId } = passage;
    const count = wordsIn(folded, words);
    const adds =
      lacking.length > 0
        ? wordsIn(folded, lacking) > 0
        : count === words.length && source !== 'title';
    const note = source === 'note' ? rows.get('notes', passage.rowId) : undefined;
    const key = note ? getOriginalNoteId(note) : `${source} ${text}`;
    const isMain = note ? !note.copyOf : itemId === standing.item.id;
    if (adds && (isMain || !quotes.has(key))) {
      quotes.set(key, { passage, count, written: note?.createdAt ?? 'current' });
    }
  }
  return [...quotes.values()]
    .sort((a, b) => b.count - a.count || ascending(b.written, a.written))
    .map(({ passage }) => passage);
}
