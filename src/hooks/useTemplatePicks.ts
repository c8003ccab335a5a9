// What is ticked in the Template Picker, and which templates were made into items on this device.
import { toggled } from '../lib/toggled';
import { useHousehold } from './useRows';
import { useSetting } from './useSaved';

interface Picks {
  picked: readonly string[];
  /** Item ids, by the id of the template that each was made from. */
  added: Readonly<Record<string, string>>;
}

export interface TemplatePicks extends Picks {
  toggle: (templateId: string) => void;
  clear: () => void;
  /** Also unticks them, so that adding the rest makes no doubles. */
  markAdded: (made: Picks['added']) => void;
}

const NO_PICKS: Picks = { picked: [], added: {} };

export function useTemplatePicks(): TemplatePicks {
  const [{ picked, added }, save] = useSetting(`templates/${useHousehold().id}`, NO_PICKS);
  return {
    picked,
    added,
    toggle: (templateId) => save({ added, picked: toggled(picked, templateId) }),
    clear: () => save({ added, picked: [] }),
    markAdded: (made) =>
      save({ added: { ...added, ...made }, picked: picked.filter((id) => !(id in made)) }),
  };
}
