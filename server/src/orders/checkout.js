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

// This takes no lock on the event, so it does not queue behind the next batch of holds. It skips locked orders, because
// a batch that waits for one row while it holds others can deadlock.
const SAVE_PAYPAL_ORDERS = `
  with unlocked as materialized (select id from orders where id = any($orderIds) for no key update skip locked)
  update orders set paypal_order_id = "paypalOrderId", approve_url = "approveUrl", check_at = "checkAt"
  from unlocked
  join json_to_recordset($orders) as created(id uuid, "paypalOrderId" text, "approveUrl" text, "checkAt" timestamptz)
    using (id)
  where orders.id = unlocked.id and orders.id = any($orderIds)
  returning orders.id`;

/** Resolves to false if another transaction has locked the order. */
const saveUnlessLocked = batched(async ({ db }, orders) => {
  const orderIds = orders.map((order) => order.id);
  const rows = await db.rows(SAVE_PAYPAL_ORDERS, { orders: JSON.stringify(orders), orderIds });
  const savedIds = new Set(rows.map((row) => row.id));
  return orderIds.map((id) => savedIds.has(id));
});

async function savePayPalOrder(ctx, id, paypalOrder) {
  const fields = { ...paypalOrder, checkAt: after(ctx.clock.now(), FIRST_CHECK_DELAY_MS) };
  const isSaved = await saveUnlessLocked(ctx, { id, ...fields });
  if (!isSaved) await ctx.models.Order.update(fields, { where: { id } });
}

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
  await savePayPalOrder(ctx, hold.id, paypalOrder);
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
