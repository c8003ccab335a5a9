import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe, useSyncStatus } from '../../hooks';
import { t } from '../../i18n';
import { EmptyState, Loading, Screen } from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';

/** For a helper who follows a manager's link, and for a link to something that was removed. */
export function CareUnavailable({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const manages = isManager(useMe());
  const { firstSyncDone } = useSyncStatus();
  const reason = manages
    ? ({ icon: 'account-off-outline', title: t.care.gone, text: t.care.goneText } as const)
    : ({
        icon: 'lock-outline',
        title: t.care.managersOnly,
        text: t.care.managersOnlyText,
      } as const);
  const back = { label: t.common.back, testID: 'care-leave', onPress: () => navigation.goBack() };
  return (
    <Screen title={title} testID="care-unavailable" banner={<SyncBanner />}>
      {firstSyncDone ? <EmptyState {...reason} actions={[back]} /> : <Loading />}
    </Screen>
  );
}
