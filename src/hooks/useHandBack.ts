import { startOf } from '@porchnote/core/schedule';
import { useCallback } from 'react';

import { summarise, type HandBackSummary } from '../lib/views/handBack';
import type { Job } from '../lib/views/job';
import { notesOf } from '../lib/views/notes';
import { orderSteps, routineStart } from '../lib/views/routine';
import { useBriefing } from './useBriefing';
import { useHere } from './useHere';
import { useRowsShallow } from './useRows';
import { useStepTicks } from './useStepTicks';

/** The ticks and log entries of one occurrence. */
export function useHandBack(job: Job): HandBackSummary {
  const { item, occurrence } = job;
  const { zone } = useHere();
  const steps = orderSteps(useBriefing(item)?.steps ?? [], routineStart(job, zone));
  const notes = useRowsShallow(
    useCallback(
      (rows) => notesOf(rows, item).filter((note) => note.occurrenceId === occurrence.id),
      [item, occurrence.id],
    ),
  );
  return summarise(steps, useStepTicks(job), notes, startOf(occurrence));
}
