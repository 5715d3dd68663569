import assert from 'node:assert/strict';
import { createErrorReply } from '@pinfolk/dev-server/paypal/resources';

/**
 * Routes the stand-in's calls of `operation` through `interceptor`, replacing any earlier interceptor.
 * @param {import('@pinfolk/dev-server/paypal/api').Interceptor} interceptor
 */
export function interceptOperation({ paypal }, operation, interceptor) {
  paypal.setInterceptor((call, perform) => (call.operation === operation ? interceptor(call, perform) : perform()));
}

/** Makes `operation` fail with `status` and `issue`, without taking effect. */
export const failOperation = (server, operation, status, issue) =>
  interceptOperation(server, operation, async () => createErrorReply(status, issue));

/** Makes `operation` take effect and then fail with 500, so that the caller cannot know the outcome. */
export const dropResponse = (server, operation) =>
  interceptOperation(server, operation, async (_call, perform) => {
    await perform();
    return createErrorReply(500);
  });

/** Makes the next call of `operation` take effect, then runs `action` before the response is sent. */
export const runBeforeResponse = (server, operation, action) =>
  interceptOperation(server, operation, async (_call, perform) => {
    server.paypal.setInterceptor();
    const reply = await perform();
    await action();
    return reply;
  });

/** @returns {Promise<import('@pinfolk/dev-server/paypal/store').OrderRecord>} The stand-in's record of `order`. */
export async function readPayPalRecord({ paypal }, order) {
  return (await paypal.store.listOrders()).find((record) => record.purchaseUnit.custom_id === order.id);
}

/** Refunds `order` directly at the stand-in, as a seller does on PayPal's website. Omit `value` for a full refund. */
export async function refundAtPayPal(server, order, value) {
  const record = await readPayPalRecord(server, order);
  const refund = { value: value ?? record.purchaseUnit.amount.value };
  await server.paypal.store.updateOrder(record.id, ({ refunds }) => refunds.push(refund));
}

/** Asserts that each order is paid if it was charged, refunded if it was refunded once, and otherwise neither. */
export async function assertMatchesPayPal({ paypal, ctx }) {
  const records = new Map((await paypal.store.listOrders()).map((record) => [record.purchaseUnit.custom_id, record]));
  for (const { id, status } of await ctx.models.Order.findAll({ attributes: ['id', 'status'], raw: true })) {
    const record = records.get(id);
    const actual = { id, status, isCharged: Boolean(record?.capture), refundCount: record?.refunds.length ?? 0 };
    const isRefunded = status === 'refunded';
    assert.deepEqual(actual, {
      id,
      status,
      isCharged: isRefunded || status === 'paid',
      refundCount: isRefunded ? 1 : 0,
    });
  }
}
