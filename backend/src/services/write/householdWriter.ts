// The one way that a household's rows change, for ops, routes and jobs alike: take the lock, run
// core's rules over a working set, and store their writes with all that follows from them.
import { Transaction, type Context } from '@porchnote/core/ops/transaction';
import type { Connection, Queries } from '../../db/database';
import { lockHousehold, sendStamp, type HouseholdLock } from '../../repos/ledgers';
import { sendNoticesAfterCommit } from '../../repos/notices';
import { sendWrites } from '../../repos/rowWrites';
import { sendTraces } from '../../repos/traces';
import { WorkingSet } from '../../repos/workingSet';
import type { Deps } from '../deps';
import { lettersFor, postLetters } from '../mail/alerts';
import { Audience } from './audience';
import { noticesFor } from './notices';
import { tracesOf } from './traces';

export type Actor = Pick<Context, 'householdId' | 'userId'>;

export class HouseholdWriter {
  constructor(
    readonly connection: Connection,
    readonly rows: WorkingSet,
    readonly context: Context,
    private readonly at: HouseholdLock,
  ) {}

  /**
   * `decide` applies outcomes to `rows`. It runs several times, so it must have no other effect.
   * A writer stores once.
   */
  async store<T>(decide: () => T): Promise<T> {
    const { connection, rows, context, at } = this;
    const { result, writes, traces, notices, letters } = await rows.settle(() => {
      const result = decide();
      const { writes } = rows;
      const audience = new Audience(rows, context.householdId);
      return {
        result,
        writes,
        traces: tracesOf(writes, audience),
        notices: noticesFor(writes, audience, context),
        letters: lettersFor(rows, rows.alerts, context),
      };
    });
    if (writes.length === 0) return result;
    sendWrites(connection, at, writes);
    sendStamp(connection, at, context.now);
    sendTraces(connection, at, traces, context.now);
    postLetters(connection, letters, context.now);
    sendNoticesAfterCommit(connection, at.transactionId, notices);
    return result;
  }

  /** Stores what one rule writes. Its refusal is thrown. */
  run<T>(rule: (tx: Transaction) => T): Promise<T> {
    return this.store(() => {
      const tx = new Transaction(this.rows, this.context);
      const result = rule(tx);
      this.rows.apply(tx);
      return result;
    });
  }
}

/** The lock, the household, its members and whatever `preload` wants take one round trip. */
export async function openWriter(
  { clock }: Deps,
  connection: Connection,
  { householdId, userId }: Actor,
  preload?: (rows: WorkingSet) => void,
): Promise<HouseholdWriter> {
  const rows = new WorkingSet(connection, householdId);
  preload?.(rows);
  const [at] = await Promise.all([lockHousehold(connection, householdId, userId), rows.load()]);
  const context = { householdId, userId, now: clock.now(), isServer: true };
  return new HouseholdWriter(connection, rows, context, at);
}

/** For work that goes with a rule in one transaction. */
export function withWriter<T>(
  deps: Deps,
  actor: Actor,
  work: (writer: HouseholdWriter) => Promise<T>,
): Promise<T> {
  return deps.db.transaction(async (connection) => work(await openWriter(deps, connection, actor)));
}

export function runRule<T>(deps: Deps, actor: Actor, rule: (tx: Transaction) => T): Promise<T> {
  return withWriter(deps, actor, (writer) => writer.run(rule));
}

/** Asks the rules a question. It takes no lock and stores nothing. */
export function consult<T>(
  deps: Deps,
  actor: Actor,
  question: (tx: Transaction) => T,
  queries: Queries = deps.db,
): Promise<T> {
  const rows = new WorkingSet(queries, actor.householdId);
  const { householdId, userId } = actor;
  const context = { householdId, userId, now: deps.clock.now(), isServer: true };
  return rows.settle(() => question(new Transaction(rows, context)));
}
