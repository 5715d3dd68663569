import http from 'node:http';

/**
 * Returns an HTTP server whose requests and responses are constructed with the prototypes of `api`. Express otherwise
 * replaces the prototype of each one, which makes V8 deoptimise every later property access on it.
 * @param {import('express').Express} api
 * @param {http.ServerOptions} options
 */
export function createHttpServer(api, options) {
  class IncomingMessage extends http.IncomingMessage {}
  class ServerResponse extends http.ServerResponse {}
  api.request = Object.setPrototypeOf(IncomingMessage.prototype, api.request);
  api.response = Object.setPrototypeOf(ServerResponse.prototype, api.response);
  // `app` must be an own property, because mounting `api` in another app replaces the parents of these prototypes.
  for (const prototype of [api.request, api.response]) Object.defineProperty(prototype, 'app', { value: api });
  return http.createServer({ ...options, IncomingMessage, ServerResponse });
}
