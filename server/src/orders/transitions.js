// The order state machine. Each transition returns the fields to change, or undefined when it does not apply.
import { randomUUID } from 'node:crypto';

/** @typedef {import('../seats/inventory.js').Inventory} Inventory */

/** Returns whether a payment completed now would produce tickets. */
export const canFulfilOrder = (order, inventory) =>
  order.status === 'held' && inventory.isOpen && order.buyerId !== null;

/**
 * Records a capture attempt before PayPal is called. The request id is reused while the outcome is unknown.
 * @param {Inventory} inventory
 */
export function beginCapture(order, inventory) {
  if (order.captureId) return undefined;
  return {
    paymentState: 'capturing',
    captureRequestId: order.paymentState === 'capturing' ? order.captureRequestId : randomUUID(),
    captureAttemptCount: order.captureAttemptCount + 1,
    captureAttemptedAt: inventory.now,
  };
}

/**
 * Records that attempt number `attemptCount` moved no money. Does not apply once a later attempt has started.
 * @param {{ attemptCount: number, isDeclined: boolean }} outcome
 */
export function failCapture(order, { attemptCount, isDeclined }) {
  if (order.paymentState === 'captured' || order.captureAttemptCount !== attemptCount) return undefined;
  if (order.paymentState === 'pending' && !isDeclined) return undefined;
  return { paymentState: isDeclined ? 'declined' : 'unpaid', captureId: null };
}

/** @param {'late' | 'wrong_amount' | 'cancelled' | 'organiser'} refundReason */
export function beginRefund(order, refundReason) {
  if (order.refundState) return undefined;
  return { refundState: 'pending', refundReason, refundRequestId: randomUUID() };
}

const completeRefund = (order) => ({
  status: 'refunded',
  refundState: 'refunded',
  refundReason: order.refundReason ?? 'at_paypal',
  refundedMinor: order.totalMinor,
});

/** Marks `order` paid, or starts a refund when `payment` is for the wrong amount or the seats are gone. */
function fulfilOrRefund(order, inventory, payment) {
  const statusWithoutSeats = order.status === 'held' ? 'expired' : order.status;
  if (payment.amountMinor !== order.totalMinor || payment.currency !== order.currency) {
    return { status: statusWithoutSeats, ...beginRefund(order, 'wrong_amount') };
  }
  if (!canFulfilOrder(order, inventory)) {
    const refundReason = inventory.event.status === 'cancelled' ? 'cancelled' : 'late';
    return { status: statusWithoutSeats, ...beginRefund(order, refundReason) };
  }
  return { status: 'paid', paidAt: inventory.now, refundedMinor: payment.refundedMinor };
}

/**
 * Applies a capture that is pending, completed or refunded at PayPal. Duplicate and out-of-order calls are harmless.
 * @param {Inventory} inventory
 * @param {import('../gateways/paypal.js').Payment} payment
 */
export function applyCapture(order, inventory, payment) {
  const { state, captureId, refundedMinor } = payment;
  if (order.status === 'refunded') return undefined;
  if (state === 'refunded') return { paymentState: 'captured', captureId, ...completeRefund(order) };
  if (order.paymentState === 'captured') return refundedMinor > order.refundedMinor ? { refundedMinor } : undefined;
  if (state === 'pending') return { paymentState: 'pending', captureId };
  return { paymentState: 'captured', captureId, ...fulfilOrRefund(order, inventory, payment) };
}

/**
 * Applies PayPal's response to the refund request `requestId`.
 * @param {import('../gateways/paypal.js').Refund} refund
 */
export function applyRefund(order, refund, requestId) {
  if (order.status === 'refunded') return undefined;
  if (refund.state === 'refunded') return { ...completeRefund(order), refundId: refund.refundId ?? order.refundId };
  if (order.refundRequestId !== requestId) return undefined;
  if (refund.state === 'pending') return { refundState: 'pending', refundId: refund.refundId };
  // PayPal may replay a refusal for a reused request id, so the retry gets a new one.
  return { refundState: 'refused', refundId: null, refundRequestId: randomUUID() };
}
