// When an item and its occurrences happen.
import { occurrenceId } from './ids';
import { LIMITS } from './limits';
import type { Day, Instant, Item, Occurrence, Timing } from './model';
import { parseRule, repeatDays, type Repeat } from './recurrence';
import type { RowReader } from './tables';
import {
  addDays,
  addMs,
  dayOf,
  daysBetween,
  earlier,
  instantOf,
  later,
  sameTimeOn,
  timeOf,
} from './time';

export const SCHEDULE_FIELDS = ['startAt', 'endAt', 'allDay', 'dueAt', 'recurrence'] as const;

export type Schedule = Pick<Item, 'kind' | (typeof SCHEDULE_FIELDS)[number]>;

/** An event's start, or another kind's due time. */
export function anchorOf(item: Schedule): Instant | null {
  return item.kind === 'event' ? (item.startAt ?? item.dueAt) : (item.dueAt ?? item.startAt);
}

/** The local day of `anchorOf(item)`, or null if `item` is undated. */
export function getAnchorDay(item: Schedule, zone: string): Day | null {
  const anchor = anchorOf(item);
  return anchor && dayOf(anchor, zone);
}

export function repeatOf(item: Schedule, zone: string): Repeat | null {
  if (!item.recurrence) return null;
  const anchorDay = getAnchorDay(item, zone);
  return anchorDay ? parseRule(item.recurrence, anchorDay) : null;
}

/** What is wrong with a schedule, for the editor and the server alike. */
export function scheduleProblem(
  item: Schedule,
  zone: string,
): { field: 'endAt' | 'recurrence'; message: string } | null {
  const anchor = anchorOf(item);
  if (item.endAt) {
    if (!anchor) return { field: 'endAt', message: 'Choose a start before choosing an end.' };
    if (item.endAt < anchor) return { field: 'endAt', message: 'The end is before the start.' };
    if (daysBetween(anchor, item.endAt) > LIMITS.eventDays) {
      return { field: 'endAt', message: `An event can last up to ${LIMITS.eventDays} days.` };
    }
  }
  if (item.recurrence && !repeatOf(item, zone)) {
    const message = anchor
      ? `The recurrence can be every 1 to ${LIMITS.repeatInterval} days, weekly on chosen days, or monthly on one day.`
      : 'Choose the date that the repeat starts on.';
    return { field: 'recurrence', message };
  }
  return null;
}

/** The days of this part of a series from `from` to `to`, both included. */
export function daysOfPart(item: Item, zone: string, from: Day, to: Day, most?: number): Day[] {
  const anchor = anchorOf(item);
  const repeat = repeatOf(item, zone);
  if (!anchor || !repeat) return [];
  const last = item.seriesUntil ? earlier(to, addDays(item.seriesUntil, -1)) : to;
  return repeatDays(repeat, dayOf(anchor, zone), later(from, item.seriesFrom ?? from), last, most);
}

export function nextDayOfPart(item: Item, zone: string, from: Day): Day | undefined {
  return daysOfPart(item, zone, from, `${LIMITS.lastYear + 2}-01-01`, 1)[0];
}

/** A fresh, open occurrence. The calendar also draws these for days beyond the stored ones. */
export function occurrenceOn(item: Item, day: Day | null, zone: string): Occurrence {
  const anchor = anchorOf(item);
  return {
    id: occurrenceId(item, day),
    householdId: item.householdId,
    itemId: item.id,
    day,
    occursAt: day
      ? anchor
        ? sameTimeOn(day, anchor, zone)
        : instantOf(day, '00:00', zone)
      : anchor,
    overrideStartAt: null,
    status: 'open',
    completedBy: null,
    completedAt: null,
    started: false,
    edits: {},
  };
}

export function startOf(occurrence: Occurrence): Instant | null {
  return occurrence.overrideStartAt ?? occurrence.occursAt;
}

/** The local day on which `occurrence` starts, or null if it is undated. */
export function getStartDay(occurrence: Occurrence, zone: string): Day | null {
  const start = startOf(occurrence);
  return start && dayOf(start, zone);
}

/** The times of one occurrence, or of the item as it was entered. */
export function timingOf(item: Schedule, occurrence: Occurrence | null, zone: string): Timing {
  const anchor = anchorOf(item);
  const start = occurrence ? startOf(occurrence) : anchor;
  const { allDay, endAt } = item;
  if (item.kind !== 'event' || !endAt || !anchor || !start) return { start, end: null, allDay };
  if (start === anchor) return { start, end: endAt, allDay };
  if (!allDay && timeOf(start, zone) !== timeOf(anchor, zone)) {
    return { start, end: addMs(start, Date.parse(endAt) - Date.parse(anchor)), allDay };
  }
  // A repeat ends by the wall clock, also on a night when the clocks change.
  const endDay = addDays(dayOf(start, zone), daysBetween(dayOf(anchor, zone), dayOf(endAt, zone)));
  return { start, end: sameTimeOn(endDay, endAt, zone), allDay };
}

/** Returns `item` with the start and end of `occurrence`. */
export function anchorItemAt(item: Item, occurrence: Occurrence, zone: string): Item {
  const { start, end } = timingOf(item, occurrence, zone);
  return item.kind === 'event'
    ? { ...item, startAt: start, endAt: end, dueAt: null }
    : { ...item, startAt: null, endAt: null, dueAt: start };
}

function serializeClockTimes(item: Schedule, zone: string): string {
  const { start, end, allDay } = timingOf(item, null, zone);
  const dayCount = start && end && daysBetween(dayOf(start, zone), dayOf(end, zone));
  return [allDay, start && timeOf(start, zone), end && timeOf(end, zone), dayCount].join();
}

/** Whether `a` and `b` have the same local start time, end time and length in days. */
export function hasSameClockTimes(a: Schedule, b: Schedule, zone: string): boolean {
  return serializeClockTimes(a, zone) === serializeClockTimes(b, zone);
}

/** The first and last day that something shows on. Ending at midnight doesn't reach the next day. */
export function daySpan({ start, end, allDay }: Timing, zone: string): [Day, Day] | null {
  if (!start) return null;
  const first = dayOf(start, zone);
  return [first, end ? later(first, dayOf(allDay ? end : addMs(end, -1), zone)) : first];
}

/** The moment that it ends: for all-day items, the midnight after their last day. */
export function finishOf({ start, end, allDay }: Timing, zone: string): Instant | null {
  const last = end ?? start;
  return last && allDay ? instantOf(addDays(dayOf(last, zone), 1), '00:00', zone) : last;
}

/** An event is never overdue, and an all-day item only after its day. */
export function isOverdue(item: Item, occurrence: Occurrence, zone: string, now: Instant): boolean {
  if (item.kind === 'event' || occurrence.status !== 'open') return false;
  const deadline = finishOf(timingOf(item, occurrence, zone), zone);
  return deadline !== null && deadline < now;
}

export function partsOf(rows: RowReader, item: Item): readonly Item[] {
  return item.seriesId ? rows.find('items', 'seriesId', item.seriesId) : [item];
}

/** The part of the item's series that holds a day now. */
export function partHolding(rows: RowReader, item: Item, day: Day | null | undefined): Item {
  if (!day) return item;
  const holds = ({ seriesFrom, seriesUntil }: Item): boolean =>
    (!seriesFrom || seriesFrom <= day) && (!seriesUntil || day < seriesUntil);
  return holds(item) ? item : (partsOf(rows, item).find(holds) ?? item);
}
