// The briefing on an event's page. A caregiver reads it right here; a manager sees who has.
import { isManager } from '@porchnote/core/access';
import { isOccurrenceOver } from '@porchnote/core/briefing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe, useNow } from '../../hooks';
import { useBriefing } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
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
  const over = isOccurrenceOver(job.item, job.occurrence, useHere().zone, useNow());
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
      {!manages && (
        <ReadingSize value="body">
          <BriefingBody job={job} info={info} />
          {!over && <GotIt job={job} info={info} />}
        </ReadingSize>
      )}
      {!over && <QuickLog job={job} info={info} oneLine={manages} />}
      <HandBack key={job.occurrence.id} job={job} />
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
  return job.item.kind === 'event' ? <EventBriefing job={job} /> : null;
}
