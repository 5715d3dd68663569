/** Submits `outcome` ('approve', 'decline', 'cancel' or 'slow') on the PayPal stand-in's page for `order`. */
export async function submitApproval(order, outcome = 'approve') {
  const body = new URLSearchParams({ outcome });
  const response = await fetch(order.approveUrl, { method: 'POST', body, redirect: 'manual' });
  const text = await response.text();
  if (response.status !== 303) throw new Error(`Approval failed with status ${response.status}: ${text}`);
}

/**
 * Creates an order and returns it unpaid.
 * @param {{ qty?: number, ticketTypeId?: string, holderName?: string }} [options] Defaults to one ticket of the first
 *   paid type.
 */
export function holdSeats(buyer, event, { qty = 1, ticketTypeId, holderName } = {}) {
  const line = { ticketTypeId: ticketTypeId ?? event.ticketTypes.find((type) => type.priceMinor > 0).id, qty };
  return buyer.post('/orders', { eventId: event.id, lines: [line], holderName });
}

/** Creates an order and submits `outcome` for it, without capturing. Takes the options of `holdSeats` too. */
export async function holdAndApprove(buyer, event, { outcome, ...options } = {}) {
  const order = await holdSeats(buyer, event, options);
  await submitApproval(order, outcome);
  return order;
}

export const requestCapture = (buyer, order) => buyer.post(`/orders/${order.id}/capture`);

export const listEventTickets = async (holder, event) => (await holder.get(`/tickets?eventId=${event.id}`)).items;

/** Completes a purchase, and returns `{ order, tickets }`. Takes the options of `holdSeats`. */
export async function buyTickets(buyer, event, options) {
  const order = await requestCapture(buyer, await holdAndApprove(buyer, event, options));
  const tickets = await listEventTickets(buyer, event);
  return { order, tickets: tickets.filter((ticket) => ticket.orderId === order.id) };
}
