import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { usePagedQuery } from './usePagedQuery';

const LISTS_KEY = ['moderation', 'lists'];

export const useOpenReports = () => usePagedQuery({ queryKey: [...LISTS_KEY, 'reports'], path: '/moderation/reports' });

export const useModerationActions = () =>
  usePagedQuery({ queryKey: [...LISTS_KEY, 'actions'], path: '/moderation/actions' });

export const useSuspensions = (reference) =>
  usePagedQuery({
    queryKey: [...LISTS_KEY, 'suspensions', reference],
    path: '/moderation/suspensions',
    params: { q: reference },
    placeholderData: keepPreviousData,
  });

/** One report with its evidence, which leaves the cache when its screen closes. */
export function useReportDetails(reportId) {
  const api = useApi();
  return useQuery({
    queryKey: ['moderation', 'report', reportId],
    queryFn: () => api.get(`/moderation/reports/${reportId}`),
    gcTime: 0,
  });
}

export function useModerate() {
  const api = useApi();
  const queryClient = useQueryClient();
  // A 404 means that another moderator acted first, so the lists are stale after a failure too.
  const postAction = (path, body) =>
    api.post(`/moderation/${path}`, body).finally(() => queryClient.invalidateQueries({ queryKey: LISTS_KEY }));

  return {
    /** @param {{ action: 'dismiss' | 'remove' | 'suspend', removeContent?: boolean }} decision */
    decideReport: (reportId, { action, ...body }) => postAction(`reports/${reportId}/${action}`, body),
    liftSuspension: (suspensionId) => postAction(`suspensions/${suspensionId}/restore`),
  };
}
