import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function ItemScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Item} testID="item" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
