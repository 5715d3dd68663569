import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isOnline } from '@pinfolk/common/schemas/events';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';
import { getEventQueryKey } from './useEvents';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

/**
 * Queries the member's own events. The list is persisted, because it is the way to the scanner when offline.
 * @param {'upcoming' | 'past'} when
 */
export const useHostedEvents = (when) =>
  usePagedQuery({ queryKey: ['events', 'hosted', when], path: '/me/events', params: { when }, ...KEPT_OFFLINE });

/** Queries an event with its `joinUrl`, once per visit to the editor, so that a form never starts from stale values. */
export function useEditableEvent(eventId) {
  const api = useApi();

  async function fetchEvent() {
    const event = await api.get(`/events/${eventId}`);
    return isOnline(event) ? { ...event, ...(await api.get(`/events/${eventId}/join-url`)) } : event;
  }

  return useQuery({ queryKey: ['events', 'editable', eventId], queryFn: fetchEvent, staleTime: 'static', gcTime: 0 });
}

/** Returns the organiser's actions. All but `deleteDraft` resolve with the updated event. */
export function useHostingActions() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refresh = useRefresh();

  function cacheEvent(event) {
    queryClient.setQueryData(getEventQueryKey(event.id), event);
    refresh('events');
    return event;
  }

  return {
    createEvent: (body) => api.post('/events', body).then(cacheEvent),
    updateEvent: (eventId, body) => api.patch(`/events/${eventId}`, body).then(cacheEvent),
    publishEvent: (eventId) => api.post(`/events/${eventId}/publish`).then(cacheEvent),
    cancelEvent: (eventId) => api.post(`/events/${eventId}/cancel`).then(cacheEvent),
    deleteDraft: (eventId) => api.delete(`/events/${eventId}`).then(() => refresh('events')),
  };
}
