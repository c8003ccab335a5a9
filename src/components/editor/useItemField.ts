import { useController, type FieldPath, type FieldPathValue } from 'react-hook-form';

import type { ItemForm } from '../../lib/editor/form';

/** One value of the surrounding Item Editor, and the way to change it. */
export function useItemField<Name extends FieldPath<ItemForm>>(
  name: Name,
): [FieldPathValue<ItemForm, Name>, (value: FieldPathValue<ItemForm, Name>) => void] {
  const { field } = useController<ItemForm, Name>({ name });
  return [field.value, field.onChange];
}
