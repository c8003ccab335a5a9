import type { Category } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useRow, useRows } from '../../hooks';
import type { NewItemPlace } from '../../hooks/useAddMenu';
import { useTemplatePicks } from '../../hooks/useTemplatePicks';
import { t } from '../../i18n';
import { templateGroups, type Stage, type Template } from '../../lib/editor/templates';
import { sortedCategories } from '../../lib/views/filing';
import { Badge, CardSlice, listPadding, ListRow, RoundCheck, SectionHeading, Text } from '../../ui';

interface Line {
  category: Category;
  /** Null for the category's heading and its "Custom task". */
  template: Template | null;
  last: boolean;
  presets?: NewItemPlace;
}

function CategoryHead({ category, last, presets }: Line): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={category.name} />
      <CardSlice first last={last}>
        <ListRow
          title={t.templates.custom}
          label={t.templates.customIn(category.name)}
          icon="plus"
          tone="primary"
          chevron
          testID={`template-custom-${category.key ?? category.id}`}
          onPress={() => navigation.navigate('ItemEditor', { ...presets, categoryId: category.id })}
        />
      </CardSlice>
    </>
  );
}

function TemplateRow({
  category,
  template,
  last,
  presets,
}: Line & { template: Template }): ReactElement {
  const navigation = useNavigation();
  const { picked, added, toggle } = useTemplatePicks();
  const { id, title, description } = template;
  const isAdded = useRow('items', added[id])?.deletedAt === null;
  return (
    <CardSlice first={false} last={last}>
      <ListRow
        title={title}
        meta={description}
        label={isAdded ? [title, t.templates.added, description].join(', ') : undefined}
        stripe={category.colour}
        trailing={isAdded && <Badge text={t.templates.added} tone="primary" />}
        control={
          <RoundCheck
            label={t.templates.pick(title)}
            testID={`template-pick-${id}`}
            checked={picked.includes(id)}
            onChange={() => toggle(id)}
          />
        }
        testID={`template-${id}`}
        onPress={() => navigation.navigate('ItemEditor', { ...presets, templateId: id })}
      />
    </CardSlice>
  );
}

function renderLine({ item }: { item: Line }): ReactElement {
  return item.template ? (
    <TemplateRow {...item} template={item.template} />
  ) : (
    <CategoryHead {...item} />
  );
}

interface TemplateListProps {
  stage: Stage | null;
  /** The date and folder that the editor opens with. */
  presets?: NewItemPlace;
}

export function TemplateList({ stage, presets }: TemplateListProps): ReactElement {
  const categories = useRows(sortedCategories);
  const lines = useMemo(
    () =>
      templateGroups(categories, stage).flatMap(({ category, templates }) =>
        [null, ...templates].map((template, index): Line => ({
          category,
          template,
          last: index === templates.length,
          presets,
        })),
      ),
    [categories, stage, presets],
  );
  return (
    <FlatList
      // Another stage starts at the top.
      key={stage}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ category, template }) => template?.id ?? category.id}
      ListHeaderComponent={<Text tone="secondary">{t.templates.intro}</Text>}
      contentContainerStyle={listPadding}
    />
  );
}
