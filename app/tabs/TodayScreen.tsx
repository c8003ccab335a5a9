import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { TabScreen } from '../../src/ui';

export function TodayScreen(): ReactElement {
  return (
    <TabScreen title={t.sync.pages.Today} testID="today" banner={<SyncBanner />}>
      {null}
    </TabScreen>
  );
}
