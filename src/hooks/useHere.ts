import { useMemo } from 'react';

import type { Here } from '../lib/format/dates';
import { useToday } from './useNow';
import { useHousehold } from './useRows';

/** What the date formatters need. */
export function useHere(): Here {
  const zone = useHousehold().timeZone;
  const today = useToday();
  return useMemo(() => ({ zone, today }), [zone, today]);
}
