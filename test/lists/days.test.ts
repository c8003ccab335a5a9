import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { describe, expect, it, vi } from 'vitest';
import { calendarListing, monthGrid, monthStart } from '../../src/lib/listing/calendar';
import { shownJob } from '../../src/lib/listing/listed';
import { steadyListing } from '../../src/lib/listing/steady';
import { todayListing } from '../../src/lib/listing/today';
import { household } from '../core/household';

/** It is Monday 4 January 2027. */
function home(zone = 'America/New_York') {
  const h = household(zone);
  const here = { zone, today: '2027-01-04' };
  const add = (title, fields = {}) => h.maya.adds('items', { title, ...fields });
  const change = (itemId, day, fields) => {
    const id = occurrenceId(h.rows.get('items', itemId), day);
    h.maya.does('occurrences', 'update', { id, itemId, day, ...fields });
  };
  const named = ({ groups }) =>
    Object.fromEntries(
      groups
        .filter(({ jobs }) => jobs.length > 0)
        .map(({ key, jobs }) => [key, jobs.map(({ item }) => item.title)]),
    );
  const today = (userId?) => named(todayListing(h.rows, here, userId));
  const days = (from, to, userIds = []) =>
    named(calendarListing(h.rows, here, { from, to }, userIds));
  return { ...h, here, add, change, today, days };
}

describe('Today', () => {
  it.each(['Pacific/Pago_Pago', 'America/New_York', 'Pacific/Kiritimati'])(
    'parts the days at the midnights of %s',
    (zone) => {
      const { add, at, today } = home(zone);
      add('Late', { dueAt: at('2027-01-03', '23:59') });
      add('Last thing', { dueAt: at('2027-01-04', '23:59') });
      add('First thing', { dueAt: at('2027-01-04', '00:00') });
      add('Whenever', { dueAt: at('2027-01-04', '00:00'), allDay: true });
      add('Seventh day', { dueAt: at('2027-01-11', '23:59') });
      add('Eighth day', { dueAt: at('2027-01-12', '00:00') });
      add('Past event', { kind: 'event', startAt: at('2027-01-02', '10:00') });
      expect(today()).toEqual({
        overdue: ['Late'],
        today: ['Whenever', 'First thing', 'Last thing'],
        ahead: ['Seventh day'],
      });
    },
  );

  it('counts as mine what I was given, and what I made and gave to nobody', () => {
    const { add, at, today, maya, dan, rows, here } = home();
    const dueAt = at('2027-01-04', '10:00');
    add('For Dan', { dueAt, assigneeIds: [dan.id] });
    add('For nobody', { dueAt });
    add('Some day', { assigneeIds: [dan.id] });
    expect([today(maya.id), today(dan.id)]).toEqual([
      { today: ['For nobody'] },
      { today: ['For Dan'] },
    ]);
    expect([maya, dan].map(({ id }) => todayListing(rows, here, id).undated)).toEqual([0, 1]);
  });

  it('makes one row of the missed dates of all parts of a series', () => {
    const { add, at, change, maya, rows, here } = home();
    const id = add('Water', { dueAt: at('2026-12-30', '08:00'), recurrence: 'FREQ=DAILY' });
    maya.does('items', 'split', {
      id,
      newId: randomUUID(),
      day: '2027-01-02',
      title: 'Water well',
    });
    change(id, '2026-12-31', { status: 'skipped' });
    const [row, ...others] = todayListing(rows, here).groups[0].jobs;
    expect([row.item.title, row.occurrenceIds.length, others]).toEqual(['Water well', 4, []]);
    change(id, '2027-01-03', { status: 'done' });
    expect(shownJob(rows, row, here.zone).occurrence.day).toBe('2027-01-02');
  });

  it('shows a daily repeat once in the days ahead, besides a date that was moved', () => {
    const { add, at, change, today } = home();
    const id = add('Lunches', { dueAt: at('2027-01-05', '08:00'), recurrence: 'FREQ=DAILY' });
    add('Bins', { dueAt: at('2027-01-05', '19:00'), recurrence: 'FREQ=WEEKLY;BYDAY=MO,TH' });
    expect(today().ahead).toEqual(['Lunches', 'Bins', 'Bins']);
    change(id, '2027-01-08', { overrideStartAt: at('2027-01-08', '06:00') });
    expect(today().ahead).toEqual(['Lunches', 'Bins', 'Lunches', 'Bins']);
  });

  it('shows a daily repeat again in the days ahead only where a split changed its row', () => {
    const { add, at, maya, today } = home();
    const id = add('Lunches', { dueAt: at('2027-01-05', '08:00'), recurrence: 'FREQ=DAILY' });
    maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-01-07', description: 'Ham' });
    maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-01-09', title: 'Snacks' });
    expect(today().ahead).toEqual(['Lunches', 'Snacks']);
  });

  it('moves what was overdue to today once it is done, for that day', () => {
    const { add, at, change, today, here } = home();
    change(add('Invoice', { dueAt: at('2027-01-01', '09:00') }), null, { status: 'done' });
    expect(today()).toEqual({ today: ['Invoice'] });
    here.today = '2027-01-05';
    expect(today()).toEqual({});
  });
});

