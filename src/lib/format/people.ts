import type { Membership } from '@porchnote/core/model';
import { t } from '../../i18n';

/** A deleted account leaves no name behind. */
export function nameOf(member: Pick<Membership, 'displayName'> | undefined): string {
  return member?.displayName || t.common.formerMember;
}

/** "Maya, Dan and Sam" */
export function namesOf(members: readonly (Membership | undefined)[]): string {
  return t.schedule.list(members.map(nameOf));
}

/** Sorts members in the order that they first joined, which `colour` records. */
export function compareJoinOrder(a: Membership, b: Membership): number {
  return a.colour - b.colour;
}
