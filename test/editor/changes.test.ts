import { randomUUID } from 'node:crypto';
import { addPhoto } from '@porchnote/core/ops/attachments';
import { ITEM_DEFAULTS } from '@porchnote/core/ops/items';
import { describe, expect, test } from 'vitest';
import { entriesFrom, entriesOn } from '../../src/lib/editor/checklist';
import { exposedBy, readerChanges } from '../../src/lib/editor/reach';
import { editor, problemsOf } from './editor';

const texts = (entries) => entries.map(({ text }) => text);
const evening = { day: '2027-01-08', time: '18:00', endTime: '22:00' };

function dateNight(when = {}) {
  const home = editor();
  const item = home.create({
    kind: 'event',
    title: 'Date night',
    when: { ...evening, ...when },
    assigneeIds: [home.sam.id],
    checklist: entriesFrom('Keys\nCash\nTickets'),
    care: { emergencyNote: 'Call us first' },
  });
  return { ...home, item };
}

test('a title alone saves', () => {
  expect(editor().create({ title: '  Stamps ' })).toMatchObject({
    ...ITEM_DEFAULTS,
    title: 'Stamps',
  });
});

test('every wrong field is reported at once', () => {
  const long = 'x'.repeat(4001);
  const problems = problemsOf({
    title: ' ',
    description: long,
    checklist: entriesFrom(`Fine\n${long}`),
    nextEntry: long,
    care: { routinesNote: long },
  });
  expect(Object.keys(problems).sort()).toEqual([
    'care.routinesNote',
    'checklist.1.text',
    'description',
    'nextEntry',
    'title',
  ]);
  expect(problemsOf({ checklist: entriesFrom('Egg\n'.repeat(200)), nextEntry: 'Ham' })).toEqual({
    nextEntry: 'A checklist holds up to 200 entries.',
  });
});

test('a pasted list loses its bullets and keeps its quantities', () => {
  const pasted = '- Milk\r\n\r\n• Bread\n3. Jam\n- [ ] Tea\n2 eggs\n1.5 kg flour\n-18 freezer';
  expect(texts(entriesFrom(pasted))).toEqual([
    'Milk',
    'Bread',
    'Jam',
    'Tea',
    '2 eggs',
    '1.5 kg flour',
    '-18 freezer',
  ]);
});

describe('editing a one-off', () => {
  test('sends what changed, and the schedule as a whole', () => {
    const { open, item, sam, rosa, at } = dateNight();
    const { changes } = open(item.id).save({
      when: { endTime: '23:00' },
      assigneeIds: [rosa.id],
      care: { emergencyNote: 'Call Gran' },
    });
    expect(changes.map(({ payload }) => payload)).toEqual([
      {
        id: item.id,
        startAt: item.startAt,
        endAt: at('2027-01-08', '23:00'),
        allDay: false,
        dueAt: null,
        recurrence: null,
        assigneeIds: [rosa.id],
        before: { assigneeIds: [sam.id] },
      },
      { itemId: item.id, emergencyNote: 'Call Gran', before: { emergencyNote: 'Call us first' } },
    ]);
  });

  test('leaves alone what someone else changed while the form was open', () => {
    const { open, item, rows, dan, sam, rosa } = dateNight();
    const { form, save } = open(item.id);
    const [keys, cash, tickets] = form.checklist;
    dan.does('items', 'update', { id: item.id, title: 'Theatre', assigneeIds: [] });
    dan.does('caregiverInfo', 'update', { itemId: item.id, emergencyNote: 'New allergy' });
    for (const { saved } of form.checklist)
      dan.does('checklistEntries', 'delete', { id: saved.entryKey });

    const saved = save({
      assigneeIds: [sam.id, rosa.id],
      care: { routinesNote: 'Bed at 8' },
      checklist: [keys, { ...cash, text: 'Cash for Sam' }, { ...tickets, text: '' }],
    });
    expect(saved.item).toMatchObject({ title: 'Theatre', assigneeIds: [rosa.id] });
    expect(rows.get('caregiverInfo', item.id)).toMatchObject({
      emergencyNote: 'New allergy',
      routinesNote: 'Bed at 8',
    });
    expect(texts(entriesOn(rows, item.id))).toEqual(['Cash for Sam']);
  });

  test('an event that becomes a task keeps its time and its caregiver texts', () => {
    const { open, item } = dateNight();
    const saved = open(item.id).save({ kind: 'task', care: { routinesNote: 'Bed at 8' } });
    expect(saved.item).toMatchObject({ dueAt: item.startAt, startAt: null, endAt: null });
    expect(open(item.id).form.care).toMatchObject({
      emergencyNote: 'Call us first',
      routinesNote: 'Bed at 8',
    });
  });

  test('the form of a deleted item saves whole as a new one', () => {
    const { open, create, item, dan } = dateNight();
    const { form, edit } = open(item.id);
    dan.does('items', 'delete', { id: item.id });
    expect(edit({}).job).toBeNull();
    const again = open(create({ nextEntry: 'Coat' }, form).id).form;
    expect(again).toMatchObject({ title: 'Date night', when: form.when, care: form.care });
    expect(texts(again.checklist)).toEqual(['Keys', 'Cash', 'Tickets', 'Coat']);
  });

  test('knows who will newly read what', () => {
    const { open, item, rows, dan } = dateNight();
    dan.adds('notes', { itemId: item.id, body: 'Between us' });
    const edit = open(item.id).edit({ visibility: 'household' });
    expect(readerChanges(rows, edit)).toMatchObject({
      gained: [{ displayName: 'Rosa' }],
      lost: [],
    });
    expect(exposedBy(rows, edit, 'whole')).toEqual({ notes: 1, briefing: true });
    expect(exposedBy(rows, edit, 'future').notes).toBe(0);
  });
});

