// Decides, from what is wanted and what has gone out already, what shows now and what waits.
import type { DeviceReport, Prefs } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Household, Instant, Membership } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { addMs, ascending, DAY_MS, HOUR_MS } from '@porchnote/core/time';

import type { LocalNotification } from '../../ports/push';

/** One household, as one person sees it at one moment. */
export interface Scene {
  rows: RowStore;
  household: Household;
  me: Membership;
  prefs: Prefs;
  /** Names the household in notifications. Null if the user has only one. */
  householdLabel: string | null;
  now: Instant;
}

export type HeldReminder = DeviceReport['reminders'][number];

export interface Wanted {
  at: Instant;
  /** How long after `at` it is still worth showing. */
  graceMs: number;
  /** The things that it tells of. Each is told once. */
  keys: string[];
  reminder?: HeldReminder;
  /** Called only for the few that are handed over. */
  word(): LocalNotification;
}

/** What was handed to the system, by key. An entry whose time has passed has been shown. */
export type Ledger = Record<string, Pick<Wanted, 'at' | 'reminder'>>;

export interface Plan {
  due: Wanted[];
  /** Soonest first. */
  ahead: Wanted[];
}

/** Longer than quiet hours and any grace together, so that nothing forgotten can come due again. */
const REMEMBER_MS = 2 * DAY_MS;

export function plan(wanted: readonly Wanted[], ledger: Ledger, now: Instant): Plan {
  const isUntold = (key: string): boolean => !ledger[key] || ledger[key].at > now;
  // One that was waiting is owed however late it now seems, as when quiet hours are turned off.
  const isOwed = ({ at, graceMs, keys }: Wanted): boolean =>
    now <= addMs(at, graceMs) || keys.some((key) => ledger[key] && isUntold(key));
  const untold = wanted
    .filter(({ keys }) => keys.some(isUntold))
    .sort((a, b) => ascending(a.at, b.at));
  return {
    due: untold.filter((each) => each.at <= now && isOwed(each)),
    ahead: untold.filter(({ at }) => at > now),
  };
}

export function entriesFor({ keys, reminder }: Wanted, at: Instant): Ledger {
  return Object.fromEntries(keys.map((key) => [key, { at, reminder }]));
}

export function shownLately(ledger: Ledger, now: Instant): Ledger {
  const since = addMs(now, -REMEMBER_MS);
  return Object.fromEntries(Object.entries(ledger).filter(([, { at }]) => since < at && at <= now));
}

/** Those that wait, and those just shown, which the server may not have settled yet. */
export function heldReminders(ledger: Ledger, now: Instant): HeldReminder[] {
  const since = addMs(now, -HOUR_MS);
  return Object.values(ledger)
    .flatMap(({ at, reminder }) => (reminder && at > since ? [reminder] : []))
    .sort((a, b) => ascending(a.fireAt + a.id, b.fireAt + b.id))
    .slice(-LIMITS.heldReminders);
}
