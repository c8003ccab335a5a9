// Gives one date of a series to other people, who then see that date and no other.
import { canSee, visibilityToAssign } from '@porchnote/core/access';
import { timingOf } from '@porchnote/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { errorMessage, useMe, useMembers, useNewId, useSend } from '../../hooks';
import { useBriefing } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeTiming } from '../../lib/format/dates';
import { namesOf } from '../../lib/format/people';
import { toggled } from '../../lib/toggled';
import type { Job } from '../../lib/views/job';
import { Button, Caption, Column, Field, Sheet, showToast, Text } from '../../ui';
import { MemberChips } from './MemberChips';

export function CoverSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const words = t.editor.cover;
  const navigation = useNavigation();
  const send = useSend();
  const here = useHere();
  const members = useMembers();
  const createdBy = useMe().userId;
  const hasBriefing = useBriefing(job.item) !== undefined;
  // The page below moves on to another date as soon as this one is gone from the series.
  const [occurrence] = useState(job.occurrence);
  const [newId] = useState(useNewId());
  const [assigneeIds, setAssigneeIds] = useState<string[]>([]);
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: string }>({});

  const { item } = job;
  const chosen = members.filter(({ userId }) => assigneeIds.includes(userId));
  const sharing = { ...item, createdBy, assigneeIds, visibility: visibilityToAssign(chosen, item) };

  async function handOver(): Promise<void> {
    if (chosen.length === 0) return setAttempt({ error: words.needsSomeone });
    setAttempt({ busy: true });
    try {
      const date = { id: item.id, occurrenceId: occurrence.id, day: occurrence.day };
      await send({ table: 'items', op: 'cover', payload: { ...date, newId, assigneeIds } });
    } catch (error) {
      return setAttempt({ error: errorMessage(error) });
    }
    onClose();
    showToast({ text: words.done(namesOf(chosen)) });
    navigation.navigate('Item', { itemId: newId });
  }

  return (
    <Sheet
      title={words.title}
      testID="cover"
      onClose={onClose}
      footer={
        <Button
          label={words.confirm}
          testID="cover-save"
          loading={attempt.busy}
          onPress={handOver}
        />
      }
    >
      <Column gap="none">
        <Text variant="row">{item.title}</Text>
        <Text variant="meta">{describeTiming(timingOf(item, occurrence, here.zone), here)}</Text>
      </Column>
      <Field label={words.who} testID="cover-who" error={attempt.error}>
        <MemberChips
          label={words.who}
          testID="cover-assignee"
          members={members}
          chosenIds={assigneeIds}
          onToggle={({ userId }) => {
            setAttempt({});
            setAssigneeIds(toggled(assigneeIds, userId));
          }}
        />
      </Field>
      <Text variant="meta">{words.explain}</Text>
      {hasBriefing && <Text variant="meta">{`${words.briefing} ${words.reconfirm}`}</Text>}
      <Caption icon="eye-outline" testID="cover-readers">
        {words.seenBy(namesOf(members.filter((member) => canSee(member, sharing))))}
      </Caption>
    </Sheet>
  );
}
