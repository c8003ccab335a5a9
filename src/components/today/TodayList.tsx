import { isManager } from '@porchnote/core/access';
import { TabActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMe, useSyncStatus } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useListing } from '../../hooks/useListing';
import { t } from '../../i18n';
import { todayListing } from '../../lib/listing/today';
import { space } from '../../theme';
import { Card, Column, EmptyState, ListRow, Loading } from '../../ui';
import { RemindersCard } from '../alerts/RemindersCard';
import { TodayBriefing } from '../briefing/TodayBriefing';
import { DayHeading } from '../items/DayHeading';
import { JobList, type JobSection } from '../items/JobList';
import { UnreadNotesCard } from '../notes/UnreadNotesCard';

function NothingPlanned({ mine }: { mine: boolean }): ReactElement {
  const navigation = useNavigation();
  const { today } = useHere();
  const manager = isManager(useMe());
  const words = t.today.empty;
  if (!useSyncStatus().firstSyncDone) return <Loading text={t.today.loading} />;
  const actions = [
    {
      label: words.add,
      testID: 'empty-add',
      onPress: () => navigation.navigate('ItemEditor', { date: today }),
    },
    {
      label: words.templates,
      testID: 'empty-templates',
      onPress: () => navigation.navigate('Templates'),
    },
  ];
  return (
    <EmptyState
      icon="weather-sunny"
      title={words.title}
      text={mine ? words.mine : words[manager ? 'manager' : 'helper']}
      actions={manager ? actions : []}
      testID="today-empty"
    />
  );
}

function UndatedPointer({ count }: { count: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card rows style={styles.pointer}>
      <ListRow
        icon="inbox-outline"
        title={t.today.undated(count)}
        meta={t.today.undatedHint}
        chevron
        testID="today-undated"
        onPress={() => navigation.dispatch(TabActions.jumpTo('Lists'))}
      />
    </Card>
  );
}

export function TodayList({ mine }: { mine: boolean }): ReactElement {
  const here = useHere();
  const { userId } = useMe();
  const { groups, undated } = useListing(
    useCallback(
      (rows) => todayListing(rows, here, mine ? userId : undefined),
      [here, mine, userId],
    ),
  );
  const sections = useMemo((): JobSection[] => {
    if (groups.every(({ jobs }) => jobs.length === 0)) return [];
    return groups
      .filter(({ key, jobs }) => key === 'today' || jobs.length > 0)
      .map(({ key, jobs }) => ({
        key,
        jobs,
        under: key === 'today' ? here.today : undefined,
        heading: (
          <DayHeading
            title={t.today.groups[key]}
            tone={key === 'overdue' ? 'alert' : undefined}
            free={jobs.length > 0 ? undefined : t.today[mine ? 'freeTodayMine' : 'freeToday']}
          />
        ),
      }));
  }, [groups, here, mine]);

  return (
    <JobList
      testID="today-list"
      sections={sections}
      header={
        <Column style={styles.cards}>
          <TodayBriefing />
          <UnreadNotesCard />
          <RemindersCard />
        </Column>
      }
      footer={
        <>
          {undated > 0 && <UndatedPointer count={undated} />}
          {sections.length === 0 && <NothingPlanned mine={mine} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: space.md, marginBottom: -space.xs },
  pointer: { marginTop: space.lg },
});
