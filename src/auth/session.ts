// One signed-in person on this device: their profile, their unsent work, and a replica of each of
// their households. All households are synced, since reminders come from all; one is on screen.
import type { HouseholdRequest, User } from '@porchnote/core/api';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { t } from '../i18n';
import { ignore } from '../lib/errors';
import { formatHouseholdName } from '../lib/format/households';
import type { Pulled, SyncContext, SyncNotice, UnsentText } from '../lib/sync/context';
import { Job } from '../lib/sync/job';
import { Live } from '../lib/sync/live';
import { Reachability } from '../lib/sync/reachability';
import { dropOp } from '../lib/sync/refusals';
import { Replica } from '../lib/sync/replica';
import { Signal } from '../lib/sync/signal';
import type { Ports } from '../ports';
import type { Backend } from '../ports/backend';
import type { Stop } from '../ports/device';
import { Outbox } from '../store/outbox';
import { SavedMap } from '../store/savedMap';
import type { Shelves } from '../store/shelves';
import type { Ending, Extension, StartExtension } from './extension';
import { storeUser } from './storedUser';

export interface SessionState {
  user: User;
  replicas: readonly Replica[];
  /** The household on screen. Undefined for someone who is in none. */
  current: Replica | undefined;
}

const CURRENT_HOUSEHOLD = 'currentHousehold';

export class Session {
  readonly store: StoreApi<SessionState>;
  readonly drafts: SavedMap<string>;
  readonly settings: SavedMap<unknown>;
  readonly unsent: SavedMap<UnsentText>;
  readonly notices = new Signal<SyncNotice>();
  readonly pulled = new Signal<Pulled>();
  readonly reachability = new Reachability();

  private readonly context: SyncContext;
  private readonly live: Live;
  private readonly userJob: Job;
  private readonly extensions = new Map<StartExtension, Extension>();
  private subscriptions: Stop[] = [];
  private tidying: Promise<unknown> = Promise.resolve();

  constructor(
    readonly ports: Ports,
    readonly backend: Backend,
    readonly shelves: Shelves,
    user: User,
  ) {
    this.store = createStore<SessionState>(() => ({ user, replicas: [], current: undefined }));
    this.drafts = new SavedMap(shelves.drafts);
    this.settings = new SavedMap(shelves.settings);
    this.unsent = new SavedMap(shelves.unsent);
    this.userJob = new Job(ports.clock, () => this.fetchUser());
    this.context = {
      userId: user.id,
      backend,
      clock: ports.clock,
      outbox: new Outbox(shelves.outbox, ports, () => backend.clockOffset()),
      unsent: this.unsent,
      notices: this.notices,
      pulled: this.pulled,
      watch: (call) => this.reachability.watch(call),
      onAccessLost: (householdId) => this.dropHousehold(householdId),
    };
    this.live = new Live(backend, ports.clock, {
      syncEverything: () => void this.syncNow().catch(ignore),
      pull: (householdId) => this.replica(householdId)?.request('pull'),
      refreshUser: () => this.userJob.run(),
    });
  }

  get user(): User {
    return this.store.getState().user;
  }

  get replicas(): readonly Replica[] {
    return this.store.getState().replicas;
  }

  replica(householdId: string): Replica | undefined {
    return this.replicas.find(({ id }) => id === householdId);
  }

  async start(extensions: readonly StartExtension[]): Promise<void> {
    const maps = [this.drafts, this.settings, this.unsent];
    await Promise.all([this.context.outbox, ...maps].map((part) => part.load()));
    this.setUser(this.user);
    this.subscriptions = [
      ...maps.map((map) => map.followOtherTabs()),
      this.shelves.outbox.onOtherTab(() => void this.followOutbox().catch(ignore)),
      this.ports.connection.onForeground(() => this.live.wake()),
      this.ports.connection.onChange((connected) =>
        connected ? this.live.wake() : this.reachability.disconnected(),
      ),
    ];
    await Promise.all(this.replicas.map(({ opened }) => opened));
    for (const start of extensions) this.extension(start);
    this.live.wake();
  }

  /** This session's one instance of an extension, started on first use. */
  extension<E extends Extension>(start: StartExtension<E>): E {
    if (!this.extensions.has(start)) this.extensions.set(start, start(this));
    return this.extensions.get(start) as E;
  }

  /** Resolves when all is sent, fetched and stored. Rejects if any of that failed. */
  async syncNow(): Promise<void> {
    const known = this.replicas;
    const syncJoined = (): Promise<unknown> =>
      Promise.all(this.replicas.map((each) => known.includes(each) || each.sync()));
    const work = [...known.map((each) => each.sync()), this.userJob.run().then(syncJoined)];
    await Promise.allSettled(work);
    await this.tidying;
    if (!this.shelves.all.isClosed()) await this.eachExtension((each) => each.flush?.());
    await Promise.all(work);
  }

