import { App } from '@pinfolk/app/App';
import { render, screen } from '@testing-library/react-native';
import { answerRequests } from './answerRequests';
import { createMemoryAlerts } from './memoryAlerts';
import { createMemoryRealtime } from './memoryRealtime';
import { createMemoryStorage, createMemoryTokenStore } from './memoryStores';

const DEFAULT_PROFILE = {
  id: 'member-1',
  handle: 'Guest-1001',
  email: 'sam@example.com',
  visibility: { displayName: false, photo: false, bio: false, hereFor: false },
  links: [],
  onMap: false,
  broadcastLinks: false,
};

const EmptyView = () => null;
const subscribeToNothing = () => () => {};

async function createSignedInServices(memberId, realtime) {
  const storage = createMemoryStorage();
  await storage.setItem('signedInAs', memberId);
  return {
    apiUrl: 'https://pinfolk.example',
    storage,
    tokenStore: createMemoryTokenStore({ accessToken: 'access', refreshToken: 'refresh' }),
    createRealtime: () => realtime,
    network: { onChange: subscribeToNothing },
    links: { initial: async () => null, onOpen: subscribeToNothing, open: jest.fn(), openSettings: jest.fn() },
    location: { request: async () => 'denied', onPermission: subscribeToNothing, watch: subscribeToNothing },
    share: { shareLink: jest.fn(), shareFile: jest.fn() },
    cache: { clearAll: jest.fn() },
    alerts: createMemoryAlerts(),
    paymentApproval: { requestApproval: jest.fn() },
    cameraPermission: { getStatus: async () => 'granted', requestAccess: async () => 'granted' },
    uploadPart: jest.fn(),
    MapView: EmptyView,
    DatePicker: EmptyView,
    QrCamera: EmptyView,
  };
}

/**
 * Renders the whole app, signed in, on in-memory services, and resolves when the tab bar is shown. Call
 * `jest.useFakeTimers()` in the test file, or the query cache's timers keep the Jest worker alive.
 * @param {object} [options]
 * @param {Parameters<typeof answerRequests>[0]} [options.handlers]
 * @param {object} [options.services] Overrides of the default services.
 * @param {object} [options.me] Overrides of the response to `GET /me`.
 */
export async function renderApp({ handlers, services: serviceOverrides, me } = {}) {
  const profile = { ...DEFAULT_PROFILE, ...me };
  const realtime = createMemoryRealtime();
  const services = { ...(await createSignedInServices(profile.id, realtime)), ...serviceOverrides };
  const requests = answerRequests({
    'GET /me': () => profile,
    'GET /me/inbox-counts': () => ({ unreadMessages: 0, incomingRequests: 0 }),
    ...handlers,
  });

  render(<App services={services} />);
  await screen.findByLabelText('Main');
  return { realtime, services, requests };
}
