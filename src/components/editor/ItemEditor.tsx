import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@porchnote/core/limits';
import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { errorMessage, useMe, useRows } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { heldNow } from '../../lib/editor/changes';
import { itemFormSchema, type ItemForm } from '../../lib/editor/form';
import type { JobLink } from '../../lib/views/job';
import { Banner, Card, EditorFrame, FormField, Section, useLeaveGuard } from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';
import { CareFields, KindNotice, UndatedNotice } from './CareFields';
import { ChecklistFields } from './ChecklistFields';
import { FilingFields } from './FilingFields';
import { PeopleFields } from './PeopleFields';
import { PhotoFields } from './PhotoFields';
import { TitleFields } from './TitleFields';
import { useSaveItem, type Opened } from './useSaveItem';
import { WhenFields } from './WhenFields';

interface ItemEditorProps {
  opened: Opened;
  /** Must take the editor off the stack. */
  onSaved: (link: JobLink) => void;
}

/** Points to fields that may be scrolled out of sight. */
function describeErrors(errors: FieldErrors<ItemForm>): string | undefined {
  const parts = Object.entries(t.editor.parts).flatMap(([name, words]) =>
    name in errors ? words : [],
  );
  return parts.length > 0 ? t.editor.needsFixing(t.schedule.list(parts)) : undefined;
}

export function ItemEditor({ opened, onSaved }: ItemEditorProps): ReactElement {
  const { zone } = useHere();
  const me = useMe();
  const resolver = useMemo(() => zodResolver(itemFormSchema(zone)), [zone]);
  const form = useForm<ItemForm>({ defaultValues: opened.form, resolver });
  const { control, formState } = form;
  const kind = t.items.kinds[useWatch({ control, name: 'kind' })];
  const item = useRows((rows) => (opened.job ? heldNow(rows, opened.job)?.item : undefined));
  const removed = opened.job !== null && !item;
  const guard = useLeaveGuard(formState.isDirty);
  const saveItem = useSaveItem(opened);
  const { preparing } = useSessionPhotos();
  const [picking, setPicking] = useState<Promise<void>>();

  const submit = form.handleSubmit(async (values) => {
    const link = await saveItem(values);
    if (link) guard.leave(() => onSaved(link));
  });

  async function save(): Promise<void> {
    // Photos that are still being resized belong to this save too.
    if (preparing.getState() > 0) await picking;
    await submit();
  }

  return (
    <FormProvider {...form}>
      <EditorFrame
        title={opened.job ? t.editor.editTitle(kind) : t.editor.newTitle(kind)}
        testID="item-editor"
        guard={guard}
        onSave={save}
        saveLabel={removed ? t.editor.removed.saveAsNew : undefined}
        explain={errorMessage}
        problem={formState.isSubmitted ? describeErrors(formState.errors) : undefined}
        banner={
          removed ? (
            <Banner tone="note" text={t.editor.removed.whileEditing} testID="item-editor-removed" />
          ) : (
            <SyncBanner />
          )
        }
      >
        <TitleFields autoFocus={opened.form.title === ''} />
        <KindNotice item={item} />
        <WhenFields />
        <UndatedNotice item={item} />
        <PeopleFields createdBy={item?.createdBy ?? me.userId} />
        <Section title={t.editor.details}>
          <Card>
            <FormField
              control={control}
              name="description"
              label={t.editor.description}
              placeholder={t.editor.descriptionExample}
              testID="item-description"
              limit={LIMITS.description}
              multiline
            />
          </Card>
        </Section>
        <CareFields />
        <ChecklistFields />
        <PhotoFields itemId={item?.id} onPicking={setPicking} />
        <FilingFields />
      </EditorFrame>
    </FormProvider>
  );
}
