import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@porchnote/core/limits';
import type { RoutineStep } from '@porchnote/core/model';
import { stepFields } from '@porchnote/core/ops/briefing';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { t } from '../../i18n';
import { Chip, FormField, Row, Text, TimeField } from '../../ui';
import { FormSheet } from './FormSheet';

interface StepSheetProps {
  step: RoutineStep;
  onDone: (step: RoutineStep) => void;
  onClose: () => void;
}

export function StepSheet({ step, onDone, onClose }: StepSheetProps): ReactElement {
  const words = t.care.step;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(stepFields),
    defaultValues: step,
  });
  const { field: time } = useController({ control, name: 'time' });
  const { field: isMedicine } = useController({ control, name: 'isMedicine' });
  const [isTimeIncomplete, setIsTimeIncomplete] = useState(false);
  const save = handleSubmit((values) => {
    if (!isTimeIncomplete) onDone(values);
  });
  return (
    <FormSheet
      title={step.text ? words.edit : words.add}
      testID="step-sheet"
      dirty={formState.isDirty}
      saveLabel={t.common.done}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        label={words.text}
        limit={LIMITS.stepText}
        autoFocus={!step.text}
        testID="step-text"
      />
      <TimeField
        label={words.time}
        value={time.value ?? ''}
        onChange={(value) => time.onChange(value || null)}
        onIncompleteChange={setIsTimeIncomplete}
        testID="step-time"
      />
      <Row>
        <Chip
          icon="pill"
          label={words.isMedicine}
          selected={Boolean(isMedicine.value)}
          testID="step-medicine"
          onPress={() => isMedicine.onChange(!isMedicine.value)}
        />
      </Row>
      {isMedicine.value && <Text variant="meta">{words.medicineHint}</Text>}
    </FormSheet>
  );
}
