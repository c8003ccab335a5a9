import { lt } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/accounts';

/** Allows `points` uses of a key in `duration` seconds. */
export function rateCounter(
  db: Database,
  { points, duration }: { points: number; duration: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    points,
    duration,
    storeClient: db.client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** By the machine's clock, which is the one that the library counts by. */
export async function forgetRateCounts({ orm }: Database): Promise<void> {
  await orm.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
