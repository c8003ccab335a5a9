// "Only this date" for changes that `overrideStartAt` cannot represent.
import { expect, test } from 'vitest';
import { entriesFrom, entriesOn } from '../../src/lib/editor/checklist';
import { editor } from './editor';

const EDITED_DAY = '2027-01-22';

function editOneDate() {
  const home = editor();
  const series = home.create({
    kind: 'event',
    title: 'Date night',
    when: { day: '2027-01-08', time: '18:00', endTime: '22:00', repeat: 'weekly' },
    checklist: entriesFrom('Keys'),
    care: { routinesNote: 'Bed at 8' },
  });
  const changes = {
    title: 'Concert',
    when: { endTime: '23:30' },
    nextEntry: 'Tickets',
    care: { routinesNote: 'Bed at 9' },
  };
  return { ...home, series, oneOff: home.open(series.id, EDITED_DAY).save(changes, 'cover').item };
}

test('the date becomes a one-off with every change', () => {
  const { oneOff, rows, at } = editOneDate();
  expect(oneOff).toMatchObject({
    title: 'Concert',
    recurrence: null,
    startAt: at(EDITED_DAY, '18:00'),
    endAt: at(EDITED_DAY, '23:30'),
  });
  expect(entriesOn(rows, oneOff.id)).toMatchObject([{ text: 'Keys' }, { text: 'Tickets' }]);
  expect(rows.get('caregiverInfo', oneOff.id).routinesNote).toBe('Bed at 9');
});

test('the other dates are unchanged', () => {
  const { series, rows } = editOneDate();
  expect(rows.get('items', series.id)).toBe(series);
  expect(entriesOn(rows, series.id)).toMatchObject([{ text: 'Keys' }]);
  expect(rows.get('caregiverInfo', series.id).routinesNote).toBe('Bed at 8');
});

function renameAssignedDate() {
  const home = editor();
  const series = home.create({
    title: 'Bins',
    when: { day: EDITED_DAY, repeat: 'weekly' },
    checklist: entriesFrom('Glass'),
    assigneeIds: [home.sam.id],
  });
  const [{ id: occurrenceId }] = home.occurrences(series.id);
  const { item } = home.open(series.id, EDITED_DAY).save({ title: 'Bins and tree' }, 'cover');
  return { ...home, series, occurrenceId, oneOff: item };
}

test('a late completion applies to the one-off', () => {
  const { sam, series, occurrenceId, oneOff, occurrences } = renameAssignedDate();
  const target = { id: occurrenceId, itemId: series.id, day: EDITED_DAY };
  sam.does('occurrences', 'update', { ...target, status: 'done' });
  expect(occurrences(oneOff.id)).toMatchObject([{ completedBy: sam.id }]);
});

test('a late checklist tick applies to the one-off', () => {
  const { sam, series, occurrenceId, oneOff, on } = renameAssignedDate();
  const [{ id }] = on('checklistEntries', series.id);
  sam.does('checklistEntries', 'update', { id, occurrenceId, day: EDITED_DAY, done: true });
  expect(on('checklistTicks', oneOff.id)).toMatchObject([{ done: true, userId: sam.id }]);
});

test('a late completion is refused once its author is unassigned from the one-off', () => {
  const { maya, sam, series, occurrenceId, oneOff } = renameAssignedDate();
  maya.does('items', 'update', { id: oneOff.id, assigneeIds: [] });
  const target = { id: occurrenceId, itemId: series.id, day: EDITED_DAY };
  expect(sam.attempt('occurrences', 'update', { ...target, status: 'done' }).status).toBe(404);
});
