// What a person can do about their account, with or without a household.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useUnsent, useUser } from '../../hooks';
import { useAccountExits } from '../../hooks/useAccountExits';
import { t } from '../../i18n';
import { Card, ListRow } from '../../ui';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const { email } = useUser();
  const unsent = Object.keys(useUnsent()).length;
  const { signOut, deleteAccount } = useAccountExits();
  return (
    <Card rows>
      {unsent > 0 && (
        <ListRow
          icon="message-alert-outline"
          tone="note"
          title={t.sync.pages.Unsent}
          meta={t.sync.unsent.banner(unsent)}
          chevron
          testID="account-unsent"
          onPress={() => navigation.navigate('Unsent')}
        />
      )}
      <ListRow
        icon="logout"
        title={t.settings.signOut.label}
        meta={t.entry.signedInAs(email)}
        testID="account-sign-out"
        onPress={signOut}
      />
      <ListRow
        icon="account-remove-outline"
        tone="alert"
        title={t.settings.deleteAccount.label}
        testID="account-delete"
        onPress={deleteAccount}
      />
    </Card>
  );
}
