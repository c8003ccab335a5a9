import type { RowStore } from '@porchnote/core/rowStore';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { Here } from '../lib/format/dates';
import { ticksSinceMove } from '../lib/listing/steady';
import { search, type SearchResult } from '../lib/search/search';
import { TextIndex } from '../lib/search/textIndex';
import { useHere } from './useHere';
import { useRows } from './useRows';
import { useReplica } from './useSession';
import { useSyncStatus } from './useSyncStatus';

/** Few enough to leave every frame on time. */
const ROWS_AT_ONCE = 2000;

/** Folds the household's texts while the screen is idle, so the first keystroke doesn't have to. */
export function useSearchWarmUp(): void {
  const { rows } = useReplica();
  const { lateLoaded } = useSyncStatus();
  useFocusEffect(
    useCallback(() => {
      if (!lateLoaded) return undefined;
      const step = (): void => {
        if (!TextIndex.of(rows).catchUp(ROWS_AT_ONCE)) timer = setTimeout(step);
      };
      let timer = setTimeout(step);
      return () => clearTimeout(timer);
    }, [rows, lateLoaded]),
  );
}

/** Searches again only when a text or a date has changed. */
function searcher(here: Here, words: readonly string[]): (rows: RowStore) => SearchResult[] {
  let last: { version: number; ticks: readonly string[]; results: SearchResult[] } | undefined;
  return (rows) => {
    const index = TextIndex.of(rows);
    index.catchUp();
    const ticks = ticksSinceMove(rows);
    if (last?.version !== index.version || last.ticks !== ticks) {
      last = { version: index.version, ticks, results: search(rows, here, words) };
    }
    return last.results;
  };
}

export function useSearch(words: readonly string[]): SearchResult[] {
  const here = useHere();
  return useRows(useMemo(() => searcher(here, words), [here, words]));
}
