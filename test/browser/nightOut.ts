// An event with a full briefing, assigned to the family's helper.
import { randomUUID } from 'node:crypto';
import { at } from './fixtures';

const step = (time, text, isMedicine = false) => ({ id: randomUUID(), time, text, isMedicine });

export async function nightOut({ owner, helper }, fields = {}) {
  const itemId = await owner.insert('items', {
    kind: 'event',
    title: 'Date night',
    startAt: at(0, '20:00'),
    endAt: at(1, '01:00'),
    assigneeIds: [helper.id],
    ...fields,
  });
  await owner.write('homes', 'update', { address: '14 Alder Lane' });
  const eli = await owner.insert('carePeople', {
    name: 'Eli',
    allergies: 'Peanuts',
    allergyPlan: 'Injector in the hall drawer',
  });
  const maya = await owner.insert('careContacts', {
    name: 'Maya',
    kind: 'parent',
    phone: '(202) 555-0199',
  });
  const gran = await owner.insert('careContacts', {
    name: '<b>Gran</b> & co',
    phone: '(202) 555-0108',
  });
  const steps = {
    check: step('00:15', 'Look in on Eli'),
    bed: step('21:00', 'Lights out'),
    drops: step('20:30', 'One ear drop', true),
  };
  await owner.write('caregiverInfo', 'insert', {
    itemId,
    emergencyNote: 'First-aid kit is above the fridge',
    contactsNote: 'Restaurant (202) 555-0142, aunt +44 20 7946 0958, gate 4821',
    routinesNote: 'Had 5 ml at 19.30',
    personIds: [eli],
    contactIds: [gran, maya],
    withAddress: true,
    steps: Object.values(steps),
  });
  return { itemId, path: `/item/${itemId}`, eli, maya, gran, ...steps };
}
