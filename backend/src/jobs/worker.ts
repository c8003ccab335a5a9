// Background work, queued in PostgreSQL so that each job goes to one of the running processes.
import { Logger as WorkerLogger, run, type Task } from 'graphile-worker';
import type { Logger } from 'pino';
import { createPool } from '../db/database';
import { faultOf } from '../logging';
import { freeAbandonedMail, type MailJob } from '../repos/mailQueue';
import type { Deps } from '../services/deps';
import { deliverMail, releaseLetters } from './mail';
import { settleReminders } from './reminders';
import { upkeep } from './upkeep';

const SWEEP_MS = 10_000;

/** A sweep schedules its successor. Cron only restarts that chain, should it ever break. */
const CRONTAB = `
* * * * * sweep ?jobKey=sweep&max=1
5 * * * * upkeep ?jobKey=upkeep&max=3`;

export async function sweep(deps: Deps): Promise<void> {
  await settleReminders(deps);
  await releaseLetters(deps);
  await freeAbandonedMail(deps.db);
}

/** Passes on the queue's warnings and errors, without the jobs' payloads. */
export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    // It advises a connection for each job, but these jobs spend their time waiting for SMTP.
    if (message.includes('maxPoolSize')) return;
    if (['error', 'warning'].includes(level)) log.warn(message.split('\n')[0]);
  });
}

/** The queue stores and logs a failed job's error, so only what is safe to keep is thrown on. */
function task(log: Logger, work: Task): Task {
  return async (payload, helpers) => {
    try {
      await work(payload, helpers);
    } catch (error) {
      const fault = faultOf(error);
      log.warn({ job: helpers.job.task_identifier, fault }, 'A job failed');
      throw new Error(fault.code ?? fault.type);
    }
  };
}

/** Returns what stops it. */
export async function startWorker(
  deps: Deps,
  connectionString: string,
): Promise<() => Promise<void>> {
  const pgPool = createPool({ connectionString, max: 3 });
  const runner = await run({
    pgPool,
    concurrency: 8,
    noHandleSignals: true,
    logger: workerLogger(deps.log),
    crontab: CRONTAB,
    // Batched results are retried, so a job that ends while the database is away isn't run again.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      mail: task(deps.log, (job) => deliverMail(deps, job as MailJob)),
      upkeep: task(deps.log, () => upkeep(deps)),
      sweep: task(deps.log, async (_, { addJob }) => {
        await addJob(
          'sweep',
          {},
          { jobKey: 'sweep', maxAttempts: 1, runAt: new Date(Date.now() + SWEEP_MS) },
        );
        await sweep(deps);
      }),
    },
  });
  for (const job of ['sweep', 'upkeep'])
    await runner.addJob(job, {}, { jobKey: job, maxAttempts: 1 });
  return () => runner.stop().finally(() => pgPool.end());
}
