// The time as screens see it: it moves on each minute, and when the app returns to the screen.
import type { Instant } from '@porchnote/core/model';
import { MINUTE_MS, toInstant } from '@porchnote/core/time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Ports } from '../ports';
import type { Stop } from '../ports/device';
import { ignore } from './errors';

export function startMinuteTicker({ clock, connection }: Ports): [StoreApi<Instant>, Stop] {
  const store = createStore(() => toInstant(clock.now()));
  let cancel: Stop = ignore;
  const tick = (): void => {
    cancel();
    const now = clock.now();
    store.setState(toInstant(now));
    cancel = clock.after(MINUTE_MS - (now % MINUTE_MS), tick);
  };
  const unsubscribe = connection.onForeground(tick);
  tick();
  const stop = (): void => {
    cancel();
    unsubscribe();
  };
  return [store, stop];
}
