import { randomUUID } from 'node:crypto';
import { briefingVersion, changedSections } from '@porchnote/core/briefing';
import { expect, test } from 'vitest';
import { household } from './household';

function nightOut(fields = {}) {
  const home = household();
  const itemId = home.maya.adds('items', {
    kind: 'event',
    title: 'Date night',
    startAt: home.at('2027-01-08', '20:00'),
    endAt: home.at('2027-01-09', '01:00'),
    assigneeIds: [home.sam.id],
    ...fields,
  });
  const eli = home.maya.adds('carePeople', { name: 'Eli', allergies: 'Peanuts' });
  home.maya.does('caregiverInfo', 'insert', { itemId, emergencyNote: 'Call us', personIds: [eli] });
  const info = (id = itemId) => home.rows.get('caregiverInfo', id);
  return { ...home, itemId, eli, info };
}

test('B1: edits to different texts and steps both survive', () => {
  const { clock, maya, dan, itemId, info } = nightOut();
  const offlineAt = clock.now;
  const withStep = (text) => ({
    itemId,
    steps: [{ id: randomUUID(), text }],
    before: { steps: [] },
  });
  maya.does('caregiverInfo', 'update', { ...withStep('Ear drop'), emergencyNote: 'Hall drawer' });
  dan.does('caregiverInfo', 'update', { ...withStep('Bath'), routinesNote: 'Bed at 8' }, offlineAt);
  expect(info()).toMatchObject({ emergencyNote: 'Hall drawer', routinesNote: 'Bed at 8' });
  expect(info().steps.map(({ text }) => text)).toEqual(['Bath', 'Ear drop']);
});

test.each(['first', 'second'])(
  'B2: the earlier edit is kept as a conflict, arriving %s',
  (order) => {
    const { on, clock, maya, dan, itemId, info } = nightOut();
    const before = { emergencyNote: 'Call us' };
    clock.now = '2027-01-04T16:00:00.000Z';
    const edits = [
      [dan, 'Dan’s words', '2027-01-04T14:00:00.000Z'],
      [maya, 'Maya’s words', '2027-01-04T15:00:00.000Z'],
    ];
    for (const [who, emergencyNote, at] of order === 'first' ? edits : edits.reverse()) {
      who.attempt('caregiverInfo', 'update', { itemId, emergencyNote, before }, at);
    }
    expect(info().emergencyNote).toBe('Maya’s words');
    expect(on('textVersions', itemId).filter(({ conflict }) => conflict)).toMatchObject([
      { text: 'Dan’s words', authorId: dan.id },
    ]);
  },
);

test('a changed allergy reaches an event until 12 hours after its end, and asks its reader again', () => {
  const { on, clock, maya, sam, itemId, eli, info, at } = nightOut();
  sam.does('briefingReads', 'insert', { itemId, version: briefingVersion(info()) });
  clock.now = at('2027-01-09', '12:00');
  const { alerts } = maya.does('carePeople', 'update', { id: eli, allergies: 'Peanuts, sesame' });
  expect(alerts).toEqual([{ kind: 'briefingChanged', itemId }]);
  expect(changedSections(info(), on('briefingReads', itemId)[0])).toEqual(['emergency']);
  clock.now = at('2027-01-09', '13:00');
  maya.does('carePeople', 'update', { id: eli, allergies: 'Egg' });
  maya.does('caregiverInfo', 'update', { itemId, whereabouts: 'Back home' });
  expect(info().people).toMatchObject([{ allergies: 'Peanuts, sesame' }]);
});

test('only a dated event carries people', () => {
  const { maya, itemId, info } = nightOut();
  maya.does('items', 'update', { id: itemId, startAt: null, endAt: null });
  expect(info()).toMatchObject({ people: [], emergencyNote: 'Call us' });
});

