import { randomUUID } from 'node:crypto';
import { briefingVersion } from '@porchnote/core/briefing';
import { describe, expect, test } from 'vitest';

import { editItem, eventually } from '../sync/family';
import { familyAtNoon, ny, titles, withAlerts } from './alerted';

const ALWAYS_QUIET = { quietStart: '11:00', quietEnd: '15:00' };

const insert = (table, payload) => ({ table, op: 'insert', payload });
const see = (...ids) => ({ table: 'notes', op: 'see', payload: { ids } });
const received = (app) => titles(app.push.received());

/** Maya's event, which Rosa is assigned and Dan merely sees. */
async function dateNight() {
  const family = await familyAtNoon();
  const { maya, rosa } = family;
  const times = { startAt: ny('18:00'), endAt: ny('23:00') };
  const itemId = await maya.add({
    kind: 'event',
    title: 'Date night',
    ...times,
    assigneeIds: [rosa.userId],
  });
  await maya.send(insert('caregiverInfo', { itemId, emergencyNote: 'Peanuts' }));
  await family.syncAll();
  const [{ id: occurrenceId }] = maya.home().rows.find('occurrences', 'itemId', itemId);
  return { ...family, itemId, occurrenceId };
}

/** Puts screens on an app, and gives the toasts that they are asked to show. */
function onScreen(app, page = undefined) {
  const toasts = [];
  const toast = ({ title }) => toasts.push(title);
  app.alerts.attach({ isVisible: () => true, showing: () => page, toast });
  return toasts;
}

async function confirmBriefing(app, { itemId, occurrenceId }) {
  const version = briefingVersion(app.home().rows.get('caregiverInfo', itemId));
  await app.send(insert('briefingReads', { itemId, occurrenceId, version }));
  await app.sync();
}

async function changeBriefing({ maya, itemId, syncAll }, emergencyNote) {
  await maya.send(insert('caregiverInfo', { itemId, emergencyNote }));
  await syncAll();
}

async function tickTwice({ maya, rosa, itemId, occurrenceId, syncAll }, isMedicine) {
  const step = { id: randomUUID(), text: 'Ear drops', isMedicine };
  rosa.device.network.setOnline(false);
  for (const app of [maya, rosa]) {
    await app.send(insert('stepTicks', { id: randomUUID(), itemId, occurrenceId, step }));
  }
  await rosa.reconnect();
  await syncAll();
}

