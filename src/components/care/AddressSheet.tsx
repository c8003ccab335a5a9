import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@porchnote/core/limits';
import { homeFields } from '@porchnote/core/ops/care';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useSend } from '../../hooks';
import { t } from '../../i18n';
import { FormField } from '../../ui';
import { FormSheet } from './FormSheet';

export function AddressSheet({
  address,
  onClose,
}: {
  address: string;
  onClose: () => void;
}): ReactElement {
  const words = t.care.home;
  const send = useSend();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(homeFields),
    defaultValues: { address },
  });
  const { isDirty } = formState;
  const save = handleSubmit(async (values) => {
    if (isDirty)
      await send({ table: 'homes', op: 'update', payload: { address: values.address.trim() } });
    onClose();
  });
  return (
    <FormSheet
      title={words.title}
      testID="address-sheet"
      dirty={isDirty}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="address"
        label={words.address}
        hint={words.hint}
        limit={LIMITS.address}
        autoComplete="street-address"
        multiline
        testID="home-address"
      />
    </FormSheet>
  );
}
