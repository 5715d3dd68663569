import { MIN_GUEST_QUERY_LENGTH } from '@pinfolk/common/schemas/door';
import { SECOND } from '@pinfolk/common/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useApi } from '../components/contexts/SessionContext';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

/** Queries `{ sold, checkedIn, conflictCount }`. It polls, because `event:stats` goes to the organiser alone. */
export function useDoorCounts(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: ['door', eventId, 'counts'],
    queryFn: () => api.get(`/events/${eventId}/door-counts`),
    refetchInterval: 10 * SECOND,
  });
}

export const useConflicts = (eventId) =>
  usePagedQuery({ queryKey: ['door', eventId, 'conflicts'], path: `/events/${eventId}/conflicts` });

/** Queries `{ items, more }`. It is disabled while `searchText` is too short. */
export function useGuestSearch(eventId, searchText) {
  const api = useApi();
  return useQuery({
    queryKey: ['door', eventId, 'guests', searchText],
    queryFn: () => api.get(`/events/${eventId}/door-guests`, { q: searchText }),
    enabled: searchText.length >= MIN_GUEST_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns `checkInGuest`, which resolves to the verdict, and `undoCheckIn`. Each takes a ticket's reference. */
export function useGuestCheckIn(eventId) {
  const api = useApi();
  const refresh = useRefresh();

  async function postChange(path, body) {
    const response = await api.post(`/events/${eventId}/${path}`, body);
    refresh('doorListRefresh');
    await refresh('door', 'dashboard');
    return response;
  }

  return {
    checkInGuest: (code) => postChange('check-ins', { code, scanId: randomUUID() }),
    undoCheckIn: (code) => postChange('check-ins/undo', { code }),
  };
}
