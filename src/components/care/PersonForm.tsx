import { LIMITS } from '@porchnote/core/limits';
import type { PersonCard } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useMe, useRow } from '../../hooks';
import { usePersonForm, type PersonValues } from '../../hooks/useCareForms';
import { t } from '../../i18n';
import { Chip, ChipRow, Column, DateField, FormField, Notice, Text } from '../../ui';
import { CareEditor } from './CareEditor';
import { FormSheet } from './FormSheet';

const words = t.care.person;
const TEXTS = [
  { name: 'allergies', hint: words.allergiesHint },
  { name: 'allergyPlan' },
  { name: 'conditions' },
  { name: 'helps', hint: words.helpsHint },
] as const;

interface RemoteEditNoticeProps {
  personId: string;
  name: (typeof TEXTS)[number]['name'];
}

/** Shows an edit by another manager that arrived after the form opened, and that Save could replace. */
function RemoteEditNotice({ personId, name }: RemoteEditNoticeProps): ReactElement | null {
  const { userId } = useMe();
  const person = useRow('carePeople', personId);
  const [initialText] = useState(person?.[name]);
  if (!person || person[name] === initialText || person.edits[name]?.by === userId) return null;
  return (
    <Notice
      title={t.care.editor.changedMeanwhile}
      text={person[name] || t.care.editor.nowEmpty}
      testID={`remote-edit-${name}`}
    />
  );
}

interface PersonFieldsProps {
  control: Control<PersonValues>;
  personId: string | undefined;
  onDateIncompleteChange: (isIncomplete: boolean) => void;
}

function PersonFields({
  control,
  personId,
  onDateIncompleteChange,
}: PersonFieldsProps): ReactElement {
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
        onIncompleteChange={onDateIncompleteChange}
        testID="person-birthDate"
      />
      {TEXTS.map((text) => (
        <Column key={text.name} gap="xs">
          <FormField
            {...text}
            control={control}
            label={words[text.name]}
            limit={LIMITS.careText}
            multiline
            testID={`person-${text.name}`}
          />
          {!!personId && <RemoteEditNotice personId={personId} name={text.name} />}
        </Column>
      ))}
    </>
  );
}

export function PersonEditor({ person }: { person?: PersonCard }): ReactElement {
  const { control, setIsDateIncomplete, ...form } = usePersonForm(person);
  return (
    <CareEditor
      title={t.sync.pages.PersonEditor}
      testID="person-editor"
      table="carePeople"
      row={person}
      {...form}
    >
      <PersonFields
        control={control}
        personId={person?.id}
        onDateIncompleteChange={setIsDateIncomplete}
      />
    </CareEditor>
  );
}

interface PersonSheetProps {
  person?: PersonCard;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function PersonSheet({ person, onSaved, onClose }: PersonSheetProps): ReactElement {
  const { control, dirty, save, setIsDateIncomplete } = usePersonForm(person);
  return (
    <FormSheet
      title={person?.name ?? words.add}
      testID="person-sheet"
      dirty={dirty}
      onSave={() => save(onSaved)}
      onClose={onClose}
    >
      {person && <Text variant="meta">{t.care.spreads}</Text>}
      <PersonFields
        control={control}
        personId={person?.id}
        onDateIncompleteChange={setIsDateIncomplete}
      />
    </FormSheet>
  );
}
