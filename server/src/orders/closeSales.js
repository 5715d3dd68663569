import { addJob } from '../jobs/addJob.js';
import { changeSeats, signalEventChanged } from '../seats/seats.js';
import { voidTickets } from '../tickets/issuing.js';
import { notifyBuyers } from './changeOrder.js';
import { expireHolds } from './holds.js';

// The set-based form of the `beginRefund` transition, since an event can have 100,000 orders.
const BEGIN_REFUNDS = `
  update orders set refund_state = 'pending', refund_reason = 'cancelled', refund_request_id = gen_random_uuid(),
    check_at = $now, check_count = 0
  where event_id = $eventId and status = 'paid' and refund_state is null
  returning id, buyer_id as "buyerId"`;

/**
 * Voids the event's tickets, expires its holds, and marks each paid order for refund. Call it in the `transaction`
 * that cancels the event: the refunds are then durable, and reconciliation completes them even after a crash.
 */
export async function closeSales(ctx, eventId, transaction) {
  await changeSeats(ctx, eventId, transaction, async (inventory) => {
    await voidTickets(ctx, inventory, {}, transaction);
    const expiredOrders = await expireHolds(ctx, inventory, {}, transaction);
    const refundedOrders = await ctx.db.rows(BEGIN_REFUNDS, { eventId, now: inventory.now }, transaction);
    if (refundedOrders.length > 0) await addJob(ctx, 'reconcileDueOrders', {}, transaction);
    notifyBuyers(ctx, [...expiredOrders, ...refundedOrders], transaction);
  });
  signalEventChanged(ctx, eventId, transaction);
}
