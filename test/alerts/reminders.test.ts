import { describe, expect, test, vi } from 'vitest';

import { addItem, complete, editItem, eventually } from '../sync/family';
import { familyAtNoon, MINUTE, ny, reportsOf, titles, withAlerts } from './alerted';

const spaced = (text) => text.replace(/\u202f/g, ' ');

async function bins(fields = {}, platform = 'ios') {
  const family = await familyAtNoon();
  family.rosa.push.platform = platform;
  const task = { title: 'Bins', dueAt: ny('18:00'), reminderOffsets: [10], ...fields };
  const itemId = await family.maya.add({ ...task, assigneeIds: [family.rosa.userId] });
  await family.syncAll();
  return { ...family, itemId };
}

describe('a reminder', () => {
  test('reads as of when it shows, and opens its own day of a repeat', async () => {
    const { rosa, itemId } = await bins({ recurrence: 'FREQ=DAILY', reminderOffsets: [1440] });
    const second = rosa.push.scheduled()[1];
    expect([second.at, spaced(second.body)]).toEqual([ny('18:00', 1), 'Tomorrow, 6:00 PM']);
    expect(second.opens).toEqual({ screen: 'Item', params: { itemId, day: '2027-01-13' } });
  });

  test('follows a rename and a reopening, and shows again after a move', async () => {
    const { maya, rosa, itemId, syncAll, setTime } = await bins();
    await maya.send(complete(itemId));
    await syncAll();
    await maya.send(complete(itemId, 'open'), editItem(itemId, { title: 'Recycling' }));
    await syncAll();
    setTime(ny('17:51'));
    await maya.send(editItem(itemId, { dueAt: ny('19:00') }));
    await syncAll();
    expect(rosa.push.showing()).toEqual([]);
    setTime(ny('19:00'));
    expect(rosa.push.received()).toMatchObject([
      { title: 'Recycling', at: ny('17:50') },
      { title: 'Recycling', at: ny('18:50') },
    ]);
  });

  test('is held through quiet hours, and is let go when they are turned off', async () => {
    const { rosa, setTime } = await bins({ dueAt: ny('22:40') });
    await rosa.prefer({ quietStart: '22:00', quietEnd: '07:00' });
    expect(rosa.push.scheduled()).toMatchObject([{ at: ny('07:00', 1) }]);

    setTime(ny('23:00'));
    await rosa.prefer({ quietStart: null, quietEnd: null });
    await rosa.prefer({ quietStart: '22:00', quietEnd: '07:00' });
    expect(titles(rosa.push.received())).toEqual(['Bins']);
    expect(rosa.push.scheduled()).toEqual([]);
  });

  test('shows once in a browser, by its timer, across two tabs and a reload', async () => {
    const { rosa } = await bins({ dueAt: ny('12:15') }, 'web');
    const reports = reportsOf(rosa.device);
    await (await withAlerts(rosa.device)).sync();
    expect([rosa.push.calls, reports]).toEqual([[], []]);

    rosa.device.network.setOnline(false);
    rosa.device.clock.advance(5 * MINUTE);
    await eventually(() => expect(rosa.push.received()).toHaveLength(1));
    await rosa.reconnect();
    await (await withAlerts(rosa.device)).sync();
    expect(rosa.push.received()).toHaveLength(1);
    expect(reports).toMatchObject([[{ fireAt: ny('12:05') }]]);
  });

  test('stays scheduled and reported while the cache is missing', async () => {
    const { rosa } = await bins();
    rosa.client.stop();
    const { storage, network } = rosa.device;
    for (const key of await storage.keys('')) {
      if (key.endsWith('manifest')) storage.entries.set(key, '{');
    }
    network.intercept.sync = () => new Promise(() => {});
    const reports = reportsOf(rosa.device);
    await (await withAlerts(rosa.device)).alerts.flush();
    expect(titles(rosa.push.scheduled())).toEqual(['Bins']);
    expect(reports).toEqual([]);
  });

  test('comes from each household, and names which', async () => {
    const { rosa } = await bins();
    await rosa.client.session.createHousehold({ name: 'Flat', timeZone: 'America/Chicago' });
    await rosa.sync();
    await rosa.add({ title: 'Rent', dueAt: ny('15:00'), reminderOffsets: [0] });
    await rosa.sync();
    expect(rosa.push.scheduled().map(({ body }) => spaced(body))).toEqual([
      'Today, 2:00 PM · Flat',
      'Today, 6:00 PM · Home',
    ]);
  });

  test('is not asked for at launch, and is scheduled once the person says yes', async () => {
    const { rosa } = await bins();
    rosa.push.allowed = 'askable';
    await rosa.sync();
    expect(rosa.push.scheduled()).toEqual([]);
    await rosa.alerts.askPermission();
    await eventually(() => expect(rosa.push.scheduled()).toHaveLength(1));
    const prompts = rosa.push.calls.filter(([name]) => name === 'register');
    expect(prompts).toEqual([['register', rosa.userId, 'ios']]);
  });

  test.each([
    ['signing out', ({ rosa }) => rosa.client.signOut()],
    ['losing the item', ({ maya, itemId }) => maya.send(editItem(itemId, { assigneeIds: [] }))],
    [
      'losing the household',
      ({ maya, rosa }) => maya.client.session.backend.removeMember(maya.home().id, rosa.userId),
    ],
  ])('leaves the device on %s, with all that has shown', async (_name, lose) => {
    const family = await bins({ recurrence: 'FREQ=DAILY' });
    const { maya, rosa, itemId, setTime } = family;
    await maya.note(itemId, 'The green one');
    await rosa.prefer({ digestTime: '13:00' });
    setTime(ny('17:55'));
    expect(rosa.push.showing()).toHaveLength(3);

    await lose(family);
    await maya.sync();
    await rosa.client.session?.syncNow();
    expect([rosa.push.showing(), rosa.push.scheduled()]).toEqual([[], []]);
  });
});

