/**
 * An in-memory Alerts service. Tests read `shownAlerts` and `reminders`, and call `tapAlert` with one of their items.
 * @param {import('@pinfolk/app/services/device/alerts').AlertPermission} [initialPermission]
 * @returns {import('@pinfolk/app/services/device/alerts').Alerts}
 */
export function createMemoryAlerts(initialPermission = 'granted') {
  const tapListeners = new Set();
  let permission = initialPermission;

  return {
    shownAlerts: [],
    reminders: [],
    tapAlert: ({ target }) => tapListeners.forEach((listener) => listener(target)),

    getPermission: async () => permission,

    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },

    async showAlert(alert) {
      this.shownAlerts.push(alert);
    },

    async setReminders(reminders) {
      this.reminders = reminders;
    },

    async clearAll() {
      this.shownAlerts = [];
      this.reminders = [];
    },

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
