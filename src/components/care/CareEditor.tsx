// The screen around a person's or a contact's fields.
import type { ReactElement, ReactNode } from 'react';

import { errorMessage, useTrySend } from '../../hooks';
import type { CareForm } from '../../hooks/useCareForms';
import { t } from '../../i18n';
import { Button, Card, confirm, EditorFrame, Text, useLeaveGuard } from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';

interface CareEditorProps extends Omit<CareForm<never>, 'control'> {
  title: string;
  testID: string;
  table: 'carePeople' | 'careContacts';
  /** Left out for a new one. */
  row?: { id: string; name: string };
  children: ReactNode;
}

export function CareEditor({
  title,
  testID,
  table,
  row,
  dirty,
  invalid,
  save,
  children,
}: CareEditorProps): ReactElement {
  const send = useTrySend();
  const guard = useLeaveGuard(dirty);

  const remove = async ({ id, name }: NonNullable<typeof row>): Promise<void> => {
    const sure = await confirm({
      title: t.care.removeTitle(name),
      message: t.care.removeMessage,
      confirmLabel: t.common.remove,
      danger: true,
    });
    if (sure && (await send({ table, op: 'delete', payload: { id } }))) guard.leave();
  };

  return (
    <EditorFrame
      title={title}
      testID={testID}
      guard={guard}
      banner={<SyncBanner />}
      explain={errorMessage}
      problem={invalid ? t.care.checkFields : undefined}
      onSave={() => save(() => guard.leave())}
    >
      <Card>{children}</Card>
      {row && (
        <>
          <Text variant="meta">{t.care.spreads}</Text>
          <Button
            variant="danger"
            label={t.common.remove}
            testID={`${testID}-remove`}
            onPress={() => remove(row)}
          />
        </>
      )}
    </EditorFrame>
  );
}
