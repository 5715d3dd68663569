import { create, isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import { ApiError, unreachable } from './apiError';
import { setServerTime } from './serverTime';

/**
 * Each call gives the answer's body, or rejects with an ApiError. `options` are axios's.
 * @typedef {object} Api
 * @property {(path: string, params?: object, options?: object) => Promise<any>} get
 * @property {(path: string, body?: object, options?: object) => Promise<any>} post
 * @property {(path: string, body?: object, options?: object) => Promise<any>} put
 * @property {(path: string, body?: object, options?: object) => Promise<any>} patch
 * @property {(path: string, body?: object, options?: object) => Promise<any>} delete
 */

const TIMEOUT_MS = 12_000;

const isWorthRetrying = (error) => error.config.method === 'get' && !isCancel(error) && !(error.response?.status < 500);

function toApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) return error;
  // An answer that is not in our shape came from a proxy or a captive portal.
  return error.response?.data?.error?.code
    ? new ApiError(error.response.status, error.response.data.error)
    : unreachable();
}

/**
 * The app's one HTTP client. It retries a read twice, and after a 401 it renews the token and tries once more.
 * @param {object} options
 * @param {string} options.baseURL
 * @param {() => string | undefined} options.accessToken
 * @param {(refusedToken: string) => Promise<void>} options.renew
 * @param {() => void} options.onSilence Called when a request gets no answer from the server.
 * @returns {Api}
 */
export function createApi({ baseURL, accessToken, renew, onSilence }) {
  const client = create({ baseURL, timeout: TIMEOUT_MS });
  axiosRetry(client, {
    retries: 2,
    retryCondition: isWorthRetrying,
    retryDelay: (attempt) => attempt * 300,
    shouldResetTimeout: true,
    onRetry: onSilence,
  });

  async function send(request, token) {
    try {
      const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      const response = await client({ ...request, headers });
      setServerTime(response.headers['x-server-time']);
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error.status === 0) onSilence();
      throw error;
    }
  }

  async function sendRenewing(request) {
    const token = request.url.startsWith('/auth/') ? undefined : accessToken();
    try {
      return await send(request, token);
    } catch (error) {
      if (error.status !== 401 || !token) throw error;
      await renew(token);
      return send(request, accessToken());
    }
  }

  const withBody = (method) => (url, data, options) => sendRenewing({ method, url, data, ...options });

  return {
    get: (url, params, options) => sendRenewing({ method: 'get', url, params, ...options }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
  };
}
