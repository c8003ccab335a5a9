import type { Day } from '@porchnote/core/model';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMembers } from '../../hooks';
import { t } from '../../i18n';
import { formatDay } from '../../lib/format/dates';
import { namesOf } from '../../lib/format/people';
import type { CalendarDay } from '../../lib/listing/calendar';
import { makeStyles, size, space, useTheme } from '../../theme';
import { Card, Text, Touchable } from '../../ui';

const MOST_DOTS = 4;

interface DayCellProps {
  day: CalendarDay;
  members: ReturnType<typeof useMembers>;
  isChosen: boolean;
  isToday: boolean;
  inMonth: boolean;
  onChoose: (day: Day) => void;
}

const DayCell = memo(function DayCell({
  day,
  members,
  isChosen,
  isToday,
  inMonth,
  onChoose,
}: DayCellProps) {
  const styles = useStyles();
  const { colours, person } = useTheme();
  const people = members.filter(({ userId }) => day.people.has(userId));
  const dots = people.map(({ colour }) => person(colour).dot);
  if (day.people.has(null)) dots.push(colours.ring);
  const label = [
    isToday && t.schedule.today,
    formatDay(day.key, 'long'),
    t.calendar.planned(day.jobs.length),
    namesOf(people),
  ];
  const plainTone = inMonth ? 'text' : 'secondary';
  return (
    <Touchable
      role="button"
      label={label.filter(Boolean).join(', ')}
      testID={`day-${day.key}`}
      selected={isChosen}
      onPress={() => onChoose(day.key)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant={inMonth ? 'row' : 'meta'}
          tone={isChosen ? 'onPrimary' : plainTone}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.key.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots.slice(0, MOST_DOTS).map((backgroundColor, index) => (
          <View key={index} testID="day-dot" style={[styles.dot, { backgroundColor }]} />
        ))}
      </View>
    </Touchable>
  );
});

interface MonthGridProps {
  /** Whole weeks. */
  days: readonly CalendarDay[];
  chosen: Day;
  today: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ days, chosen, today, onChoose }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const members = useMembers();
  const narrow = useWindowDimensions().width < 7 * size.target + 2 * (space.lg + space.xs);
  const weeks = Array.from({ length: days.length / 7 }, (_, week) =>
    days.slice(week * 7, week * 7 + 7),
  );
  // Cells are keyed by their place, so turning the month reuses them.
  return (
    <Card testID="month" style={[styles.card, narrow && styles.edgeToEdge]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ key }, index) => (
          <Text
            key={index}
            variant="meta"
            centred
            maxFontSizeMultiplier={1.4}
            testID="weekday"
            style={styles.weekday}
          >
            {formatDay(key, 'weekdayLetter')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <DayCell
              key={column}
              day={day}
              members={members}
              isChosen={day.key === chosen}
              isToday={day.key === today}
              inMonth={day.key.slice(0, 7) === chosen.slice(0, 7)}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  card: { paddingHorizontal: space.xs, paddingVertical: space.sm, gap: 0 },
  edgeToEdge: { marginHorizontal: -space.lg, borderRadius: 0 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colours.primaryTint },
  chosen: { backgroundColor: colours.primary },
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
