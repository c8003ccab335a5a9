// Keeps an item's stored occurrences in step with its schedule.
import { LIMITS } from '../limits';
import type { Day, Item, Occurrence } from '../model';
import { daysOfPart, getStartDay, nextDayOfPart, occurrenceOn } from '../schedule';
import { addDays, dayOf, later } from '../time';
import { moveProgress } from './carry';
import { alignReminders } from './reminders';
import type { Transaction } from './transaction';

/** How far back an edit that waited in an outbox still gets its occurrences. */
const LONGEST_WAIT_DAYS = 365;

/** Always includes the next day, however far off, so that a series never looks finished. */
function daysToStore(tx: Transaction, item: Item, from: Day): Day[] {
  const today = dayOf(tx.context.now, tx.zone);
  const next = nextDayOfPart(item, tx.zone, addDays(today, 1)) ?? today;
  return daysOfPart(item, tx.zone, from, later(next, addDays(today, LIMITS.expandDays)));
}

function earliestDay(tx: Transaction): Day {
  const oldest = addDays(dayOf(tx.context.now, tx.zone), -LONGEST_WAIT_DAYS);
  return addDays(later(dayOf(tx.at, tx.zone), oldest), -LIMITS.expandDays);
}

function listExpectedOccurrences(tx: Transaction, item: Item): Occurrence[] {
  if (!item.recurrence) return item.seriesUntil ? [] : [occurrenceOn(item, null, tx.zone)];
  return daysToStore(tx, item, earliestDay(tx)).map((day) => occurrenceOn(item, day, tx.zone));
}

/** Days that a stored occurrence already stands for, such as the one-off that became a repeat. */
function takenDays(tx: Transaction, stored: readonly Occurrence[]): Set<Day | null> {
  return new Set(stored.map(({ day, occursAt }) => day ?? (occursAt && dayOf(occursAt, tx.zone))));
}

function addOccurrences(tx: Transaction, item: Item, occurrences: Occurrence[]): void {
  for (const occurrence of occurrences) tx.deriveNew('occurrences', occurrence);
  alignReminders(tx, item, occurrences, []);
}

export function expandNewItem(tx: Transaction, item: Item): void {
  addOccurrences(tx, item, listExpectedOccurrences(tx, item));
}

/** For the daily job: adds the missing days from `from` to the horizon, and changes no other. */
export function extendSeries(tx: Transaction, item: Item, from: Day): void {
  const taken = takenDays(tx, tx.find('occurrences', 'itemId', item.id));
  const missing = daysToStore(tx, item, from).filter((day) => !taken.has(day));
  const occurrences = missing.map((day) => occurrenceOn(item, day, tx.zone));
  addOccurrences(tx, item, occurrences);
}

/**
 * Switching a repeat on or off changes the id of the occurrence on that date. Returns the member of
 * `candidates` that represents the same date as `stored`; for an undated `stored`, the first.
 */
function findReplacement(
  tx: Transaction,
  stored: Occurrence,
  candidates: readonly Occurrence[],
): Occurrence | undefined {
  const startDay = getStartDay(stored, tx.zone);
  if (!startDay && stored.status === 'open') return candidates[0];
  return candidates.find(
    (candidate) => (!stored.day || !candidate.day) && getStartDay(candidate, tx.zone) === startDay,
  );
}

/** After a schedule changed. An occurrence that someone completed, ticked or deleted stays. */
export function reexpand(tx: Transaction, item: Item): void {
  const missing = new Map(listExpectedOccurrences(tx, item).map((each) => [each.id, each]));
  const obsolete: Occurrence[] = [];
  for (const stored of tx.find('occurrences', 'itemId', item.id)) {
    const expected = missing.get(stored.id);
    missing.delete(stored.id);
    if (!expected) {
      obsolete.push(stored);
    } else if (expected.occursAt !== stored.occursAt && !(stored.day && stored.status === 'done')) {
      const overrideStartAt = stored.day ? stored.overrideStartAt : null;
      tx.derive('occurrences', { ...stored, occursAt: expected.occursAt, overrideStartAt });
    }
  }

  const from = earliestDay(tx);
  const kept: Occurrence[] = [];
  for (const stored of obsolete) {
    const isDeletedDate = stored.day && stored.status === 'skipped';
    const replacement = !isDeletedDate && findReplacement(tx, stored, [...missing.values()]);
    const isHistory = item.recurrence && stored.day && stored.day < from;
    if (replacement) missing.delete(replacement.id);
    if (replacement && stored.status === 'open') {
      tx.derive('occurrences', { ...replacement, started: stored.started });
      moveProgress(tx, stored, replacement);
      tx.deriveRemoval('occurrences', stored.id);
    } else if (stored.status !== 'open' || stored.started || isHistory) {
      kept.push(stored);
    } else {
      tx.deriveRemoval('occurrences', stored.id);
    }
  }

  const taken = takenDays(tx, kept);
  for (const expected of missing.values()) {
    if (!expected.day || !taken.has(expected.day)) tx.derive('occurrences', expected);
  }
}
