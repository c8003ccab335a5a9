import { LIMITS } from '@porchnote/core/limits';
import type { BriefingText, Item } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useRows } from '../../hooks';
import { t } from '../../i18n';
import type { ItemForm } from '../../lib/editor/form';
import { briefingOf } from '../../lib/views/briefing';
import { Caption, Card, FormField, Notice, Section } from '../../ui';

const words = t.editor.care;
const MOST_URGENT_FIRST: readonly BriefingText[] = [
  'emergencyNote',
  'contactsNote',
  'routinesNote',
];

export function CareFields(): ReactElement | null {
  const { control } = useFormContext<ItemForm>();
  const kind = useWatch({ control, name: 'kind' });
  const { errors } = useFormState({ control, name: 'care' });
  if (kind !== 'event' && !errors.care) return null;
  return (
    <Section title={words.heading}>
      <Card>
        {MOST_URGENT_FIRST.map((key) => (
          <FormField
            key={key}
            control={control}
            name={`care.${key}`}
            label={words.labels[key]}
            placeholder={words.examples[key]}
            testID={`item-${key}`}
            limit={LIMITS.briefingText}
            multiline
          />
        ))}
        <Caption icon="shield-home-outline">{words.more}</Caption>
      </Card>
    </Section>
  );
}

/** What becomes of the briefing when the item stops being an event. */
export function KindNotice({ item }: { item: Item | undefined }): ReactElement | null {
  const { control } = useFormContext<ItemForm>();
  const kind = useWatch({ control, name: 'kind' });
  const { dirtyFields } = useFormState({ control, name: 'care' });
  const briefing = useRows((rows) => item && briefingOf(rows, item));
  const written = Object.values(dirtyFields.care ?? {}).some(Boolean);
  if (kind === 'event' || !(briefing || written)) return null;
  return (
    <Notice
      text={item?.kind === 'event' ? words.hidden : words.unsaved}
      testID="item-kind-notice"
    />
  );
}

/** What becomes of it when the event loses its date. */
export function UndatedNotice({ item }: { item: Item | undefined }): ReactElement | null {
  const { control } = useFormContext<ItemForm>();
  const [kind, when] = useWatch({ control, name: ['kind', 'when'] });
  const briefing = useRows((rows) => item && briefingOf(rows, item));
  if (kind !== 'event' || when.day || !briefing || !item?.startAt) return null;
  return <Notice text={words.undated} testID="item-undated-notice" />;
}
