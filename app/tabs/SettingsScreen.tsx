import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { TabScreen } from '../../src/ui';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen title={t.sync.pages.Settings} testID="settings" banner={<SyncBanner />}>
      {null}
    </TabScreen>
  );
}
