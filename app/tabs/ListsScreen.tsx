import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { TabScreen } from '../../src/ui';

export function ListsScreen(): ReactElement {
  return (
    <TabScreen title={t.sync.pages.Lists} testID="lists" banner={<SyncBanner />}>
      {null}
    </TabScreen>
  );
}
