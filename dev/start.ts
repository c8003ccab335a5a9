// `npm run dev`: the API with a printing mailer and a demo household, and Expo beside it.
import { join } from 'node:path';
import { pino } from 'pino';
import { startServer } from '../backend/src/server';
import { ensureDatabase } from './database';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/family';
import { ensureDemoSeeded } from './demo/seed';
import { startExpo, waitUntilListening } from './expo';
import { findFreePort } from './ports';
import { printingMailer } from './printingMailer';

/** This computer's address on the local network, for trying the app on a phone. */
const networkHost = process.env.DEV_HOST;
const host = networkHost ? '0.0.0.0' : '127.0.0.1';

function printWelcome(appUrl: string, apiUrl: string, hasDemo: boolean): void {
  const demoLines = [
    `Demo logins, all with the password ${DEMO_PASSWORD}`,
    ...DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(8)} ${email}`),
  ];
  console.log(
    [
      `\nPorchnote is at ${appUrl} (API: ${apiUrl})\n`,
      ...(hasDemo ? demoLines : ['The demo was not seeded: the database already has accounts.']),
      '\nSign-in codes and invite links are printed here. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
}

async function main(): Promise<void> {
  const databaseUrl = await ensureDatabase('porchnote_dev');
  const [appPort, port] = [await findFreePort(8081), await findFreePort(8787)];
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

  const expo = startExpo(appPort, apiUrl, Boolean(networkHost));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  // Expo also exits with code 0 when `appPort` is taken, so only a requested stop is a success.
  expo.on('exit', () => void server.stop().finally(() => process.exit(expo.killed ? 0 : 1)));

  const [hasDemo] = await Promise.all([
    ensureDemoSeeded({
      databaseUrl,
      apiUrl: `http://127.0.0.1:${port}`,
      nextMail: mailer.nextMail,
    }),
    waitUntilListening(expo, appPort),
  ]);
  printWelcome(publicUrl, apiUrl, hasDemo);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
