import { setServerTime } from '@pinfolk/app/services/serverTime';

const CHANNEL_NAME = 'dev-clock';

const sender = new BroadcastChannel(CHANNEL_NAME);

/** Sends the server's time `now`, an ISO string, to every phone in this browser. */
export const broadcastClockChange = (now) => sender.postMessage(Date.parse(now));

/** Applies each change at once, because the app would otherwise learn of it only from its next response. */
export function subscribeToClockChanges() {
  const receiver = new BroadcastChannel(CHANNEL_NAME);
  receiver.addEventListener('message', ({ data }) => setServerTime(data));
  return () => receiver.close();
}
