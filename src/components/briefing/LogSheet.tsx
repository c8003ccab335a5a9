import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@porchnote/core/fields';
import { LIMITS } from '@porchnote/core/limits';
import type { LogKind } from '@porchnote/core/model';
import { noteBody } from '@porchnote/core/ops/notes';
import { dayOf, timeOf } from '@porchnote/core/time';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useNewId, useNow, useSend } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { useHandBack } from '../../hooks/useHandBack';
import { useHere } from '../../hooks/useHere';
import { usePickPhotos, useQueuePhotos, type PickedPhoto } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { describeDay } from '../../lib/format/dates';
import { toggled } from '../../lib/toggled';
import { selectRecentMedicine } from '../../lib/views/handBack';
import { placeOf } from '../../lib/views/job';
import { logMoment } from '../../lib/views/routine';
import { Button, Chip, ChipRow, Field, FormField, showToast, TimeField } from '../../ui';
import { FormSheet } from '../care/FormSheet';
import { PickedPhotos } from '../photos/PickedPhotos';
import { MedicineCard } from './Facts';
import { IncidentSent } from './IncidentSent';

const entryFields = z.object({
  personIds: z.array(z.string()),
  /** Null until it is adjusted: the entry then takes the moment that it is saved. */
  time: field.clockTime.nullable(),
  body: z.string().trim().pipe(noteBody),
});

const TEXT_LABELS: Partial<Record<LogKind, string>> = {
  medicine: t.briefing.log.medicineText,
  incident: t.briefing.log.incidentText,
};

interface LogSheetProps extends Briefed {
  kind: LogKind;
  onClose: () => void;
}

export function LogSheet({ job, info, kind, onClose }: LogSheetProps): ReactElement {
  const words = t.briefing.log;
  const { zone, today } = useHere();
  const now = useNow();
  const medicine = selectRecentMedicine(useHandBack(job), now);
  const send = useSend();
  const pickPhotos = usePickPhotos();
  const queuePhotos = useQueuePhotos();
  const [id] = useState(useNewId());
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [reported, setReported] = useState(false);
  const [isTimeIncomplete, setIsTimeIncomplete] = useState(false);
  const onlyOne = info.people.length === 1 ? info.people.map((person) => person.id) : [];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(entryFields),
    defaultValues: { personIds: onlyOne, time: null, body: '' },
  });
  const { field: people } = useController({ control, name: 'personIds' });
  const { field: time } = useController({ control, name: 'time' });
  const isIncident = kind === 'incident';

  const save = handleSubmit(async (entry) => {
    if (isTimeIncomplete) return;
    await send({
      table: 'notes',
      op: 'insert',
      payload: {
        id,
        ...placeOf(job),
        body: entry.body,
        photoCount: photos.length,
        logKind: kind,
        logFor: info.people
          .filter((person) => entry.personIds.includes(person.id))
          .map(({ name }) => name),
        loggedAt: entry.time && logMoment(entry.time, job, zone, now),
      },
    });
    await queuePhotos(photos, { itemId: job.item.id, noteId: id });
    if (isIncident) return setReported(true);
    onClose();
    showToast({ text: words.saved(t.notes.logKinds[kind]) });
  });

  const addPhotos = async (): Promise<void> => {
    const picked = await pickPhotos(LIMITS.photos - photos.length);
    setPhotos((held) => [...held, ...picked].slice(0, LIMITS.photos));
  };

  // One sheet holds both stages, since iOS can't swap one sheet for another. The second stage has no
  // footer button, which a double tap on Save would press, hiding the phone numbers.
  if (reported) {
    return (
      <FormSheet title={words.incidentSaved} testID="incident" onClose={onClose}>
        <IncidentSent job={job} info={info} noteId={id} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t.notes.logKinds[kind]}
      testID="log"
      dirty={Boolean(formState.dirtyFields.body) || photos.length > 0}
      saveLabel={isIncident ? words.saveIncident : words.save}
      onSave={save}
      onClose={onClose}
    >
      {kind === 'medicine' && (
        <MedicineCard {...medicine} title={words.recentMedicine} testID="log-recent-medicine" />
      )}
      {info.people.length > 0 && (
        <Field label={words.who} testID="log-for">
          <ChipRow label={words.who}>
            {info.people.map((person) => (
              <Chip
                key={person.id}
                label={person.name}
                selected={people.value.includes(person.id)}
                testID={`log-for-${person.id}`}
                onPress={() => people.onChange(toggled(people.value, person.id))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <TimeField
        label={words.time}
        hint={
          time.value
            ? describeDay(dayOf(logMoment(time.value, job, zone, now), zone), today)
            : undefined
        }
        value={time.value ?? timeOf(now, zone)}
        onChange={(value) => time.onChange(value || null)}
        onIncompleteChange={setIsTimeIncomplete}
        clearable={false}
        testID="log-time"
      />
      <FormField
        control={control}
        name="body"
        label={TEXT_LABELS[kind] ?? words.text}
        limit={LIMITS.note}
        multiline
        testID="log-text"
      />
      <PickedPhotos photos={photos} onRemove={(photo) => setPhotos(toggled(photos, photo))} />
      {photos.length < LIMITS.photos && (
        <Button
          variant="tonal"
          icon="camera-outline"
          label={words.addPhoto}
          testID="log-photo"
          onPress={addPhotos}
        />
      )}
    </FormSheet>
  );
}
