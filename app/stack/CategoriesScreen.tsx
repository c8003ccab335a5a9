import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function CategoriesScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Categories} testID="categories" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
