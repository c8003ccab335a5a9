import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { rootNavigation } from '../../app/routes';
import { at, press, settled, startFamily, type } from './phone';

let family;
let complaints;

beforeEach(async () => {
  jest.useFakeTimers();
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  family = await startFamily();
});

afterEach(() => {
  const logged = complaints.flatMap((spy) => spy.mock.calls);
  complaints.forEach((spy) => spy.mockRestore());
  expect(logged).toEqual([]);
});

test('Sign in takes an address and a code, and opens Today', async () => {
  await family.openApp(null);
  await type('sign-in-email', 'maya');
  await press('sign-in-submit');
  expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
  await type('sign-in-email', 'Maya@example.com ');
  await press('sign-in-submit');
  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  await type('sign-in-code', '123 456');
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('Sign in finds the code in a pasted subject line', async () => {
  await family.openApp(null);
  await type('sign-in-email', 'maya@example.com');
  await press('sign-in-submit');
  await type('sign-in-code', '123456 is your Porchnote code');
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('Accept Invite joins the household and opens its Today', async () => {
  const token = await family.createInviteFromSam('maya@example.com');
  await family.openApp(family.mayaId);
  await settled(() => rootNavigation.navigate('AcceptInvite', { token }));
  await press(await screen.findByTestId('invitation-accept'));
  expect(screen.getByTestId('today')).toHaveTextContent(/Next door/);
});

test.each([
  ['Setup', 'setup'],
  ['Profile', 'profile'],
  ['Password', 'password'],
  ['Notifications', 'notifications'],
  ['Unsent', 'unsent'],
])('%s renders', async (routeName, testId) => {
  await family.openApp(family.mayaId);
  await settled(() => rootNavigation.navigate(routeName));
  expect(screen.getByTestId(testId)).toBeOnTheScreen();
});

test('Today shows an item as it arrives, and ticks it off', async () => {
  await family.openApp(family.mayaId);
  await settled(() => family.insert('items', { title: 'Bins out', dueAt: at('19:00') }));
  expect(await screen.findByText('Bins out')).toBeOnTheScreen();
  await press('item-check');
  expect(screen.getByTestId('item-check')).toBeChecked();
  expect(family.onServer('occurrences')).toMatchObject([{ completedBy: family.mayaId }]);
});

test('Calendar turns the month and lists a day’s items', async () => {
  await family.insert('items', { title: 'Dentist', dueAt: at('09:00', '2027-04-20') });
  await family.openApp(family.mayaId);
  await press('tab-calendar');
  await press('calendar-next');
  expect(screen.queryByText('Dentist')).toBeNull();
  await press('day-2027-04-20');
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
});

test('Lists shows the categories, and finds an item by a word in its notes', async () => {
  const itemId = await family.insert('items', { title: 'Lunch' });
  await family.insert('notes', { itemId, body: 'Purée at noon' });
  await family.openApp(family.mayaId);
  await press('tab-lists');
  expect(screen.getByText('Meals')).toBeOnTheScreen();
  await type('lists-search', 'puree');
  expect(screen.getByTestId('search-result')).toHaveTextContent(/Lunch.*Purée at noon/);
});

test('Item Detail takes a helper’s note and completion offline, and sends them later', async () => {
  const { samId } = family;
  await family.insert('items', { title: 'Pharmacy', dueAt: at('18:00'), assigneeIds: [samId] });
  const { network } = await family.openApp(samId);
  await press('item-open');
  expect(screen.queryByTestId('item-edit')).toBeNull();
  await settled(() => network.setOnline(false));
  await type('note-input', 'They only had half.');
  await press('note-send');
  await press('item-check');
  expect(screen.getByTestId('note')).toHaveTextContent(/Waiting to send/);
  expect(family.onServer('notes')).toEqual([]);

  await settled(() => network.setOnline(true));
  expect(screen.getByTestId('note')).not.toHaveTextContent(/Waiting to send/);
  expect(family.onServer('notes')).toMatchObject([{ body: 'They only had half.' }]);
  expect(family.onServer('occurrences')).toMatchObject([{ completedBy: samId }]);
});

test('Item Editor saves an assigned task, with a time from the system’s picker', async () => {
  await family.openApp(family.mayaId);
  await press('add-item');
  await press('choice-item');
  await type('item-title', 'Collect Noa');
  await press('item-today');
  await press('item-time');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await settled(() => picker.onValueChange({}, new Date(2027, 2, 10, 18, 30)));
  if (Platform.OS === 'ios') await press('item-time-done');
  await press(`item-assignee-${family.samId}`);
  await press('item-editor-save');
  expect(screen.getByTestId('item')).toHaveTextContent(/Collect Noa/);
  expect(family.onServer('items')).toMatchObject([
    { title: 'Collect Noa', dueAt: at('18:30'), assigneeIds: [family.samId] },
  ]);
});

test('Briefing opens from the sitter’s Today, and takes their “Got it”', async () => {
  const itemId = await family.insert('items', {
    kind: 'event',
    title: 'Date night',
    startAt: at('18:30'),
    endAt: at('23:00'),
    assigneeIds: [family.samId],
  });
  await family.insert('caregiverInfo', { itemId, emergencyNote: 'Auto-injector in the hall.' });
  await family.openApp(family.samId);
  await press('today-briefing');
  expect(screen.getByTestId('briefing-emergency')).toHaveTextContent(/Auto-injector in the hall/);
  await press('got-it');
  expect(family.onServer('briefingReads')).toMatchObject([{ itemId, userId: family.samId }]);
});

test('Settings invites a helper, changes the time zone and signs out', async () => {
  await family.openApp(family.mayaId);
  await press('tab-settings');
  await press('settings-members');
  await press('members-invite');
  await type('invite-email', 'gran@example.com');
  await press('invite-send');
  expect(screen.getByTestId('invited-gran@example.com')).toHaveTextContent(/Helper/);
  await press('members-back');

  await press('settings-household');
  await press('household-zone');
  await type('zones-search', 'kolkata');
  await press('zone-Asia/Calcutta');
  await press('confirm-yes');
  expect(family.onServer('households')).toMatchObject([{ timeZone: 'Asia/Calcutta' }]);
  await press('household-back');

  await press('account-sign-out');
  await press('confirm-yes');
  expect(screen.getByTestId('sign-in-email')).toBeOnTheScreen();
});
