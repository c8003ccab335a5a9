import { isManager } from '@porchnote/core/access';
import type { Day } from '@porchnote/core/model';
import { useMemo, useState, type ReactElement } from 'react';

import { AgendaView, MonthView } from '../../src/components/calendar/CalendarViews';
import { PeopleFilter } from '../../src/components/calendar/PeopleFilter';
import { AddButton } from '../../src/components/items/AddButton';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe, useMembers, useSetting, useToday } from '../../src/hooks';
import { useZoneLabel } from '../../src/hooks/useHasZoneMismatch';
import { t } from '../../src/i18n';
import { formatDay } from '../../src/lib/format/dates';
import { monthStart } from '../../src/lib/listing/calendar';
import { IconButton, Segments, TabScreen } from '../../src/ui';

const VIEWS = [
  { key: 'month', label: t.calendar.month },
  { key: 'agenda', label: t.calendar.agenda },
] as const;

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const members = useMembers();
  const [view, setView] = useSetting<(typeof VIEWS)[number]['key']>('calendarView', 'month');
  // Until a day is picked the calendar follows today, also over midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? today;
  const eyebrow = useZoneLabel(formatDay(day, 'year'));
  const [chosenIds, setChosenIds] = useState<readonly string[]>([]);
  const userIds = useMemo(
    () => chosenIds.filter((id) => members.some(({ userId }) => userId === id)),
    [chosenIds, members],
  );

  const turn = (months: number): void => {
    const first = monthStart(day, months);
    setPicked(first === monthStart(today) ? null : first);
  };

  return (
    <TabScreen
      eyebrow={eyebrow}
      title={formatDay(day, 'monthName')}
      testID="calendar"
      scroll={false}
      banner={<SyncBanner />}
      actions={
        <>
          {day !== today && (
            <IconButton
              icon="calendar-today-outline"
              tone="primary"
              label={t.calendar.toToday}
              testID="calendar-today"
              onPress={() => setPicked(null)}
            />
          )}
          <IconButton
            icon="chevron-left"
            iconSize={28}
            label={t.calendar.previous}
            testID="calendar-previous"
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="chevron-right"
            iconSize={28}
            label={t.calendar.next}
            testID="calendar-next"
            onPress={() => turn(1)}
          />
        </>
      }
      toolbar={
        <>
          <Segments options={VIEWS} value={view} onChange={setView} testID="calendar-view" />
          {members.length > 1 && <PeopleFilter userIds={userIds} onChange={setChosenIds} />}
        </>
      }
      fab={
        isManager(useMe()) && (
          <AddButton date={day} label={t.today.add.onDay(formatDay(day, 'long'))} />
        )
      }
    >
      {view === 'month' ? (
        <MonthView day={day} userIds={userIds} onChoose={setPicked} />
      ) : (
        <AgendaView key={day} day={day} userIds={userIds} />
      )}
    </TabScreen>
  );
}
