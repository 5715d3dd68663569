import { conflict, notFound } from '../errors.js';
import { findOwnEvent } from '../events/events.js';
import { addJob } from '../jobs/addJobs.js';
import { getCredentials } from '../payments/accounts.js';
import { lockSeats } from '../seats/seats.js';
import { changeOrder } from './changeOrder.js';
import { reconcileOrder } from './reconcile.js';
import { beginRefund } from './transitions.js';

/**
 * Voids the order's tickets, asks PayPal for a full refund, and returns the order. A repeated call retries a refund
 * that is not yet confirmed. Throws 404 unless `organiserId` owns the order's event.
 */
export async function refundOrder(ctx, organiserId, orderId) {
  const storedOrder = await ctx.models.Order.findByPk(orderId, {
    include: { association: 'event', attributes: [], where: { organiserId } },
  });
  if (!storedOrder) throw notFound('We could not find that order');

  const order = await changeOrder(ctx, storedOrder, (latest) => {
    if (latest.paymentState !== 'captured') throw conflict('not_paid', 'This order has not been paid');
    if (!latest.refundState && !getCredentials(ctx, latest)) {
      throw conflict('keys_removed', 'The keys that took this payment were removed. Refund it on PayPal’s website.');
    }
    return beginRefund(latest, 'organiser');
  });
  return (await reconcileOrder(ctx, order)).order;
}

/** Schedules an immediate retry of every refund of the event that PayPal refused. */
export async function retryRefusedRefunds(ctx, organiserId, eventId) {
  await ctx.db.transaction(async (transaction) => {
    await findOwnEvent(ctx, organiserId, eventId, transaction);
    await lockSeats(ctx, eventId, transaction);
    const schedule = { checkAt: ctx.clock.now(), checkCount: 0 };
    await ctx.models.Order.update(schedule, { where: { eventId, refundState: 'refused' }, transaction });
    await addJob(ctx, 'reconcileDueOrders', {}, transaction);
  });
}
