// Briefings: tonight's night out, an earlier one with its hand-back, and an elder's weekly day.
import { randomUUID } from 'node:crypto';
import type { SyncPage } from '@porchnote/core/api';
import { briefingVersion } from '@porchnote/core/briefing';
import type { ClockTime, Day, Instant, RoutineStep } from '@porchnote/core/model';
import type { BriefingFields } from '@porchnote/core/ops/briefing';
import { defaultCategoryId } from '@porchnote/core/ops/household';
import { add, addPhoto, complete, pin, seen } from './actions';
import { at, day, minutesAgo, type Family, type Person } from './family';
import { SIDE_GATE } from './pictures';

type Briefing = Partial<BriefingFields> & Pick<BriefingFields, 'steps'>;

function step(time: ClockTime, text: string, isMedicine = false): RoutineStep {
  return { id: randomUUID(), time, text, isMedicine };
}

function brief(who: Person, itemId: string, briefing: Briefing): Promise<void> {
  return who.does({ table: 'caregiverInfo', op: 'insert', payload: { itemId, ...briefing } });
}

/** Sends "Got it" for the version of the briefing that the server holds. */
async function confirmBriefing(
  reader: Person,
  target: { itemId: string; day?: Day },
  readAt: Instant,
): Promise<void> {
  const { data } = await reader.http.get<SyncPage>('/sync');
  const info = data.changes.caregiverInfo?.find(({ itemId }) => itemId === target.itemId);
  if (!info) throw new Error(`GET /sync returned no caregiverInfo for item ${target.itemId}.`);
  const payload = { ...target, version: briefingVersion(info) };
  await reader.does({ table: 'briefingReads', op: 'insert', payload }, readAt);
}

async function writeBriefings({ maya }: Family): Promise<Record<'children' | 'elder', Briefing>> {
  const address = '14 Alder Lane, Springfield';
  await maya.does({ table: 'homes', op: 'update', payload: { address } });
  const eli = await add(maya, 'carePeople', {
    name: 'Eli',
    birthDate: day(-1200),
    allergies: 'Peanuts',
    allergyPlan: 'Auto-injector is in the hall drawer. Use it, call 911, then call us.',
    helps: 'Sleeps with his rabbit',
  });
  const noa = await add(maya, 'carePeople', {
    name: 'Noa',
    birthDate: day(16 - 2922),
    allergies: 'None known',
    conditions: 'Getting over an ear infection',
    helps: 'Hall light stays on',
  });
  const joe = await add(maya, 'carePeople', {
    name: 'Grandpa Joe',
    birthDate: day(-29_900),
    allergies: 'Penicillin',
    allergyPlan: 'Tell any doctor or paramedic. It is on his bracelet too.',
    conditions: 'High blood pressure. His tablets are in the weekly pill box.',
    helps: 'Speak on his right side. He likes the radio on at lunch.',
  });
  const biscuit = await add(maya, 'carePeople', {
    name: 'Biscuit',
    isPet: true,
    helps: 'Barks at the door, then settles. One scoop at dinner.',
  });
  const contactIds = [];
  for (const contact of [
    { name: 'Maya', kind: 'parent', phone: '(202) 555-0142' },
    { name: 'Dan', kind: 'parent', phone: '(202) 555-0155' },
    { name: 'Dr. Okafor', kind: 'doctor', phone: '(202) 555-0177' },
    { name: 'Priya', kind: 'backup', relation: 'Next door', phone: '(202) 555-0108' },
  ] as const) {
    contactIds.push(await add(maya, 'careContacts', contact));
  }
  const elderDoctorId = await add(maya, 'careContacts', {
    name: 'Dr. Lindqvist',
    kind: 'doctor',
    relation: 'Joe’s doctor',
    phone: '(202) 555-0164',
  });
  return {
    children: {
      personIds: [eli, noa, biscuit],
      contactIds,
      withAddress: true,
      whereabouts: 'Luca’s on Main Street, then the cinema',
      emergencyNote: 'The first-aid kit is above the fridge. The fuse box is under the stairs.',
      contactsNote: 'Text first while we’re in the cinema. The restaurant is (202) 555-0131.',
      routinesNote: 'No screens after dinner. Two stories each.',
      steps: [
        step('18:45', 'Dinner'),
        step('19:15', 'Noa: one ear drop, left', true),
        step('19:30', 'Eli to bed'),
        step('20:15', 'Noa to bed'),
      ],
    },
    elder: {
      personIds: [joe],
      contactIds: [...contactIds.slice(0, 2), elderDoctorId],
      withAddress: true,
      whereabouts: 'Both at work',
      emergencyNote: 'If he falls, don’t lift him alone. His papers are in the blue folder.',
      routinesNote: 'He takes his stick outdoors, whatever he says. He naps after lunch.',
      steps: [
        step('09:30', 'Morning tablets from the pill box', true),
        step('11:00', 'Walk to the corner and back'),
        step('12:30', 'Lunch'),
        step('15:00', 'Eye drops, one in each eye', true),
      ],
    },
  };
}

