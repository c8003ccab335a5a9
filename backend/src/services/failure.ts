// The ways a request fails, beside core's refusals.
import { sqlState } from '../db/database';

export class Failure extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 410 | 413 | 415 | 422 | 429,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const signedOut = (): Failure => new Failure(401, 'unauthorized', 'Sign in to continue.');
export const notFound = (message: string): Failure => new Failure(404, 'not_found', message);

/** Bad data, a broken constraint, a policy's refusal or a limit passed, by SQLSTATE class. */
const LASTING_STATES = /^(21|22|23|42501|54)/;

/** Whether the same work would fail again, as opposed to a lost connection or a full disk. */
export function isLasting(error: unknown): boolean {
  const state = sqlState(error);
  if (state) return LASTING_STATES.test(state);
  return error instanceof RuleCrash || error instanceof TypeError || error instanceof RangeError;
}

/** One of core's rules threw something other than a refusal. */
export class RuleCrash extends Error {}
