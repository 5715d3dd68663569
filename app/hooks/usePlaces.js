import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { useOnline } from './useConnection';

const PLACES_KEY = ['places'];

/**
 * Queries the places that match `searchText`. Empty text returns the saved places and the places around `cell`.
 * Its `data` is `{ query, places }`, where `query` is the previous text until the new results arrive.
 */
export function usePlaceSearch(searchText, cell) {
  const api = useApi();
  const isOnline = useOnline();
  const params = { q: searchText, lat: cell?.lat, lng: cell?.lng };

  return useQuery({
    queryKey: [...PLACES_KEY, params],
    queryFn: async () => ({ query: searchText, places: (await api.get('/places', params)).items }),
    // While offline, the previous results would stay on screen as the answer to different text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

/** Creates and deletes the member's dropped pins, which only they can find. */
export function useSavedPlaces() {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    async savePlace(fields) {
      const place = await api.post('/places', fields);
      await queryClient.invalidateQueries({ queryKey: PLACES_KEY, refetchType: 'none' });
      return place;
    },
    async deletePlace(id) {
      await api.delete(`/places/${id}`);
      await queryClient.invalidateQueries({ queryKey: PLACES_KEY });
    },
  };
}
