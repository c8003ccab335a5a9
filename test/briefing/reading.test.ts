import { briefingVersion } from '@porchnote/core/briefing';
import { dayOf } from '@porchnote/core/time';
import { describe, expect, test } from 'vitest';
import { dialable, findTextsWithNumbers } from '../../src/lib/briefing/dial';
import { briefingSheet } from '../../src/lib/briefing/sheet';
import { allergyLine, describeRemainingAllergies, nameAndAge } from '../../src/lib/format/care';
import {
  hasAllergyWarning,
  hasBriefing,
  leadsToday,
  readersOf,
  recentBriefedJobs,
} from '../../src/lib/views/briefing';
import { summarise } from '../../src/lib/views/handBack';
import { doubleDoses, logMoment, orderSteps, routineStart } from '../../src/lib/views/routine';
import { evening, step, ZONE } from './evening';

const texts = (steps) => steps.map(({ text }) => text);

describe('the routine', () => {
  test('B3: steps run past midnight, and one just before the start comes first', () => {
    const steps = [
      step('00:15', 'Check'),
      step('21:00', 'Bed'),
      step(null, 'Story'),
      step('19:45', 'Arrive'),
    ];
    expect(texts(orderSteps(steps, routineStart(evening().job(), ZONE)))).toEqual([
      'Arrive',
      'Bed',
      'Story',
      'Check',
    ]);
  });

  test('a stay of a whole day or more counts from its start', () => {
    const { job } = evening({ endAt: '2027-01-10T02:00:00.000Z' });
    const steps = [step('17:00', 'Tea'), step('07:00', 'Up'), step('20:30', 'Bed')];
    expect(texts(orderSteps(steps, routineStart(job(), ZONE)))).toEqual(['Bed', 'Up', 'Tea']);
  });

  test('only medicine that was ticked twice is a double', () => {
    const { sam, dan, itemId, on } = evening();
    for (const each of [step('20:30', 'Drops', true), step('21:00', 'Bed')]) {
      for (const who of [sam, dan]) who.adds('stepTicks', { itemId, step: each });
    }
    const doubles = doubleDoses(on('stepTicks', itemId));
    expect(doubles.map((each) => [each.step.text, each.ticks.map(({ userId }) => userId)])).toEqual(
      [['Drops', [sam.id, dan.id]]],
    );
  });

  test('the hand-back keeps a dose whose step was removed', () => {
    const { sam, itemId, on } = evening();
    sam.adds('stepTicks', { itemId, step: step('20:30', '5 ml', true) });
    expect(summarise([step('21:00', 'Bed')], on('stepTicks', itemId), [], null)).toMatchObject({
      medicine: [{ step: { text: '5 ml' } }],
      notDone: [{ step: { text: 'Bed' } }],
    });
  });

  test('the hand-back orders the log by the logged times', () => {
    const { sam, itemId, on, at } = evening();
    sam.adds('notes', { itemId, logKind: 'sleep', loggedAt: at('2027-01-09', '00:10') });
    sam.adds('notes', { itemId, logKind: 'meal', loggedAt: at('2027-01-08', '20:10') });
    const { log } = summarise([], [], on('notes', itemId), null);
    expect(log).toMatchObject([{ logKind: 'meal' }, { logKind: 'sleep' }]);
  });

  test('the hand-back omits a photo that was sent before the event', () => {
    const { sam, itemId, on, at } = evening();
    sam.adds('notes', { itemId, body: 'Is this the gate?', photoCount: 1 });
    const { withPhotos } = summarise([], [], on('notes', itemId), at('2027-01-08', '20:00'));
    expect(withPhotos).toEqual([]);
  });
});

test.each([
  ['23:50', ['2027-01-09', '00:10'], '2027-01-08'],
  ['00:05', ['2027-01-09', '00:10'], '2027-01-09'],
  ['00:05', ['2027-01-08', '23:58'], '2027-01-09'],
  ['22:00', ['2027-01-08', '20:30'], '2027-01-08'],
  ['15:00', ['2027-01-08', '20:30'], '2027-01-08'],
  ['21:00', ['2027-01-12', '09:00'], '2027-01-08'],
  ['00:30', ['2027-01-12', '09:00'], '2027-01-09'],
])('a log entry for %s, written at %j, lands on %s', (time, [day, clock], expected) => {
  const { job, at } = evening();
  expect(logMoment(time, job(), ZONE, at(day, clock))).toBe(at(expected, time));
});

test('a reader is unread, then read, then behind once an allergy changes', () => {
  const { maya, dan, sam, rows, itemId, brief, on } = evening();
  maya.does('items', 'update', { id: itemId, assigneeIds: [maya.id, dan.id, sam.id] });
  const eli = maya.adds('carePeople', { name: 'Eli' });
  brief({ personIds: [eli] });
  const info = () => rows.get('caregiverInfo', itemId);
  const states = () =>
    readersOf(
      rows.get('items', itemId),
      info(),
      rows.all('memberships'),
      on('briefingReads', itemId),
    ).map(({ member, state }) => `${member.displayName} ${state}`);
  expect(states()).toEqual(['Sam unread']);
  sam.does('briefingReads', 'insert', { itemId, version: briefingVersion(info()) });
  expect(states()).toEqual(['Sam read']);
  dan.does('carePeople', 'update', { id: eli, allergies: 'Egg' });
  expect(states()).toEqual(['Sam stale']);
});

