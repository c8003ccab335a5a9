// The calls that the phone's gateway and background sync make to Expo's modules.
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { syncInBackground } from '../../src/lib/device/backgroundSync';
import { devicePush } from '../../src/lib/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const expo = jest.mocked(Notifications);
const NOW = Date.parse('2027-01-11T17:00:00Z');
const reminder = {
  id: 'reminder-1',
  kind: 'reminder',
  at: '2027-01-11T17:05:00.000Z',
  title: 'Bins',
  body: 'Today, 12:15 PM',
  householdId: 'home',
  itemIds: ['bins'],
  opens: { screen: 'Item', params: { itemId: 'bins' } },
};

async function requestFor(push, notification) {
  await push.scheduleLocal(notification);
  return expo.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

test('notifications show while the app is open, and nothing is asked at launch', async () => {
  devicePush();
  const [handler] = expo.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (answer, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(answer);
  expect(await devicePush().permission()).toBe(expected);
});

test('a refused prompt reports denied, and on Android the channels come before it', async () => {
  let channels;
  expo.requestPermissionsAsync.mockImplementation(async () => {
    channels = expo.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: false, canAskAgain: true };
  });
  expect(await devicePush().register('maya', Platform.OS)).toBe('denied');
  expect(channels).toEqual(
    Platform.OS === 'android' ? ['reminder', 'digest', 'news', 'urgent'] : [],
  );
});

test('a reminder is scheduled under its own id, and never for a moment that may have passed', async () => {
  const push = devicePush();
  expect(await requestFor(push, reminder)).toMatchObject({
    identifier: 'reminder-1',
    content: { title: 'Bins', body: 'Today, 12:15 PM', sound: true },
    trigger: { type: 'date', date: Date.parse(reminder.at), channelId: 'reminder' },
  });
  const triggerIn = async (ms) =>
    (await requestFor(push, { ...reminder, at: new Date(NOW + ms).toISOString() })).trigger;
  expect(await triggerIn(300)).toMatchObject({ date: NOW + 2000 });
  expect(await triggerIn(0)).toEqual({ channelId: 'reminder' });
});

test('what the system holds reads back as it was given, and can be taken away', async () => {
  const push = devicePush();
  const request = await requestFor(push, reminder);
  const groupSummary = { identifier: 'summary', content: { data: null } };
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expo.getPresentedNotificationsAsync.mockResolvedValue([{ request }, { request: groupSummary }]);
  expect([await push.pending(), await push.delivered()]).toEqual([[reminder], [reminder]]);

  await push.cancel('one');
  await push.dismiss('other');
  expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['one']]);
  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['other']]);
});

test('the tap that started the app is heard and cleared, and so is a later one', async () => {
  const push = devicePush();
  const tapOn = async (id) => ({
    notification: { request: await requestFor(push, { ...reminder, id }) },
  });
  const remove = jest.fn();
  expo.getLastNotificationResponse.mockReturnValue(await tapOn('cold'));
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const opened = [];
  const stop = push.onOpen(({ id }) => opened.push(id));
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](await tapOn('warm'));
  stop();
  expect(opened).toEqual(['cold', 'warm']);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});

test('the background task syncs, and says whether that worked', async () => {
  jest.mocked(BackgroundTask.registerTaskAsync).mockResolvedValue();
  const syncNow = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Offline'));
  syncInBackground({ started: Promise.resolve(), session: { syncNow } });

  const [name, task] = jest.mocked(defineTask).mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  expect([await task(), await task()]).toEqual([Success, Failed]);
});
