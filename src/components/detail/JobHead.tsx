// The briefing for a job, in the order that someone picking it up needs it. Empty parts draw nothing.
import type { ReactElement } from 'react';
import type { Day } from '@porchnote/core/model';

import { usePhotoCount } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { formatDay } from '../../lib/format/dates';
import type { Job } from '../../lib/views/job';
import { Column, Notice, Section } from '../../ui';
import { BriefingOnItem, BriefingSummary } from '../briefing/BriefingOnItem';
import { ConflictNotice } from '../notes/ConflictNotice';
import { Photos } from '../photos/Photos';
import { Checklist } from './Checklist';
import { LastTime } from './LastTime';
import { NeedToKnow } from './NeedToKnow';
import { Summary } from './Summary';

interface JobHeadProps {
  job: Job;
  /** The date in the page's address. Another stands in for one that was deleted. */
  askedDay: Day | undefined;
  onNoteMenu: (noteId: string) => void;
  onShowNote: (noteId: string) => void;
}

export function JobHead({ job, askedDay, onNoteMenu, onShowNote }: JobHeadProps): ReactElement {
  const { item } = job;
  const { day } = job.occurrence;
  const photos = usePhotoCount(item.id, null);
  return (
    <Column>
      {!!askedDay && !!day && askedDay !== day && (
        <Notice
          tone="tint"
          icon="calendar-remove-outline"
          text={t.items.dateGone(formatDay(askedDay, 'long'))}
          testID="item-date-gone"
        />
      )}
      <Summary job={job} />
      <BriefingSummary job={job} />
      <ConflictNotice item={item} />
      <NeedToKnow item={item} onMenu={onNoteMenu} />
      {!!day && <LastTime item={item} day={day} onShow={onShowNote} />}
      <BriefingOnItem job={job} />
      <Checklist job={job} />
      {photos > 0 && (
        <Section title={t.items.photos}>
          <Photos itemId={item.id} noteId={null} />
        </Section>
      )}
    </Column>
  );
}
