import { LIMITS } from '@porchnote/core/limits';
import type { RoutineStep } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useHousehold, useNewId } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { formatClock } from '../../lib/format/dates';
import type { Job } from '../../lib/views/job';
import { orderSteps, routineStart } from '../../lib/views/routine';
import { Card, choose, Icon, IconButton, ListRow } from '../../ui';
import { StepSheet } from './StepSheet';

const words = t.care.step;
const OPTIONS = [
  { key: 'edit', label: t.common.edit, icon: 'pencil-outline' },
  { key: 'up', label: words.up, icon: 'arrow-up' },
  { key: 'down', label: words.down, icon: 'arrow-down' },
  { key: 'remove', label: t.common.remove, icon: 'trash-can-outline', danger: true },
] as const;

export function StepsEditor({ job, draft }: { job: Job; draft: BriefingDraft }): ReactElement {
  const newId = useNewId();
  const steps = orderSteps(draft.values.steps, routineStart(job, useHousehold().timeZone));
  const [editing, setEditing] = useState<RoutineStep>();

  const keep = (step: RoutineStep): void => {
    const isNew = !steps.some(({ id }) => id === step.id);
    draft.set({
      steps: isNew ? [...steps, step] : steps.map((each) => (each.id === step.id ? step : each)),
    });
    setEditing(undefined);
  };

  const openMenu = async (step: RoutineStep, index: number): Promise<void> => {
    // A step with a time has its place by the clock.
    const allowed = {
      edit: true,
      remove: true,
      up: !step.time && index > 0,
      down: !step.time && index < steps.length - 1,
    };
    const choice = await choose({
      title: step.text,
      options: OPTIONS.filter(({ key }) => allowed[key]),
    });
    if (!choice) return;
    if (choice === 'edit') return setEditing(step);
    const others = steps.filter((each) => each !== step);
    if (choice !== 'remove') others.splice(index + (choice === 'up' ? -1 : 1), 0, step);
    draft.set({ steps: others });
  };

  return (
    <>
      <Card rows testID="steps">
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.text}
            meta={[step.time && formatClock(step.time), step.isMedicine && t.briefing.medicine]
              .filter(Boolean)
              .join(' · ')}
            trailing={step.isMedicine && <Icon name="pill" size={20} tone="alert" />}
            testID={`edit-step-${index}`}
            onPress={() => setEditing(step)}
            actions={
              <IconButton
                icon="dots-vertical"
                tone="secondary"
                label={words.options(step.text)}
                testID={`step-menu-${index}`}
                onPress={() => openMenu(step, index)}
              />
            }
          />
        ))}
        {steps.length < LIMITS.steps && (
          <ListRow
            icon="plus"
            tone="primary"
            title={words.add}
            testID="add-step"
            onPress={() => setEditing({ id: newId(), time: null, text: '', isMedicine: false })}
          />
        )}
      </Card>
      {editing && <StepSheet step={editing} onDone={keep} onClose={() => setEditing(undefined)} />}
    </>
  );
}
