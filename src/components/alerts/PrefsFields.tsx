import { afterQuietHours } from '@porchnote/core/reminderTimes';
import { instantOf } from '@porchnote/core/time';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useUser } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { prefsOf, type PrefsForm } from '../../lib/alerts/prefsForm';
import { formatTime, type Here } from '../../lib/format/dates';
import { cityOf } from '../../lib/timeZones';
import { space } from '../../theme';
import {
  Card,
  Column,
  FieldRow,
  Section,
  SwitchRow,
  Text,
  TimeField,
  type IconName,
} from '../../ui';

const words = t.alerts.settings;

interface PrefProps<V> {
  control: Control<PrefsForm>;
  name: FieldPathByValue<PrefsForm, V>;
}

function Switch({ control, name, icon }: PrefProps<boolean> & { icon: IconName }): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={words[name]}
      meta={words[`${name}Hint`]}
      icon={icon}
      testID={`prefs-${name}`}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function Time({ control, name, hint }: PrefProps<string> & { hint?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      label={words[name]}
      hint={hint}
      error={fieldState.error?.message}
      testID={`prefs-${name}`}
      clearable={false}
      // An empty value fails validation, so Save cannot silently keep the previous time.
      onIncompleteChange={(isIncomplete) => isIncomplete && field.onChange('')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function heldDigestHint(form: PrefsForm, { zone, today }: Here): string | undefined {
  if (!form.digestTime) return undefined;
  const chosen = instantOf(today, form.digestTime, zone);
  const shown = afterQuietHours(chosen, prefsOf(form), zone);
  return shown > chosen ? words.digestHeld(formatTime(shown, zone)) : undefined;
}

export function PrefsFields({ control }: { control: Control<PrefsForm> }): ReactElement {
  const here = useHere();
  const { email } = useUser();
  const form = useWatch({ control, compute: (values: PrefsForm) => values });
  return (
    <>
      <Section title={words.times}>
        <Card rows>
          <Switch control={control} name="digest" icon="weather-sunset-up" />
          {form.digest && (
            <Column style={styles.fields}>
              <Time control={control} name="digestTime" hint={heldDigestHint(form, here)} />
            </Column>
          )}
        </Card>
        <Card rows>
          <Switch control={control} name="quiet" icon="weather-night" />
          {form.quiet && (
            <Column style={styles.fields}>
              <FieldRow>
                <Time control={control} name="quietStart" />
                <Time control={control} name="quietEnd" />
              </FieldRow>
            </Column>
          )}
        </Card>
        <Text variant="meta">{words.zone(cityOf(here.zone))}</Text>
      </Section>
      <Section title={words.email}>
        <Card rows>
          <Switch control={control} name="reminderEmails" icon="email-alert-outline" />
          <Switch control={control} name="mentionEmails" icon="at" />
        </Card>
        <Text variant="meta">{words.sentTo(email)}</Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.lg } });
