// Goes around each screen that shows a household, so that the screen can count on one being there.
import { useFocusEffect } from '@react-navigation/native';
import { Fragment, useCallback, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OpeningHousehold } from '../src/components/sync/OpeningHousehold';
import { useOptionalReplica, useReplica, useSession } from '../src/hooks';
import { useItemsHousehold } from '../src/hooks/useItemsHousehold';

interface GateProps {
  itemId: string | undefined;
  children: ReactNode;
}

function LoadedHousehold({ itemId, children }: GateProps): ReactElement | null {
  const session = useSession();
  const replica = useReplica();
  const ready = useStore(replica.store, (state) => state.ready);
  const holder = useItemsHousehold(itemId);
  useFocusEffect(
    useCallback(() => {
      if (holder) session.switchHousehold(holder);
    }, [session, holder]),
  );
  if (holder && holder !== replica.id) return null;
  // The key gives another household, or another item, a screen with none of the last one's state.
  return ready ? (
    <Fragment key={`${replica.id}/${itemId}`}>{children}</Fragment>
  ) : (
    <OpeningHousehold />
  );
}

function HouseholdGate(props: GateProps): ReactElement | null {
  return useOptionalReplica() ? <LoadedHousehold {...props} /> : null;
}

export function householdLayout({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}): ReactElement {
  const { itemId }: { itemId?: string } = route.params ?? {};
  return <HouseholdGate itemId={itemId}>{children}</HouseholdGate>;
}
