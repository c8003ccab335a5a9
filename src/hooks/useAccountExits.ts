// Signing out and deleting the account, each after saying what it will cost.
import { useNavigation } from '@react-navigation/native';

import { t } from '../i18n';
import { choose, confirm } from '../ui';
import { useClient, useSession } from './useSession';
import { useTask } from './useTask';

export function useAccountExits(): Record<'signOut' | 'deleteAccount', () => Promise<void>> {
  const client = useClient();
  const session = useSession();
  const navigation = useNavigation();
  const { run } = useTask();

  async function signOut(): Promise<void> {
    const words = t.settings.signOut;
    const unsent = session.unsentCount();
    const sure = await confirm({
      cancelLabel: words.stay,
      ...(unsent > 0
        ? {
            title: words.unsentTitle(unsent),
            message: words.unsentMessage,
            confirmLabel: words.anyway,
            danger: true,
          }
        : { title: words.title, message: words.message, confirmLabel: words.label }),
    });
    if (sure) await client.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const words = t.settings.deleteAccount;
    const owned = session.user.households.find(({ role }) => role === 'owner');
    if (!owned) {
      const { title, message, label: confirmLabel } = words;
      if (await confirm({ title, message, confirmLabel, danger: true }))
        await client.deleteAccount();
      return;
    }
    const screen = await choose({
      title: words.ownerTitle(owned.name),
      message: words.ownerMessage,
      options: [
        { key: 'Members', label: words.handOver, icon: 'key-outline' },
        { key: 'Household', label: t.sync.pages.Household, icon: 'home-outline' },
      ],
    });
    if (!screen) return;
    session.switchHousehold(owned.id);
    navigation.navigate(screen);
  }

  return { signOut: () => run(signOut), deleteAccount: () => run(deleteAccount) };
}
