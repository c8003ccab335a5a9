// Asks before changes are thrown away, however the person leaves: the close button, Android's
// back button, a swipe, or closing the browser's tab.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from './dialogs';

export interface LeaveGuard {
  /**
   * Leaves without asking, after a save or a delete. It goes back, or runs `go`, which must take
   * this screen off the stack (`replace`, `popTo`).
   */
  leave: (go?: () => void) => void;
  /** True once `leave` was called. */
  leaving: boolean;
}

export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ go: () => void }>();
  const guarded = dirty && !exit;

  usePreventRemove(guarded, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!guarded || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarded]);

  // Navigating waits for the render that has lowered the guard.
  useEffect(() => {
    exit?.go();
  }, [exit]);

  const leave = useCallback(
    (go = () => navigation.goBack()) => setExit((first) => first ?? { go }),
    [navigation],
  );
  return { leave, leaving: exit !== undefined };
}
