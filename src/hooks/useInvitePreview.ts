import type { InvitePreview } from '@porchnote/core/api';
import { useCallback, useEffect, useState } from 'react';

import { useClient } from './useSession';

interface Answer {
  invite?: InvitePreview;
  error?: unknown;
}

/** What a link invites to. Neither field is set while it loads. A failed one retries on reconnecting. */
export function useInvitePreview(token: string | undefined): Answer & { reload: () => void } {
  const { accounts, connection } = useClient().ports;
  const [last, setLast] = useState<Answer & { token: string }>();
  const answer = last?.token === token ? last : undefined;
  const reload = useCallback(() => setLast(undefined), []);

  useEffect(() => {
    if (answer?.error) return connection.onChange((connected) => connected && reload());
    if (answer || !token) return;
    let wanted = true;
    accounts.previewInvite(token).then(
      (invite) => wanted && setLast({ token, invite }),
      (error: unknown) => wanted && setLast({ token, error }),
    );
    return () => {
      wanted = false;
    };
  }, [accounts, connection, token, answer, reload]);

  return { invite: answer?.invite, error: answer?.error, reload };
}
