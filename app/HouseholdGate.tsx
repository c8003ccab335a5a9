// Screen layouts that render a screen only once its household is loaded.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OpeningHousehold } from '../src/components/sync/OpeningHousehold';
import { useOptionalReplica, useReplica, useSession } from '../src/hooks';
import { useItemsHousehold } from '../src/hooks/useItemsHousehold';
import { ReplicaContext } from '../src/hooks/useSession';

interface LayoutProps {
  route: { name: string; params?: object };
  children: ReactNode;
}

interface ItemScopeProps {
  itemId?: string;
  children: ReactNode;
}

function LoadedHousehold({ itemId, children }: ItemScopeProps): ReactElement {
  const replica = useReplica();
  const ready = useStore(replica.store, (state) => state.ready);
  if (!ready) return <OpeningHousehold />;
  // The key resets the screen's state when the household or `itemId` changes.
  return <Fragment key={`${replica.id}/${itemId}`}>{children}</Fragment>;
}

/** The household that contains `itemId`, or else the one that was current on mount. */
function usePinnedHouseholdId(itemId: string | undefined): string {
  const currentId = useReplica().id;
  const itemHouseholdId = useItemsHousehold(itemId);
  const [pinnedId, setPinnedId] = useState(itemHouseholdId ?? currentId);
  if (itemHouseholdId && itemHouseholdId !== pinnedId) setPinnedId(itemHouseholdId);
  return pinnedId;
}

/**
 * Keeps a stack screen on its own household, so it keeps its state, unsaved changes included,
 * while a notification or a link opens another household above it.
 */
function PinnedHousehold({ itemId, children }: ItemScopeProps): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  const currentReplica = useReplica();
  const pinnedId = usePinnedHouseholdId(itemId);
  const pinnedReplica = useStore(session.store, () => session.replica(pinnedId));
  // After the membership ends, an item's screen stays open to say that the item is gone.
  const shouldClose = !pinnedReplica && !itemId;

  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigation.goBack();
      else session.switchHousehold(pinnedId);
    }, [navigation, session, pinnedId, shouldClose]),
  );

  if (shouldClose) return null;
  return (
    <ReplicaContext value={pinnedReplica ?? currentReplica}>
      <LoadedHousehold itemId={itemId}>{children}</LoadedHousehold>
    </ReplicaContext>
  );
}

function HouseholdGate({ route, children }: LayoutProps): ReactElement | null {
  const { itemId }: { itemId?: string } = route.params ?? {};
  if (!useOptionalReplica()) return null;
  // The tabs follow the current household.
  if (route.name === 'Tabs') return <LoadedHousehold>{children}</LoadedHousehold>;
  return <PinnedHousehold itemId={itemId}>{children}</PinnedHousehold>;
}

export function householdLayout({ route, children }: LayoutProps): ReactElement {
  return <HouseholdGate route={route}>{children}</HouseholdGate>;
}
