// Slow housekeeping. Each part works from what is stored and from the clock, so it catches up after
// downtime, and running it twice does no harm.
import { LIMITS } from '@porchnote/core/limits';
import type { Instant } from '@porchnote/core/model';
import { extendSeries } from '@porchnote/core/ops/expansion';
import { addMs, DAY_MS, dayOf } from '@porchnote/core/time';
import { deletedBefore, photosInUse, repeatingItemIds } from '../repos/households';
import { lapsedInvites } from '../repos/invites';
import { listTended, markTended, type Tended } from '../repos/ledgers';
import { forgetVerdicts } from '../repos/opResults';
import { forgetRateCounts } from '../repos/rateCounts';
import { endIdleSessions } from '../repos/sessions';
import { forgetCodes } from '../repos/signInCodes';
import { forgetTraces } from '../repos/traces';
import type { Deps } from '../services/deps';
import { currentInvite } from '../services/invites';
import { removeUnusedPhotos } from '../services/photos';
import { runRule, withWriter } from '../services/write/householdWriter';
import { eachInTurn } from './each';

const SESSION_IDLE_DAYS = 365;
/** Longer than a session can lie idle, so that no signed-in device can replay a forgotten op. */
const VERDICT_DAYS = 400;
/** Few enough that the family's own writes never wait long for the lock. */
const SERIES_AT_ONCE = 50;

const daysAgo = ({ clock }: Deps, days: number): Instant => addMs(clock.now(), -days * DAY_MS);

async function expireInvites(deps: Deps): Promise<void> {
  await eachInTurn(
    deps,
    'invites',
    await lapsedInvites(deps.db, deps.clock.now()),
    ({ id, householdId }) =>
      runRule(deps, { householdId, userId: null }, (tx) =>
        tx.derive('invites', currentInvite(tx, id)),
      ),
  );
}

async function purge(deps: Deps, table: 'items' | 'notes'): Promise<void> {
  const before = daysAgo(deps, LIMITS.purgeDays);
  await eachInTurn(
    deps,
    'purge',
    await deletedBefore(deps.db, table, before),
    async ({ householdId, ids }) => {
      const earlierPhotos = await photosInUse(deps.db, householdId);
      await runRule(deps, { householdId, userId: null }, (tx) => {
        for (const id of ids) {
          const deletedAt = tx.get(table, id)?.deletedAt;
          if (deletedAt && deletedAt < before) tx.deriveRemoval(table, id);
        }
      });
      await removeUnusedPhotos(deps, householdId, earlierPhotos);
    },
  );
}

/** Once in each of the household's own days. */
async function tend(deps: Deps, { householdId, timeZone, tendedAt }: Tended): Promise<void> {
  const now = deps.clock.now();
  const from = dayOf(tendedAt, timeZone);
  if (from >= dayOf(now, timeZone)) return;
  const actor = { householdId, userId: null };

  const ids = await repeatingItemIds(deps.db, householdId, from);
  for (let start = 0; start < ids.length; start += SERIES_AT_ONCE) {
    await runRule(deps, actor, (tx) => {
      for (const id of ids.slice(start, start + SERIES_AT_ONCE)) {
        const item = tx.get('items', id);
        if (item && !item.deletedAt) extendSeries(tx, item, from);
      }
    });
  }

  // Files of uploads that failed halfway. A newer one may still be getting its row.
  await removeUnusedPhotos(
    deps,
    householdId,
    await deps.photoFiles.savedBefore(householdId, daysAgo(deps, 1)),
  );

  await withWriter(deps, actor, async ({ connection }) => {
    await forgetTraces(connection, householdId, daysAgo(deps, LIMITS.purgeDays));
    await markTended(connection, householdId, now);
  });
}

export async function upkeep(deps: Deps): Promise<void> {
  const { db, clock } = deps;
  await eachInTurn(deps, 'tend', await listTended(db), (household) => tend(deps, household));
  await expireInvites(deps);
  await purge(deps, 'items');
  await purge(deps, 'notes');
  await db.transaction((connection) =>
    endIdleSessions(connection, daysAgo(deps, SESSION_IDLE_DAYS)),
  );
  await forgetVerdicts(db, daysAgo(deps, VERDICT_DAYS));
  await forgetCodes(db, clock.now());
  await forgetRateCounts(db);
}
