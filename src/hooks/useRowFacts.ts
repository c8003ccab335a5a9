import type { Category, Day } from '@porchnote/core/model';
import { repeatOf, timingOf } from '@porchnote/core/schedule';

import { t } from '../i18n';
import { describeMoment, describeRepeat, type Here } from '../lib/format/dates';
import { nameOf } from '../lib/format/people';
import { describeRowTiming } from '../lib/format/row';
import type { Job } from '../lib/views/job';
import { useBriefingStatus } from './useBriefingStatus';
import { useMember, useRow, useRowsShallow } from './useRows';

export interface RowFacts {
  when: string;
  /** What the line under the title must say in full. */
  essential: string;
  /** What fills the rest of that line, as far as there is room. */
  extra: string | undefined;
  spoken: string;
  category: Category | undefined;
}

const joined = (separator: string, ...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

/** `missed` is how many open dates the row stands for, and `under` the day that its heading names. */
export function useRowFacts(job: Job, here: Here, missed: number, under?: Day): RowFacts {
  const { item, occurrence } = job;
  const category = useRow('categories', item.categoryId);
  const completer = useMember(occurrence.completedBy);
  const briefing = useBriefingStatus(job);
  const { done, total } = useRowsShallow((rows) => {
    const entries = rows.find('checklistEntries', 'itemId', item.id);
    const ticks = rows.find('checklistTicks', 'occurrenceId', occurrence.id);
    const ticked = new Set(ticks.filter((tick) => tick.done).map((tick) => tick.entryKey));
    return {
      done: entries.filter(({ entryKey }) => ticked.has(entryKey)).length,
      total: entries.length,
    };
  });

  const when = describeRowTiming(timingOf(item, occurrence, here.zone), here, under);
  if (occurrence.completedAt) {
    const essential = t.items.doneBy(
      nameOf(completer),
      describeMoment(occurrence.completedAt, here),
    );
    return { when, essential, extra: undefined, spoken: essential, category };
  }
  const repeat = repeatOf(item, here.zone);
  const repeats = repeat && describeRepeat(repeat);
  const status = missed > 1 ? t.today.row.missed(missed) : briefing;
  const headline = status ?? (total > 0 && t.items.progress(done, total));
  return {
    when,
    essential: joined(' • ', when, headline),
    extra: status ? undefined : (repeats ?? category?.name),
    spoken: joined(
      ', ',
      when,
      status,
      total > 0 && t.items.progressSpoken(done, total),
      repeats,
      category?.name,
    ),
    category,
  };
}
