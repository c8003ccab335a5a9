// A household held in memory, with core's rules applied as the server applies them.
import { randomUUID } from 'node:crypto';
import { applyOp } from '@porchnote/core/ops/apply';
import { foundHousehold } from '@porchnote/core/ops/household';
import { admitMember } from '@porchnote/core/ops/members';
import { Transaction } from '@porchnote/core/ops/transaction';
import { RowStore } from '@porchnote/core/rowStore';
import { addMs, ascending, instantOf } from '@porchnote/core/time';
import { expect } from 'vitest';

/** Starts on Monday 4 January 2027, at 08:00 in New York. */
export function household(timeZone = 'America/New_York') {
  const rows = new RowStore();
  const householdId = randomUUID();
  const clock = { now: '2027-01-04T13:00:00.000Z' };
  const context = (userId) => ({ householdId, userId, now: clock.now, isServer: true });
  const store = (writes) => writes.forEach(({ table, id, after }) => rows.write(table, id, after));

  function person(displayName) {
    const id = randomUUID();
    const attempt = (table, op, payload, createdAt?) => {
      clock.now = addMs(clock.now, 1000);
      const outcome = applyOp(rows, context(id), {
        table,
        op,
        payload,
        createdAt: createdAt ?? clock.now,
      });
      store(outcome.writes);
      return outcome;
    };
    const does = (table, op, payload, createdAt?) => {
      const outcome = attempt(table, op, payload, createdAt);
      expect(outcome.error).toBeUndefined();
      return outcome;
    };
    const adds = (table, fields) => {
      const rowId = randomUUID();
      does(table, 'insert', { id: rowId, ...fields });
      return rowId;
    };
    const runs = (work) => {
      const tx = new Transaction(rows, context(id));
      work(tx);
      store(tx.writes);
    };
    return { id, displayName, photoUrl: null, attempt, does, adds, runs };
  }

  const [maya, dan, sam, rosa] = ['Maya', 'Dan', 'Sam', 'Rosa'].map(person);
  maya.runs((tx) => {
    foundHousehold(tx, maya, { name: 'Home', timeZone });
    admitMember(tx, dan, 'copilot');
    admitMember(tx, sam, 'helper');
    admitMember(tx, rosa, 'helper');
  });

  const on = (table, itemId) => rows.find(table, 'itemId', itemId);
  const occurrences = (itemId) =>
    [...on('occurrences', itemId)].sort((a, b) => ascending(a.occursAt, b.occursAt));
  const at = (day, time) => instantOf(day, time, timeZone);
  return { rows, householdId, clock, maya, dan, sam, rosa, on, occurrences, at };
}
