import { MINUTE } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { fetchAllPages } from '../services/apiReads';
import { KEPT_OFFLINE } from '../services/queryCache';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

const UPCOMING_TICKETS_KEY = ['tickets', 'upcoming'];

/** Every ticket to an event that has not ended, soonest first. All are kept on the phone, for a door with no signal. */
export function useTickets(options) {
  const api = useApi();
  return useQuery({
    queryKey: UPCOMING_TICKETS_KEY,
    queryFn: () => fetchAllPages(api, '/tickets', { when: 'upcoming' }),
    refetchInterval: 5 * MINUTE,
    ...KEPT_OFFLINE,
    ...options,
  });
}

/** Returns the member's valid and checked-in tickets for an event that has not ended. */
export function useEventTickets(eventId) {
  const { data: tickets = [] } = useTickets();
  return tickets.filter((ticket) => ticket.eventId === eventId && ticket.status !== 'cancelled');
}

export const usePastTickets = (options) =>
  usePagedQuery({
    queryKey: ['tickets', 'past'],
    path: '/tickets',
    params: { when: 'past' },
    ...KEPT_OFFLINE,
    ...options,
  });

/** Gives a function that posts a change to a ticket, and waits until the tickets and seat counts on show reflect it. */
function useTicketChange() {
  const api = useApi();
  const refresh = useRefresh();
  // A refusal such as "Sold out" also means that the screen is out of date.
  return (path, body) => api.post(path, body).finally(() => refresh('tickets', 'events', 'guests'));
}

export function useRsvp() {
  const change = useTicketChange();
  return (eventId, ticketTypeId) => change(`/events/${eventId}/rsvp`, { ticketTypeId });
}

export function useCancelTicket() {
  const change = useTicketChange();
  return (ticketId) => change(`/tickets/${ticketId}/cancel`);
}
