import type { Session } from './session';

/** Why a session is over. After `expired`, unsent work is kept for the next sign-in. */
export type Ending = 'signedOut' | 'expired';

/** A part of the app that lives as long as a session, such as a queue of photos. */
export interface Extension {
  /** How many things a sign-out would lose. */
  unsentCount?(): number;
  /** Runs at the end of `syncNow`, which waits for it. */
  flush?(): Promise<void>;
  /** The person is no longer in this household: remove what is held of it. */
  forgetHousehold?(householdId: string): Promise<void>;
  /** Ends timers and subscriptions. */
  stop?(): void;
  /** Follows `stop` when the session is over for good. */
  wipe?(ending: Ending): Promise<void>;
}

export type StartExtension<E extends Extension = Extension> = (session: Session) => E;
