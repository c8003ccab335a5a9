import { randomUUID } from 'node:crypto';
import { act, render, waitFor } from '@testing-library/react-native';

import { createApp } from '../../app/createApp';
import { rootNavigation } from '../../app/routes';
import { createClient } from '../../src/auth/client';
import { startAlerts } from '../../src/lib/alerts/alerts';
import { TestDevice } from '../standIns/device';
import { MemoryServer } from '../standIns/memoryServer';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const stack = () => rootNavigation.getRootState()?.routes.map(({ name }) => name);

test('a tap that starts the app opens Item Detail on that day, above the tabs', async () => {
  const server = new MemoryServer();
  const device = new TestDevice(server).holding(server.signUp('Maya'));
  let client = createClient(device.ports(), [startAlerts]);
  await client.started;
  const { session } = client;
  const householdId = await session.createHousehold({ name: 'Home', timeZone: 'UTC' });
  session.setUser(await session.backend.updateProfile({ prefs: { digestTime: '07:30' } }));
  await session.syncNow();
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  const payload = {
    id: randomUUID(),
    title: 'Bins',
    dueAt,
    recurrence: 'FREQ=DAILY',
    reminderOffsets: [0],
  };
  await session.replica(householdId).send([{ table: 'items', op: 'insert', payload }]);
  await session.syncNow();
  client.stop();
  const scheduled = (kind) => device.push.scheduled().filter((each) => each.kind === kind);

  const reminder = scheduled('reminder')[2];
  device.push.tap(reminder);
  const App = createApp(device.ports(), (started) => (client = started));
  render(<App />);
  await waitFor(() => expect(rootNavigation.isReady() && stack()).toEqual(['Tabs', 'Item']), {
    timeout: 60_000,
  });
  expect(rootNavigation.getCurrentRoute().params).toEqual({
    itemId: payload.id,
    day: reminder.at.slice(0, 10),
  });

  await act(async () => device.push.tap(reminder));
  expect(stack()).toEqual(['Tabs', 'Item']);
  await act(async () => device.push.tap(scheduled('digest')[0]));
  expect(rootNavigation.getCurrentRoute().name).toBe('Today');
  client.stop();
});
