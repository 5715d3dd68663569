import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { usePagedQuery } from './usePagedQuery';

const getStatusQueryKey = (eventId) => ['guests', eventId, 'status'];
const getListQueryKey = (eventId) => ['guests', eventId, 'list'];

/** Queries the member's `membership` of an event's guest list, and its `guestCount`. */
export function useGuestStatus(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: getStatusQueryKey(eventId),
    queryFn: () => api.get(`/events/${eventId}/guests/me`),
    staleTime: 0,
  });
}

/** Queries the other guests. The server responds with 403 until the member has joined. */
export const useGuests = (eventId) =>
  usePagedQuery({ queryKey: getListQueryKey(eventId), path: `/events/${eventId}/guests`, gcTime: 0 });

export function useGuestListActions(eventId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = `/events/${eventId}/guests/me`;
  const refreshStatus = () => queryClient.invalidateQueries({ queryKey: getStatusQueryKey(eventId) });

  return {
    joinGuestList: () => api.put(path).finally(refreshStatus),
    leaveGuestList: () => api.delete(path).finally(refreshStatus),
  };
}
