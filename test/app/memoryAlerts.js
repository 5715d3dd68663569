/**
 * Keeps what it is asked to show in `shown` and `reminders`, and `tap` taps one.
 * @returns {import('@pinfolk/app/services/device/alerts').Alerts}
 */
export function createMemoryAlerts(permission = 'granted') {
  const listeners = new Set();
  const alerts = {
    shown: [],
    reminders: [],
    tap: ({ subject }) => listeners.forEach((listener) => listener(subject)),

    permission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    show: async (alert) => void alerts.shown.push(alert),
    setReminders: async (reminders) => void Object.assign(alerts, { reminders }),
    clear: async () => void Object.assign(alerts, { shown: [], reminders: [] }),
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return alerts;
}
