// Notifications in a browser, which can keep none for later. They go through the service worker
// where there is one: phone browsers allow no other way, and a click then outlives the page.
import type { LocalNotification, PushGateway, PushPermission } from '../../ports/push';
import { Signal } from '../sync/signal';

/** What a notification carries, and what public/notifications.js posts back after a click. */
interface Carried {
  notification: LocalNotification;
  /** For a click that finds no open page. */
  path: string;
}

const ICON = '/icons/192.png';
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

function pathOf({ opens }: LocalNotification): string {
  if (opens.screen === 'Today') return '/today';
  const { itemId, ...query } = opens.params;
  const page = opens.screen === 'Briefing' ? '/briefing' : '';
  return `/item/${itemId}${page}?${new URLSearchParams(query)}`;
}

export function browserPush(): PushGateway {
  const supported = window.isSecureContext && 'Notification' in window;
  const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
  const shownByPage = new Map<string, Notification>();
  const clicks = new Signal<LocalNotification>();
  workers?.addEventListener('message', ({ data }: MessageEvent<Partial<Carried> | null>) => {
    if (data?.notification) clicks.emit(data.notification);
  });

  const permission = async (): Promise<PushPermission> =>
    supported ? PERMISSIONS[Notification.permission] : 'unsupported';

  async function shown(): Promise<Notification[]> {
    const registration = supported ? await workers?.getRegistration() : undefined;
    return [...shownByPage.values(), ...((await registration?.getNotifications()) ?? [])];
  }

  function showFromPage(notification: LocalNotification, options: NotificationOptions): void {
    const { id, title } = notification;
    const own = new Notification(title, options);
    shownByPage.set(id, own);
    own.onclose = () => shownByPage.get(id) === own && shownByPage.delete(id);
    own.onclick = () => {
      own.close();
      window.focus();
      clicks.emit(notification);
    };
  }

  return {
    platform: 'web',
    capacity: 0,
    permission,
    async register() {
      if (supported) await Notification.requestPermission();
      return permission();
    },
    async scheduleLocal(notification) {
      const { id, kind, title, body } = notification;
      const data: Carried = { notification, path: pathOf(notification) };
      const requireInteraction = kind === 'urgent';
      const options = { body, data, icon: ICON, tag: id, renotify: true, requireInteraction };
      const registration = await workers?.getRegistration();
      if (registration?.active) await registration.showNotification(title, options);
      else showFromPage(notification, options);
    },
    cancel: async () => undefined,
    pending: async () => [],
    async dismiss(id) {
      for (const each of await shown()) if (each.tag === id) each.close();
      shownByPage.delete(id);
    },
    delivered: async () =>
      (await shown()).flatMap(({ data }) => (data as Carried | null)?.notification ?? []),
    onOpen: (handler) => clicks.listen(handler),
  };
}
