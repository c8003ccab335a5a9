import { LIMITS } from '@porchnote/core/limits';
import { REMINDER_OFFSETS } from '@porchnote/core/model';
import { ALL_DAY_REMINDER_TIME } from '@porchnote/core/reminderTimes';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatClock } from '../../lib/format/dates';
import { toggled } from '../../lib/toggled';
import { Chip, ChipRow, Field } from '../../ui';
import { Fold } from './Fold';
import { useItemField } from './useItemField';

export function ReminderFold(): ReactElement {
  const words = t.editor.reminders;
  const [offsets, setOffsets] = useItemField('reminderOffsets');
  const [{ time }] = useItemField('when');
  const chosen = REMINDER_OFFSETS.filter((offset) => offsets.includes(offset));
  return (
    <Fold
      title={words.heading}
      icon="bell-outline"
      testID="item-reminders"
      meta={t.schedule.list(chosen.map(t.items.reminder)) || t.editor.none}
    >
      <Field
        label={words.upTo(LIMITS.reminders)}
        hint={
          time ? words.goTo : `${words.allDay(formatClock(ALL_DAY_REMINDER_TIME))} ${words.goTo}`
        }
        testID="item-reminders"
      >
        <ChipRow label={words.heading}>
          {REMINDER_OFFSETS.map((offset) => (
            <Chip
              key={offset}
              label={t.items.reminder(offset)}
              testID={`item-reminder-${offset}`}
              selected={chosen.includes(offset)}
              disabled={chosen.length >= LIMITS.reminders && !chosen.includes(offset)}
              onPress={() => setOffsets(toggled(offsets, offset))}
            />
          ))}
        </ChipRow>
      </Field>
    </Fold>
  );
}
