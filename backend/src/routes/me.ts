import { deviceReport, passwordRequest, profileRequest } from '@porchnote/core/api';
import { Hono } from 'hono';
import { jsonBody, photoBody } from '../middleware/input';
import { signedIn } from '../middleware/signedIn';
import type { Services } from '../services';

export function meRoutes(services: Services): Hono {
  const { account } = services;
  const auth = signedIn(services);
  return new Hono()
    .get('/me', auth, async (c) => c.json(await account.read(c.get('caller').userId)))
    .patch('/me', auth, async (c) =>
      c.json(await account.update(c.get('caller').userId, await jsonBody(c, profileRequest))),
    )
    .delete('/me', auth, async (c) => {
      await account.erase(c.get('caller').userId);
      return c.body(null, 204);
    })
    .put('/me/password', auth, async (c) =>
      c.json(await account.setPassword(c.get('caller'), await jsonBody(c, passwordRequest))),
    )
    .put('/me/photo', auth, async (c) =>
      c.json(await account.setPhoto(c.get('caller').userId, await photoBody(c))),
    )
    .delete('/me/photo', auth, async (c) =>
      c.json(await account.setPhoto(c.get('caller').userId, null)),
    )
    .put('/me/device', auth, async (c) => {
      await account.reportDevice(c.get('caller'), await jsonBody(c, deviceReport));
      return c.body(null, 204);
    });
}
