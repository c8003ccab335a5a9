import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function BriefingEditorScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.BriefingEditor} testID="briefing-editor" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
