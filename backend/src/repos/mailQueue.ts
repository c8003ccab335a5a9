// Mail is queued in the transaction that calls for it, so it goes out if and only if that commits.
import type { Instant } from '@porchnote/core/model';
import { eq, lte } from 'drizzle-orm';
import type { Connection, Queries } from '../db/database';
import { waitingLetters, type Letter } from '../db/schema/bookkeeping';

export type { Letter };

/** Mail with a code or a token in it waits encrypted. */
export type MailJob = { sealed: string } | { letter: Letter };

export function queueMail(connection: Connection, job: MailJob): void {
  connection.send(`select from graphile_worker.add_job('mail', $1)`, [JSON.stringify(job)]);
}

/**
 * Frees mail that a process was sending when it died, which the queue would leave locked for hours.
 * A living process gives up on SMTP much sooner than this.
 */
export async function freeAbandonedMail(queries: Queries): Promise<void> {
  await queries.query(`select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs where task_identifier = 'mail' and locked_at < now() - interval '3 min'`);
}

/** Does nothing when a letter with this id is waiting, or was sent. */
export function holdLetter(
  connection: Connection,
  id: string,
  letter: Letter,
  dueAt: Instant,
): void {
  connection.send(
    `insert into waiting_letters (id, item_id, letter, due_at) values ($1, $2, $3, $4)
      on conflict do nothing`,
    [id, letter.itemId, JSON.stringify(letter), dueAt],
  );
}

/** Locks what it finds, so that two processes can't both take it. */
export async function takeDueLetter(
  { orm }: Connection,
  now: Instant,
): Promise<{ id: string; letter: Letter } | undefined> {
  const { dueAt } = waitingLetters;
  const [due] = await orm
    .select()
    .from(waitingLetters)
    .where(lte(dueAt, now))
    .orderBy(dueAt)
    .limit(1)
    .for('update');
  return due;
}

export async function closeLetter(
  { orm }: Connection,
  id: string,
  wasSent: boolean,
): Promise<void> {
  const thisOne = eq(waitingLetters.id, id);
  if (wasSent) await orm.update(waitingLetters).set({ dueAt: null }).where(thisOne);
  else await orm.delete(waitingLetters).where(thisOne);
}
