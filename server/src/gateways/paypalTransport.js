import { MINUTE, SECOND } from '@pinfolk/common/time';
import { sendHttpRequest } from './httpRequest.js';

/** @typedef {{ clientId: string, clientSecret: string }} Credentials */

const TOKEN_EXPIRY_MARGIN_MS = MINUTE;

/** A failed PayPal call. `status` is 0 when no usable response arrived, in which case the call may have taken effect. */
export class PayPalError extends Error {
  name = 'PayPalError';

  constructor(status, code, debugId) {
    super(`PayPal call failed with status ${status} and code ${code}`);
    Object.assign(this, { status, code, debugId });
  }
}

async function requestJson(url, options) {
  try {
    const { status, text } = await sendHttpRequest(url, options);
    return { status, body: JSON.parse(text) };
  } catch (error) {
    throw new PayPalError(0, error.code ?? error.name);
  }
}

async function callApi(url, options) {
  const { status, body } = await requestJson(url, options);
  if (status < 300) return body;
  throw new PayPalError(status, body.details?.[0]?.issue ?? body.name ?? body.error, body.debug_id);
}

/**
 * Returns PayPal's HTTP layer, which caches one access token per set of credentials.
 * @param {string} apiUrl
 * @param {number} timeoutMs Applies to each HTTP request.
 */
export function createPayPalTransport(apiUrl, timeoutMs) {
  const tokenCache = new Map();

  const encodeCredentials = ({ clientId, clientSecret }) =>
    Buffer.from(`${clientId}:${clientSecret}`).toString('base64');

  const requestToken = (credentials) =>
    callApi(`${apiUrl}/v1/oauth2/token`, {
      method: 'POST',
      headers: {
        authorization: `Basic ${encodeCredentials(credentials)}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials',
      timeoutMs,
    });

  function evictExpiredTokens() {
    for (const [cacheKey, { expiresAt }] of tokenCache) if (expiresAt <= Date.now()) tokenCache.delete(cacheKey);
  }

  /** Returns a cached token unless it has expired or equals `rejectedToken`. Concurrent callers share one request. */
  async function getAccessToken(credentials, rejectedToken) {
    const cacheKey = encodeCredentials(credentials);
    let entry = tokenCache.get(cacheKey);
    if (!entry || entry.expiresAt <= Date.now() || (rejectedToken && entry.token === rejectedToken)) {
      evictExpiredTokens();
      entry = { response: requestToken(credentials), expiresAt: Infinity };
      tokenCache.set(cacheKey, entry);
    }
    if (entry.token) return entry.token;
    try {
      const { access_token: token, expires_in: lifetimeSeconds } = await entry.response;
      Object.assign(entry, { token, expiresAt: Date.now() + lifetimeSeconds * SECOND - TOKEN_EXPIRY_MARGIN_MS });
      return token;
    } catch (error) {
      tokenCache.delete(cacheKey);
      throw error;
    }
  }

  const sendWithToken = (token, { path, body, requestId }) =>
    callApi(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        prefer: 'return=representation',
        ...(requestId && { 'paypal-request-id': requestId }),
      },
      body: JSON.stringify(body),
      timeoutMs,
    });

  return {
    requestToken,

    /**
     * Sends a POST when `request.body` is set, otherwise a GET. After a 401 it retries once with a new token.
     * @param {Credentials} credentials
     * @param {{ path: string, body?: object, requestId?: string }} request
     */
    async sendRequest(credentials, request) {
      const token = await getAccessToken(credentials);
      try {
        return await sendWithToken(token, request);
      } catch (error) {
        if (error.status !== 401) throw error;
        return sendWithToken(await getAccessToken(credentials, token), request);
      }
    },
  };
}
