import type { ReactElement } from 'react';

import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function AcceptInviteScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.AcceptInvite} testID="accept-invite">
      {null}
    </Screen>
  );
}
