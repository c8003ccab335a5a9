import type { PersonCard } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useAll } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { describeAllergies } from '../../lib/format/care';
import { toggled } from '../../lib/toggled';
import { byName, hasAllergyNotes } from '../../lib/views/briefing';
import { Card, Chip, ChipRow, Icon, ListRow, Section, Text } from '../../ui';
import { CardLine } from '../briefing/parts';
import { PersonSheet } from './PersonForm';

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
        {picked.filter(hasAllergyNotes).map((person) => (
          <ListRow
            key={person.id}
            title={describeAllergies(person)}
            meta={person.allergyPlan}
            tone="alert"
            trailing={<Icon name="pencil-outline" size={20} tone="secondary" />}
            testID={`edit-allergies-${person.id}`}
            onPress={() => setEditing({ person })}
          />
        ))}
      </Card>
      {editing && (
        <PersonSheet {...editing} onSaved={saved} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
