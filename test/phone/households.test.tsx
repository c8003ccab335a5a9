// Navigation for a user who belongs to two households.
import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../../app/createApp';
import { rootNavigation } from '../../app/routes';
import { TestDevice } from '../standIns/device';
import { MemoryServer } from '../standIns/memoryServer';
import { press, settled, type } from './phone';

let server;
let device;
let client;
let homeId;
let cabinId;
let cabinItemId;

const getRouteNames = () => rootNavigation.getRootState().routes.map(({ name }) => name);

async function runAndSettle(action) {
  await settled(action);
  await settled(() => jest.advanceTimersByTimeAsync(500));
}

const tapCabinNotification = () =>
  runAndSettle(() =>
    device.push.tap({
      householdId: cabinId,
      opens: { screen: 'Item', params: { itemId: cabinItemId } },
    }),
  );

async function startNewItem(title) {
  await press('add-item');
  await press('choice-item');
  await type('item-title', title);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new MemoryServer();
  device = new TestDevice(server).holding(server.signUp('Maya'));
  const App = createApp(device.ports(), (created) => (client = created));
  await client.started;
  const { session } = client;
  cabinId = await session.createHousehold({ name: 'Cabin', timeZone: 'UTC' });
  homeId = await session.createHousehold({ name: 'Home', timeZone: 'UTC' });
  await session.syncNow();
  cabinItemId = randomUUID();
  const payload = { id: cabinItemId, title: 'Firewood' };
  await session.replica(cabinId).send([{ table: 'items', op: 'insert', payload }]);
  await session.syncNow();
  render(<App />);
  await runAndSettle();
});

afterEach(() => client.stop());

test('an editor keeps unsaved text under a notification from another household', async () => {
  await startNewItem('Book the dentist');
  await tapCabinNotification();
  expect(screen.getByTestId('item')).toHaveTextContent(/Firewood/);
  await press('item-back');

  expect(screen.getByTestId('item-title')).toHaveDisplayValue('Book the dentist');
});

test('an editor keeps unsaved text under a web link to another household', async () => {
  await startNewItem('Book the dentist');
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await runAndSettle(() => handleUrl({ url: `https://porch.example.com/item/${cabinItemId}` }));
  expect(screen.getByTestId('item')).toHaveTextContent(/Firewood/);
  await press('item-back');

  expect(screen.getByTestId('item-title')).toHaveDisplayValue('Book the dentist');
});

test('an editor saves to its own household after a notification from another', async () => {
  await startNewItem('Book the dentist');
  await tapCabinNotification();
  await press('item-back');
  await press('item-editor-save');

  expect(server.data.rows.all('items')).toContainEqual(
    expect.objectContaining({ title: 'Book the dentist', householdId: homeId }),
  );
});

test('a household’s screen closes when the membership ends', async () => {
  await runAndSettle(() => rootNavigation.navigate('Household'));
  await runAndSettle(async () => {
    await client.session.backend.deleteHousehold(homeId);
    await client.session.syncNow();
  });

  expect(getRouteNames()).toEqual(['Tabs']);
});

test('a notification tap cancels the open dialog', async () => {
  await press('add-item');
  expect(screen.getByTestId('choose')).toBeOnTheScreen();
  await tapCabinNotification();

  expect(screen.queryByTestId('choose')).toBeNull();
});
