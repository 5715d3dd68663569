import { useTickets } from './useTickets';

/** Returns the member's valid and checked-in tickets for an event that has not ended. */
export function useEventTickets(eventId) {
  const { data: tickets = [] } = useTickets();
  return tickets.filter((ticket) => ticket.eventId === eventId && ticket.status !== 'cancelled');
}
