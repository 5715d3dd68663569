// Reads and writes batches of orders on the capture path, where the model's per-row overhead shows in the profile.
import { batched } from '../db/batched.js';

const SELECT_ORDERS = `
  select orders.id, event_id as "eventId", buyer_id as "buyerId", holder_name as "holderName", lines,
    total_minor as "totalMinor", currency, status, held_until as "heldUntil", paid_at as "paidAt",
    payee, client_id as "clientId", secret, paypal_order_id as "paypalOrderId", approve_url as "approveUrl",
    payment_state as "paymentState", capture_request_id as "captureRequestId", capture_id as "captureId",
    capture_attempt_count as "captureAttemptCount", capture_attempted_at as "captureAttemptedAt",
    refund_state as "refundState", refund_reason as "refundReason", refund_request_id as "refundRequestId",
    refund_id as "refundId", refunded_minor as "refundedMinor", check_at as "checkAt", check_count as "checkCount"
  from orders left join paypal_accounts on paypal_accounts.id = account_id
  where orders.id = any($orderIds)`;

const UPDATE_ORDERS = `
  update orders set status = changed.status, paid_at = "paidAt",
    payment_state = "paymentState", capture_request_id = "captureRequestId", capture_id = "captureId",
    capture_attempt_count = "captureAttemptCount", capture_attempted_at = "captureAttemptedAt",
    refund_state = "refundState", refund_reason = "refundReason", refund_request_id = "refundRequestId",
    refund_id = "refundId", refunded_minor = "refundedMinor", check_at = "checkAt", check_count = "checkCount"
  from json_to_recordset($orders) as changed(id uuid, status text, "paidAt" timestamptz,
    "paymentState" text, "captureRequestId" uuid, "captureId" text,
    "captureAttemptCount" int, "captureAttemptedAt" timestamptz,
    "refundState" text, "refundReason" text, "refundRequestId" uuid,
    "refundId" text, "refundedMinor" int, "checkAt" timestamptz, "checkCount" int)
  where orders.id = changed.id and orders.id = any($orderIds)`;

const indexOrders = (rows) =>
  new Map(rows.map(({ clientId, secret, ...order }) => [order.id, { ...order, account: { clientId, secret } }]));

/**
 * Returns the order with its `account`, or undefined. Concurrent calls share one query.
 * @type {(ctx: object, orderId: string) => Promise<object | undefined>}
 */
export const loadOrder = batched(async ({ db }, orderIds) => {
  const orders = indexOrders(await db.rows(SELECT_ORDERS, { orderIds }));
  return orderIds.map((orderId) => orders.get(orderId));
});

/** Locks the orders until `transaction` ends, and returns them by id. */
export async function lockOrders({ db }, orderIds, transaction) {
  return indexOrders(await db.rows(`${SELECT_ORDERS} for no key update of orders`, { orderIds }, transaction));
}

/** Saves every field of `orders` that a transition can change. */
export async function saveOrders({ db }, orders, transaction) {
  if (orders.length === 0) return;
  const rows = orders.map(({ account, ...order }) => order);
  await db.rows(UPDATE_ORDERS, { orders: JSON.stringify(rows), orderIds: rows.map((row) => row.id) }, transaction);
}
