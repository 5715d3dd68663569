import { Op } from 'sequelize';
import { PAGE_SIZE } from '../db/paging.js';
import { notFound } from '../errors.js';
import { presentOrder } from './presenter.js';
import { loadOrder } from './storage.js';

/** Throws 404 unless the order exists and belongs to `buyerId`. */
export async function findOwnOrder(ctx, buyerId, orderId) {
  const order = await loadOrder(ctx, orderId);
  if (order?.buyerId !== buyerId) throw notFound('We could not find that order');
  return order;
}

/** Returns the buyer's payable orders that still hold seats, newest first, for the app to resume. */
export async function listActiveHolds(ctx, buyerId) {
  const orders = await ctx.models.Order.findAll({
    where: { buyerId, status: 'held', heldUntil: { [Op.gt]: ctx.clock.now() }, approveUrl: { [Op.ne]: null } },
    order: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  return { items: orders.map((order) => presentOrder(ctx, order)) };
}

export async function exportOrders(ctx, buyerId) {
  const orders = await ctx.models.Order.findAll({ where: { buyerId }, order: ['createdAt'] });
  return {
    orders: orders.map((order) => ({ ...presentOrder(ctx, order), createdAt: order.createdAt, paidAt: order.paidAt })),
  };
}
