import { useQueryClient } from '@tanstack/react-query';
import { invalidateAfterFetch } from '../services/queryUpdates';

/** Returns `refresh(...resources)`, which invalidates each root query key and awaits the refetch of its active queries. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return (...resources) => Promise.all(resources.map((resource) => invalidateAfterFetch(queryClient, [resource])));
}
