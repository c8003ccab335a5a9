// What leads Today: the briefings of the events that I look after, and any double dose.
import { timingOf } from '@porchnote/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { useMe, useNow, useRowsShallow } from '../../hooks';
import { useBriefing } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeTiming } from '../../lib/format/dates';
import { leadsToday, recentBriefedJobs } from '../../lib/views/briefing';
import { linkTo, type Job } from '../../lib/views/job';
import { doubleDoses } from '../../lib/views/routine';
import { Column } from '../../ui';
import { BriefingCard } from './BriefingCard';
import { DoubleDoses } from './DoubleDoses';

function MyBriefing({ job }: { job: Job }): ReactElement | null {
  const here = useHere();
  const info = useBriefing(job.item);
  if (!info) return null;
  return (
    <BriefingCard
      job={job}
      info={info}
      title={t.briefing.yours(job.item.title)}
      when={describeTiming(timingOf(job.item, job.occurrence, here.zone), here)}
      testID="today-briefing"
    />
  );
}

export function TodayBriefing(): ReactElement | null {
  const navigation = useNavigation();
  const me = useMe();
  const here = useHere();
  const now = useNow();
  const recent = useRowsShallow(useCallback((rows) => recentBriefedJobs(rows, here), [here]));
  const mine = useRowsShallow((rows) =>
    recent.filter((job) => leadsToday(rows, job, me, here.zone, now)),
  );
  const doubled = useRowsShallow((rows) =>
    recent.filter(
      ({ occurrence }) =>
        doubleDoses(rows.find('stepTicks', 'occurrenceId', occurrence.id)).length > 0,
    ),
  );
  if (mine.length + doubled.length === 0) return null;
  return (
    <Column>
      {doubled.map((job) => (
        <DoubleDoses
          key={job.occurrence.id}
          job={job}
          action={{
            label: t.briefing.double.open(job.item.title),
            testID: 'double-dose-open',
            onPress: () => navigation.navigate('Briefing', linkTo(job)),
          }}
        />
      ))}
      {mine.map((job) => (
        <MyBriefing key={job.occurrence.id} job={job} />
      ))}
    </Column>
  );
}
