import type { ReactElement } from 'react';

import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function SetupScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.Setup} testID="setup">
      {null}
    </Screen>
  );
}
