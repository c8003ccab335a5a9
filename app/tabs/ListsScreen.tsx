import { isManager } from '@porchnote/core/access';
import { useState, type ReactElement } from 'react';

import { AddButton } from '../../src/components/items/AddButton';
import { FiledList } from '../../src/components/lists/FiledList';
import { SearchResults } from '../../src/components/lists/SearchResults';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe } from '../../src/hooks';
import { useSearchWarmUp } from '../../src/hooks/useSearch';
import { t } from '../../src/i18n';
import { EmptyState, SearchField, TabScreen } from '../../src/ui';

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
        <SearchField
          label={t.lists.search.label}
          testID="lists-search"
          value={query}
          onChangeText={setQuery}
        />
      }
      fab={manager && !searching && <AddButton />}
    >
      {searching ? (
        <SearchResults query={query} />
      ) : (
        <FiledList empty={manager ? undefined : nothingShared} />
      )}
    </TabScreen>
  );
}
