// Telling failures apart, and putting them into a family's words.
import { t } from '../i18n';
import { ApiError } from '../ports/backend';

/** A failure whose message is fit for the screen. */
export class ReadableError extends Error {}

/** The server understood and said no, so asking again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** A rule's or the server's message, less the field's path and anything in a validator's words. */
export function plainWords(message: string | undefined): string {
  const words = message?.replace(/^[a-z][\w.]*: /, '');
  const technical = /^(Invalid|Too (big|small)|Unrecognized)\b/;
  return !words || technical.test(words) ? t.sync.errors.unknown : words;
}

export function errorMessage(error: unknown): string {
  if (error instanceof ReadableError) return error.message;
  if (!(error instanceof ApiError)) return t.sync.errors.unknown;
  if (error.status === 0) return t.sync.errors.noAnswer;
  return error.status >= 500 ? t.sync.errors.server : plainWords(error.message);
}

export function storageFailure(cause: unknown): never {
  throw new ReadableError(t.sync.errors.storage, { cause });
}

/** For work whose failure is reported elsewhere, or costs nothing. */
export function ignore(): void {}
