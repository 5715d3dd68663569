import { countSeats } from '@pinfolk/common/orderLines';
import { after } from '@pinfolk/common/time';
import { batched } from '../db/batched.js';
import { conflict, upstreamDown } from '../errors.js';
import { getCredentials } from '../payments/accounts.js';
import { logPayPalError } from '../payments/failures.js';
import { changeOrder } from './changeOrder.js';
import { createHold } from './holds.js';
import { findOwnOrder } from './orders.js';
import { reconcileOrder } from './reconcile.js';
import { FIRST_CHECK_DELAY_MS } from './schedule.js';

const MAX_CAPTURE_ATTEMPTS = 100;

// Like every other write to orders, this locks the event first, which prevents deadlocks between batches.
const SAVE_PAYPAL_ORDERS = `
  update orders set paypal_order_id = "paypalOrderId", approve_url = "approveUrl", check_at = $checkAt
  from json_to_recordset($orders) as created(id uuid, "paypalOrderId" text, "approveUrl" text)
  where orders.id = created.id and orders.id = any($orderIds)
    and exists (select from events where id = $eventId for share)`;

const savePayPalOrder = batched(
  async ({ db, clock }, orders) => {
    await db.rows(SAVE_PAYPAL_ORDERS, {
      orders: JSON.stringify(orders),
      orderIds: orders.map((order) => order.id),
      eventId: orders[0].eventId,
      checkAt: after(clock.now(), FIRST_CHECK_DELAY_MS),
    });
    return orders;
  },
  { laneOf: (order) => order.eventId },
);

/** @returns {import('../gateways/paypal.js').Purchase} */
function describePurchase({ settings }, { id, lines, eventTitle, totalMinor, currency }) {
  const seatCount = countSeats(lines);
  return {
    orderId: id,
    description: `${seatCount} ${seatCount === 1 ? 'ticket' : 'tickets'} for ${eventTitle}`,
    totalMinor,
    currency,
    returnUrl: `${settings.PUBLIC_URL}/paypal/return`,
    cancelUrl: `${settings.PUBLIC_URL}/paypal/cancel`,
  };
}

/** Creates the PayPal order for `hold`. On failure it marks the order 'failed', releases the seats and throws 502. */
async function createPayPalOrder(ctx, hold) {
  try {
    return await ctx.payments.createOrder(getCredentials(ctx, hold), describePurchase(ctx, hold));
  } catch (error) {
    await changeOrder(ctx, hold, () => ({ status: 'failed' }));
    logPayPalError(ctx, error);
    throw [401, 403, 422].includes(error.status)
      ? upstreamDown(
          'payee_unavailable',
          'PayPal cannot take payments for this event at the moment. You were not charged.',
        )
      : upstreamDown('paypal_unavailable', 'PayPal is not answering. You were not charged, so please try again soon.');
  }
}

/** Holds the seats, then creates the PayPal order with no lock held. Returns the order, with its `approveUrl`. */
export async function createOrder(ctx, buyerId, { eventId, lines, holderName }) {
  const hold = await createHold(ctx, { eventId, buyerId, lines, holderName });
  const paypalOrder = await createPayPalOrder(ctx, hold);
  await savePayPalOrder(ctx, { id: hold.id, eventId, ...paypalOrder });
  return { ...hold, ...paypalOrder };
}

/** Captures the buyer's payment and returns the order. Idempotent. Throws 502 when the outcome is unknown. */
export async function captureOrder(ctx, buyerId, orderId) {
  const storedOrder = await findOwnOrder(ctx, buyerId, orderId);
  if (storedOrder.captureId) return storedOrder;
  if (storedOrder.captureAttemptCount >= MAX_CAPTURE_ATTEMPTS) {
    throw conflict('too_many_attempts', 'This payment has been tried too many times. Please start again.');
  }

  const { order, hasPayPalFailed } = await reconcileOrder(ctx, storedOrder, { isCaptureRequested: true });
  if (hasPayPalFailed && !order.captureId) {
    throw upstreamDown(
      'paypal_unavailable',
      'PayPal is not answering. If you were charged, you will get tickets or a refund.',
    );
  }
  return order;
}
