import type { ComponentProps, ReactElement } from 'react';

import type { Submission } from '../../hooks/useTask';
import { Button, Notice } from '../../ui';

type SubmitButtonProps = Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> & {
  submission: Submission;
};

/** A form's main button, under the reason why its last press failed. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactElement {
  const { failure, busy, submit } = submission;
  return (
    <>
      {!!failure && <Notice tone="alert" text={failure} testID={`${button.testID}-failure`} />}
      <Button {...button} loading={busy} onPress={submit} />
    </>
  );
}
