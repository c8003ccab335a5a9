import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function ProfileScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Profile} testID="profile" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
