// Ticking a routine's steps. Every tick is a record of its own, and medicine's are hard to lose.
import type { Instant, RoutineStep, StepTick } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import type { RowReader } from '@porchnote/core/tables';

import { t } from '../i18n';
import { describeMoment, formatDay, type Here } from '../lib/format/dates';
import { nameOf } from '../lib/format/people';
import { dayHasCome, findSupersedingJob } from '../lib/views/briefing';
import { placeOf, type Job } from '../lib/views/job';
import { tickedSteps, type StepState } from '../lib/views/routine';
import { choose, confirm } from '../ui';
import { useHere } from './useHere';
import { useNow } from './useNow';
import { useAll, useFind, useMe } from './useRows';
import { useTrySend } from './useSend';
import { useNewId, useReplica } from './useSession';

type DescribeTick = (tick: StepTick) => string;

export function useStepTicks(job: Job): readonly StepTick[] {
  return useFind('stepTicks', 'occurrenceId', job.occurrence.id);
}

/** "Sam, 6:50 PM" */
export function useDescribeTick(): DescribeTick {
  const members = useAll('memberships');
  const here = useHere();
  return ({ userId, tickedAt }) =>
    t.briefing.tick(
      nameOf(members.find((member) => member.userId === userId)),
      describeMoment(tickedAt, here),
    );
}

async function askWhichDose(
  { step, ticks }: StepState,
  describe: DescribeTick,
): Promise<StepTick[]> {
  const words = t.briefing.undoDose;
  const message = words.message(step.text, t.schedule.list(ticks.map(describe)));
  if (ticks.length === 1) {
    const labels = { confirmLabel: words.confirm, cancelLabel: words.keep };
    return (await confirm({ title: words.title, message, danger: true, ...labels })) ? ticks : [];
  }
  const options = ticks.map((tick) => ({
    key: tick.id,
    label: words.remove(describe(tick)),
    danger: true,
  }));
  const chosen = await choose({ title: words.which, message, options });
  return ticks.filter(({ id }) => id === chosen);
}

/** A dose ticked on the wrong date shows as not given on the right one, and may be repeated. */
async function confirmTickDate(
  rows: RowReader,
  job: Job,
  here: Here,
  now: Instant,
): Promise<boolean> {
  const { tickEarly, tickPastDate } = t.briefing;
  if (!dayHasCome(job, here)) return confirm(tickEarly);
  const { day } = job.occurrence;
  if (!day || !findSupersedingJob(rows, job, here, now)) return true;
  return confirm({
    title: tickPastDate.title,
    message: tickPastDate.message(formatDay(day, 'long')),
    confirmLabel: tickEarly.confirmLabel,
  });
}

/** Takes what the person meant, so a tick that arrives under their finger is never undone by it. */
export function useSetStep(job: Job): (step: RoutineStep, done: boolean) => Promise<unknown> {
  const { rows } = useReplica();
  const send = useTrySend();
  const newId = useNewId();
  const describe = useDescribeTick();
  const me = useMe();
  const here = useHere();
  const now = useNow();
  return async (step, done) => {
    if (done && !(await confirmTickDate(rows, job, here, now))) return;
    const all = rows.find('stepTicks', 'occurrenceId', job.occurrence.id);
    const state = tickedSteps(all).find((ticked) => ticked.step.id === step.id);
    if (done) {
      // A double tap is one dose.
      if (state?.ticks.some(({ userId }) => userId === me.userId)) return;
      return send({
        table: 'stepTicks',
        op: 'insert',
        payload: { id: newId(), ...placeOf(job), step },
      });
    }
    if (!state) return;
    const asks = step.isMedicine || state.step.isMedicine;
    const undone = asks ? await askWhichDose(state, describe) : state.ticks;
    if (undone.length === 0) return;
    return send(
      undone.map(({ id }): Change => ({ table: 'stepTicks', op: 'delete', payload: { id } })),
    );
  };
}
