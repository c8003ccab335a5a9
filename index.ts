// The production entry: hands the real adapters to the app.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from './app/createApp';
import { NoServer } from './app/Failures';
import { registerServiceWorker } from './app/serviceWorker';
import { syncInBackground } from './src/lib/device/backgroundSync';
import { devicePorts } from './src/lib/device/ports';

const serverUrl =
  Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(
  /^\s*https?:\/\/./.test(serverUrl)
    ? createApp(devicePorts(serverUrl), Platform.OS === 'web' ? undefined : syncInBackground)
    : NoServer,
);

if (Platform.OS === 'web') registerServiceWorker();
