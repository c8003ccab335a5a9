// For someone who was invited, but installed the app and signed up without following the link.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../../i18n';
import { inviteTokenIn } from '../../lib/inviteLink';
import { Button, Card, FormField, Section } from '../../ui';
import { INPUTS, onEnter } from './inputs';

const words = t.entry.setup;

const pasted = z.object({
  token: z.string().transform(inviteTokenIn).pipe(z.string(words.notALink)),
});

export function InviteLinkForm(): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(pasted), defaultValues: { token: '' } });
  const open = form.handleSubmit((params) => navigation.navigate('AcceptInvite', params));
  return (
    <Section title={words.join}>
      <Card>
        <FormField
          {...INPUTS.link}
          {...onEnter(open)}
          control={form.control}
          name="token"
          label={words.link}
          hint={words.linkHint}
          testID="setup-link"
        />
        <Button variant="tonal" label={words.openInvite} testID="setup-join" onPress={open} />
      </Card>
    </Section>
  );
}
