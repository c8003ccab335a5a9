// Where the tokens are kept: the keychain on phones, and the site's own storage in a browser.
import * as SecureStore from 'expo-secure-store';

import type { Secret, Storage } from '../../ports/storage';

const KEY = 'porchnote.tokens';

export function phoneSecret(): Secret {
  // Readable by a background sync while the phone is locked, and never part of a backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(KEY, options),
    write: (value) =>
      value === null
        ? SecureStore.deleteItemAsync(KEY, options)
        : SecureStore.setItemAsync(KEY, value, options),
  };
}

export function browserSecret(storage: Storage): Secret {
  return {
    read: async () => (await storage.read([KEY]))[0] ?? null,
    write: (value) => storage.write([[KEY, value]]),
  };
}