async function seedNightsOut(family: Family, briefing: Briefing): Promise<void> {
  const { householdId, maya, dan, sam } = family;
  const evening = async (title: string, offset: number, start: ClockTime): Promise<string> => {
    const id = await add(maya, 'items', {
      kind: 'event',
      title,
      categoryId: defaultCategoryId(householdId, 'family'),
      startAt: at(offset, start),
      endAt: at(offset, '23:00'),
      assigneeIds: [sam.id],
    });
    await brief(maya, id, briefing);
    return id;
  };

  const past = await evening('Parents’ evening', -6, '18:30');
  await confirmBriefing(sam, { itemId: past }, at(-6, '17:42'));
  for (const done of briefing.steps.slice(0, 3)) {
    await add(sam, 'stepTicks', { itemId: past, step: done }, at(-6, done.time ?? undefined));
  }
  for (const [time, logKind, name, body] of [
    ['19:00', 'meal', 'Noa', 'Two helpings of pasta.'],
    ['19:52', 'sleep', 'Eli', 'Asleep. We found the rabbit under the sofa.'],
  ] as const) {
    const entry = { itemId: past, logKind, logFor: [name], body };
    await seen([maya, dan], await add(sam, 'notes', entry, at(-6, time)));
  }
  await complete(sam, past, at(-6, '22:50'));

  const itemId = await evening('Date night', 0, '19:00');
  const gate = { itemId, body: 'The side gate sticks. Lift it, then push.', photoCount: 1 };
  const gateId = await add(dan, 'notes', gate, at(-1, '20:30'));
  await addPhoto(dan, itemId, SIDE_GATE, gateId);
  await pin(maya, gateId);
  const body = '@Sam pasta is in the blue pot. Noa may stay up for one chapter.';
  const noteId = await add(maya, 'notes', { itemId, body, mentionIds: [sam.id] }, minutesAgo(95));
  await seen([maya, dan], gateId, noteId);
  await seen([sam], gateId);
  await dan.does({ table: 'reactions', op: 'insert', payload: { noteId, emoji: '👍' } });
  const payload = { id: itemId, startAt: at(0, '18:30') };
  await dan.does({ table: 'items', op: 'update', payload }, minutesAgo(60));
}

async function seedElderDay(family: Family, briefing: Briefing): Promise<void> {
  const { householdId, maya, dan, rosa } = family;
  const itemId = await add(maya, 'items', {
    kind: 'event',
    title: 'A day with Grandpa Joe',
    categoryId: defaultCategoryId(householdId, 'elders'),
    startAt: at(-7, '09:00'),
    endAt: at(-7, '16:00'),
    recurrence: 'FREQ=WEEKLY',
    assigneeIds: [rosa.id],
    reminderOffsets: [60],
  });
  await brief(maya, itemId, briefing);
  const lastTime = { itemId, day: day(-7) };
  await confirmBriefing(rosa, lastTime, at(-7, '08:20'));
  for (const done of briefing.steps) {
    await add(rosa, 'stepTicks', { ...lastTime, step: done }, at(-7, done.time ?? undefined));
  }
  const lunch = {
    ...lastTime,
    logKind: 'meal' as const,
    logFor: ['Grandpa Joe'],
    body: 'Soup and toast.',
  };
  await seen([maya, dan], await add(rosa, 'notes', lunch, at(-7, '13:05')));
  const body = 'He was cheerful, but tired after the walk. His hearing aid needs batteries.';
  await seen([maya, dan], await add(rosa, 'notes', { ...lastTime, body }, at(-7, '15:45')));
  await complete(rosa, itemId, at(-7, '16:00'), day(-7));

  const today = { itemId, day: day(0) };
  const elapsedSteps = briefing.steps.filter(({ time }) => time && at(0, time) < minutesAgo(0));
  if (elapsedSteps.length > 0) await confirmBriefing(rosa, today, at(0, '08:35'));
  for (const done of elapsedSteps) {
    await add(rosa, 'stepTicks', { ...today, step: done }, at(0, done.time ?? undefined));
  }
}

export async function seedCare(family: Family): Promise<void> {
  const { children, elder } = await writeBriefings(family);
  await seedNightsOut(family, children);
  await seedElderDay(family, elder);
}
