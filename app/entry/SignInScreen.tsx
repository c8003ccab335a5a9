import type { ReactElement } from 'react';

import { AddressStep } from '../../src/components/entry/AddressStep';
import { WelcomeStep } from '../../src/components/entry/WelcomeStep';
import { showFailure, useClient, useOptionalSession } from '../../src/hooks';
import { useInvitePreview } from '../../src/hooks/useInvitePreview';
import { inviteTokenIn } from '../../src/lib/inviteLink';
import type { ScreenProps } from '../routes';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const client = useClient();
  const session = useOptionalSession();
  const { invite } = useInvitePreview(inviteTokenIn(route.params?.next ?? ''));
  const pendingInvite = invite?.status === 'pending' ? invite : undefined;

  if (session) return <WelcomeStep onStartOver={() => client.signOut().catch(showFailure)} />;
  return (
    <AddressStep
      suggestedEmail={pendingInvite?.email}
      joining={pendingInvite?.householdName}
      onCodeSent={(sentCode) => navigation.navigate('SignInCode', { ...route.params, ...sentCode })}
    />
  );
}
