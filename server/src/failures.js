import { ForeignKeyConstraintError } from 'sequelize';
import { isOutage } from './db/outage.js';
import { notFound, Refusal } from './errors.js';

/** What a caller is told about any error. One that we did not foresee is logged, and its details stay here. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error instanceof ForeignKeyConstraintError) {
    // A concurrent request, such as an account deletion, removed a row that this one references.
    log.warn({ error }, 'foreign key violation');
    return notFound();
  }
  log.error({ error }, 'failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', 'Pinfolk is unavailable for a moment. Please try again.')
    : new Refusal(500, 'unexpected', 'Something went wrong on our side. Please try again.');
}
