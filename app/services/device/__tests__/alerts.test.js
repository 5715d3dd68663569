import { after, DAY, HOUR } from '@pinfolk/common/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { serverNow, setServerTime } from '../../serverTime';
import { alerts } from '../alerts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const TARGET = { screen: 'Chat', params: { conversationId: 'c1' } };
const ALERT = { id: 'chat-c1', title: 'New message', body: 'Tap to read it.', target: TARGET };
const TAP_RESPONSE = { notification: { request: { content: { data: { target: TARGET } } } } };

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('a notification that arrives in the foreground is shown', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await alerts.getPermission()).toBe(expected);
});

test('requestPermission creates the notification channels on Android only', async () => {
  await alerts.requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['activity', 'reminders'] : []);
});

test('showAlert schedules an immediate notification that carries its target', async () => {
  await alerts.showAlert(ALERT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'chat-c1',
    content: { title: 'New message', body: 'Tap to read it.', sound: true, data: { target: TARGET } },
    trigger: { channelId: 'activity' },
  });
});

test("setReminders measures the delay in server time when the phone's clock is a day slow", async () => {
  setServerTime(Date.now() + DAY);

  await alerts.setReminders([{ ...ALERT, dueAt: after(serverNow(), HOUR) }]);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'timeInterval', seconds: 3600, channelId: 'reminders' });
});

test('clearAll runs after a setReminders that is still in flight', async () => {
  await Promise.all([alerts.setReminders([{ ...ALERT, dueAt: after(serverNow(), HOUR) }]), alerts.clearAll()]);

  expect(getLastCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
    getLastCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test('onTap reports a tap while the app runs', () => {
  const listener = jest.fn();
  alerts.onTap(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('onTap reports and consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();

  alerts.onTap(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
