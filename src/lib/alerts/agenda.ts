// A person's reminders and open jobs in one household, filed by day. After the first reading only
// the items that changed are filed again, so planning never walks the whole household for a tap.
import type { Day, Item, Reminder } from '@porchnote/core/model';
import { daySpan, startOf, timingOf } from '@porchnote/core/schedule';
import { addDays, dayOf } from '@porchnote/core/time';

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

/** An item is its assignees' to do, or its creator's when it has none. */
function fallsTo({ assigneeIds, createdBy }: Item, userId: string): boolean {
  return assigneeIds.length > 0 ? assigneeIds.includes(userId) : createdBy === userId;
}

/** What the filing depends on, apart from the rows. */
function basisOf({ household, prefs, now }: Scene): string {
  return [household.timeZone, dayOf(now, household.timeZone), !!prefs.digestTime].join();
}

export class Agenda {
  /** By the UTC day of `fireAt`. */
  readonly reminders = new DayIndex<Reminder>();
  /** By each of `digestDays` that they fall on. */
  readonly jobs = new DayIndex<Job>();
  readonly digestDays: Day[];
  private readonly basis: string;

  constructor(private readonly scene: Scene) {
    const { rows, household, prefs, now } = scene;
    const today = dayOf(now, household.timeZone);
    const length = prefs.digestTime ? DIGEST_DAYS : 0;
    this.digestDays = Array.from({ length }, (_, index) => addDays(today, index));
    this.basis = basisOf(scene);
    for (const item of rows.all('items')) this.file(item);
  }

  suits(scene: Scene): boolean {
    return basisOf(scene) === this.basis;
  }

  refile(itemId: string): void {
    this.reminders.remove(itemId);
    this.jobs.remove(itemId);
    const item = this.scene.rows.get('items', itemId);
    if (item) this.file(item);
  }

  private file(item: Item): void {
    if (item.deletedAt || !fallsTo(item, this.scene.me.userId)) return;
    for (const reminder of this.scene.rows.find('reminders', 'itemId', item.id)) {
      this.reminders.add(reminder.fireAt.slice(0, 10), item.id, reminder);
    }
    const [today] = this.digestDays;
    if (today) this.fileJobs(item, addDays(today, -1), addDays(today, DIGEST_DAYS + 1));
  }

  /** `from` and `until` are wide enough for any zone, and spare most occurrences the conversion. */
  private fileJobs(item: Item, from: Day, until: Day): void {
    const { rows, household } = this.scene;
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
