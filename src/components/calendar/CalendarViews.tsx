// The month with its chosen day beneath, and the agenda that runs on from that day.
import type { Day } from '@porchnote/core/model';
import { addDays, daysBetween } from '@porchnote/core/time';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers, useSyncStatus, useToday } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useListing } from '../../hooks/useListing';
import { t } from '../../i18n';
import { firstWeekday } from '../../lib/device/week';
import { describeDay, formatDay } from '../../lib/format/dates';
import { namesOf } from '../../lib/format/people';
import { calendarListing, monthGrid, type CalendarDay } from '../../lib/listing/calendar';
import type { DayRange } from '../../lib/listing/dated';
import type { ListedGroup } from '../../lib/listing/listed';
import { space } from '../../theme';
import { Button, EmptyState, Loading } from '../../ui';
import { DayHeading } from '../items/DayHeading';
import { JobList, type JobSection } from '../items/JobList';
import { MonthGrid } from './MonthGrid';

const AGENDA_DAYS = 31;
const ROWS_UNDER_MONTH = 5;

interface ViewProps {
  day: Day;
  /** Whose plans to show. Nobody means everyone. */
  userIds: readonly string[];
}

function useDays({ from, to }: DayRange, userIds: readonly string[]): CalendarDay[] {
  const here = useHere();
  return useListing(
    useCallback(
      (rows) => calendarListing(rows, here, { from, to }, userIds),
      [here, from, to, userIds],
    ),
  ).groups;
}

function useNames(userIds: readonly string[]): string {
  return namesOf(useMembers().filter(({ userId }) => userIds.includes(userId)));
}

function sectionOf({ key, jobs }: ListedGroup, today: Day, free?: string): JobSection {
  const date = formatDay(key, 'long');
  const isNear = Math.abs(daysBetween(today, key)) <= 1;
  const title = isNear ? t.calendar.nearDay(describeDay(key, today), date) : date;
  const heading = <DayHeading title={title} free={jobs.length === 0 ? free : undefined} />;
  return { key, jobs, under: key, heading };
}

export function MonthView({
  day,
  userIds,
  onChoose,
}: ViewProps & { onChoose: (day: Day) => void }): ReactElement {
  const today = useToday();
  const [weekStart] = useState(firstWeekday);
  const days = useDays(monthGrid(day, weekStart), userIds);
  const names = useNames(userIds);
  const nothing = names ? t.calendar.freeDayFor(names) : t.calendar.freeDay;
  const free = useSyncStatus().firstSyncDone ? nothing : t.today.loading;
  // Only a few rows fit under the month, so a new day shows those without waiting for the rest.
  const most = useDeferredValue(day) === day ? Infinity : ROWS_UNDER_MONTH;
  const sections = days
    .filter(({ key }) => key === day)
    .map(({ key, jobs }) => sectionOf({ key, jobs: jobs.slice(0, most) }, today, free));
  return (
    <JobList
      testID="calendar-day"
      sections={sections}
      header={
        <View style={styles.month}>
          <MonthGrid days={days} chosen={day} today={today} onChoose={onChoose} />
        </View>
      }
    />
  );
}

export function AgendaView({ day, userIds }: ViewProps): ReactElement {
  const today = useToday();
  const { firstSyncDone } = useSyncStatus();
  const names = useNames(userIds);
  const [length, setLength] = useState(AGENDA_DAYS);
  const to = addDays(day, length - 1);
  const days = useDays({ from: day, to }, userIds);
  const sections = useMemo(
    () => days.filter(({ jobs }) => jobs.length > 0).map((each) => sectionOf(each, today)),
    [days, today],
  );
  if (sections.length === 0 && !firstSyncDone) return <Loading text={t.today.loading} />;

  const later = {
    label: t.calendar.later,
    testID: 'agenda-later',
    onPress: () => setLength(length + AGENDA_DAYS),
  };
  const end = describeDay(to, today);
  const footer =
    sections.length > 0 ? (
      <Button {...later} variant="text" style={styles.later} />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title={names ? t.calendar.freeUntilFor(names, end) : t.calendar.freeUntil(end)}
        actions={[later]}
        testID="agenda-empty"
      />
    );
  return <JobList testID="agenda" sections={sections} footer={footer} />;
}

const styles = StyleSheet.create({
  month: { paddingTop: space.xs },
  later: { marginTop: space.md },
});
