import { subscribeToActivity } from '@pinfolk/app/services/activity';

/**
 * A PushChannel fed by the socket's events, so it delivers only while the app is running.
 * @type {import('@pinfolk/app/services/pushChannel').CreatePushChannel}
 */
export function createLocalPushChannel({ realtime }) {
  const listeners = new Set();
  let unsubscribe;

  return {
    async register() {
      unsubscribe ??= subscribeToActivity(realtime, (activity) => listeners.forEach((listener) => listener(activity)));
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async unregister() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
