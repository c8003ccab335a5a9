import { canInvite } from '@porchnote/core/access';
import { dayOf } from '@porchnote/core/time';
import type { ReactElement } from 'react';

import { useAll, useHousehold, useMe, useNow, useOnline } from '../../hooks';
import { useMemberActions } from '../../hooks/useMemberActions';
import { t } from '../../i18n';
import { formatDay } from '../../lib/format/dates';
import { listedInvites, type ListedInvite } from '../../lib/views/invites';
import { Badge, Card, ListRow, Row, Section, Text } from '../../ui';

const words = t.members.invite;

function InviteRow({ invite }: { invite: ListedInvite }): ReactElement {
  const me = useMe();
  const changeable = useOnline() && canInvite(me, invite.role);
  const { timeZone } = useHousehold();
  const { openInviteMenu } = useMemberActions();
  const open = invite.status === 'pending';
  const role = t.members.roles[invite.role];
  const status = words.status[invite.status];
  const terms = open
    ? words.until(role, formatDay(dayOf(invite.expiresAt, timeZone), 'date'))
    : role;
  return (
    <ListRow
      title={invite.email}
      meta={
        <Row wrap>
          <Badge text={status} tone={open ? 'note' : 'neutral'} />
          <Text variant="meta">{terms}</Text>
        </Row>
      }
      label={[invite.email, status, terms].join(', ')}
      chevron={changeable}
      testID={`invited-${invite.email}`}
      onPress={changeable ? () => openInviteMenu(invite) : undefined}
    />
  );
}

export function InviteList(): ReactElement | null {
  const invites = listedInvites(useAll('invites'), useNow());
  if (invites.length === 0) return null;
  return (
    <Section title={words.section}>
      <Card rows>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </Card>
    </Section>
  );
}
