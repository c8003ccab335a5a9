// Screens stay mounted behind the one in front. Inside this, they hear of no change until they are
// shown again, so work on one screen never pays for redrawing the others.
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { RowsSubscription } from '../../hooks/useRows';
import { useReplica } from '../../hooks/useSession';

export function RestWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { store } = useReplica();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  return <RowsSubscription value={subscribe}>{children}</RowsSubscription>;
}
