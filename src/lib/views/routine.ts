// A briefing's routine: the order of its steps, what was ticked, and when a log entry happened.
import { isOccurrenceOver } from '@porchnote/core/briefing';
import { derivedId } from '@porchnote/core/ids';
import type { ClockTime, Instant, RoutineStep, StepTick } from '@porchnote/core/model';
import { finishOf, timingOf } from '@porchnote/core/schedule';
import {
  addDays,
  addMs,
  ascending,
  DAY_MS,
  dayOf,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  timeOf,
} from '@porchnote/core/time';

import type { Job } from './job';

export interface StepState {
  step: RoutineStep;
  /** Earliest first. */
  ticks: StepTick[];
}

/**
 * On an event of several days a step can be ticked again each day. Every such round has its own
 * `stepId`, so that only ticks of the same round count as a double dose.
 */
export interface StepRound extends StepState {
  /** The `stepId` of `ticks`. For the first round it is `step.id`. */
  roundId: string;
}

/** Longer than an overnight event, and short enough for a daily step that was ticked late. */
const MIN_ROUND_INTERVAL_MS = 18 * HOUR_MS;
/** People round up when they say what time it is. */
const LOG_AHEAD_MS = 30 * MINUTE_MS;
/** How far outside its hours an event's log may still reach. */
const LOG_MARGIN_MS = 2 * HOUR_MS;

/**
 * The time of day that a routine is counted from: halfway through the hours that the event leaves
 * free. So a step just before the start comes first, and one after midnight comes last.
 */
export function routineStart({ item, occurrence }: Job, zone: string): ClockTime {
  const { start, end, allDay } = timingOf(item, occurrence, zone);
  if (!start || allDay) return '00:00';
  const free = DAY_MS - (Date.parse(end ?? start) - Date.parse(start));
  return timeOf(addMs(start, -Math.max(0, free) / 2), zone);
}

/** By the clock, from `start` round to `start`. A step with no time follows the one before it. */
export function orderSteps(steps: readonly RoutineStep[], start: ClockTime): RoutineStep[] {
  let rank = '';
  return steps
    .map((step, index) => {
      if (step.time) rank = `${step.time < start ? 1 : 0} ${step.time}`;
      return { step, rank, index };
    })
    .sort((a, b) => ascending(a.rank, b.rank) || a.index - b.index)
    .map(({ step }) => step);
}

/** The steps that were ticked, in the words that they had then, whatever became of the routine. */
export function tickedSteps(ticks: readonly StepTick[]): StepState[] {
  const states = new Map<string, StepState>();
  for (const tick of [...ticks].sort((a, b) => ascending(a.tickedAt, b.tickedAt))) {
    const { stepId: id, text, isMedicine } = tick;
    const state = states.get(id) ?? { step: { id, time: null, text, isMedicine }, ticks: [] };
    state.step.isMedicine ||= isMedicine;
    state.ticks.push(tick);
    states.set(id, state);
  }
  return [...states.values()];
}

export function getNextRoundId(roundId: string): string {
  return derivedId('stepRound', roundId);
}

/** Each step with the ticks of its latest round. */
export function getLatestRounds(
  steps: readonly RoutineStep[],
  ticks: readonly StepTick[],
): StepRound[] {
  const ticksByRoundId = new Map(tickedSteps(ticks).map((state) => [state.step.id, state.ticks]));
  return steps.map((step) => {
    let roundId = step.id;
    while (ticksByRoundId.has(getNextRoundId(roundId))) roundId = getNextRoundId(roundId);
    return { step, roundId, ticks: ticksByRoundId.get(roundId) ?? [] };
  });
}

export function canStartNextRound({ ticks }: StepState, zone: string, now: Instant): boolean {
  const lastTickedAt = ticks.at(-1)?.tickedAt;
  if (!lastTickedAt) return false;
  const isLaterDay = dayOf(lastTickedAt, zone) < dayOf(now, zone);
  return isLaterDay && addMs(lastTickedAt, MIN_ROUND_INTERVAL_MS) <= now;
}

export function doubleDoses(ticks: readonly StepTick[]): StepState[] {
  return tickedSteps(ticks).filter((state) => state.step.isMedicine && state.ticks.length > 1);
}

/**
 * The moment that a time of day means in the log: when the clock last showed it, so 23:50 chosen
 * just after midnight is yesterday. An event that is over is logged within its own hours.
 */
export function logMoment(time: ClockTime, job: Job, zone: string, now: Instant): Instant {
  const timing = timingOf(job.item, job.occurrence, zone);
  const finish = isOccurrenceOver(job.item, job.occurrence, zone, now) && finishOf(timing, zone);
  const latest = finish ? addMs(finish, LOG_MARGIN_MS) : addMs(now, LOG_AHEAD_MS);
  const day = addDays(dayOf(latest, zone), time > timeOf(latest, zone) ? -1 : 0);
  const last = instantOf(day, time, zone);
  const beforeEvent = timing.start !== null && addMs(last, LOG_MARGIN_MS) < timing.start;
  const nextIsNearer = addMs(last, DAY_MS / 2) < latest;
  return beforeEvent && nextIsNearer ? instantOf(addDays(day, 1), time, zone) : last;
}
