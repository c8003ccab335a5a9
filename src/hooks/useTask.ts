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

/** Which field each of the server's error codes is about. */
type Blame<Values extends FieldValues> = Record<string, FieldPath<Values>>;

/** Puts a refusal beside the field that caused it, and says whether there was one. */
export function blameField<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  blame: Blame<Values>,
): boolean {
  const name = error instanceof ApiError ? blame[error.code] : undefined;
  if (name) form.setError(name, { message: errorMessage(error) }, { shouldFocus: true });
  return !!name;
}

export interface Submission {
  busy: boolean;
  /** Why the last try failed, when no one field is to blame. */
  failure: string | undefined;
  submit: () => void;
}

export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  work: (values: Output) => Promise<unknown>,
  blame: Blame<Values> = {},
): Submission {
  const { busy, run } = useTask();
  const [failure, setFailure] = useState<string>();
  const attempt = async (): Promise<void> => {
    setFailure(undefined);
    try {
      await form.handleSubmit(work)();
    } catch (error) {
      if (!blameField(form, error, blame)) setFailure(errorMessage(error));
    }
  };
  return { busy, failure, submit: () => void run(attempt) };
}
