// Keeps a device's notifications in step with its rows for as long as someone is signed in, and
// tells the server which reminders it holds, so that only the others are e-mailed.
import type { Instant } from '@porchnote/core/model';
import { HOUR_MS, toInstant } from '@porchnote/core/time';
import { createStore } from 'zustand/vanilla';

import type { Extension } from '../../auth/extension';
import type { Session } from '../../auth/session';
import type { Stop } from '../../ports/device';
import type { PushPermission } from '../../ports/push';
import { ignore } from '../errors';
import { Job } from '../sync/job';
import { ordersFor, type OpenApp } from './orders';
import { heldReminders } from './plan';
import { Tray } from './tray';
import { HouseholdWatch } from './watch';

/** Long enough for a tap to be drawn first. */
const AFTER_CHANGE_MS = 150;
/** A hidden tab lets the visible one go first, which knows what the person is looking at. */
const HIDDEN_TAB_MS = 1000;
const LAST_REPORT = 'last';

export class Alerts implements Extension {
  /** Undefined until the system has answered. */
  readonly permission = createStore<PushPermission | undefined>(() => undefined);

  private watches: HouseholdWatch[] = [];
  private app: OpenApp | undefined;
  private readonly tray: Tray;
  private readonly jobs: Record<'arrange' | 'report', Job>;
  private readonly subscriptions: Stop[];
  private cancelSoon: Stop | undefined;
  private cancelWake: Stop = ignore;

  constructor(private readonly session: Session) {
    const { push, clock, connection } = session.ports;
    this.tray = new Tray(push, session.shelves.cache.within('tray'));
    this.jobs = {
      arrange: new Job(clock, () => this.arrange()),
      report: new Job(clock, () => this.report()),
    };
    this.subscriptions = [
      session.store.subscribe(() => this.followHouseholds()),
      connection.onForeground(() => this.jobs.arrange.request()),
    ];
    this.followHouseholds();
    this.checkPermission().catch(ignore);
  }

  /** Shows the system's prompt. */
  async askPermission(): Promise<PushPermission> {
    const { push } = this.session.ports;
    const answer = await push.register(this.session.user.id, push.platform);
    this.permission.setState(answer);
    this.jobs.arrange.request();
    return answer;
  }

  /** For as long as screens are drawn. A background sync runs without any. */
  attach(app: OpenApp): Stop {
    this.app = app;
    this.onChange(false);
    return () => (this.app = undefined);
  }

  async flush(): Promise<void> {
    await this.jobs.arrange.run();
    await this.jobs.report.run();
  }

  forgetHousehold(householdId: string): Promise<void> {
    return this.session.shelves.cache.within(`news/${householdId}`).clear();
  }

  stop(): void {
    for (const stop of [...this.subscriptions, this.cancelSoon, this.cancelWake]) stop?.();
    for (const part of [...this.watches, ...Object.values(this.jobs)]) part.stop();
  }

  wipe(): Promise<void> {
    return this.tray.empty();
  }

  private followHouseholds(): void {
    const { replicas } = this.session;
    for (const watch of this.watches) if (!replicas.includes(watch.replica)) watch.stop();
    this.watches = replicas.map(
      (replica) =>
        this.watches.find((watch) => watch.replica === replica) ??
        new HouseholdWatch(this.session, replica, (hasNews) => this.onChange(hasNews)),
    );
    this.onChange(false);
  }

  private onChange(hasNews: boolean): void {
    const { push, clock } = this.session.ports;
    const isHidden = this.app?.isVisible() === false;
    const isHiddenTab = isHidden && push.platform === 'web';
    // Android runs no timers for an app in the background.
    if (!isHiddenTab && (hasNews || isHidden)) return this.jobs.arrange.request();
    this.cancelSoon ??= clock.after(isHiddenTab ? HIDDEN_TAB_MS : AFTER_CHANGE_MS, () => {
      this.cancelSoon = undefined;
      this.jobs.arrange.request();
    });
  }

  private now(): Instant {
    return toInstant(this.session.ports.clock.now());
  }

  private async checkPermission(): Promise<void> {
    this.permission.setState(await this.session.ports.push.permission());
  }

  private async arrange(): Promise<void> {
    const { clock } = this.session.ports;
    await Promise.all([this.checkPermission(), ...this.watches.map(({ desk }) => desk.loaded)]);
    const allowed = this.permission.getState() === 'granted';
    const next = await this.tray.arrange(() =>
      ordersFor(this.watches, {
        now: this.now(),
        allowed,
        capacity: this.session.ports.push.capacity,
        app: this.app?.isVisible() ? this.app : undefined,
      }),
    );
    if (this.session.shelves.all.isClosed()) return;
    this.cancelWake();
    const wait = next ? Math.min(Date.parse(next) - clock.now(), HOUR_MS) : HOUR_MS;
    this.cancelWake = clock.after(Math.max(0, wait), () => this.jobs.arrange.request());
    this.jobs.report.request();
  }

  /** Tabs share one session with the server, and so one last report. */
  private report(): Promise<void> {
    const { backend, ports, shelves } = this.session;
    const shelf = shelves.cache.within('deviceReport');
    return shelf.exclusive(async () => {
      const reminders = heldReminders(await this.tray.ledger(), this.now());
      const [last = []] = await shelf.read([LAST_REPORT]);
      if (shelf.isClosed() || JSON.stringify(last) === JSON.stringify(reminders)) return;
      // Should no reply come, there is no knowing which report the server has.
      await shelf.write([[LAST_REPORT, null]]).catch(ignore);
      await backend.reportDevice({ platform: ports.push.platform, reminders });
      await shelf.write([[LAST_REPORT, reminders]]);
    });
  }
}

export const startAlerts = (session: Session): Alerts => new Alerts(session);