describe('the digest', () => {
  test('lists the person’s own open jobs of the day, and is dropped when none is left', async () => {
    const { maya, rosa, itemId, syncAll } = await bins({
      dueAt: ny('18:00', 1),
      reminderOffsets: [],
    });
    const forms = { title: 'Forms', dueAt: ny('00:00', 1), allDay: true };
    const formsId = await maya.add({ ...forms, assigneeIds: [rosa.userId] });
    await maya.add({ title: 'Not hers', dueAt: ny('09:00', 1), visibility: 'household' });
    await maya.sync();
    await rosa.prefer({ digestTime: '07:30' });
    const digests = () =>
      rosa.push.scheduled().map((each) => [each.at, each.title, spaced(each.body)]);
    expect(digests()).toEqual([
      [ny('07:30', 1), '2 things for today', 'Forms · All day\nBins · 6:00 PM'],
    ]);

    await maya.send(complete(itemId));
    await syncAll();
    expect(digests()).toEqual([[ny('07:30', 1), '1 thing for today', 'Forms · All day']]);
    await maya.send(complete(formsId));
    await syncAll();
    expect(digests()).toEqual([]);
  });

  test.each(['06:00', '23:00'])(
    'at %s waits for quiet hours, on each day of a trip',
    async (time) => {
      const { maya } = await familyAtNoon();
      await maya.add({
        kind: 'event',
        title: 'Trip',
        startAt: ny('09:00', -3),
        endAt: ny('17:00', 2),
      });
      await maya.prefer({ digestTime: time, quietStart: '22:00', quietEnd: '07:00' });
      expect(maya.push.scheduled().map(({ at }) => at)).toEqual([ny('07:00', 1), ny('07:00', 2)]);
    },
  );
});

test('a tick does no planning itself, and what follows reads no more rows in a larger household', async () => {
  async function readsAfterATick(size) {
    const { maya } = await familyAtNoon();
    const tasks = Array.from({ length: size }, (_, index) =>
      addItem({ title: 'Task', dueAt: ny('18:00', Math.floor(index / 20)), reminderOffsets: [0] }),
    );
    await maya.send(...tasks);
    await maya.prefer({ digestTime: '07:30' });
    maya.device.network.setOnline(false);
    await maya.sync().catch(() => {});
    maya.push.calls.length = 0;

    await maya.send(complete(tasks[0].payload.id));
    expect(maya.push.calls).toEqual([]);
    const reads = ['get', 'find'].map((method) => vi.spyOn(maya.home().rows, method));
    await maya.alerts.flush().catch(() => {});
    expect(maya.push.calls.map(([name]) => name)).toEqual(['cancel', 'scheduleLocal']);
    return reads.map(({ mock }) => mock.calls.length);
  }
  expect(await readsAfterATick(500)).toEqual(await readsAfterATick(200));
});
