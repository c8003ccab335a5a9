import type { ReactElement } from 'react';

import { t } from '../../src/i18n';
import { Screen } from '../../src/ui';

export function SignInScreen(): ReactElement {
  return (
    <Screen title={t.sync.pages.SignIn} testID="sign-in">
      {null}
    </Screen>
  );
}
