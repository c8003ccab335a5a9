// The forms for a person or a contact, the same on their own screens and inside a briefing.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ContactCard, PersonCard } from '@porchnote/core/model';
import { contactFields, personFields } from '@porchnote/core/ops/care';
import { useState } from 'react';
import { useForm, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { t } from '../i18n';
import { changedFields } from '../lib/briefing/draft';
import { useAll, useMe } from './useRows';
import { useSend } from './useSend';
import { useNewId } from './useSession';

export type PersonValues = z.output<typeof personFields>;
export type ContactValues = z.output<typeof contactFields>;

export interface CareForm<Values extends FieldValues> {
  control: Control<Values>;
  dirty: boolean;
  invalid: boolean;
  /** Calls back with the row's id once it is saved. */
  save: (onSaved: (id: string) => void) => Promise<void>;
}

const NEW_PERSON: PersonValues = {
  name: '',
  isPet: false,
  birthDate: null,
  allergies: '',
  allergyPlan: '',
  conditions: '',
  helps: '',
};

export function usePersonForm(person: PersonCard | undefined): CareForm<PersonValues> {
  const send = useSend();
  const newId = useNewId();
  const [{ id, ...defaultValues }] = useState(() => person ?? { ...NEW_PERSON, id: newId() });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(personFields),
    defaultValues,
  });
  return {
    control,
    dirty: formState.isDirty,
    invalid: Object.keys(formState.errors).length > 0,
    save: (onSaved) =>
      handleSubmit(async (values) => {
        await send(
          person
            ? {
                table: 'carePeople',
                op: 'update',
                payload: { id, ...changedFields(values, defaultValues) },
              }
            : { table: 'carePeople', op: 'insert', payload: { id, ...values } },
        );
        onSaved(id);
      })(),
  };
}

/** A new contact of a given `kind` starts with the name that it most likely has. */
export function useContactForm(
  contact: ContactCard | undefined,
  kind: ContactCard['kind'] = 'other',
): CareForm<ContactValues> {
  const send = useSend();
  const newId = useNewId();
  const { displayName } = useMe();
  const amListed = useAll('careContacts').some(({ name }) => name === displayName);
  const likely: Partial<Record<typeof kind, string>> = {
    parent: amListed ? '' : displayName,
    poison: t.care.contactKinds.poison,
  };
  const [{ id, ...defaultValues }] = useState(
    () => contact ?? { id: newId(), name: likely[kind] ?? '', kind, relation: '', phone: '' },
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contactFields),
    defaultValues,
  });
  return {
    control,
    dirty: formState.isDirty,
    invalid: Object.keys(formState.errors).length > 0,
    save: (onSaved) =>
      handleSubmit(async (values) => {
        await send(
          contact
            ? {
                table: 'careContacts',
                op: 'update',
                payload: { id, ...changedFields(values, defaultValues) },
              }
            : { table: 'careContacts', op: 'insert', payload: { id, ...values } },
        );
        onSaved(id);
      })(),
  };
}
