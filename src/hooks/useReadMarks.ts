// A note counts as read once it has stayed on the screen of someone who is looking at the app.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { ignore } from '../lib/errors';
import { useSend } from './useSend';

/** A note has to be there at two looks in a row, so one that is flung past stays unread. */
const LOOK_EVERY_MS = 350;

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useReadMarks(unreadOnScreen: readonly string[]): void {
  const send = useSend();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const watching = useIsFocused() && inFront && unreadOnScreen.length > 0;
  const look = useEffectEvent(() => unreadOnScreen);
  useEffect(() => {
    if (!watching) return;
    let before = look();
    const timer = setInterval(() => {
      const ids = look().filter((id) => before.includes(id));
      before = look();
      if (ids.length > 0) send({ table: 'notes', op: 'see', payload: { ids } }).catch(ignore);
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [watching, send]);
}
