import type { Membership } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useMe } from '../../hooks';
import { t } from '../../i18n';
import { nameOf } from '../../lib/format/people';
import { useTheme } from '../../theme';
import { Chip, ChipRow } from '../../ui';
import { MemberAvatar } from '../members/MemberAvatar';

interface MemberChipsProps {
  label: string;
  members: readonly Membership[];
  chosenIds: readonly string[];
  onToggle: (member: Membership) => void;
  /** Each chip gets `<testID>-<userId>`. */
  testID: string;
}

export function MemberChips({
  label,
  members,
  chosenIds,
  onToggle,
  testID,
}: MemberChipsProps): ReactElement {
  const { person } = useTheme();
  const me = useMe();
  return (
    <ChipRow label={label}>
      {members.map((member) => (
        <Chip
          key={member.userId}
          label={nameOf(member)}
          spokenLabel={member.userId === me.userId ? t.editor.me(nameOf(member)) : undefined}
          testID={`${testID}-${member.userId}`}
          leading={<MemberAvatar userId={member.userId} size={24} />}
          colour={person(member.colour)}
          selected={chosenIds.includes(member.userId)}
          onPress={() => onToggle(member)}
        />
      ))}
    </ChipRow>
  );
}
