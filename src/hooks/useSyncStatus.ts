import type { Instant } from '@porchnote/core/model';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useReplicaSubscription } from './useRows';
import { useReplica, useSession } from './useSession';

export interface SyncStatus {
  online: boolean;
  /** Until then, an empty list may only be empty so far. */
  firstSyncDone: boolean;
  /** Notes, reactions, photos, activity and earlier versions are all there. */
  lateLoaded: boolean;
}

export function useOnline(): boolean {
  return useStore(useSession().reachability.store, (reach) => reach === 'online');
}

export function useSyncStatus(): SyncStatus {
  const { store } = useReplica();
  return {
    online: useOnline(),
    firstSyncDone: useStore(store, (state) => state.firstSyncDone),
    lateLoaded: useStore(store, (state) => state.lateLoaded),
  };
}

/** When the household was last up to date. It moves with every pull, so read it in a small part. */
export function useSyncedAt(): Instant | null {
  return useStore(useReplica().store, (state) => state.syncedAt);
}

/** Whether a row has unsent changes. For an item, those to anything on it count too. */
export function usePending(id: string): boolean {
  const { store } = useReplica();
  return useSyncExternalStore(useReplicaSubscription(), () => store.getState().pendingIds.has(id));
}