test('an edit reaches every part of a series that is not over', () => {
  const { clock, maya, itemId, info, at } = nightOut({ recurrence: 'FREQ=WEEKLY;BYDAY=FR' });
  const parts = [itemId, randomUUID(), randomUUID()];
  maya.does('items', 'split', { id: itemId, newId: parts[1], day: '2027-01-15' });
  maya.does('items', 'split', { id: itemId, newId: parts[2], day: '2027-01-29' });
  clock.now = at('2027-01-11', '09:00');
  maya.does('caregiverInfo', 'update', { itemId, emergencyNote: 'New plan' });
  expect(parts.map((id) => info(id).emergencyNote)).toEqual(['Call us', 'New plan', 'New plan']);
});

/** Splits a weekly event at its past first date, after a later part received a new briefing. */
function splitFinishedPart(laterPatch, patch) {
  const { clock, maya, rosa, itemId, info, at } = nightOut({ recurrence: 'FREQ=WEEKLY' });
  const [laterPartId, newId] = [randomUUID(), randomUUID()];
  const laterPart = { newId: laterPartId, day: '2027-01-15', assigneeIds: [rosa.id] };
  maya.does('items', 'split', { id: itemId, ...laterPart, ...laterPatch });
  clock.now = at('2027-01-11', '09:00');
  maya.does('caregiverInfo', 'update', { itemId: laterPartId, emergencyNote: 'New plan' });
  maya.does('items', 'split', { id: itemId, newId, day: '2027-01-08', ...patch });
  return info(newId);
}

test('a split that gives a finished part upcoming dates uses the current briefing', () => {
  expect(splitFinishedPart({}, { recurrence: 'FREQ=DAILY' }).emergencyNote).toBe('New plan');
});

test('a split of finished dates does not show the current briefing to their caregiver', () => {
  expect(splitFinishedPart({}, { title: 'Cinema' }).emergencyNote).toBe('Call us');
});

test('a split does not copy the briefing of a managers-only part to a shared part', () => {
  const managersOnly = { visibility: 'managers', assigneeIds: [] };
  const { emergencyNote } = splitFinishedPart(managersOnly, { recurrence: 'FREQ=DAILY' });
  expect(emergencyNote).toBe('Call us');
});

test('a covered date receives its own medicine log entries and no other note', () => {
  const { on, maya, sam, rosa, itemId } = nightOut({ recurrence: 'FREQ=DAILY' });
  const day = '2027-01-09';
  sam.adds('notes', { itemId, day: '2027-01-08', logKind: 'medicine', body: 'Previous date' });
  sam.adds('notes', { itemId, day, logKind: 'medicine', body: '5 ml' });
  sam.adds('notes', { itemId, day, body: 'I have to leave early' });
  const newId = randomUUID();
  maya.does('items', 'cover', { id: itemId, newId, day, assigneeIds: [rosa.id] });
  const [occurrence] = on('occurrences', newId);
  expect(on('notes', newId)).toMatchObject([{ body: '5 ml', occurrenceId: occurrence.id }]);
});

test('a covered date receives a dose that was logged before a split', () => {
  const { on, maya, sam, rosa, itemId } = nightOut({ recurrence: 'FREQ=DAILY' });
  const [day, newId] = ['2027-01-09', randomUUID()];
  sam.adds('notes', { itemId, day, logKind: 'medicine', body: '5 ml' });
  maya.does('items', 'split', { id: itemId, newId: randomUUID(), day, title: 'Cinema' });
  maya.does('items', 'cover', { id: itemId, newId, day, assigneeIds: [rosa.id] });
  expect(on('notes', newId)).toMatchObject([{ body: '5 ml' }]);
});

test('a late dose from a managers-only part does not reach a covered date', () => {
  const managersOnly = { recurrence: 'FREQ=DAILY', visibility: 'managers', assigneeIds: [] };
  const { on, maya, dan, rosa, itemId } = nightOut(managersOnly);
  const [day, newId] = ['2027-01-09', randomUUID()];
  maya.does('items', 'split', { id: itemId, newId: randomUUID(), day, visibility: 'assignees' });
  maya.does('items', 'cover', { id: itemId, newId, day, assigneeIds: [rosa.id] });
  dan.adds('notes', { itemId, day, logKind: 'medicine', body: '5 ml' });
  expect(on('notes', newId)).toEqual([]);
});
