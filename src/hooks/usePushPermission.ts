import { useStore } from 'zustand';

import { startAlerts } from '../lib/alerts/alerts';
import type { PushPermission } from '../ports/push';
import { useSetting } from './useSaved';
import { showFailure } from './useSend';
import { useSession } from './useSession';

export interface PushState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Not allowed, and not merely unasked. A system may be willing to ask again after a no. */
  isOff: boolean;
  inBrowser: boolean;
  ask(): void;
}

/** Whether this device may notify. It is looked at again whenever the app returns to the screen. */
export function usePushPermission(): PushState {
  const session = useSession();
  const alerts = session.extension(startAlerts);
  const permission = useStore(alerts.permission);
  const [refused, setRefused] = useSetting('notificationsRefused', false);
  return {
    permission,
    isOff: permission === 'askable' ? refused : !!permission && permission !== 'granted',
    inBrowser: session.ports.push.platform === 'web',
    ask: () =>
      void alerts.askPermission().then((answer) => setRefused(answer !== 'granted'), showFailure),
  };
}
