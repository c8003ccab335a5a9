// The real server in the test's own process, on a clock that the test can move.
import { pino } from 'pino';
import { smtpMailer } from '../../backend/src/adapters/smtpMailer';
import { startServer, type ServerOptions } from '../../backend/src/server';
import type { Settings } from '../../backend/src/settings';
import { AUTH_SECRET, MAIL_FROM, surroundingsFor, type Surroundings } from './surroundings';
import { until } from './until';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** It keeps running from wherever it is put. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset).toISOString(),
    advance: (ms: number) => void (offset += ms),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
  };
}

interface Options extends Pick<ServerOptions, 'webDir' | 'allowedOrigins'> {
  /** Another server, whose database, mailbox, photos and clock this one shares. */
  beside?: Surroundings & { clock?: ReturnType<typeof movableClock> };
  settings?: Partial<Settings>;
}

export async function startTestServer({ beside, settings, ...options }: Options = {}) {
  const { dispose, ...surroundings } = await surroundingsFor(beside);
  const { database, mailbox, photoDir } = surroundings;
  const clock = beside?.clock ?? movableClock();
  const logs: string[] = [];
  const server = await startServer({
    ...options,
    clock,
    logger: pino({}, { write: (line) => logs.push(line) }),
    mailer: smtpMailer({ smtpUrl: mailbox.url, mailFrom: MAIL_FROM }),
    settings: {
      databaseUrl: database.url,
      authSecret: AUTH_SECRET,
      publicUrl: 'http://porchnote.test',
      photoDir,
      host: '127.0.0.1',
      port: 0,
      ...settings,
    },
  }).catch(async (error) => {
    await dispose();
    throw error;
  });

  /** Waits until all queued mail has been sent or dropped. */
  const mailSettled = () =>
    until('the mail queue to empty', async () => {
      const waiting = await database.sql(
        `select from graphile_worker.jobs where task_identifier = 'mail'`,
      );
      return waiting.length === 0;
    });

  return {
    ...surroundings,
    url: server.url,
    port: server.port,
    clock,
    logs,
    /** The lines that were logged as errors. */
    errors: () => logs.filter((line) => JSON.parse(line).level >= 50),
    mailSettled,
    /** Runs every job that the clock makes due, and waits for its mail. */
    runJobs: () => server.runJobs().then(mailSettled),
    stop: () => server.stop().finally(dispose),
  };
}
