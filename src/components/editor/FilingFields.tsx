import type { ReactElement } from 'react';

import { useRows } from '../../hooks';
import { t } from '../../i18n';
import { folderTree, sortedCategories } from '../../lib/views/filing';
import {
  Card,
  choose,
  iconNamed,
  ListRow,
  Section,
  type ChoiceOption,
  type IconName,
} from '../../ui';
import { useItemField } from './useItemField';

const NONE: ChoiceOption = { key: 'none', label: t.editor.none, icon: 'minus' };

interface FilingRowProps {
  name: 'categoryId' | 'folderId';
  title: string;
  icon: IconName;
  options: ChoiceOption[];
  testID: string;
}

function FilingRow({ name, options, ...row }: FilingRowProps): ReactElement {
  const [id, setId] = useItemField(name);
  const current = options.find(({ key }) => key === id) ?? NONE;
  async function pick(): Promise<void> {
    const key = await choose({
      title: row.title,
      options: [NONE, ...options].map((option) => ({ ...option, selected: option === current })),
    });
    if (key) setId(key === NONE.key ? null : key);
  }
  return <ListRow {...row} meta={current.label} chevron onPress={pick} />;
}

export function FilingFields(): ReactElement {
  const words = t.editor.filing;
  const categories = useRows(sortedCategories);
  const folders = useRows(folderTree);
  return (
    <Section title={words.heading}>
      <Card rows>
        <FilingRow
          name="categoryId"
          title={words.category}
          icon="tag-outline"
          testID="item-category"
          options={categories.map(({ id, name, icon }) => ({
            key: id,
            label: name,
            icon: iconNamed(icon),
          }))}
        />
        {folders.length > 0 && (
          <FilingRow
            name="folderId"
            title={words.folder}
            icon="folder-outline"
            testID="item-folder"
            options={folders.map(({ folder, path }) => ({
              key: folder.id,
              label: path,
              icon: 'folder-outline',
            }))}
          />
        )}
      </Card>
    </Section>
  );
}
