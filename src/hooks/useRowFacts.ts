import type { Day } from '@porchnote/core/model';
import { isOverdue, repeatOf, timingOf } from '@porchnote/core/schedule';
import { useStore } from 'zustand';

import { t } from '../i18n';
import { describeMoment, describeRepeat, type Here } from '../lib/format/dates';
import { nameOf } from '../lib/format/people';
import { describeRowRepeat, describeRowTiming } from '../lib/format/row';
import type { Job } from '../lib/views/job';
import { useBriefingStatus } from './useBriefingStatus';
import { useMember, useRow, useRowsShallow } from './useRows';
import { useClient } from './useSession';

export interface RowFacts {
  /** When it is due, or who did it and when. */
  lead: string;
  isOverdue?: boolean;
  /** Missed dates, the briefing or the checklist's progress. */
  status?: string;
  repeats?: string;
  categoryName?: string;
  /** All of these, in full. */
  spoken: string;
}

/** `missed` is how many open dates the row stands for, and `under` the day that its heading names. */
export function useRowFacts(job: Job, here: Here, missed: number, under?: Day): RowFacts {
  const { item, occurrence } = job;
  const categoryName = useRow('categories', item.categoryId)?.name;
  const completer = useMember(occurrence.completedBy);
  const briefing = useBriefingStatus(job);
  const overdue = useStore(useClient().now, (now) => isOverdue(item, occurrence, here.zone, now));
  const { done, total } = useRowsShallow((rows) => {
    const entries = rows.find('checklistEntries', 'itemId', item.id);
    const ticks = rows.find('checklistTicks', 'occurrenceId', occurrence.id);
    const ticked = new Set(ticks.filter((tick) => tick.done).map((tick) => tick.entryKey));
    return {
      done: entries.filter(({ entryKey }) => ticked.has(entryKey)).length,
      total: entries.length,
    };
  });

  if (occurrence.completedAt) {
    const lead = t.items.doneBy(nameOf(completer), describeMoment(occurrence.completedAt, here));
    return { lead, spoken: lead };
  }
  const lead = describeRowTiming(timingOf(item, occurrence, here.zone), here, under);
  const repeat = repeatOf(item, here.zone) ?? undefined;
  const news = missed > 1 ? t.today.row.missed(missed) : briefing;
  const progress = total > 0 && t.items.progressSpoken(done, total);
  return {
    lead,
    isOverdue: overdue,
    status: news ?? (progress ? t.items.progress(done, total) : undefined),
    repeats: repeat && describeRowRepeat(repeat),
    categoryName,
    spoken: [
      lead,
      overdue && t.items.overdue,
      news,
      progress,
      repeat && describeRepeat(repeat),
      categoryName,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
