import { randomUUID } from 'node:crypto';
import type { HouseholdRequest } from '@porchnote/core/api';
import type { Household, Role } from '@porchnote/core/model';
import { foundHousehold } from '@porchnote/core/ops/household';
import { changeRole, removeMember, requireOwner } from '@porchnote/core/ops/members';
import { deleteHousehold } from '../repos/households';
import { accountChanged, sendNotices } from '../repos/notices';
import { accountOf, profileOf } from './accounts/user';
import type { Deps } from './deps';
import { runRule, withWriter, type Actor } from './write/householdWriter';

export class HouseholdService {
  constructor(private readonly deps: Deps) {}

  async found(userId: string, request: HouseholdRequest): Promise<Household> {
    const owner = profileOf(await accountOf(this.deps.db, userId));
    return runRule(this.deps, { householdId: randomUUID(), userId }, (tx) =>
      foundHousehold(tx, owner, request),
    );
  }

  changeRole(actor: Actor, userId: string, role: Role): Promise<void> {
    return runRule(this.deps, actor, (tx) => changeRole(tx, userId, role));
  }

  removeMember(actor: Actor, userId: string): Promise<void> {
    return runRule(this.deps, actor, (tx) => removeMember(tx, userId));
  }

  async erase(actor: Actor): Promise<void> {
    const id = actor.householdId;
    await withWriter(this.deps, actor, async (writer) => {
      const members = await writer.run((tx) => {
        requireOwner(tx);
        return tx.all('memberships').filter(({ status }) => status === 'active');
      });
      await deleteHousehold(writer.connection, id);
      const to = members.map(({ userId }) => userId);
      sendNotices(writer.connection, [
        { to, messages: [{ type: 'household.changed', id }] },
        accountChanged(to),
      ]);
    });
    await this.deps.photoFiles.removeFolder(id);
  }
}
