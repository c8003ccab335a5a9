// The real adapters, for a phone or a browser.
import { Platform } from 'react-native';

import type { Ports } from '../../ports';
import { serverPorts } from '../api/server';
import { systemClock } from './clock';
import { browserConnection, phoneConnection } from './connection';
import { newId } from './ids';
import { browserPhotoFiles, phonePhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { browserPrinter, phonePrinter } from './printer';
import { devicePush } from './push';
import { browserSecret, phoneSecret } from './secrets';
import { browserStorage, phoneStorage } from './storage';
import { browserTabs, singleTab } from './tabs';

export function devicePorts(address: string): Ports {
  const serverUrl = address.trim().replace(/\/+$/, '');
  const inBrowser = Platform.OS === 'web';
  const storage = inBrowser ? browserStorage() : phoneStorage();
  return {
    ...serverPorts(serverUrl, systemClock),
    storage,
    secret: inBrowser ? browserSecret(storage) : phoneSecret(),
    photoPicker,
    photoFilesOf: inBrowser ? browserPhotoFiles : phonePhotoFiles,
    clock: systemClock,
    connection: inBrowser ? browserConnection() : phoneConnection(serverUrl),
    tabs: inBrowser ? browserTabs() : singleTab,
    push: devicePush(),
    printer: inBrowser ? browserPrinter : phonePrinter,
    newId,
  };
}
