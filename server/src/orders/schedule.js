import { after, HOUR, MINUTE } from '@pinfolk/common/time';
import { isPaymentUnsettled, isRefundDue } from './states.js';

export const FIRST_CHECK_DELAY_MS = MINUTE;

// An attempt that appeared to fail is checked for this long, in case PayPal completes it late.
const FAILED_CAPTURE_WATCH_MS = HOUR;

// An unsettled payment that can still get its seats is checked every minute, and its backoff starts when the hold ends.
const BACKOFF_EXPONENT = `
  case when status = 'held' and payment_state in ('capturing', 'pending') then 0 else check_count end`;

// Claiming an order schedules its next check, so a crash loses nothing. The delay doubles up to an hour.
const CLAIM_DUE_ORDERS = `
  with due as materialized (
    select id, ${BACKOFF_EXPONENT} as exponent from orders
    where check_at <= $now order by check_at limit $batchSize for no key update skip locked)
  update orders set check_count = exponent + 1,
    check_at = $now::timestamptz + interval '1 minute' * least(2 ^ least(exponent, 6), 60)
  from due where orders.id = due.id
  returning orders.id`;

/** Returns whether the reconciliation sweep must keep checking `order` with PayPal. */
export function needsCheck(order, now) {
  if (order.paymentState === 'captured') return isRefundDue(order);
  if (isPaymentUnsettled(order) || order.status === 'held') return true;
  return order.captureAttemptedAt !== null && now < after(order.captureAttemptedAt, FAILED_CAPTURE_WATCH_MS);
}

/** Returns the schedule fields for an order that changed from `previous` to `current`. New work resets the backoff. */
export function getSchedule(previous, current, now) {
  if (!needsCheck(current, now)) return { checkAt: null };
  const hasNewWork = current.paymentState !== previous.paymentState || (isRefundDue(current) && !isRefundDue(previous));
  return hasNewWork ? { checkAt: after(now, FIRST_CHECK_DELAY_MS), checkCount: 0 } : {};
}

/** Returns the ids of up to `batchSize` orders whose check is due. Concurrent callers get different orders. */
export async function claimDueOrders({ db, clock }, batchSize) {
  return (await db.rows(CLAIM_DUE_ORDERS, { now: clock.now(), batchSize })).map((row) => row.id);
}
