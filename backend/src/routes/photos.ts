import { randomUUID } from 'node:crypto';
import * as field from '@porchnote/core/fields';
import { Hono } from 'hono';
import { z } from 'zod';
import { parameters, photoBody } from '../middleware/input';
import { signedIn } from '../middleware/signedIn';
import type { Services } from '../services';

const upload = z.object({
  itemId: field.id,
  id: field.id.default(() => randomUUID()),
  noteId: field.id.nullable().default(null),
});
const photo = z.object({ id: field.id, size: z.enum(['full', 'thumb']).default('full') });
const portrait = photo.extend({ userId: field.id });

/** The app keeps its own copies, and removes them when access ends. An HTTP cache would not. */
const JPEG_HEADERS = { 'Content-Type': 'image/jpeg', 'Cache-Control': 'private, no-store' };

export function photoRoutes(services: Services): Hono {
  const { photos } = services;
  const auth = signedIn(services);
  return new Hono()
    .post('/items/:itemId/attachments', auth, async (c) =>
      c.json(
        await photos.attach(c.get('caller').userId, parameters(c, upload), await photoBody(c)),
      ),
    )
    .get('/attachments/:id', auth, async (c) => {
      const { id, size } = parameters(c, photo);
      return c.body(
        await photos.readAttachment(c.get('caller').userId, id, size),
        200,
        JPEG_HEADERS,
      );
    })
    .get('/users/:userId/photos/:id', auth, async (c) => {
      const { userId, id, size } = parameters(c, portrait);
      return c.body(
        await photos.readPortrait(c.get('caller').userId, userId, id, size),
        200,
        JPEG_HEADERS,
      );
    });
}
