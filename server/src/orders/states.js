/** Returns whether PayPal may have taken, or may still take, money that is not yet recorded for `order`. */
export const isPaymentUnsettled = (order) => ['capturing', 'pending'].includes(order.paymentState);

/** Returns whether `order` has a refund that PayPal has not yet confirmed. */
export const isRefundDue = (order) => ['pending', 'refused'].includes(order.refundState);

/** Returns whether `order` still holds its seats at `now`, whether or not the expiry sweep has run. */
export const isHoldActive = (order, now) => order.status === 'held' && order.heldUntil > now;
