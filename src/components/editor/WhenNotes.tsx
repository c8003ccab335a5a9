// Captions under the editor's date and time fields.
import { instantOf } from '@porchnote/core/time';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useNow } from '../../hooks';
import { useHasZoneMismatch } from '../../hooks/useHasZoneMismatch';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import type { ItemForm } from '../../lib/editor/form';
import { firstDaysOf } from '../../lib/editor/when';
import { formatTime } from '../../lib/format/dates';
import { cityOf } from '../../lib/timeZones';
import { Caption } from '../../ui';

/** Names the household's time zone when the device is in another. */
export function ZoneNote(): ReactElement | null {
  const { zone } = useHere();
  const now = useNow();
  if (!useHasZoneMismatch()) return null;
  return (
    <Caption icon="earth" tone="note" testID="item-zone">
      {t.editor.when.zone(cityOf(zone), formatTime(now, zone))}
    </Caption>
  );
}

/** Warns when an edited time falls earlier today. The date defaults to today. */
export function PastTimeNote(): ReactElement | null {
  const { zone, today } = useHere();
  const now = useNow();
  const when = useWatch<ItemForm, 'when'>({ name: 'when' });
  const { day, time } = when;
  const [firstDay = day] = firstDaysOf(when, 1);
  const initial = useFormState<ItemForm>().defaultValues?.when;
  const isEdited = day !== initial?.day || time !== initial?.time;
  if (!isEdited || firstDay !== today || !time || instantOf(day, time, zone) >= now) return null;
  return (
    <Caption icon="clock-alert-outline" tone="note" testID="item-past-time">
      {t.editor.when.pastTime}
    </Caption>
  );
}
