// The signed-in person's profile, cached so that the app starts without a connection.
import { prefsSchema, type User } from '@porchnote/core/api';
import { ROLES } from '@porchnote/core/model';
import { z } from 'zod';

import type { Shelves } from '../store/shelves';

const KEY = 'user';

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
  prefs: prefsSchema,
  households: z.array(z.object({ id: z.string(), name: z.string(), role: z.enum(ROLES) })),
});

export async function readUser({ cache }: Shelves): Promise<User | undefined> {
  const [value] = await cache.read([KEY]);
  return userSchema.safeParse(value).data;
}

export function storeUser({ cache }: Shelves, user: User): Promise<void> {
  return cache.write([[KEY, user]]);
}
