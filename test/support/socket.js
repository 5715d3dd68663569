import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/** Opens a member's socket. It keeps what it hears, so a test can ask for an event after causing it. */
export async function connectSocket(url, token, seen = []) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  const unread = [];
  socket.onAny((event, payload) => {
    unread.push({ event, payload });
    seen.push(JSON.stringify(payload));
  });
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  return {
    /** Sends an event and gives its acknowledgement. */
    async send(event, payload) {
      const answer = await socket.timeout(20_000).emitWithAck(event, payload);
      seen.push(JSON.stringify(answer));
      return answer;
    },

    /** Takes the oldest unread event of this name that matches, waiting for one if need be. */
    async next(event, matches = () => true) {
      const frame = await waitUntil(
        () => unread.find((heard) => heard.event === event && matches(heard.payload)),
        event,
      );
      unread.splice(unread.indexOf(frame), 1);
      return frame.payload;
    },

    unread: (event) => unread.filter((heard) => heard.event === event).map((heard) => heard.payload),
    closed: () => waitUntil(() => socket.disconnected, 'the socket to close'),
    close: () => socket.close(),
  };
}
