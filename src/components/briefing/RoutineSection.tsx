import { canWorkOn } from '@porchnote/core/access';
import { timingOf } from '@porchnote/core/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe, useNow } from '../../hooks';
import { useIsOver } from '../../hooks/useBriefing';
import { useHandBack } from '../../hooks/useHandBack';
import { useHere } from '../../hooks/useHere';
import { useDescribeTick, useSetStep, useStepTicks } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import { describeTiming } from '../../lib/format/dates';
import { dayHasCome, hasEnded } from '../../lib/views/briefing';
import { selectRecentMedicine } from '../../lib/views/handBack';
import type { Job } from '../../lib/views/job';
import {
  canStartNextRound,
  getLatestRounds,
  getNextRoundId,
  orderSteps,
  routineStart,
  type StepRound,
} from '../../lib/views/routine';
import { space } from '../../theme';
import { Button, Caption, Card, confirm } from '../../ui';
import { MedicineCard } from './Facts';
import { CardLine, ReadingSection, Written, type SectionProps } from './parts';
import { StepRow } from './StepRow';

/** Doses that no row of the routine shows: log entries, removed steps and earlier rounds. */
function OtherDoses({ job, rounds }: { job: Job; rounds: StepRound[] }): ReactElement {
  const { steps, entries } = selectRecentMedicine(useHandBack(job), useNow());
  return (
    <MedicineCard
      title={t.briefing.otherDoses}
      steps={steps.filter(({ step }) => !rounds.some(({ roundId }) => roundId === step.id))}
      entries={entries}
      testID="other-doses"
    />
  );
}

export function RoutineSection({ job, info, changed }: SectionProps): ReactElement {
  const here = useHere();
  const now = useNow();
  const canTick = canWorkOn(useMe(), job.item);
  const setStep = useSetStep(job);
  const describeTick = useDescribeTick();
  const steps = orderSteps(info.steps, routineStart(job, here.zone));
  const rounds = getLatestRounds(steps, useStepTicks(job));
  const isCurrent = !useIsOver(job) && dayHasCome(job, here);
  const nextRound = isCurrent && rounds.find(({ ticks }) => ticks.length === 0);
  const canTickAgain = canTick && isCurrent && !hasEnded(job, here.zone, now);
  const hasText = info.routinesNote.trim() !== '';

  const startNextRound = async ({ step, roundId, ticks }: StepRound): Promise<void> => {
    const words = t.briefing.tickAgain;
    const isConfirmed = await confirm({
      title: words.title,
      message: words.message(step.text, t.schedule.list(ticks.map(describeTick))),
      confirmLabel: words.confirm,
    });
    if (isConfirmed) await setStep({ ...step, id: getNextRoundId(roundId) }, true);
  };

  const renderRound = (round: StepRound): ReactElement => {
    const { step, roundId, ticks } = round;
    return (
      <View key={step.id}>
        <StepRow
          step={step}
          ticks={ticks}
          isNext={round === nextRound}
          onChange={canTick ? (done) => setStep({ ...step, id: roundId }, done) : undefined}
        />
        {canTickAgain && canStartNextRound(round, here.zone, now) && (
          <Button
            variant="tonal"
            icon="repeat"
            label={t.briefing.tickAgain.label}
            testID={`tick-again-${step.id}`}
            onPress={() => startNextRound(round)}
            style={styles.tickAgain}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <ReadingSection section="routines" changed={changed} empty={!hasText && rounds.length === 0}>
        {!!job.occurrence.day && (
          <Caption icon="repeat" testID="routine-date">
            {describeTiming(timingOf(job.item, job.occurrence, here.zone), here)}
          </Caption>
        )}
        <OtherDoses job={job} rounds={rounds} />
        <Card rows>
          {rounds.map(renderRound)}
          {hasText && (
            <CardLine>
              <Written text={info.routinesNote} />
            </CardLine>
          )}
        </Card>
      </ReadingSection>
      {!canTick && (
        <Caption icon="eye-outline" testID="briefing-read-only">
          {t.briefing.notAssigned}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tickAgain: { marginHorizontal: space.lg, marginBottom: space.md },
});
