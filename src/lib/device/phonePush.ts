// Local notifications on iOS and Android. The system keeps them, so they show with the app closed.
import * as Notifications from 'expo-notifications';

import { t } from '../../i18n';
import type { LocalNotification, PushGateway, PushPermission } from '../../ports/push';

/** iOS keeps 64 and silently drops the rest. */
const CAPACITY = 60;
/** iOS counts in whole seconds, and refuses a time that has passed by the time it looks. */
const LEAD_MS = 2000;
const KINDS = ['reminder', 'digest', 'news', 'urgent'] as const;

/** Android's. Each kind has its own, so that people can silence one in the system's settings. */
function createChannels(): Promise<unknown> {
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  return Promise.all(
    KINDS.map((kind) =>
      Notifications.setNotificationChannelAsync(kind, {
        name: t.alerts.channels[kind],
        importance: kind === 'digest' ? DEFAULT : HIGH,
      }),
    ),
  );
}

/** Each carries itself as text, which both systems give back exactly as they got it. */
function unpack({ content }: Notifications.NotificationRequest): LocalNotification[] {
  const packed = content.data?.packed;
  return typeof packed === 'string' ? [JSON.parse(packed) as LocalNotification] : [];
}

function triggerFor({ at, kind }: LocalNotification): Notifications.NotificationTriggerInput {
  if (Date.parse(at) <= Date.now()) return { channelId: kind };
  const date = Math.ceil(Math.max(Date.parse(at), Date.now() + LEAD_MS) / 1000) * 1000;
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: kind };
}

export function phonePush(platform: 'ios' | 'android'): PushGateway {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let channels: Promise<unknown> | undefined;
  const prepare = async (): Promise<unknown> =>
    platform === 'android' && (channels ??= createChannels());

  return {
    platform,
    capacity: CAPACITY,
    async permission(): Promise<PushPermission> {
      // Not `status`: Android 13 says "denied" before it has ever asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'denied';
    },
    async register() {
      // Android prompts only once there is a channel.
      await prepare();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    async scheduleLocal(reminder) {
      const { id, title, body } = reminder;
      await prepare();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { packed: JSON.stringify(reminder) } },
        trigger: triggerFor(reminder),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(unpack),
    async delivered() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      return shown.flatMap(({ request }) => unpack(request));
    },
    onOpen(handler) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        for (const tapped of unpack(response.notification.request)) handler(tapped);
      };
      // The tap that started the app came before any listener.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