test('the briefing leads the sitter’s Today from that morning until the parents are surely home', () => {
  const { maya, sam, rows, brief, at, member } = evening();
  brief({ routinesNote: 'Bed at nine' });
  const leads = (who, now) =>
    recentBriefedJobs(rows, { zone: ZONE, today: dayOf(now, ZONE) }).some((job) =>
      leadsToday(rows, job, member(who), ZONE, now),
    );
  const moments = [
    at('2027-01-07', '23:00'),
    at('2027-01-08', '07:00'),
    at('2027-01-09', '02:30'),
    at('2027-01-09', '12:00'),
  ];
  expect(moments.map((now) => leads(sam, now))).toEqual([false, true, true, false]);
  expect(leads(maya, moments[1])).toBe(false);
});

test('blank texts are no briefing', () => {
  const { rows, itemId, brief } = evening();
  brief({ routinesNote: ' \n' });
  expect(hasBriefing(rows.get('caregiverInfo', itemId))).toBe(false);
});

test.each([
  ['2027-01-03', 'Ada, 5 days'],
  ['2026-11-27', 'Ada, 6 weeks'],
  ['2025-01-09', 'Ada, 23 months'],
  ['2025-01-08', 'Ada, 2'],
  ['2027-03-01', 'Ada'],
])('born on %s reads “%s”', (birthDate, expected) => {
  expect(nameAndAge({ name: 'Ada', birthDate }, '2027-01-08')).toBe(expected);
});

test('an empty allergy field never reads as having none', () => {
  expect(allergyLine({ allergies: ' ', allergyPlan: '', isPet: false })).toBe(
    'Allergies not filled in',
  );
});

test.each([
  ['None known', '', false],
  [' none. ', '', false],
  ['None, except egg', '', true],
  ['None known', 'Injector in the drawer', true],
])('allergies “%s” with the plan “%s” are a warning: %s', (allergies, allergyPlan, expected) => {
  expect(hasAllergyWarning({ allergies, allergyPlan })).toBe(expected);
});

test('the emergency section tells “none known” from an empty allergy field', () => {
  const people = [
    ['Eli', 'Peanuts'],
    ['Noa', 'None known'],
    ['Tom', ''],
  ].map(([name, allergies]) => ({ name, allergies, allergyPlan: '', isPet: false }));
  expect(describeRemainingAllergies(people)).toEqual([
    'Noa’s allergies: None known',
    'Allergies not filled in for Tom',
  ]);
});

test('a number pasted into the routines text is offered after an incident', () => {
  const { rows, itemId, brief } = evening();
  brief({ contactsNote: 'Gate 4821', routinesNote: 'Bed at 8. My cell is 202.555.0142' });
  expect(findTextsWithNumbers(rows.get('caregiverInfo', itemId), 'US')).toEqual([
    'Bed at 8. My cell is 202.555.0142',
  ]);
});

test.each([
  ['(202) 555-0142', '2025550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['Mobile: +1 202 555 0142', '+12025550142'],
  ['202-555-0177 ext. 12', '2025550177,12'],
  ['202-555-0142 or 202-555-0155', '2025550142'],
  ['202-555-0142 (after 6)', '2025550142'],
  ['030/1234567', '0301234567'],
  ['1-800-555-HELP', '18005554357'],
  ['２０２５５５０１４２', '2025550142'],
  ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
  ['112', '112'],
  ['24h line 0800 1111', '08001111'],
  ['202-555-0177 24/7', '2025550177'],
  ['202-555-0177 9am-5pm', '2025550177'],
  ['202-555-0177 (9-5)', '2025550177'],
  ['202-555-0177 #12', '2025550177,12'],
  ['202-555-0142/202-555-0155', '2025550142'],
  ['+49 30/12345678', '+493012345678'],
])('the contact number %s dials %s', (typed, dialled) => {
  expect(dialable(typed)).toBe(dialled);
});

test('B5: nothing that was typed becomes markup on the printed sheet', () => {
  const typed = '</title><img src=x> & co';
  const { maya, rows, itemId, brief, job, at } = evening({ title: typed, description: typed });
  const each = (...keys) => Object.fromEntries(keys.map((key) => [key, typed]));
  maya.does('homes', 'update', each('address'));
  brief({
    ...each('contactsNote', 'routinesNote', 'emergencyNote', 'whereabouts'),
    withAddress: true,
    steps: [step(null, typed)],
    personIds: [
      maya.adds('carePeople', each('name', 'allergies', 'allergyPlan', 'conditions', 'helps')),
    ],
    contactIds: [maya.adds('careContacts', { ...each('name', 'relation'), phone: `12${typed}` })],
  });
  const html = briefingSheet(
    { job: job(), info: rows.get('caregiverInfo', itemId), pinnedTexts: [typed] },
    ZONE,
    at('2027-01-08', '09:00'),
  );
  expect(html).toContain('&#60;img src=x&#62; &#38; co');
  expect(html).not.toMatch(/<img|Today/);
  expect(html).toContain('2027');
});

test('the printed sheet includes the description and pinned notes', () => {
  const { rows, itemId, brief, job, clock } = evening({ description: 'Park on the street' });
  brief({ routinesNote: 'Bed at nine' });
  const content = {
    job: job(),
    info: rows.get('caregiverInfo', itemId),
    pinnedTexts: ['The gate sticks'],
  };
  expect(briefingSheet(content, ZONE, clock.now)).toMatch(
    /Need to know.*Park on the street.*The gate sticks/,
  );
});
