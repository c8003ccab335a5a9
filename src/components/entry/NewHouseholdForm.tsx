import { zodResolver } from '@hookform/resolvers/zod';
import { householdRequest } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSession } from '../../hooks';
import { useSubmit } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Card, FormField, Section } from '../../ui';
import { ZoneRow } from '../settings/ZoneRow';
import { onEnter } from './inputs';
import { SubmitButton } from './SubmitButton';

const words = t.entry.setup;
const zoneOrUtc = householdRequest.shape.timeZone.catch('UTC');

export function NewHouseholdForm({ onCreated }: { onCreated: () => void }): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(householdRequest),
    defaultValues: { name: '', timeZone: zoneOrUtc.parse(getCalendars()[0].timeZone) },
  });
  const { field: zone } = useController({ control: form.control, name: 'timeZone' });
  const submission = useSubmit(form, async (request) => {
    await session.createHousehold(request);
    onCreated();
  });
  return (
    <Section title={words.start}>
      <Card>
        <FormField
          {...onEnter(submission.submit)}
          autoCapitalize="words"
          autoComplete="off"
          control={form.control}
          name="name"
          label={t.settings.household.name}
          hint={words.nameHint}
          limit={LIMITS.name}
          testID="setup-name"
        />
      </Card>
      <Card rows>
        <ZoneRow value={zone.value} onChange={({ id }) => zone.onChange(id)} testID="setup-zone" />
      </Card>
      <SubmitButton submission={submission} label={words.create} testID="setup-create" />
    </Section>
  );
}
