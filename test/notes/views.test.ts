import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { expect, test } from 'vitest';
import { describeActivity } from '../../src/lib/format/activity';
import { formatClock } from '../../src/lib/format/dates';
import { findJob } from '../../src/lib/views/job';
import { notesOf } from '../../src/lib/views/notes';
import { completionsOf, lastTimeBefore, neighbouringDays } from '../../src/lib/views/series';
import { NO_NEWS, withUnread } from '../../src/lib/views/thread';
import { unreadNotes, unreadThreads } from '../../src/lib/views/unread';
import { household } from '../core/household';

const here = { zone: 'America/New_York', today: '2027-01-04' };
const memberOf = (rows, { id }) => rows.all('memberships').find(({ userId }) => userId === id);

function mondays() {
  const home = household();
  const { maya, rows, at, clock } = home;
  const dueAt = at(here.today, '19:00');
  const itemId = maya.adds('items', { title: 'Bins', dueAt, recurrence: 'FREQ=WEEKLY' });
  const item = rows.get('items', itemId);
  const date = (day) => ({ id: occurrenceId(item, day), itemId, day });
  const around = (day) =>
    neighbouringDays(rows, findJob(rows, { itemId, day }, here.zone, clock.now), here);
  return { ...home, item, itemId, date, around };
}

test('stepping passes over deleted dates, crosses a split, and goes on past the stored ones', () => {
  const { maya, itemId, date, around } = mondays();
  maya.does('occurrences', 'delete', date('2027-01-11'));
  maya.does('items', 'split', { id: itemId, newId: randomUUID(), day: '2027-01-25' });
  expect(around('2027-01-04')).toEqual({ previous: undefined, next: '2027-01-18' });
  expect(around('2027-01-18')).toEqual({ previous: '2027-01-04', next: '2027-01-25' });
  expect(around('2027-09-06')).toEqual({ previous: '2027-08-30', next: '2027-09-13' });
});

test('“Last time” is the latest earlier date that was done or written about', () => {
  const { maya, rows, item, itemId, date } = mondays();
  maya.adds('notes', { itemId, day: '2027-01-04', body: 'Lid is cracked' });
  maya.does('occurrences', 'update', { ...date('2027-01-18'), status: 'done' });
  const before = (day) => lastTimeBefore(day, notesOf(rows, item), completionsOf(rows, item));
  expect(before('2027-01-04')).toBeNull();
  expect(before('2027-01-18')).toMatchObject({ notes: [{ body: 'Lid is cracked' }] });
  expect(before('2027-01-25')).toMatchObject({ completion: { completedBy: maya.id }, notes: [] });
});

test('unread threads lead with incidents, then mentions, and follow reading and deleting', () => {
  const { maya, dan, rows } = household();
  const me = memberOf(rows, maya);
  const noteOn = (title, fields = {}) =>
    dan.adds('notes', { itemId: maya.adds('items', { title }), body: 'Hi', ...fields });
  expect(unreadNotes(rows, me)).toEqual([]);
  const incident = noteOn('Fall', { logKind: 'incident' });
  const mention = noteOn('Forms', { mentionIds: [maya.id] });
  const plain = [noteOn('Older'), noteOn('Newer')];
  const threads = unreadThreads(rows, me, [...rows.all('items')]);
  expect(threads.map(({ item }) => item.title)).toEqual(['Fall', 'Forms', 'Newer', 'Older']);

  maya.does('notes', 'see', { ids: [incident] });
  dan.does('notes', 'delete', { id: mention });
  const left = unreadNotes(rows, me);
  expect(left.map(({ id }) => id)).toEqual(plain);
  maya.adds('notes', { itemId: threads[0].item.id, body: 'My own' });
  expect(unreadNotes(rows, me)).toBe(left);
});

test('N8: the “New” line stays put when its note is read and an earlier one arrives', () => {
  const { maya, dan, rows, item, itemId, at } = mondays();
  const look = (news) => withUnread(news, notesOf(rows, item), memberOf(rows, maya));
  const first = dan.adds('notes', { itemId, body: 'On time' });
  const opened = look(NO_NEWS);
  maya.does('notes', 'see', { ids: [first] });
  expect(look(opened)).toBe(opened);
  const late = randomUUID();
  dan.does('notes', 'insert', { id: late, itemId, body: 'Late' }, at('2027-01-03', '18:00'));
  expect(look(opened)).toEqual({ lineAt: first, ids: new Set([first, late]) });
});

test('a burst of edits reads as one sentence', () => {
  const { maya, dan, sam, rosa, rows, at, on } = household();
  const times = (start) => ({ startAt: at(here.today, start), endAt: at(here.today, '23:00') });
  const fields = { title: 'Date night', kind: 'event', assigneeIds: [sam.id] };
  const id = maya.adds('items', { ...fields, ...times('19:00') });
  dan.does('items', 'update', { id, ...times('18:30') });
  dan.does('items', 'update', { id, assigneeIds: [rosa.id], description: 'At Luigi’s' });
  const lines = on('activities', id).map((a) => describeActivity(a, rows.all('memberships'), here));
  expect(lines).toEqual([
    `Dan moved the start from ${formatClock('19:00')} to ${formatClock('18:30')}, handed this from Sam to Rosa and changed the description`,
  ]);
});
