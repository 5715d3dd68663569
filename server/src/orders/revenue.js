// An order stays 'paid' until PayPal confirms its refund, so revenue falls only when the money has left.
const READ_REVENUE = `
  select coalesce(sum(net_minor) filter (where status = 'paid'), 0)::float8 as "revenueMinor",
    coalesce(sum(net_minor) filter (where refund_state = 'pending'), 0)::float8 as "pendingRefundMinor",
    count(*) filter (where refund_state = 'pending')::int as "pendingRefundCount",
    coalesce(sum(net_minor) filter (where refund_state = 'refused'), 0)::float8 as "owedMinor",
    count(*) filter (where refund_state = 'refused')::int as "owedCount"
  from (
    select status, refund_state, total_minor - refunded_minor as net_minor
    from orders where event_id = $eventId and payment_state = 'captured') captured`;

/**
 * Returns the event's money captured less money refunded, its pending refunds, and the refunds that PayPal refused.
 * @returns {Promise<{ revenueMinor: number, pendingRefundMinor: number, pendingRefundCount: number, owedMinor: number,
 *   owedCount: number }>}
 */
export async function readRevenue({ db }, eventId, transaction) {
  const [revenue] = await db.rows(READ_REVENUE, { eventId }, transaction);
  return revenue;
}
