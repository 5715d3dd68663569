import { CURRENCIES } from '@pinfolk/common/money';
import { MINUTE } from '@pinfolk/common/time';
import {
  buildCapture,
  buildOrder,
  buildRefunds,
  createErrorReply,
  deriveOrderId,
  extractOrderId,
  getCaptureStatus,
  getRefundableValue,
} from './resources.js';

/** @typedef {{ operation: string, clientId?: string, resourceId?: string, requestId?: string, body?: object }} Call */

const SLOW_CAPTURE_DELAY_MS = 15 * MINUTE;

const createNotFoundReply = () => createErrorReply(404, 'INVALID_RESOURCE_ID');

/** Returns PayPal's issue code for an invalid `amount`, or undefined. */
function findAmountIssue({ currency_code: currency, value }) {
  if (!CURRENCIES[currency]) return 'INVALID_CURRENCY_CODE';
  const [, fraction = ''] = value.split('.');
  if (fraction.length > CURRENCIES[currency].decimals) return 'DECIMAL_PRECISION';
  return Number(value) > 0 ? undefined : 'CANNOT_BE_ZERO_OR_NEGATIVE';
}

/**
 * Returns the stand-in's implementation of each authenticated PayPal operation.
 * @param {{ store: import('./store.js').OrderStore, clock: { now: () => Date }, approvalPageUrl: string }} options
 * @returns {Record<string, (call: Call) => Promise<import('./resources.js').Reply>>}
 */
export function createOperations({ store, clock, approvalPageUrl }) {
  const createOrderReply = (status, record) => ({ status, body: buildOrder(record, clock.now(), approvalPageUrl) });

  /** Wraps `handleCall` so that it receives the locked record of an order that the caller owns. */
  const withOwnOrder = (handleCall) => (call) =>
    store.updateOrder(extractOrderId(call.resourceId), (record) => {
      if (!record) return createNotFoundReply();
      return record.clientId === call.clientId ? handleCall(record, call) : createErrorReply(403, 'PERMISSION_DENIED');
    });

  const withOwnCapture = (handleCall) =>
    withOwnOrder((record, call) => {
      const isCaptureId = record.capture && buildCapture(record, clock.now()).id === call.resourceId;
      return isCaptureId ? handleCall(record, call) : createNotFoundReply();
    });

  return {
    async createOrder({ clientId, requestId, body }) {
      const purchaseUnit = body?.purchase_units?.[0];
      const experience = body?.payment_source?.paypal?.experience_context;
      if (!purchaseUnit?.amount?.value || !experience) return createErrorReply(400, 'MISSING_REQUIRED_PARAMETER');
      if (!requestId) return createErrorReply(400, 'PAYPAL_REQUEST_ID_REQUIRED');
      const issue = findAmountIssue(purchaseUnit.amount);
      if (issue) return createErrorReply(422, issue);

      const record = { id: deriveOrderId(clientId, requestId), clientId, purchaseUnit, experience, refunds: [] };
      await store.insertOrder(record);
      return createOrderReply(200, record);
    },

    readOrder: withOwnOrder((record) => createOrderReply(200, record)),

    captureOrder: withOwnOrder((record, { requestId }) => {
      if (requestId && record.capture?.requestId === requestId) return createOrderReply(200, record);
      if (record.capture) return createErrorReply(422, 'ORDER_ALREADY_CAPTURED');
      if (!record.outcome) return createErrorReply(422, 'ORDER_NOT_APPROVED');
      if (record.outcome === 'decline') return createErrorReply(422, 'INSTRUMENT_DECLINED');

      const delayMs = record.outcome === 'slow' ? SLOW_CAPTURE_DELAY_MS : 0;
      record.capture = { requestId, completesAt: clock.now().getTime() + delayMs };
      return createOrderReply(201, record);
    }),

    readCapture: withOwnCapture((record) => ({ status: 200, body: buildCapture(record, clock.now()) })),

    refundCapture: withOwnCapture((record, { requestId, body }) => {
      const replayIndex = record.refunds.findIndex((refund) => requestId && refund.requestId === requestId);
      if (replayIndex >= 0) return { status: 201, body: buildRefunds(record)[replayIndex] };
      const captureStatus = getCaptureStatus(record, clock.now());
      if (captureStatus === 'PENDING') return createErrorReply(422, 'PENDING_CAPTURE');
      if (captureStatus === 'REFUNDED') return createErrorReply(422, 'CAPTURE_FULLY_REFUNDED');
      const value = body?.amount?.value ?? getRefundableValue(record);
      if (Number(value) > Number(getRefundableValue(record))) return createErrorReply(422, 'REFUND_AMOUNT_EXCEEDED');

      record.refunds.push({ requestId, value });
      return { status: 201, body: buildRefunds(record).at(-1) };
    }),

    readRefund: withOwnOrder((record, { resourceId }) => {
      const refund = buildRefunds(record).find(({ id }) => id === resourceId);
      return refund ? { status: 200, body: refund } : createNotFoundReply();
    }),

    // The stand-in accepts the subscription but delivers nothing, so development depends on the sweep alone.
    createWebhook: async ({ clientId, body }) => ({
      status: 201,
      body: { ...body, id: deriveOrderId(clientId, body.url) },
    }),
  };
}
