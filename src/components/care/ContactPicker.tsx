import type { ContactCard } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useAll } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { toggled } from '../../lib/toggled';
import { byName, orderContacts } from '../../lib/views/briefing';
import { Chip, ChipRow } from '../../ui';
import { ContactSheet } from './ContactForm';

/** The numbers that paediatric checklists agree a sitter should have. */
const ADVISED = ['parent', 'doctor', 'backup', 'poison'] as const;

export function ContactPicker({ draft }: { draft: BriefingDraft }): ReactElement {
  const words = t.care.editor;
  const contacts = orderContacts([...useAll('careContacts')].sort(byName));
  const [adding, setAdding] = useState<ContactCard['kind']>();
  const { contactIds } = draft.values;
  const idsOf = (kind: ContactCard['kind']): string[] =>
    contacts.filter((contact) => contact.kind === kind).map(({ id }) => id);
  const lacking = ADVISED.filter((kind) => !idsOf(kind).some((id) => contactIds.includes(id)));
  const pick = (ids: string[]): void => {
    draft.set({ contactIds: [...contactIds, ...ids] });
    setAdding(undefined);
  };
  return (
    <>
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
          onPress={() => setAdding('other')}
        />
        {lacking.map((kind) => (
          <Chip
            key={kind}
            add
            label={words.prompts[kind]}
            spokenLabel={words.suggested(words.prompts[kind])}
            testID={`prompt-${kind}`}
            onPress={() => (idsOf(kind).length > 0 ? pick(idsOf(kind)) : setAdding(kind))}
          />
        ))}
      </ChipRow>
      {adding && (
        <ContactSheet
          kind={adding}
          onSaved={(id) => pick([id])}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
