import { useEffect } from 'react';

import { cancelDialogs, onDialogOpen } from '../src/ui';
import { rootNavigation } from './routes';

const getRouteKey = (): string | undefined => rootNavigation.getCurrentRoute()?.key;

/**
 * Cancels open dialogs when the route that opened them loses focus: after the browser's back
 * button, a tapped notification or the end of the session. `ready` is the navigator's ready state.
 */
export function useDialogDismissal(ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    let openerRouteKey = getRouteKey();
    const unsubscribers = [
      onDialogOpen(() => {
        openerRouteKey = getRouteKey();
      }),
      rootNavigation.addListener('state', () => {
        if (getRouteKey() !== openerRouteKey) cancelDialogs();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [ready]);
}
