/**
 * An in-memory emitter with the socket's event names. The test acts as the server: `emit` delivers an event to the app,
 * `handle` sets the acknowledgement of an event from the app, and `sent` records those events.
 * @returns {import('@pinfolk/app/services/realtime').Realtime}
 */
export function createMemoryRealtime() {
  const subscriptions = new Set();
  const handlers = new Map();
  const sent = [];
  let isConnected = false;

  function emit(event, payload) {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) subscription.listener(payload);
    }
  }

  return {
    sent,
    emit,
    handle: (event, handler) => handlers.set(event, handler),

    on(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    async send(event, payload) {
      sent.push({ event, payload });
      return (await handlers.get(event)?.(payload)) ?? {};
    },

    open() {
      if (isConnected) return;
      isConnected = true;
      emit('connect');
    },

    close() {
      isConnected = false;
    },
  };
}
