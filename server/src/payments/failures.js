import { PayPalError } from '../gateways/paypal.js';

/** Logs a PayPalError with the `debugId` that PayPal's support asks for. Rethrows any other `error`. */
export function logPayPalError({ log }, error) {
  if (!(error instanceof PayPalError)) throw error;
  log.warn({ status: error.status, code: error.code, debugId: error.debugId }, 'PayPal call failed');
}
