import type { PersonCard } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useAll } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { allergyLine } from '../../lib/format/care';
import { toggled } from '../../lib/toggled';
import { byName, hasAllergyNotes, hasAllergyWarning } from '../../lib/views/briefing';
import { Card, Chip, ChipRow, Icon, ListRow, Section, Text } from '../../ui';
import { CardLine } from '../briefing/parts';
import { PersonSheet } from './PersonForm';

/** Previews what the caregiver will read about `person`, so that outdated details get noticed. */
function PersonRow({ person, onEdit }: { person: PersonCard; onEdit: () => void }): ReactElement {
  const allergies = allergyLine(person);
  const details = [person.allergyPlan, person.conditions, person.helps]
    .map((text) => text.trim())
    .filter(Boolean);
  const meta = (
    <>
      {!!allergies && (
        <Text
          variant="meta"
          weight="medium"
          tone={hasAllergyWarning(person) ? 'alert' : 'secondary'}
        >
          {allergies}
        </Text>
      )}
      {details.map((text, index) => (
        <Text key={index} variant="meta" numberOfLines={2}>
          {text}
        </Text>
      ))}
    </>
  );
  return (
    <ListRow
      title={person.name}
      meta={meta}
      label={[person.name, allergies, ...details].filter(Boolean).join(', ')}
      trailing={<Icon name="pencil-outline" size={20} tone="secondary" />}
      testID={`edit-person-${person.id}`}
      onPress={onEdit}
    />
  );
}

export function PeoplePicker({ draft }: { draft: BriefingDraft }): ReactElement {
  const words = t.care.editor;
  const people = [...useAll('carePeople')].sort(byName);
  const [editing, setEditing] = useState<{ person?: PersonCard }>();
  const { personIds } = draft.values;
  const picked = people.filter(({ id }) => personIds.includes(id));
  const toggle = (id: string): void => draft.set({ personIds: toggled(personIds, id) });
  const saved = (id: string): void => {
    if (!personIds.includes(id)) toggle(id);
    setEditing(undefined);
  };
  return (
    <Section title={words.people}>
      <Card rows>
        <CardLine>
          <ChipRow label={words.people}>
            {people.map(({ id, name, isPet }) => (
              <Chip
                key={id}
                label={name}
                icon={isPet ? 'paw' : undefined}
                selected={personIds.includes(id)}
                testID={`pick-${id}`}
                onPress={() => toggle(id)}
              />
            ))}
            <Chip
              icon="plus"
              label={people.length > 0 ? words.add : t.care.person.add}
              spokenLabel={t.care.person.add}
              testID="add-person"
              onPress={() => setEditing({})}
            />
            {picked
              .filter((person) => !person.isPet && !hasAllergyNotes(person))
              .map((person) => (
                <Chip
                  key={person.id}
                  add
                  label={words.allergiesFor(person.name)}
                  spokenLabel={words.suggested(words.allergiesFor(person.name))}
                  testID={`prompt-allergies-${person.id}`}
                  onPress={() => setEditing({ person })}
                />
              ))}
          </ChipRow>
          {picked.length === 0 && <Text variant="meta">{words.allergiesPrompt}</Text>}
        </CardLine>
        {picked.map((person) => (
          <PersonRow key={person.id} person={person} onEdit={() => setEditing({ person })} />
        ))}
      </Card>
      {editing && (
        <PersonSheet {...editing} onSaved={saved} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
