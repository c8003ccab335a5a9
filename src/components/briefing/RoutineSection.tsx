import { canWorkOn } from '@porchnote/core/access';
import { isOccurrenceOver } from '@porchnote/core/briefing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMe, useNow } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useDescribeTick, useSetStep, useStepTicks } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import { formatClock } from '../../lib/format/dates';
import { dayHasCome } from '../../lib/views/briefing';
import { orderSteps, routineStart, withTicks, type StepState } from '../../lib/views/routine';
import { space } from '../../theme';
import { Badge, Caption, Card, CheckMark, Column, Icon, Row, Text, Touchable } from '../../ui';
import { PendingIcon } from '../sync/PendingIcon';
import { CardLine, ReadingSection, Written, type SectionProps } from './parts';
import { useReadingSize } from './readingSize';

interface StepRowProps extends StepState {
  isNext: boolean;
  /** Left out for someone who only reads. */
  onChange?: (done: boolean) => void;
}

function StepRow({ step, ticks, isNext, onChange }: StepRowProps): ReactElement {
  const words = t.briefing;
  const describe = useDescribeTick();
  const done = ticks.length > 0;
  const time = step.time && formatClock(step.time);
  const records = ticks.map((tick) => {
    const who =
      tick.text === step.text ? describe(tick) : words.tickedAs(describe(tick), tick.text);
    return { id: tick.id, text: step.isMedicine ? words.given(who) : who };
  });
  const content = (
    <Row gap="md" style={styles.row}>
      {onChange || done ? (
        <CheckMark checked={done} />
      ) : (
        <Icon name="circle-small" size={26} tone="secondary" />
      )}
      <Column gap="none" fill>
        <Row wrap>
          {!!time && <Text tone="secondary">{time}</Text>}
          {step.isMedicine && <Badge tone="alert" icon="pill" text={words.medicine} />}
          {isNext && <Badge tone="primary" text={words.next} testID="next-step" />}
        </Row>
        <Text variant={useReadingSize()} weight="medium">
          {step.text}
        </Text>
        {records.map(({ id, text }) => (
          <Row key={id} gap="xs">
            <Text tone={step.isMedicine && ticks.length > 1 ? 'alert' : 'done'}>{text}</Text>
            <PendingIcon id={id} />
          </Row>
        ))}
      </Column>
    </Row>
  );
  const testID = `step-${step.id}`;
  if (!onChange) return <Column testID={testID}>{content}</Column>;
  const label = [
    time,
    step.isMedicine && words.medicine,
    isNext && words.next,
    step.text,
    ...records.map(({ text }) => text),
  ];
  return (
    <Touchable
      role="checkbox"
      selected={done}
      label={label.filter(Boolean).join(', ')}
      testID={testID}
      onPress={() => onChange(!done)}
    >
      {content}
    </Touchable>
  );
}

export function RoutineSection({ job, info, changed }: SectionProps): ReactElement {
  const here = useHere();
  const allowed = canWorkOn(useMe(), job.item);
  const setStep = useSetStep(job);
  const states = withTicks(orderSteps(info.steps, routineStart(job, here.zone)), useStepTicks(job));
  const over = isOccurrenceOver(job.item, job.occurrence, here.zone, useNow());
  const next = !over && dayHasCome(job, here) && states.find(({ ticks }) => ticks.length === 0);
  const hasText = info.routinesNote.trim() !== '';
  return (
    <>
      <ReadingSection section="routines" changed={changed} empty={!hasText && states.length === 0}>
        <Card rows>
          {states.map((state) => (
            <StepRow
              key={state.step.id}
              {...state}
              isNext={state === next}
              onChange={allowed ? (done) => setStep(state.step, done) : undefined}
            />
          ))}
          {hasText && (
            <CardLine>
              <Written text={info.routinesNote} />
            </CardLine>
          )}
        </Card>
      </ReadingSection>
      {!allowed && (
        <Caption icon="eye-outline" testID="briefing-read-only">
          {t.briefing.notAssigned}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: 10 },
});
