// Work that waits for the server, as opposed to changes that go through the outbox.
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { errorMessage } from '../lib/errors';
import { ApiError } from '../ports/backend';
import { showFailure } from './useSend';

export interface Task {
  busy: boolean;
  /** Does nothing while earlier work is under way. A failure becomes a toast. */
  run: (work: () => Promise<unknown>) => Promise<void>;
}

export function useTask(): Task {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run: Task['run'] = async (work) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work().catch(showFailure);
    running.current = false;
    setBusy(false);
  };
  return { busy, run };
}

export interface Submission {
  busy: boolean;
  /** Why the last try failed, when no one field is to blame. */
  failure: string | undefined;
  submit: () => void;
}

/** `blame` names the field that each of the server's error codes is about. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  work: (values: Output) => Promise<unknown>,
  blame: Record<string, FieldPath<Values>> = {},
): Submission {
  const { busy, run } = useTask();
  const [failure, setFailure] = useState<string>();
  const attempt = async (): Promise<void> => {
    setFailure(undefined);
    try {
      await form.handleSubmit(work)();
    } catch (error) {
      const field = error instanceof ApiError && blame[error.code];
      if (field) form.setError(field, { message: errorMessage(error) }, { shouldFocus: true });
      else setFailure(errorMessage(error));
    }
  };
  return { busy, failure, submit: () => void run(attempt) };
}
