// Assigns the caregiver in one tap, and says who will then read the briefing and who can reply.
import {
  canBeAssigned,
  canSee,
  canWorkOn,
  isManager,
  visibilityToAssign,
} from '@porchnote/core/access';
import type { Membership } from '@porchnote/core/model';
import { sameMembers } from '@porchnote/core/ops/merge';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFind, useMe, useMembers } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { splitDay } from '../../lib/briefing/draft';
import { formatDay } from '../../lib/format/dates';
import { nameOf, namesOf } from '../../lib/format/people';
import { toggled } from '../../lib/toggled';
import type { Job } from '../../lib/views/job';
import { Caption, Card, confirm, Section } from '../../ui';
import { MemberChips } from '../editor/MemberChips';

const words = t.care.editor;

interface PickerProps {
  job: Job;
  draft: BriefingDraft;
}

function Audience({ job, draft }: PickerProps): ReactElement {
  const { item } = job;
  const me = useMe();
  const { assigneeIds, visibility } = draft.values;
  const next = { ...item, assigneeIds, visibility };
  const readers = useMembers().filter(
    (member) => member.userId !== me.userId && canSee(member, next),
  );
  const repliers = readers.filter((member) => canWorkOn(member, next));
  const onlookers = readers.filter((member) => !canWorkOn(member, next));
  const newcomers = namesOf(readers.filter((member) => !canSee(member, item)));
  const notes = useFind('notes', 'itemId', item.id).filter((note) => !note.deletedAt).length;
  const day = !sameMembers(assigneeIds, item.assigneeIds) && splitDay(job);
  const audience = [
    words.canReply(t.schedule.list([words.you, ...repliers.map(nameOf)])),
    onlookers.length > 0 && words.canRead(namesOf(onlookers)),
  ].filter(Boolean);
  const effects = [
    day && words.fromDay(formatDay(day, 'long')),
    day && item.seriesUntil && words.replacesLater,
    newcomers && (day ? words.newSeriesReaders(newcomers) : words.newReaders(newcomers, notes)),
  ].filter(Boolean);
  return (
    <>
      <Caption icon="eye-outline" testID="briefing-audience">
        {audience.join(' ')}
      </Caption>
      {effects.length > 0 && (
        <Caption icon="information-outline" tone="note" role="status" testID="briefing-newcomers">
          {effects.join(' ')}
        </Caption>
      )}
    </>
  );
}

export function CaregiverPicker({ job, draft }: PickerProps): ReactElement {
  const navigation = useNavigation();
  const members = useMembers();
  const helpers = members.filter((member) => !isManager(member));
  const { item } = job;

  const toggle = async (member: Membership): Promise<void> => {
    const assigneeIds = toggled(draft.values.assigneeIds, member.userId);
    const chosen = members.filter(({ userId }) => assigneeIds.includes(userId));
    const visibility = visibilityToAssign(chosen, item);
    if (visibility === item.visibility) draft.revert('visibility');
    else if (chosen.includes(member) && !canBeAssigned(member, { ...item, ...draft.values })) {
      const message = item.visibility === 'private' ? words.widenPrivate : words.widenManagers;
      if (
        !(await confirm({
          title: words.widenTitle(nameOf(member)),
          message,
          confirmLabel: words.widen,
        }))
      )
        return;
      draft.set({ visibility });
    }
    draft.set({ assigneeIds });
  };

  const invite = {
    label: words.invite,
    testID: 'briefing-invite',
    onPress: () => navigation.navigate('Members'),
  };
  return (
    <Section title={words.caregiver} action={helpers.length === 0 ? invite : undefined}>
      <Card>
        <MemberChips
          label={words.caregiver}
          members={[...helpers, ...members.filter(isManager)]}
          chosenIds={draft.values.assigneeIds}
          onToggle={toggle}
          testID="caregiver"
        />
        <Audience job={job} draft={draft} />
      </Card>
    </Section>
  );
}
