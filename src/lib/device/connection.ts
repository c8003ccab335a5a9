// Tells when the network comes and goes, and when the app returns to the screen.
import { addEventListener as watchNetwork, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connection, Stop } from '../../ports/device';

function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function phoneConnection(serverUrl: string): Connection {
  // Left alone, NetInfo would probe an address of Google's.
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ status }) => status === 200,
  });
  return {
    onForeground,
    onChange(listener) {
      let last: string | undefined;
      // NetInfo reports at once, and again for details such as signal strength.
      return watchNetwork(({ type, isConnected }) => {
        const network = isConnected === false ? 'none' : type;
        if (last ? network !== last : network === 'none') listener(network !== 'none');
        last = network;
      });
    },
  };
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
