import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@porchnote/core/limits';
import type { Folder } from '@porchnote/core/model';
import { folderFields } from '@porchnote/core/ops/filing';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useAll, useNewId, useSend } from '../../hooks';
import { useSheetSave } from '../../hooks/useSheetSave';
import { t } from '../../i18n';
import { isNameTaken } from '../../lib/views/filing';
import { Button, FormField, Notice, Sheet } from '../../ui';

interface FolderSheetProps {
  /** The folder to rename. Without one, the sheet makes a new folder. */
  folder?: Folder;
  parentId: string | null;
  onClose: () => void;
}

export function FolderSheet({ folder, parentId, onClose }: FolderSheetProps): ReactElement {
  const words = t.lists.folders;
  const send = useSend();
  const [newId] = useState(useNewId());
  const id = folder?.id ?? newId;
  const siblings = useAll('folders').filter((other) => other.parentId === parentId);
  const schema = folderFields
    .pick({ name: true })
    .refine(({ name }) => name === folder?.name || !isNameTaken(siblings, id, name), {
      path: ['name'],
      error: words.taken,
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: folder?.name ?? '' },
  });
  const [save, failure] = useSheetSave(onClose);
  const submit = handleSubmit(({ name }) =>
    save(() =>
      send(
        folder
          ? { table: 'folders', op: 'update', payload: { id, name } }
          : { table: 'folders', op: 'insert', payload: { id, name, parentId } },
      ),
    ),
  );

  return (
    <Sheet
      title={folder ? words.rename : words.new}
      testID="folder-sheet"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t.common[failure ? 'retry' : 'save']}
          testID="folder-save"
          onPress={submit}
        />
      }
    >
      {!!failure && <Notice tone="alert" text={failure} />}
      <FormField
        control={control}
        name="name"
        label={words.name}
        hint={words.nameHint}
        limit={LIMITS.name}
        testID="folder-name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
