// One household on this device: its rows, and the three jobs that keep them in step. Sending,
// pulling and saving each run alone, so a long or failing one never holds up the others.
import type { SyncPage } from '@porchnote/core/api';
import type { Instant, Membership, Note } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import type { RowStore } from '@porchnote/core/rowStore';
import { toInstant } from '@porchnote/core/time';
import { createStore } from 'zustand/vanilla';

import { t } from '../../i18n';
import { Cache } from '../../store/cache';
import type { Queued } from '../../store/outbox';
import type { Shelf } from '../../store/shelf';
import { View } from '../../store/view';
import { ignore, isRefusal, plainWords, ReadableError, storageFailure } from '../errors';
import { unreadNotes } from '../views/unread';
import type { RowChange, SyncContext } from './context';
import { Job } from './job';
import { isReadMark } from './opTraits';
import { Pull } from './pull';
import { push } from './push';

export interface ReplicaState {
  /** Counts up whenever `rows` has changed. */
  version: number;
  /** The household and its members are there, so screens can be drawn. */
  ready: boolean;
  firstSyncDone: boolean;
  /** Notes and the other late tables are all there. */
  lateLoaded: boolean;
  /** Every unread note is in `rows`. This can be true before `lateLoaded`. */
  unreadLoaded: boolean;
  /** When it was last known to be up to date, on the device's clock. */
  syncedAt: Instant | null;
  /** The rows that have unsent ops, and their items. */
  pendingIds: ReadonlySet<string>;
  pendingCount: number;
}

export class Replica {
  readonly rows: RowStore;
  readonly store = createStore<ReplicaState>(() => ({
    version: 0,
    ready: false,
    firstSyncDone: false,
    lateLoaded: false,
    unreadLoaded: false,
    syncedAt: null,
    pendingIds: new Set(),
    pendingCount: 0,
  }));
  /** Resolves when all but the late tables have been read from disk. */
  readonly opened: Promise<void>;
  /** Resolves when all that the disk held has been read. */
  readonly loaded: Promise<void>;

  private readonly cache: Cache;
  private readonly view: View;
  private readonly jobs: Record<'push' | 'pull' | 'save', Job>;
  private cursor: string | undefined;
  private unfinished: Pull | undefined;
  /** Ops that a pull has included. They leave the disk when that pull is on it. */
  private readonly settled: Queued[] = [];
  private saveFailing = false;

  constructor(
    readonly id: string,
    private readonly context: SyncContext,
    private readonly shelf: Shelf,
  ) {
    this.cache = new Cache(shelf, () => this.getUnreadNotes());
    this.view = new View(this.cache, context.userId);
    this.rows = this.view.rows;
    this.jobs = {
      push: new Job(context.clock, () => this.push()),
      pull: new Job(context.clock, () => this.pull()),
      save: new Job(context.clock, () => this.save()),
    };
    // A damaged cache leaves no cursor, so the next pull brings everything.
    const early = this.loadEarly();
    this.opened = early.then(ignore, ignore);
    this.loaded = early.then((cursor) => this.loadLate(cursor)).catch(ignore);
  }

  /** Shows the changes at once and resolves when they are on disk. It takes all of them or none. */
  async send(changes: readonly Change[]): Promise<void> {
    if (this.shelf.isClosed()) throw new ReadableError(t.sync.notAMember);
    const ops = this.context.outbox.stamp(this.id, changes);
    for (const op of ops) {
      const { status, error } = this.view.apply(op);
      // A deleted row soon leaves the device, but the server can still bring it back.
      if (status === 200 || status === 409 || (status === 404 && op.op === 'restore')) continue;
      this.showOutbox();
      throw new ReadableError(plainWords(error?.message));
    }
    const saved = this.context.outbox.add(ops);
    this.publish();
    await saved.catch((error) => {
      this.showOutbox();
      storageFailure(error);
    });
    this.jobs.push.request();
  }

  /** Resolves when the outbox is sent and the server's answer is stored. */
  async sync(): Promise<void> {
    await this.jobs.push.run().finally(() => this.jobs.pull.run());
    await this.jobs.save.run();
  }

  /** Reads the outbox, because `pendingCount` is not published while there is no usable cache. */
  countUnsentOps(): number {
    const ops = this.context.outbox.of(this.id);
    return ops.filter((op) => op.stage !== 'acknowledged' && !isReadMark(op)).length;
  }

  request(job: 'push' | 'pull'): void {
    this.jobs[job].request();
  }

  /** Draws the view anew, after ops have come or gone by another way than `send`. */
  showOutbox(): void {
    this.rebase();
    this.publish();
  }

  stop(): void {
    this.shelf.close();
    for (const job of Object.values(this.jobs)) job.stop();
  }

