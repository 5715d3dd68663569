import { presentEventSummary } from '../events/presenter.js';

/** To the buyer, a refund that PayPal has refused is still on its way, since it is retried. */
export const presentRefund = (refundState) => (refundState === 'refused' ? 'pending' : (refundState ?? undefined));

/** A ticket as its holder sees it. It needs the `whole` scope. */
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
