import { isManager } from '@porchnote/core/access';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../src/components/items/AddButton';
import { FiledList } from '../../src/components/lists/FiledList';
import { SearchResults } from '../../src/components/lists/SearchResults';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe } from '../../src/hooks';
import { useSearchWarmUp } from '../../src/hooks/useSearch';
import { t } from '../../src/i18n';
import { space } from '../../src/theme';
import { EmptyState, SearchField, TabScreen } from '../../src/ui';

const Browsing = memo(FiledList);

const nothingShared = (
  <EmptyState
    icon="folder-open-outline"
    title={t.lists.nothingShared}
    text={t.today.empty.helper}
    testID="lists-empty"
  />
);

export function ListsScreen(): ReactElement {
  const manager = isManager(useMe());
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  useSearchWarmUp();
  return (
    <TabScreen
      title={t.sync.pages.Lists}
      testID="lists"
      scroll={false}
      banner={<SyncBanner />}
      toolbar={
        <View style={styles.search}>
          <SearchField
            label={t.lists.search.label}
            testID="lists-search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      fab={manager && !searching && <AddButton />}
    >
      {searching && <SearchResults query={query} />}
      {/* Kept during a search, so that its filters and its place are there afterwards. */}
      <View style={searching ? styles.hidden : styles.shown}>
        <Browsing empty={manager ? undefined : nothingShared} />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.xs },
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
