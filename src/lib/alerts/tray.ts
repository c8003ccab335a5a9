// Makes the system's notifications match a plan, with as few calls as it takes, and keeps the
// ledger by which a restart or a second tab shows nothing again.
import type { Instant } from '@porchnote/core/model';
import { later } from '@porchnote/core/time';

import type { LocalNotification, PushGateway } from '../../ports/push';
import type { Shelf } from '../../store/shelf';
import { ignore } from '../errors';
import { entriesFor, plan, shownLately, type Ledger, type Wanted } from './plan';

export interface Orders {
  now: Instant;
  /** Whether the system lets the app notify. */
  allowed: boolean;
  wanted: Wanted[];
  /** Told by the open app itself, at once, and so not by the system. */
  inApp: { wanted: Wanted; tell(notification: LocalNotification): void }[];
  /** Its household is still loading, so it is left as it is. */
  isUndecided(notification: LocalNotification): boolean;
  /** Whether one whose time has come should stay. */
  applies(notification: LocalNotification): boolean;
}

const LEDGER = 'ledger';

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export class Tray {
  /** The ledger while the disk refuses it. */
  private unsaved: Ledger | undefined;
  private arranging: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly push: PushGateway,
    private readonly shelf: Shelf,
  ) {}

  async ledger(): Promise<Ledger> {
    return this.unsaved ?? ((await this.shelf.read([LEDGER]))[0] as Ledger | undefined) ?? {};
  }

  /** Asks for its orders only once it is this tab's turn. Resolves to when the next one is due. */
  arrange(ordersNow: () => Orders): Promise<Instant | undefined> {
    const turn = this.shelf.exclusive(async () => {
      const { push } = this;
      const [stored, pending, delivered] = await Promise.all([
        this.ledger(),
        push.pending(),
        push.delivered(),
      ]);
      if (this.shelf.isClosed()) return undefined;
      const orders = ordersNow();
      for (const each of delivered) {
        if (!orders.isUndecided(each) && !orders.applies(each)) await push.dismiss(each.id);
      }
      return this.carryOut(orders, stored, pending);
    });
    this.arranging = turn.catch(ignore);
    return turn;
  }

  /** Takes everything back, shown or not. */
  async empty(): Promise<void> {
    await this.arranging;
    for (const { id } of await this.push.pending()) await this.push.cancel(id);
    for (const { id } of await this.push.delivered()) await this.push.dismiss(id);
  }

  private async carryOut(
    orders: Orders,
    stored: Ledger,
    pending: LocalNotification[],
  ): Promise<Instant | undefined> {
    const { now, allowed, isUndecided, applies } = orders;
    // Android delivers late when it may not use exact alarms, so one that is overdue stays too.
    const kept = pending.filter(
      (each) => allowed && (isUndecided(each) || (each.at <= now && applies(each))),
    );
    const ledger = shownLately(stored, now);
    for (const [key, entry] of Object.entries(stored)) {
      if (kept.some(({ id }) => id === entry.reminder?.id)) ledger[key] = entry;
    }
    const { due, ahead } = plan(orders.wanted, stored, now);
    const waiting = ahead.slice(0, Math.max(0, this.push.capacity - kept.length));
    const handed = [...due, ...waiting].map((wanted) => ({ wanted, worded: wanted.word() }));
    const staying = new Set(
      [...kept, ...handed.slice(due.length).map(({ worded }) => worded)].map(({ id }) => id),
    );
    try {
      for (const { wanted, tell } of orders.inApp) {
        const untold = plan([wanted], stored, now);
        if (untold.due.length + untold.ahead.length === 0) continue;
        tell(wanted.word());
        Object.assign(ledger, entriesFor(wanted, now));
      }
      for (const { id } of pending) if (!staying.has(id)) await this.push.cancel(id);
      for (const { wanted, worded } of handed) {
        const held = wanted.at > now && pending.find(({ id }) => id === worded.id);
        if (!same(held, worded)) await this.push.scheduleLocal(worded);
        Object.assign(ledger, entriesFor(wanted, later(wanted.at, now)));
      }
    } finally {
      if (this.unsaved || !same(ledger, stored)) await this.save(ledger);
    }
    return ahead[0]?.at;
  }

  private async save(ledger: Ledger): Promise<void> {
    this.unsaved = ledger;
    await this.shelf.write([[LEDGER, ledger]]).then(() => (this.unsaved = undefined), ignore);
  }
}
