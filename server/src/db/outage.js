import { ConnectionError, DatabaseError } from 'sequelize';

/** Whether an error means that PostgreSQL cannot be reached, and not that a query was wrong. */
export function isOutage(error) {
  if (!(error instanceof DatabaseError)) return error instanceof ConnectionError;
  // An error with no severity never came from PostgreSQL. Classes 08, 53 and 57: lost, out of resources, shut down.
  return !error.parent.severity || /^(08|53|57)/.test(error.parent.code);
}
