import { randomUUID } from 'node:crypto';
import { changeRole, removeMember } from '@porchnote/core/ops/members';
import { describe, expect, test } from 'vitest';
import { household } from './household';

const EARLIER = '2027-01-04T12:00:00.000Z';

describe('last write wins', () => {
  test('each field wins or loses alone, and the schedule as one', () => {
    const { rows, maya, dan, at } = household();
    const [six, seven, eleven] = ['18:00', '19:00', '23:00'].map((time) => at('2027-01-08', time));
    const id = maya.adds('items', { kind: 'event', title: 'Out', startAt: seven });
    maya.does('items', 'update', { id, title: 'Date night', startAt: six });
    const stale = { id, title: 'Cinema', description: 'Row F', endAt: eleven };
    expect(dan.attempt('items', 'update', stale, EARLIER).status).toBe(409);
    expect(rows.get('items', id)).toMatchObject({
      title: 'Date night',
      description: 'Row F',
      startAt: six,
      endAt: null,
      updatedBy: maya.id,
    });
  });

  test('a stale list of people gives no access back', () => {
    const { rows, maya, dan, sam, rosa } = household();
    const id = maya.adds('items', { title: 'Pick-up', assigneeIds: [sam.id] });
    const before = { assigneeIds: [sam.id] };
    maya.does('items', 'update', { id, assigneeIds: [], before });
    dan.does('items', 'update', { id, assigneeIds: [sam.id, rosa.id], before });
    dan.attempt(
      'items',
      'update',
      { id, assigneeIds: [sam.id], before: { assigneeIds: [] } },
      EARLIER,
    );
    expect(rows.get('items', id).assigneeIds).toEqual([rosa.id]);
  });

  test('narrowing drops those it shuts out, and adding them is refused', () => {
    const { rows, maya, dan, sam } = household();
    const id = maya.adds('items', { title: 'Gift', assigneeIds: [sam.id, dan.id] });
    maya.does('items', 'update', { id, visibility: 'managers' });
    expect(rows.get('items', id).assigneeIds).toEqual([dan.id]);
    expect(maya.attempt('items', 'update', { id, assigneeIds: [sam.id] }).status).toBe(422);
    expect(dan.attempt('items', 'update', { id, visibility: 'private' }).status).toBe(403);
  });

  test('a burst of edits makes one line, and none when it ends where it began', () => {
    const { on, maya, sam, at } = household();
    const [six, seven, eight] = ['18:00', '19:00', '20:00'].map((time) => at('2027-01-08', time));
    const id = maya.adds('items', { kind: 'event', title: 'Out', startAt: seven });
    maya.does('items', 'update', { id, startAt: six });
    maya.does('items', 'update', { id, startAt: seven });
    expect(on('activities', id)).toEqual([]);
    maya.does('items', 'update', { id, startAt: six });
    maya.does('items', 'update', { id, startAt: eight, assigneeIds: [sam.id] });
    expect(on('activities', id)).toMatchObject([
      { moved: { from: { start: seven }, to: { start: eight } }, reassigned: { to: [sam.id] } },
    ]);
  });
});

describe('completion', () => {
  test('keeps the first name, and reopens for 7 days from the tap', () => {
    const { occurrences, clock, maya, dan } = household();
    const itemId = maya.adds('items', { title: 'Bins' });
    const [{ id }] = occurrences(itemId);
    maya.does('occurrences', 'update', { id, status: 'done' });
    dan.does('occurrences', 'update', { id, status: 'done' });
    expect(occurrences(itemId)[0].completedBy).toBe(maya.id);
    clock.now = '2027-01-20T00:00:00.000Z';
    expect(dan.attempt('occurrences', 'update', { id, status: 'open' }).status).toBe(403);
    dan.does('occurrences', 'update', { id, status: 'open' }, '2027-01-10T00:00:00.000Z');
    expect(occurrences(itemId)[0]).toMatchObject({ status: 'open', completedBy: null });
  });

  test('cancels reminders, and reopening brings back those still ahead', () => {
    const { on, occurrences, clock, maya, at } = household();
    const dueAt = at('2027-01-04', '18:00');
    const itemId = maya.adds('items', { title: 'Call', dueAt, reminderOffsets: [10, 60, 1440] });
    const states = () =>
      Object.fromEntries(on('reminders', itemId).map((r) => [r.offsetMinutes, r.state]));
    expect(states()).toEqual({ 10: 'scheduled', 60: 'scheduled' });
    const [{ id }] = occurrences(itemId);
    maya.does('occurrences', 'update', { id, status: 'done' });
    expect(states()).toEqual({ 10: 'cancelled', 60: 'cancelled' });
    clock.now = at('2027-01-04', '17:30');
    maya.does('occurrences', 'update', { id, status: 'open' });
    expect(states()).toEqual({ 10: 'scheduled', 60: 'cancelled' });
  });
});

describe('notes', () => {
  test('the limit counts code points, and text that cannot be stored is refused', () => {
    const { maya } = household();
    const itemId = maya.adds('items', { title: 'Bins' });
    const status = (body) =>
      maya.attempt('notes', 'insert', { id: randomUUID(), itemId, body }).status;
    expect([999, 1000].map((count) => status('a'.repeat(count) + '🙂'))).toEqual([200, 422]);
    expect(['  ', 'a\0', 'a\uD83D'].map(status)).toEqual([422, 422, 422]);
  });

  test('five can be pinned, and only the one who deleted a note restores it', () => {
    const { maya, sam } = household();
    const itemId = maya.adds('items', { title: 'Bins', assigneeIds: [sam.id] });
    const ids = [...'abcdef'].map((body) => sam.adds('notes', { itemId, body }));
    const pins = ids.map((id) => maya.attempt('notes', 'update', { id, pinned: true }).status);
    expect(pins).toEqual([200, 200, 200, 200, 200, 422]);
    maya.does('notes', 'delete', { id: ids[0] });
    expect(
      [sam, maya].map((who) => who.attempt('notes', 'restore', { id: ids[0] }).status),
    ).toEqual([403, 200]);
  });
});

describe('folders and members', () => {
  test('no folder goes inside itself, and deleting one unfiles private items too', () => {
    const { rows, maya, dan } = household();
    const outer = maya.adds('folders', { name: 'School' });
    const inner = maya.adds('folders', { name: 'Forms', parentId: outer });
    expect(maya.attempt('folders', 'update', { id: outer, parentId: inner }).status).toBe(422);
    const secret = dan.adds('items', { title: 'Gift', visibility: 'private', folderId: outer });
    maya.does('folders', 'delete', { id: outer });
    expect([rows.get('items', secret).folderId, rows.get('folders', inner).parentId]).toEqual([
      null,
      null,
    ]);
  });

  test('a demoted or removed member loses what their standing no longer allows', () => {
    const { rows, maya, dan } = household();
    const [closed, open] = ['managers', 'assignees'].map((visibility) =>
      maya.adds('items', { title: 'Tax', visibility, assigneeIds: [dan.id] }),
    );
    const own = dan.adds('items', { title: 'Gift', visibility: 'private' });
    const assignees = () => [closed, open].map((id) => rows.get('items', id).assigneeIds);
    maya.runs((tx) => changeRole(tx, dan.id, 'helper'));
    expect(assignees()).toEqual([[], [dan.id]]);
    maya.runs((tx) => removeMember(tx, dan.id));
    expect(assignees()).toEqual([[], []]);
    expect(rows.get('items', own).deletedAt).not.toBeNull();
  });
});
