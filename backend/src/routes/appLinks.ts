// The files by which iOS and Android check that the app may open this server's links.
import { Hono } from 'hono';
import type { Settings } from '../settings';

/** The same as Android's, which are in app.config.js. */
const PATHS = ['/invite/*', '/item/*'];

export function appLinkRoutes({
  iosAppId,
  androidPackage = 'app.porchnote',
  androidFingerprints,
}: Settings): Hono {
  const routes = new Hono().basePath('/.well-known');
  if (iosAppId) {
    const details = [{ appIDs: [iosAppId], components: PATHS.map((path) => ({ '/': path })) }];
    routes.get('/apple-app-site-association', (c) => c.json({ applinks: { details } }));
  }
  if (androidFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    };
    const relation = ['delegate_permission/common.handle_all_urls'];
    routes.get('/assetlinks.json', (c) => c.json([{ relation, target }]));
  }
  return routes;
}
