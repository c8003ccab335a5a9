import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function ItemEditorScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.ItemEditor} testID="item-editor" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
