// Builds PayPal's JSON resources from the stand-in's records.
import { hash, randomBytes } from 'node:crypto';
import { CURRENCIES } from '@pinfolk/common/money';

/** @typedef {{ status: number, body: object }} Reply */

const ORDER_ID_LENGTH = 17;

const ERRORS = {
  400: ['INVALID_REQUEST', 'Request is not well-formed, syntactically incorrect, or violates schema.'],
  403: ['NOT_AUTHORIZED', 'Authorization failed due to insufficient permissions.'],
  404: ['RESOURCE_NOT_FOUND', 'The specified resource does not exist.'],
  409: ['RESOURCE_CONFLICT', 'The server has detected a conflict while processing this request.'],
  422: [
    'UNPROCESSABLE_ENTITY',
    'The requested action could not be performed, semantically incorrect, or failed business validation.',
  ],
  429: ['RATE_LIMIT_REACHED', 'Too many requests. Blocked due to rate limiting.'],
  500: ['INTERNAL_SERVER_ERROR', 'An internal server error occurred.'],
  503: ['SERVICE_UNAVAILABLE', 'Service Unavailable.'],
};

/** PayPal discloses the payer to the seller. Tests assert that the server never stores or logs these values. */
export const PAYER = { email_address: 'payer@paypal.example', name: { given_name: 'Pat', surname: 'Payerson' } };

/** @returns {Reply} */
export function createErrorReply(status, issue) {
  const [name, message] = ERRORS[status];
  const details = issue ? [{ issue }] : undefined;
  return { status, body: { name, message, debug_id: randomBytes(6).toString('hex'), details } };
}

/** Deriving the id from `requestId` makes order creation idempotent. */
export const deriveOrderId = (clientId, requestId) =>
  hash('sha256', `${clientId} ${requestId}`).slice(0, ORDER_ID_LENGTH).toUpperCase();

/** Capture and refund ids start with the id of their order. */
export const extractOrderId = (resourceId) => resourceId.slice(0, ORDER_ID_LENGTH);

/** Returns the amount that has not been refunded, as a decimal string. */
export function getRefundableValue({ purchaseUnit: { amount }, refunds }) {
  const remainder = refunds.reduce((total, refund) => total - Number(refund.value), Number(amount.value));
  return Math.abs(remainder).toFixed(CURRENCIES[amount.currency_code].decimals);
}

export function getCaptureStatus(record, now) {
  if (now < record.capture.completesAt) return 'PENDING';
  if (record.refunds.length === 0) return 'COMPLETED';
  return Number(getRefundableValue(record)) === 0 ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
}

export function buildCapture(record, now) {
  const { amount, custom_id, invoice_id } = record.purchaseUnit;
  const status = getCaptureStatus(record, now);
  const details = status === 'PENDING' ? { reason: 'PENDING_REVIEW' } : undefined;
  return { id: `${record.id}C`, status, status_details: details, amount, custom_id, invoice_id, final_capture: true };
}

export const buildRefunds = (record) =>
  record.refunds.map(({ value }, index) => ({
    id: `${record.id}R${index}`,
    status: 'COMPLETED',
    amount: { ...record.purchaseUnit.amount, value },
  }));

export function buildOrder(record, now, approvalPageUrl) {
  const purchaseUnit = { reference_id: 'default', ...record.purchaseUnit };
  const order = { id: record.id, intent: 'CAPTURE', payment_source: { paypal: {} }, purchase_units: [purchaseUnit] };
  if (!record.outcome) {
    const links = [{ rel: 'payer-action', method: 'GET', href: `${approvalPageUrl}?token=${record.id}` }];
    return { ...order, status: 'PAYER_ACTION_REQUIRED', links };
  }

  const approvedOrder = { ...order, status: 'APPROVED', payer: PAYER, payment_source: { paypal: PAYER } };
  if (!record.capture) return approvedOrder;
  const payments = { captures: [buildCapture(record, now)], refunds: buildRefunds(record) };
  return { ...approvedOrder, status: 'COMPLETED', purchase_units: [{ ...purchaseUnit, payments }] };
}
