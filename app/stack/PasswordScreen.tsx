import type { ReactElement } from 'react';

import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function PasswordScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Password} testID="password" banner={<SyncBanner />}>
      {null}
    </Screen>
  );
}
