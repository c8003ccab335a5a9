import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function TemplatesScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Templates} testID="templates" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
