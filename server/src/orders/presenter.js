import { presentRefund } from '../tickets/presenter.js';
import { isHoldActive, isPaymentUnsettled } from './states.js';

/** Returns the buyer's view of `order`. */
export const presentOrder = ({ clock }, order) => ({
  id: order.id,
  eventId: order.eventId,
  status: order.status === 'held' && !isHoldActive(order, clock.now()) ? 'expired' : order.status,
  payment: isPaymentUnsettled(order) ? 'processing' : order.paymentState,
  refund: presentRefund(order.refundState),
  refundReason: order.refundReason ?? undefined,
  lines: order.lines,
  holderName: order.holderName ?? undefined,
  totalMinor: order.totalMinor,
  currency: order.currency,
  heldUntil: order.heldUntil,
  approveUrl: order.approveUrl ?? undefined,
});

/** Returns the organiser's view of the refund of `order`. */
export const presentOrderRefund = (order) => ({ id: order.id, status: order.status, refund: order.refundState });
