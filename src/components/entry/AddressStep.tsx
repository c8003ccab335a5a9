// The one way in, for new and returning people alike: an address, then a code or a password.
import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest } from '@porchnote/core/api';
import * as field from '@porchnote/core/fields';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { useClient } from '../../hooks';
import { useSubmit, useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import {
  Button,
  Card,
  CredentialsForm,
  FormField,
  Notice,
  Row,
  Screen,
  Text,
  useKeyboardHeight,
} from '../../ui';
import type { SentCode } from './CodeStep';
import { INPUTS, onEnter } from './inputs';
import { Doorway, PorchnotePorch } from './Porch';
import { SubmitButton } from './SubmitButton';

const words = t.entry.address;

const forCode = codeRequest.extend({ password: z.string() });
const forPassword = codeRequest.extend({
  password: z
    .string()
    .min(1, words.noPassword)
    .refine((typed) => field.password.safeParse(typed).success, words.shortPassword),
});

interface AddressStepProps {
  suggestedEmail: string | undefined;
  /** The household of an invitation that is waiting. */
  joining: string | undefined;
  onCodeSent: (sent: SentCode) => void;
}

export function AddressStep({
  suggestedEmail,
  joining,
  onCodeSent,
}: AddressStepProps): ReactElement {
  const client = useClient();
  const expiredEmail = useStore(client.store, (state) => state.expiredEmail);
  const [withPassword, setWithPassword] = useState(false);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const form = useForm({
    resolver: zodResolver(withPassword ? forPassword : forCode),
    defaultValues: { email: '', password: '' },
  });

  const likelyEmail = suggestedEmail ?? expiredEmail;
  useEffect(() => {
    if (likelyEmail && !form.getValues('email')) form.setValue('email', likelyEmail);
  }, [form, likelyEmail]);

  const sendCode = async (sent: SentCode): Promise<void> => {
    await client.ports.accounts.requestCode(sent.email);
    onCodeSent(sent);
  };
  const submission = useSubmit(
    form,
    ({ email, password }) =>
      withPassword ? client.signIn({ email, password }) : sendCode({ email, forgot: false }),
    { wrong_password: 'password' },
  );
  const reset = useTask();
  const startReset = async (): Promise<void> => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendCode({ email: field.email.parse(form.getValues('email')), forgot: true });
  };

  return (
    <Screen testID="sign-in">
      <Doorway>
        {/* Hidden so that the submit button fits above the keyboard. */}
        {!isKeyboardOpen && <PorchnotePorch />}
        {!!expiredEmail && <Notice text={t.sync.sessionEnded} testID="session-ended" />}
        <Card>
          <Text variant="header" heading={2}>
            {joining ? words.toJoin(joining) : withPassword ? words.signIn : words.title}
          </Text>
          {/* A password manager pairs only fields that appear together. */}
          <CredentialsForm key={String(withPassword)}>
            <FormField
              {...(withPassword ? INPUTS.username : INPUTS.ownEmail)}
              {...(withPassword
                ? onEnter(() => form.setFocus('password'), 'next')
                : onEnter(submission.submit))}
              control={form.control}
              name="email"
              label={words.email}
              hint={withPassword ? undefined : words.howItWorks}
              testID="sign-in-email"
            />
            {withPassword && (
              <FormField
                {...INPUTS.currentPassword}
                {...onEnter(submission.submit)}
                autoFocus={!!form.getValues('email')}
                control={form.control}
                name="password"
                label={words.password}
                testID="sign-in-password"
              />
            )}
          </CredentialsForm>
          <SubmitButton
            submission={submission}
            label={withPassword ? words.signIn : words.sendCode}
            testID="sign-in-submit"
          />
          <Row wrap justify="center" gap="none">
            <Button
              variant="text"
              label={withPassword ? words.useCode : words.usePassword}
              testID={withPassword ? 'sign-in-use-code' : 'sign-in-use-password'}
              onPress={() => setWithPassword(!withPassword)}
            />
            {withPassword && (
              <Button
                variant="text"
                label={words.forgot}
                testID="sign-in-forgot"
                loading={reset.busy}
                onPress={() => reset.run(startReset)}
              />
            )}
          </Row>
        </Card>
      </Doorway>
    </Screen>
  );
}