describe('a list on screen', () => {
  it('is not made again for a tick on one of its rows, a note, or a row that came back the same', () => {
    const { add, at, change, maya, rows, here } = home();
    const itemId = add('Invoice', { dueAt: at('2027-01-01', '09:00') });
    const make = vi.fn(() => todayListing(rows, here));
    const list = steadyListing(make);
    list.select(rows);
    maya.adds('notes', { itemId, body: 'On the fridge' });
    rows.write('items', itemId, structuredClone(rows.get('items', itemId)));
    list.select(rows);
    expect(list.hasStaleOrder(rows)).toBe(false);
    change(itemId, null, { status: 'done' });
    list.select(rows);
    expect([make.mock.calls.length, list.hasStaleOrder(rows)]).toEqual([1, true]);
  });

  it('follows a job that is reopened elsewhere, moved or deleted', () => {
    const { add, at, change, maya, rows, here } = home();
    const id = add('Invoice', { dueAt: at('2027-01-01', '09:00') });
    change(id, null, { status: 'done' });
    const list = steadyListing(() => todayListing(rows, { ...here, today: '2027-01-05' }));
    const sizes = () => list.select(rows).groups.map(({ jobs }) => jobs.length);
    expect(sizes()).toEqual([0, 0, 0]);
    change(id, null, { status: 'open' });
    expect(sizes()).toEqual([1, 0, 0]);
    change(id, null, { overrideStartAt: at('2027-01-07', '09:00') });
    expect(sizes()).toEqual([0, 0, 1]);
    maya.does('items', 'delete', { id });
    expect(sizes()).toEqual([0, 0, 0]);
  });
});

describe('the calendar', () => {
  it('lays a month out in whole weeks from any first weekday', () => {
    expect(monthGrid('2027-02-14', 0)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
    expect(monthGrid('2027-02-14', 6)).toEqual({ from: '2027-01-31', to: '2027-03-06' });
    expect([monthStart('2027-01-31', 1), monthStart('2027-01-31', -1)]).toEqual([
      '2027-02-01',
      '2026-12-01',
    ]);
  });

  it('B3: shows an event on each of its days, but not after a midnight end', () => {
    const { add, at, days } = home();
    const evening = { kind: 'event', startAt: at('2027-01-08', '20:00') };
    add('Night out', { ...evening, endAt: at('2027-01-09', '01:00') });
    add('Till midnight', { ...evening, endAt: at('2027-01-09', '00:00') });
    add('Trip', {
      kind: 'event',
      allDay: true,
      startAt: at('2026-12-01', '00:00'),
      endAt: at('2027-01-07', '00:00'),
    });
    expect(days('2027-01-07', '2027-01-10')).toEqual({
      '2027-01-07': ['Trip'],
      '2027-01-08': ['Night out', 'Till midnight'],
      '2027-01-09': ['Night out'],
    });
  });

  it('goes on from the rule past the stored days, minding moved and deleted dates', () => {
    const { add, at, change, days } = home();
    const id = add('Shift', {
      kind: 'event',
      startAt: at('2027-01-04', '22:00'),
      endAt: at('2027-01-05', '06:00'),
      recurrence: 'FREQ=WEEKLY',
    });
    change(id, '2027-06-07', { status: 'skipped' });
    change(id, '2027-06-14', { overrideStartAt: at('2027-06-17', '08:00') });
    expect(Object.keys(days('2027-06-01', '2027-06-21'))).toEqual([
      '2027-06-01',
      '2027-06-17',
      '2027-06-21',
    ]);
  });

  it('shows each date once across the end of the stored days and a split', () => {
    const { add, at, days, maya } = home();
    const recurrence = 'FREQ=DAILY;INTERVAL=2';
    const id = add('A', { dueAt: at('2027-01-04', '08:00'), recurrence });
    add('B', { dueAt: at('2027-01-05', '08:00'), recurrence });
    maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-03-09', title: 'C' });
    expect(Object.values(days('2027-03-03', '2027-03-12')).join(' ')).toBe('A B A B A B C B C B');
  });

  it('keeps to the chosen people, in its rows and its dots', () => {
    const { add, at, days, dan, sam, rows, here } = home();
    const dueAt = at('2027-01-06', '08:00');
    add('Both', { dueAt, assigneeIds: [dan.id, sam.id] });
    add('Nobody', { dueAt });
    const range = { from: '2027-01-06', to: '2027-01-06' };
    const dots = (userIds) => calendarListing(rows, here, range, userIds).groups[0].people;
    expect(dots([])).toEqual(new Set([dan.id, sam.id, null]));
    expect(dots([sam.id])).toEqual(new Set([sam.id]));
    expect(days(range.from, range.to, [sam.id])).toEqual({ '2027-01-06': ['Both'] });
  });
});
