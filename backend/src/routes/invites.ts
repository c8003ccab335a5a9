import { inviteRequest } from '@porchnote/core/api';
import { byId } from '@porchnote/core/ops/guards';
import { Hono } from 'hono';
import { z } from 'zod';
import { jsonBody, parameters } from '../middleware/input';
import { signedIn } from '../middleware/signedIn';
import type { Services } from '../services';

const tokenRequest = z.object({ token: z.string().trim().toLowerCase() });

export function inviteRoutes(services: Services): Hono {
  const { invites } = services;
  const auth = signedIn(services);
  return new Hono()
    .post('/invites', auth, async (c) =>
      c.json(await invites.create(c.get('caller').userId, await jsonBody(c, inviteRequest))),
    )
    .post('/invites/:id/resend', auth, async (c) =>
      c.json(await invites.resend(c.get('caller').userId, parameters(c, byId).id)),
    )
    .delete('/invites/:id', auth, async (c) => {
      await invites.revoke(c.get('caller').userId, parameters(c, byId).id);
      return c.body(null, 204);
    })
    .post('/invites/preview', async (c) => {
      const { token } = await jsonBody(c, tokenRequest);
      return c.json(await invites.preview(token));
    })
    .post('/invites/accept', auth, async (c) => {
      const { token } = await jsonBody(c, tokenRequest);
      return c.json(await invites.accept(c.get('caller').userId, token));
    })
    .post('/invites/decline', async (c) => {
      const { token } = await jsonBody(c, tokenRequest);
      await invites.decline(token);
      return c.body(null, 204);
    });
}
