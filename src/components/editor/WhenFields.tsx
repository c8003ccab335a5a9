import { addDays } from '@porchnote/core/time';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import type { ItemForm } from '../../lib/editor/form';
import { lastDayOf, withDay, withTime } from '../../lib/editor/when';
import { formatClock, formatDay } from '../../lib/format/dates';
import { Caption, Card, Chip, ChipRow, DateField, FieldRow, Section, TimeField } from '../../ui';
import { Unfolded } from './Fold';
import { ReminderFold } from './ReminderFold';
import { RepeatFold } from './RepeatFold';
import { useIncompleteReporter } from './useIncompleteReporter';
import { useItemField } from './useItemField';
import { PastTimeNote, ZoneNote } from './WhenNotes';

const words = t.editor.when;

const SHORTCUTS = [
  { name: 'today', fromToday: 0 },
  { name: 'tomorrow', fromToday: 1 },
  { name: 'noDate', fromToday: null },
] as const;

/** The times after "All day" is switched off, unless the form had others before. */
const DEFAULT_TIMES = { time: '09:00', endTime: '' };

export function WhenFields(): ReactElement {
  const { today } = useHere();
  const [kind] = useItemField('kind');
  const [when, setWhen] = useItemField('when');
  const errors = useFormState<ItemForm>({ name: 'when' }).errors.when;
  const reportIncomplete = useIncompleteReporter();
  const { day, time, endDay, endTime } = when;
  const hasEnd = kind === 'event' && day !== '';
  const severalDays = hasEnd && endDay !== '';
  const [previousTimes, setPreviousTimes] = useState(DEFAULT_TIMES);

  function toggleAllDay(): void {
    if (!time) return setWhen({ ...when, ...previousTimes });
    setPreviousTimes({ time, endTime });
    setWhen(withTime(when, '', today));
  }

  const endTimeField = hasEnd && time !== '' && (
    <TimeField
      label={words.ends}
      testID="item-end-time"
      clearable={!severalDays}
      value={endTime}
      error={errors?.endTime?.message}
      onIncompleteChange={(isIncomplete) => reportIncomplete('endTime', isIncomplete)}
      onChange={(value) => setWhen({ ...when, endTime: value })}
    />
  );

  return (
    <Section title={words.heading}>
      <Card rows>
        <Unfolded>
          <ChipRow label={words.shortcuts} single>
            {SHORTCUTS.map(({ name, fromToday }) => {
              const shortcut = fromToday === null ? '' : addDays(today, fromToday);
              return (
                <Chip
                  key={name}
                  role="radio"
                  label={t.schedule[name]}
                  testID={`item-${name}`}
                  selected={day === shortcut}
                  onPress={() => setWhen(withDay(when, shortcut))}
                />
              );
            })}
          </ChipRow>
          <FieldRow>
            <DateField
              label={words.date}
              testID="item-date"
              clearable={false}
              value={day}
              error={errors?.day?.message}
              onIncompleteChange={(isIncomplete) => reportIncomplete('day', isIncomplete)}
              onChange={(value) => setWhen(withDay(when, value))}
            />
            <TimeField
              label={kind === 'event' ? words.starts : words.time}
              testID="item-time"
              clearable={false}
              value={time}
              error={errors?.time?.message}
              onIncompleteChange={(isIncomplete) => reportIncomplete('time', isIncomplete)}
              onChange={(value) => setWhen(withTime(when, value, today))}
            />
          </FieldRow>
          {(severalDays || endTimeField) && (
            <FieldRow>
              {severalDays && (
                <DateField
                  label={words.lastDay}
                  testID="item-end-date"
                  clearable={false}
                  value={endDay}
                  error={errors?.endDay?.message}
                  onIncompleteChange={(isIncomplete) => reportIncomplete('endDay', isIncomplete)}
                  onChange={(value) => setWhen({ ...when, endDay: value })}
                />
              )}
              {endTimeField}
            </FieldRow>
          )}

          {hasEnd && !severalDays && lastDayOf(when) !== day && (
            <Caption icon="weather-night" testID="item-next-day">
              {words.nextDay(formatDay(lastDayOf(when), 'weekday'), formatClock(endTime))}
            </Caption>
          )}
          {day !== '' && (
            <ChipRow label={words.length}>
              <Chip
                label={t.schedule.allDay}
                testID="item-all-day"
                selected={time === ''}
                onPress={toggleAllDay}
              />
              {hasEnd && (
                <Chip
                  label={words.severalDays}
                  testID="item-several-days"
                  selected={severalDays}
                  onPress={() => setWhen({ ...when, endDay: severalDays ? '' : addDays(day, 1) })}
                />
              )}
            </ChipRow>
          )}
          <PastTimeNote />
          <ZoneNote />
        </Unfolded>
        <RepeatFold />
        {day !== '' && <ReminderFold />}
      </Card>
    </Section>
  );
}
