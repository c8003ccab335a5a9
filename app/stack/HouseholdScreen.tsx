import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function HouseholdScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Household} testID="household" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
