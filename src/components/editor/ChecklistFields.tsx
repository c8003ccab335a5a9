// The inputs are multiline so that a pasted list keeps its line breaks. Enter arrives as one too.
import { LIMITS } from '@porchnote/core/limits';
import { countCodePoints } from '@porchnote/core/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { entriesFrom } from '../../lib/editor/checklist';
import type { ItemForm } from '../../lib/editor/form';
import { space } from '../../theme';
import {
  Card,
  Counter,
  Icon,
  IconButton,
  Input,
  Row,
  Section,
  Text,
  type IconName,
} from '../../ui';

const words = t.editor.checklist;

interface LineProps {
  name: 'nextEntry' | `checklist.${number}.text`;
  label: string;
  icon: IconName;
  testID: string;
  /** Takes a text with line breaks, and gives what stays on this line. */
  onBreak: (text: string) => string;
  actions: (text: string, write: (text: string) => void) => ReactNode;
}

function Line({ name, label, icon, testID, onBreak, actions }: LineProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ItemForm, LineProps['name']>({ name });
  const write = (text: string): void => onChange(/[\r\n]/.test(text) ? onBreak(text) : text);
  return (
    <View style={styles.line}>
      <Row gap="none">
        <Icon name={icon} tone="secondary" />
        <Input
          ref={ref}
          multiline
          label={label}
          placeholder={label}
          testID={testID}
          value={value}
          aria-invalid={!!error}
          onChangeText={write}
        />
        {actions(value, write)}
      </Row>
      {error && (
        <Row justify="space-between" style={styles.error}>
          <Text role="alert" variant="meta" tone="alert" testID={`${testID}-error`}>
            {error.message}
          </Text>
          <Counter
            used={countCodePoints(value.trim())}
            limit={LIMITS.checklistText}
            testID={`${testID}-counter`}
          />
        </Row>
      )}
    </View>
  );
}

export function ChecklistFields(): ReactElement {
  const { control, setFocus } = useFormContext<ItemForm>();
  const { fields, insert, remove, move } = useFieldArray({ control, name: 'checklist' });
  const [reordering, setReordering] = useState(false);

  function addLines(index: number, lines: string): void {
    insert(index, entriesFrom(lines), { shouldFocus: false });
    setFocus('nextEntry');
  }

  const entryActions = (index: number, text: string): ReactElement =>
    reordering ? (
      <>
        <IconButton
          icon="arrow-up"
          label={words.up(text)}
          testID={`item-entry-${index}-up`}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={words.down(text)}
          testID={`item-entry-${index}-down`}
          disabled={index === fields.length - 1}
          onPress={() => move(index, index + 1)}
        />
      </>
    ) : (
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        label={words.remove(text)}
        testID={`item-entry-${index}-remove`}
        onPress={() => remove(index)}
      />
    );

  const reorder = {
    label: reordering ? t.common.done : words.reorder,
    testID: 'item-entries-reorder',
    onPress: () => setReordering(!reordering),
  };

  return (
    <Section title={words.heading} action={fields.length > 1 ? reorder : undefined}>
      <Card rows>
        {fields.map(({ id }, index) => (
          <Line
            key={id}
            name={`checklist.${index}.text`}
            label={words.entry(index + 1)}
            icon="circle-small"
            testID={`item-entry-${index}`}
            actions={(text) => entryActions(index, text)}
            onBreak={(text) => {
              const [first = '', ...rest] = text.trim().split(/[\r\n]/);
              addLines(index + 1, rest.join('\n'));
              return first;
            }}
          />
        ))}
        <Line
          name="nextEntry"
          label={words.add}
          icon="plus"
          testID="item-entry-new"
          actions={(text, write) =>
            text.trim() !== '' && (
              <IconButton
                icon="keyboard-return"
                tone="primary"
                label={words.addTyped}
                testID="item-entry-add"
                onPress={() => write(`${text}\n`)}
              />
            )
          }
          onBreak={(text) => {
            addLines(fields.length, text);
            return '';
          }}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: 2 },
  error: { paddingRight: space.md, paddingBottom: space.sm },
});
