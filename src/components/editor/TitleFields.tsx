import { LIMITS } from '@porchnote/core/limits';
import { KINDS } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { t } from '../../i18n';
import type { ItemForm } from '../../lib/editor/form';
import { Card, FormField, Segments } from '../../ui';

const KIND_OPTIONS = KINDS.map((key) => ({ key, label: t.items.kinds[key] }));

export function TitleFields({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { control } = useFormContext<ItemForm>();
  // Only an event has an end, so the kind decides what can be wrong with the schedule.
  const { value: kind, onChange } = useController({
    control,
    name: 'kind',
    rules: { deps: 'when' },
  }).field;
  return (
    <>
      <Segments options={KIND_OPTIONS} value={kind} onChange={onChange} testID="item-kind" />
      <Card>
        <FormField
          control={control}
          name="title"
          label={t.editor.title}
          placeholder={t.editor.titleExamples[kind]}
          testID="item-title"
          limit={LIMITS.title}
          autoFocus={autoFocus}
          enterKeyHint="done"
        />
      </Card>
    </>
  );
}
