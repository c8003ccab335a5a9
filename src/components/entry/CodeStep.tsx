// Takes the e-mailed code. For a forgotten password the new one goes with it, in the same call.
import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@porchnote/core/fields';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';

import { useClient } from '../../hooks';
import { useSubmit, useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import {
  Button,
  Card,
  Column,
  CredentialsForm,
  FormField,
  Row,
  Screen,
  showToast,
  Text,
} from '../../ui';
import { INPUTS, onEnter } from './inputs';
import { SubmitButton } from './SubmitButton';

const words = t.entry.code;

/** Also accepts the code inside pasted text, such as the e-mail's subject line. */
const codeInput = z
  .string()
  .transform((text) => /\b\d{6}\b/.exec(text)?.[0] ?? text)
  .pipe(field.signInCode);
const codeOnly = z.object({ code: codeInput, password: z.string() });
const withNewPassword = codeOnly.extend({ password: field.password });

export interface SentCode {
  email: string;
  forgot: boolean;
}

/** The Password screen shows this step in place, where the back button would pop the whole route. */
function useAndroidBack(onBack: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [focused, onBack]);
}

export function CodeStep({
  email,
  forgot,
  onBack,
}: SentCode & { onBack: () => void }): ReactElement {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(forgot ? withNewPassword : codeOnly),
    defaultValues: { code: '', password: '' },
  });
  const submission = useSubmit(
    form,
    async ({ code, password }) => {
      await client.signIn({ email, code, password: password || undefined });
      if (forgot) showToast({ text: t.settings.password.saved });
    },
    { wrong_code: 'code' },
  );
  useAndroidBack(onBack);

  const afterCode = forgot ? () => form.setFocus('password') : submission.submit;
  const onWholeCode = useEffectEvent(afterCode);
  const typed = useWatch({ control: form.control, name: 'code' });
  const wholeCode = codeInput.safeParse(typed).data;
  useEffect(() => {
    if (wholeCode) onWholeCode();
  }, [wholeCode]);

  const resending = useTask();
  const resend = async (): Promise<void> => {
    await client.ports.accounts.requestCode(email);
    form.reset({ ...form.getValues(), code: '' });
    showToast({ text: words.resent, key: 'code' });
  };

  return (
    <Screen title={forgot ? words.resetTitle : words.title} onBack={onBack} testID="sign-in">
      <Card>
        <Column gap="none">
          <Text tone="secondary">{words.sentTo}</Text>
          <Text variant="header">{email}</Text>
        </Column>
        <CredentialsForm account={email}>
          <FormField
            {...INPUTS.code}
            {...onEnter(afterCode, forgot ? 'next' : 'go')}
            autoFocus
            control={form.control}
            name="code"
            label={words.label}
            hint={words.hint}
            testID="sign-in-code"
            style={{ fontSize: 24, letterSpacing: 6, textAlign: 'center' }}
          />
          {forgot && (
            <FormField
              {...INPUTS.newPassword}
              {...onEnter(submission.submit)}
              control={form.control}
              name="password"
              label={t.settings.password.next}
              hint={t.settings.password.hint}
              testID="sign-in-new-password"
            />
          )}
        </CredentialsForm>
        <SubmitButton
          submission={submission}
          label={forgot ? words.resetSubmit : words.submit}
          testID="sign-in-verify"
        />
      </Card>
      <Row wrap justify="center" gap="none">
        <Button
          variant="text"
          label={words.resend}
          testID="sign-in-resend"
          loading={resending.busy}
          onPress={() => resending.run(resend)}
        />
        {!client.session && (
          <Button
            variant="text"
            label={words.changeAddress}
            testID="sign-in-change-address"
            onPress={onBack}
          />
        )}
      </Row>
    </Screen>
  );
}
