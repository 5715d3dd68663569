import { LIMITS } from '@pinfolk/common/limits';
import { invalid, tooLarge } from '../errors.js';
import { refusalFor } from '../failures.js';

/** Express and its body parser have their own errors for requests that they cannot read. */
function inOurWords(error) {
  if (error.type === 'entity.too.large') return tooLarge(`Send at most ${LIMITS.jsonBytes / 1024} KB at a time`);
  if (error instanceof URIError) return invalid({ path: 'This address cannot be read' });
  if (error.expose) return invalid({ body: 'The request must be JSON, in UTF-8' });
  return error;
}

// Express knows an error handler by its four parameters.
export const answerError = (log) => (error, request, response, _next) => {
  const refusal = refusalFor(inOurWords(error), log.child({ requestId: response.get('X-Request-Id') }));
  // Cutting the connection is the only way left to say that a download is incomplete.
  if (response.headersSent) return response.destroy();
  if (refusal.retryAfterSeconds) response.set('Retry-After', refusal.retryAfterSeconds);
  return response.status(refusal.status).type('json').json({ error: refusal });
};
