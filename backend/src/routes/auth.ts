import { codeRequest, verifyRequest } from '@porchnote/core/api';
import { Hono } from 'hono';
import { z } from 'zod';
import { clientIp, jsonBody } from '../middleware/input';
import type { Services } from '../services';

const refreshRequest = z.object({ refreshToken: z.string() });

export function authRoutes({ signIn }: Services, trustedProxyHops: number): Hono {
  return new Hono()
    .post('/auth/code', async (c) => {
      const { email } = await jsonBody(c, codeRequest);
      await signIn.sendCode(email, clientIp(c, trustedProxyHops));
      return c.body(null, 204);
    })
    .post('/auth/verify', async (c) => {
      const request = await jsonBody(c, verifyRequest);
      return c.json(await signIn.verify(request, clientIp(c, trustedProxyHops)));
    })
    .post('/auth/refresh', async (c) => {
      const { refreshToken } = await jsonBody(c, refreshRequest);
      return c.json(await signIn.refresh(refreshToken));
    })
    .post('/auth/sign-out', async (c) => {
      const { refreshToken } = await jsonBody(c, refreshRequest);
      await signIn.signOut(refreshToken);
      return c.body(null, 204);
    });
}
