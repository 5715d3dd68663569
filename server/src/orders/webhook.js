import { MINUTE } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { z } from 'zod';
import { upstreamDown } from '../errors.js';
import { reconcileOrder } from './reconcile.js';
import { loadOrder } from './storage.js';

const ORDER_NOTIFICATION_LIMIT = { name: 'paypal-webhook-order', count: 10, per: MINUTE };

const resourceId = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .optional()
  .catch(undefined);

export const notificationSchema = z.object({
  resource: z.object({
    id: resourceId,
    order_id: resourceId,
    supplementary_data: z.object({ related_ids: z.object({ order_id: resourceId }).optional() }).optional(),
    links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
  }),
});

/** Returns the order and capture ids in `resource`. A refund names its capture only in its `up` link. */
function extractResourceIds(resource) {
  const parentId = resourceId.parse(
    resource.links
      .find((link) => link.rel === 'up')
      ?.href.split('/')
      .at(-1),
  );
  return [resource.id, resource.order_id, resource.supplementary_data?.related_ids?.order_id, parentId].filter(Boolean);
}

/**
 * Reconciles the order that a PayPal notification refers to. The body only selects the order, whose state is then read
 * from PayPal, so no signature check is needed. Throws 502 when that read fails, which makes PayPal redeliver.
 */
export async function handleNotification(ctx, { resource }) {
  const resourceIds = extractResourceIds(resource);
  const match = await ctx.models.Order.findOne({
    where: { [Op.or]: { paypalOrderId: resourceIds, captureId: resourceIds } },
    attributes: ['id'],
  });
  if (!match) return;
  await ctx.limiter.spend(ORDER_NOTIFICATION_LIMIT, match.id);
  const { hasPayPalFailed } = await reconcileOrder(ctx, await loadOrder(ctx, match.id));
  if (hasPayPalFailed) throw upstreamDown('paypal_unavailable', 'PayPal is not answering');
}
