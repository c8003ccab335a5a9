import type { Membership } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useAll, useMember } from '../../hooks';
import { nameOf } from '../../lib/format/people';
import { Avatar, AvatarStack, type AvatarPerson } from '../../ui';

function personOf(member: Membership | undefined): AvatarPerson {
  return { name: nameOf(member), colourIndex: member?.colour };
}

export function MemberAvatar({ userId, size }: { userId: string; size?: number }): ReactElement {
  return <Avatar {...personOf(useMember(userId))} size={size} />;
}

export function MemberAvatars({ userIds }: { userIds: readonly string[] }): ReactElement {
  const members = useAll('memberships').filter(({ userId }) => userIds.includes(userId));
  return <AvatarStack people={members.map(personOf)} />;
}
