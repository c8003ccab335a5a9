// The briefing on an event's page. A caregiver reads it right here; a manager sees who has.
import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe } from '../../hooks';
import { useBriefing, useIsOver } from '../../hooks/useBriefing';
import { t } from '../../i18n';
import { linkTo, type Job } from '../../lib/views/job';
import { Card, ListRow } from '../../ui';
import { BriefingBody } from './BriefingBody';
import { BriefingCard } from './BriefingCard';
import { DoubleDoses } from './DoubleDoses';
import { GotIt } from './GotIt';
import { HandBack } from './HandBack';
import { QuickLog } from './QuickLog';
import { ReadingSize } from './readingSize';

function Invitation({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card rows tone="tint">
      <ListRow
        icon="shield-home-outline"
        tone="primary"
        title={t.briefing.write}
        meta={t.briefing.invitation}
        chevron
        testID="briefing-write"
        onPress={() => navigation.navigate('BriefingEditor', linkTo(job))}
      />
    </Card>
  );
}

function EventBriefing({ job }: { job: Job }): ReactElement | null {
  const manages = isManager(useMe());
  const info = useBriefing(job.item);
  const isOver = useIsOver(job);
  // While the parents may only be running late, the emergency card stays above the hand-back.
  const isFinished = isOver || job.occurrence.status === 'done';
  if (!info) {
    // What was given and logged outlasts a briefing that is cleared.
    return (
      <>
        {manages && <Invitation job={job} />}
        <HandBack job={job} />
      </>
    );
  }
  return (
    <>
      {isFinished && <HandBack job={job} />}
      {!manages && (
        <ReadingSize value="body">
          <BriefingBody job={job} info={info} />
          {!isOver && <GotIt job={job} info={info} />}
        </ReadingSize>
      )}
      {!isOver && <QuickLog job={job} info={info} />}
      {!isFinished && <HandBack job={job} />}
    </>
  );
}

/** The double-dose warning and the link to the briefing, rendered directly under the title. */
export function BriefingSummary({ job }: { job: Job }): ReactElement | null {
  const info = useBriefing(job.item);
  if (!info) return null;
  return (
    <>
      <DoubleDoses job={job} />
      <BriefingCard job={job} info={info} title={t.briefing.title} testID="briefing-open" />
    </>
  );
}

export function BriefingOnItem({ job }: { job: Job }): ReactElement | null {
  return job.item.kind === 'event' ? <EventBriefing key={job.occurrence.id} job={job} /> : null;
}
