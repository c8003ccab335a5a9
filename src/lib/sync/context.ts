// What the parts of the sync engine share within one session.
import type { Instant, Rows, TableName } from '@porchnote/core/model';

import type { Backend } from '../../ports/backend';
import type { Clock } from '../../ports/device';
import type { Outbox } from '../../store/outbox';
import type { SavedMap } from '../../store/savedMap';
import type { Signal } from './signal';

/** Typed text whose op was dropped, kept for copying. */
export interface UnsentText {
  text: string;
  itemId: string | null;
  reason: string;
  writtenAt: Instant;
}

/** Something to tell the person. */
export interface SyncNotice {
  text: string;
  /** Their words went to the list of what couldn't be sent. */
  keptText?: boolean;
}

export type RowChange = {
  [T in TableName]: { table: T; before: Rows[T] | undefined; after: Rows[T] | undefined };
}[TableName];

/** One page of a pull, in confirmed rows. */
export interface Pulled {
  householdId: string;
  changes: RowChange[];
  /** Part of a first or reset sync, whose rows are not news. */
  fresh: boolean;
}

export interface SyncContext {
  userId: string;
  backend: Backend;
  clock: Clock;
  outbox: Outbox;
  unsent: SavedMap<UnsentText>;
  notices: Signal<SyncNotice>;
  pulled: Signal<Pulled>;
  /** Passes a call's outcome on, and notes whether the server could be reached. */
  watch<T>(call: Promise<T>): Promise<T>;
  onAccessLost(householdId: string): void;
}
