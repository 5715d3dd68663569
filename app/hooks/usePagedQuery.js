import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A query over one of the server's `{ items, next }` lists. Its `data` is the items of every page loaded so far. */
export function usePagedQuery({ path, params, ...options }) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allItems,
    ...options,
  });
}
