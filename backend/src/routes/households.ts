import { householdRequest, roleRequest } from '@porchnote/core/api';
import * as field from '@porchnote/core/fields';
import { Hono } from 'hono';
import { z } from 'zod';
import { jsonBody, parameters } from '../middleware/input';
import { signedIn } from '../middleware/signedIn';
import type { Services } from '../services';

const household = z.object({ householdId: field.id });
const member = household.extend({ userId: field.id });

export function householdRoutes(services: Services): Hono {
  const { households } = services;
  const auth = signedIn(services);
  return new Hono()
    .post('/households', auth, async (c) =>
      c.json(await households.found(c.get('caller').userId, await jsonBody(c, householdRequest))),
    )
    .delete('/households/:householdId', auth, async (c) => {
      await households.erase({ ...c.get('caller'), ...parameters(c, household) });
      return c.body(null, 204);
    })
    .patch('/households/:householdId/members/:userId', auth, async (c) => {
      const { householdId, userId } = parameters(c, member);
      const { role } = await jsonBody(c, roleRequest);
      await households.changeRole({ ...c.get('caller'), householdId }, userId, role);
      return c.body(null, 204);
    })
    .delete('/households/:householdId/members/:userId', auth, async (c) => {
      const { householdId, userId } = parameters(c, member);
      await households.removeMember({ ...c.get('caller'), householdId }, userId);
      return c.body(null, 204);
    });
}
