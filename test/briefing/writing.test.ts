import { randomUUID } from 'node:crypto';
import { canRead } from '@porchnote/core/access';
import { expect, test } from 'vitest';
import {
  draftChanges,
  edited,
  EMPTY_DRAFT,
  fieldsOf,
  reverted,
} from '../../src/lib/briefing/draft';
import { copyOf, earlierBriefings } from '../../src/lib/briefing/earlier';
import { evening, step } from './evening';

function touch({ rows, itemId }, patch, draft = EMPTY_DRAFT) {
  const { assigneeIds, visibility } = rows.get('items', itemId);
  const stored = {
    ...fieldsOf(rows.get('caregiverInfo', itemId)),
    address: '',
    assigneeIds,
    visibility,
  };
  return edited(draft, stored, patch);
}

function save(who, draft, job) {
  const changes = draftChanges(draft, job, randomUUID());
  for (const { table, op, payload } of changes) who.does(table, op, payload);
  return changes.map(({ table, op }) => `${table}.${op}`);
}

test('B1: a save leaves alone what the other parent changed while the form was open', () => {
  const home = evening();
  const [bed, drops] = [step('21:00', 'Bed'), step('20:30', 'Drops', true)];
  home.brief({ emergencyNote: 'Old', steps: [bed] });
  const draft = touch(home, { routinesNote: 'Two stories', steps: [{ ...bed, time: '21:30' }] });
  home.brief({ emergencyNote: 'New', steps: [bed, drops] });
  save(home.dan, draft, home.job());
  expect(home.rows.get('caregiverInfo', home.itemId)).toMatchObject({
    emergencyNote: 'New',
    routinesNote: 'Two stories',
    steps: [{ time: '21:30' }, drops],
  });
});

test('B2: typing on after the other’s edit arrived still counts as a conflict', () => {
  const home = evening();
  const begun = touch(home, { emergencyNote: 'D' });
  home.brief({ emergencyNote: 'Maya’s' });
  save(home.dan, touch(home, { emergencyNote: 'Dan’s' }, begun), home.job());
  expect(home.on('textVersions', home.itemId)).toMatchObject([{ text: 'Maya’s', conflict: true }]);
});

test('a field that was put back, or given up, sends nothing', () => {
  const home = evening();
  const typed = touch(home, { emergencyNote: 'x', whereabouts: 'Out' });
  const draft = reverted(touch(home, { emergencyNote: '' }, typed), 'whereabouts');
  expect(save(home.maya, draft, home.job())).toEqual([]);
});

test('on a repeat, a new caregiver splits the series and sees no earlier note; words alone don’t', () => {
  const home = evening({ recurrence: 'FREQ=WEEKLY' });
  const { maya, sam, rosa, rows, itemId, job, member } = home;
  const noteId = sam.adds('notes', { itemId, day: '2027-01-08', body: 'A hard night' });
  const words = touch(home, { routinesNote: 'Bed at nine' });
  expect(save(maya, words, job('2027-01-15'))).toEqual(['caregiverInfo.update']);

  const handed = touch(home, { assigneeIds: [rosa.id], emergencyNote: 'Kit in the hall' });
  expect(save(maya, handed, job('2027-01-15'))).toEqual(['items.split', 'caregiverInfo.update']);
  expect(job('2027-01-08').item.assigneeIds).toEqual([sam.id]);
  expect(canRead(rows, member(rosa), 'notes', rows.get('notes', noteId))).toBe(false);
  expect(
    rows.all('caregiverInfo').filter((info) => canRead(rows, member(rosa), 'caregiverInfo', info)),
  ).toMatchObject([{ routinesNote: 'Bed at nine', emergencyNote: 'Kit in the hall' }]);
});

test('the briefing of the same name is offered first, without people who were removed since', () => {
  const { maya, rows, event, brief, job } = evening();
  const [eli, hamster] = ['Eli', 'Nibbles'].map((name) => maya.adds('carePeople', { name }));
  brief({ personIds: [eli, hamster] }, event({ title: 'date NIGHT' }));
  brief({ routinesNote: 'A walk' }, event({ title: 'Grandpa’s day' }));
  maya.does('carePeople', 'delete', { id: hamster });
  const offered = earlierBriefings(rows, rows.all('caregiverInfo'), job().item);
  expect(offered.map(({ item }) => item.title)).toEqual(['date NIGHT', 'Grandpa’s day']);
  expect(copyOf(rows, offered[0]).personIds).toEqual([eli]);
});
