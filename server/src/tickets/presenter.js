import { presentEventSummary } from '../events/presenter.js';

/** Maps `refundState` to the buyer's view, in which 'refused' is 'pending' because it is retried. */
export const presentRefund = (refundState) => (refundState === 'refused' ? 'pending' : (refundState ?? undefined));

/** Returns the holder's view of `ticket`, which must be loaded with the `whole` scope. */
export const presentTicket = (ctx, ticket) => ({
  id: ticket.id,
  eventId: ticket.eventId,
  orderId: ticket.orderId ?? undefined,
  ticketTypeId: ticket.ticketTypeId,
  code: ticket.code,
  reference: ticket.reference,
  status: ticket.status,
  checkedInAt: ticket.checkedInAt ?? undefined,
  typeName: ticket.type.name,
  holderName: ticket.holderName ?? undefined,
  refund: presentRefund(ticket.get('refundState')),
  event: presentEventSummary(ctx, ticket.event),
});
