import { MINUTE } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { fetchAllPages } from '../services/apiReads';
import { KEPT_OFFLINE } from '../services/queryCache';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

const UPCOMING = ['tickets', 'upcoming'];

/** Every ticket to an event that has not ended, soonest first. All are kept on the phone, for a door with no signal. */
export function useTickets(options) {
  const api = useApi();
  return useQuery({
    queryKey: UPCOMING,
    queryFn: () => fetchAllPages(api, '/tickets', { when: 'upcoming' }),
    refetchInterval: 5 * MINUTE,
    ...KEPT_OFFLINE,
    ...options,
  });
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
