import { Refusal } from '@porchnote/core/ops/transaction';
import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import { faultOf } from '../logging';
import { Failure, isLasting } from '../services/failure';

/** Every error leaves as `{error: {code, message}}`, and an unexpected one tells nothing of itself. */
export function answerErrors(log: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof Failure || error instanceof Refusal) {
      const { code, message, status } = error;
      return c.json(
        { error: { code, message } },
        status,
        error instanceof Failure ? error.headers : {},
      );
    }
    log.error({ fault: faultOf(error) }, 'A request failed');
    return isLasting(error)
      ? c.json({ error: { code: 'internal', message: 'Something went wrong on the server.' } }, 500)
      : c.json(
          {
            error: {
              code: 'unavailable',
              message: 'The server can’t do this right now. Try again soon.',
            },
          },
          503,
        );
  };
}
