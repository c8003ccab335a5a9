import { isManager } from '@porchnote/core/access';
import type { ReactElement } from 'react';

import { NoBriefing } from '../../src/components/briefing/NoBriefing';
import { BriefingEditor } from '../../src/components/care/BriefingEditor';
import { CareUnavailable } from '../../src/components/care/CareUnavailable';
import { useMe, useSyncStatus } from '../../src/hooks';
import { useJob } from '../../src/hooks/useJob';
import { useLastKnown } from '../../src/hooks/useLastKnown';
import { t } from '../../src/i18n';
import type { ScreenProps } from '../routes';

export function BriefingEditorScreen({ route }: ScreenProps<'BriefingEditor'>): ReactElement {
  const job = useLastKnown(useJob(route.params)) ?? null;
  const { firstSyncDone } = useSyncStatus();
  if (!isManager(useMe())) return <CareUnavailable title={t.briefing.title} />;
  if (!firstSyncDone || job?.item.kind !== 'event') return <NoBriefing job={job} />;
  return <BriefingEditor job={job} />;
}
