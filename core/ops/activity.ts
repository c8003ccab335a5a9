// The quiet lines of a thread. Only the server writes them.
import { derivedId } from '../ids';
import type { Activity, Item, Occurrence, Timing } from '../model';
import { timingOf } from '../schedule';
import { ascending, MINUTE_MS } from '../time';
import { sameMembers } from './merge';
import type { Transaction } from './transaction';

const BURST_MS = 5 * MINUTE_MS;

type Changes = Pick<Activity, 'moved' | 'reassigned' | 'described'>;

const NO_CHANGES: Changes = { moved: null, reassigned: null, described: false };

function sameTiming(a: Timing, b: Timing): boolean {
  return a.start === b.start && a.end === b.end && a.allDay === b.allDay;
}

/** Null when everything ended up as it began. */
function netChanges({ moved, reassigned, described }: Changes): Changes | null {
  const net = {
    moved: moved && !sameTiming(moved.from, moved.to) ? moved : null,
    reassigned: reassigned && !sameMembers(reassigned.from, reassigned.to) ? reassigned : null,
    described,
  };
  return net.moved || net.reassigned || described ? net : null;
}

function chained<V>(
  first: { from: V; to: V } | null,
  second: { from: V; to: V } | null,
): { from: V; to: V } | null {
  return first && second ? { from: first.from, to: second.to } : (first ?? second);
}

function linesOn(tx: Transaction, item: Item, occurrence: Occurrence | null): Activity[] {
  const lines = occurrence
    ? tx.find('activities', 'occurrenceId', occurrence.id)
    : tx.find('activities', 'itemId', item.id);
  return [...lines].sort((a, b) => ascending(a.createdAt, b.createdAt));
}

export function logActivity(
  tx: Transaction,
  item: Item,
  occurrence: Occurrence | null,
  kind: Activity['kind'],
  changes: Changes = NO_CHANGES,
): void {
  if (!tx.context.isServer) return;
  const position = linesOn(tx, item, occurrence).length;
  tx.deriveNew('activities', {
    id: derivedId('activity', item.id, occurrence?.id ?? '', tx.at, position),
    householdId: tx.householdId,
    itemId: item.id,
    occurrenceId: occurrence?.id ?? null,
    day: occurrence?.day ?? null,
    actorId: tx.actor.userId,
    kind,
    ...changes,
    createdAt: tx.at,
  });
}

/** One person's edits within a few minutes of each other make one line. */
export function logEdit(
  tx: Transaction,
  item: Item,
  occurrence: Occurrence | null,
  edit: Partial<Changes>,
): void {
  const changes = netChanges({ ...NO_CHANGES, ...edit });
  if (!changes || !tx.context.isServer) return;
  const last = linesOn(tx, item, occurrence).pop();
  const inBurst =
    last?.kind === 'edited' &&
    last.actorId === tx.actor.userId &&
    last.itemId === item.id &&
    last.occurrenceId === (occurrence?.id ?? null) &&
    Math.abs(Date.parse(tx.at) - Date.parse(last.createdAt)) <= BURST_MS;
  if (!inBurst) return logActivity(tx, item, occurrence, 'edited', changes);
  const total = netChanges({
    moved: chained(last.moved, changes.moved),
    reassigned: chained(last.reassigned, changes.reassigned),
    described: last.described || changes.described,
  });
  if (total) tx.derive('activities', { ...last, ...total, createdAt: tx.at });
  else tx.deriveRemoval('activities', last.id);
}

export function logItemEdit(tx: Transaction, before: Item, after: Item): void {
  logEdit(tx, after, null, {
    moved: { from: timingOf(before, null, tx.zone), to: timingOf(after, null, tx.zone) },
    reassigned: { from: before.assigneeIds, to: after.assigneeIds },
    described: before.description !== after.description,
  });
}
