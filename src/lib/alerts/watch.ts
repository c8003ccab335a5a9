// Follows one household for the alerts: what is coming up, and what news each pull brought.
import type { Instant } from '@porchnote/core/model';
import { earlier, toInstant } from '@porchnote/core/time';

import type { Session } from '../../auth/session';
import type { Stop } from '../../ports/device';
import { formatHouseholdName } from '../format/households';
import type { Pulled } from '../sync/context';
import type { Replica } from '../sync/replica';
import { Agenda } from './agenda';
import { NewsDesk } from './newsDesk';
import type { Scene, Wanted } from './plan';
import { wantedDigests, wantedReminders } from './reminders';
import { spotNews } from './spotNews';

export class HouseholdWatch {
  readonly desk: NewsDesk;
  private readonly agenda = new Agenda();
  private readonly gained = new Map<string, Instant>();
  private syncedBefore: Instant | null = null;
  private readonly subscriptions: Stop[];

  constructor(
    private readonly session: Session,
    readonly replica: Replica,
    private readonly onChange: (hasNews: boolean) => void,
  ) {
    this.desk = new NewsDesk(session.shelves.cache.within(`news/${replica.id}`));
    this.subscriptions = [
      session.pulled.listen((pulled) => pulled.householdId === replica.id && this.hear(pulled)),
      replica.store.subscribe((state, before) => {
        this.syncedBefore = before.syncedAt;
        if (state.version !== before.version) onChange(false);
      }),
    ];
  }

  /** Null until the household is on the device, since missing rows mean nothing before then. */
  scene(now: Instant): Scene | null {
    const { id, rows, store } = this.replica;
    const { user } = this.session;
    const household = rows.get('households', id);
    const me = rows.all('memberships').find(({ userId }) => userId === user.id);
    if (!household || !me || !store.getState().firstSyncDone) return null;
    const householdLabel =
      user.households.length > 1
        ? formatHouseholdName(this.session.store.getState(), household)
        : null;
    return { rows, household, me, prefs: user.prefs, householdLabel, now };
  }

  /** The digests, and reminders until `most` lie ahead. */
  timed(scene: Scene, most: number): Wanted[] {
    this.agenda.update(scene);
    return [...wantedReminders(scene, this.agenda, most), ...wantedDigests(scene, this.agenda)];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private hear({ changes, fresh }: Pulled): void {
    const scene = this.scene(toInstant(this.session.ports.clock.now()));
    if (fresh || !scene) return;
    for (const { table, before, after } of changes) {
      if (table !== 'items' || before || !after) continue;
      this.gained.set(after.id, earlier(after.updatedAt, this.syncedBefore ?? scene.now));
    }
    const news = spotNews(scene, changes, this.gained);
    const wasLastPage = this.replica.store.getState().syncedAt !== this.syncedBefore;
    if (wasLastPage) this.gained.clear();
    this.desk.add(news);
    if (news.length > 0) this.onChange(true);
  }
}
