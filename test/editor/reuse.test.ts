// Changing the date of a one-off event whose briefing was already used.
import { briefingVersion } from '@porchnote/core/briefing';
import { expect, test } from 'vitest';
import { buildEventCopyChanges, isReusingEvent } from '../../src/lib/editor/reuse';
import { step } from '../briefing/evening';
import { editor } from './editor';

const NEXT_WEEK = { when: { day: '2027-01-11' } };
const DOSE = step('19:00', '5 ml antibiotic', true);

function createBriefedEvent() {
  const home = editor();
  const { id: itemId } = home.create({
    kind: 'event',
    title: 'Date night',
    assigneeIds: [home.sam.id],
    when: { day: '2027-01-04', time: '18:00', endTime: '22:00' },
    care: { routinesNote: 'Bed at 8' },
  });
  home.maya.does('caregiverInfo', 'update', { itemId, steps: [DOSE], whereabouts: 'Luigi’s' });
  return { ...home, itemId };
}

function createUsedEvent() {
  const home = createBriefedEvent();
  home.sam.adds('stepTicks', { itemId: home.itemId, day: null, step: DOSE });
  return home;
}

function copyUsedEvent() {
  const home = createUsedEvent();
  const edit = home.open(home.itemId).edit({ ...NEXT_WEEK, care: { routinesNote: 'Bed at 9' } });
  const alerts = buildEventCopyChanges(home.rows, edit).flatMap(
    ({ table, op, payload }) => home.maya.does(table, op, payload).alerts,
  );
  return { ...home, alerts, copyId: edit.newId };
}

test('a new date after a ticked dose counts as reuse', () => {
  const { rows, open, itemId, clock } = createUsedEvent();
  expect(isReusingEvent(rows, open(itemId).edit(NEXT_WEEK), clock.now)).toBe(true);
});

test('a later end time on the same date is not reuse', () => {
  const { rows, open, itemId, clock } = createUsedEvent();
  expect(isReusingEvent(rows, open(itemId).edit({ when: { endTime: '01:00' } }), clock.now)).toBe(
    false,
  );
});

test('postponing an event with no records is not reuse', () => {
  const { rows, open, itemId, clock } = createBriefedEvent();
  expect(isReusingEvent(rows, open(itemId).edit(NEXT_WEEK), clock.now)).toBe(false);
});

test.each([
  ['before', '12:00', false],
  ['after', '23:00', true],
])('moving a confirmed event %s it took place (%s): reuse is %s', (_, time, expected) => {
  const { rows, open, itemId, sam, at } = createBriefedEvent();
  const version = briefingVersion(rows.get('caregiverInfo', itemId));
  sam.does('briefingReads', 'insert', { itemId, day: null, version });
  expect(isReusingEvent(rows, open(itemId).edit(NEXT_WEEK), at('2027-01-04', time))).toBe(expected);
});

test('the copy has the routine steps and the edited text', () => {
  const { rows, copyId } = copyUsedEvent();
  expect(rows.get('caregiverInfo', copyId)).toMatchObject({
    steps: [DOSE],
    routinesNote: 'Bed at 9',
  });
});

test('the copy omits the previous whereabouts', () => {
  const { rows, copyId } = copyUsedEvent();
  expect(rows.get('caregiverInfo', copyId).whereabouts).toBe('');
});

test('the ticked dose stays on the original event', () => {
  const { rows, itemId } = copyUsedEvent();
  expect(rows.all('stepTicks')).toMatchObject([{ itemId }]);
});

test('copying sends no "briefing changed" alert', () => {
  expect(copyUsedEvent().alerts).toEqual([]);
});
