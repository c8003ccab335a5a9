import { LIMITS } from '@porchnote/core/limits';
import type { PersonCard } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { usePersonForm, type PersonValues } from '../../hooks/useCareForms';
import { t } from '../../i18n';
import { Chip, ChipRow, DateField, FormField, Text } from '../../ui';
import { CareEditor } from './CareEditor';
import { FormSheet } from './FormSheet';

const words = t.care.person;
const TEXTS = [
  { name: 'allergies', hint: words.allergiesHint },
  { name: 'allergyPlan' },
  { name: 'conditions' },
  { name: 'helps', hint: words.helpsHint },
] as const;

function PersonFields({ control }: { control: Control<PersonValues> }): ReactElement {
  const { field: isPet } = useController({ control, name: 'isPet' });
  const { field: born, fieldState } = useController({ control, name: 'birthDate' });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={words.name}
        limit={LIMITS.name}
        autoCapitalize="words"
        testID="person-name"
      />
      <ChipRow single label={t.sync.pages.PersonEditor}>
        <Chip
          role="radio"
          icon="account-outline"
          label={words.person}
          selected={!isPet.value}
          testID="person-is-person"
          onPress={() => isPet.onChange(false)}
        />
        <Chip
          role="radio"
          icon="paw"
          label={words.pet}
          selected={isPet.value}
          testID="person-is-pet"
          onPress={() => isPet.onChange(true)}
        />
      </ChipRow>
      <DateField
        label={words.birthDate}
        value={born.value ?? ''}
        onChange={(day) => born.onChange(day || null)}
        error={fieldState.error?.message}
        testID="person-birthDate"
      />
      {TEXTS.map((text) => (
        <FormField
          key={text.name}
          {...text}
          control={control}
          label={words[text.name]}
          limit={LIMITS.careText}
          multiline
          testID={`person-${text.name}`}
        />
      ))}
    </>
  );
}

export function PersonEditor({ person }: { person?: PersonCard }): ReactElement {
  const { control, ...form } = usePersonForm(person);
  return (
    <CareEditor
      title={t.sync.pages.PersonEditor}
      testID="person-editor"
      table="carePeople"
      row={person}
      {...form}
    >
      <PersonFields control={control} />
    </CareEditor>
  );
}

interface PersonSheetProps {
  person?: PersonCard;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function PersonSheet({ person, onSaved, onClose }: PersonSheetProps): ReactElement {
  const { control, dirty, save } = usePersonForm(person);
  return (
    <FormSheet
      title={person?.name ?? words.add}
      testID="person-sheet"
      dirty={dirty}
      onSave={() => save(onSaved)}
      onClose={onClose}
    >
      {person && <Text variant="meta">{t.care.spreads}</Text>}
      <PersonFields control={control} />
    </FormSheet>
  );
}
