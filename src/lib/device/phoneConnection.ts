import { addEventListener as watchNetwork, configure } from '@react-native-community/netinfo';

import type { Connection } from '../../ports/device';
import { onForeground } from './connection';

export function phoneConnection(serverUrl: string): Connection {
  // NetInfo's default `reachabilityUrl` is a Google host.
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
