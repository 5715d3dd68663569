import { orderSchema } from '@pinfolk/common/schemas/orders';
import { HOUR, MINUTE } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { captureOrder, createOrder } from './checkout.js';
import { findOwnOrder, listActiveHolds } from './orders.js';
import { presentOrder, presentOrderRefund } from './presenter.js';
import { refundOrder, retryRefusedRefunds } from './refunds.js';
import { handleNotification, notificationSchema } from './webhook.js';

const REFUND_LIMIT = { name: 'refunds', count: 600, per: HOUR };
const REFUND_RETRY_LIMIT = { name: 'refund-retries', count: 20, per: HOUR };
const WEBHOOK_LIMIT = { name: 'paypal-webhook', count: 3000, per: MINUTE };

export const routes = [
  route('POST /orders', { body: orderSchema }, async (ctx, { memberId, body }) =>
    presentOrder(ctx, await createOrder(ctx, memberId, body)),
  ),

  route('GET /me/holds', {}, (ctx, { memberId }) => listActiveHolds(ctx, memberId)),

  route('GET /orders/:id', {}, async (ctx, { memberId, params }) =>
    presentOrder(ctx, await findOwnOrder(ctx, memberId, params.id)),
  ),

  route('POST /orders/:id/capture', {}, async (ctx, { memberId, params }) =>
    presentOrder(ctx, await captureOrder(ctx, memberId, params.id)),
  ),

  route('POST /orders/:id/refund', { limit: REFUND_LIMIT }, async (ctx, { memberId, params }) =>
    presentOrderRefund(await refundOrder(ctx, memberId, params.id)),
  ),

  route('POST /events/:id/refunds/retry', { limit: REFUND_RETRY_LIMIT }, (ctx, { memberId, params }) =>
    retryRefusedRefunds(ctx, memberId, params.id),
  ),

  route('POST /paypal/webhook', { public: true, limit: WEBHOOK_LIMIT, body: notificationSchema }, (ctx, { body }) =>
    handleNotification(ctx, body),
  ),
];
