import { serverNow } from '@pinfolk/app/services/serverTime';
import { thisPhone } from '../simulatedPhone';
import './alerts.css';

const DISPLAY_DURATION_MS = 6000;
const REMINDER_POLL_INTERVAL_MS = 1000;

const tapListeners = new Set();
let pendingReminders = [];
let visibleElement;

/** Draws the notification over the page, as a phone draws it over the app. */
async function showAlert({ title, body, target }) {
  const element = document.createElement('button');
  element.className = 'system-notification';
  element.append(Object.assign(document.createElement('b'), { textContent: title }), body);
  element.addEventListener('click', () => {
    element.remove();
    tapListeners.forEach((listener) => listener(target));
  });

  visibleElement?.remove();
  visibleElement = document.body.appendChild(element);
  setTimeout(() => element.remove(), DISPLAY_DURATION_MS);
}

// Polling the server's time lets the dev panel's clock trigger a reminder.
setInterval(() => {
  const now = serverNow();
  pendingReminders.filter(({ dueAt }) => dueAt <= now).forEach(showAlert);
  pendingReminders = pendingReminders.filter(({ dueAt }) => dueAt > now);
}, REMINDER_POLL_INTERVAL_MS);

/** @type {import('@pinfolk/app/services/device/alerts').Alerts} */
export const alerts = {
  getPermission: async () => thisPhone.conditions().alertPermission ?? 'undetermined',

  async requestPermission() {
    thisPhone.changeConditions({ alertPermission: 'granted' });
    return 'granted';
  },

  showAlert,

  async setReminders(reminders) {
    pendingReminders = reminders;
  },

  async clearAll() {
    pendingReminders = [];
    visibleElement?.remove();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
