// A one-off event keeps its occurrence when its date changes. If it is reused for a second evening,
// the step ticks, log, confirmations and completion of the first would appear on the new date.
import type { Instant } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import type { RowReader } from '@porchnote/core/tables';

import { copyOf } from '../briefing/earlier';
import { briefingOf, hasEnded } from '../views/briefing';
import type { Job } from '../views/job';
import { creationChanges, type Edit } from './changes';
import { BLANK_FORM } from './form';

function hasCareRecords(rows: RowReader, job: Job, zone: string, now: Instant): boolean {
  const { item, occurrence } = job;
  const isConfirmed = rows.find('briefingReads', 'occurrenceId', occurrence.id).length > 0;
  return (
    (isConfirmed && hasEnded(job, zone, now)) ||
    occurrence.status === 'done' ||
    rows.find('stepTicks', 'occurrenceId', occurrence.id).length > 0 ||
    rows.find('notes', 'itemId', item.id).some((note) => note.logKind && !note.deletedAt)
  );
}

/** True if `edit` changes the date of a one-off event with a briefing that was already used. */
export function isReusingEvent(
  rows: RowReader,
  { job, from, to, zone }: Edit,
  now: Instant,
): boolean {
  const isOneOffEvent = !job.item.recurrence && to.kind === 'event';
  const hasNewDate = to.when.day !== '' && to.when.day !== from.when.day;
  const hasBriefing = briefingOf(rows, job.item) !== undefined;
  return isOneOffEvent && hasNewDate && hasBriefing && hasCareRecords(rows, job, zone, now);
}

/** Creates the event `newId` from the form, with a copy of the briefing. `job` is not modified. */
export function buildEventCopyChanges(rows: RowReader, { job, to, zone, newId }: Edit): Change[] {
  const info = briefingOf(rows, job.item);
  // The texts go in the same op as the rest: a second op would send a "briefing changed" alert.
  const payload = {
    itemId: newId,
    ...(info && copyOf(rows, { info })),
    ...to.care,
    whereabouts: '',
  };
  return [
    ...creationChanges(newId, { ...to, care: BLANK_FORM.care }, zone),
    { table: 'caregiverInfo', op: 'update', payload },
  ];
}
