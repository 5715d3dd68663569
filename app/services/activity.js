/**
 * An action by another member that causes an alert. It carries ids only, so no alert can disclose a name or a message.
 * @typedef {{ type: 'message' | 'request' | 'acceptance' | 'match', conversationId?: string }} Activity
 */

/**
 * Calls `listener` with each Activity among the realtime events. Returns a function that unsubscribes.
 * @param {import('./realtime').Realtime} realtime
 * @param {(activity: Activity) => void} listener
 */
export function subscribeToActivity(realtime, listener) {
  const unsubscribers = [
    realtime.on('message:new', ({ mine, conversationId }) => {
      if (!mine) listener({ type: 'message', conversationId });
    }),
    realtime.on('request:update', ({ status, incoming, conversationId }) => {
      if (status === 'pending' && incoming) listener({ type: 'request' });
      if (status === 'accepted' && !incoming) listener({ type: 'acceptance', conversationId });
    }),
    realtime.on('match:new', ({ conversationId }) => listener({ type: 'match', conversationId })),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
