import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { useReplica, useSyncStatus } from '../../hooks';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { listed } from '../../lib/listing/listed';
import { quotesOf, searchWords, type SearchResult } from '../../lib/search/search';
import { space } from '../../theme';
import { Button, CardSlice, EmptyState, Text } from '../../ui';
import { ItemRow } from '../items/ItemRow';
import { LONG_LIST } from '../items/JobList';
import { SearchQuote } from './SearchQuote';

/** Up to this many results render in one batch. */
const SINGLE_BATCH_LIMIT = 8;
const ROWS_ABOVE_KEYBOARD = 4;
const FIRST_QUOTES = 2;
const MORE_QUOTES = 20;

const ResultCard = memo(function ResultCard({
  result,
  words,
}: {
  result: SearchResult;
  words: readonly string[];
}) {
  const { rows } = useReplica();
  const [shown, setShown] = useState(FIRST_QUOTES);
  const entry = useMemo(() => listed(result.standing), [result]);
  const quotes = useMemo(() => quotesOf(rows, result, words), [rows, result, words]);
  return (
    <CardSlice first last testID="search-result" style={styles.card}>
      <ItemRow entry={entry} words={words} />
      {quotes.slice(0, shown).map((passage, index) => (
        <SearchQuote key={index} job={result.standing} passage={passage} words={words} />
      ))}
      {quotes.length > shown && (
        <Button
          variant="text"
          label={t.lists.search.more(quotes.length - shown)}
          testID="search-more"
          onPress={() => setShown(shown + MORE_QUOTES)}
        />
      )}
    </CardSlice>
  );
});

export function SearchResults({ query }: { query: string }): ReactElement {
  const words = useMemo(() => searchWords(query), [query]);
  const results = useSearch(words);
  const { lateLoaded } = useSyncStatus();
  const { found, stillLoading, noneTitle, noneText } = t.lists.search;
  return (
    <FlatList
      {...LONG_LIST}
      // The key resets the scroll offset for a new query.
      key={words.join(' ')}
      initialNumToRender={
        results.length > SINGLE_BATCH_LIMIT ? ROWS_ABOVE_KEYBOARD : SINGLE_BATCH_LIMIT
      }
      updateCellsBatchingPeriod={0}
      maxToRenderPerBatch={5}
      testID="search-results"
      data={results}
      keyExtractor={({ standing }) => standing.item.id}
      renderItem={({ item }) => <ResultCard result={item} words={words} />}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <Text variant="meta" role="status" testID="search-count" style={styles.count}>
          {lateLoaded ? found(results.length) : `${found(results.length)}. ${stillLoading}`}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" title={noneTitle} text={noneText} testID="search-empty" />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: space.md },
  card: { marginTop: space.sm },
});
