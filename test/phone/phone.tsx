// The whole app on a stand-in phone, in a family whose server is in memory.
import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApp } from '../../app/createApp';
import { createClient } from '../../src/auth/client';
import { TestClock } from '../standIns/clock';
import { TestDevice } from '../standIns/device';
import { MemoryServer } from '../standIns/memoryServer';

export const TODAY = '2027-03-10';
export const at = (time, day = TODAY) => `${day}T${time}:00.000Z`;

const clients = [];
afterEach(() => clients.splice(0).forEach((client) => client.stop()));

/** The stand-ins answer through promises alone, so one turn of the event loop settles them. */
export const settled = (action = () => {}) =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });

async function fire(target, event, ...args) {
  fireEvent(typeof target === 'string' ? screen.getByTestId(target) : target, event, ...args);
  await settled();
  await settled(() => jest.advanceTimersByTimeAsync(500));
}

export const press = (target) => fire(target, 'press');
export const type = (target, text) => fire(target, 'changeText', text);

async function renderApp(device) {
  const App = createApp(device.ports(), (client) => clients.push(client));
  render(<App />);
  await settled();
  await settled(() => jest.advanceTimersByTimeAsync(500));
  return device;
}

/** Maya's household at five in the afternoon, with Sam as its helper. */
export async function startFamily() {
  const started = Date.now();
  const now = () => Date.parse(at('17:00')) + Date.now() - started;
  const server = new MemoryServer(now);
  const deviceOf = (userId) => {
    const device = new TestDevice(server, new TestClock(now));
    device.push.platform = Platform.OS;
    return userId ? device.holding(server.startSession(userId)) : device;
  };
  const sessionOf = async (userId) => {
    const client = createClient(deviceOf(userId).ports());
    clients.push(client);
    await client.started;
    return client.session;
  };

  const maya = await sessionOf(server.fixedUser.id);
  const sam = await sessionOf(server.signUp('Sam').user.id);
  const householdId = await maya.createHousehold({ name: 'Home', timeZone: 'UTC' });
  await maya.backend.invite({ householdId, email: sam.user.email, role: 'helper' });
  await sam.acceptInvite(server.inviteToken(sam.user.email));
  await maya.syncNow();

  return {
    mayaId: maya.user.id,
    samId: sam.user.id,
    onServer: (table) => server.data.rows.all(table),
    /** Maya adds a row from another device. */
    async insert(table, fields) {
      const payload = { id: randomUUID(), ...fields };
      await maya.replica(householdId).send([{ table, op: 'insert', payload }]);
      await maya.syncNow();
      return payload.id;
    },
    /** Returns the token of a new invite to a household that Sam owns. */
    async createInviteFromSam(email) {
      const otherHouseholdId = await sam.createHousehold({ name: 'Next door', timeZone: 'UTC' });
      await sam.backend.invite({ householdId: otherHouseholdId, email, role: 'helper' });
      return server.inviteToken(email);
    },
    openApp: (userId) => renderApp(deviceOf(userId)),
    /** Stops the most recently opened app, and starts another on the same `device`. */
    restartApp(device) {
      screen.unmount();
      clients.pop().stop();
      return renderApp(device);
    },
  };
}
