// The notifications that go by the clock: reminders and the daily digest.
import type { Day, Instant, Reminder } from '@porchnote/core/model';
import { afterQuietHours } from '@porchnote/core/reminderTimes';
import { startOf, timingOf } from '@porchnote/core/schedule';
import { addDays, ascending, dayOf, instantOf, MINUTE_MS } from '@porchnote/core/time';

import { t } from '../../i18n';
import type { LocalNotification } from '../../ports/push';
import { describeTiming } from '../format/dates';
import { linkTo, type Job } from '../views/job';
import type { Agenda } from './agenda';
import type { Scene, Wanted } from './plan';

/** A hidden browser tab may be woken a minute late. Any later, and the e-mail has gone out. */
const GRACE_MS = 2 * MINUTE_MS;
const DIGEST_LINES = 5;

/** Read from the device's own rows, so a completion counts before the server has heard of it. */
function openJobOf({ rows }: Scene, reminder: Reminder): Job | null {
  const item = rows.get('items', reminder.itemId);
  const occurrence = rows.get('occurrences', reminder.occurrenceId);
  if (reminder.state === 'cancelled' || !item || item.deletedAt) return null;
  return occurrence?.status === 'open' ? { item, occurrence } : null;
}

/** As it reads at the moment `at`, so that "Tomorrow" is true when the notification shows. */
function describeWhen({ household }: Scene, job: Job, at: Instant, under?: Day): string {
  const zone = household.timeZone;
  const timing = timingOf(job.item, job.occurrence, zone);
  return describeTiming(timing, { zone, today: dayOf(at, zone) }, under);
}

function withHousehold({ householdLabel }: Scene, text: string): string {
  return householdLabel ? t.alerts.inHousehold(text, householdLabel) : text;
}

function wantedReminder(scene: Scene, reminder: Reminder): Wanted | null {
  const { id, fireAt, householdId, itemId } = reminder;
  const job = openJobOf(scene, reminder);
  if (!job) return null;
  const at = afterQuietHours(fireAt, scene.prefs, scene.household.timeZone);
  // Quiet hours that were set after it went out do not bring it back in the morning.
  if (reminder.state !== 'scheduled' && at > fireAt && at > scene.now) return null;
  return {
    at,
    graceMs: GRACE_MS,
    keys: [`${id}/${fireAt}`],
    reminder: { id, fireAt },
    word: () => ({
      id,
      kind: 'reminder',
      at,
      title: job.item.title,
      body: withHousehold(scene, describeWhen(scene, job, at)),
      householdId,
      itemIds: [itemId],
      opens: { screen: 'Item', params: linkTo(job) },
    }),
  };
}

/** From yesterday's, which quiet hours may still hold, until `most` lie ahead. */
export function wantedReminders(scene: Scene, agenda: Agenda, most: number): Wanted[] {
  const wanted: Wanted[] = [];
  let ahead = 0;
  for (const day of agenda.reminders.daysFrom(addDays(scene.now, -1))) {
    const reminders = agenda.reminders.on(day);
    reminders.sort((a, b) => ascending(a.fireAt, b.fireAt) || ascending(a.id, b.id));
    for (const reminder of reminders) {
      const next = wantedReminder(scene, reminder);
      if (next) wanted.push(next);
      if (next && next.at > scene.now && ++ahead >= most) return wanted;
    }
  }
  return wanted;
}

function wordDigest(scene: Scene, day: Day, at: Instant, jobs: Job[]): LocalNotification {
  const rank = ({ item, occurrence }: Job): string => `${startOf(occurrence)} ${item.title}`;
  const named = jobs.sort((a, b) => ascending(rank(a), rank(b))).slice(0, DIGEST_LINES);
  const lines = named.map((job) =>
    t.alerts.digest.line(job.item.title, describeWhen(scene, job, at, day)),
  );
  if (jobs.length > named.length) lines.push(t.alerts.digest.more(jobs.length - named.length));
  return {
    id: `digest/${scene.household.id}/${day}`,
    kind: 'digest',
    at,
    title: withHousehold(scene, t.alerts.digest.title(jobs.length)),
    body: lines.join('\n'),
    householdId: scene.household.id,
    itemIds: named.map(({ item }) => item.id),
    opens: { screen: 'Today' },
  };
}

export function wantedDigests(scene: Scene, agenda: Agenda): Wanted[] {
  const { household, prefs } = scene;
  const zone = household.timeZone;
  return agenda.digestDays.flatMap((day) => {
    const jobs = agenda.jobs.on(day);
    if (!prefs.digestTime || jobs.length === 0) return [];
    const timeOn = (on: Day, time: string): Instant =>
      afterQuietHours(instantOf(on, time, zone), prefs, zone);
    // One that quiet hours carry past midnight tells of the day that it arrives on.
    const own = timeOn(day, prefs.digestTime);
    const at = dayOf(own, zone) === day ? own : timeOn(addDays(day, -1), prefs.digestTime);
    const keys = [`digest/${household.id}/${day}/${prefs.digestTime}`];
    return [{ at, graceMs: GRACE_MS, keys, word: () => wordDigest(scene, day, at, jobs) }];
  });
}

/** Whether a notification whose time has come should stay on the device. */
export function stillApplies(scene: Scene, { id, kind, at, itemIds }: LocalNotification): boolean {
  if (kind !== 'reminder') {
    return itemIds.every((itemId) => scene.rows.get('items', itemId)?.deletedAt === null);
  }
  const reminder = scene.rows.get('reminders', id);
  return !!reminder && reminder.fireAt <= at && !!openJobOf(scene, reminder);
}
