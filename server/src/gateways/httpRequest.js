import http from 'node:http';
import https from 'node:https';

// Without a limit, a ticket rush opens one connection, with its handshake, for every buyer.
const MAX_CONNECTIONS_PER_HOST = 512;

const AGENT_OPTIONS = {
  keepAlive: true,
  timeout: 5000,
  maxSockets: MAX_CONNECTIONS_PER_HOST,
  maxFreeSockets: MAX_CONNECTIONS_PER_HOST,
};

const httpAgent = new http.Agent(AGENT_OPTIONS);
const httpsAgent = new https.Agent(AGENT_OPTIONS);

const readResponse = (request) =>
  new Promise((resolve, reject) => {
    request.on('error', reject).on('response', (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('error', reject).on('end', () => resolve({ status: response.statusCode, text }));
    });
  });

/**
 * Sends an HTTP request and reads the whole response. It uses node:http, because every seat hold makes a call and
 * `fetch` takes three times the CPU per call. The request must be idempotent: it is sent again if the peer had closed
 * the keep-alive connection that it reused.
 * @param {string} url
 * @param {http.RequestOptions & { body?: string, timeoutMs: number }} options `timeoutMs` applies to each attempt, and
 *   includes the wait for a connection.
 * @returns {Promise<{ status: number, text: string }>}
 */
export async function sendHttpRequest(url, options) {
  const { body, timeoutMs, ...requestOptions } = options;
  const request = url.startsWith('https:')
    ? https.request(url, { agent: httpsAgent, ...requestOptions })
    : http.request(url, { agent: httpAgent, ...requestOptions });
  const timer = setTimeout(() => {
    request.destroy(Object.assign(new Error(`No response within ${timeoutMs} ms`), { code: 'ETIMEDOUT' }));
  }, timeoutMs);

  try {
    return await readResponse(request.end(body));
  } catch (error) {
    if (request.reusedSocket && error.code === 'ECONNRESET') return sendHttpRequest(url, options);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
