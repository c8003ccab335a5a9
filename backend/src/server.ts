// Puts a server together from what an entry point hands in.
import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { pino, type Logger } from 'pino';
import { PhotoFiles } from './adapters/photoFiles';
import { Secrets } from './adapters/secrets';
import { createApp, type AppOptions } from './app';
import { Database } from './db/database';
import { Listener } from './db/listener';
import { prepareDatabase } from './db/migrate';
import { upkeep } from './jobs/upkeep';
import { startWorker, sweep, workerLogger } from './jobs/worker';
import type { Clock, Mailer } from './ports';
import { recordLulls } from './repos/ledgers';
import { NOTICE_CHANNEL } from './repos/notices';
import { serveLive } from './routes/live';
import { createServices } from './services';
import type { Deps } from './services/deps';
import { RateLimits } from './services/rateLimits';
import { runWithSetting } from './settings';

export interface ServerOptions extends AppOptions {
  mailer: Mailer;
  clock?: Clock;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  port: number;
  /** Does whatever timed work is due by the clock, without waiting for its turn. */
  runJobs(): Promise<void>;
  /** Lets requests and jobs in hand finish, then lets go of everything. */
  stop(): Promise<void>;
}

/** Longer than proxies keep an idle connection, so that they never reuse one that is closing. */
const KEEP_ALIVE_MS = 125_000;
const DRAIN_MS = 5000;

const systemClock: Clock = { now: () => new Date().toISOString() };

function createDeps({
  settings,
  mailer,
  clock = systemClock,
  logger = pino(),
}: ServerOptions): Deps {
  const db = new Database(settings.databaseUrl);
  const secrets = new Secrets(settings.authSecret, clock);
  const limits = new RateLimits(db, secrets);
  const photoFiles = new PhotoFiles(settings.photoDir);
  return {
    db,
    clock,
    log: logger,
    mailer,
    secrets,
    limits,
    photoFiles,
    publicUrl: settings.publicUrl,
  };
}

async function drain(http: Server): Promise<void> {
  const closing = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closing);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, photoDir, host, port } = options.settings;
  const deps = createDeps(options);
  const services = createServices(deps);
  const app = createApp(services, deps.log, options);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(app.fetch));
  const listener = new Listener(databaseUrl, NOTICE_CHANNEL, services.live);

  const started: (() => unknown)[] = [() => deps.db.close(), () => listener.stop()];
  const stop = async (): Promise<void> => {
    for (const undo of started.splice(0).reverse()) await undo();
  };
  try {
    await runWithSetting('PHOTO_DIR', async () => {
      await mkdir(photoDir, { recursive: true });
      await access(photoDir, constants.W_OK);
    });
    await runWithSetting('DATABASE_URL', () =>
      prepareDatabase(databaseUrl, workerLogger(deps.log)),
    );
    await recordLulls(deps.db);
    await listener.start();
    started.push(await startWorker(deps, databaseUrl));
    started.push(() => drain(http), serveLive(http, services.live));
    await runWithSetting('HOST and PORT', () => once(http.listen(port, host), 'listening'));
  } catch (error) {
    await stop();
    throw error;
  }

  const bound = (http.address() as AddressInfo).port;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${bound}`,
    port: bound,
    runJobs: () => upkeep(deps).then(() => sweep(deps)),
    stop,
  };
}
