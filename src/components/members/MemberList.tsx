import { ROLES, type Membership } from '@porchnote/core/model';
import { dayOf } from '@porchnote/core/time';
import type { ReactElement } from 'react';

import { useHousehold, useMe, useMembers, useOnline } from '../../hooks';
import { useMemberActions } from '../../hooks/useMemberActions';
import { t } from '../../i18n';
import { formatDay } from '../../lib/format/dates';
import { Badge, Card, ListRow, Row, Text } from '../../ui';
import { MemberAvatar } from './MemberAvatar';

const words = t.members;

function MemberRow({ member }: { member: Membership }): ReactElement {
  const me = useMe();
  const online = useOnline();
  const { timeZone } = useHousehold();
  const { openMemberMenu } = useMemberActions();
  const isMe = member.userId === me.userId;
  const changeable = online && me.role === 'owner' && !isMe;
  const role = words.roles[member.role];
  return (
    <ListRow
      leading={<MemberAvatar userId={member.userId} size={40} />}
      title={isMe ? words.you(member.displayName) : member.displayName}
      meta={
        <Row wrap>
          <Badge text={role} tone={member.role === 'helper' ? 'neutral' : 'primary'} />
          <Text variant="meta">
            {words.joined(formatDay(dayOf(member.joinedAt, timeZone), 'dateWithYear'))}
          </Text>
        </Row>
      }
      label={`${member.displayName}, ${role}`}
      chevron={changeable}
      testID={`member-${member.userId}`}
      onPress={changeable ? () => openMemberMenu(member) : undefined}
    />
  );
}

export function MemberList(): ReactElement {
  const byRole = [...useMembers()].sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  return (
    <Card rows>
      {byRole.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
    </Card>
  );
}
