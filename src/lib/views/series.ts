// What lies before and after one date of a repeating item.
import { occurrenceId } from '@porchnote/core/ids';
import { LIMITS } from '@porchnote/core/limits';
import type { Day, Item, Note, Occurrence } from '@porchnote/core/model';
import { daysOfPart, partsOf } from '@porchnote/core/schedule';
import type { RowReader } from '@porchnote/core/tables';
import { addDays, later } from '@porchnote/core/time';

import type { Here } from '../format/dates';
import type { Job } from './job';

export interface LastTime {
  day: Day;
  completion: Occurrence | undefined;
  notes: Note[];
}

/** Enough to step over a run of deleted dates. */
const LOOK_AHEAD = 30;

function storedOccurrences(rows: RowReader, item: Item): Occurrence[] {
  return partsOf(rows, item).flatMap((part) => rows.find('occurrences', 'itemId', part.id));
}

export function completionsOf(rows: RowReader, item: Item): Occurrence[] {
  return storedOccurrences(rows, item).filter(({ status }) => status === 'done');
}

/** Past the stored occurrences, the dates come from the rule. */
export function neighbouringDays(
  rows: RowReader,
  { item, occurrence: { day } }: Job,
  { zone, today }: Here,
): { previous?: Day; next?: Day } {
  if (!day) return {};
  const days = storedOccurrences(rows, item).flatMap((each) =>
    each.day && each.status !== 'skipped' ? [each.day] : [],
  );
  const horizon = addDays(today, LIMITS.expandDays);
  if (!days.some((each) => day < each && each < horizon)) {
    const reach = LIMITS.repeatInterval;
    const computed = partsOf(rows, item).flatMap((part) => [
      ...daysOfPart(part, zone, later(today, addDays(day, -reach)), day).slice(-LOOK_AHEAD),
      ...daysOfPart(part, zone, later(today, day), addDays(day, reach), LOOK_AHEAD),
    ]);
    days.push(...computed.filter((each) => !rows.get('occurrences', occurrenceId(item, each))));
  }
  days.sort();
  return {
    previous: days.filter((each) => each < day).pop(),
    next: days.find((each) => each > day),
  };
}

/** The latest earlier date that was done or written about. */
export function lastTimeBefore(
  day: Day,
  notes: readonly Note[],
  completions: readonly Occurrence[],
): LastTime | null {
  let last = '';
  for (const each of [...notes, ...completions]) {
    if (each.day && each.day < day && each.day > last) last = each.day;
  }
  if (!last) return null;
  return {
    day: last,
    completion: completions.find((each) => each.day === last),
    notes: notes.filter((note) => note.day === last),
  };
}
