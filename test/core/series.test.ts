import { randomUUID } from 'node:crypto';
import { canRead } from '@porchnote/core/access';
import { occurrenceId } from '@porchnote/core/ids';
import { extendSeries } from '@porchnote/core/ops/expansion';
import { timeOf } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { findJob } from '../../src/lib/views/job';
import { notesOf } from '../../src/lib/views/notes';
import { household } from './household';

function bins() {
  const home = household();
  const id = home.maya.adds('items', {
    kind: 'chore',
    title: 'Bins',
    dueAt: home.at('2027-01-04', '19:00'),
    recurrence: 'FREQ=WEEKLY;BYDAY=MO,TH',
    assigneeIds: [home.sam.id],
    reminderOffsets: [10],
  });
  const idOn = (day) => occurrenceId({ id, seriesId: null }, day);
  const days = (itemId) => home.occurrences(itemId).map(({ day }) => day);
  const split = (day, changes, from = id) => {
    const newId = randomUUID();
    home.maya.does('items', 'split', { id: from, newId, day, ...changes });
    return newId;
  };
  return { ...home, id, idOn, days, split };
}

test('a series is stored 60 days ahead, and extended after downtime without reviving a day', () => {
  const { rows, clock, maya, id, idOn, days } = bins();
  expect(days(id)).toHaveLength(18);
  maya.does('occurrences', 'delete', { id: idOn('2027-03-04') });
  clock.now = '2027-04-01T12:00:00.000Z';
  maya.runs((tx) => extendSeries(tx, rows.get('items', id), '2027-01-04'));
  expect([days(id).length, days(id).at(-1)]).toEqual([43, '2027-05-31']);
  const revived = maya.attempt('occurrences', 'update', { id: idOn('2027-03-04'), status: 'open' });
  expect(revived.status).toBe(404);
});

test('R5: ticks belong to one occurrence', () => {
  const { rows, maya, sam, id, idOn } = bins();
  for (const text of ['Paper', 'Glass']) {
    const entry = maya.adds('checklistEntries', { itemId: id, text });
    sam.does('checklistEntries', 'update', { id: entry, done: true, day: '2027-01-04' });
  }
  sam.does('occurrences', 'update', { id: idOn('2027-01-04'), status: 'done' });
  const ticked = (day) => rows.find('checklistTicks', 'occurrenceId', idOn(day)).length;
  expect(['2027-01-04', '2027-01-07'].map(ticked)).toEqual([2, 0]);
});

test('"all future" carries the context, and shows a new assignee only the pinned notes', () => {
  const { rows, on, maya, sam, rosa, id, days, split } = bins();
  maya.adds('checklistEntries', { itemId: id, text: 'Glass' });
  sam.adds('notes', { itemId: id, body: 'Between us' });
  const pinned = maya.adds('notes', { itemId: id, body: 'The gate sticks' });
  maya.does('notes', 'update', { id: pinned, pinned: true });
  const next = split('2027-01-11', { assigneeIds: [rosa.id] });

  expect(days(id)).toEqual(['2027-01-04', '2027-01-07']);
  expect(days(next)).toHaveLength(16);
  expect(on('checklistEntries', next)).toMatchObject([{ text: 'Glass' }]);
  const scheduled = rows.all('reminders').filter(({ state }) => state === 'scheduled');
  expect([sam, rosa].map((who) => scheduled.filter((r) => r.userId === who.id).length)).toEqual([
    2, 16,
  ]);

  const member = { userId: rosa.id, role: 'helper', status: 'active' };
  const hers = () => rows.all('notes').filter((note) => canRead(rows, member, 'notes', note));
  expect(hers()).toMatchObject([{ body: 'The gate sticks' }]);
  expect(notesOf(rows, rows.get('items', next))).toHaveLength(2);
  maya.does('notes', 'delete', { id: pinned });
  expect(hers()).toEqual([]);
});

test('late work lands on the part that holds its day, even when the new rule dropped it', () => {
  const { rows, maya, sam, id, idOn, split } = bins();
  const entry = maya.adds('checklistEntries', { itemId: id, text: 'Glass' });
  const next = split('2027-01-07', { recurrence: 'FREQ=WEEKLY;BYDAY=FR' });
  const day = '2027-01-07';
  sam.does('checklistEntries', 'update', { id: entry, done: true, day });
  sam.does('occurrences', 'update', { id: idOn(day), itemId: id, day, status: 'done' });
  const note = sam.adds('notes', { itemId: id, day, body: 'Done' });
  expect(rows.get('occurrences', idOn(day))).toMatchObject({ itemId: next, completedBy: sam.id });
  expect(rows.all('checklistTicks')).toMatchObject([{ itemId: next, entryKey: entry }]);
  expect(rows.get('notes', note)).toMatchObject({ itemId: next, day });
});

test('a link to a replaced part resolves to its successor', () => {
  const { rows, clock, days, split } = bins();
  const late = split('2027-02-01', { title: 'February' });
  split('2027-01-11', { title: 'January' });
  expect(days(late)).toEqual([]);
  expect(rows.all('occurrences')).toHaveLength(18);
  const job = findJob(rows, { itemId: late, day: '2027-02-01' }, 'America/New_York', clock.now);
  expect(job.item.title).toBe('January');
});

test('deleting a series deletes every part and cancels its reminders', () => {
  const { rows, maya, id, split } = bins();
  split('2027-02-01', { title: 'February' });
  split('2027-01-11', { title: 'January' });
  maya.does('items', 'delete', { id });
  expect(rows.all('items').filter((item) => !item.deletedAt)).toEqual([]);
  expect(rows.all('reminders').filter(({ state }) => state === 'scheduled')).toEqual([]);
});

test('a covered date becomes an item of its own', () => {
  const { rows, maya, rosa, id, idOn, at } = bins();
  const newId = randomUUID();
  maya.does('items', 'cover', { id, newId, day: '2027-01-14', assigneeIds: [rosa.id] });
  expect(rows.get('occurrences', idOn('2027-01-14')).status).toBe('skipped');
  expect(rows.get('items', newId)).toMatchObject({
    dueAt: at('2027-01-14', '19:00'),
    seriesId: null,
    assigneeIds: [rosa.id],
  });
});

test('a new zone keeps wall-clock times for repeats and dates for all-day items', () => {
  const { rows, householdId, occurrences, maya, id, at } = bins();
  const dueAt = at('2027-06-10', '00:00');
  const [allDay, timed] = [true, false].map((flag) =>
    maya.adds('items', { title: 'x', dueAt, allDay: flag }),
  );
  maya.does('households', 'update', { id: householdId, timeZone: 'Asia/Tokyo' });
  expect(timeOf(occurrences(id)[3].occursAt, 'Asia/Tokyo')).toBe('19:00');
  expect(rows.get('items', allDay).dueAt).toBe('2027-06-09T15:00:00.000Z');
  expect(rows.get('items', timed).dueAt).toBe(dueAt);
});
