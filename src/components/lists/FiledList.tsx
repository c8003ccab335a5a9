// Folders, then filters, then items under their categories: for the whole household or one folder.
import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe, useRows, useSyncStatus } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useListing } from '../../hooks/useListing';
import { t } from '../../i18n';
import { filedListing, NONE, type Filters } from '../../lib/listing/filed';
import type { ListedGroup } from '../../lib/listing/listed';
import { toggled } from '../../lib/toggled';
import { sortedCategories } from '../../lib/views/filing';
import { space } from '../../theme';
import { Button, EmptyState, Loading, SectionHeading } from '../../ui';
import { JobList, type JobSection } from '../items/JobList';
import { CategoryHead, UnusedCategories } from './CategoryRows';
import { FilterBar } from './FilterBar';
import { FolderTree } from './FolderTree';

function useCategorySections(groups: readonly ListedGroup[]): JobSection[] {
  const categories = useRows(sortedCategories);
  const [folded, setFolded] = useState<readonly string[]>([]);
  return useMemo(
    () =>
      [undefined, ...categories].flatMap((category) => {
        const group = groups.find(({ key }) => key === (category?.id ?? NONE));
        if (!group) return [];
        const { key, jobs } = group;
        const expanded = !folded.includes(key);
        const toggle = (): void => setFolded(toggled(folded, key));
        const heading = (
          <CategoryHead
            category={category}
            count={jobs.length}
            expanded={expanded}
            onToggle={toggle}
          />
        );
        return [{ key, heading, jobs: expanded ? jobs : [], underCategory: true }];
      }),
    [categories, groups, folded],
  );
}

interface FiledListProps {
  folderId?: string;
  /** What to say when there is no item. Without it, the categories invite the first one. */
  empty?: ReactElement;
}

export function FiledList({ folderId, empty }: FiledListProps): ReactElement {
  const navigation = useNavigation();
  const here = useHere();
  const { firstSyncDone } = useSyncStatus();
  const organises = isManager(useMe()) && !folderId;
  const [filters, setFilters] = useState<Filters>({});
  const { groups, inFolder, older } = useListing(
    useCallback((rows) => filedListing(rows, here, filters, folderId), [here, filters, folderId]),
  );
  const sections = useCategorySections(groups);
  const unused = useRows(sortedCategories).filter(({ id }) =>
    groups.every(({ key }) => key !== id),
  );
  const filtered = Object.values(filters).some(Boolean);
  const hasItems = filtered || older > 0 || groups.length > 0;
  if (!hasItems && !firstSyncDone) return <Loading text={t.today.loading} />;

  const words = t.lists;
  const clear = {
    label: words.filters.clear,
    testID: 'filters-clear',
    onPress: () => setFilters({}),
  };
  const manage = {
    label: words.categories.manage,
    testID: 'edit-categories',
    onPress: () => navigation.navigate('Categories'),
  };
  return (
    <JobList
      testID="filed-list"
      sections={sections}
      header={
        <View style={styles.header}>
          <FolderTree parentId={folderId} inFolder={inFolder} />
          {(hasItems || organises) && (
            <SectionHeading
              title={hasItems ? words.items : words.categories.title}
              action={organises ? manage : undefined}
            />
          )}
          {hasItems && <FilterBar filters={filters} onChange={setFilters} />}
        </View>
      }
      footer={
        <>
          {!hasItems && empty}
          {filtered && groups.length === 0 && (
            <EmptyState
              icon="filter-outline"
              title={words.filters.noneTitle}
              text={words.filters.noneText}
              actions={[clear]}
              testID="filters-empty"
            />
          )}
          {organises && !filtered && unused.length > 0 && <UnusedCategories categories={unused} />}
          {older > 0 && (
            <Button
              variant="text"
              label={words.older(older)}
              testID="show-older"
              onPress={() => setFilters({ ...filters, status: 'all' })}
              style={styles.button}
            />
          )}
          {filtered && groups.length > 0 && (
            <Button {...clear} variant="text" style={styles.button} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -space.sm },
  button: { marginTop: space.md },
});
