import { Refusal } from '@porchnote/core/ops/transaction';

import { ApiError } from '../../src/ports/backend';

/** Answers as HTTP would: later, with a copy, and with a rule's refusal as an ApiError. */
export async function reply<T>(work: () => T): Promise<T> {
  await Promise.resolve();
  try {
    const result = work();
    const isJson = result !== undefined && !('byteLength' in Object(result));
    return isJson ? JSON.parse(JSON.stringify(result)) : result;
  } catch (error) {
    throw error instanceof Refusal ? new ApiError(error.status, error.code, error.message) : error;
  }
}
