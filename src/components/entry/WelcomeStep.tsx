// A new person's name, and a photo and a password if they like.
import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@porchnote/core/api';
import * as field from '@porchnote/core/fields';
import { LIMITS } from '@porchnote/core/limits';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSession, useUser } from '../../hooks';
import { useSetProfilePhoto } from '../../hooks/usePhotos';
import { useSubmit } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Button, Card, Column, CredentialsForm, FormField, Screen, Text } from '../../ui';
import { PortraitField, type PortraitChoice } from '../settings/PortraitField';
import { INPUTS, onEnter } from './inputs';
import { Greeting } from './Porch';
import { SubmitButton } from './SubmitButton';

const words = t.entry.welcome;

const newcomer = z.object({
  displayName,
  password: z
    .string()
    .transform((typed) => typed || undefined)
    .pipe(field.password.optional()),
});

export function WelcomeStep({ onStartOver }: { onStartOver: () => void }): ReactElement {
  const session = useSession();
  const { email, hasPassword } = useUser();
  const form = useForm({
    resolver: zodResolver(newcomer),
    defaultValues: { displayName: '', password: '' },
  });
  const name = useWatch({ control: form.control, name: 'displayName' });
  const [portrait, setPortrait] = useState<PortraitChoice>();
  const setProfilePhoto = useSetProfilePhoto();
  const submission = useSubmit(form, async ({ password, ...profile }) => {
    if (portrait !== undefined) await setProfilePhoto(portrait);
    setPortrait(undefined);
    if (password) await session.backend.setPassword({ password });
    // The name goes last, since having one is what ends this step.
    session.setUser(await session.backend.updateProfile(profile));
  });

  return (
    <Screen testID="welcome">
      <Greeting title={words.title} text={words.text} />
      <Card>
        <PortraitField
          name={name.trim() || email}
          colourIndex={0}
          value={portrait}
          onChange={setPortrait}
        />
        <CredentialsForm account={email}>
          <FormField
            {...INPUTS.name}
            {...onEnter(submission.submit)}
            control={form.control}
            name="displayName"
            label={t.settings.profile.name}
            hint={t.settings.profile.nameHint}
            limit={LIMITS.name}
            testID="welcome-name"
          />
          {!hasPassword && (
            <FormField
              {...INPUTS.newPassword}
              {...onEnter(submission.submit)}
              control={form.control}
              name="password"
              label={words.password}
              hint={words.passwordHint}
              testID="welcome-password"
            />
          )}
        </CredentialsForm>
        <SubmitButton submission={submission} label={words.submit} testID="welcome-submit" />
      </Card>
      <Column gap="none" align="center">
        <Text variant="meta" centred>
          {t.entry.signedInAs(email)}
        </Text>
        <Button
          variant="text"
          label={words.otherAddress}
          testID="welcome-start-over"
          onPress={onStartOver}
        />
      </Column>
    </Screen>
  );
}
