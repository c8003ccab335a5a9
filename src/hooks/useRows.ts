// Reading the household on screen. A component is drawn again only when what it chose has changed.
import type { Household, Membership, Rows, TableName } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import type { LookupKey } from '@porchnote/core/tables';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { compareJoinOrder } from '../lib/format/people';
import type { Replica } from '../lib/sync/replica';
import { required, useReplica, useSession } from './useSession';

type Selector<V> = (rows: RowStore) => V;
type Same<V> = (a: V, b: V) => boolean;

/** Replaces the replica's own subscription for a part of the screen that may lag behind it. */
export const RowsSubscription = createContext<((onChange: () => void) => () => void) | null>(null);

/** Runs the selector once for each version of the rows. */
function snapshots<V>({ rows, store }: Replica, select: Selector<V>, same: Same<V>): () => V {
  let last: { version: number; value: V } | undefined;
  return () => {
    const { version } = store.getState();
    if (last?.version === version) return last.value;
    const value = select(rows);
    last = { version, value: last && same(last.value, value) ? last.value : value };
    return last.value;
  };
}

/** The `subscribe` argument of `useSyncExternalStore` for the replica's state. */
export function useReplicaSubscription(): (onChange: () => void) => () => void {
  const { store } = useReplica();
  return useContext(RowsSubscription) ?? store.subscribe;
}

/** An inline selector also runs on every render. Give a costly one through `useCallback`. */
export function useRows<V>(select: Selector<V>, same: Same<V> = Object.is): V {
  const replica = useReplica();
  const snapshot = useMemo(() => snapshots(replica, select, same), [replica, select, same]);
  return useSyncExternalStore(useReplicaSubscription(), snapshot);
}

/** For a selector that builds a new array or object out of rows. */
export function useRowsShallow<V>(select: Selector<V>): V {
  return useRows(select, shallow);
}

export function useRow<T extends TableName>(
  table: T,
  id: string | null | undefined,
): Rows[T] | undefined {
  return useRows((rows) => (id ? rows.get(table, id) : undefined));
}

export function useFind<T extends TableName>(
  table: T,
  key: LookupKey<T>,
  value: string,
): readonly Rows[T][] {
  return useRows((rows) => rows.find(table, key, value));
}

export function useAll<T extends TableName>(table: T): readonly Rows[T][] {
  return useRows((rows) => rows.all(table));
}

export function useHousehold(): Household {
  return required(useRow('households', useReplica().id), 'a loaded household');
}

/** The active members, in the order that they joined. */
export function useMembers(): readonly Membership[] {
  const all = useAll('memberships');
  return useMemo(
    () => all.filter(({ status }) => status === 'active').sort(compareJoinOrder),
    [all],
  );
}

/** Also finds someone who has left, since their notes stay. */
export function useMember(userId: string | null | undefined): Membership | undefined {
  return useRows((rows) => rows.all('memberships').find((member) => member.userId === userId));
}

export function useMe(): Membership {
  return required(useMember(useSession().user.id), 'a loaded household');
}
