import type { ReactElement } from 'react';

import { FullBriefing } from '../../src/components/briefing/FullBriefing';
import { NoBriefing } from '../../src/components/briefing/NoBriefing';
import { useBriefing } from '../../src/hooks/useBriefing';
import { useJob } from '../../src/hooks/useJob';
import type { ScreenProps } from '../routes';

export function BriefingScreen({ route }: ScreenProps<'Briefing'>): ReactElement {
  const job = useJob(route.params);
  const info = useBriefing(job?.item);
  if (!job || !info) return <NoBriefing job={job} />;
  return (
    <FullBriefing key={job.occurrence.id} job={job} info={info} requestedDay={route.params.day} />
  );
}
