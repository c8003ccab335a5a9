import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function BriefingScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Briefing} testID="briefing" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
