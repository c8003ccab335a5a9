import { zodResolver } from '@hookform/resolvers/zod';
import { passwordRequest } from '@porchnote/core/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useSession, useUser } from '../../hooks';
import { useSubmit } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Card, CredentialsForm, FormField, showToast, Text } from '../../ui';
import { INPUTS, onEnter } from '../entry/inputs';
import { SubmitButton } from '../entry/SubmitButton';

const words = t.settings.password;

const replacing = passwordRequest.refine(({ currentPassword }) => currentPassword, {
  path: ['currentPassword'],
  error: words.noCurrent,
});

export function PasswordForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const session = useSession();
  const { email, hasPassword } = useUser();
  const form = useForm({
    resolver: zodResolver(hasPassword ? replacing : passwordRequest),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmit(
    form,
    async (request) => {
      session.setUser(await session.backend.setPassword(request));
      showToast({ text: words.saved });
      onSaved();
    },
    { wrong_password: 'currentPassword' },
  );
  return (
    <Card>
      <Text tone="secondary">{words.intro}</Text>
      <CredentialsForm account={email}>
        {hasPassword && (
          <FormField
            {...INPUTS.currentPassword}
            {...onEnter(() => form.setFocus('password'), 'next')}
            control={form.control}
            name="currentPassword"
            label={words.current}
            testID="password-current"
          />
        )}
        <FormField
          {...INPUTS.newPassword}
          {...onEnter(submission.submit)}
          control={form.control}
          name="password"
          label={words.next}
          hint={words.hint}
          testID="password-new"
        />
      </CredentialsForm>
      <SubmitButton submission={submission} label={words.save} testID="password-save" />
    </Card>
  );
}
