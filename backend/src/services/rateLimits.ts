// Limits are counted in PostgreSQL, so they hold across processes. Those for an address guard one
// account or inbox. Those for an IP are wide, since a whole school or carrier can share one.
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Secrets } from '../adapters/secrets';
import type { Database } from '../db/database';
import { rateCounter } from '../repos/rateCounts';
import { Failure } from './failure';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

const RATES = {
  codesToAddress: { points: 10, duration: 15 * MINUTE, what: 'codes for this address' },
  codesFromIp: { points: 5000, duration: HOUR, what: 'codes from this network' },
  codeGuesses: { points: 50, duration: 24 * HOUR, what: 'wrong codes' },
  passwordGuesses: { points: 15, duration: 15 * MINUTE, what: 'wrong passwords' },
  signInsFromIp: { points: 10_000, duration: HOUR, what: 'sign-ins from this network' },
  invitesFromUser: { points: 200, duration: 24 * HOUR, what: 'invitations' },
  invitesToAddress: { points: 10, duration: HOUR, what: 'invitations to this address' },
};

type Rate = keyof typeof RATES;

function tooMany(what: string, waitMs: number): Failure {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const [count, unit] =
    seconds > HOUR ? [Math.ceil(seconds / HOUR), 'hour'] : [Math.ceil(seconds / MINUTE), 'minute'];
  const message = `Too many ${what}. Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`;
  return new Failure(429, 'rate_limited', message, { 'Retry-After': String(seconds) });
}

export class RateLimits {
  constructor(
    private readonly db: Database,
    private readonly secrets: Secrets,
  ) {}

  /** Counts one use, and throws a 429 when it is one too many. */
  async spend(rate: Rate, ...who: string[]): Promise<void> {
    try {
      await rateCounter(this.db, RATES[rate]).consume(this.secrets.hash(rate, ...who));
    } catch (error) {
      throw error instanceof RateLimiterRes ? tooMany(RATES[rate].what, error.msBeforeNext) : error;
    }
  }

  /** Counts a guess before it is checked, so that guesses can't race. A right one clears the count. */
  async guess(rate: Rate, email: string, check: () => Promise<boolean>): Promise<boolean> {
    await this.spend(rate, email);
    const isRight = await check();
    if (isRight) await this.clear(rate, email);
    return isRight;
  }

  async clear(rate: Rate, who: string): Promise<void> {
    await rateCounter(this.db, RATES[rate]).delete(this.secrets.hash(rate, who));
  }
}
