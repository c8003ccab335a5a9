import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS } from '@porchnote/core/time';
import { screen } from '@testing-library/react-native';

import { at, press, settled, startFamily } from './phone';

const drops = { id: randomUUID(), time: '19:15', text: 'Ear drop', isMedicine: true };

let family;
beforeEach(async () => {
  jest.useFakeTimers();
  family = await startFamily();
});

async function insertBriefedEvent(eventFields = {}) {
  const itemId = await family.insert('items', {
    kind: 'event',
    title: 'Date night',
    startAt: at('18:30'),
    endAt: at('23:00'),
    assigneeIds: [family.samId],
    ...eventFields,
  });
  const routinesNote = 'My cell is (202) 555-0142';
  await family.insert('caregiverInfo', { itemId, routinesNote, steps: [drops] });
  return itemId;
}

async function openBriefingAsSitter() {
  await family.openApp(family.samId);
  await press('today-briefing');
}

test('a change that arrives before the first “Got it” is marked', async () => {
  const itemId = await insertBriefedEvent();
  await openBriefingAsSitter();
  await settled(() => family.insert('caregiverInfo', { itemId, emergencyNote: 'No sesame' }));
  await settled(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByTestId('my-reading')).toHaveTextContent(/Emergency changed since you opened/);
});

test('a dose in the quick log shows beside the routine', async () => {
  const itemId = await insertBriefedEvent();
  await family.insert('notes', { itemId, logKind: 'medicine', body: 'Ear drop, early' });
  await openBriefingAsSitter();
  expect(screen.getByTestId('other-doses')).toHaveTextContent(/Ear drop, early.*Maya/);
});

test('an incident offers the number in a pasted message', async () => {
  await insertBriefedEvent();
  await openBriefingAsSitter();
  await press('log-incident');
  await press('log-save');
  expect(screen.getByTestId('incident')).toHaveTextContent(/555-0142/);
});

test('a tick on yesterday’s date of a daily event asks first', async () => {
  const [startAt, endAt] = [at('18:30'), at('23:00')].map((instant) => addMs(instant, -DAY_MS));
  await insertBriefedEvent({ startAt, endAt, recurrence: 'FREQ=DAILY' });
  await openBriefingAsSitter();
  await press('briefing-event');
  await press('item-previous');
  await press(`step-${drops.id}`);
  expect(screen.getByTestId('confirm')).toHaveTextContent(/This date has ended/);
});
