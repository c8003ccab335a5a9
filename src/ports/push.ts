// The device's own notifications. No push service is involved: the app hands over each one.
import type { DeviceReport } from '@porchnote/core/api';
import type { Day, Instant } from '@porchnote/core/model';

import type { Stop } from './device';

export type PushPlatform = DeviceReport['platform'];

/** `askable` means that the system would still show its prompt. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** What a tap opens. */
export type Destination =
  | { screen: 'Item' | 'Briefing'; params: { itemId: string; day?: Day; noteId?: string } }
  | { screen: 'Today' };

export interface LocalNotification {
  /** A reminder's is that of its Reminder row. */
  id: string;
  kind: 'reminder' | 'digest' | 'news' | 'urgent';
  at: Instant;
  title: string;
  body: string;
  householdId: string;
  /** The items that it names. It is taken back when one of them is lost. */
  itemIds: string[];
  opens: Destination;
}

export interface PushGateway {
  readonly platform: PushPlatform;
  /** How many it can keep for later. With none, each is handed over when it is due. */
  readonly capacity: number;
  /** Never prompts. */
  permission(): Promise<PushPermission>;
  /** Prompts for permission, so it belongs in a tap's handler. */
  register(userId: string, platform: PushPlatform): Promise<PushPermission>;
  /** Takes the place of one with the same id, and shows at once if its time has come. */
  scheduleLocal(reminder: LocalNotification): Promise<void>;
  /** Stops one that has not shown yet. */
  cancel(reminderId: string): Promise<void>;
  /** Takes back one that has shown. */
  dismiss(id: string): Promise<void>;
  pending(): Promise<LocalNotification[]>;
  delivered(): Promise<LocalNotification[]>;
  /** Also hears of a tap that came before anyone listened, such as the one that started the app. */
  onOpen(handler: (tapped: LocalNotification) => void): Stop;
}
