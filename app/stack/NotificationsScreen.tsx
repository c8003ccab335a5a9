import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function NotificationsScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Notifications} testID="notifications" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
