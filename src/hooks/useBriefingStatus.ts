import { isManager } from '@porchnote/core/access';
import { isOccurrenceOver } from '@porchnote/core/briefing';

import { t } from '../i18n';
import { briefingOf, readersOf } from '../lib/views/briefing';
import type { Job } from '../lib/views/job';
import { useHousehold, useMe, useRows } from './useRows';
import { useClient } from './useSession';

/** A few words for an event's row: whether its caregivers have read the briefing, or I have. */
export function useBriefingStatus(job: Job): string | null {
  const me = useMe();
  const zone = useHousehold().timeZone;
  const { now } = useClient();
  return useRows((rows) => {
    const info = briefingOf(rows, job.item);
    if (!info || isOccurrenceOver(job.item, job.occurrence, zone, now.getState())) return null;
    const words = t.briefing.onRow;
    const reads = rows.find('briefingReads', 'occurrenceId', job.occurrence.id);
    const readers = readersOf(job.item, info, rows.all('memberships'), reads);
    const mine = readers.find(({ member }) => member.userId === me.userId);
    if (mine && (mine.state !== 'read' || !isManager(me))) return words.mine[mine.state];
    // A parent's own "Got it" must not pass for the sitter's.
    const caregivers = readers.filter(({ isCaregiver }) => isCaregiver);
    if (!isManager(me) || caregivers.length === 0) return words.written;
    const read = caregivers.filter(({ state }) => state === 'read').length;
    if (read === caregivers.length) return words.read;
    if (read > 0) return words.readBy(read, caregivers.length);
    return caregivers.every(({ state }) => state === 'stale') ? words.stale : words.unread;
  });
}
