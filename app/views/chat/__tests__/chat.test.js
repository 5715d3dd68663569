import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/renderApp';
import { unreachable } from '../../../services/apiError';
import { Bubble } from '../Bubble';
import { PeerAvatar } from '../PeerAvatar';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// These wrappers record which rows render.
jest.mock('../Bubble', () => ({ Bubble: jest.fn(jest.requireActual('../Bubble').Bubble) }));
jest.mock('../PeerAvatar', () => ({ PeerAvatar: jest.fn(jest.requireActual('../PeerAvatar').PeerAvatar) }));

const SENT_AT = '2020-01-01T12:00:00.000Z';

const createMessage = (seq, fields) => ({
  id: `id-${seq}`,
  conversationId: 'Ada',
  seq,
  body: `body ${seq}`,
  mine: false,
  sentAt: SENT_AT,
  ...fields,
});

const createConversation = (name) => ({
  id: name,
  source: 'map',
  peer: { id: name, handle: name },
  unread: 0,
  activeAt: SENT_AT,
});

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(50));
const getVisibleBodies = () => screen.getAllByHintText(/^From /).map((text) => text.props.children);
const getSentPayloads = ({ sent }, event) =>
  sent.filter((frame) => frame.event === event).map(({ payload }) => payload);

async function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

async function emitEvent(realtime, event, payload) {
  act(() => realtime.emit(event, payload));
  await flushUpdates();
}

async function submitMessage(body) {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  await pressByLabel('Send');
}

/** Opens the Chats tab. A test can append to `storedMessages`, which the thread route serves. */
async function renderChatList({ storedMessages = [], services } = {}) {
  const handlers = {
    'GET /conversations': () => ({ items: ['Ben', 'Cy', 'Ada'].map(createConversation) }),
    'GET /conversations/Ada': () => createConversation('Ada'),
    'GET /conversations/Ada/messages': ({ params }) => ({ items: storedMessages.slice(params?.since) }),
  };
  const app = await renderApp({ handlers, services });
  await pressByLabel('Chats');
  return app;
}

async function renderThread(options) {
  const app = await renderChatList(options);
  await pressByLabel(/^Ada,/);
  return app;
}

async function renderThreadWithFailedMessage(options) {
  const app = await renderThread(options);
  app.realtime.handle('message:send', () => Promise.reject(unreachable()));
  await submitMessage('hi');
  return app;
}

afterEach(() => focusManager.setFocused(undefined));

describe('receiving', () => {
  test('a live message after a gap fetches the missed messages, once each', async () => {
    const storedMessages = [createMessage(1)];
    const { realtime } = await renderThread({ storedMessages });
    storedMessages.push(...[2, 3, 4, 5].map((seq) => createMessage(seq)));
    await emitEvent(realtime, 'message:new', createMessage(5));
    expect(getVisibleBodies().sort()).toEqual(['body 1', 'body 2', 'body 3', 'body 4', 'body 5']);
  });

  test('a message received in the background is delivered but not read', async () => {
    const { realtime } = await renderThread();
    act(() => focusManager.setFocused(false));
    await emitEvent(realtime, 'message:new', createMessage(1));
    expect(realtime.sent).toEqual([{ event: 'message:delivered', payload: { conversationId: 'Ada', seq: 1 } }]);
  });

  test('a message received while scrolled back is not read', async () => {
    const { realtime } = await renderThread();
    const nativeEvent = {
      contentOffset: { x: 0, y: 0 },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 800 },
    };
    fireEvent.scroll(screen.getByLabelText('Messages'), { nativeEvent });
    await emitEvent(realtime, 'message:new', createMessage(1));
    expect(getSentPayloads(realtime, 'message:read')).toEqual([]);
  });

  test('a message received in view is read', async () => {
    const { realtime } = await renderThread();
    await emitEvent(realtime, 'message:new', createMessage(1));
    expect(getSentPayloads(realtime, 'message:read')).toEqual([{ conversationId: 'Ada', seq: 1 }]);
  });

  test('a new message raises the tab badge with no request', async () => {
    const { realtime, requests } = await renderChatList();
    const requestCount = requests.length;
    await emitEvent(realtime, 'message:new', createMessage(1));
    expect(screen.getByLabelText('Chats, 1 new')).toBeOnTheScreen();
    expect(requests).toHaveLength(requestCount);
  });
});

describe('a failed message', () => {
  test('is retried with its original clientId', async () => {
    const { realtime } = await renderThreadWithFailedMessage();
    realtime.handle('message:send', (payload) => ({ message: createMessage(1, { ...payload, mine: true }) }));
    await pressByLabel('Retry');
    const [firstAttempt, secondAttempt] = getSentPayloads(realtime, 'message:send');
    expect(secondAttempt).toEqual(firstAttempt);
    expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
  });

  test('is shown once when only its acknowledgement was lost', async () => {
    const storedMessages = [];
    const { realtime } = await renderThreadWithFailedMessage({ storedMessages });
    storedMessages.push(createMessage(1, { ...getSentPayloads(realtime, 'message:send')[0], mine: true }));
    await emitEvent(realtime, 'connect');
    expect(getVisibleBodies()).toEqual(['hi']);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('survives a restart', async () => {
    const { services } = await renderThreadWithFailedMessage();
    screen.unmount();
    await renderThread({ services: { storage: services.storage } });
    expect(getVisibleBodies()).toEqual(['hi']);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  const storedMessages = [1, 2, 3, 4].map((seq) => createMessage(seq));

  test('typing renders no message', async () => {
    await renderThread({ storedMessages });
    Bubble.mockClear();
    fireEvent.changeText(screen.getByLabelText('Message'), 'hello');
    await flushUpdates();
    expect(Bubble).not.toHaveBeenCalled();
  });

  test('a new message renders only itself and the row that loses its timestamp', async () => {
    const { realtime } = await renderThread({ storedMessages });
    Bubble.mockClear();
    await emitEvent(realtime, 'message:new', createMessage(5));
    expect(Bubble.mock.calls.map(([props]) => props.body).sort()).toEqual(['body 4', 'body 5']);
  });

  test('a new message renders only its own row of the chat list', async () => {
    const { realtime } = await renderChatList();
    PeerAvatar.mockClear();
    await emitEvent(realtime, 'message:new', createMessage(1));
    expect(PeerAvatar.mock.calls.map(([props]) => props.peer.handle)).toEqual(['Ada']);
  });
});
