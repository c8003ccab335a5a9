// Leaving the household on screen, and deleting it.
import { StackActions, useNavigation } from '@react-navigation/native';

import { t } from '../i18n';
import { confirm } from '../ui';
import { useHousehold, useMe } from './useRows';
import { useSession } from './useSession';
import { useTask } from './useTask';

interface HouseholdExits {
  /** Asks first, and reports its own failure. */
  leave: () => Promise<void>;
  erase: () => Promise<void>;
}

const words = t.settings.household;

export function useHouseholdExits(): HouseholdExits {
  const navigation = useNavigation();
  const session = useSession();
  const { id, name } = useHousehold();
  const me = useMe();
  const { run } = useTask();

  function forget(): void {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    session.dropHousehold(id);
  }

  async function offerHandOver(): Promise<void> {
    const { ownerTitle: title, ownerMessage: message, openMembers: confirmLabel } = words;
    if (await confirm({ title, message, confirmLabel })) navigation.navigate('Members');
  }

  async function leave(): Promise<void> {
    const sure = await confirm({
      title: words.leaveTitle(name),
      message: words.leaveMessage,
      confirmLabel: words.leave,
      danger: true,
    });
    if (!sure) return;
    // A last note or photo that is still waiting would be refused afterwards.
    await session.syncNow();
    await session.backend.removeMember(id, me.userId);
    forget();
  }

  return {
    leave: () => run(me.role === 'owner' ? offerHandOver : leave),
    erase: () => session.backend.deleteHousehold(id).then(forget),
  };
}
