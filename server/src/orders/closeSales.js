import { addJob } from '../jobs/addJobs.js';
import { changeSeatsOfEvents, signalEventChanged } from '../seats/seats.js';
import { voidTickets } from '../tickets/issuing.js';
import { notifyBuyers } from './changeOrder.js';
import { expireHolds } from './holds.js';

// The set-based form of the `beginRefund` transition, since an event can have 100,000 orders.
const BEGIN_REFUNDS = `
  update orders set refund_state = 'pending', refund_reason = 'cancelled', refund_request_id = gen_random_uuid(),
    check_at = $now, check_count = 0
  where event_id = any($eventIds) and status = 'paid' and refund_state is null
  returning id, buyer_id as "buyerId"`;

/**
 * Voids the events' tickets, expires their holds, and marks each paid order for refund. Call it in the `transaction`
 * that cancels the events: the refunds are then durable, and reconciliation completes them even after a crash.
 */
export async function closeSales(ctx, eventIds, transaction) {
  await changeSeatsOfEvents(ctx, eventIds, transaction, async (inventories) => {
    await voidTickets(ctx, inventories, {}, transaction);
    const expiredOrders = await expireHolds(ctx, inventories, {}, transaction);
    const refundedOrders = await ctx.db.rows(BEGIN_REFUNDS, { eventIds, now: ctx.clock.now() }, transaction);
    if (refundedOrders.length > 0) await addJob(ctx, 'reconcileDueOrders', {}, transaction);
    notifyBuyers(ctx, [...expiredOrders, ...refundedOrders], transaction);
  });
  for (const eventId of eventIds) signalEventChanged(ctx, eventId, transaction);
}
