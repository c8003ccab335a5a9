// The two sheets that ask for the household's name: to change it, and to be sure of a deletion.
import { zodResolver } from '@hookform/resolvers/zod';
import { householdRequest } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useHousehold, useSend } from '../../hooks';
import { useSubmit } from '../../hooks/useTask';
import { t } from '../../i18n';
import { foldText } from '../../lib/search/fold';
import { FormField, Sheet, Text } from '../../ui';
import { onEnter } from '../entry/inputs';
import { SubmitButton } from '../entry/SubmitButton';

const words = t.settings.household;
const renaming = householdRequest.pick({ name: true });

export function RenameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, name } = useHousehold();
  const send = useSend();
  const form = useForm({ resolver: zodResolver(renaming), defaultValues: { name } });
  const { isDirty } = form.formState;
  const submission = useSubmit(form, async (fields) => {
    if (isDirty) await send({ table: 'households', op: 'update', payload: { id, ...fields } });
    onClose();
  });
  return (
    <Sheet
      title={words.rename}
      onClose={onClose}
      dirty={isDirty}
      testID="rename"
      footer={<SubmitButton submission={submission} label={t.common.save} testID="rename-save" />}
    >
      <FormField
        {...onEnter(submission.submit, 'done')}
        autoFocus
        autoCapitalize="words"
        control={form.control}
        name="name"
        label={words.name}
        limit={LIMITS.name}
        testID="rename-name"
      />
    </Sheet>
  );
}

interface DeleteSheetProps {
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteSheet({ onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { name } = useHousehold();
  const isName = (typed: string): boolean => foldText(typed.trim()) === foldText(name);
  const form = useForm({
    resolver: zodResolver(z.object({ name: z.string().refine(isName, words.wrongName(name)) })),
    defaultValues: { name: '' },
  });
  const submission = useSubmit(form, onDelete);
  return (
    <Sheet
      title={words.deleteTitle(name)}
      onClose={onClose}
      testID="delete-household"
      footer={
        <SubmitButton
          variant="danger"
          submission={submission}
          label={words.delete}
          testID="delete-household-confirm"
        />
      }
    >
      <Text>{words.deleteMessage}</Text>
      <FormField
        autoCorrect={false}
        autoComplete="off"
        control={form.control}
        name="name"
        label={words.typeName}
        testID="delete-household-name"
      />
    </Sheet>
  );
}
