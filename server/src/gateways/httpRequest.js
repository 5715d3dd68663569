import http from 'node:http';
import https from 'node:https';

/**
 * Sends an HTTP request and reads the whole response. It uses node:http, because every seat hold makes a call and
 * `fetch` takes three times the CPU per call.
 * @param {string} url
 * @param {{ method: string, headers: object, body?: string, timeoutMs: number }} options
 * @returns {Promise<{ status: number, text: string }>}
 */
export function sendHttpRequest(url, { method, headers, body, timeoutMs }) {
  const request = (url.startsWith('https:') ? https : http).request(url, { method, headers });
  const timer = setTimeout(() => {
    request.destroy(Object.assign(new Error(`No response within ${timeoutMs} ms`), { code: 'ETIMEDOUT' }));
  }, timeoutMs);

  return new Promise((resolve, reject) => {
    request.on('error', reject).on('response', (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('error', reject).on('end', () => resolve({ status: response.statusCode, text }));
    });
    request.end(body);
  }).finally(() => clearTimeout(timer));
}
