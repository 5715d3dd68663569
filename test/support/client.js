import { connectSocket } from './socket.js';

/**
 * Calls the API as one caller. A refusal rejects with `{ status, code, message, fields }`, for `assert.rejects`.
 * `seen` keeps every answer and socket frame, for the privacy sweep.
 */
export function createClient(url, accessToken, extraHeaders) {
  const seen = [];

  /** The response itself, for a test that needs its headers or bytes. */
  function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    return fetch(url + path, { method, headers, redirect: 'manual', body: isJson ? JSON.stringify(body) : body });
  }

  const call = (method) => async (path, body) => {
    const response = await send(method, path, body);
    const text = await response.text();
    seen.push(text);
    const answer = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text || undefined;
    if (response.ok) return answer;
    throw Object.assign(new Error(), answer?.error, { status: response.status, request: `${method} ${path}` });
  };

  return {
    seen,
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    connect: () => connectSocket(url, accessToken, seen),
  };
}
