import type { Accounts, Backend, Credentials } from './backend';
import type { Clock, Connection, Tabs } from './device';
import type { Secret, Storage } from './storage';

/** All that an entry point hands to the app. */
export interface Ports {
  accounts: Accounts;
  backendFor(credentials: Credentials): Backend;
  storage: Storage;
  secret: Secret;
  clock: Clock;
  connection: Connection;
  tabs: Tabs;
  newId(): string;
}
