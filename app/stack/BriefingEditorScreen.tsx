import { isManager } from '@porchnote/core/access';
import { useCallback, type ReactElement } from 'react';

import { NoBriefing } from '../../src/components/briefing/NoBriefing';
import { BriefingEditor } from '../../src/components/care/BriefingEditor';
import { CareUnavailable } from '../../src/components/care/CareUnavailable';
import { useHousehold, useMe, useNow, useRowsShallow, useSyncStatus } from '../../src/hooks';
import { useJob } from '../../src/hooks/useJob';
import { useLastKnown } from '../../src/hooks/useLastKnown';
import { t } from '../../src/i18n';
import { resolveEditableJob } from '../../src/lib/views/briefing';
import type { ScreenProps } from '../routes';

export function BriefingEditorScreen({ route }: ScreenProps<'BriefingEditor'>): ReactElement {
  const routeJob = useJob(route.params);
  const { timeZone } = useHousehold();
  const now = useNow();
  const job = useRowsShallow(
    useCallback(
      (rows) => routeJob && resolveEditableJob(rows, routeJob, timeZone, now),
      [routeJob, timeZone, now],
    ),
  );
  // Keeps the form mounted if another manager deletes the event or changes its kind.
  const eventJob = useLastKnown(job?.item.kind === 'event' ? job : null);
  const { firstSyncDone } = useSyncStatus();
  if (!isManager(useMe())) return <CareUnavailable title={t.briefing.title} />;
  if (!firstSyncDone || !eventJob) return <NoBriefing job={job} />;
  return <BriefingEditor job={eventJob} />;
}
