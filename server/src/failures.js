import { isOutage } from './db/outage.js';
import { Refusal } from './errors.js';

/** What a caller is told about any error. One that we did not foresee is logged, and its details stay here. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  log.error({ error }, 'failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', 'Pinfolk is unavailable for a moment. Please try again.')
    : new Refusal(500, 'unexpected', 'Something went wrong on our side. Please try again.');
}
