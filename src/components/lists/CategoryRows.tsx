// How a category shows in a list: as the head of its items' card, or on its own while it has none.
import type { Category } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { space } from '../../theme';
import { Card, CardSlice, Icon, iconNamed, ListRow } from '../../ui';

export function CategoryIcon({
  category,
}: {
  category?: Pick<Category, 'icon' | 'colour'>;
}): ReactElement {
  const name = category ? iconNamed(category.icon) : 'tag-off-outline';
  return <Icon name={name} size={24} tone="secondary" colour={category?.colour} />;
}

interface CategoryHeadProps {
  /** Without one, it heads the items that have no category. */
  category: Category | undefined;
  count: number;
  expanded: boolean;
  onToggle: () => void;
}

export function CategoryHead({
  category,
  count,
  expanded,
  onToggle,
}: CategoryHeadProps): ReactElement {
  const title = category?.name ?? t.lists.noCategory;
  return (
    <CardSlice first last={!expanded} style={styles.card}>
      <ListRow
        leading={<CategoryIcon category={category} />}
        title={title}
        value={count.toLocaleString()}
        label={`${title}, ${t.lists.count(count)}`}
        expanded={expanded}
        testID="category-row"
        onPress={onToggle}
      />
    </CardSlice>
  );
}

export function UnusedCategories({
  categories,
}: {
  categories: readonly Category[];
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card rows style={styles.card}>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          leading={<CategoryIcon category={category} />}
          title={category.name}
          label={t.lists.addTo(category.name)}
          trailing={<Icon name="plus" tone="secondary" />}
          testID="category-row"
          onPress={() => navigation.navigate('ItemEditor', { categoryId: category.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.md } });
