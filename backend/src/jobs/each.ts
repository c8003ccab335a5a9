import { faultOf } from '../logging';
import type { Deps } from '../services/deps';

/** One household's trouble must not hold up the others. What failed is still due at the next run. */
export async function eachInTurn<T>(
  { log }: Deps,
  job: string,
  things: T[],
  work: (thing: T) => Promise<unknown>,
): Promise<void> {
  for (const thing of things) {
    await work(thing).catch((error) =>
      log.error({ job, fault: faultOf(error) }, 'Part of a job failed'),
    );
  }
}
