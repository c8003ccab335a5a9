import { useStore } from 'zustand';

import { formatHouseholdName } from '../lib/format/households';
import { useHousehold } from './useRows';
import { useSession } from './useSession';

/** The current household's name, made unique among the user's households. */
export function useHouseholdName(): string {
  const household = useHousehold();
  return useStore(useSession().store, (state) => formatHouseholdName(state, household));
}
