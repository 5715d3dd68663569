import { io } from 'socket.io-client';
import { ApiError, unreachable } from './apiError';

/**
 * The live connection of one signed-in member.
 * @typedef {object} Realtime
 * @property {(event: string, listener: (payload: any) => void) => () => void} on Returns a function that removes
 *   `listener`. Besides the server's events there are `disconnect`, and `connect`, after which listeners refetch.
 * @property {(event: string, payload: object) => Promise<any>} send Resolves with the acknowledgement, or rejects with
 *   an ApiError.
 * @property {() => void} open Connects now, unless already connected.
 * @property {() => void} close
 */

const ACK_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 20_000;
const MAX_RENEWAL_DELAY_MS = 60_000;

// socket.io reads `extraHeaders` at every handshake, so a getter supplies the current token.
const createHeaderAuthOptions = (getToken) => ({
  extraHeaders: {
    get Authorization() {
      return `Bearer ${getToken()}`;
    },
  },
});

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {ReturnType<typeof import('./session').createSession>} options.session
 * @param {(getToken: () => string) => object} [options.createAuthOptions] Returns the socket.io options that carry the
 *   access token. The default sends it as a bearer header.
 * @returns {Realtime}
 */
export function createSocketRealtime({ apiUrl, session, createAuthOptions = createHeaderAuthOptions }) {
  let handshakeToken;
  let rejectionCount = 0;
  let renewalTimer;
  let isOpen = false;

  function getHandshakeToken() {
    handshakeToken = session.accessToken();
    return handshakeToken;
  }

  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    ...createAuthOptions(getHandshakeToken),
  });

  async function reconnectWithNewToken() {
    await Promise.allSettled([session.renew(handshakeToken)]);
    if (isOpen) socket.connect();
  }

  // socket.io reconnects by itself after a network failure, but not after the server rejects or closes the socket.
  function scheduleRenewal() {
    clearTimeout(renewalTimer);
    renewalTimer = setTimeout(reconnectWithNewToken, Math.min(MAX_RENEWAL_DELAY_MS, 250 * 4 ** rejectionCount));
    rejectionCount += 1;
  }

  function handleConnectionLoss() {
    if (!isOpen) return;
    if (socket.active) session.checkConnection();
    else scheduleRenewal();
  }

  async function emitWithTimeout(event, payload) {
    try {
      return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
    } catch {
      // After a change of network a dead socket still reports `connected`. Closing its transport starts a reconnection.
      if (socket.connected) socket.io.engine.close();
      session.checkConnection();
      throw unreachable();
    }
  }

  socket.on('connect', () => (rejectionCount = 0));
  socket.on('disconnect', handleConnectionLoss).on('connect_error', handleConnectionLoss);

  return {
    on(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },

    async send(event, payload) {
      const response = await emitWithTimeout(event, payload);
      if (response.error) throw new ApiError(400, response.error);
      return response;
    },

    open() {
      isOpen = true;
      // Disconnecting first cancels any backoff delay.
      if (!socket.connected) socket.disconnect().connect();
    },

    close() {
      isOpen = false;
      clearTimeout(renewalTimer);
      socket.disconnect();
    },
  };
}
