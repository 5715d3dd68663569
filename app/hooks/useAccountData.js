import { MINUTE } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../components/contexts/ServicesContext';
import { useApi, useSession } from '../components/contexts/SessionContext';
import { useRefresh } from './useRefresh';

// Both requests visit every row of the member's, so they get longer than the client's default timeout.
const LONG_REQUEST = { timeout: 2 * MINUTE };

/** Returns a function that downloads the member's data and opens the share sheet with it as a JSON file. */
export function useExportData() {
  const api = useApi();
  const { share } = useServices();
  return async () => {
    const content = JSON.stringify(await api.get('/me/export', undefined, LONG_REQUEST), null, 2);
    await share.shareFile({ fileName: 'pinfolk-data.json', mimeType: 'application/json', content });
  };
}

/** What deletion would lose, and what blocks it. It is never cached, since the member decides on it. */
export function useDeletionNotices() {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionNotices'],
    queryFn: async () => (await api.get('/me/deletion')).items,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const session = useSession();
  const refresh = useRefresh();
  return async () => {
    try {
      await session.api.delete('/me', undefined, LONG_REQUEST);
    } catch (error) {
      refresh('deletionNotices');
      throw error;
    }
    await session.signOut();
  };
}
