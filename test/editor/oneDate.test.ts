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
