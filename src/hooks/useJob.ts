import { toInstant } from '@porchnote/core/time';
import { useCallback } from 'react';

import { findJob, type Job, type JobLink } from '../lib/views/job';
import { useHere } from './useHere';
import { useRowsShallow } from './useRows';
import { useClient } from './useSession';

/** The job that a screen's address names, or null once it is gone from the device. */
export function useJob({ itemId, day, occurrenceId }: JobLink): Job | null {
  const here = useHere();
  const { clock } = useClient().ports;
  return useRowsShallow(
    useCallback(
      (rows) => findJob(rows, { itemId, day, occurrenceId }, here.zone, toInstant(clock.now())),
      [itemId, day, occurrenceId, here, clock],
    ),
  );
}
