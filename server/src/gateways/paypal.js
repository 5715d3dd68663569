import { SECOND } from '@pinfolk/common/time';
import {
  buildOrderRequest,
  parseCapture,
  parseCreatedOrder,
  parseOrderPayment,
  parseRefund,
} from './paypalMessages.js';
import { createPayPalTransport } from './paypalTransport.js';

export { PayPalError } from './paypalTransport.js';

/** @typedef {import('./paypalTransport.js').Credentials} Credentials */
/** @typedef {ReturnType<typeof createPayPal>} Payments */

/**
 * @typedef {{ orderId: string, description: string, totalMinor: number, currency: string, returnUrl: string,
 *   cancelUrl: string }} Purchase
 */

/**
 * The state of an order's payment at PayPal, without payer details. The optional fields are set once it has a capture.
 * @typedef {object} Payment
 * @property {'unapproved' | 'approved' | 'declined' | 'pending' | 'captured' | 'refunded'} state
 * @property {string} [captureId]
 * @property {number} [amountMinor]
 * @property {string} [currency]
 * @property {number} [refundedMinor] The sum of partial refunds.
 */

/** @typedef {{ state: 'pending' | 'refused' | 'refunded', refundId?: string }} Refund */

// These 422 codes are transient, so they are not final refusals.
const IN_PROGRESS_CODES = ['ORDER_COMPLETION_IN_PROGRESS', 'PREVIOUS_REQUEST_IN_PROGRESS', 'PENDING_CAPTURE'];

const isUnprocessable = (error) => error.status === 422 && !IN_PROGRESS_CODES.includes(error.code);

/**
 * Returns the PayPal client. Each method takes the `Credentials` of the account that is paid. A final refusal is
 * returned as a state, and any other failure throws a PayPalError.
 */
export function createPayPal({ PAYPAL_API_URL }, timeoutMs = 8 * SECOND) {
  const { requestToken, sendRequest } = createPayPalTransport(PAYPAL_API_URL, timeoutMs);

  async function readOrderPayment(credentials, paypalOrderId) {
    return parseOrderPayment(await sendRequest(credentials, { path: `/v2/checkout/orders/${paypalOrderId}` }));
  }

  return {
    /** @returns {Promise<boolean>} Whether PayPal issues a token for `credentials`. */
    async verifyCredentials(credentials) {
      try {
        await requestToken(credentials);
        return true;
      } catch (error) {
        if (error.status === 401) return false;
        throw error;
      }
    },

    /** Subscribes `url` to all of the account's notifications. Idempotent. */
    async registerWebhook(credentials, url) {
      try {
        const body = { url, event_types: [{ name: '*' }] };
        await sendRequest(credentials, { path: '/v1/notifications/webhooks', body });
      } catch (error) {
        if (error.code !== 'WEBHOOK_URL_ALREADY_EXISTS') throw error;
      }
    },

    /**
     * @param {Purchase} purchase
     * @returns {Promise<{ paypalOrderId: string, approveUrl: string }>}
     */
    async createOrder(credentials, purchase) {
      const request = { path: '/v2/checkout/orders', body: buildOrderRequest(purchase), requestId: purchase.orderId };
      return parseCreatedOrder(await sendRequest(credentials, request));
    },

    /** @returns {Promise<Payment>} */
    async capturePayment(credentials, { paypalOrderId, captureRequestId }) {
      const path = `/v2/checkout/orders/${paypalOrderId}/capture`;
      try {
        return parseOrderPayment(await sendRequest(credentials, { path, body: {}, requestId: captureRequestId }));
      } catch (error) {
        if (error.code === 'ORDER_ALREADY_CAPTURED') return readOrderPayment(credentials, paypalOrderId);
        if (error.code === 'ORDER_NOT_APPROVED' || error.status === 404) return { state: 'unapproved' };
        if (isUnprocessable(error)) return { state: 'declined' };
        throw error;
      }
    },

    /** @returns {Promise<Payment>} */
    async readPayment(credentials, { paypalOrderId, captureId }) {
      if (captureId) {
        const capture = await sendRequest(credentials, { path: `/v2/payments/captures/${captureId}` });
        // Only the order resource lists the amounts of partial refunds.
        if (capture.status === 'PARTIALLY_REFUNDED') return readOrderPayment(credentials, paypalOrderId);
        return parseCapture(capture);
      }
      try {
        return await readOrderPayment(credentials, paypalOrderId);
      } catch (error) {
        // PayPal deletes an order that is never captured.
        if (error.status === 404) return { state: 'unapproved' };
        throw error;
      }
    },

    /**
     * Refunds the remaining amount of a capture, so a repeated call cannot refund more than was paid.
     * @returns {Promise<Refund>}
     */
    async refundCapture(credentials, { captureId, refundRequestId }) {
      const path = `/v2/payments/captures/${captureId}/refund`;
      try {
        return parseRefund(await sendRequest(credentials, { path, body: {}, requestId: refundRequestId }));
      } catch (error) {
        if (error.code === 'CAPTURE_FULLY_REFUNDED') return { state: 'refunded' };
        if (isUnprocessable(error) || [401, 403, 404].includes(error.status)) return { state: 'refused' };
        throw error;
      }
    },

    /** @returns {Promise<Refund>} */
    async readRefund(credentials, { refundId }) {
      return parseRefund(await sendRequest(credentials, { path: `/v2/payments/refunds/${refundId}` }));
    },
  };
}
