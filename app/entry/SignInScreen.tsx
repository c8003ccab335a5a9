import { useState, type ReactElement } from 'react';

import { AddressStep } from '../../src/components/entry/AddressStep';
import { CodeStep, type SentCode } from '../../src/components/entry/CodeStep';
import { WelcomeStep } from '../../src/components/entry/WelcomeStep';
import { showFailure, useClient, useOptionalSession } from '../../src/hooks';
import { useInvitePreview } from '../../src/hooks/useInvitePreview';
import { inviteTokenIn } from '../../src/lib/inviteLink';
import type { ScreenProps } from '../routes';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const client = useClient();
  const session = useOptionalSession();
  const [sent, setSent] = useState<SentCode & { abandoned?: boolean }>();
  const { invite } = useInvitePreview(inviteTokenIn(route.params?.next ?? ''));
  const waiting = invite?.status === 'pending' ? invite : undefined;

  const backToAddress = (): void => setSent(sent && { ...sent, abandoned: true });
  const startOver = (): void => {
    backToAddress();
    client.signOut().catch(showFailure);
  };

  if (session) return <WelcomeStep onStartOver={startOver} />;
  if (sent && !sent.abandoned) return <CodeStep {...sent} onBack={backToAddress} />;
  return (
    <AddressStep
      suggestedEmail={sent?.email ?? waiting?.email}
      joining={waiting?.householdName}
      onCodeSent={setSent}
    />
  );
}