describe('editing a repeat', () => {
  const weekly = () => dateNight({ repeat: 'weekly' });
  const THIRD = '2027-01-22';

  test('offers one date alone only when that date can take the change', () => {
    const { open, item, rosa } = weekly();
    const { form, scopes } = open(item.id, THIRD);
    expect(form.when.day).toBe(THIRD);
    expect(scopes({ when: { day: '2027-01-23' } })).toEqual(['once', 'future']);
    expect(scopes({ when: { time: '21:00', endTime: '01:00' } })).toEqual(['once', 'future']);
    expect(scopes({ assigneeIds: [rosa.id] })).toEqual(['cover', 'future']);
    expect(scopes({ when: { endTime: '23:00' } })).toEqual(['cover', 'future']);
    expect(scopes({ when: { time: '', endTime: '' } })).toEqual(['cover', 'future']);
    expect(scopes({ when: { day: '2027-01-23' }, title: 'Cinema' })).toEqual(['cover', 'future']);
    expect(scopes({ nextEntry: 'Coat' })).toEqual(['cover', 'future']);
    expect(scopes({ when: { weekdays: [0, 4] } })).toEqual(['future']);
    expect(scopes({ when: { repeat: 'none' } })).toEqual(['future']);
    expect(scopes({ kind: 'task' })).toEqual(['future']);
    expect(scopes({ care: { routinesNote: 'Bed at 8' } })).toEqual(['whole']);
  });

  test('"only this date" moves one occurrence, and moving it back lifts the mark', () => {
    const { open, item, at } = weekly();
    const moved = open(item.id, THIRD).save({ when: { day: '2027-01-23' } }, 'once');
    expect(moved.item).toBe(item);
    expect(moved.occurrence).toMatchObject({
      day: THIRD,
      overrideStartAt: at('2027-01-23', '18:00'),
    });
    const back = open(item.id, THIRD).save({ when: { day: THIRD } }, 'once');
    expect(back.occurrence.overrideStartAt).toBeNull();
  });

  test('"all future" edits the carried checklist and photos, and not the earlier ones', () => {
    const { open, item, rows, maya, on } = weekly();
    const photo = {
      id: randomUUID(),
      itemId: item.id,
      noteId: null,
      storagePath: 'a',
      width: 1,
      height: 1,
    };
    maya.runs((tx) => addPhoto(tx, photo));
    const { form, save } = open(item.id, THIRD);
    const [keys, , tickets] = form.checklist;
    const saved = save(
      {
        when: { day: '2027-01-23' },
        checklist: [tickets, { ...keys, text: 'Car keys' }],
        nextEntry: 'Coat',
        removedPhotoIds: [photo.id],
      },
      'future',
    );
    expect(saved.item).toMatchObject({
      seriesId: item.seriesId,
      recurrence: 'FREQ=WEEKLY;BYDAY=SA',
    });
    expect(saved.occurrence.day).toBe('2027-01-23');
    expect(texts(entriesOn(rows, saved.item.id))).toEqual(['Tickets', 'Car keys', 'Coat']);
    expect(texts(entriesOn(rows, item.id))).toEqual(['Keys', 'Cash', 'Tickets']);
    expect([item, saved.item].map(({ id }) => on('attachments', id).length)).toEqual([1, 0]);
  });

  test('"all future" from a date that was moved keeps that date where it is', () => {
    const { open, item, at, occurrences } = weekly();
    open(item.id, THIRD).save({ when: { day: '2027-01-23' } }, 'once');
    const saved = open(item.id, THIRD).save({ when: { time: '19:00' } }, 'future');
    expect(saved.occurrence.overrideStartAt).toBe(at('2027-01-23', '19:00'));
    expect(occurrences(saved.item.id)[1].occursAt).toBe(at('2027-01-29', '19:00'));
  });

  test('"only this date" with other people makes it an item of its own', () => {
    const { open, item, at, rosa } = weekly();
    const saved = open(item.id, THIRD).save({ assigneeIds: [rosa.id] }, 'cover');
    expect(saved.item).toMatchObject({
      seriesId: null,
      assigneeIds: [rosa.id],
      startAt: at(THIRD, '18:00'),
    });
  });

  test('lands on the part that someone else split off meanwhile', () => {
    const { open, item, rows, dan } = weekly();
    const { form, save } = open(item.id, THIRD);
    dan.does('items', 'split', {
      id: item.id,
      newId: randomUUID(),
      day: '2027-01-15',
      title: 'Cinema',
    });
    const saved = save({ checklist: form.checklist.slice(1) }, 'future');
    expect(saved.item).toMatchObject({ title: 'Cinema', seriesFrom: THIRD });
    expect(texts(entriesOn(rows, saved.item.id))).toEqual(['Cash', 'Tickets']);
  });

  test('switching the repeat off returns to that last date', () => {
    const { open, item, at } = weekly();
    const saved = open(item.id, THIRD).save({ when: { repeat: 'none' } }, 'future');
    expect(saved.occurrence).toMatchObject({ day: null, occursAt: at(THIRD, '18:00') });
  });

  test('making it private from its first date leaves no part for others to read', () => {
    const { open, item, rows } = weekly();
    open(item.id).save({ visibility: 'private', assigneeIds: [] }, 'future');
    expect(rows.all('items')).toMatchObject([{ id: item.id, visibility: 'private' }]);
  });
});
