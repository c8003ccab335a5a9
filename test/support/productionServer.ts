// The compiled server as `npm start` runs it, in a process of its own. Build it first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { AUTH_SECRET, MAIL_FROM, surroundingsFor, type Surroundings } from './surroundings';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function launch(entry: string, env: Record<string, string | undefined>, logs: string[]) {
  const child = spawn(process.execPath, [entry], { env: { ...process.env, ...env } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logs.push(line);
        if (line.includes('is listening')) resolve();
      });
    }
    void exited.then((code) =>
      reject(new Error(`The server ended with ${code}:\n${logs.join('\n')}`)),
    );
  });
  return { child, exited };
}

interface Options {
  /** Another server, whose database, mailbox and photos this one shares. */
  beside?: Surroundings;
  env?: Record<string, string | undefined>;
  entry?: string;
}

export async function startProductionServer({
  beside,
  env,
  entry = 'dist/server/main.mjs',
}: Options = {}) {
  const { dispose, ...surroundings } = await surroundingsFor(beside);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const logs: string[] = [];
  const settings = {
    DATABASE_URL: surroundings.database.url,
    SMTP_URL: surroundings.mailbox.url,
    PHOTO_DIR: surroundings.photoDir,
    MAIL_FROM,
    AUTH_SECRET,
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    ...env,
  };
  let running = await launch(entry, settings, logs).catch(async (error) => {
    await dispose();
    throw error;
  });

  /** Ends the process, keeps its data, and gives its exit code. */
  function kill(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal);
    return running.exited;
  }

  return {
    ...surroundings,
    url,
    port,
    logs,
    pid: () => running.child.pid!,
    kill,
    /** Starts it again on the same port, after `kill`. */
    async restart() {
      running = await launch(entry, settings, logs);
    },
    stop: () => kill().finally(dispose),
  };
}
