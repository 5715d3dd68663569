/**
 * Invalidates the queries under `queryKey` once their fetches in flight finish. A plain invalidation reuses a first
 * fetch that is in flight, whose response may predate the change.
 */
export async function invalidateAfterFetch(queryClient, queryKey) {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Applies `update` to a query's cached data, if any. Refetches when a fetch in flight could overwrite the update. */
export function patchQuery(queryClient, queryKey, update) {
  queryClient.setQueryData(queryKey, (data) => data && update(data));
  if (queryClient.isFetching({ queryKey })) invalidateAfterFetch(queryClient, queryKey);
}
