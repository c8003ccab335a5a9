import type { RowStore } from '@porchnote/core/rowStore';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { steadyListing, type Listing } from '../lib/listing/steady';
import { useRows } from './useRows';
import { useReplica } from './useSession';

/**
 * A list of jobs, from a function given through `useCallback`. A ticked row keeps its place, so a
 * slip of the thumb is easy to undo, and the list is tidied when the person next comes back to it.
 */
export function useListing<L extends Listing>(make: (rows: RowStore) => L): L {
  const navigation = useNavigation();
  const { rows } = useReplica();
  const [round, setRound] = useState(0);
  const steady = useMemo(() => ({ ...steadyListing(make), round }), [make, round]);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (steady.hasStaleOrder(rows)) setRound(steady.round + 1);
      }),
    [navigation, steady, rows],
  );
  return useRows(steady.select);
}
