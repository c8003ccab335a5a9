// Devices that run the alerts, and the in-memory household that most of these tests start from.
import { randomUUID } from 'node:crypto';

import { startAlerts } from '../../src/lib/alerts/alerts';
import { TestClock } from '../standIns/clock';
import { TestDevice } from '../standIns/device';
import { MemoryServer } from '../standIns/memoryServer';
import { launch } from '../sync/family';

export const MINUTE = 60_000;

/** A time in New York on Monday 11 January 2027, or that many days later. */
export const ny = (time, days = 0) =>
  new Date(Date.parse(`2027-01-11T${time}-05:00`) + days * 1440 * MINUTE).toISOString();

export const titles = (notifications) => notifications.map(({ title }) => title);

/** Another start of the app on this device, or another tab. */
export async function withAlerts(device) {
  const app = await launch(device, [startAlerts]);
  const { session } = app.client;
  return {
    ...app,
    push: device.push,
    alerts: session.extension(startAlerts),
    async prefer(prefs) {
      session.setUser(await session.backend.updateProfile({ prefs }));
      await app.sync();
    },
    async note(itemId, body, fields = {}) {
      const id = randomUUID();
      await app.send({ table: 'notes', op: 'insert', payload: { id, itemId, body, ...fields } });
      await app.sync();
      return id;
    },
  };
}

/** Each report of held reminders that the device makes from now on. */
export function reportsOf(device) {
  const reports = [];
  device.network.intercept.reportDevice = (passOn, report) => {
    reports.push(report.reminders);
    return passOn(report);
  };
  return reports;
}

/** Maya the owner, Dan the copilot and Rosa the helper, each on a phone that follows `now`. */
export async function gather(world, now) {
  const start = async (name) =>
    withAlerts(new TestDevice(world, new TestClock(now)).holding(await world.signUp(name)));
  const maya = await start('Maya');
  const { session } = maya.client;
  const householdId = await session.createHousehold({ name: 'Home', timeZone: 'America/New_York' });
  const invite = async (name, role) => {
    const app = await start(name);
    const { email } = app.client.session.user;
    await session.backend.invite({ householdId, email, role });
    await app.client.session.acceptInvite(await world.inviteToken(email));
    return app;
  };
  const [dan, rosa] = [await invite('Dan', 'copilot'), await invite('Rosa', 'helper')];
  const syncAll = async () => {
    for (const app of [maya, dan, rosa]) await app.sync();
  };
  await syncAll();
  return { maya, dan, rosa, syncAll };
}

/** That family on an in-memory server, at noon. */
export async function familyAtNoon() {
  let now = Date.parse(ny('12:00'));
  const family = await gather(new MemoryServer(() => now), () => now);
  return { ...family, setTime: (instant) => void (now = Date.parse(instant)) };
}
