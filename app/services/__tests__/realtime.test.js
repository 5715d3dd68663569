const OPEN_PACKET = '0{"sid":"engine","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';
const ACCEPT_PACKET = '40{"sid":"socket"}';
const REJECT_PACKET = '44{"message":"Please sign in again"}';

let webSockets;

/** Has the constructor of React Native's WebSocket, which takes headers. */
class FakeWebSocket {
  constructor(_url, _protocols, { headers }) {
    this.authorization = headers.Authorization;
    webSockets.push(this);
  }
  send() {}
  close() {}
}

// socket.io-client reads these on import. Its single-file build has the transport that Metro bundles, not Node's.
globalThis.WebSocket = FakeWebSocket;
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
jest.mock('socket.io-client', () => jest.requireActual('socket.io-client/dist/socket.io.js'));
jest.useFakeTimers();
const { createSocketRealtime } = require('../realtime');

/** Opens a connection, and answers its handshake with `responsePacket`. */
async function openRealtime(responsePacket) {
  let token = 'first';
  const session = { accessToken: () => token, renew: () => (token = 'renewed'), checkConnection: jest.fn() };
  const realtime = createSocketRealtime({ apiUrl: 'https://pinfolk.example', session });
  realtime.open();
  webSockets[0].onopen();
  for (const data of [OPEN_PACKET, responsePacket]) {
    webSockets[0].onmessage({ data });
    await jest.advanceTimersByTimeAsync(0);
  }
  return realtime;
}

beforeEach(() => {
  jest.clearAllTimers();
  webSockets = [];
});

test('the handshake carries the access token as a bearer header', async () => {
  await openRealtime(ACCEPT_PACKET);

  expect(webSockets).toMatchObject([{ authorization: 'Bearer first' }]);
});

test('a rejected handshake is repeated with a renewed token', async () => {
  await openRealtime(REJECT_PACKET);
  await jest.advanceTimersByTimeAsync(1000);

  expect(webSockets).toMatchObject([{ authorization: 'Bearer first' }, { authorization: 'Bearer renewed' }]);
});

test('an acknowledgement timeout replaces the connection', async () => {
  const realtime = await openRealtime(ACCEPT_PACKET);
  await Promise.allSettled([realtime.send('message:send', {}), jest.advanceTimersByTimeAsync(15_000)]);

  expect(webSockets).toHaveLength(2);
});
