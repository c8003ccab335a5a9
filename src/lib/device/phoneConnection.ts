import { addEventListener as watchNetwork, configure } from '@react-native-community/netinfo';

import type { Connection } from '../../ports/device';
import { onForeground } from './connection';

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
