import { randomUUID } from 'node:crypto';

/** Logs the route's pattern and never its address, which can hold a position, a search or a secret. */
export const logRequests = (log) => (request, response, next) => {
  const started = performance.now();
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  response.on('finish', () => {
    const route = request.route && `${request.method} ${request.route.path}`;
    log.info({ requestId, route, status: response.statusCode, ms: Math.round(performance.now() - started) });
  });
  next();
};
