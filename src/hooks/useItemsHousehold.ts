// A link or a reminder may name an item in any of the person's households.
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSession } from './useSession';

/** The id of the household that holds this item, once the device knows of one. */
export function useItemsHousehold(itemId: string | undefined): string | undefined {
  const replicas = useStore(useSession().store, (state) => state.replicas);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = replicas.map(({ store }) => store.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    [replicas],
  );
  return useSyncExternalStore(
    subscribe,
    () => replicas.find(({ rows }) => itemId && rows.get('items', itemId))?.id,
  );
}
