import type { Tabs } from '../../ports/device';
import { ignore } from '../errors';

/** A phone runs one copy of the app. */
export const singleTab: Tabs = {
  exclusive: (_name, work) => work(),
  announce: ignore,
  onAnnouncement: () => ignore,
};

export function browserTabs(): Tabs {
  const channel = new BroadcastChannel('porchnote');
  return {
    // Browsers keep their locks from pages served over plain HTTP, as on a home network.
    exclusive: async (name, work) =>
      window.isSecureContext ? await navigator.locks.request(name, work) : work(),
    announce: (topic) => channel.postMessage(topic),
    onAnnouncement(listener) {
      const hear = ({ data }: MessageEvent<string>): void => listener(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}
