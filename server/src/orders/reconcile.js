import { after, MINUTE } from '@pinfolk/common/time';
import { getCredentials } from '../payments/accounts.js';
import { logPayPalError } from '../payments/failures.js';
import { changeOrder } from './changeOrder.js';
import { isHoldActive, isRefundDue } from './states.js';
import { loadOrder } from './storage.js';
import { applyCapture, applyRefund, beginCapture, canFulfilOrder, failCapture } from './transitions.js';

// A capture request younger than this may still be in flight, so a read that shows no capture is not conclusive.
const CAPTURE_IN_FLIGHT_MS = 2 * MINUTE;

/** Stores `payment`, which PayPal reported after `order` was loaded. */
function recordPayment(ctx, order, payment) {
  if (['pending', 'captured', 'refunded'].includes(payment.state)) {
    return changeOrder(ctx, order, (latest, inventory) => applyCapture(latest, inventory, payment));
  }
  const outcome = { attemptCount: order.captureAttemptCount, isDeclined: payment.state === 'declined' };
  return changeOrder(ctx, order, (latest) => failCapture(latest, outcome));
}

/** Commits the attempt, calls PayPal with no lock held, and stores the outcome. */
async function attemptCapture(ctx, order, { requiresActiveHold }) {
  let hasBegun = false;
  const attempt = await changeOrder(ctx, order, (latest, inventory) => {
    const isAllowed = getCredentials(ctx, latest) && (!requiresActiveHold || canFulfilOrder(latest, inventory));
    const changedFields = isAllowed ? beginCapture(latest, inventory) : undefined;
    hasBegun = Boolean(changedFields);
    return changedFields;
  });
  if (!hasBegun) return attempt;
  return recordPayment(ctx, attempt, await ctx.payments.capturePayment(getCredentials(ctx, attempt), attempt));
}

/** Reads the payment from PayPal, and captures it when the buyer has approved it and the hold is active. */
async function refreshPayment(ctx, order, credentials) {
  const now = ctx.clock.now();
  const payment = await ctx.payments.readPayment(credentials, order);
  if (payment.captureId) return recordPayment(ctx, order, payment);

  // After a decline the buyer has been told that nothing was charged, so only the buyer may retry.
  if (payment.state === 'approved' && isHoldActive(order, now) && order.paymentState !== 'declined') {
    return attemptCapture(ctx, order, { requiresActiveHold: true });
  }
  const isAttemptLost =
    order.paymentState === 'capturing' && now >= after(order.captureAttemptedAt, CAPTURE_IN_FLIGHT_MS);
  return isAttemptLost ? recordPayment(ctx, order, payment) : order;
}

async function attemptRefund(ctx, order, credentials) {
  const refund = order.refundId
    ? await ctx.payments.readRefund(credentials, order)
    : await ctx.payments.refundCapture(credentials, order);
  return changeOrder(ctx, order, (latest) => applyRefund(latest, refund, order.refundRequestId));
}

/**
 * Synchronises `order` with PayPal: captures, issues tickets or refunds, as its state requires. The capture route, the
 * webhook, refunds and the sweep all call this. It is idempotent, and safe to run concurrently in several processes.
 * @param {object} order From `loadOrder`.
 * @param {{ isCaptureRequested?: boolean }} [options] Only the buyer's own request captures a hold that has ended.
 * @returns {Promise<{ order: object, hasPayPalFailed: boolean }>} After a failure, the sweep retries the order.
 */
export async function reconcileOrder(ctx, order, { isCaptureRequested = false } = {}) {
  const credentials = getCredentials(ctx, order);
  if (!credentials || !order.paypalOrderId || order.status === 'refunded') return { order, hasPayPalFailed: false };

  try {
    let current = order;
    if (isCaptureRequested && !order.captureId)
      current = await attemptCapture(ctx, order, { requiresActiveHold: false });
    else if (!isRefundDue(order)) current = await refreshPayment(ctx, order, credentials);
    if (isRefundDue(current)) current = await attemptRefund(ctx, current, credentials);
    return { order: current, hasPayPalFailed: false };
  } catch (error) {
    logPayPalError(ctx, error);
    return { order: await loadOrder(ctx, order.id), hasPayPalFailed: true };
  }
}
