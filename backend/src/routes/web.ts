// The browser build. Any address that is not a file is one of the app's screens.
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';

/** A name that holds a hash of the file's content. */
const HASHED = /[.-][0-9a-f]{8,}(@\dx)?\.\w+$/;
const FILE = /\.\w+$/;
const API =
  /^\/(auth|me|households|invites|items|attachments|users|sync|ops|live|\.well-known)(\/|$)/;

export function webRoutes(root: string): Hono {
  const revalidate = etag();
  const caching: MiddlewareHandler = async (c, next) => {
    const isHashed = HASHED.test(c.req.path);
    await (isHashed ? next() : revalidate(c, next));
    c.header(
      'Cache-Control',
      isHashed && c.res.ok ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  };
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono().get('*', caching, serveStatic({ root, precompressed: true }), (c, next) =>
    FILE.test(c.req.path) || API.test(c.req.path) ? next() : page(c, next),
  );
}
