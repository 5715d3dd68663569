import { CURRENCIES, toDecimal } from '@pinfolk/common/money';

// PayPal's limit is 127 characters for ASCII and lower for other text, so it is applied to UTF-8 bytes.
const MAX_DESCRIPTION_BYTES = 127;

const PAYMENT_STATES = {
  COMPLETED: 'captured',
  PARTIALLY_REFUNDED: 'captured',
  REFUNDED: 'refunded',
  DECLINED: 'declined',
  FAILED: 'declined',
};

const REFUND_STATES = { COMPLETED: 'refunded', FAILED: 'refused', CANCELLED: 'refused' };

function formatDescription(text) {
  const singleLine = text.replace(/\s+/g, ' ');
  const { read } = new TextEncoder().encodeInto(singleLine, new Uint8Array(MAX_DESCRIPTION_BYTES));
  return singleLine.slice(0, read);
}

const parseMinorUnits = ({ value, currency_code: currency }) =>
  Math.round(Number(value) * 10 ** (CURRENCIES[currency]?.decimals ?? 2));

/** @param {import('./paypal.js').Purchase} purchase */
export const buildOrderRequest = ({ orderId, description, totalMinor, currency, returnUrl, cancelUrl }) => ({
  intent: 'CAPTURE',
  purchase_units: [
    {
      custom_id: orderId,
      invoice_id: orderId,
      description: formatDescription(description),
      amount: { currency_code: currency, value: toDecimal(totalMinor, currency) },
    },
  ],
  payment_source: {
    paypal: {
      experience_context: {
        brand_name: 'Pinfolk',
        shipping_preference: 'NO_SHIPPING',
        user_action: 'PAY_NOW',
        payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
        return_url: returnUrl,
        cancel_url: cancelUrl,
      },
    },
  },
});

export const parseCreatedOrder = ({ id, links }) => ({
  paypalOrderId: id,
  approveUrl: links.find(({ rel }) => rel === 'payer-action' || rel === 'approve').href,
});

/**
 * An unknown `capture.status` is treated as pending, so that reconciliation keeps checking it.
 * @returns {import('./paypal.js').Payment}
 */
export const parseCapture = (capture, refunds = []) => ({
  state: PAYMENT_STATES[capture.status] ?? 'pending',
  captureId: capture.id,
  amountMinor: parseMinorUnits(capture.amount),
  currency: capture.amount.currency_code,
  refundedMinor: refunds
    .filter((refund) => refund.status === 'COMPLETED')
    .reduce((total, refund) => total + parseMinorUnits(refund.amount), 0),
});

/**
 * An order can be COMPLETED while its capture is pending or declined, so the capture determines the state.
 * @returns {import('./paypal.js').Payment}
 */
export function parseOrderPayment(order) {
  const { captures = [], refunds } = order.purchase_units?.[0].payments ?? {};
  if (captures.length === 0) return { state: order.status === 'APPROVED' ? 'approved' : 'unapproved' };
  const payments = captures.map((capture) => parseCapture(capture, refunds));
  return payments.find((payment) => payment.state !== 'declined') ?? payments[0];
}

/** @returns {import('./paypal.js').Refund} */
export const parseRefund = ({ id, status }) => ({ state: REFUND_STATES[status] ?? 'pending', refundId: id });
