// What happened during one occurrence of an event.
import type { Instant, LogKind, Note, RoutineStep, StepTick } from '@porchnote/core/model';
import { addMs, ascending, DAY_MS } from '@porchnote/core/time';

import { getLogTime } from './notes';
import { tickedSteps, type StepState } from './routine';

export type LogEntry = Note & { logKind: LogKind };

export interface HandBackSummary {
  /** Given or not. */
  medicine: StepState[];
  done: StepState[];
  notDone: StepState[];
  stepsDone: number;
  stepCount: number;
  /** By when things happened, which may not be when they were written down. */
  log: LogEntry[];
  /** Not the photos that came with instructions beforehand. */
  withPhotos: Note[];
}

/** A tick stays in the summary even if its step was later reworded or removed. */
export function summarise(
  steps: readonly RoutineStep[],
  ticks: readonly StepTick[],
  notes: readonly Note[],
  start: Instant | null,
): HandBackSummary {
  const ticked = tickedSteps(ticks);
  const open = steps
    .filter(({ id }) => !ticks.some(({ stepId }) => stepId === id))
    .map((step): StepState => ({ step, ticks: [] }));
  return {
    medicine: [...ticked, ...open].filter(({ step }) => step.isMedicine),
    done: ticked.filter(({ step }) => !step.isMedicine),
    notDone: open.filter(({ step }) => !step.isMedicine),
    stepsDone: ticked.length,
    stepCount: ticked.length + open.length,
    log: notes
      .filter((note): note is LogEntry => note.logKind !== null)
      .sort((a, b) => ascending(getLogTime(a), getLogTime(b))),
    withPhotos: notes.filter(
      (note) => note.photoCount > 0 && (note.logKind || note.createdAt >= (start ?? '')),
    ),
  };
}

export interface MedicineRecords {
  steps: StepState[];
  entries: LogEntry[];
}

/** The medicine steps that are still unticked, and the doses ticked or logged in the last 24 hours. */
export function selectRecentMedicine(summary: HandBackSummary, now: Instant): MedicineRecords {
  const since = addMs(now, -DAY_MS);
  return {
    steps: summary.medicine.filter(
      ({ ticks }) => ticks.length === 0 || ticks.some(({ tickedAt }) => tickedAt >= since),
    ),
    entries: summary.log.filter(
      (entry) => entry.logKind === 'medicine' && getLogTime(entry) >= since,
    ),
  };
}
