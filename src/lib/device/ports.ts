// The real adapters, for a phone or a browser.
import { Platform } from 'react-native';

import type { Ports } from '../../ports';
import { serverPorts } from '../api/server';
import { browserPhotoFiles } from './browserPhotoFiles';
import { browserPrinter } from './browserPrinter';
import { systemClock } from './clock';
import { browserConnection } from './connection';
import { newId } from './ids';
import { phoneConnection } from './phoneConnection';
import { phonePhotoFiles } from './phonePhotoFiles';
import { phonePrinter } from './phonePrinter';
import { photoPicker } from './photoPicker';
import { devicePush } from './push';
import { browserSecret, phoneSecret } from './secrets';
import { browserStorage, phoneStorage } from './storage';
import { browserTabs, singleTab } from './tabs';

export function devicePorts(address: string): Ports {
  const serverUrl = address.trim().replace(/\/+$/, '');
  // Metro drops the other platform's modules only where `Platform.OS` is compared directly.
  const storage = Platform.OS === 'web' ? browserStorage() : phoneStorage();
  return {
    ...serverPorts(serverUrl, systemClock),
    storage,
    secret: Platform.OS === 'web' ? browserSecret(storage) : phoneSecret(),
    photoPicker,
    photoFilesOf: Platform.OS === 'web' ? browserPhotoFiles : phonePhotoFiles,
    clock: systemClock,
    connection: Platform.OS === 'web' ? browserConnection() : phoneConnection(serverUrl),
    tabs: Platform.OS === 'web' ? browserTabs() : singleTab,
    push: devicePush(),
    printer: Platform.OS === 'web' ? browserPrinter : phonePrinter,
    newId,
  };
}
