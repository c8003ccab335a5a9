import type { Household } from '@porchnote/core/model';

import type { SessionState } from '../../auth/session';
import { t } from '../../i18n';
import { foldText } from '../search/fold';

/** The household's name, followed by its owner's if the user has another household of that name. */
export function formatHouseholdName(
  { user, replicas }: SessionState,
  { id, name }: Pick<Household, 'id' | 'name'>,
): string {
  const isAmbiguous = user.households.some(
    (other) => other.id !== id && foldText(other.name) === foldText(name),
  );
  if (!isAmbiguous) return name;
  const members = replicas.find((replica) => replica.id === id)?.rows.all('memberships');
  const owner = members?.find(({ role }) => role === 'owner');
  return owner ? t.settings.householdWithOwner(name, owner.displayName) : name;
}
