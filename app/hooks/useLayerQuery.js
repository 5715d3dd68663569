import { SECOND } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';

const REFRESH_INTERVAL_MS = 30 * SECOND;

/**
 * Queries one map layer. Its data is `{ items, more, fetchedAtMs }`, where `fetchedAtMs` is device time.
 * `params` is deliberately not part of `queryKey`: the persisted cache holds the latest response only, and so never
 * accumulates a history of positions.
 * @param {{ queryKey: string[], path: string, params: object, enabled: boolean }} options
 */
export function useLayerQuery({ queryKey, path, params, enabled }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => ({
      ...(await api.get(path, params, { signal })),
      fetchedAtMs: Date.now(),
    }),
    enabled,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    ...KEPT_OFFLINE,
  });

  const restartQuery = useEffectEvent(async () => {
    await queryClient.cancelQueries({ queryKey, exact: true });
    await queryClient.invalidateQueries({ queryKey, exact: true });
  });

  // Enabling the query fetches by itself, so only a change of `params` while it stays enabled needs a restart.
  const paramsKey = enabled ? JSON.stringify(params) : undefined;
  const previousParamsKey = useRef(paramsKey);
  useEffect(() => {
    if (paramsKey && previousParamsKey.current && paramsKey !== previousParamsKey.current) restartQuery();
    previousParamsKey.current = paramsKey;
  }, [paramsKey]);

  return query;
}
