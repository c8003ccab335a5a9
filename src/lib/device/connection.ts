// Tells when the network comes and goes, and when the app returns to the screen.
import { AppState } from 'react-native';

import type { Connection, Stop } from '../../ports/device';

export function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function browserConnection(): Connection {
  return {
    onForeground,
    onChange(listener) {
      const events = ['online', 'offline'];
      const report = (): void => listener(navigator.onLine);
      for (const event of events) window.addEventListener(event, report);
      return () => events.forEach((event) => window.removeEventListener(event, report));
    },
  };
}
