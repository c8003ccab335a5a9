import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@porchnote/core/limits';
import type { Category } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import { categoryFields } from '@porchnote/core/ops/filing';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAll, useNewId, useSend } from '../../hooks';
import { useSheetSave } from '../../hooks/useSheetSave';
import { t } from '../../i18n';
import { isNameTaken } from '../../lib/views/filing';
import { categoryColours } from '../../theme';
import { Button, confirm, FormField, Notice, Sheet } from '../../ui';
import { ColourPicker, IconPicker } from './CategoryPickers';

type Look = Pick<Category, 'name' | 'colour' | 'icon'>;

const words = t.lists.categories;

function freshLook(others: readonly Category[]): Look {
  const unused = categoryColours.find(({ hex }) => others.every(({ colour }) => colour !== hex));
  return { name: '', colour: (unused ?? categoryColours[0]).hex, icon: 'tag-outline' };
}

function edit(id: string, before: Look, after: Look): Change {
  const changed = (key: keyof Look) => (before[key] === after[key] ? undefined : after[key]);
  const payload = { id, name: changed('name'), colour: changed('colour'), icon: changed('icon') };
  return { table: 'categories', op: 'update', payload };
}

interface CategorySheetProps {
  /** Without one, the sheet makes a new category. */
  category?: Category;
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps): ReactElement {
  const send = useSend();
  const others = useAll('categories');
  const [newId] = useState(useNewId());
  const id = category?.id ?? newId;
  const schema = categoryFields
    .omit({ id: true })
    .required()
    .refine(({ name }) => name === category?.name || !isNameTaken(others, id, name), {
      path: ['name'],
      error: words.taken,
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: category ?? freshLook(others),
  });
  const { field: colour } = useController({ control, name: 'colour' });
  const { field: icon } = useController({ control, name: 'icon' });
  const [save, failure] = useSheetSave(onClose);
  const submit = handleSubmit((look) =>
    save(() =>
      send(
        category
          ? edit(id, category, look)
          : { table: 'categories', op: 'insert', payload: { id, ...look } },
      ),
    ),
  );

  const remove = async ({ name }: Category): Promise<void> => {
    const question = { title: words.deleteTitle(name), message: words.deleteText };
    if (await confirm({ ...question, confirmLabel: words.delete, danger: true })) {
      await save(() => send({ table: 'categories', op: 'delete', payload: { id } }));
    }
  };

  return (
    <Sheet
      title={category ? words.edit : words.new}
      testID="category-sheet"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t.common[failure ? 'retry' : 'save']}
          testID="category-save"
          onPress={submit}
        />
      }
    >
      {!!failure && <Notice tone="alert" text={failure} />}
      <FormField
        control={control}
        name="name"
        label={words.name}
        hint={words.nameHint}
        limit={LIMITS.categoryName}
        testID="category-name"
        autoFocus={!category}
        enterKeyHint="done"
      />
      <ColourPicker value={colour.value} onChange={colour.onChange} />
      <IconPicker value={icon.value} colour={colour.value} onChange={icon.onChange} />
      {category && !category.isDefault && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={words.delete}
          testID="category-delete"
          onPress={() => remove(category)}
        />
      )}
    </Sheet>
  );
}
