// Switching a repeat on or off for a date that already has progress.
import { randomUUID } from 'node:crypto';
import { getStartDay } from '@porchnote/core/schedule';
import { describe, expect, test } from 'vitest';
import { entriesFrom } from '../../src/lib/editor/checklist';
import { editor, ZONE } from './editor';

const TODAY = '2027-01-04';

describe.each([
  { name: 'on', before: 'none', after: 'daily', scope: 'whole' },
  { name: 'off', before: 'daily', after: 'none', scope: 'future' },
])('switching a repeat $name', ({ before, after, scope }) => {
  function createEvent() {
    const home = editor();
    const item = home.create({
      kind: 'event',
      title: 'Bedtime',
      when: { day: TODAY, time: '19:00', repeat: before },
      checklist: entriesFrom('Teeth'),
      assigneeIds: [home.sam.id],
    });
    const [{ id, day }] = home.occurrences(item.id);
    return {
      ...home,
      reference: { itemId: item.id, occurrenceId: id, day },
      entryId: home.on('checklistEntries', item.id)[0].id,
      completeDate: () =>
        home.sam.does('occurrences', 'update', { id, itemId: item.id, day, status: 'done' }),
      switchRepeat: () =>
        home.open(item.id, day).save({ when: { time: '20:00', repeat: after } }, scope),
      listToday: () =>
        home.rows.all('occurrences').filter((each) => getStartDay(each, ZONE) === TODAY),
    };
  }

  test('keeps a checklist tick on one occurrence at the new time', () => {
    const { sam, rows, at, reference, entryId, switchRepeat, listToday } = createEvent();
    sam.does('checklistEntries', 'update', { ...reference, id: entryId, done: true });
    switchRepeat();
    expect(listToday()).toMatchObject([{ occursAt: at(TODAY, '20:00') }]);
    expect(rows.all('checklistTicks')).toMatchObject([{ occurrenceId: listToday()[0].id }]);
  });

  test('keeps a medicine tick on that date', () => {
    const { sam, rows, reference, switchRepeat, listToday } = createEvent();
    const step = { id: randomUUID(), text: 'Ear drop', isMedicine: true };
    sam.adds('stepTicks', { ...reference, step });
    switchRepeat();
    expect(rows.all('stepTicks')).toMatchObject([{ occurrenceId: listToday()[0].id }]);
  });

  test('keeps a log entry on that date', () => {
    const { sam, rows, reference, switchRepeat, listToday } = createEvent();
    sam.adds('notes', { ...reference, body: 'Left ear', logKind: 'medicine' });
    switchRepeat();
    expect(rows.all('notes')).toMatchObject([{ occurrenceId: listToday()[0].id }]);
  });

  test('applies a log entry that arrives later to that date', () => {
    const { sam, rows, reference, switchRepeat, listToday } = createEvent();
    switchRepeat();
    sam.adds('notes', { ...reference, body: 'Left ear', logKind: 'medicine' });
    expect(rows.all('notes')).toMatchObject([{ occurrenceId: listToday()[0].id }]);
  });

  test('does not add an open copy of a completed date', () => {
    const { completeDate, switchRepeat, listToday } = createEvent();
    completeDate();
    switchRepeat();
    expect(listToday()).toMatchObject([{ status: 'done' }]);
  });

  test('applies a completion that arrives later to that date', () => {
    const { sam, completeDate, switchRepeat, listToday } = createEvent();
    switchRepeat();
    completeDate();
    expect(listToday()).toMatchObject([{ completedBy: sam.id }]);
  });
});
