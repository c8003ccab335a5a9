import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { orderContacts } from '../../lib/views/briefing';
import { Card } from '../../ui';
import { ContactRow } from './ContactRow';
import { CardLine, ReadingSection, Written, type SectionProps } from './parts';

export function ContactsSection({ info, changed }: SectionProps): ReactElement {
  const hasText = Boolean(info.whereabouts.trim() || info.contactsNote.trim());
  return (
    <ReadingSection
      section="contacts"
      changed={changed}
      empty={!hasText && info.contacts.length === 0}
    >
      <Card rows>
        {orderContacts(info.contacts).map((contact) => (
          <CardLine key={contact.id}>
            <ContactRow contact={contact} />
          </CardLine>
        ))}
        {hasText && (
          <CardLine>
            <Written label={t.briefing.whereabouts} text={info.whereabouts} />
            <Written text={info.contactsNote} />
          </CardLine>
        )}
      </Card>
    </ReadingSection>
  );
}
