/**
 * A member's tickets to one event. Cancelled tickets form a reservation of their own.
 * @typedef {{ id: string, event: object, tickets: object[] }} Reservation
 */

/**
 * Groups `tickets` into reservations, in order of first appearance.
 * @returns {Reservation[]}
 */
export function groupIntoReservations(tickets) {
  const reservations = new Map();
  for (const ticket of tickets) {
    const id = `${ticket.eventId}:${ticket.status === 'cancelled' ? 'cancelled' : 'active'}`;
    if (!reservations.has(id)) reservations.set(id, { id, event: ticket.event, tickets: [] });
    reservations.get(id).tickets.push(ticket);
  }
  return [...reservations.values()];
}

export const isCancelledReservation = ({ tickets }) => tickets[0].status === 'cancelled';

/** Returns the ticket to show first: the next one to be scanned, if any is still valid. */
export const getNextTicket = ({ tickets }) => tickets.find((ticket) => ticket.status === 'valid') ?? tickets[0];
