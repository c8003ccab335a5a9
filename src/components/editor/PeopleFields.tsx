// Who does it, and who can see it. Each choice can rule the other out, so both ask before they do.
import {
  canBeAssigned,
  canSee,
  isManager,
  visibilityToAssign,
  type Sharing,
} from '@porchnote/core/access';
import type { Membership, Visibility } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe, useMember, useMembers } from '../../hooks';
import { t } from '../../i18n';
import { nameOf, namesOf } from '../../lib/format/people';
import { toggled } from '../../lib/toggled';
import { space } from '../../theme';
import { Card, confirm, Field, ListRow, Section, type IconName } from '../../ui';
import { Fold, Unfolded } from './Fold';
import { MemberChips } from './MemberChips';
import { useItemField } from './useItemField';

const WIDEST_FIRST: readonly { level: Visibility; icon: IconName }[] = [
  { level: 'household', icon: 'home-outline' },
  { level: 'assignees', icon: 'account-multiple-outline' },
  { level: 'managers', icon: 'account-key-outline' },
  { level: 'private', icon: 'lock-outline' },
];

export function PeopleFields({ createdBy }: { createdBy: string }): ReactElement {
  const { who, sharing: words } = t.editor;
  const me = useMe();
  const members = useMembers();
  const creator = useMember(createdBy);
  const [visibility, setVisibility] = useItemField('visibility');
  const [assigneeIds, setAssigneeIds] = useItemField('assigneeIds');
  const [sharedWithIds, setSharedWithIds] = useItemField('sharedWithIds');

  const sharingAt = (level: Visibility): Sharing => ({
    visibility: level,
    createdBy,
    assigneeIds,
    sharedWithIds,
  });
  const otherReaders = (level: Visibility): Membership[] =>
    members.filter((member) => member.userId !== me.userId && canSee(member, sharingAt(level)));
  const readers = (level: Visibility): string => {
    const others = otherReaders(level).map(nameOf);
    return others.length > 0 ? t.schedule.list([t.editor.you, ...others]) : words.nobodyElse[level];
  };
  const isAssigned = ({ userId }: Membership): boolean => assigneeIds.includes(userId);
  const possibleViewers = members.filter((member) => !isManager(member) && !isAssigned(member));

  async function toggleAssignee(member: Membership): Promise<void> {
    const needed = visibilityToAssign([member], sharingAt(visibility));
    if (needed !== visibility && !isAssigned(member)) {
      const name = nameOf(member);
      const message =
        visibility === 'private'
          ? who.widenFromPrivate(namesOf([...new Set([...otherReaders(needed), member])]))
          : who.widenFromManagers(name);
      if (!(await confirm({ title: who.widenTitle(name), message, confirmLabel: who.widen })))
        return;
      setVisibility(needed);
    }
    setAssigneeIds(toggled(assigneeIds, member.userId));
  }

  async function chooseVisibility(level: Visibility): Promise<void> {
    const shutOut = members.filter(
      (member) => isAssigned(member) && !canBeAssigned(member, sharingAt(level)),
    );
    if (shutOut.length > 0) {
      const title = words.narrowTitle(namesOf(shutOut));
      if (!(await confirm({ title, message: words.narrowMessage, confirmLabel: words.narrow })))
        return;
      setAssigneeIds(assigneeIds.filter((id) => !shutOut.some(({ userId }) => userId === id)));
    }
    // Otherwise widening it again for one person would bring the earlier viewers back with them.
    if (level === 'managers' || level === 'private') setSharedWithIds([]);
    setVisibility(level);
  }

  return (
    <Section title={who.heading}>
      <Card rows>
        <Unfolded>
          <MemberChips
            label={who.assignees}
            testID="item-assignee"
            members={members}
            chosenIds={assigneeIds}
            onToggle={toggleAssignee}
          />
        </Unfolded>
        <Fold
          title={words.heading}
          icon={visibility === 'private' ? 'lock-outline' : 'eye-outline'}
          meta={readers(visibility)}
          testID="item-visibility"
        >
          <View role="radiogroup" aria-label={words.heading} style={styles.levels}>
            {WIDEST_FIRST.map(({ level, icon }) => {
              const barred = level === 'private' && createdBy !== me.userId;
              return (
                <ListRow
                  key={level}
                  role="radio"
                  icon={icon}
                  title={t.items.visibilities[level]}
                  meta={barred ? words.creatorOnly(nameOf(creator)) : readers(level)}
                  testID={`item-visibility-${level}`}
                  selected={level === visibility}
                  disabled={barred}
                  onPress={() => chooseVisibility(level)}
                />
              );
            })}
          </View>
          {visibility === 'assignees' && possibleViewers.length > 0 && (
            <Field label={words.viewers} hint={words.viewersHint} testID="item-viewers">
              <MemberChips
                label={words.viewers}
                testID="item-viewer"
                members={possibleViewers}
                chosenIds={sharedWithIds}
                onToggle={({ userId }) => setSharedWithIds(toggled(sharedWithIds, userId))}
              />
            </Field>
          )}
        </Fold>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ levels: { marginHorizontal: -space.lg } });
