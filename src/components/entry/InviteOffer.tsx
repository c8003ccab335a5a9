// An open invitation: whose household, in what role, and the two answers.
import type { InvitePreview } from '@porchnote/core/api';
import type { ReactElement } from 'react';

import { useClient, useOptionalUser } from '../../hooks';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { isRefusal } from '../../lib/errors';
import { Button, Card, Column, confirm, Icon, Row, Screen, showToast, Text } from '../../ui';
import { Doorway, Porch } from './Porch';

const words = t.entry.invite;

interface InviteOfferProps {
  token: string;
  invite: InvitePreview;
  onSignIn: () => void;
  onJoined: () => void;
  /** The invitation is no longer as it is shown. */
  onChanged: () => void;
}

export function InviteOffer({
  token,
  invite,
  onSignIn,
  onJoined,
  onChanged,
}: InviteOfferProps): ReactElement {
  const client = useClient();
  const user = useOptionalUser();
  const signedIn = !!user?.displayName;
  const { busy, run } = useTask();

  const answer = (work: () => Promise<void>): Promise<void> =>
    run(() =>
      work().catch((error: unknown) => {
        if (isRefusal(error)) onChanged();
        throw error;
      }),
    );
  const accept = (): Promise<void> =>
    answer(async () => {
      await client.session?.acceptInvite(token);
      onJoined();
      showToast({ text: words.joined(invite.householdName) });
    });
  const decline = async (): Promise<void> => {
    const sure = await confirm({
      title: words.declineTitle,
      message: words.declineMessage,
      confirmLabel: words.decline,
      danger: true,
    });
    if (sure) await answer(() => client.ports.accounts.declineInvite(token).then(onChanged));
  };

  const aside = signedIn
    ? user.email !== invite.email && words.otherAddress(invite.email, user.email)
    : words.newHere;
  const buttons = (
    <Doorway>
      <Column gap="xs">
        {signedIn ? (
          <Button label={words.accept} testID="invitation-accept" loading={busy} onPress={accept} />
        ) : (
          <Button label={words.signIn} testID="invitation-sign-in" onPress={onSignIn} />
        )}
        <Button
          variant="text"
          label={words.decline}
          testID="invitation-decline"
          onPress={decline}
        />
      </Column>
    </Doorway>
  );
  return (
    <Screen title={t.sync.pages.AcceptInvite} testID="invitation" footer={buttons}>
      <Doorway>
        <Porch>
          <Text tone="onPrimaryCardSoft" centred>
            {words.from(invite.invitedByName)}
          </Text>
          <Text variant="title" tone="onPrimaryCard" heading={2} centred>
            {invite.householdName}
          </Text>
        </Porch>
        <Card>
          <Text variant="header" heading={2}>
            {words.as[invite.role]}
          </Text>
          {words.means[invite.role].map((line) => (
            <Row key={line} align="flex-start">
              <Icon name="check" size={20} tone="done" />
              <Column fill>
                <Text>{line}</Text>
              </Column>
            </Row>
          ))}
        </Card>
        {!!aside && (
          <Text variant="meta" centred>
            {aside}
          </Text>
        )}
      </Doorway>
    </Screen>
  );
}
