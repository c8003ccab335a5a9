// Changing the household on screen. Several changes sent together are taken or refused as one.
import type { Change } from '@porchnote/core/ops/apply';
import { useCallback } from 'react';

import { errorMessage } from '../lib/errors';
import { showToast } from '../ui';
import { useReplica } from './useSession';

type Changes = Change | readonly Change[];

export function showFailure(error: unknown): void {
  showToast({ text: errorMessage(error) });
}

/** For forms: resolves once the changes are on disk, and rejects if they cannot be made. */
export function useSend(): (changes: Changes) => Promise<void> {
  const replica = useReplica();
  return useCallback((changes) => replica.send([changes].flat()), [replica]);
}

/** For taps: a failure becomes a toast. Resolves to whether the changes were made. */
export function useTrySend(): (changes: Changes) => Promise<boolean> {
  const send = useSend();
  return useCallback(
    async (changes) => {
      try {
        await send(changes);
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      }
    },
    [send],
  );
}
