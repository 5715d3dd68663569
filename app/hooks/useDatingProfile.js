import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { fetchOptional } from '../services/apiReads';
import { DECK_KEY } from './useDeck';

const PROFILE_KEY = ['datingProfile'];

/** Returns the query for the member's own dating profile. Its `data` is null when they have none. */
export function useDatingProfile(queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => fetchOptional(api, '/dating/profile'),
    ...queryOptions,
  });
}

export function useDatingProfileActions() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function updateCache(profile) {
    await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
    queryClient.setQueryData(PROFILE_KEY, profile);
    // The cached cards were selected by the previous preferences.
    queryClient.resetQueries({ queryKey: DECK_KEY });
  }

  return {
    /** Creates the profile, or applies a partial `update`. */
    async saveProfile(update) {
      await updateCache(await api.put('/dating/profile', update));
    },

    async deleteProfile() {
      await api.delete('/dating/profile');
      await updateCache(null);
    },
  };
}
