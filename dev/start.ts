// `npm run dev`: the API with a printing mailer and a demo household, and Expo beside it.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { pino } from 'pino';
import { startServer } from '../backend/src/server';
import { ensureDatabase, runSql } from './database';
import { seedCare } from './demo/care';
import { DEMO_LOGINS, DEMO_PASSWORD, gatherFamily } from './demo/family';
import { seedWeek } from './demo/week';
import { startExpo, untilServing } from './expo';
import { printingMailer } from './printingMailer';

/** This computer's address on the local network, for trying the app on a phone. */
const networkHost = process.env.DEV_HOST;
const host = networkHost ? '0.0.0.0' : '127.0.0.1';

async function freePortFrom(port: number): Promise<number> {
  const probe = createServer().listen(port, host);
  const free = await once(probe, 'listening').catch(() => null);
  if (!free) return freePortFrom(port + 1);
  await once(probe.close(), 'close');
  return port;
}

function printWelcome(appUrl: string, apiUrl: string): void {
  const logins = DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(8)} ${email}`);
  console.log(
    [
      `\nPorchnote is at ${appUrl} (API: ${apiUrl})\n`,
      `Demo logins, all with the password ${DEMO_PASSWORD}`,
      ...logins,
      '\nSign-in codes and invite links are printed here. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
}

async function main(): Promise<void> {
  const databaseUrl = await ensureDatabase('porchnote_dev');
  const [appPort, port] = [await freePortFrom(8081), await freePortFrom(8787)];
  const [publicUrl, apiUrl] = [appPort, port].map(
    (each) => `http://${networkHost ?? 'localhost'}:${each}`,
  ) as [string, string];
  const mailer = printingMailer();
  const server = await startServer({
    settings: {
      databaseUrl,
      publicUrl,
      host,
      port,
      authSecret: 'a secret for development and nothing else',
      photoDir: join(__dirname, '.data', 'photos'),
    },
    mailer,
    logger: pino({ level: 'warn' }),
    allowedOrigins: [publicUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  });

  const isEmpty = (await runSql(databaseUrl, 'select from users limit 1')).length === 0;
  if (isEmpty) {
    const family = await gatherFamily(`http://127.0.0.1:${port}`, mailer.nextMail);
    await seedWeek(family);
    await seedCare(family);
  }

  const expo = startExpo(appPort, apiUrl, Boolean(networkHost));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.on('exit', (code) => void server.stop().finally(() => process.exit(code ?? 0)));
  await untilServing(`http://localhost:${appPort}`);
  printWelcome(publicUrl, apiUrl);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