describe('a new note', () => {
  test('alerts the assignee and the creator unprompted, and later those who wrote', async () => {
    const { maya, dan, rosa, itemId, syncAll } = await dateNight();
    const noteId = await rosa.note(itemId, 'Running late');
    await eventually(() =>
      expect(maya.push.received()).toMatchObject([
        {
          title: 'New note on Date night',
          body: 'Rosa: Running late',
          opens: { screen: 'Item', params: { itemId, noteId } },
        },
      ]),
    );
    const counts = async () => (
      await syncAll(),
      [maya, dan, rosa].map((app) => received(app).length)
    );
    expect(await counts()).toEqual([1, 0, 0]);
    await dan.note(itemId, 'No hurry');
    expect(await counts()).toEqual([2, 0, 1]);
    await rosa.note(itemId, 'Here now');
    expect(await counts()).toEqual([3, 1, 1]);
  });

  test('alerts someone who is mentioned, also by a later edit, and only once', async () => {
    const { maya, dan, itemId, syncAll } = await dateNight();
    const id = await maya.note(itemId, 'Cash?');
    await syncAll();
    for (const body of ['@Dan cash?', '@Dan cash, please']) {
      await maya.send({
        table: 'notes',
        op: 'update',
        payload: { id, body, mentionIds: [dan.userId] },
      });
      await syncAll();
    }
    expect(received(dan)).toEqual(['Maya mentioned you on Date night']);
  });

  test('is one alert for a backlog, less what was read, and a second tab adds none', async () => {
    const { maya, rosa, itemId } = await dateNight();
    rosa.client.stop();
    const ids = [];
    for (const body of ['One', 'Two', 'Three']) ids.push(await maya.note(itemId, body));
    const elsewhere = { ...see(ids[0]), localId: randomUUID(), createdAt: ny('12:00') };
    await rosa.client.session.backend.sendOps(maya.home().id, [elsewhere]);

    const tabs = await Promise.all([withAlerts(rosa.device), withAlerts(rosa.device)]);
    await Promise.all(tabs.map((tab) => tab.sync()));
    expect(rosa.push.received()).toMatchObject([
      {
        title: '2 new notes on Date night',
        opens: { params: { noteId: expect.toBeOneOf(ids.slice(1)) } },
      },
    ]);
    expect(rosa.push.showing()).toHaveLength(1);
  });

  test('on each of many items leaves room for reminders, and keeps the mention', async () => {
    const { maya, rosa } = await familyAtNoon();
    rosa.device.network.setOnline(false);
    for (let index = 0; index < 30; index += 1) {
      const itemId = await maya.add({ title: `Task ${index}`, assigneeIds: [rosa.userId] });
      await maya.note(itemId, 'Hello', { mentionIds: index === 20 ? [rosa.userId] : [] });
    }
    await rosa.reconnect();
    expect(received(rosa)).toHaveLength(16);
    expect(received(rosa)).toContain('Maya mentioned you on Task 20');
  });

  test('is silent when muted, or on the page that is open', async () => {
    const { maya, dan, rosa, itemId, syncAll } = await dateNight();
    await maya.send(insert('mutes', { itemId }));
    onScreen(rosa, { screen: 'Item', params: { itemId } });
    await dan.note(itemId, 'Booked');
    await syncAll();
    onScreen(rosa);
    await syncAll();
    expect([received(maya), received(rosa)]).toEqual([[], []]);
  });

  test('is silent in a first sync, and in the old thread of a newly shared item', async () => {
    const { maya, rosa, itemId, syncAll, setTime } = await dateNight();
    const hidden = await maya.add({ title: 'Party' });
    await maya.note(hidden, 'Old news');
    setTime(ny('13:00'));
    await syncAll();
    await maya.send(editItem(hidden, { assigneeIds: [rosa.userId] }));
    await syncAll();
    expect(rosa.notes(hidden)).toEqual(['Old news']);

    rosa.client.stop();
    rosa.device.storage.entries.clear();
    await maya.note(itemId, 'Before the reinstall');
    await (await withAlerts(rosa.device)).sync();
    expect(received(rosa)).toEqual([]);
  });

  test('waits out quiet hours through a restart, and is taken back once read or deleted', async () => {
    const { maya, dan, rosa, itemId, syncAll } = await dateNight();
    await rosa.prefer(ALWAYS_QUIET);
    const id = await dan.note(itemId, 'Gate code 4821');
    await syncAll();
    const restarted = await rosa.restart();
    await restarted.sync();
    expect(rosa.push.scheduled()).toMatchObject([{ at: ny('15:00') }]);
    await restarted.send(see(id));
    await restarted.sync();
    expect(rosa.push.scheduled()).toEqual([]);

    expect(maya.push.showing()).toHaveLength(1);
    await dan.send({ table: 'notes', op: 'delete', payload: { id } });
    await dan.sync();
    await maya.sync();
    expect(maya.push.showing()).toEqual([]);
  });
});

test('a changed briefing alerts those who had confirmed it, until they confirm again', async () => {
  const night = await dateNight();
  const { maya, dan, rosa, itemId } = night;
  for (const app of [maya, rosa]) await confirmBriefing(app, night);
  night.setTime(ny('13:00'));
  await changeBriefing(night, 'Peanuts and sesame');
  expect([received(maya), received(dan)]).toEqual([[], []]);
  expect(rosa.push.showing()).toMatchObject([
    {
      title: 'The briefing for Date night changed',
      body: 'Emergency changed since you read this',
      opens: { screen: 'Briefing', params: { itemId } },
    },
  ]);
  await confirmBriefing(rosa, night);
  expect(rosa.push.showing()).toEqual([]);
});

test('an incident and a double dose come through mute and quiet hours', async () => {
  const night = await dateNight();
  const { maya, dan, rosa, itemId, syncAll } = night;
  for (const app of [maya, dan, rosa]) {
    await app.send(insert('mutes', { itemId }));
    await app.prefer(ALWAYS_QUIET);
  }
  await rosa.note(itemId, 'Bumped his head', { logKind: 'incident' });
  await syncAll();
  await tickTwice(night, false);
  await tickTwice(night, true);

  const both = ['Rosa logged an incident on Date night', 'Check the medicine on Date night'];
  expect([maya, dan, rosa].map(received)).toEqual([both, both, [both[1]]]);
});

test('without permission, all but plain notes show as a toast, once', async () => {
  const night = await dateNight();
  const { dan, rosa, itemId, syncAll } = night;
  dan.push.allowed = 'denied';
  const toasts = onScreen(dan);
  await confirmBriefing(dan, night);
  await rosa.note(itemId, '@Dan hello', { mentionIds: [dan.userId] });
  await changeBriefing(night, 'Sesame');
  await rosa.note(itemId, 'Bumped his head', { logKind: 'incident' });
  await syncAll();
  await tickTwice(night, true);
  expect(toasts).toEqual([
    'The briefing for Date night changed',
    'Rosa logged an incident on Date night',
    'Check the medicine on Date night',
  ]);
  expect(dan.push.calls).toEqual([]);
  expect(dan.device.network.count('reportDevice')).toBe(0);
});
