import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';
import { answerErrors } from './middleware/errors';
import { requestLog } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { appLinkRoutes } from './routes/appLinks';
import { authRoutes } from './routes/auth';
import { householdRoutes } from './routes/households';
import { inviteRoutes } from './routes/invites';
import { meRoutes } from './routes/me';
import { photoRoutes } from './routes/photos';
import { syncRoutes } from './routes/sync';
import { webRoutes } from './routes/web';
import type { Services } from './services';
import type { Settings } from './settings';

export interface AppOptions {
  settings: Settings;
  /** The browser build to serve beside the API. */
  webDir?: string;
  /** Other origins whose pages may call the API. */
  allowedOrigins?: string[];
}

export function createApp(
  services: Services,
  log: Logger,
  { settings, webDir, allowedOrigins }: AppOptions,
): Hono {
  const app = new Hono();
  app.onError(answerErrors(log));
  app.notFound((c) =>
    c.json({ error: { code: 'no_route', message: 'There is nothing at this address.' } }, 404),
  );

  app.use(requestLog(log), securityHeaders(settings.publicUrl));
  if (allowedOrigins) {
    app.use(
      cors({
        origin: allowedOrigins,
        exposeHeaders: ['X-Server-Time', 'Retry-After'],
        maxAge: 3600,
      }),
    );
  }
  app.use(async (c, next) => {
    c.header('Cache-Control', 'no-store');
    c.header('X-Server-Time', services.clock.now());
    await next();
  });

  app.get('/health', async (c) => {
    await services.checkHealth();
    return c.json({ status: 'ok' });
  });
  app.route('/', authRoutes(services, settings.trustedProxyHops ?? 0));
  for (const routes of [meRoutes, householdRoutes, inviteRoutes, syncRoutes, photoRoutes]) {
    app.route('/', routes(services));
  }
  app.route('/', appLinkRoutes(settings));
  if (webDir) app.route('/', webRoutes(webDir));
  return app;
}
