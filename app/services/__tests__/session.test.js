import { answerRequests, NO_ANSWER, refusal } from '../../../test/app/answerRequests';
import { createMemoryAlerts } from '../../../test/app/memoryAlerts';
import { createMemoryStorage, createMemoryTokenStore } from '../../../test/app/memoryStores';
import { createSession } from '../session';

const OLD = { accessToken: 'old', refreshToken: 'old-refresh' };
const NEW = { accessToken: 'new', refreshToken: 'new-refresh' };

const onlyWithNewToken = ({ token }) =>
  token === NEW.accessToken ? { id: 'ada' } : refusal(401, 'Please sign in again');

async function launch(handlers, { freshInstall } = {}) {
  const made = answerRequests(handlers);
  const storage = createMemoryStorage();
  const tokenStore = createMemoryTokenStore(OLD);
  if (!freshInstall) await storage.setItem('signedInAs', 'ada');
  const alerts = createMemoryAlerts();
  const cache = { clearAll: jest.fn() };
  const session = createSession({ apiUrl: 'https://pinfolk.example', storage, tokenStore, alerts, cache });
  await session.restore();
  return {
    session,
    storage,
    tokenStore,
    alerts,
    cache,
    count: (request) => made.filter((other) => other === request).length,
  };
}

test('five calls that get 401 together share one refresh, and all succeed', async () => {
  const { session, tokenStore, count } = await launch({ 'GET /me': onlyWithNewToken, 'POST /auth/refresh': () => NEW });

  const answers = await Promise.all(Array.from({ length: 5 }, () => session.api.get('/me')));

  expect(answers).toEqual(Array(5).fill({ id: 'ada' }));
  expect(count('POST /auth/refresh')).toBe(1);
  expect(await tokenStore.load()).toEqual(NEW);
});

test('a lost refresh reply signs nobody out', async () => {
  const replies = [NO_ANSWER, NEW];
  const { session } = await launch({ 'GET /me': onlyWithNewToken, 'POST /auth/refresh': () => replies.shift() });

  await expect(session.api.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
  await expect(session.api.get('/me')).resolves.toEqual({ id: 'ada' });
});

test('a refused refresh signs out, and nothing of the account stays on the phone', async () => {
  const { session, storage, tokenStore } = await launch({
    'GET /me': onlyWithNewToken,
    'POST /auth/refresh': onlyWithNewToken,
  });
  const account = session.account();
  await account.storage.setItem('tickets', 'kept');

  await expect(session.api.get('/me')).rejects.toMatchObject({ status: 401 });
  await account.storage.setItem('tickets', 'a late write');

  expect([session.account(), await tokenStore.load(), await storage.getAllKeys()]).toEqual([null, null, []]);
});

test('a fresh install starts signed out, though the keychain kept its tokens', async () => {
  const { session, tokenStore } = await launch({}, { freshInstall: true });

  expect([session.account(), await tokenStore.load()]).toEqual([null, null]);
});

test('a read is retried twice, and a write or a refusal never', async () => {
  const { session, count } = await launch({
    'GET /tickets': () => NO_ANSWER,
    'POST /orders': () => NO_ANSWER,
    'GET /stats': () => refusal(403, 'Only the organiser can see this'),
  });

  await expect(session.api.get('/tickets')).rejects.toMatchObject({ status: 0 });
  await expect(session.api.post('/orders')).rejects.toMatchObject({ status: 0 });
  await expect(session.api.get('/stats')).rejects.toThrow('Only the organiser can see this');

  expect(['GET /tickets', 'POST /orders', 'GET /stats'].map(count)).toEqual([3, 1, 1]);
});

test('signOut cancels the scheduled reminders', async () => {
  const { session, alerts } = await launch({});
  await alerts.setReminders([{ id: 'event-1' }]);

  await session.signOut();

  expect(alerts.reminders).toEqual([]);
});

test('signOut clears the file cache, which includes data exports', async () => {
  const { session, cache } = await launch({});

  await session.signOut();

  expect(cache.clearAll).toHaveBeenCalledTimes(1);
});

test('an unreadable token store signs out without erasing the account storage', async () => {
  const { session, tokenStore } = await launch({});
  const { storage } = session.account();
  await storage.setItem('scanLog', 'unsent');
  tokenStore.load = () => Promise.reject(new Error('Could not decrypt the value'));

  await session.restore();

  expect([session.account(), await storage.getItem('scanLog')]).toEqual([null, 'unsent']);
});
