// What a frightened caregiver needs, on one card: allergies, the address and a parent's number.
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { describeAllergies } from '../../lib/format/care';
import { hasAllergyNotes } from '../../lib/views/briefing';
import { Card, Column, Divider, Icon, Row, Text } from '../../ui';
import { ContactRow } from './ContactRow';
import { ChangedBadge, Written, type SectionProps } from './parts';
import { useReadingSize } from './readingSize';

/** A longer note goes last, where it can't push the address and the number off the screen. */
const SHORT_NOTE = 200;

export function EmergencyCard({ info, changed }: SectionProps): ReactElement {
  const variant = useReadingSize();
  const allergic = info.people.filter(hasAllergyNotes);
  const parent = variant === 'reading' && info.contacts.find(({ kind }) => kind === 'parent');
  const hasBearings = Boolean(parent || info.address.trim());
  const note = info.emergencyNote.trim();
  const noteLast = hasBearings && note.length > SHORT_NOTE;
  const hasLead = allergic.length > 0 || (note !== '' && !noteLast);
  return (
    <Card tone="alert" testID="briefing-emergency">
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <Icon name="alert-circle" size={20} tone="alert" />
          <Text weight="bold" tone="alert" heading={2}>
            {t.briefing.sections.emergency}
          </Text>
        </Row>
        {changed && <ChangedBadge section="emergency" />}
      </Row>
      {allergic.map((person) => (
        <Column key={person.id} gap="none">
          <Written text={describeAllergies(person)} bold />
          <Written text={person.allergyPlan} />
        </Column>
      ))}
      {!noteLast && <Written text={note} />}
      {!hasLead && !hasBearings && <Text tone="secondary">{t.briefing.noEmergency}</Text>}
      {hasLead && hasBearings && <Divider tone="alert" />}
      <Written label={t.briefing.address} text={info.address} bold />
      {parent && <ContactRow contact={parent} />}
      {noteLast && <Divider tone="alert" />}
      {noteLast && <Written text={note} />}
    </Card>
  );
}
