import { openAccountStorage, wipeAccountStorage } from './accountStorage';
import { createApi } from './api';
import { ApiError } from './apiError';
import { createReachabilityCheck } from './reachability';

/**
 * The member who is signed in.
 * @typedef {{ memberId: string, isNew: boolean, storage: ReturnType<typeof openAccountStorage> }} Account
 */

// iOS keeps its keychain when an app is removed. Ordinary storage goes with the app, so tokens count only beside this.
const SIGNED_IN_AS = 'signedInAs';

/**
 * Who is signed in, their tokens, and the API client that carries them.
 * @param {import('./device').Services} services
 */
export function createSession({ apiUrl, tokenStore, storage, alerts, cache }) {
  const listeners = new Set();
  /** @type {Account | null | undefined} Undefined until the stored session has been read. */
  let account;
  let tokens;
  let renewal;

  const accessToken = () => tokens?.accessToken;
  const checkConnection = createReachabilityCheck(apiUrl);
  const api = createApi({ baseURL: apiUrl, accessToken, renew, onSilence: () => void checkConnection() });

  function setAccount(memberId, isNew = false) {
    account?.storage.close();
    account = memberId ? { memberId, isNew, storage: openAccountStorage(storage, memberId) } : null;
    listeners.forEach((listener) => listener());
  }

  async function eraseAccount() {
    tokens = undefined;
    setAccount(null);
    await Promise.all([
      storage.removeItem(SIGNED_IN_AS),
      tokenStore.clear(),
      wipeAccountStorage(storage),
      alerts.clearAll(),
      cache.clearAll(),
    ]);
  }

  async function fetchNewTokens(current) {
    try {
      const fresh = await api.post('/auth/refresh', { refreshToken: current.refreshToken });
      if (tokens !== current) return;
      tokens = fresh;
      await tokenStore.save(fresh);
    } catch (error) {
      // Only the server's word signs anyone out. A network failure does not.
      if (error.status === 401 && tokens === current) await eraseAccount();
      throw error;
    }
  }

  /** Replaces a token that was refused. Callers that were refused together share one refresh. */
  async function renew(refusedToken) {
    if (!tokens) throw new ApiError(401, { code: 'signed_out', message: 'Please sign in again' });
    if (tokens.accessToken !== refusedToken) return;
    renewal ??= fetchNewTokens(tokens).finally(() => (renewal = undefined));
    await renewal;
  }

  return {
    api,
    accessToken,
    renew,
    checkConnection,
    account: () => account,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      const memberId = await storage.getItem(SIGNED_IN_AS);
      try {
        tokens = memberId && (await tokenStore.load());
      } catch {
        // Android's keystore can fail. Nothing is erased, so that signing in again recovers any unsent scans.
        setAccount(null);
        return;
      }
      if (tokens) setAccount(memberId);
      else await eraseAccount();
    },

    async signIn(contactAndCode) {
      const { user, isNew, ...issued } = await api.post('/auth/verify', contactAndCode);
      tokens = issued;
      await Promise.all([tokenStore.save(issued), storage.setItem(SIGNED_IN_AS, user.id)]);
      setAccount(user.id, isNew);
    },

    /** The phone forgets the account even when the server cannot be told. */
    async signOut() {
      await Promise.allSettled([api.post('/auth/sign-out', { refreshToken: tokens?.refreshToken }), eraseAccount()]);
    },
  };
}
