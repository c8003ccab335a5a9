// Stands in for a screen until its household is on the device.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { showFailure, useOnline, useReplica, useSession, useUser } from '../../hooks';
import { t } from '../../i18n';
import { EmptyState, Loading, Screen } from '../../ui';

const words = t.sync.opening;

export function OpeningHousehold(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const { id } = useReplica();
  const { households } = useUser();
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
  return (
    <Screen testID="opening">
      {useOnline() ? (
        <Loading text={words.loading(name)} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={words.title(name)}
          text={words.text}
          actions={[retry, ...others]}
        />
      )}
    </Screen>
  );
}
