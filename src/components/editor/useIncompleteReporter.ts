import { useFormContext } from 'react-hook-form';

import type { ItemForm } from '../../lib/editor/form';
import type { When } from '../../lib/editor/when';
import { useItemField } from './useItemField';

/** Returns a callback that adds `name` to the form's `incompleteFields`, or removes it. */
export function useIncompleteReporter(): (name: keyof When, isIncomplete: boolean) => void {
  const { getValues } = useFormContext<ItemForm>();
  const [, setIncompleteFields] = useItemField('incompleteFields');
  return (name, isIncomplete) => {
    const others = getValues('incompleteFields').filter((other) => other !== name);
    setIncompleteFields(isIncomplete ? [...others, name] : others);
  };
}
