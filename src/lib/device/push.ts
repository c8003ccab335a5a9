import { Platform } from 'react-native';

import type { PushGateway } from '../../ports/push';
import { browserPush } from './browserPush';

export function devicePush(): PushGateway {
  if (Platform.OS !== 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns as soon as a browser loads it
    const { phonePush } = require('./phonePush') as typeof import('./phonePush');
    return phonePush(Platform.OS === 'ios' ? 'ios' : 'android');
  }
  return browserPush();
}
