// Follows one household for the alerts: which items changed, and what news each pull brought.
import type { Instant } from '@porchnote/core/model';
import { toInstant } from '@porchnote/core/time';

import type { Session } from '../../auth/session';
import type { Stop } from '../../ports/device';
import type { Pulled } from '../sync/context';
import type { Replica, ReplicaState } from '../sync/replica';
import { Agenda } from './agenda';
import { NewsDesk } from './newsDesk';
import type { Scene, Wanted } from './plan';
import { wantedDigests, wantedReminders } from './reminders';
import { spotNews } from './spotNews';

export class HouseholdWatch {
  readonly desk: NewsDesk;
  private agenda: Agenda | undefined;
  private readonly pulledItems = new Set<string>();
  /** Looked at every time: an op that the server overrules leaves the view without a trace. */
  private readonly editedItems = new Set<string>();
  private readonly gainedItems = new Map<string, Instant>();
  private syncedBefore: Instant | null = null;
  private readonly subscriptions: Stop[];

  constructor(
    private readonly session: Session,
    readonly replica: Replica,
    private readonly onChange: (hasNews: boolean) => void,
  ) {
    this.desk = new NewsDesk(session.shelves.cache.within(`news/${replica.id}`));
    this.noteEdits(replica.store.getState());
    this.subscriptions = [
      session.pulled.listen((pulled) => pulled.householdId === replica.id && this.hear(pulled)),
      replica.store.subscribe((state, before) => {
        this.syncedBefore = before.syncedAt;
        if (state.version === before.version) return;
        this.noteEdits(state);
        onChange(false);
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
    const oneOfSeveral = user.households.length > 1;
    return { rows, household, me, prefs: user.prefs, oneOfSeveral, now };
  }

  /** The digests, and reminders until `most` lie ahead. */
  timed(scene: Scene, most: number): Wanted[] {
    if (!this.agenda?.suits(scene)) this.agenda = new Agenda(scene);
    for (const id of [...this.pulledItems, ...this.editedItems]) this.agenda.refile(id);
    this.pulledItems.clear();
    return [...wantedReminders(scene, this.agenda, most), ...wantedDigests(scene, this.agenda)];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private noteEdits({ pendingIds }: ReplicaState): void {
    for (const id of pendingIds) if (this.replica.rows.get('items', id)) this.editedItems.add(id);
  }

  private hear({ changes, fresh }: Pulled): void {
    const scene = this.scene(toInstant(this.session.ports.clock.now()));
    if (fresh || !scene) return void (this.agenda = undefined);
    for (const { table, before, after } of changes) {
      const row = after ?? before;
      if (!row) continue;
      if (table === 'items') this.pulledItems.add(row.id);
      if (table === 'items' && !before) this.gainedItems.set(row.id, this.syncedBefore ?? '');
      if (table !== 'occurrences' && table !== 'reminders') continue;
      for (const side of [before, after]) if (side) this.pulledItems.add(side.itemId);
    }
    const news = spotNews(scene, changes, this.gainedItems);
    this.desk.add(news);
    if (news.length > 0) this.onChange(true);
  }
}
