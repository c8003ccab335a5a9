import { isManager } from '@porchnote/core/access';
import type { Category } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { CategoryIcon } from '../../src/components/lists/CategoryRows';
import { CategorySheet } from '../../src/components/lists/CategorySheet';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe, useRows } from '../../src/hooks';
import { t } from '../../src/i18n';
import { sortedCategories } from '../../src/lib/views/filing';
import { Card, Fab, ListRow, Screen, Section, Text } from '../../src/ui';

export function CategoriesScreen(): ReactElement {
  const words = t.lists.categories;
  const manager = isManager(useMe());
  const categories = useRows(sortedCategories);
  const own = categories.filter(({ isDefault }) => !isDefault);
  const [editing, setEditing] = useState<{ category?: Category } | null>(null);

  const rowOf = (category: Category): ReactElement => (
    <ListRow
      key={category.id}
      leading={<CategoryIcon category={category} />}
      title={category.name}
      chevron={manager}
      testID="category-entry"
      onPress={manager ? () => setEditing({ category }) : undefined}
    />
  );

  return (
    <Screen
      title={words.title}
      testID="categories"
      banner={<SyncBanner />}
      fab={
        manager && <Fab label={words.new} testID="add-category" onPress={() => setEditing({})} />
      }
    >
      {own.length > 0 && (
        <Section title={words.own}>
          <Card rows>{own.map(rowOf)}</Card>
        </Section>
      )}
      <Section title={words.builtIn}>
        <Card rows>{categories.filter(({ isDefault }) => isDefault).map(rowOf)}</Card>
        <Text variant="meta">{manager ? words.builtInHint : words.managersOnly}</Text>
      </Section>
      {editing && <CategorySheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
