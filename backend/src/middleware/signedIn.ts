import type { MiddlewareHandler } from 'hono';
import type { Caller } from '../adapters/secrets';
import type { Services } from '../services';

export function signedIn({
  authenticator,
}: Services): MiddlewareHandler<{ Variables: { caller: Caller } }> {
  return async (c, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '') ?? [];
    c.set('caller', await authenticator.authenticateToken(token));
    await next();
  };
}