  private async loadEarly(): Promise<string | undefined> {
    const stored = await this.cache.open();
    if (!stored) return undefined;
    const [snapshot] = await Promise.all([this.cache.readUnreadSnapshot(), this.loadTables(false)]);
    const ready = this.canBeDrawn();
    if (ready && snapshot) this.setPreloadedNotes(snapshot);
    this.publish({
      ready,
      firstSyncDone: true,
      unreadLoaded: ready && !!snapshot,
      syncedAt: stored.syncedAt,
    });
    return stored.cursor;
  }

  private async loadLate(cursor: string | undefined): Promise<void> {
    if (!cursor || !this.canBeDrawn()) return;
    try {
      await this.loadTables(true);
      this.cursor = cursor;
    } finally {
      const isLoaded = this.cursor !== undefined;
      this.setPreloadedNotes([]);
      this.publish({ lateLoaded: isLoaded, unreadLoaded: isLoaded });
    }
  }

  private setPreloadedNotes(notes: readonly Note[]): void {
    this.view.preloadedNotes = notes;
    this.rebase();
  }

  private loadTables(late: boolean): Promise<void> {
    return this.cache.load(late, (loaded) =>
      this.rebase(() => {
        for (const [table, rows] of loaded) {
          for (const row of rows) this.rows.write(table, row.id, row);
        }
      }),
    );
  }

  private push(): Promise<void> {
    return push(this.context, {
      id: this.id,
      rows: this.rows,
      isStopped: () => this.shelf.isClosed(),
      onAnswered: (dropped) => {
        if (dropped) this.showOutbox();
        else this.store.setState(this.pending());
        this.jobs.pull.request();
      },
    });
  }

  private async pull(): Promise<void> {
    const { backend, outbox } = this.context;
    await this.loaded;
    // A resumed pull ends at the stamp that it began with, so a new one has to follow it.
    let toFinish = this.unfinished ? 2 : 1;
    while (toFinish > 0 && !this.shelf.isClosed()) {
      const acknowledged = outbox.of(this.id).filter(({ stage }) => stage === 'acknowledged');
      const pull = (this.unfinished ??= new Pull(this.cache, this.rows, this.cursor, acknowledged));
      const query = { householdId: this.id, since: pull.since, page: pull.nextPage };
      try {
        const page = await this.context.watch(backend.sync(query));
        if (!this.shelf.isClosed()) this.receive(pull, page);
        if (!page.nextPage) toFinish -= 1;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (error.status === 403) return this.context.onAccessLost(this.id);
        // The server cannot use this cursor or page, so the retry starts from nothing.
        this.unfinished = this.cursor = undefined;
        throw error;
      }
    }
  }

  private receive(pull: Pull, page: SyncPage): void {
    const matters = pull.matters(page);
    let changes: RowChange[] = [];
    let progress: Partial<ReplicaState> = {};
    if (!page.nextPage) this.context.outbox.release(pull.included);
    if (matters) this.rebase(() => (changes = pull.apply(page)));
    pull.nextPage = page.nextPage;
    if (!page.nextPage) {
      const syncedAt = toInstant(this.context.clock.now());
      progress = { syncedAt, firstSyncDone: true, lateLoaded: true, unreadLoaded: true };
      this.unfinished = undefined;
      this.cursor = page.cursor;
      this.cache.commit({ cursor: page.cursor, syncedAt }, pull);
      this.settled.push(...pull.included);
      this.jobs.save.request();
    }
    if (!matters) return this.store.setState(progress);
    // Items without their occurrences would be drawn as not done.
    const hasEarlyTables = this.store.getState().ready || !page.hasMoreEarlyRows;
    this.publish({ ...progress, ready: hasEarlyTables && this.canBeDrawn() });
    this.context.pulled.emit({ householdId: this.id, changes, fresh: pull.fresh });
  }

  private async save(): Promise<void> {
    const ops = [...this.settled];
    try {
      await this.cache.save();
      await this.context.outbox.erase(ops);
    } catch (error) {
      if (!this.saveFailing) this.context.notices.emit({ text: t.sync.errors.cache });
      this.saveFailing = true;
      storageFailure(error);
    }
    this.saveFailing = false;
    this.settled.splice(0, ops.length);
  }

  private rebase(change?: () => void): void {
    this.view.rebase(this.context.outbox.of(this.id), change);
  }

  private findOwnMembership(): Membership | undefined {
    return this.rows.all('memberships').find(({ userId }) => userId === this.context.userId);
  }

  private getUnreadNotes(): readonly Note[] {
    const membership = this.findOwnMembership();
    return membership ? unreadNotes(this.rows, membership) : [];
  }

  private canBeDrawn(): boolean {
    return !!this.findOwnMembership() && !!this.rows.get('households', this.id);
  }

  private pending(): Pick<ReplicaState, 'pendingIds' | 'pendingCount'> {
    return { pendingIds: this.view.pendingIds(), pendingCount: this.countUnsentOps() };
  }

  private publish(state: Partial<ReplicaState> = {}): void {
    this.store.setState(({ version }) => ({ ...state, ...this.pending(), version: version + 1 }));
  }
}
