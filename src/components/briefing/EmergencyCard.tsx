// What a frightened caregiver needs, on one card: allergies, the address and a parent's number.
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { describeAllergies, describeRemainingAllergies } from '../../lib/format/care';
import { hasAllergyWarning, orderContacts } from '../../lib/views/briefing';
import { Card, Column, Divider, Icon, Row, Text } from '../../ui';
import { ContactRow } from './ContactRow';
import { ChangedBadge, Written, type SectionProps } from './parts';
import { useReadingSize } from './readingSize';

/** A longer text goes last, where it can't push an allergy, the address or the number off screen. */
const MAX_LEADING_TEXT_LENGTH = 200;

const isLong = (text: string): boolean => text.trim().length > MAX_LEADING_TEXT_LENGTH;

export function EmergencyCard({ info, changed }: SectionProps): ReactElement {
  const words = t.briefing;
  const variant = useReadingSize();
  const allergicPeople = info.people.filter(hasAllergyWarning);
  const peopleWithLongPlans = allergicPeople.filter(({ allergyPlan }) => isLong(allergyPlan));
  const remainingAllergies = describeRemainingAllergies(info.people).join('\n');
  const firstContact = variant === 'reading' && orderContacts(info.contacts)[0];
  const note = info.emergencyNote.trim();

  const hasLeadingText = allergicPeople.length > 0 || (note !== '' && !isLong(note));
  const hasAddressOrContact = Boolean(firstContact || info.address.trim());
  const hasTrailingText = peopleWithLongPlans.length > 0 || isLong(note);
  const isEmpty = !hasLeadingText && !hasAddressOrContact && !hasTrailingText;
  const hasOtherTexts = Boolean(info.contactsNote.trim() || info.routinesNote.trim());
  return (
    <Card tone="alert" testID="briefing-emergency">
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <Icon name="alert-circle" size={20} tone="alert" />
          <Text weight="bold" tone="alert" heading={2}>
            {words.sections.emergency}
          </Text>
        </Row>
        {changed && <ChangedBadge section="emergency" />}
      </Row>
      {allergicPeople.map((person) => (
        <Column key={person.id} gap="none">
          <Written text={describeAllergies(person)} bold />
          {isLong(person.allergyPlan) ? (
            <Text tone="secondary">{words.planBelow}</Text>
          ) : (
            <Written text={person.allergyPlan} />
          )}
        </Column>
      ))}
      {!!remainingAllergies && <Text tone="secondary">{remainingAllergies}</Text>}
      {!isLong(note) && <Written text={note} />}
      {isEmpty && (
        <Text tone="secondary">
          {hasOtherTexts ? words.noEmergencySeeBelow : words.noEmergency}
        </Text>
      )}
      {hasLeadingText && hasAddressOrContact && <Divider tone="alert" />}
      <Written label={words.address} text={info.address} bold />
      {firstContact && <ContactRow contact={firstContact} />}
      {hasTrailingText && hasAddressOrContact && <Divider tone="alert" />}
      {peopleWithLongPlans.map(({ id, name, allergyPlan }) => (
        <Column key={id} gap="none">
          <Written text={words.ifReaction(name)} bold />
          <Written text={allergyPlan} />
        </Column>
      ))}
      {isLong(note) && <Written text={note} />}
    </Card>
  );
}
