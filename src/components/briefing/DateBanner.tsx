// Warns when the briefing on screen is not for the date that the reader probably expects.
import type { Day } from '@porchnote/core/model';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useNow, useRowsShallow } from '../../hooks';
import { useIsOver } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { formatDay } from '../../lib/format/dates';
import { findSupersedingJob } from '../../lib/views/briefing';
import { linkTo, type Job } from '../../lib/views/job';
import { Banner } from '../../ui';

interface DateBannerProps {
  job: Job;
  /** The route's `day`. It differs from the day of `job` if that date was deleted or covered. */
  requestedDay: Day | undefined;
}

const BANNER_PROPS = { tone: 'note', icon: 'history', testID: 'briefing-date-banner' } as const;

export function DateBanner({ job, requestedDay }: DateBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const here = useHere();
  const now = useNow();
  const isOver = useIsOver(job);
  const supersedingJob = useRowsShallow((rows) => findSupersedingJob(rows, job, here, now));
  const { day } = job.occurrence;
  if (day && requestedDay && day !== requestedDay) {
    return <Banner {...BANNER_PROPS} text={t.items.dateGone(formatDay(requestedDay, 'long'))} />;
  }
  if (day && supersedingJob) {
    const action = {
      label: t.briefing.showCurrentDate,
      testID: 'briefing-show-current',
      onPress: () => navigation.dispatch(StackActions.replace('Briefing', linkTo(supersedingJob))),
    };
    const text = t.briefing.pastDate(formatDay(day, 'long'));
    return <Banner {...BANNER_PROPS} text={text} action={action} />;
  }
  return isOver ? <Banner {...BANNER_PROPS} text={t.briefing.over} /> : null;
}
