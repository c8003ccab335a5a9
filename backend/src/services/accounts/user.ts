// An account, as its owner and their households see it.
import type { User } from '@porchnote/core/api';
import type { Profile } from '@porchnote/core/ops/members';
import type { Queries } from '../../db/database';
import { findAccount, householdsOf, type Account } from '../../repos/users';
import { signedOut } from '../failure';

export async function accountOf(queries: Queries, userId: string): Promise<Account> {
  const account = await findAccount(queries, 'id', userId);
  if (!account) throw signedOut();
  return account;
}

export function profileOf({ id, displayName, photoId }: Account): Profile {
  return { id, displayName, photoUrl: photoId && `/users/${id}/photos/${photoId}` };
}

export async function userOf(queries: Queries, account: Account): Promise<User> {
  const { id, email, createdAt, prefs, passwordHash } = account;
  const households = await householdsOf(queries, id);
  return {
    ...profileOf(account),
    email,
    createdAt,
    hasPassword: passwordHash !== null,
    prefs,
    households,
  };
}
