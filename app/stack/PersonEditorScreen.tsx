import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function PersonEditorScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.PersonEditor} testID="person-editor" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
