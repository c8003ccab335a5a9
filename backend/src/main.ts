// The production entry, which is compiled to dist/server/main.mjs.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { smtpMailer } from './adapters/smtpMailer';
import { startServer } from './server';
import { readSettings } from './settings';

const SECRET_LENGTH = 32;
const STOP_WAIT_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino();
  if (settings.authSecret.length < SECRET_LENGTH) {
    logger.warn(`AUTH_SECRET is short. Use ${SECRET_LENGTH} or more random characters.`);
  }
  if (new URL(settings.publicUrl).pathname !== '/') {
    logger.warn('PUBLIC_URL has a path, but the browser app only works at the root of its host.');
  }
  const built = fileURLToPath(new URL('../web', import.meta.url));
  const webDir = existsSync(built) ? built : undefined;
  if (!webDir) logger.warn('dist/web is missing, so only the API is served.');

  const server = await startServer({ settings, mailer: smtpMailer(settings), logger, webDir });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      logger.info({ signal }, 'Stopping');
      setTimeout(() => process.exit(1), STOP_WAIT_MS).unref();
      void server.stop();
    });
  }
  logger.info({ url: server.url }, 'Porchnote is listening');
}

main().catch((error: Error) => {
  console.error(`Porchnote could not start: ${error.message}`);
  process.exit(1);
});
