// The app's entry for `npm run dev`, where the API has a port of its own beside Expo's.
import { registerRootComponent } from 'expo';

import { createApp } from '../app/createApp';
import { devicePorts } from '../src/lib/device/ports';

registerRootComponent(createApp(devicePorts(process.env.EXPO_PUBLIC_SERVER_URL ?? '')));
