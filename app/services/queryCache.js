import { SECOND } from '@pinfolk/common/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showError } from '../utils/toast';

/** Spread into a query's options to keep its data on the phone, for use with no signal. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: (error) => [403, 409].includes(error.status) && showError(error) }),
    // The API client has already retried.
    defaultOptions: { queries: { retry: false, staleTime: 5 * SECOND, refetchOnReconnect: 'always' } },
  });

/** How one account's offline queries are saved and restored. */
export const persistOptionsFor = (account) => ({
  persister: createAsyncStoragePersister({ storage: account.storage, key: 'queries', throttleTime: 500 }),
  maxAge: Infinity,
  dehydrateOptions: {
    // A query whose last refresh failed still has data worth keeping.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.keptOffline) && query.state.data !== undefined,
  },
});
