// A deleted account takes its private items, photo, name and address along. Its notes stay.
import { removeMember } from '@porchnote/core/ops/members';
import type { Transaction } from '@porchnote/core/ops/transaction';
import { photosInUse } from '../../repos/households';
import { endSessionsOf } from '../../repos/sessions';
import { deleteAccount, householdsNaming, type Account } from '../../repos/users';
import type { Deps } from '../deps';
import { removeUnusedPhotos } from '../photos';
import { openWriter } from '../write/householdWriter';
import { accountOf } from './user';

/** Refuses an owner, as leaving does. */
function forget(tx: Transaction, { id, email }: Account): void {
  if (tx.member(id)?.status === 'active') removeMember(tx, id);
  for (const invite of tx.all('invites').filter((each) => each.email === email)) {
    const isOpen = invite.status === 'pending' || invite.status === 'expired';
    tx.derive('invites', { ...invite, email: '', status: isOpen ? 'revoked' : invite.status });
  }
  const member = tx.member(id);
  if (!member) return;
  tx.derive('memberships', { ...member, displayName: '', photoUrl: null });
  for (const item of tx.all('items')) {
    if (item.visibility === 'private' && item.createdBy === id) tx.deriveRemoval('items', item.id);
  }
}

export async function eraseAccount(deps: Deps, userId: string): Promise<void> {
  const earlierPhotos = new Map<string, string[]>();
  await deps.db.transaction(async (connection) => {
    const account = await accountOf(connection, userId);
    await endSessionsOf(connection, userId);
    await deleteAccount(connection, account);
    for (const householdId of (await householdsNaming(connection, account)).sort()) {
      const writer = await openWriter(deps, connection, { householdId, userId });
      earlierPhotos.set(householdId, await photosInUse(connection, householdId));
      await writer.run((tx) => forget(tx, account));
    }
  });
  await deps.photoFiles.removeFolder(userId);
  for (const [householdId, paths] of earlierPhotos)
    await removeUnusedPhotos(deps, householdId, paths);
}
