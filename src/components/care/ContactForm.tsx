import { LIMITS } from '@porchnote/core/limits';
import { CONTACT_KINDS, type ContactCard } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useContactForm, type ContactValues } from '../../hooks/useCareForms';
import { t } from '../../i18n';
import { Chip, ChipRow, Field, FormField, Text } from '../../ui';
import { CareEditor } from './CareEditor';
import { FormSheet } from './FormSheet';

const words = t.care.contact;

function ContactFields({ control }: { control: Control<ContactValues> }): ReactElement {
  const { field: chosen } = useController({ control, name: 'kind' });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={words.name}
        limit={LIMITS.name}
        autoCapitalize="words"
        testID="contact-name"
      />
      <FormField
        control={control}
        name="phone"
        label={words.phone}
        hint={chosen.value === 'poison' ? words.poisonHint : undefined}
        limit={LIMITS.phone}
        inputMode="tel"
        testID="contact-phone"
      />
      <Field label={words.kind} testID="contact-kind">
        <ChipRow single label={words.kind}>
          {CONTACT_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t.care.contactKinds[kind]}
              selected={chosen.value === kind}
              testID={`contact-kind-${kind}`}
              onPress={() => chosen.onChange(kind)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormField
        control={control}
        name="relation"
        label={words.relation}
        hint={words.relationHint}
        limit={LIMITS.name}
        testID="contact-relation"
      />
    </>
  );
}

export function ContactEditor({
  contact,
  kind,
}: {
  contact?: ContactCard;
  kind?: ContactCard['kind'];
}): ReactElement {
  const { control, ...form } = useContactForm(contact, kind);
  return (
    <CareEditor
      title={t.sync.pages.ContactEditor}
      testID="contact-editor"
      table="careContacts"
      row={contact}
      {...form}
    >
      <ContactFields control={control} />
    </CareEditor>
  );
}

interface ContactSheetProps {
  contact?: ContactCard;
  /** The initial kind of a new contact. */
  kind?: ContactCard['kind'];
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function ContactSheet({ contact, kind, onSaved, onClose }: ContactSheetProps): ReactElement {
  const { control, dirty, save } = useContactForm(contact, kind);
  return (
    <FormSheet
      title={contact?.name ?? words.add}
      testID="contact-sheet"
      dirty={dirty}
      onSave={() => save(onSaved)}
      onClose={onClose}
    >
      {contact && <Text variant="meta">{t.care.spreads}</Text>}
      <ContactFields control={control} />
    </FormSheet>
  );
}
