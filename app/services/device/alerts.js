import { SECOND } from '@pinfolk/common/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { serverNow } from '../serverTime';

/**
 * The screen that tapping an alert opens.
 * @typedef {{ screen: string, params: object }} AlertTarget
 */

/**
 * A notification. One with the same `id` replaces it.
 * @typedef {{ id: string, title: string, body: string, target: AlertTarget }} Alert
 */

/** @typedef {'undetermined' | 'granted' | 'denied'} AlertPermission */

/**
 * The phone's local notifications.
 * @typedef {object} Alerts
 * @property {() => Promise<AlertPermission>} getPermission
 * @property {() => Promise<AlertPermission>} requestPermission
 * @property {(alert: Alert) => Promise<void>} showAlert
 * @property {(reminders: (Alert & { dueAt: Date })[]) => Promise<void>} setReminders Replaces all scheduled reminders.
 *   `dueAt` is in server time.
 * @property {() => Promise<void>} clearAll Removes every scheduled and every displayed notification.
 * @property {(listener: (target: AlertTarget) => void) => () => void} onTap Also reports a tap that launched the app.
 *   Returns a function that removes `listener`.
 */

const ANDROID_CHANNEL_NAMES = { activity: 'Messages and requests', reminders: 'Event reminders' };

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  for (const [channelId, name] of Object.entries(ANDROID_CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

// Android 13 reports the status 'denied' before the first request, so `canAskAgain` tells the two apart.
function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const scheduleAlert = ({ id, title, body, target }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });

let lastWrite = Promise.resolve();

/** Runs writes in order, so that a `setReminders` in flight cannot schedule anything after a later `clearAll`. */
function enqueueWrite(write) {
  lastWrite = lastWrite.then(write, write);
  return lastWrite;
}

async function replaceReminders(reminders) {
  await createAndroidChannels();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    // An interval is right even when the phone's clock is wrong. iOS rejects one that is not positive.
    const seconds = Math.max(1, Math.round((reminder.dueAt - serverNow()) / SECOND));
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await scheduleAlert(reminder, { type, seconds, channelId: 'reminders' });
  }
}

async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

/** @type {Alerts} */
export const alerts = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async showAlert(alert) {
    await createAndroidChannels();
    await scheduleAlert(alert, { channelId: 'activity' });
  },

  setReminders: (reminders) => enqueueWrite(() => replaceReminders(reminders)),

  clearAll: () => enqueueWrite(clearNotifications),

  onTap(listener) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data.target);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
