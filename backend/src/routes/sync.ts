import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Op } from '@porchnote/core/api';
import * as field from '@porchnote/core/fields';
import { LIMITS } from '@porchnote/core/limits';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { jsonBody, parameters } from '../middleware/input';
import { signedIn } from '../middleware/signedIn';
import type { Services } from '../services';
import { pageToken } from '../services/sync';

const syncQuery = z
  .object({ householdId: field.id, since: field.instant, page: pageToken })
  .partial();

/** Only what a result needs is checked here. The rules judge the rest of each op by itself. */
const op = z.custom<Op>(
  (value) => ['string', 'number'].includes(typeof Object(value).localId),
  'An op needs a localId.',
);

const opsRequest = z.object({
  householdId: field.id,
  ops: z
    .array(z.unknown())
    .max(LIMITS.opsInBatch, `A batch holds up to ${LIMITS.opsInBatch} ops.`)
    .pipe(z.array(op)),
});

const WORTH_COMPRESSING = 4096;
const compress = promisify(gzip);

/** At the fastest level: rows repeat their keys, so more effort would mostly add waiting. */
async function sendJson(c: Context, json: string): Promise<Response> {
  c.header('Content-Type', 'application/json');
  if (json.length < WORTH_COMPRESSING || !c.req.header('Accept-Encoding')?.includes('gzip'))
    return c.body(json);
  const packed = await compress(json, { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });
  return c.body(packed, 200, { 'Content-Encoding': 'gzip' });
}

export function syncRoutes(services: Services): Hono {
  const auth = signedIn(services);
  return new Hono()
    .get('/sync', auth, async (c) =>
      sendJson(c, await services.sync.page(c.get('caller').userId, parameters(c, syncQuery))),
    )
    .post('/ops', auth, async (c) => {
      const { householdId, ops } = await jsonBody(c, opsRequest);
      return c.json({
        results: await services.ops.apply({ ...c.get('caller'), householdId }, ops),
      });
    });
}
