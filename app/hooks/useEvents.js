import { SECOND } from '@pinfolk/common/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useApi } from '../components/contexts/SessionContext';
import { useOnline } from './useConnection';
import { useLayerQuery } from './useLayerQuery';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

const REFRESH_INTERVAL_MS = 30 * SECOND;

export const getEventQueryKey = (eventId) => ['events', 'detail', eventId];

/** Queries one event, and refreshes it so that its remaining seats stay current. */
export function useEvent(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: () => api.get(`/events/${eventId}`),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Queries the map's Events layer. Its data is `{ items, more }`. */
export const useNearbyEvents = ({ cell, radiusKm, enabled = true }) =>
  useLayerQuery({
    queryKey: ['events', 'nearby'],
    path: '/nearby/events',
    params: { ...cell, radiusKm },
    enabled: enabled && Boolean(cell),
  });

/** Queries `GET /events` with `params`. Its data is the events of every loaded page. */
export function useDiscoveredEvents(params, { enabled }) {
  const isOnline = useOnline();
  return usePagedQuery({
    queryKey: ['events', 'discover', params],
    path: '/events',
    params,
    enabled,
    // While offline, the previous results would remain under filters that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

/** Queries the join URL of an online event. Enable it only for the organiser, or for a holder after the start. */
export function useJoinUrl(eventId, { enabled }) {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'joinUrl', eventId],
    queryFn: async () => (await api.get(`/events/${eventId}/join-url`)).joinUrl,
    enabled,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Refetches events and tickets when an event that the member holds a ticket for is changed or cancelled. */
export function useEventUpdates() {
  const refresh = useRefresh();
  useRealtimeEvent('event:update', () => refresh('events', 'tickets'));
}
