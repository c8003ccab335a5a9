import { isManager } from '@porchnote/core/access';
import { ROLES } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { InviteList } from '../../src/components/members/InviteList';
import { InviteSheet } from '../../src/components/members/InviteSheet';
import { MemberList } from '../../src/components/members/MemberList';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useAll, useMe, useMembers, useOnline } from '../../src/hooks';
import { t } from '../../src/i18n';
import { Button, Card, ListRow, Notice, Screen, Section } from '../../src/ui';

const words = t.members;

export function MembersScreen(): ReactElement {
  const manages = isManager(useMe());
  const alone = useMembers().length === 1;
  const hasPendingInvite = useAll('invites').some(({ status }) => status === 'pending');
  const online = useOnline();
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      title={t.sync.pages.Members}
      testID="members"
      banner={<SyncBanner />}
      footer={
        manages && (
          <Button
            icon="account-plus-outline"
            label={words.invite.open}
            disabled={!online}
            testID="members-invite"
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      {manages && !online && (
        <Notice icon="cloud-off-outline" text={words.needsConnection} testID="members-offline" />
      )}
      <MemberList />
      <InviteList />
      {alone && !hasPendingInvite && (
        <Notice icon="account-group-outline" title={words.aloneTitle} text={words.aloneText} />
      )}
      <Section title={words.aboutRoles}>
        <Card rows>
          {ROLES.map((role) => (
            <ListRow key={role} title={words.roles[role]} meta={words.roleHints[role]} />
          ))}
        </Card>
      </Section>
      {inviting && manages && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
