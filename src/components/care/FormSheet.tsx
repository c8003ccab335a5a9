// A small form in a sheet. A failed save is explained beside its button, and loses nothing.
import { useState, type ReactElement, type ReactNode } from 'react';

import { errorMessage } from '../../hooks';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { Button, Notice, Sheet } from '../../ui';

interface FormSheetProps {
  title: string;
  testID: string;
  dirty?: boolean;
  saveLabel?: string;
  /** Without it the sheet has no footer. */
  onSave?: () => Promise<unknown> | void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  saveLabel = t.common.save,
  onSave,
  ...sheet
}: FormSheetProps): ReactElement {
  const [failure, setFailure] = useState<string>();
  const { run } = useTask();
  const save = async (): Promise<void> => {
    setFailure(undefined);
    try {
      await onSave?.();
    } catch (error) {
      setFailure(errorMessage(error));
    }
  };
  return (
    <Sheet
      {...sheet}
      footer={
        onSave && (
          <>
            {!!failure && <Notice tone="alert" text={failure} testID={`${sheet.testID}-error`} />}
            <Button label={saveLabel} testID={`${sheet.testID}-save`} onPress={() => run(save)} />
          </>
        )
      }
    />
  );
}
