import { getUtcOffsetMs, MINUTE_MS } from '@porchnote/core/time';
import { useStore } from 'zustand';

import { t } from '../i18n';
import { cityOf } from '../lib/timeZones';
import { useHousehold } from './useRows';
import { useClient } from './useSession';

/**
 * Whether the device's UTC offset differs from the household's. It compares offsets because a
 * device can report a zone name that `Intl.DateTimeFormat` rejects.
 */
export function useHasZoneMismatch(): boolean {
  const { timeZone } = useHousehold();
  return useStore(
    useClient().now,
    (now) => getUtcOffsetMs(now, timeZone) !== -new Date(now).getTimezoneOffset() * MINUTE_MS,
  );
}

/** Returns `text`, followed by the household's zone when the device is in another. */
export function useZoneLabel(text: string): string {
  const { timeZone } = useHousehold();
  return useHasZoneMismatch() ? t.schedule.withZone(text, cityOf(timeZone)) : text;
}
