import type { ReactElement } from 'react';

import { useDescribeTick, useStepTicks } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import type { Job } from '../../lib/views/job';
import { doubleDoses } from '../../lib/views/routine';
import { Notice, type Action } from '../../ui';

/** Warns of each medicine that was ticked more than once. */
export function DoubleDoses({ job, action }: { job: Job; action?: Action }): ReactElement {
  const describe = useDescribeTick();
  return (
    <>
      {doubleDoses(useStepTicks(job)).map(({ step, ticks }) => (
        <Notice
          key={step.id}
          tone="alert"
          icon="pill-multiple"
          title={t.briefing.double.title(ticks.length, step.text)}
          text={t.briefing.double.text(t.schedule.list(ticks.map(describe)))}
          actions={action && [action]}
          testID="double-dose"
        />
      ))}
    </>
  );
}
