import { useState, type ReactElement } from 'react';

import { CodeStep } from '../../src/components/entry/CodeStep';
import { PasswordForm } from '../../src/components/settings/PasswordForm';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useClient, useUser } from '../../src/hooks';
import { useTask } from '../../src/hooks/useTask';
import { t } from '../../src/i18n';
import { Button, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

const words = t.settings.password;

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const { accounts } = useClient().ports;
  const { email, hasPassword } = useUser();
  const [codeSent, setCodeSent] = useState(false);
  const { busy, run } = useTask();

  if (codeSent) return <CodeStep email={email} forgot onBack={() => setCodeSent(false)} />;
  return (
    <Screen
      title={hasPassword ? words.changeTitle : words.setTitle}
      testID="password"
      banner={<SyncBanner />}
    >
      <PasswordForm onSaved={() => navigation.popTo('Tabs', { screen: 'Settings' })} />
      {hasPassword && (
        <Button
          variant="text"
          label={t.entry.address.forgot}
          testID="password-forgot"
          loading={busy}
          onPress={() => run(() => accounts.requestCode(email).then(() => setCodeSent(true)))}
        />
      )}
    </Screen>
  );
}
