// Chooses whose plans show, and doubles as the key to the dots' colours.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../../hooks';
import { t } from '../../i18n';
import { nameOf } from '../../lib/format/people';
import { toggled } from '../../lib/toggled';
import { space, useTheme } from '../../theme';
import { Chip, ChipRow } from '../../ui';

interface PeopleFilterProps {
  /** Nobody chosen means everyone. */
  userIds: readonly string[];
  onChange: (userIds: string[]) => void;
}

export function PeopleFilter({ userIds, onChange }: PeopleFilterProps): ReactElement {
  const { person } = useTheme();
  return (
    <ChipRow scroll label={t.calendar.people}>
      <Chip
        label={t.calendar.everyone}
        testID="calendar-everyone"
        selected={userIds.length === 0}
        onPress={() => onChange([])}
      />
      {useMembers().map((member) => (
        <Chip
          key={member.userId}
          label={nameOf(member)}
          testID={`calendar-person-${member.userId}`}
          leading={<View style={[styles.dot, { backgroundColor: person(member.colour).dot }]} />}
          colour={person(member.colour)}
          selected={userIds.includes(member.userId)}
          onPress={() => onChange(toggled(userIds, member.userId))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, marginLeft: space.xs },
});
