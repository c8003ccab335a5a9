// Stands in for a screen until its household is on the device.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { showFailure, useReplica, useSession, useUser } from '../../hooks';
import { useAccountExits } from '../../hooks/useAccountExits';
import { t } from '../../i18n';
import { EmptyState, Loading, Screen } from '../../ui';

const words = t.sync.opening;

export function OpeningHousehold(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const { id } = useReplica();
  const { households } = useUser();
  const reachability = useStore(session.reachability.store);
  const accountExits = useAccountExits();
  const name = households.find((household) => household.id === id)?.name ?? '';
  const retry = {
    label: t.common.retry,
    testID: 'opening-retry',
    onPress: () => session.syncNow().catch(showFailure),
  };
  const others = households
    .filter((other) => other.id !== id)
    .map((other) => ({
      label: words.switchTo(other.name),
      testID: `opening-${other.id}`,
      onPress: () => {
        navigation.dispatch(StackActions.popTo('Tabs'));
        session.switchHousehold(other.id);
      },
    }));
  const signOut = {
    label: t.settings.signOut.label,
    testID: 'opening-sign-out',
    onPress: accountExits.signOut,
  };
  return (
    <Screen testID="opening">
      {reachability === 'online' ? (
        <Loading text={words.loading(name)} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={words.title(name)}
          text={reachability === 'serverDown' ? t.sync.errors.server : words.text}
          actions={[retry, ...others, signOut]}
        />
      )}
    </Screen>
  );
}
