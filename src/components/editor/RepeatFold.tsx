import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { firstWeekday } from '../../lib/device/week';
import type { ItemForm } from '../../lib/editor/form';
import {
  chosenRepeat,
  firstDaysOf,
  monthDayOf,
  REPEAT_CHOICES,
  weekdaysOf,
} from '../../lib/editor/when';
import { describeDay, describeRepeat, formatWeekday } from '../../lib/format/dates';
import { toggled } from '../../lib/toggled';
import { Caption, Chip, ChipRow, Field, TextField } from '../../ui';
import { Fold } from './Fold';
import { useItemField } from './useItemField';

const WEEK = Array.from({ length: 7 }, (_, index) => (firstWeekday() + index) % 7);
const SHORTEST_MONTH = 28;
const DAYS_SHOWN = 3;

export function RepeatFold(): ReactElement {
  const words = t.editor.repeat;
  const { today } = useHere();
  const [when, setWhen] = useItemField('when');
  const errors = useFormState<ItemForm>({ name: 'when' }).errors.when;
  const error = (errors?.weekdays ?? errors?.monthDay ?? errors?.interval)?.message;
  const repeat = chosenRepeat(when);
  const firstDays = firstDaysOf(when, DAYS_SHOWN);

  return (
    <Fold
      title={words.heading}
      icon="repeat"
      testID="item-repeat"
      meta={repeat ? describeRepeat(repeat) : words.choices[when.repeat]}
      invalid={!!error}
    >
      <ChipRow label={words.heading} single>
        {REPEAT_CHOICES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={words.choices[choice]}
            testID={`item-repeat-${choice}`}
            selected={choice === when.repeat}
            onPress={() =>
              setWhen({
                ...when,
                repeat: choice,
                day: choice === 'none' ? when.day : when.day || today,
              })
            }
          />
        ))}
      </ChipRow>
      {when.repeat === 'weekly' && (
        <Field label={words.weekdays} testID="item-weekdays" error={error}>
          <ChipRow label={words.weekdays}>
            {WEEK.map((weekday) => (
              <Chip
                key={weekday}
                label={formatWeekday(weekday, 'weekdayShort')}
                spokenLabel={formatWeekday(weekday)}
                testID={`item-weekday-${weekday}`}
                selected={weekdaysOf(when).includes(weekday)}
                onPress={() => setWhen({ ...when, weekdays: toggled(weekdaysOf(when), weekday) })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {when.repeat === 'monthly' && (
        <TextField
          label={words.monthDay}
          testID="item-month-day"
          inputMode="numeric"
          selectTextOnFocus
          value={monthDayOf(when)}
          hint={
            repeat?.every === 'month' && repeat.day > SHORTEST_MONTH ? words.shortMonths : undefined
          }
          error={error}
          onChangeText={(monthDay) => setWhen({ ...when, monthDay })}
        />
      )}
      {when.repeat === 'interval' && (
        <TextField
          label={words.interval}
          testID="item-interval"
          inputMode="numeric"
          selectTextOnFocus
          value={when.interval}
          error={error}
          onChangeText={(interval) => setWhen({ ...when, interval })}
        />
      )}
      {firstDays.length > 0 && (
        <Caption icon="calendar-blank-outline" testID="item-repeat-days">
          {words.upcoming(firstDays.map((day) => describeDay(day, today)))}
        </Caption>
      )}
    </Fold>
  );
}
