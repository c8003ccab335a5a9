import { hash, verify } from '@node-rs/argon2';
import { accountChanged, sendNotices } from '../../repos/notices';
import { endSessionsOf } from '../../repos/sessions';
import { updateAccount, type Account } from '../../repos/users';
import type { Deps } from '../deps';

/** Keyboards differ in how they compose an accented letter. */
const normal = (password: string): string => password.normalize('NFKC');

/** Takes as long without a stored hash, so that its speed says nothing about the account. */
export async function isPassword(
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  if (stored) return verify(stored, normal(password));
  await hash(normal(password));
  return false;
}

/** Signs out every device but the one named. */
export async function replacePassword(
  { db, limits }: Deps,
  account: Account,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hash(normal(password));
  await db.transaction(async (connection) => {
    await updateAccount(connection, account.id, { passwordHash });
    await endSessionsOf(connection, account.id, keptSessionId);
    sendNotices(connection, [accountChanged([account.id])]);
  });
  await limits.clear('passwordGuesses', account.email);
}
