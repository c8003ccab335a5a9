import type { Day, Instant } from '@porchnote/core/model';
import { dayOf } from '@porchnote/core/time';
import { useStore } from 'zustand';

import { useHousehold } from './useRows';
import { useClient } from './useSession';

/** The time, refreshed each minute and on returning to the app. */
export function useNow(): Instant {
  return useStore(useClient().now);
}

/** Today on the household's calendar. */
export function useToday(): Day {
  const { timeZone } = useHousehold();
  return useStore(useClient().now, (now) => dayOf(now, timeZone));
}