  /** How many changes, photos and undelivered texts a sign-out would lose. */
  unsentCount(): number {
    return [
      ...this.replicas.map((replica) => replica.countUnsentOps()),
      ...[...this.extensions.values()].map((each) => each.unsentCount?.() ?? 0),
    ].reduce((sum, count) => sum + count, Object.keys(this.unsent.store.getState()).length);
  }

  /** Takes the user as the server gave it, and opens and clears households to match. */
  setUser(user: User): void {
    if (this.shelves.all.isClosed()) return;
    const lost = this.user.households.filter(({ id }) => !isIn(user, id));
    const lostNames = lost.map((each) => formatHouseholdName(this.store.getState(), each));
    for (const { id } of lost) this.forget(id);
    const replicas = user.households.map(
      ({ id }) => this.replica(id) ?? new Replica(id, this.context, this.shelves.cache.within(id)),
    );
    const wanted = this.store.getState().current?.id ?? this.settings.get(CURRENT_HOUSEHOLD);
    const current = replicas.find(({ id }) => id === wanted) ?? replicas[0];
    const joined = user.households.filter(({ id }) => !isIn(this.user, id));
    this.store.setState({ user, replicas, current });
    // Stored last: were the app closed halfway, its next start would clear the household again.
    this.tidying = this.tidying.then(() => storeUser(this.shelves, user)).catch(ignore);
    for (const { id } of joined) this.replica(id)?.sync().catch(ignore);
    for (const name of lostNames) this.notices.emit({ text: t.sync.lostHousehold(name) });
  }

  switchHousehold(householdId: string): void {
    const current = this.replica(householdId);
    if (!current || current === this.store.getState().current) return;
    this.store.setState({ current });
    this.settings.set(CURRENT_HOUSEHOLD, householdId).catch(ignore);
  }

  async createHousehold(request: HouseholdRequest): Promise<string> {
    const { id, name } = await this.backend.createHousehold(request);
    const others = this.user.households.filter((household) => household.id !== id);
    this.setUser({ ...this.user, households: [...others, { id, name, role: 'owner' }] });
    this.switchHousehold(id);
    return id;
  }

  async acceptInvite(token: string): Promise<string> {
    const { householdId } = await this.backend.acceptInvite(token);
    await this.userJob.run();
    this.switchHousehold(householdId);
    return householdId;
  }

  /** Clears a household from the device, once the person has left it or lost it. */
  dropHousehold(householdId: string): void {
    const households = this.user.households.filter(({ id }) => id !== householdId);
    this.setUser({ ...this.user, households });
  }

  stop(): void {
    this.shelves.all.close();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const part of [this.live, this.userJob, ...this.replicas]) part.stop();
    for (const extension of this.extensions.values()) extension.stop?.();
  }

  async wipe(ending: Ending): Promise<void> {
    const shelf = ending === 'signedOut' ? this.shelves.all : this.shelves.cache;
    await Promise.all([shelf.clear(), this.eachExtension((each) => each.wipe?.(ending))]);
  }

  private async fetchUser(): Promise<void> {
    const [before, queued] = [this.user, this.context.outbox.all()];
    const user = await this.reachability.watch(this.backend.me());
    if (this.shelves.all.isClosed()) return;
    // Something newer was set while this answer was on its way.
    if (this.user !== before) return this.fetchUser();
    if (JSON.stringify(user) !== JSON.stringify(before)) this.setUser(user);
    // Ops can outlive a session, and their household may have been lost in between.
    for (const id of new Set(queued.map((op) => op.householdId))) {
      if (!isIn(user, id)) this.forget(id);
    }
  }

  private forget(householdId: string): void {
    this.replica(householdId)?.stop();
    const ops = this.context.outbox.of(householdId);
    this.tidying = Promise.allSettled([
      this.tidying,
      this.shelves.cache.within(householdId).clear(),
      ...ops.map((op) => dropOp(this.context, op, t.sync.notAMember, null)),
      this.eachExtension((each) => each.forgetHousehold?.(householdId)),
    ]);
  }

  private async followOutbox(): Promise<void> {
    await this.context.outbox.load();
    for (const replica of this.replicas) {
      replica.showOutbox();
      const ops = this.context.outbox.of(replica.id);
      if (ops.some(({ stage }) => stage === 'acknowledged')) replica.request('pull');
    }
  }

  private eachExtension(call: (extension: Extension) => unknown): Promise<unknown> {
    return Promise.allSettled([...this.extensions.values()].map(async (each) => call(each)));
  }
}

function isIn(user: User, householdId: string): boolean {
  return user.households.some(({ id }) => id === householdId);
}
