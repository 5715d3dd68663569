import { PRESENCE_TTL_MS } from '@pinfolk/common/presence';
import { MINUTE, SECOND } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocation } from '../components/contexts/LocationContext';
import { useRealtime, useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useApi } from '../components/contexts/SessionContext';
import { useForeground } from './useConnection';
import { useLayerQuery } from './useLayerQuery';
import { useMe } from './useMe';

const NEARBY_PEOPLE_KEY = ['people', 'nearby'];
const HEARTBEAT_INTERVAL_MS = MINUTE;
const RETRY_INTERVAL_MS = 10 * SECOND;

/**
 * Keeps the server's presence row in sync with the device: publishes `pinCell`, or deletes the row while presence is
 * suppressed. Both writes are idempotent, so a query models them and supplies the heartbeat, retry and offline pause.
 */
export function usePublishPresence() {
  const api = useApi();
  const realtime = useRealtime();
  const { onMap } = useMe();
  const { pinCell, isPresenceSuppressed } = useLocation();

  async function syncPresence({ client, queryKey }) {
    const isHeartbeat = client.getQueryState(queryKey).status === 'success';
    if (!pinCell) await api.delete('/presence');
    else if (isHeartbeat) await realtime.send('presence:update', pinCell);
    else await api.put('/presence', pinCell);
    // The row may have expired before this write, in which case the cached result is empty.
    client.invalidateQueries({ queryKey: NEARBY_PEOPLE_KEY });
    return { isPublished: Boolean(pinCell) };
  }

  return useQuery({
    queryKey: ['presence', onMap, pinCell, isPresenceSuppressed],
    queryFn: syncPresence,
    enabled: onMap && (Boolean(pinCell) || isPresenceSuppressed),
    gcTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : HEARTBEAT_INTERVAL_MS),
  });
}

function applyPresenceUpdate(data, { gone, changed }) {
  const items = data.items
    .filter((person) => !gone.includes(person.id))
    .map((person) => changed.find(({ id }) => id === person.id) ?? person);
  return { ...data, items };
}

function useLivePeopleUpdates() {
  const queryClient = useQueryClient();
  const filter = { queryKey: NEARBY_PEOPLE_KEY };

  useRealtimeEvent('presence:update', (update) => {
    queryClient.setQueryData(NEARBY_PEOPLE_KEY, (data) => data && applyPresenceUpdate(data, update));
    // A response that is in flight may predate the update.
    if (queryClient.isFetching(filter)) queryClient.invalidateQueries(filter);
  });
  useRealtimeEvent('connect', () => queryClient.invalidateQueries(filter));
}

/** Erases the cached people, in memory and in storage, at the device time `expiresAtMs`. */
function usePeopleExpiry(expiresAtMs) {
  const queryClient = useQueryClient();
  // Timers are suspended in the background, so the timeout is recomputed on return.
  const isForeground = useForeground();

  useEffect(() => {
    if (expiresAtMs === undefined) return undefined;
    const erasePeople = () => queryClient.resetQueries({ queryKey: NEARBY_PEOPLE_KEY });
    const timer = setTimeout(erasePeople, Math.max(0, expiresAtMs - Date.now()));
    return () => clearTimeout(timer);
  }, [queryClient, expiresAtMs, isForeground]);
}

/**
 * Queries the People layer, once the member's own presence is published. A failure to publish counts as its failure.
 * @returns The query's state, and `isAvailable`, which is false while the member is not visible to others.
 */
export function useNearbyPeople({ radiusKm, hereFor, enabled }) {
  const { onMap } = useMe();
  const { isPresenceSuppressed } = useLocation();
  const presence = usePublishPresence();
  const isAvailable = onMap && !isPresenceSuppressed;
  const people = useLayerQuery({
    queryKey: NEARBY_PEOPLE_KEY,
    path: '/nearby/people',
    params: { radiusKm, hereFor },
    enabled: enabled && Boolean(presence.data?.isPublished),
  });

  useLivePeopleUpdates();
  usePeopleExpiry(people.data && people.data.fetchedAtMs + (isAvailable ? PRESENCE_TTL_MS : 0));

  return {
    isAvailable,
    data: people.data,
    isError: presence.isError || people.isError,
    refetch: presence.isError ? presence.refetch : people.refetch,
  };
}
