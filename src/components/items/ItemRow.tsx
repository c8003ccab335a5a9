// The one row of Today, Calendar, Lists and search.
import { canWorkOn } from '@porchnote/core/access';
import type { Day } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  useAll,
  useMe,
  usePending,
  useReplica,
  useRow,
  useRows,
  useRowsShallow,
} from '../../hooks';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useCompletion } from '../../hooks/useCompletion';
import { useHere } from '../../hooks/useHere';
import { useNoteTally } from '../../hooks/useNoteTally';
import { useRowFacts } from '../../hooks/useRowFacts';
import { t } from '../../i18n';
import type { Here } from '../../lib/format/dates';
import { namesOf } from '../../lib/format/people';
import { openJobs, shownJob, type Listed } from '../../lib/listing/listed';
import { linkTo, type Job } from '../../lib/views/job';
import { space, useTheme } from '../../theme';
import { Icon, ListRow, RoundCheck } from '../../ui';
import { MemberAvatars } from '../members/MemberAvatar';
import { NoteCount } from '../notes/NoteCount';
import { PendingIcon } from '../sync/PendingIcon';
import { Marked } from './Marked';
import { RowMeta } from './RowMeta';

/** Below this `width / fontScale`, the trailing icons stack so that the title keeps its width. */
const COMPACT_BREAKPOINT = 350;

interface ItemRowProps {
  entry: Listed;
  /** The day that the heading above names, which the row then doesn't repeat. */
  under?: Day;
  /** The heading above names its category. */
  underCategory?: boolean;
  /** Searched words to light up in the title. */
  words?: readonly string[];
}

function JobRow({
  entry,
  under,
  underCategory,
  words,
  job,
  here,
}: ItemRowProps & { job: Job; here: Here }): ReactElement {
  const { item } = job;
  const navigation = useNavigation();
  const { colours } = useTheme();
  const { rows } = useReplica();
  const me = useMe();
  const missed = useRows(() => openJobs(rows, entry).length);
  const facts = useRowFacts(job, here, missed, under);
  const { done, toggle } = useCompletion(job);
  const catchUp = useCatchUp();
  const notes = useNoteTally(item);
  const pending = usePending(item.id);
  const assignees = useAll('memberships').filter(({ userId }) => item.assigneeIds.includes(userId));
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_BREAKPOINT;
  const maxTitleLines = isCompact ? 4 : 2;
  const isPrivate = item.visibility === 'private';
  const category = useRow('categories', item.categoryId);

  const tick = (): void => {
    const jobs = openJobs(rows, entry).filter((open) => canWorkOn(me, open.item));
    if (jobs.length <= 1) return toggle();
    void catchUp({ title: item.title, jobs, latest: facts.lead, completeLatest: toggle });
  };
  const label = [
    item.title,
    facts.spoken,
    isPrivate && t.today.row.private,
    assignees.length > 0 && t.items.assignedTo(namesOf(assignees)),
    notes.count > 0 && t.notes.tally(notes.count, notes.unread),
    pending && t.sync.pending,
  ];

  return (
    <View testID="item-row">
      <ListRow
        title={item.title}
        richTitle={words && <Marked text={item.title} words={words} />}
        titleLines={words ? undefined : maxTitleLines}
        struck={done}
        stripe={category?.colour ?? colours.border}
        label={label.filter(Boolean).join(', ')}
        testID="item-open"
        onPress={() => navigation.navigate('Item', linkTo(job))}
        control={
          <RoundCheck
            checked={done}
            disabled={!canWorkOn(me, item)}
            label={t.items.complete(item.title)}
            testID="item-check"
            onChange={tick}
          />
        }
        meta={<RowMeta {...facts} categoryName={underCategory ? undefined : facts.categoryName} />}
        trailing={
          <View style={isCompact ? styles.trailingColumn : styles.trailingRow}>
            {pending && <PendingIcon id={item.id} />}
            {isPrivate && <Icon name="lock-outline" size={16} tone="secondary" />}
            {notes.count > 0 && <NoteCount item={item} />}
            {assignees.length > 0 && <MemberAvatars userIds={item.assigneeIds} />}
          </View>
        }
      />
    </View>
  );
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement | null {
  const { entry } = props;
  const here = useHere();
  const job = useRowsShallow(
    useCallback((rows) => shownJob(rows, entry, here.zone), [entry, here]),
  );
  return job ? <JobRow {...props} job={job} here={here} /> : null;
});

const styles = StyleSheet.create({
  trailingRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  trailingColumn: { alignItems: 'flex-end', gap: space.xs },
});
