import { changeOrder } from './changeOrder.js';
import { reconcileOrder } from './reconcile.js';
import { claimDueOrders, needsCheck } from './schedule.js';
import { loadOrder } from './storage.js';

// This is also the number of concurrent PayPal calls.
const BATCH_SIZE = 20;

/** Returns whether the check succeeded. A failure is logged, so that it does not stop the other orders. */
async function checkOrder(ctx, orderId) {
  try {
    const order = await loadOrder(ctx, orderId);
    if (needsCheck(order, ctx.clock.now())) return !(await reconcileOrder(ctx, order)).hasPayPalFailed;
    // An empty change recomputes the schedule under the lock, which clears `checkAt`.
    await changeOrder(ctx, order, () => ({}));
    return true;
  } catch (error) {
    ctx.log.error({ error, orderId }, 'order reconciliation failed');
    return false;
  }
}

/** Reconciles every order whose check is due. Stops when a whole batch fails, so an outage does not occupy a worker. */
export async function reconcileDueOrders(ctx) {
  let results;
  do {
    const orderIds = await claimDueOrders(ctx, BATCH_SIZE);
    results = await Promise.all(orderIds.map((orderId) => checkOrder(ctx, orderId)));
  } while (results.includes(true));
}
