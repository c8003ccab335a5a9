import type { PersonCard } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks';
import { t } from '../../i18n';
import { allergyLine, nameAndAge } from '../../lib/format/care';
import { hasAllergyWarning } from '../../lib/views/briefing';
import { space, useTheme } from '../../theme';
import { Badge, Card, Row, Text } from '../../ui';
import { ReadingSection, Written, type SectionProps } from './parts';
import { useReadingSize } from './readingSize';

function Person({ person, index }: { person: PersonCard; index: number }): ReactElement {
  const variant = useReadingSize();
  const { tint } = useTheme().person(index % 2 === 0 ? 1 : 3);
  const allergies = allergyLine(person);
  const isWarning = hasAllergyWarning(person);
  return (
    <Card testID={`person-${person.id}`} style={[styles.card, { backgroundColor: tint }]}>
      <Row justify="space-between">
        <Text variant={variant} weight="bold" heading={3}>
          {nameAndAge(person, useToday())}
        </Text>
        {person.isPet && <Badge tone="bare" icon="paw" text={t.care.person.pet} />}
      </Row>
      {isWarning && !!allergies && (
        <Text variant={variant} weight="medium" tone="alert">
          {allergies}
        </Text>
      )}
      <Written label={t.care.person.conditions} text={person.conditions} />
      <Written label={t.care.person.helps} text={person.helps} />
      {!isWarning && !!allergies && <Text variant="meta">{allergies}</Text>}
    </Card>
  );
}

export function PeopleSection({ info, changed }: SectionProps): ReactElement {
  return (
    <ReadingSection section="people" changed={changed} empty={info.people.length === 0}>
      <Row wrap align="stretch">
        {info.people.map((person, index) => (
          <Person key={person.id} person={person} index={index} />
        ))}
      </Row>
    </ReadingSection>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.xs },
});
