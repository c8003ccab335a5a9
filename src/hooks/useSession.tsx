// Hands the client, its session and the household on screen down to components.
import type { User } from '@porchnote/core/api';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import type { Client } from '../auth/client';
import type { Session, SessionState } from '../auth/session';
import type { Replica } from '../lib/sync/replica';

const ClientContext = createContext<Client | null>(null);
const SessionContext = createContext<Session | null>(null);
/** The current household's replica, unless a screen overrides it with its own. */
export const ReplicaContext = createContext<Replica | undefined>(undefined);

const signedOut = createStore<Partial<SessionState>>(() => ({}));

export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactElement {
  const session = useStore(client.store, (state) => state.session);
  const replica = useStore(session?.store ?? signedOut, (state) => state.current);
  return (
    <ClientContext value={client}>
      <SessionContext value={session}>
        <ReplicaContext value={replica}>{children}</ReplicaContext>
      </SessionContext>
    </ClientContext>
  );
}

export function required<T>(value: T | null | undefined, what: string): T {
  if (!value) throw new Error(`This component can only be shown with ${what}.`);
  return value;
}

export function useClient(): Client {
  return required(useContext(ClientContext), 'a ClientProvider');
}

export function useOptionalSession(): Session | null {
  return useContext(SessionContext);
}

export function useSession(): Session {
  return required(useOptionalSession(), 'someone signed in');
}

export function useOptionalUser(): User | undefined {
  return useStore(useOptionalSession()?.store ?? signedOut, (state) => state.user);
}

export function useUser(): User {
  return required(useOptionalUser(), 'someone signed in');
}

export function useOptionalReplica(): Replica | undefined {
  return useContext(ReplicaContext);
}

export function useReplica(): Replica {
  return required(useOptionalReplica(), 'a household');
}

/** Gives the function that makes ids for new rows. */
export function useNewId(): () => string {
  return useClient().ports.newId;
}
