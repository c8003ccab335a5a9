// One person's unsent ops in the order they were made, each under a key of its own on disk.
import type { Op } from '@porchnote/core/api';
import type { Change } from '@porchnote/core/ops/apply';
import { MINUTE_MS, toInstant } from '@porchnote/core/time';
import { z } from 'zod';

import { ignore } from '../lib/errors';
import type { Ports } from '../ports';
import type { Shelf } from './shelf';

export interface Queued extends Op {
  householdId: string;
  order: number;
  /** The device's own time of the op, kept while `createdAt` is only an estimate. */
  madeAt?: number;
  /** Not stored: after a restart every op is sent again, and the server knows its `localId`. */
  stage: 'saving' | 'waiting' | 'acknowledged';
}

const storedOp = z.object({
  localId: z.string(),
  householdId: z.string(),
  table: z.string(),
  op: z.string(),
  payload: z.unknown(),
  createdAt: z.iso.datetime(),
  order: z.number(),
  madeAt: z.number().optional(),
});

/** The last known clock offset, and the latest time that an op was given with it. */
const timing = z.object({ offset: z.number(), floor: z.number() }).catch({ offset: 0, floor: 0 });
const TIMING_KEY = 'timing';

export class Outbox {
  private ops: Queued[] = [];
  /** Every op that this tab has held, so that one still on disk is not taken up twice. */
  private readonly known = new Set<string>();
  private timing = { offset: 0, floor: 0 };

  constructor(
    private readonly shelf: Shelf,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
    private readonly clockOffset: () => number | null,
  ) {}

  all(): readonly Queued[] {
    return this.ops;
  }

  of(householdId: string): Queued[] {
    return this.ops.filter((op) => op.householdId === householdId);
  }

  /** Takes up the ops on disk. One that has left the disk was settled by another tab. */
  async load(): Promise<void> {
    const waiting = this.ops.filter(({ stage }) => stage === 'waiting');
    const keys = new Set(await this.shelf.keys());
    const unknown = [...keys].filter((key) => key !== TIMING_KEY && !this.known.has(key));
    const [storedTiming, ...values] = await this.shelf.read([TIMING_KEY, ...unknown]);
    const { offset, floor } = timing.parse(storedTiming);
    this.timing = { offset, floor: Math.max(floor, this.timing.floor) };
    for (const op of waiting) if (!keys.has(op.localId)) op.stage = 'acknowledged';
    this.hold(
      values.flatMap((value) => {
        const { data } = storedOp.safeParse(value);
        return data && !this.known.has(data.localId) ? { ...data, stage: 'waiting' as const } : [];
      }),
    );
  }

  /** Gives changes their ids, and times on the server's clock that never go backwards. */
  stamp(householdId: string, changes: readonly Change[]): Queued[] {
    const exact = this.correctTimes();
    const now = this.ports.clock.now();
    const last = this.ops[this.ops.length - 1];
    const floor = Math.max(this.timing.floor, last ? Date.parse(last.createdAt) : 0);
    const time = Math.max(now + this.timing.offset, floor + 1);
    const order = Math.max(now, (last?.order ?? 0) + 1);
    if (exact) this.timing.floor = time + changes.length - 1;
    return changes.map((change, index) => ({
      ...change,
      localId: this.ports.newId(),
      householdId,
      createdAt: toInstant(time + index),
      order: order + index,
      madeAt: exact ? undefined : now,
      stage: 'saving',
    }));
  }

  /** Holds the ops at once and resolves when they are on disk. If that fails, they are let go. */
  async add(ops: Queued[]): Promise<void> {
    this.hold(ops);
    try {
      await this.store(ops);
    } catch (error) {
      this.release(ops);
      throw error;
    }
    for (const op of ops) op.stage = 'waiting';
    this.shelf.tellOtherTabs();
  }

  /** Turns estimated times into exact ones. False while the server has not been heard from. */
  correctTimes(): boolean {
    const offset = this.clockOffset();
    if (offset === null) return false;
    const firstEstimate = this.ops.findIndex(({ madeAt }) => madeAt !== undefined);
    if (firstEstimate < 0 && offset === this.timing.offset) return true;
    let { floor } = this.timing;
    const corrected = firstEstimate < 0 ? [] : this.ops.slice(firstEstimate);
    for (const op of corrected) {
      const own = op.madeAt === undefined ? Date.parse(op.createdAt) : op.madeAt + offset;
      floor = Math.max(floor + 1, own);
      op.createdAt = toInstant(floor);
      op.madeAt = undefined;
    }
    this.timing = { offset, floor };
    // Should this fail, the next start corrects them again.
    this.store(corrected.filter(({ stage }) => stage === 'waiting')).catch(ignore);
    return true;
  }

  /**
   * For just after a reply, when the offset can be trusted. The server caps an op's time at its
   * own, so a clock that once jumped ahead need not keep every later op in the future.
   */
  returnToPresent(): void {
    const serverNow = this.ports.clock.now() + (this.clockOffset() ?? 0);
    if (this.timing.floor > serverNow + MINUTE_MS) {
      this.timing.floor = serverNow;
      this.store([]).catch(ignore);
    }
  }

  /** Takes ops out of memory. They stay on disk until they are erased. */
  release(ops: readonly Queued[]): void {
    const released = new Set(ops);
    this.ops = this.ops.filter((op) => !released.has(op));
  }

  async erase(ops: readonly Queued[]): Promise<void> {
    if (ops.length === 0) return;
    await this.shelf.write(ops.map(({ localId }) => [localId, undefined]));
    this.shelf.tellOtherTabs();
  }

  private store(ops: Queued[]): Promise<void> {
    const entries = ops.map((op) => [op.localId, { ...op, stage: undefined }] as const);
    return this.shelf.write([...entries, [TIMING_KEY, this.timing]]);
  }

  private hold(ops: Queued[]): void {
    for (const { localId } of ops) this.known.add(localId);
    this.ops = [...this.ops, ...ops].sort((a, b) => a.order - b.order);
  }
}
