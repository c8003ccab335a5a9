// Gathers what all of a person's households want told, and by which way each thing goes.
import type { Instant } from '@porchnote/core/model';

import type { Destination, LocalNotification } from '../../ports/push';
import { ignore } from '../errors';
import type { Scene } from './plan';
import { stillApplies } from './reminders';
import type { News } from './spotNews';
import { isUrgent } from './tellNews';
import type { Orders } from './tray';
import type { HouseholdWatch } from './watch';

/** What the screens offer the alerts. */
export interface OpenApp {
  isVisible(): boolean;
  /** The screen on top, if it is one that a notification can open. */
  showing(): Destination | undefined;
  toast(notification: LocalNotification): void;
}

interface Circumstances {
  now: Instant;
  allowed: boolean;
  capacity: number;
  /** Set while the person can see the app. */
  app: OpenApp | undefined;
}

/** Urgent news never counts as in view: it may be further down the page. */
function isInView({ rows }: Scene, news: News, page: Destination | undefined): boolean {
  if (!page || page.screen === 'Today' || isUrgent(news)) return false;
  const seriesOf = (itemId: string): string => rows.get('items', itemId)?.seriesId ?? itemId;
  const showsIt = page.screen === 'Item' || news.kind === 'briefing';
  return showsIt && seriesOf(page.params.itemId) === seriesOf(news.itemId);
}

export function ordersFor(
  watches: readonly HouseholdWatch[],
  { now, allowed, capacity, app }: Circumstances,
): Orders {
  const scenes = new Map<string, Scene | null>();
  const withNotes = new Set<string>();
  const outdated = new Set<string>();
  const orders: Orders = {
    now,
    allowed,
    wanted: [],
    inApp: [],
    isUndecided: ({ householdId, kind }) =>
      kind === 'reminder' || kind === 'digest'
        ? scenes.get(householdId) === null
        : scenes.has(householdId) && !withNotes.has(householdId),
    applies(notification) {
      const scene = scenes.get(notification.householdId);
      return !!scene && !outdated.has(notification.id) && stillApplies(scene, notification);
    },
  };

  for (const watch of watches) {
    const { id, store } = watch.replica;
    const scene = watch.scene(now);
    scenes.set(id, scene);
    if (scene && allowed) orders.wanted.push(...watch.timed(scene, capacity));
    if (!scene || !store.getState().lateLoaded) continue;

    withNotes.add(id);
    const review = watch.desk.review(scene);
    for (const each of review.outdated) outdated.add(each);
    for (const wanted of review.wanted) {
      if (isInView(scene, wanted.news, app?.showing())) orders.inApp.push({ wanted, tell: ignore });
      else if (allowed) orders.wanted.push(wanted);
      else if (app && wanted.news.kind !== 'notes') orders.inApp.push({ wanted, tell: app.toast });
    }
  }
  return orders;
}
