import type { Accounts, Backend, Credentials } from './backend';
import type { Clock, Connection, Tabs } from './device';
import type { PhotoFiles, PhotoPicker } from './photos';
import type { Printer } from './printer';
import type { PushGateway } from './push';
import type { Secret, Storage } from './storage';

/** All that an entry point hands to the app. */
export interface Ports {
  accounts: Accounts;
  backendFor(credentials: Credentials): Backend;
  storage: Storage;
  secret: Secret;
  photoPicker: PhotoPicker;
  photoFilesOf(userId: string): PhotoFiles;
  clock: Clock;
  connection: Connection;
  tabs: Tabs;
  push: PushGateway;
  printer: Printer;
  newId(): string;
}
