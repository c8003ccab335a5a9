import type { ReactElement } from 'react';

import { InviteOffer } from '../../src/components/entry/InviteOffer';
import { errorMessage, useOptionalSession, useOptionalUser } from '../../src/hooks';
import { useInvitePreview } from '../../src/hooks/useInvitePreview';
import { t } from '../../src/i18n';
import { isRefusal } from '../../src/lib/errors';
import { closureOf } from '../../src/lib/views/invites';
import { EmptyState, Loading, Screen } from '../../src/ui';
import { rootNavigation, type ScreenProps } from '../routes';

const words = t.entry.invite;

const ICONS = {
  member: 'home-heart',
  accepted: 'email-check-outline',
  declined: 'email-remove-outline',
  revoked: 'email-off-outline',
  expired: 'timer-sand-complete',
} as const;

function renderScreen(content: ReactElement): ReactElement {
  return (
    <Screen title={t.sync.pages.AcceptInvite} testID="invitation">
      {content}
    </Screen>
  );
}

export function AcceptInviteScreen({
  route,
  navigation,
}: ScreenProps<'AcceptInvite'>): ReactElement {
  const { token } = route.params;
  const session = useOptionalSession();
  const user = useOptionalUser();
  const { invite, error, reload } = useInvitePreview(token);

  const leave = (): void => {
    if (invite) session?.switchHousehold(invite.householdId);
    rootNavigation.resetRoot({ routes: [{ name: user?.displayName ? 'Tabs' : 'SignIn' }] });
  };
  const onward = {
    label: user ? words.toApp : words.toSignIn,
    testID: 'invitation-continue',
    onPress: leave,
  };

  if (isRefusal(error)) {
    return renderScreen(
      <EmptyState
        icon="link-variant-off"
        title={words.unknownTitle}
        text={words.unknownText}
        actions={[onward]}
        testID="invitation-unknown"
      />,
    );
  }
  if (error) {
    return renderScreen(
      <EmptyState
        icon="cloud-off-outline"
        title={words.failedTitle}
        text={errorMessage(error)}
        actions={[{ label: t.common.retry, testID: 'invitation-retry', onPress: reload }]}
        testID="invitation-failed"
      />,
    );
  }
  if (!invite) return renderScreen(<Loading text={words.loading} />);

  const closure = closureOf(invite, user);
  if (closure) {
    return renderScreen(
      <EmptyState
        icon={ICONS[closure.reason]}
        title={closure.title}
        text={closure.text}
        actions={[onward]}
        testID={`invitation-${closure.reason}`}
      />,
    );
  }
  return (
    <InviteOffer
      token={token}
      invite={invite}
      onSignIn={() => navigation.popTo('SignIn', { next: `/invite/${token}` })}
      onJoined={leave}
      onChanged={reload}
    />
  );
}
