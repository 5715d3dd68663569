import { io } from 'socket.io-client';
import { ApiError, unreachable } from './apiError';

/**
 * The live connection of one signed-in member.
 * @typedef {object} Realtime
 * @property {(event: string, listener: (payload: any) => void) => () => void} on Gives a function that stops listening.
 *   Besides the server's events there are `disconnect`, and `connect`: the cue to catch up.
 * @property {(event: string, payload: object) => Promise<any>} send Gives the acknowledgement, or rejects with an ApiError.
 * @property {() => void} open Connects now, unless already connected.
 * @property {() => void} close
 */

const ACK_TIMEOUT_MS = 10_000;
const LONGEST_WAIT_MS = 20_000;

/**
 * @param {{ apiUrl: string, session: ReturnType<typeof import('./session').createSession> }} options
 * @returns {Realtime}
 */
export function createSocketRealtime({ apiUrl, session }) {
  let offeredToken;
  let refusals = 0;
  let retry;
  let wanted = false;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: LONGEST_WAIT_MS,
    auth: (send) => send({ token: (offeredToken = session.accessToken()) }),
  });

  // socket.io backs off by itself after a lost connection, but gives up when the server itself says no.
  function retryWithNewToken() {
    clearTimeout(retry);
    retry = setTimeout(
      async () => {
        await Promise.allSettled([session.renew(offeredToken)]);
        if (wanted) socket.connect();
      },
      Math.min(LONGEST_WAIT_MS * 3, 250 * 4 ** refusals++),
    );
  }

  function recover() {
    if (!wanted) return;
    if (socket.active) session.checkConnection();
    else retryWithNewToken();
  }

  socket.on('connect', () => (refusals = 0));
  socket.on('disconnect', recover).on('connect_error', recover);

  return {
    on(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },

    async send(event, payload) {
      const answer = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(() => {
          session.checkConnection();
          throw unreachable();
        });
      if (answer.error) throw new ApiError(400, answer.error);
      return answer;
    },

    open() {
      wanted = true;
      // Closing first cuts short any wait that the backoff is in.
      if (!socket.connected) socket.disconnect().connect();
    },

    close() {
      wanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}
