import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDescribeTick } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import { formatClock } from '../../lib/format/dates';
import type { StepState } from '../../lib/views/routine';
import { space } from '../../theme';
import { Badge, CheckMark, Column, Icon, Row, Text, Touchable } from '../../ui';
import { PendingIcon } from '../sync/PendingIcon';
import { useReadingSize } from './readingSize';

interface StepRowProps extends StepState {
  isNext: boolean;
  /** Left out for someone who only reads. */
  onChange?: (done: boolean) => void;
}

export function StepRow({ step, ticks, isNext, onChange }: StepRowProps): ReactElement {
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

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: 10 },
});
