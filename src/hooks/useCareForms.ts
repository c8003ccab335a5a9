// The forms for a person or a contact, the same on their own screens and inside a briefing.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ContactCard, PersonCard } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import { contactFields, PERSON_DEFAULTS, personFields } from '@porchnote/core/ops/care';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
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

/** `buildChange` gets all the values, for an insert, and those that changed, for an update. */
function useCardForm<Values extends FieldValues>(
  resolver: Resolver<Values>,
  card: Values & { id?: string },
  buildChange: (id: string, values: Values, changed: Partial<Values>) => Change,
): CareForm<Values> {
  const send = useSend();
  const newId = useNewId();
  const [{ id, initialValues }] = useState(() => ({ id: card.id ?? newId(), initialValues: card }));
  const { control, formState, handleSubmit } = useForm<Values>({
    resolver,
    defaultValues: initialValues as DefaultValues<Values>,
  });
  return {
    control,
    dirty: formState.isDirty,
    invalid: Object.keys(formState.errors).length > 0,
    save: (onSaved) =>
      handleSubmit(async (values) => {
        await send(buildChange(id, values, changedFields<Values>(values, initialValues)));
        onSaved(id);
      })(),
  };
}

interface PersonForm extends CareForm<PersonValues> {
  /** While it is set, `save` does nothing. */
  setIsDateIncomplete: (isIncomplete: boolean) => void;
}

export function usePersonForm(person: PersonCard | undefined): PersonForm {
  const table = 'carePeople';
  const [isDateIncomplete, setIsDateIncomplete] = useState(false);
  const form = useCardForm<PersonValues>(
    zodResolver(personFields),
    person ?? { ...PERSON_DEFAULTS, name: '' },
    (id, values, changed) =>
      person
        ? { table, op: 'update', payload: { ...changed, id } }
        : { table, op: 'insert', payload: { ...values, id } },
  );
  return {
    ...form,
    invalid: form.invalid || isDateIncomplete,
    setIsDateIncomplete,
    async save(onSaved) {
      if (!isDateIncomplete) await form.save(onSaved);
    },
  };
}

/** A new contact of a given `kind` starts with the name that it most likely has. */
export function useContactForm(
  contact: ContactCard | undefined,
  kind: ContactCard['kind'] = 'other',
): CareForm<ContactValues> {
  const table = 'careContacts';
  const { displayName } = useMe();
  const amListed = useAll(table).some(({ name }) => name === displayName);
  const likely: Partial<Record<typeof kind, string>> = {
    parent: amListed ? '' : displayName,
    poison: t.care.contactKinds.poison,
  };
  return useCardForm<ContactValues>(
    zodResolver(contactFields),
    contact ?? { name: likely[kind] ?? '', kind, relation: '', phone: '' },
    (id, values, changed) =>
      contact
        ? { table, op: 'update', payload: { ...changed, id } }
        : { table, op: 'insert', payload: { ...values, id } },
  );
}
