import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function FolderScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Folder} testID="folder" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
