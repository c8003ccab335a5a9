// A person's reminders and open jobs in one household, filed by day. After the first reading only
// the items that changed are filed again, so planning never walks the whole household for a tap.
import type { Day, Item, Reminder } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { daySpan, startOf, timingOf } from '@porchnote/core/schedule';
import { addDays, dayOf } from '@porchnote/core/time';

import { isJobOf } from '../listing/today';
import type { Job } from '../views/job';
import type { Scene } from './plan';

/** How many mornings a phone that is never opened still gets its digest. */
const DIGEST_DAYS = 7;

class DayIndex<V> {
  private readonly days = new Map<Day, Map<string, V[]>>();

  add(day: Day, itemId: string, value: V): void {
    const byItem = this.days.get(day) ?? new Map<string, V[]>();
    this.days.set(day, byItem.set(itemId, [...(byItem.get(itemId) ?? []), value]));
  }

  remove(itemId: string): void {
    for (const byItem of this.days.values()) byItem.delete(itemId);
  }

  daysFrom(first: Day): Day[] {
    return [...this.days.keys()].filter((day) => day >= first).sort();
  }

  on(day: Day): V[] {
    return [...(this.days.get(day)?.values() ?? [])].flat();
  }
}

/** Gives the items that changed, or whose occurrences or reminders did, since it was last called. */
function itemFeed(rows: RowStore): () => Set<string> {
  const items = rows.feed('items');
  const occurrences = rows.feed('occurrences');
  const reminders = rows.feed('reminders');
  return () => {
    const ids = new Set(items().map(({ id }) => id));
    for (const { before, after } of [...occurrences(), ...reminders()]) {
      for (const row of [before, after]) if (row) ids.add(row.itemId);
    }
    return ids;
  };
}

export class Agenda {
  /** By the UTC day of `fireAt`. */
  reminders = new DayIndex<Reminder>();
  /** By each of `digestDays` that they fall on. */
  jobs = new DayIndex<Job>();
  digestDays: Day[] = [];
  /** What the filing depends on, apart from the rows. */
  private basis = '';
  private changedItems: (() => Set<string>) | undefined;

  update(scene: Scene): void {
    const { rows, household, prefs, now } = scene;
    const changed = (this.changedItems ??= itemFeed(rows))();
    const today = dayOf(now, household.timeZone);
    const length = prefs.digestTime ? DIGEST_DAYS : 0;
    const basis = [household.timeZone, today, length].join();
    if (basis === this.basis) return changed.forEach((itemId) => this.refile(scene, itemId));

    this.basis = basis;
    this.digestDays = Array.from({ length }, (_, index) => addDays(today, index));
    this.reminders = new DayIndex();
    this.jobs = new DayIndex();
    for (const item of rows.all('items')) this.file(scene, item);
  }

  private refile(scene: Scene, itemId: string): void {
    this.reminders.remove(itemId);
    this.jobs.remove(itemId);
    const item = scene.rows.get('items', itemId);
    if (item) this.file(scene, item);
  }

  private file(scene: Scene, item: Item): void {
    if (item.deletedAt || !isJobOf(scene.me.userId, item)) return;
    for (const reminder of scene.rows.find('reminders', 'itemId', item.id)) {
      this.reminders.add(reminder.fireAt.slice(0, 10), item.id, reminder);
    }
    const [today] = this.digestDays;
    if (today) this.fileJobs(scene, item, addDays(today, -1), addDays(today, DIGEST_DAYS + 1));
  }

  /** `from` and `until` are wide enough for any zone, and spare most occurrences the conversion. */
  private fileJobs({ rows, household }: Scene, item: Item, from: Day, until: Day): void {
    const zone = household.timeZone;
    for (const occurrence of rows.find('occurrences', 'itemId', item.id)) {
      const start = occurrence.status === 'open' && startOf(occurrence);
      const isNear = start && start < until && (start > from || item.endAt);
      const span = isNear && daySpan(timingOf(item, occurrence, zone), zone);
      if (!span) continue;
      for (const day of this.digestDays) {
        if (span[0] <= day && day <= span[1]) this.jobs.add(day, item.id, { item, occurrence });
      }
    }
  }
}
