// Reminders from end to end: the real server and its mail, and devices on the server's clock.
import { expect, test } from 'vitest';

import { addItem, complete, eventually } from '../sync/family';
import { realWorld } from '../sync/realWorld';
import { gather, MINUTE, reportsOf, titles, withAlerts } from './alerted';

const world = realWorld();
const { server } = world;
const now = () => Date.parse(server.clock.now());
const inMinutes = (minutes) => new Date(now() + minutes * MINUTE).toISOString();

async function pass(minutes) {
  server.clock.advance(minutes * MINUTE);
  await server.runJobs();
}

const mailTo = (app) => server.mailbox.to(app.client.session.user.email, /^Reminder/);

/** Due in 15 minutes with a 10-minute reminder, and assigned to Rosa. */
async function taskForRosa(prepare = (_rosa) => {}) {
  const family = await gather(world, now);
  prepare(family.rosa);
  const itemId = await family.maya.add({
    title: 'Pick up Noa',
    dueAt: inMinutes(15),
    reminderOffsets: [10],
    assigneeIds: [family.rosa.userId],
  });
  await family.syncAll();
  return { ...family, itemId };
}

test('acceptance 8: the assignee is reminded five minutes later, with the app closed', async () => {
  const { maya, rosa, itemId } = await taskForRosa();
  rosa.client.stop();

  await pass(4);
  expect(rosa.push.received()).toEqual([]);
  await pass(1);
  expect(rosa.push.received()).toMatchObject([
    { title: 'Pick up Noa', opens: { screen: 'Item', params: { itemId } } },
  ]);
  await pass(2);
  expect(mailTo(rosa)).toEqual([]);
  expect(maya.push.received()).toEqual([]);
});

test('acceptance 9: completing the task cancels its reminder, before the server hears of it', async () => {
  const { rosa, itemId } = await taskForRosa();
  expect(rosa.push.scheduled()).toHaveLength(1);

  rosa.device.network.setOnline(false);
  await rosa.send(complete(itemId));
  rosa.device.clock.advance(200);
  await eventually(() => expect(rosa.push.scheduled()).toEqual([]));

  await rosa.reconnect();
  await pass(7);
  await rosa.sync();
  expect(rosa.push.received()).toEqual([]);
  expect(mailTo(rosa)).toEqual([]);
});

test('R6: someone else’s completion cancels it at the next sync, and no e-mail comes', async () => {
  const { dan, rosa, itemId } = await taskForRosa();
  rosa.client.stop();
  await dan.send(complete(itemId));
  await dan.sync();
  expect(rosa.push.scheduled()).toHaveLength(1);

  await (await withAlerts(rosa.device)).sync();
  await pass(7);
  expect(rosa.push.received()).toEqual([]);
  expect(mailTo(rosa)).toEqual([]);
});

test('a phone that loses its permission gives the reminder back, and it is e-mailed', async () => {
  const { rosa } = await taskForRosa();
  rosa.push.allowed = 'denied';
  await rosa.sync();
  await pass(7);
  expect(mailTo(rosa)).toHaveLength(1);
  expect(rosa.push.received()).toEqual([]);
});

test('an open browser shows it and spares the e-mail; a closed one does not', async () => {
  const inBrowser = (rosa) => (rosa.push.platform = 'web');
  const { rosa: closed } = await taskForRosa(inBrowser);
  const { rosa: open } = await taskForRosa(inBrowser);
  closed.client.stop();

  await pass(5);
  await open.sync();
  await pass(2);
  expect(titles(open.push.received())).toEqual(['Pick up Noa']);
  expect([mailTo(open).length, mailTo(closed).length]).toEqual([0, 1]);
});

test('R7: of 180 reminders the soonest 60 are scheduled, once each, over three launches', async () => {
  const { maya, rosa } = await gather(world, now);
  rosa.client.stop();
  const tasks = Array.from({ length: 180 }, (_, index) => ({
    title: `Task ${index}`,
    dueAt: inMinutes(30 * (index + 1)),
    reminderOffsets: [0],
    assigneeIds: [rosa.userId],
  }));
  await maya.send(...tasks.map(addItem).reverse());
  await maya.sync();

  const reports = reportsOf(rosa.device);
  for (let launch = 0; launch < 3; launch += 1) {
    const app = await withAlerts(rosa.device);
    await app.sync();
    app.client.stop();
  }
  expect(titles(rosa.push.scheduled())).toEqual(titles(tasks.slice(0, 60)));
  expect(rosa.push.calls).toHaveLength(60);
  expect(reports.map(({ length }) => length)).toEqual([60]);

  await pass(31);
  await (await withAlerts(rosa.device)).sync();
  expect(titles(rosa.push.scheduled())).toEqual(titles(tasks.slice(1, 61)));
  expect(titles(rosa.push.received())).toEqual(['Task 0']);
  expect(reports.at(-1)).toHaveLength(61);
});
