import type { ContactCard } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useAll } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { describeContact } from '../../lib/format/care';
import { toggled } from '../../lib/toggled';
import { byName, orderContacts } from '../../lib/views/briefing';
import { Button, Chip, ChipRow, choose, Column, Row } from '../../ui';
import { ContactSheet } from './ContactForm';

/** The numbers that paediatric checklists agree a sitter should have. */
const ADVISED = ['parent', 'doctor', 'backup', 'poison'] as const;

export function ContactPicker({ draft }: { draft: BriefingDraft }): ReactElement {
  const words = t.care.editor;
  const contacts = orderContacts([...useAll('careContacts')].sort(byName));
  const [editing, setEditing] = useState<{ contact?: ContactCard; kind?: ContactCard['kind'] }>();
  const { contactIds } = draft.values;
  const idsOf = (kind: ContactCard['kind']): string[] =>
    contacts.filter((contact) => contact.kind === kind).map(({ id }) => id);
  const lacking = ADVISED.filter((kind) => !idsOf(kind).some((id) => contactIds.includes(id)));
  const pick = (ids: string[]): void => {
    draft.set({ contactIds: [...new Set([...contactIds, ...ids])] });
    setEditing(undefined);
  };
  const picked = contacts.filter(({ id }) => contactIds.includes(id));
  const chooseContactToEdit = async (): Promise<void> => {
    const options = picked.map((contact) => ({
      key: contact.id,
      label: contact.name,
      hint: describeContact(contact),
    }));
    const chosenId = await choose({ title: words.checkNumbers, options });
    const contact = picked.find(({ id }) => id === chosenId);
    if (contact) setEditing({ contact });
  };
  return (
    <Column gap="none">
      <ChipRow label={t.care.contact.list}>
        {contacts.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={contactIds.includes(id)}
            testID={`pick-${id}`}
            onPress={() => draft.set({ contactIds: toggled(contactIds, id) })}
          />
        ))}
        <Chip
          icon="plus"
          label={contacts.length > 0 ? words.add : t.care.contact.add}
          spokenLabel={t.care.contact.add}
          testID="add-contact"
          onPress={() => setEditing({})}
        />
        {lacking.map((kind) => (
          <Chip
            key={kind}
            add
            label={words.prompts[kind]}
            spokenLabel={words.suggested(words.prompts[kind])}
            testID={`prompt-${kind}`}
            onPress={() => (idsOf(kind).length > 0 ? pick(idsOf(kind)) : setEditing({ kind }))}
          />
        ))}
      </ChipRow>
      {picked.length > 0 && (
        <Row justify="flex-end">
          <Button
            variant="text"
            icon="pencil-outline"
            label={words.checkNumbers}
            testID="check-numbers"
            onPress={chooseContactToEdit}
          />
        </Row>
      )}
      {editing && (
        <ContactSheet
          {...editing}
          onSaved={(id) => pick([id])}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Column>
  );
}
