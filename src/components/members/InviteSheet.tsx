import { zodResolver } from '@hookform/resolvers/zod';
import { canInvite } from '@porchnote/core/access';
import { inviteRequest } from '@porchnote/core/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useMe, useUser } from '../../hooks';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useSubmit } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Chip, ChipRow, Field, FormField, Sheet } from '../../ui';
import { INPUTS, onEnter } from '../entry/inputs';
import { SubmitButton } from '../entry/SubmitButton';

const words = t.members.invite;
const OFFERED = ['helper', 'copilot'] as const;
const invitee = inviteRequest.omit({ householdId: true });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const me = useMe();
  const user = useUser();
  const { invite } = useMemberActions();
  const form = useForm({
    resolver: zodResolver(
      invitee.refine(({ email }) => email !== user.email, {
        path: ['email'],
        error: words.ownAddress,
      }),
    ),
    // The role that shares least, in case it goes unread.
    defaultValues: { email: '', role: 'helper' as const },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const submission = useSubmit(form, (request) => invite(request).then(onClose), {
    already_member: 'email',
  });
  const hints = [t.members.roleHints[role.value], !canInvite(me, 'copilot') && words.ownerOnly];

  return (
    <Sheet
      title={words.open}
      onClose={onClose}
      dirty={form.formState.dirtyFields.email}
      testID="invite"
      footer={<SubmitButton submission={submission} label={words.send} testID="invite-send" />}
    >
      <Field label={words.role} hint={hints.filter(Boolean).join(' ')} testID="invite-role">
        <ChipRow single label={words.role}>
          {OFFERED.filter((each) => canInvite(me, each)).map((each) => (
            <Chip
              key={each}
              role="radio"
              label={t.members.roles[each]}
              selected={each === role.value}
              testID={`invite-role-${each}`}
              onPress={() => role.onChange(each)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormField
        {...INPUTS.otherEmail}
        {...onEnter(submission.submit, 'send')}
        control={form.control}
        name="email"
        label={words.email}
        hint={words.emailHint}
        testID="invite-email"
      />
    </Sheet>
  );
}
