import type { Membership } from '@porchnote/core/model';
import { useMemo, type ReactElement } from 'react';

import { useAll, useMember } from '../../hooks';
import { usePhotoUri, usePhotoUris } from '../../hooks/usePhotos';
import { compareJoinOrder, nameOf } from '../../lib/format/people';
import type { PhotoUri } from '../../lib/photos/album';
import { portraitRef } from '../../lib/photos/names';
import { Avatar, AvatarStack, type AvatarPerson } from '../../ui';

function personOf(member: Membership | undefined, uri: PhotoUri): AvatarPerson {
  return { name: nameOf(member), colourIndex: member?.colour, source: uri ? { uri } : undefined };
}

const portraitOf = (member?: Membership) =>
  member?.photoUrl ? portraitRef(member.photoUrl) : null;

export function MemberAvatar({ userId, size }: { userId: string; size?: number }): ReactElement {
  const member = useMember(userId);
  const uri = usePhotoUri(useMemo(() => portraitOf(member), [member]));
  return <Avatar {...personOf(member, uri)} size={size} />;
}

export function MemberAvatars({ userIds }: { userIds: readonly string[] }): ReactElement {
  const all = useAll('memberships');
  // As text, so that a new list of the same people costs nothing.
  const joinedUserIds = userIds.join();
  // The order of `all` changes with each sync.
  const members = useMemo(
    () => all.filter(({ userId }) => joinedUserIds.includes(userId)).sort(compareJoinOrder),
    [all, joinedUserIds],
  );
  const uris = usePhotoUris(useMemo(() => members.map(portraitOf), [members]));
  return <AvatarStack people={members.map((member, index) => personOf(member, uris[index]))} />;
}
